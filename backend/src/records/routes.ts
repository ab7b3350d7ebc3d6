import type { ChangePage } from '@hoops/core/sync/records.ts';
import { and, count, eq, gt, max, sql } from 'drizzle-orm';
import { z } from 'zod';
import { prepared } from '../db/prepared.ts';
import type { Api } from '../http/api.ts';
import { unauthorized } from '../http/refusal.ts';
import { sendList } from '../http/sendList.ts';
import { ACCOUNT_COLUMNS, accountOf } from '../me/accounts.ts';
import { users } from '../me/tables.ts';
import type { Services } from '../services.ts';
import { records } from './tables.ts';

export const CHANGES_PER_PAGE = 500;

const querystring = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});

const accountAndChanges = prepared((db) => {
  const asked = sql`${sql.placeholder('cursor')}::bigint`;
  // A cursor that this database never gave out says nothing about what the device has.
  const since = sql`case when ${asked} > ${users.recordVersion} then 0 else ${asked} end`;
  const changes = db
    .select({ kind: records.kind, data: records.data, version: records.version })
    .from(records)
    .where(and(eq(records.userId, users.id), gt(records.version, since)))
    .orderBy(records.version)
    .limit(CHANGES_PER_PAGE)
    .as('changes');
  const change = sql`'{"kind":' || to_json(${changes.kind}) || ',"record":' || ${changes.data} || '}'`;
  const page = db
    .select({
      items: sql<string | null>`string_agg(${change}, ',' order by ${changes.version})`.as('items'),
      size: count().as('size'),
      last: max(changes.version).as('last'),
    })
    .from(changes)
    .as('page');
  return db
    .select({ user: ACCOUNT_COLUMNS, items: page.items, size: page.size, last: page.last })
    .from(users)
    .crossJoinLateral(page)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('account_and_changes');
});

export function syncRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/sync',
    { schema: { summary: "The account's records that changed since a cursor", querystring } },
    async ({ userId, query }, reply) => {
      const [found] = await accountAndChanges(db).execute({ userId, cursor: Number(query.cursor ?? 0) });
      if (!found) throw unauthorized();
      const { user, items, size, last } = found;
      const hasMore = size === CHANGES_PER_PAGE && last !== user.recordVersion;
      const cursor = String(hasMore ? last : user.recordVersion);
      const now = clock.now();
      const rest: Omit<ChangePage, 'items'> = {
        next: hasMore ? cursor : undefined,
        cursor,
        user: accountOf(user, now),
        serverTime: now.toISOString(),
      };
      return sendList(reply, items, rest);
    },
  );
}
