import { foreignKey, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { accountColumn } from '../me/tables.ts';
import { memberships } from '../teams/tables.ts';

export const endorsements = pgTable(
  'endorsements',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid().notNull(),
    coachId: accountColumn().notNull(),
    playerId: accountColumn().notNull(),
    drillId: text().notNull(),
    note: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    // However the player's membership ends, the endorsements end with it.
    foreignKey({
      name: 'endorsements_membership',
      columns: [table.teamId, table.playerId],
      foreignColumns: [memberships.teamId, memberships.userId],
    }).onDelete('cascade'),
    uniqueIndex('endorsements_once').on(table.playerId, table.teamId, table.drillId, table.coachId),
    index('endorsements_coach').on(table.coachId),
  ],
);
