import { EMPTY_LINEUP, keepToRoster, type SavedLineup } from '@hoops/core/lineup/lineup.ts';
import { latestResults } from '@hoops/core/rating/card.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { rateResults } from '@hoops/core/rating/score.ts';
import { inRosterOrder, medianLevel, readShirtNumber } from '@hoops/core/teams/roster.ts';
import { isCoached, type CoachedTeam, type StaffRole, type Team, type Teammate } from '@hoops/core/teams/team.ts';
import groupBy from 'lodash/groupBy.js';
import type { Db } from '../db/database.ts';
import { forbidden, notFound } from '../http/refusal.ts';
import { readRecordsOfUsers } from '../records/read.ts';
import { hasProLimits } from './access.ts';
import { coachesOfTeams, entriesOfTeams, invitesOfTeams, teamsOfUser } from './queries.ts';
import type { EntryRow } from './tables.ts';

function teammateOf({ id, name, number, position }: EntryRow, avatarUrl: string | null): Teammate {
  return { id, name, number: readShirtNumber(number ?? ''), position, avatarUrl };
}

/** The user's teams, or one of them, each as the user's role may see it. Five queries, however many there are. */
export async function readTeams(db: Db, userId: string, now: Date, onlyId?: string): Promise<Team[]> {
  const mine = (await teamsOfUser(db).execute({ userId })).filter(({ team }) => !onlyId || team.id === onlyId);
  if (mine.length === 0) return [];
  const teamIds = mine.map(({ team }) => team.id);
  const coachedIds = mine.filter(({ role }) => role !== 'player').map(({ team }) => team.id);

  const entries = await entriesOfTeams(db).execute({ teamIds });
  const coaches = await coachesOfTeams(db).execute({ teamIds });
  const invites = await invitesOfTeams(db).execute({ teamIds: coachedIds });
  const ratedIds = entries.flatMap(({ entry }) => (coachedIds.includes(entry.teamId) ? (entry.userId ?? []) : []));
  const runs = await readRecordsOfUsers(db, ratedIds, COMBINE_RUNS);

  const entriesOf = groupBy(entries, ({ entry }) => entry.teamId);
  const coachesOf = groupBy(coaches, ({ member }) => member.teamId);
  const invitesOf = groupBy(
    invites.filter(({ expiresAt }) => expiresAt > now),
    ({ teamId }) => teamId,
  );

  return mine.map((access): Team => {
    const { team, role } = access;
    const rows = entriesOf[team.id] ?? [];
    const bare = rows.map(({ entry }) => entry);
    const { lineup = EMPTY_LINEUP, updatedAt } = access.saved as SavedLineup;
    const shared = {
      id: team.id,
      name: team.name,
      ownerId: team.ownerId,
      isPro: hasProLimits(access, now),
      // Entry ids are never used again, so removing a player needs no write to the lineup.
      lineup: keepToRoster(lineup, bare),
      lineupUpdatedAt: updatedAt,
      myEntryId: bare.find((entry) => entry.userId === userId)?.id ?? null,
      staff: (coachesOf[team.id] ?? []).map(({ member, name }) => ({
        userId: member.userId,
        name,
        role: member.role as StaffRole,
        joinedAt: member.joinedAt.toISOString(),
      })),
    };
    if (role === 'player') {
      return { ...shared, role, roster: inRosterOrder(rows.map((row) => teammateOf(row.entry, row.avatarUrl))) };
    }

    const level = team.chosenLevel ?? medianLevel(bare);
    const roster = rows.map(({ entry, handle, avatarUrl }) => ({
      ...teammateOf(entry, avatarUrl),
      ...rateResults(latestResults(runs.get(entry.userId ?? '') ?? []), level),
      level: entry.level,
      available: entry.available,
      userId: entry.userId,
      handle,
    }));
    return {
      ...shared,
      role,
      level,
      chosenLevel: team.chosenLevel,
      inviteCode: team.inviteCode,
      staffInvites: (invitesOf[team.id] ?? []).map(({ code, expiresAt }) => ({
        code,
        expiresAt: expiresAt.toISOString(),
      })),
      roster: inRosterOrder(roster),
    };
  });
}

export async function readTeam(db: Db, teamId: string, userId: string, now: Date): Promise<Team> {
  const [team] = await readTeams(db, userId, now, teamId);
  if (!team) throw notFound();
  return team;
}

/** The team with its level and rated roster. It refuses whoever `requireCoach` would. */
export async function readCoachedTeam(db: Db, teamId: string, userId: string, now: Date): Promise<CoachedTeam> {
  const team = await readTeam(db, teamId, userId, now);
  if (!isCoached(team)) throw forbidden();
  return team;
}
