import { randomUUID } from 'node:crypto';
import { DRILLS } from '../../src/catalog/catalog.ts';
import { addDays, mondayOf } from '../../src/dates.ts';
import { generateWeek } from '../../src/plan/generate.ts';
import { targetOf, type Plan, type Session, type SessionItem } from '../../src/plan/session.ts';
import { seededRandom } from '../../src/random.ts';
import { request } from './fixtures.ts';

export const SAMPLE_REQUEST = request({
  position: 'PG',
  level: 'advanced',
  focusSkills: ['shooting', 'ballHandling', 'speed'],
  ratings: { perimeter: 70, paint: 40, playmaking: 70, pace: 60, agility: 65, stamina: 35 },
  seed: 0,
});

/** Sample training: `weeks` full weeks that end before today's, with results that scatter around the first targets. */
export function sampleHistory(userId: string, weeks: number, today: string): { plans: Plan[]; sessions: Session[] } {
  const random = seededRandom(1);
  const perform = (item: SessionItem): SessionItem => {
    const result = targetOf(item) * (0.85 + 0.3 * random());
    const measured =
      item.measure === 'seconds' ? { seconds: Number(result.toFixed(2)) } : { madeReps: Math.round(result) };
    return { ...item, ...measured, outcome: 'done' };
  };

  const sessions: Session[] = [];
  const plans = Array.from({ length: weeks }, (_, seed): Plan => {
    const id = randomUUID();
    const weekStart = addDays(mondayOf(today), 7 * (seed - weeks));
    const { days, ...outline } = generateWeek({ ...SAMPLE_REQUEST, seed }, DRILLS);
    const week = days.map(({ day, items }): Session => {
      const completedOn = addDays(weekStart, day - 1);
      const completedAt = `${completedOn}T17:00:00.000Z`;
      return {
        id: randomUUID(),
        updatedAt: completedAt,
        planId: id,
        day,
        items: items.map(perform),
        status: 'done',
        completedAt,
        completedOn,
      };
    });
    sessions.push(...week);
    const generatedAt = `${weekStart}T08:00:00.000Z`;
    const { level, focusSkills } = SAMPLE_REQUEST;
    return {
      id,
      userId,
      weekStart,
      generatedAt,
      updatedAt: generatedAt,
      seed,
      level,
      focusSkills: [...focusSkills],
      sessionIds: week.map((session) => session.id),
      ...outline,
    };
  });
  return { plans, sessions };
}
