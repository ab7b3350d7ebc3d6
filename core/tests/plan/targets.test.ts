import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { DrillSummary } from '../../src/catalog/drill.ts';
import type { NextStep, Session } from '../../src/plan/session.ts';
import { itemFor, recentResults } from '../../src/plan/targets.ts';
import { doneOn, drill, item } from './fixtures.ts';

const spot = drill('spot');
const sprint = drill('sprint', { skill: 'speed', measure: 'seconds', reps: 4 });
const after = (history: Session[], of: DrillSummary = spot, next?: NextStep) =>
  itemFor(of, 'focus', { level: 'intermediate', recent: recentResults(history), next });
const shot = (madeReps: number, fields = {}) => [doneOn('2027-01-04', [item({ madeReps })], fields)];
const ran = (seconds: number) => [
  doneOn('2027-01-04', [item({ drillId: 'sprint', measure: 'seconds', targetSeconds: 4, seconds })]),
];

it('starts from the level', () => {
  expect(after([])).toMatchObject({ targetReps: 20, attempts: 50 });
  expect(after([], sprint)).toMatchObject({ targetReps: 1, targetSeconds: 4 });
});

it('steps up after a met target and down after a missed one', () => {
  expect(after(shot(20))).toMatchObject({ targetReps: 21, step: 'up' });
  expect(after(shot(30))).toMatchObject({ targetReps: 31, step: 'up' });
  expect(after(shot(10))).toMatchObject({ targetReps: 15, step: 'down' });
});

it('treats a shorter time as a step up', () => {
  expect(after(ran(3.9), sprint)).toMatchObject({ targetSeconds: 3.84, step: 'up' });
  expect(after(ran(5), sprint)).toMatchObject({ targetSeconds: 4.5, step: 'down' });
});

it('acts on a verdict', () => {
  expect(after(shot(20), spot, 'stepUp').targetReps).toBe(22);
  expect(after(shot(10), spot, 'easeOff').targetReps).toBe(9);
});

it('never asks for more clean tries than the drill has', () => {
  const landings = drill('landings', { measure: 'reps', reps: 15, maxReps: 18 });
  const allClean = item({ drillId: 'landings', measure: 'reps', targetReps: 18, madeReps: 18 });
  expect(after([doneOn('2027-01-04', [allClean])], landings).targetReps).toBe(18);
});

it('takes no notice of a lighter session', () => {
  expect(after(shot(2, { lighter: true }))).toEqual(after([]));
});

it('asks for at least one make and never for more than the shots taken', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), fc.nat(200), fc.nat(200), (attempts, made, target) => {
      const last = item({ attempts, madeReps: Math.min(made, attempts), targetReps: Math.min(target, attempts) });
      const { targetReps } = after([doneOn('2027-01-04', [last])]);
      expect(Number.isInteger(targetReps) && targetReps >= 1 && targetReps <= 50).toBe(true);
    }),
  );
});
