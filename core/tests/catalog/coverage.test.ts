import { expect, test } from 'vitest';
import { DRILLS } from '../../src/catalog/catalog.ts';
import { needsOnlyBall } from '../../src/catalog/search.ts';
import { POSITIONS, SKILLS } from '../../src/player/terms.ts';

const solo = DRILLS.filter((drill) => drill.players === 1);
const together = DRILLS.filter((drill) => drill.players > 1);

test.each(SKILLS)('%s has 12 solo drills, 6 of them for any beginner with one ball', (skill) => {
  const own = solo.filter((drill) => drill.skill === skill);
  const forAnyone = own.filter(
    ({ minLevel, positions, equipment }) =>
      minLevel === 'beginner' && positions.length === POSITIONS.length && !equipment.includes('secondBall'),
  );
  expect(own.length).toBeGreaterThanOrEqual(12);
  expect(forAnyone.length).toBeGreaterThanOrEqual(6);
  expect(own.length).toBeGreaterThan(forAnyone.length);
});

test('24 drills are for partners or teams, defence and transition among them', () => {
  expect(together.length).toBeGreaterThanOrEqual(24);
  expect(together.map((drill) => drill.topic)).toEqual(expect.arrayContaining(['defence', 'transition']));
});

test('30 solo drills need only a ball and floor space, and 8 are warm-ups', () => {
  expect(solo.filter(needsOnlyBall).length).toBeGreaterThanOrEqual(30);
  expect(solo.filter((drill) => drill.phase === 'warmUp').length).toBeGreaterThanOrEqual(8);
});
