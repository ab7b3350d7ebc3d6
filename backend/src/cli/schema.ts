import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { openDatabase, type Db, type OpenDatabase } from '../db/database.ts';
import { MIGRATIONS_DIR } from '../paths.ts';
import type { Settings } from '../settings.ts';

export type Table = { name: string; columns: string[] };

/** Read from the database itself, so that a new feature's tables are backed up without being listed anywhere. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select tablename as name, json_agg(attname order by attnum) as columns
    from pg_tables join pg_attribute on attrelid = format('%I.%I', schemaname, tablename)::regclass
    where schemaname = 'public' and attnum > 0 and not attisdropped and attgenerated = ''
    group by tablename order by tablename`);
  return rows;
}

/** The timestamp of the last migration applied. */
export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await db.execute(sql`select max(created_at) as version from drizzle.__drizzle_migrations`);
  return Number(rows[0]!.version);
}

/** Opens the database, migrated no further than `version`, so that an older backup's rows fit it. */
export async function openAtVersion(settings: Settings, version: number): Promise<OpenDatabase> {
  const folder = mkdtempSync(join(tmpdir(), 'hoops-migrations-'));
  try {
    cpSync(MIGRATIONS_DIR, folder, { recursive: true });
    const journalFile = join(folder, 'meta', '_journal.json');
    const journal = JSON.parse(readFileSync(journalFile, 'utf8')) as { entries: { when: number }[] };
    const count = journal.entries.findIndex(({ when }) => when === version) + 1;
    if (count === 0) throw new Error('The backup is from a later release. Update the server first.');
    writeFileSync(journalFile, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
    return await openDatabase(settings, folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
