import type { List } from '@hoops/core/api/list.ts';
import { USER_BADGES, type UserBadge } from '@hoops/core/badges/badges.ts';
import sortBy from 'lodash/sortBy.js';
import type { Api } from '../http/api.ts';
import { readRecords } from '../records/read.ts';
import type { Services } from '../services.ts';

export function badgeRoutes(api: Api, { db }: Services): void {
  api.get(
    '/badges',
    { schema: { summary: "One's earned badges, oldest first" } },
    async ({ userId }): Promise<List<UserBadge>> => ({
      items: sortBy(await readRecords(db, { userId }, USER_BADGES), 'earnedAt', 'id'),
    }),
  );
}
