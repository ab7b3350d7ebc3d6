import type { DrillSummary } from '../catalog/drill.ts';
import { isEligible, trains, type Trainee } from './eligibility.ts';
import { MINUTES_LEEWAY, MIN_TOPIC_USES, SESSION_MINUTES, inTrainingOrder, mayAdd } from './load.ts';
import { minutesOf, type Plan, type Session, type SessionItem, type Topic } from './session.ts';

export interface Swap {
  plan: Pick<Plan, 'focusSkills' | 'weakCategories'>;
  /** The plan's sessions, `session` among them. */
  week: readonly Session[];
  session: Session;
  item: SessionItem;
}

/** Drills that can take an item's place without breaking a rule of the week. Those of the same skill come first. */
export function swapOptions(swap: Swap, drills: readonly DrillSummary[], trainee: Trainee): DrillSummary[] {
  const { plan, session, item } = swap;
  const slot = { day: session.day, items: session.items.filter(({ drillId }) => drillId !== item.drillId) };
  const week = swap.week.map((other) => (other.id === session.id ? slot : other));

  const remaining = week.flatMap(({ items }) => items);
  const topics: Topic[] = [...plan.focusSkills, ...plan.weakCategories];
  const needed = topics.filter(
    (topic) => trains(item, topic) && remaining.filter((other) => trains(other, topic)).length < MIN_TOPIC_USES,
  );
  const room = Math.max(item.minutes, SESSION_MINUTES[trainee.level] + MINUTES_LEEWAY - minutesOf(slot.items));

  return drills
    .filter(
      (drill) =>
        drill.id !== item.drillId &&
        (drill.phase === 'warmUp') === (item.phase === 'warmUp') &&
        drill.durationMin <= room &&
        needed.every((topic) => trains(drill, topic)) &&
        isEligible(drill, trainee) &&
        mayAdd(drill, slot, week, trainee.level),
    )
    .sort((a, b) => Number(b.skill === item.skill) - Number(a.skill === item.skill));
}

export function withSwap(session: Session, replacedId: string, item: SessionItem): Session {
  return { ...session, items: inTrainingOrder(session.items.map((old) => (old.drillId === replacedId ? item : old))) };
}
