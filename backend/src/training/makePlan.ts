import { randomUUID } from 'node:crypto';
import { DRILLS } from '@hoops/core/catalog/catalog.ts';
import { FAVORITES } from '@hoops/core/catalog/favorite.ts';
import { mondayOf, weekdayOf } from '@hoops/core/dates.ts';
import { weakCategoriesOf } from '@hoops/core/plan/aims.ts';
import { generateWeek } from '@hoops/core/plan/generate.ts';
import {
  SESSIONS_PER_WEEK,
  isStarted,
  PLANS,
  SESSIONS,
  type GeneratedPlan,
  type Plan,
  type PlanErrorCode,
  type Session,
} from '@hoops/core/plan/session.ts';
import { latestPlan, sessionsOf } from '@hoops/core/plan/week.ts';
import { nextStepsOf } from '@hoops/core/progress/verdict.ts';
import { buildCard } from '@hoops/core/rating/card.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { Refusal } from '../http/refusal.ts';
import type { GenerationContext } from '../quotas/quotas.ts';
import { readRecords } from '../records/read.ts';
import { writeRecords } from '../records/write.ts';
import { recentTraining } from './recentTraining.ts';

function cannotPlan(code: PlanErrorCode, message: string): Refusal {
  return new Refusal(409, code, message);
}

/** A replaced session stays stored and is only unlisted, since a phone may have finished it offline. */
export async function makePlan({ tx, user, now, today, allowance, seed }: GenerationContext): Promise<GeneratedPlan> {
  const { id: userId, position, level, focusSkills, gear, trainingDays } = user;
  if (!position || !level) throw cannotPlan('profileIncomplete', 'Set a position and a level first.');

  const owner = { userId };
  const log = {
    ...(await recentTraining(tx, userId, today)),
    runs: await readRecords(tx, owner, COMBINE_RUNS),
    today,
  };
  const previous = latestPlan(log.plans);
  // After a move west, the latest plan's Monday can still lie ahead.
  const current = previous && previous.weekStart >= mondayOf(today) ? previous : undefined;
  const kept = current ? sessionsOf(current, log.sessions).filter(isStarted) : [];
  if (kept.length >= SESSIONS_PER_WEEK)
    throw cannotPlan('nothingToReplace', "This week's sessions are all started or done.");

  const { ratings } = buildCard(log.runs, level);
  const { days, ...outline } = generateWeek(
    {
      position,
      level,
      focusSkills,
      gear,
      trainingDays,
      ratings,
      kept,
      seed,
      favoriteIds: (await readRecords(tx, owner, FAVORITES)).map(({ id }) => id),
      history: log.sessions,
      previousYardsticks: previous?.yardsticks ?? {},
      nextSteps: nextStepsOf([...focusSkills, ...weakCategoriesOf(ratings)], log),
      weekday: weekdayOf(today),
    },
    DRILLS,
  );

  const updatedAt = now.toISOString();
  const planId = current?.id ?? randomUUID();
  const fresh = days.map((day): Session => ({ id: randomUUID(), updatedAt, planId, status: 'planned', ...day }));
  const week = [...kept, ...fresh].sort((a, b) => a.day - b.day);
  const plan: Plan = {
    id: planId,
    updatedAt,
    userId,
    weekStart: current?.weekStart ?? mondayOf(today),
    generatedAt: updatedAt,
    sessionIds: week.map(({ id }) => id),
    seed,
    level,
    focusSkills,
    ...outline,
  };
  await writeRecords(tx, owner, SESSIONS, fresh);
  await writeRecords(tx, owner, PLANS, [plan]);
  return { ...plan, sessions: week, allowance };
}
