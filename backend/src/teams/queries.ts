import { LINEUPS } from '@hoops/core/lineup/lineup.ts';
import type { StaffInvite, StaffMember } from '@hoops/core/teams/team.ts';
import { and, eq, ne, sql } from 'drizzle-orm';
import { jsonRows } from '../db/jsonRows.ts';
import { prepared } from '../db/prepared.ts';
import { users } from '../me/tables.ts';
import { records } from '../records/tables.ts';
import { memberships, rosterEntries, staffInvites, teams, type EntryRow } from './tables.ts';

export interface ListedEntry extends Omit<EntryRow, 'teamId'> {
  handle: string | null;
  avatarUrl: string | null;
}

const ACCESS = { team: teams, role: memberships.role, ownerProUntil: users.proUntil };

const { id, userId, name, number, position, level, available } = rosterEntries;
const ENTRY = {
  id,
  userId,
  name,
  number,
  position,
  level,
  available,
  handle: users.handle,
  avatarUrl: users.avatarUrl,
};
const COACH = {
  userId: memberships.userId,
  name: users.displayName,
  role: memberships.role,
  joinedAt: memberships.joinedAt,
};
const INVITE = { code: staffInvites.code, expiresAt: staffInvites.expiresAt };

export const teamsOfUser = prepared((db) => {
  const entries = db
    .select({ rows: jsonRows<ListedEntry>(ENTRY) })
    .from(rosterEntries)
    .leftJoin(users, eq(users.id, rosterEntries.userId))
    .where(eq(rosterEntries.teamId, teams.id));
  const coaches = db
    .select({ rows: jsonRows<StaffMember>(COACH, COACH.joinedAt, COACH.name) })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.teamId, teams.id), ne(memberships.role, 'player')));
  const invites = db
    .select({ rows: jsonRows<StaffInvite>(INVITE, INVITE.expiresAt, INVITE.code) })
    .from(staffInvites)
    .where(eq(staffInvites.teamId, teams.id));
  // By a unique key, so that PostgreSQL keeps one plan and does not make a new one for each call.
  const isLineup = and(eq(records.uniqueId, teams.id), eq(records.kind, LINEUPS.name));
  return db
    .select({
      ...ACCESS,
      saved: records.data,
      entries: sql<ListedEntry[]>`${entries}`,
      coaches: sql<StaffMember[]>`${coaches}`,
      invites: sql<StaffInvite[]>`${invites}`,
    })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .innerJoin(records, isLineup)
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .orderBy(memberships.joinedAt, teams.name)
    .prepare('teams_of_user');
});

export const accessToTeam = prepared((db) =>
  db
    .select(ACCESS)
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(and(eq(memberships.teamId, sql.placeholder('teamId')), eq(memberships.userId, sql.placeholder('userId'))))
    .prepare('access_to_team'),
);
