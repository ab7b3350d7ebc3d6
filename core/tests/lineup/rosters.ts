import fc from 'fast-check';
import { CATEGORIES, LEVELS, POSITIONS } from '../../src/player/terms.ts';
import type { RosterEntry } from '../../src/teams/team.ts';

export function entry(id, position, ratings = {}, more = {}): RosterEntry {
  const known = Object.values(ratings).filter((rating) => rating !== null) as number[];
  return {
    id,
    name: id,
    number: null,
    position,
    level: 'intermediate',
    available: true,
    avatarUrl: null,
    userId: null,
    handle: null,
    ratings: Object.fromEntries(CATEGORIES.map((category) => [category, ratings[category] ?? null])),
    overall: known.length ? Math.round(known.reduce((a, b) => a + b) / known.length) : null,
    ...more,
  };
}

export const allAt = (rating) => Object.fromEntries(CATEGORIES.map((category) => [category, rating]));

const anyPlayer = fc.record({
  position: fc.constantFrom(...POSITIONS),
  level: fc.constantFrom(...LEVELS),
  available: fc.constantFrom(true, true, true, true, false),
  ratings: fc.dictionary(fc.constantFrom(...CATEGORIES), fc.nat(99)),
});

export const anyRoster = (maxLength) =>
  fc
    .array(anyPlayer, { maxLength, size: 'max' })
    .map((players) => players.map(({ position, ratings, ...more }, i) => entry(`p${i}`, position, ratings, more)));
