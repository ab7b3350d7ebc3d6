import { sql } from 'drizzle-orm';
import camelCase from 'lodash/camelCase.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import type { Db } from '../db/database.ts';

type Row = Record<string, unknown>;

/** Whatever opens a door: hashes of passwords and tokens, and invite codes. */
const SECRET_COLUMN = '(hash|token|secret|code)$';

interface Source extends Row {
  name: string;
  /** The columns that point at an account. */
  links: string[];
  columns: string[];
  /** Its rows are a team's: they outlive the account that they name. */
  isTeamWork: boolean;
}

/** Read from the database's own foreign keys, so that a new feature's table is exported without being listed. */
async function listSources(db: Db): Promise<Source[]> {
  const { rows } = await db.execute<Source>(sql`
    with links as (
      select conrelid as source, conkey[1] as link from pg_constraint where confrelid = 'users'::regclass
      union select conrelid, conkey[1] from pg_constraint where conrelid = 'users'::regclass and contype = 'p'
    )
    select relname as name,
      json_agg(attname) filter (where (attrelid, attnum) in (select * from links)) as links,
      json_agg(attname order by attnum) filter (
        where attname !~ ${SECRET_COLUMN} and attgenerated = '' and atttypid <> 'bytea'::regtype
      ) as columns,
      pg_class.oid in (select conrelid from pg_constraint where confdeltype = 'n')
        and bool_or(attname = 'team_id') as "isTeamWork"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where pg_class.oid in (select source from links) and attnum > 0 and not attisdropped
    group by pg_class.oid, relname order by relname`);
  return rows;
}

async function rowsOf(db: Db, { name, links, columns, isTeamWork }: Source, userId: string): Promise<Row[]> {
  const fields = columns.map((column) => sql`${sql.identifier(column)} as ${sql.identifier(camelCase(column))}`);
  const isLinked = links.map((link) => sql`${sql.identifier(link)} = ${userId}`);
  // Others go on editing a team's plays and practices, which a former coach must not be able to follow.
  const isVisible = isTeamWork
    ? sql`team_id in (select team_id from memberships where user_id = ${userId} and role <> 'player')`
    : sql`true`;
  const { rows } = await db.execute<{ row: Row }>(sql`
    select to_json(own) as row from (
      select ${sql.join(fields, sql`, `)} from ${sql.identifier(name)}
      where (${sql.join(isLinked, sql` or `)}) and ${isVisible}
    ) own`);
  return rows.map(({ row }) => row);
}

/** Every row that points at the account, by table. Own records are grouped by kind, as the app knows them. */
export async function exportAccount(tx: Db, userId: string, now: Date): Promise<Row> {
  const tables: Record<string, Row[]> = {};
  for (const source of await listSources(tx)) tables[camelCase(source.name)] = await rowsOf(tx, source, userId);
  const { users, records, ...rest } = tables;
  return {
    format: 'basketball-training-coach export 1',
    exportedAt: now.toISOString(),
    account: users?.[0],
    records: mapValues(groupBy(records, 'kind'), (rows) => rows.map(({ data }) => data)),
    ...rest,
  };
}
