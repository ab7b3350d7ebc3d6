import type { ChangePage } from '@hoops/core/sync/records.ts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { prepared } from '../db/prepared.ts';
import type { Api } from '../http/api.ts';
import { accountOf, loadUser } from '../me/accounts.ts';
import type { Services } from '../services.ts';
import { records } from './tables.ts';

export const CHANGES_PER_PAGE = 500;

const querystring = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});

// One row more than a page, to learn whether more follows.
const changesSince = prepared((db) =>
  db
    .select({ kind: records.kind, record: records.data, version: records.version })
    .from(records)
    .where(and(eq(records.userId, sql.placeholder('userId')), gt(records.version, sql.placeholder('since'))))
    .orderBy(records.version)
    .limit(CHANGES_PER_PAGE + 1)
    .prepare('changes_since'),
);

export function syncRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/sync',
    { schema: { summary: "The account's records that changed since a cursor", querystring } },
    async ({ userId, query }): Promise<ChangePage> => {
      const user = await loadUser(db, userId);
      const asked = Number(query.cursor ?? 0);
      // A cursor that this database never gave out says nothing about what the device has.
      const since = asked > user.recordVersion ? 0 : asked;
      const rows = since === user.recordVersion ? [] : await changesSince(db).execute({ userId, since });
      const page = rows.slice(0, CHANGES_PER_PAGE);
      const hasMore = rows.length > page.length;
      const cursor = String(Math.max(page.at(-1)?.version ?? 0, hasMore ? 0 : user.recordVersion));
      const now = clock.now();
      return {
        items: page.map(({ kind, record }) => ({ kind, record })),
        next: hasMore ? cursor : undefined,
        cursor,
        user: accountOf(user, now),
        serverTime: now.toISOString(),
      };
    },
  );
}
