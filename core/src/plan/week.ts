import { addDays, mondayOf } from '../dates.ts';
import { isDone, type Plan, type Session } from './session.ts';

export function latestPlan(all: readonly Plan[]): Plan | undefined {
  return all.reduce<Plan | undefined>(
    (last, plan) => (last && last.weekStart > plan.weekStart ? last : plan),
    undefined,
  );
}

export function sessionsOf(plan: Plan, all: readonly Session[]): Session[] {
  const own = all.filter(({ planId }) => planId === plan.id);
  return plan.sessionIds.flatMap((id) => own.find((session) => session.id === id) ?? []);
}

export function isOpen({ status }: Session): boolean {
  return status === 'planned' || status === 'in_progress';
}

/** Days are only suggestions: a started session comes first, then today's, then the earliest that is left. */
export function nextSession(week: readonly Session[], weekday: number): Session | undefined {
  const open = week.filter(isOpen);
  return open.find(({ status }) => status === 'in_progress') ?? open.find(({ day }) => day === weekday) ?? open[0];
}

export interface CalendarDay {
  date: string;
  state: 'done' | 'planned' | 'free';
}

/** Monday to Sunday around `today`: the days trained, and the coming days that have a session waiting. */
export function calendarWeek(today: string, week: readonly Session[], all: readonly Session[]): CalendarDay[] {
  const monday = mondayOf(today);
  const trained = new Set(all.filter(isDone).map(({ completedOn }) => completedOn));
  return Array.from({ length: 7 }, (_, index) => {
    const date = addDays(monday, index);
    if (trained.has(date)) return { date, state: 'done' };
    const waiting = date >= today && week.some((session) => session.day === index + 1 && isOpen(session));
    return { date, state: waiting ? 'planned' : 'free' };
  });
}
