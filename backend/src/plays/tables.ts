import type { DiagramFrame } from '@hoops/core/court/diagram.ts';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { users } from '../me/tables.ts';
import { teamColumn } from '../teams/tables.ts';

export const plays = pgTable(
  'plays',
  {
    id: uuid().primaryKey(),
    teamId: teamColumn().notNull(),
    name: text().notNull(),
    frames: jsonb().$type<DiagramFrame[]>().notNull(),
    sharedAt: instantColumn(),
    updatedAt: instantColumn().notNull(),
    // A play is the team's, so it outlives the account that drew it.
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index('plays_team').on(table.teamId), index('plays_editor').on(table.editorId)],
);

export type PlayRow = typeof plays.$inferSelect;
