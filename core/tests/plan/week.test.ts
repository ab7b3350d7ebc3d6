import { expect, it } from 'vitest';
import { nextSession } from '../../src/plan/week.ts';
import { item, planned } from './fixtures.ts';

const on = (day: number, jumps: number) => planned({ day, items: [item({ jumps })] });
const week = [on(1, 30), on(2, 0), on(4, 30), on(6, 0)];

it.each([
  ["today's session", 4, 4],
  ['a catch-up without jumps on the day before a jump day', 3, 2],
  ['the earliest session otherwise', 5, 1],
])('suggests %s', (_, weekday, day) => {
  expect(nextSession(week, weekday)?.day).toBe(day);
});
