import type { Feats } from '@hoops/core/badges/feats.ts';
import { date, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { users } from '../me/tables.ts';

// Both follow each save and deletion, so that awarding a badge never reads an account's history.

export const featTallies = pgTable('feat_tallies', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  feats: jsonb().$type<Feats>().notNull(),
});

/** What the streak rule needs of a day. A day of travel has a row for each time zone. */
export const trainingDays = pgTable(
  'training_days',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    /** `UNKNOWN_OFFSET` for sessions that came without one. */
    utcOffsetMin: integer().notNull(),
    sessions: integer().notNull(),
    firstAt: instantColumn().notNull(),
    lastAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ name: 'training_days_key', columns: [table.userId, table.day, table.utcOffsetMin] })],
);
