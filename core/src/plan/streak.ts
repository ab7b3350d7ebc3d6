import { MINUTE_MS, daysBetween } from '../dates.ts';
import { type DoneSession, type Session, doneSessions } from './session.ts';

export interface Streak {
  /** Still alive if the last session was yesterday. */
  current: number;
  longest: number;
}

function dateAt(instant: string, utcOffsetMin: number): string {
  return new Date(Date.parse(instant) + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

/** Flying east can skip a date, so the days only have to follow each other in one of the two places. */
function followsAfterTravel(earlier: DoneSession, later: DoneSession): boolean {
  if (earlier.utcOffsetMin === undefined || later.utcOffsetMin === undefined) return false;
  return (
    daysBetween(earlier.completedOn, dateAt(later.completedAt, earlier.utcOffsetMin)) <= 1 ||
    daysBetween(dateAt(earlier.completedAt, later.utcOffsetMin), later.completedOn) <= 1
  );
}

/** Consecutive days with a completed session. */
export function streakOf(all: readonly Session[], today: string): Streak {
  let run = 0;
  let longest = 0;
  let last: DoneSession | undefined;
  for (const session of doneSessions(all)) {
    const gap = last ? daysBetween(last.completedOn, session.completedOn) : Infinity;
    // Flying west can repeat a date or go back one.
    if (gap < 0) continue;
    if (gap > 0) run = gap === 1 || (last && gap === 2 && followsAfterTravel(last, session)) ? run + 1 : 1;
    longest = Math.max(longest, run);
    last = session;
  }
  return { current: last && daysBetween(last.completedOn, today) <= 1 ? run : 0, longest };
}
