import type { Feats } from '@hoops/core/badges/feats.ts';
import { date, integer, jsonb, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { accountColumn } from '../me/tables.ts';

// Both follow each save and deletion, so that awarding a badge never reads an account's history.

export const featTallies = pgTable('feat_tallies', {
  userId: accountColumn().primaryKey(),
  feats: jsonb().$type<Feats>().notNull(),
});

/** What the streak rule needs of a day. A day of travel has a row for each time zone. */
export const trainingDays = pgTable(
  'training_days',
  {
    userId: accountColumn().notNull(),
    day: date().notNull(),
    /** `UNKNOWN_OFFSET` for sessions that came without one. */
    utcOffsetMin: integer().notNull(),
    sessions: integer().notNull(),
    firstAt: instantColumn().notNull(),
    lastAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ name: 'training_days_key', columns: [table.userId, table.day, table.utcOffsetMin] })],
);
