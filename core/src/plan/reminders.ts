import { addDays, mondayOf, weekdayOf } from '../dates.ts';
import { suggestDays } from './load.ts';
import { isDone, type Plan, type Session } from './session.ts';
import { isOpen, sessionsOf } from './week.ts';

/** Someone who has stopped opening the app stops being reminded after this. It stays under iOS's 64 notifications. */
const DAYS_AHEAD = 28;

export interface Reminder {
  kind: 'training' | 'retest';
  date: string;
}

export interface ReminderBasis {
  today: string;
  trainingDays: readonly number[];
  plan: Plan | undefined;
  sessions: readonly Session[];
}

/** This week's plan knows its days. Later weeks get the days that a plan made on their Monday would suggest. */
export function trainingReminders({ today, trainingDays, plan, sessions }: ReminderBasis): Reminder[] {
  const usualDays = suggestDays(trainingDays, [], 1);
  const plannedDays = plan
    ? sessionsOf(plan, sessions)
        .filter(isOpen)
        .map(({ day }) => day)
    : [];
  const trainedToday = sessions.some((session) => isDone(session) && session.completedOn === today);
  return Array.from({ length: DAYS_AHEAD }, (_, offset) => addDays(today, offset))
    .filter((date) => (mondayOf(date) === plan?.weekStart ? plannedDays : usualDays).includes(weekdayOf(date)))
    .filter((date) => !(trainedToday && date === today))
    .map((date) => ({ kind: 'training', date }));
}

/** Once on the day that it is due, or if that has passed, at the next full week since. */
export function retestReminders(dueOn: string | undefined, today: string): Reminder[] {
  if (!dueOn) return [];
  const date = dueOn >= today ? dueOn : addDays(today, (weekdayOf(dueOn) - weekdayOf(today) + 7) % 7);
  return [{ kind: 'retest', date }];
}
