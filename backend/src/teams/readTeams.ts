import { EMPTY_LINEUP, keepToRoster, type SavedLineup } from '@hoops/core/lineup/lineup.ts';
import { latestResults } from '@hoops/core/rating/card.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { rateResults, type Rating } from '@hoops/core/rating/score.ts';
import { inRosterOrder, medianLevel, readShirtNumber } from '@hoops/core/teams/roster.ts';
import { isCoached, type CoachedTeam, type RosterEntry, type Team, type Teammate } from '@hoops/core/teams/team.ts';
import type { Db } from '../db/database.ts';
import { forbidden, notFound } from '../http/refusal.ts';
import { readRecordsOfUsers } from '../records/read.ts';
import { hasProLimits } from './access.ts';
import { teamsOfUser, type ListedEntry } from './queries.ts';

const asInstant = (time: string): string => new Date(time).toISOString();

function teammateOf({ id, name, number, position, avatarUrl }: ListedEntry): Teammate {
  return { id, name, number: readShirtNumber(number ?? ''), position, avatarUrl };
}

// `Object.assign` here and below: spreads cost a tenth of the request.
function entryOf(entry: ListedEntry, { ratings, overall }: Rating): RosterEntry {
  const { level, available, userId, handle } = entry;
  return Object.assign(teammateOf(entry), { ratings, overall, level, available, userId, handle });
}

/** The user's teams, or one of them, each as the user's role may see it. Two queries, however many there are. */
export async function readTeams(db: Db, userId: string, now: Date, onlyId?: string): Promise<Team[]> {
  const mine = (await teamsOfUser(db).execute({ userId })).filter(({ team }) => !onlyId || team.id === onlyId);
  const coached = mine.filter(({ role }) => role !== 'player');
  const ratedIds = coached.flatMap(({ entries }) => entries.flatMap((entry) => entry.userId ?? []));
  const runs = await readRecordsOfUsers(db, ratedIds, COMBINE_RUNS);

  return mine.map((access): Team => {
    const { team, role, entries } = access;
    const { lineup = EMPTY_LINEUP, updatedAt } = access.saved as SavedLineup;
    const shared = {
      id: team.id,
      name: team.name,
      ownerId: team.ownerId,
      isPro: hasProLimits(access, now),
      // Entry ids are never used again, so removing a player needs no write to the lineup.
      lineup: keepToRoster(lineup, entries),
      lineupUpdatedAt: updatedAt,
      myEntryId: entries.find((entry) => entry.userId === userId)?.id ?? null,
      staff: access.coaches.map((coach) => ({ ...coach, joinedAt: asInstant(coach.joinedAt) })),
    };
    if (role === 'player') return Object.assign(shared, { role, roster: inRosterOrder(entries.map(teammateOf)) });

    const level = team.chosenLevel ?? medianLevel(entries);
    const untested = rateResults([], level);
    const roster = entries.map((entry) => {
      const own = runs.get(entry.userId ?? '');
      return entryOf(entry, own ? rateResults(latestResults(own), level) : untested);
    });
    return Object.assign(shared, {
      role,
      level,
      chosenLevel: team.chosenLevel,
      inviteCode: team.inviteCode,
      staffInvites: access.invites
        .filter(({ expiresAt }) => new Date(expiresAt) > now)
        .map(({ code, expiresAt }) => ({ code, expiresAt: asInstant(expiresAt) })),
      roster: inRosterOrder(roster),
    });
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
