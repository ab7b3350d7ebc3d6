import { expect, it } from 'vitest';
import { looksMistyped } from '../../src/plan/result.ts';
import { item } from './fixtures.ts';

const sprint = item({ measure: 'seconds', targetSeconds: 4.2, attempts: undefined });
const jumps = item({ measure: 'reps', targetReps: 8, attempts: undefined });
const dribbles = item({ measure: 'reps', targetReps: 160, attempts: undefined });
const shots = item({ measure: 'makes', targetReps: 24, attempts: 40 });

it.each([
  ['a lost comma', sprint, { seconds: 41 }, undefined, true],
  ['a comma too early', sprint, { seconds: 0.41 }, undefined, true],
  ['a slow run', sprint, { seconds: 5.9 }, undefined, false],
  ['more clean jumps than tries', jumps, { madeReps: 16 }, 15, true],
  ['every try clean', jumps, { madeReps: 15 }, 15, false],
  ['a stray digit', dribbles, { madeReps: 1600 }, undefined, true],
  ['a lost digit', dribbles, { madeReps: 16 }, undefined, true],
  ['a strong day', dribbles, { madeReps: 300 }, undefined, false],
  ['no makes at all', shots, { madeReps: 0, attempts: 40 }, undefined, false],
  ['ten times the shots', shots, { madeReps: 24, attempts: 400 }, undefined, true],
  ['a drill that was not counted', shots, {}, undefined, false],
])('judges %s', (_, drill, result, maxReps, mistyped) => {
  expect(looksMistyped(drill, result, maxReps)).toBe(mistyped);
});
