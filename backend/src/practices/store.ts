import { DRILLS } from '@hoops/core/catalog/catalog.ts';
import { generatePractice } from '@hoops/core/practice/generate.ts';
import {
  availablePlayers,
  rosterProblem,
  type GeneratedPractice,
  type Practice,
  type PracticeEdit,
  type PracticeErrorCode,
} from '@hoops/core/practice/practice.ts';
import { desc, eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import type { Db } from '../db/database.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import type { GenerationContext } from '../quotas/quotas.ts';
import { requireCoach } from '../teams/access.ts';
import { readCoachedTeam } from '../teams/readTeams.ts';
import { practices, type PracticeRow } from './tables.ts';

const ROSTER_MESSAGES: Record<PracticeErrorCode, string> = {
  emptyRoster: 'Add players to the roster first.',
  nobodyAvailable: 'Every player is marked as unavailable.',
};

function practiceOf(row: PracticeRow): Practice {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

/** Newest first. */
export async function readPractices(db: Db, teamId: string): Promise<Practice[]> {
  const rows = await db
    .select()
    .from(practices)
    .where(eq(practices.teamId, teamId))
    .orderBy(desc(practices.date), desc(practices.updatedAt));
  return rows.map(practiceOf);
}

/** Refuses all but the team's coaches. In a transaction, other writers of the practice wait. */
export async function coachedPractice(db: Db, id: string, userId: string): Promise<Practice> {
  const [row] = await db.select().from(practices).where(eq(practices.id, id)).for('no key update');
  if (!row) throw notFound();
  await requireCoach(db, row.teamId, userId);
  return practiceOf(row);
}

export async function makePractice(
  { tx, user, now, today, allowance, seed }: GenerationContext,
  wish: Pick<Practice, 'teamId' | 'durationMin' | 'focus'>,
): Promise<GeneratedPractice> {
  const { roster, level } = await readCoachedTeam(tx, wish.teamId, user.id, now);
  const problem = rosterProblem(roster);
  if (problem) throw new Refusal(409, problem, ROSTER_MESSAGES[problem]);
  const players = availablePlayers(roster);
  const outline = generatePractice({ ...wish, level, players, seed }, DRILLS);
  const [row] = await tx
    .insert(practices)
    .values({ ...wish, ...outline, level, players: players.length, date: today, createdBy: user.id, updatedAt: now })
    .returning();
  return { ...practiceOf(row!), allowance };
}

/** Refuses an edit that began before another coach's save. Repeating a save whose reply was lost changes nothing. */
export async function savePractice(
  tx: Db,
  stored: Practice,
  { baseUpdatedAt, ...edit }: PracticeEdit & { baseUpdatedAt?: string },
  now: Date,
): Promise<Practice> {
  if (isEqual(edit, { date: stored.date, items: stored.items })) return stored;
  if (baseUpdatedAt && baseUpdatedAt !== stored.updatedAt) {
    throw new Refusal(409, 'conflict', 'The practice was changed in the meantime.');
  }
  // Two saves never share a time, or the second could not be told from the first.
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(stored.updatedAt) + 1));
  const [row] = await tx
    .update(practices)
    .set({ ...edit, updatedAt })
    .where(eq(practices.id, stored.id))
    .returning();
  return practiceOf(row!);
}
