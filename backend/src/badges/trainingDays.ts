import { BADGES } from '@hoops/core/badges/badges.ts';
import { addDays } from '@hoops/core/dates.ts';
import type { DoneSession } from '@hoops/core/plan/session.ts';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { trainingDays } from './tables.ts';

/** No zone is this far from UTC. A key column cannot be null. */
const UNKNOWN_OFFSET = 9999;

/** How far the longest badge's streak can reach from any of its days. With travel, one step can span two dates. */
const REACH_DAYS = 2 * Math.max(...BADGES.filter(({ feat }) => feat === 'streak').map(({ threshold }) => threshold));

/** Counts a session into its day, or with -1 out of it. */
export async function countSession(tx: Db, userId: string, session: DoneSession, sessions: 1 | -1): Promise<void> {
  const { completedOn: day, utcOffsetMin = UNKNOWN_OFFSET } = session;
  const at = new Date(session.completedAt);
  await tx
    .insert(trainingDays)
    .values({ userId, day, utcOffsetMin, sessions, firstAt: at, lastAt: at })
    .onConflictDoUpdate({
      target: [trainingDays.userId, trainingDays.day, trainingDays.utcOffsetMin],
      set: {
        sessions: sql`${trainingDays.sessions} + excluded.sessions`,
        firstAt: sql`least(${trainingDays.firstAt}, excluded.first_at)`,
        lastAt: sql`greatest(${trainingDays.lastAt}, excluded.last_at)`,
      },
    });
  if (sessions < 0) {
    await tx
      .delete(trainingDays)
      .where(and(eq(trainingDays.userId, userId), eq(trainingDays.day, day), eq(trainingDays.sessions, 0)));
  }
}

/** The first and last session of each day near this one's: they give the streak rule the same answer as all would. */
export async function sessionsAround(tx: Db, userId: string, session: DoneSession): Promise<DoneSession[]> {
  const [from, to] = [addDays(session.completedOn, -REACH_DAYS), addDays(session.completedOn, REACH_DAYS)];
  const days = await tx
    .select()
    .from(trainingDays)
    .where(and(eq(trainingDays.userId, userId), between(trainingDays.day, from, to)));
  return days.flatMap(({ day, utcOffsetMin, firstAt, lastAt }) =>
    [firstAt, lastAt].map((at) => ({
      ...session,
      completedOn: day,
      completedAt: at.toISOString(),
      utcOffsetMin: utcOffsetMin === UNKNOWN_OFFSET ? undefined : utcOffsetMin,
    })),
  );
}
