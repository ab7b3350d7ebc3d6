import type { Level, Position } from '@hoops/core/player/terms.ts';
import type { TeamRole } from '@hoops/core/teams/team.ts';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { accountColumn, users } from '../me/tables.ts';

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    // No cascade: an account hands its teams over before it goes.
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    inviteCode: text().notNull().unique(),
    chosenLevel: text().$type<Level>(),
    proUntil: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('teams_owner').on(table.ownerId)],
);

/** The team that a row belongs to, and is deleted with. */
export function teamColumn(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => teams.id, { onDelete: 'cascade' });
}

export const memberships = pgTable(
  'memberships',
  {
    teamId: teamColumn().notNull(),
    userId: accountColumn().notNull(),
    role: text().$type<TeamRole>().notNull(),
    joinedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.userId] }), index('memberships_user').on(table.userId)],
);

export const rosterEntries = pgTable(
  'roster_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: teamColumn().notNull(),
    /** Set only while that account is a member. It is what lets the coaches see the account's results. */
    userId: accountColumn(),
    name: text().notNull(),
    /** Text, because 00 is not 0. */
    number: text(),
    position: text().$type<Position>().notNull(),
    level: text().$type<Level>().notNull(),
    available: boolean().notNull().default(true),
  },
  (table) => [
    uniqueIndex('roster_entries_account').on(table.teamId, table.userId),
    index('roster_entries_user').on(table.userId),
  ],
);

export const staffInvites = pgTable(
  'staff_invites',
  {
    code: text().primaryKey(),
    teamId: teamColumn().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index('staff_invites_team').on(table.teamId)],
);

export type TeamRow = typeof teams.$inferSelect;
export type EntryRow = typeof rosterEntries.$inferSelect;
