import { addDays, daysBetween, MINUTE_MS, mondayOf } from '@hoops/core/dates.ts';
import { seededRandom, type Random } from '@hoops/core/random.ts';
import { DateTime } from 'luxon';
import { localDate } from '../backend/src/quotas/week.ts';

const WEEKS = 8;

export interface SettableClock {
  now: () => Date;
  /** Jumps there and runs on. */
  set: (time: number) => void;
}

export interface Moment {
  date: string;
  instant: string;
  utcOffsetMin: number;
  /** From 0 on the first day to 1 today. */
  elapsed: number;
}

type Scene = (moment: Moment) => Promise<unknown>;

/** Things that happen on the days from a Monday, day 0, to today, which is in the eighth week. */
export interface Story {
  firstDate: string;
  today: number;
  random: Random;
  at: (day: number, hour: number, scene: Scene) => void;
  /** Runs the scenes in order of time, with the server's clock at each, and then gives the clock back. */
  play: () => Promise<void>;
}

/** Puts the clock at the story's beginning. */
export function beginStory(clock: SettableClock, zone: string): Story {
  const end = clock.now();
  const begunAt = performance.now();
  const lastDate = localDate(end, zone);
  const firstDate = addDays(mondayOf(lastDate), -7 * (WEEKS - 1));
  const today = daysBetween(firstDate, lastDate);
  const timeOf = (day: number, hour: number): DateTime =>
    DateTime.fromISO(addDays(firstDate, day), { zone }).set({ hour });
  // Today's evening may not have come yet.
  const latest = Math.max(timeOf(today, 0).toMillis(), end.getTime() - 10 * MINUTE_MS);
  const scenes: { day: number; time: DateTime; scene: Scene }[] = [];
  clock.set(timeOf(0, 0).toMillis());

  return {
    firstDate,
    today,
    random: seededRandom(1),
    at: (day, hour, scene) => void scenes.push({ day, time: timeOf(day, hour), scene }),
    async play() {
      for (const { day, time, scene } of scenes.toSorted((a, b) => a.time.toMillis() - b.time.toMillis())) {
        clock.set(Math.max(clock.now().getTime() + 1, Math.min(time.toMillis(), latest)));
        const instant = clock.now().toISOString();
        await scene({ date: addDays(firstDate, day), instant, utcOffsetMin: time.offset, elapsed: day / today });
      }
      clock.set(end.getTime() + Math.ceil(performance.now() - begunAt));
    },
  };
}
