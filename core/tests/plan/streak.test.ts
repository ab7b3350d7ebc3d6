import { expect, it } from 'vitest';
import { streakOf } from '../../src/plan/streak.ts';
import { doneOn, item, planned } from './fixtures.ts';

const days = (...dates: string[]) => dates.map((date) => doneOn(date));
const at = (date: string, completedAt: string, utcOffsetMin: number) =>
  doneOn(date, [item()], { completedAt, utcOffsetMin });

it('counts days in a row, in any order and with two sessions on one day', () => {
  const sessions = days('2027-01-06', '2027-01-04', '2027-01-05', '2027-01-05', '2027-01-01');
  expect(streakOf(sessions, '2027-01-06')).toEqual({ current: 3, longest: 3 });
});

it('lives until a whole day has been missed', () => {
  expect(streakOf(days('2027-01-04', '2027-01-05'), '2027-01-06').current).toBe(2);
  expect(streakOf(days('2027-01-04', '2027-01-05'), '2027-01-07')).toEqual({ current: 0, longest: 2 });
});

it('ignores sessions that are not done', () => {
  expect(streakOf([planned({ day: 1, items: [item()] })], '2027-01-04')).toEqual({ current: 0, longest: 0 });
});

it('survives the clock change in Berlin', () => {
  const sessions = [
    at('2027-10-30', '2027-10-29T22:10:00.000Z', 120),
    at('2027-10-31', '2027-10-31T22:50:00.000Z', 60),
  ];
  expect(streakOf(sessions, '2027-10-31').current).toBe(2);
});

it('survives the date that a flight from Los Angeles to Auckland skips', () => {
  const sessions = [
    at('2027-01-04', '2027-01-05T01:00:00.000Z', -480),
    at('2027-01-06', '2027-01-06T05:00:00.000Z', 780),
  ];
  expect(streakOf(sessions, '2027-01-06').current).toBe(2);
});

it('breaks on a day missed at home', () => {
  const sessions = [at('2027-01-04', '2027-01-04T22:50:00.000Z', 60), at('2027-01-06', '2027-01-05T23:10:00.000Z', 60)];
  expect(streakOf(sessions, '2027-01-06').current).toBe(1);
});
