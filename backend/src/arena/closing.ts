import { leaderOf } from '@hoops/core/arena/challenge.ts';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import type { Services } from '../services.ts';
import { IS_OPEN } from './readChallenges.ts';
import { challenges, challengeSides, type ChallengeRow } from './tables.ts';

export async function announce({ events }: Services, { id, fromId, toId }: ChallengeRow): Promise<void> {
  await events.publish([fromId, toId], { type: 'challenge.updated', challengeId: id });
}

async function outcomeOf(tx: Db, { id, status, fromId, toId }: ChallengeRow): Promise<Partial<ChallengeRow>> {
  if (status === 'pending') return { status: 'expired' };
  const sides = await tx.select().from(challengeSides).where(eq(challengeSides.challengeId, id));
  const gainOf = (userId: string): number | null => sides.find((side) => side.userId === userId)?.gain ?? null;
  const leader = leaderOf({ from: gainOf(fromId), to: gainOf(toId) });
  return { status: 'finished', winnerId: leader && { from: fromId, to: toId }[leader] };
}

/** Expires or finishes the challenges whose time is up. Of several callers, the one that locks a row first closes it. */
export async function closeDueChallenges(services: Services, among?: SQL): Promise<void> {
  const { db, clock } = services;
  const isDue = and(IS_OPEN, lte(challenges.closesAt, clock.now()));
  for (const { id } of await db.select({ id: challenges.id }).from(challenges).where(and(isDue, among))) {
    const isIt = eq(challenges.id, id);
    const closed = await db.transaction(async (tx) => {
      const [row] = await tx.select().from(challenges).where(and(isIt, isDue)).for('no key update');
      if (row)
        await tx
          .update(challenges)
          .set(await outcomeOf(tx, row))
          .where(isIt);
      return row;
    });
    if (closed) await announce(services, closed);
  }
}
