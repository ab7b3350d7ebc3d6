import { addDays, mondayOf } from '../dates.ts';
import type { Skill } from '../player/terms.ts';
import { isDone, minutesOf, type Plan, type Session } from './session.ts';

/** A session left for longer than this no longer leads the home screen. */
const UNDER_WAY_DAYS = 2;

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

/**
 * Days are only suggestions: a started session comes first, then today's, then the earliest that is left.
 * A catch-up leaves its jumps for later if tomorrow has jumps of its own.
 */
export function nextSession(week: readonly Session[], weekday: number): Session | undefined {
  const open = week.filter(isOpen);
  const hasJumps = ({ items }: Session): boolean => items.some(({ jumps }) => jumps > 0);
  const jumpsTomorrow = open.some((session) => session.day === weekday + 1 && hasJumps(session));
  return (
    open.find(({ status }) => status === 'in_progress') ??
    open.find(({ day }) => day === weekday) ??
    open.find((session) => jumpsTomorrow && session.day < weekday && !hasJumps(session)) ??
    open[0]
  );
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

/** The one or two skills that get the most minutes, which name the session. */
export function mainSkills({ items }: Session): Skill[] {
  const work = items.filter(({ phase }) => phase !== 'warmUp');
  const minutes = (skill: Skill): number => minutesOf(work.filter((item) => item.skill === skill));
  return [...new Set(work.map(({ skill }) => skill))].sort((a, b) => minutes(b) - minutes(a)).slice(0, 2);
}

/** The started session touched last. It may be a drill on its own, or belong to a plan that has since been replaced. */
export function sessionUnderWay(all: readonly Session[], today: string): Session | undefined {
  const since = addDays(today, -UNDER_WAY_DAYS);
  const started = all.filter(({ status, updatedAt }) => status === 'in_progress' && updatedAt >= since);
  return started.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))[0];
}
