import { LINEUPS } from '@hoops/core/lineup/lineup.ts';
import { and, eq, ne, sql, type Column, type SQL } from 'drizzle-orm';
import { prepared } from '../db/prepared.ts';
import { users } from '../me/tables.ts';
import { records } from '../records/tables.ts';
import { memberships, rosterEntries, staffInvites, teams } from './tables.ts';

const isOneOfTeams = (teamId: Column): SQL => sql`${teamId} = any(${sql.placeholder('teamIds')})`;

const ACCESS = { team: teams, role: memberships.role, ownerProUntil: users.proUntil };

export const teamsOfUser = prepared((db) =>
  db
    .select({ ...ACCESS, saved: records.data })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .innerJoin(records, and(eq(records.ownerId, teams.id), eq(records.kind, LINEUPS.name)))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .orderBy(memberships.joinedAt, teams.name)
    .prepare('teams_of_user'),
);

export const entriesOfTeams = prepared((db) =>
  db
    .select({ entry: rosterEntries, handle: users.handle, avatarUrl: users.avatarUrl })
    .from(rosterEntries)
    .leftJoin(users, eq(users.id, rosterEntries.userId))
    .where(isOneOfTeams(rosterEntries.teamId))
    .prepare('entries_of_teams'),
);

export const coachesOfTeams = prepared((db) =>
  db
    .select({ member: memberships, name: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isOneOfTeams(memberships.teamId), ne(memberships.role, 'player')))
    .orderBy(memberships.joinedAt, users.displayName)
    .prepare('coaches_of_teams'),
);

export const invitesOfTeams = prepared((db) =>
  db
    .select()
    .from(staffInvites)
    .where(isOneOfTeams(staffInvites.teamId))
    .orderBy(staffInvites.expiresAt, staffInvites.code)
    .prepare('invites_of_teams'),
);

export const accessToTeam = prepared((db) =>
  db
    .select(ACCESS)
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(and(eq(memberships.teamId, sql.placeholder('teamId')), eq(memberships.userId, sql.placeholder('userId'))))
    .prepare('access_to_team'),
);
