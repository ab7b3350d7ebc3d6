import { ANSWER_WITHIN_MS, type Challenge, type Standing } from '@hoops/core/arena/challenge.ts';
import { desc, eq, inArray, or, type SQL } from 'drizzle-orm';
import keyBy from 'lodash/keyBy.js';
import type { Db } from '../db/database.ts';
import { users } from '../me/tables.ts';
import { PLAYER_COLUMNS } from './players.ts';
import { challenges, challengeSides, type ChallengeRow } from './tables.ts';

export const IS_OPEN = inArray(challenges.status, ['pending', 'active']);

export function involves(userId: string): SQL | undefined {
  return or(eq(challenges.fromId, userId), eq(challenges.toId, userId));
}

export function newestChallenges(db: Db, where: SQL | undefined, limit: number): Promise<ChallengeRow[]> {
  return db.select().from(challenges).where(where).orderBy(desc(challenges.closesAt), challenges.id).limit(limit);
}

function standingOf({ baseline, gain }: typeof challengeSides.$inferSelect): Standing {
  return { level: baseline.level, testIds: baseline.results.map(({ testId }) => testId), gain };
}

/** As both players see them: with ratings and gains, but no result and no date of one. */
export async function describeChallenges(db: Db, rows: ChallengeRow[]): Promise<Challenge[]> {
  const playerIds = rows.flatMap(({ fromId, toId }) => [fromId, toId]);
  const ids = rows.map(({ id }) => id);
  const players = keyBy(await db.select(PLAYER_COLUMNS).from(users).where(inArray(users.id, playerIds)), 'id');
  const sides = keyBy(
    await db.select().from(challengeSides).where(inArray(challengeSides.challengeId, ids)),
    ({ challengeId, userId }) => challengeId + userId,
  );

  return rows.flatMap(({ sentAt, startAt, closesAt, ...row }) => {
    const [from, to] = [players[row.fromId], players[row.toId]];
    // An account may have been deleted since the rows were read.
    if (!from || !to) return [];
    const [fromSide, toSide] = [sides[row.id + row.fromId], sides[row.id + row.toId]];
    const isAccepted = startAt && fromSide && toSide;
    return {
      ...row,
      players: { from, to },
      answerBy: new Date(sentAt.getTime() + ANSWER_WITHIN_MS).toISOString(),
      startAt: isAccepted ? startAt.toISOString() : null,
      endAt: isAccepted ? closesAt.toISOString() : null,
      startRatings: isAccepted ? { from: fromSide.baseline.rating, to: toSide.baseline.rating } : null,
      standings: isAccepted ? { from: standingOf(fromSide), to: standingOf(toSide) } : null,
    };
  });
}
