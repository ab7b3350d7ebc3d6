import type { Category, Level } from '@hoops/core/player/terms.ts';
import type { PracticeItem } from '@hoops/core/practice/practice.ts';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { users } from '../me/tables.ts';
import { teamColumn } from '../teams/tables.ts';

export const practices = pgTable(
  'practices',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: teamColumn().notNull(),
    // A practice is the team's, so it outlives the account that generated it.
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** `YYYY-MM-DD`. */
    date: text().notNull(),
    items: jsonb().$type<PracticeItem[]>().notNull(),
    durationMin: integer().notNull(),
    focus: text().$type<Category>().notNull(),
    level: text().$type<Level>().notNull(),
    players: integer().notNull(),
    weakCategories: jsonb().$type<Category[]>().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [index('practices_team').on(table.teamId), index('practices_creator').on(table.createdBy)],
);

export type PracticeRow = typeof practices.$inferSelect;
