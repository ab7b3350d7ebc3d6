import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pause, remainingMs, restart, resume, settle, startClock } from '../../src/plan/clock.ts';
import { item } from './fixtures.ts';

const first = startClock(item({ minutes: 5 }), undefined, 0);
const afterDrill = startClock(item({ minutes: 5 }), item({ outcome: 'done' }), 0);

it('is 35 s into the work after 45 s away from the get-ready count', () => {
  const clock = settle(first, 45_000);
  expect([clock.stage, remainingMs(clock, 45_000)]).toEqual(['work', 265_000]);
});

it('goes through rest, get-ready and work, and then waits for the result', () => {
  const stages = [0, 45_000, 55_000, 355_000, 9e9].map((now) => settle(afterDrill, now).stage);
  expect(stages).toEqual(['rest', 'ready', 'work', 'entry', 'entry']);
});

it('gives no rest after a skipped drill', () => {
  expect(startClock(item(), item({ outcome: 'skipped' }), 0).stage).toBe('ready');
});

it('stands still while paused', () => {
  const paused = pause(settle(first, 20_000), 20_000);
  expect(remainingMs(settle(paused, 9e9), 9e9)).toBe(290_000);
  expect(remainingMs(resume(paused, 9e9), 9e9 + 1000)).toBe(289_000);
});

it('runs on when the phone is set back', () => {
  expect(remainingMs(first, -3_600_000)).toBe(10_000);
  expect(remainingMs(settle(first, -3_600_000), -3_599_000)).toBe(9000);
});

it('restarts from the get-ready count', () => {
  expect(settle(restart(settle(first, 9e9), 9e9), 9e9 + 10_000)).toMatchObject({ stage: 'work', stageMs: 300_000 });
});

it('comes out the same however often it is looked at or stored', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(400_000)), (looks) => {
      const watched = looks
        .sort((a, b) => a - b)
        .reduce((clock, now) => JSON.parse(JSON.stringify(settle(clock, now))), afterDrill);
      expect(watched).toEqual(settle(afterDrill, looks.at(-1) ?? 0));
    }),
  );
});
