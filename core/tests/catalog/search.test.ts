import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DRILLS } from '../../src/catalog/catalog.ts';
import { mirrorWords } from '../../src/catalog/mirrorWords.ts';
import { filterDrills, NO_FILTER } from '../../src/catalog/search.ts';

const sample = (id, en, de, rest = {}) => ({ ...DRILLS[0], id, names: { en, de }, equipment: ['ball'], ...rest });
const SAMPLES = [
  sample('lay', 'Reverse lay-ups', 'Korbleger rückwärts', {
    minLevel: 'advanced',
    positions: ['C'],
    equipment: ['hoop'],
  }),
  sample('feet', 'Quick feet', 'Schnelle Füße', { minLevel: 'beginner', players: 2, skill: 'footwork' }),
];
const find = (filter, drills = SAMPLES) =>
  filterDrills(
    drills,
    { ...NO_FILTER, ...filter },
    { favorites: new Set(['feet']), keywords: ({ skill }) => skill },
  ).map(({ id }) => id);

test.each(['layup', 'LAY UP', ' lay-ups ', 'rückwärts', 'ruckwarts', 'Rueckwaerts korb'])(
  '"%s" finds the lay-ups',
  (query) => {
    expect(find({ query })).toEqual(['lay']);
  },
);

test('ß is ss, and a keyword counts as a name does', () => {
  expect([find({ query: 'fuesse' }), find({ query: 'footwork' }), find({ query: 'dunk' })]).toEqual([
    ['feet'],
    ['feet'],
    [],
  ]);
});

test('filters narrow the list together', () => {
  expect(find({ level: 'intermediate' })).toEqual(['feet']);
  expect(find({ level: 'elite' })).toEqual(['lay', 'feet']);
  expect(find({ position: 'PG' })).toEqual(['feet']);
  expect(find({ traits: ['solo'] })).toEqual(['lay']);
  expect(find({ traits: ['favorite', 'team', 'ballOnly'] })).toEqual(['feet']);
  expect(find({ skill: 'footwork', traits: ['solo'] })).toEqual([]);
});

test('a drill stays found at every letter while its name is typed', () => {
  fc.assert(
    fc.property(fc.constantFrom(...DRILLS), fc.constantFrom('en', 'de'), fc.nat(30), (drill, language, letters) => {
      expect(find({ query: drill.names[language].slice(0, letters).toUpperCase() }, [drill])).toEqual([drill.id]);
    }),
  );
});

test.each([
  [
    'en',
    'Left hand, right foot. Stay upright and go right away.',
    'Right hand, left foot. Stay upright and go right away.',
  ],
  [
    'en',
    'Pick the right shot in what is left, your left behind you.',
    'Pick the right shot in what is left, your right behind you.',
  ],
  ['en', 'Left-handers start on the right, clockwise.', 'Left-handers start on the left, anticlockwise.'],
  ['de', 'Links aufrecht ums Rechteck, mit der rechten Hand.', 'Rechts aufrecht ums Rechteck, mit der linken Hand.'],
  ['de', 'Lauf im Uhrzeigersinn, dann linksherum.', 'Lauf gegen den Uhrzeigersinn, dann rechtsherum.'],
])('mirrored words in %s: %s', (language, text, mirrored) => {
  expect(mirrorWords(text, language)).toBe(mirrored);
  expect(mirrorWords(mirrored, language)).toBe(text);
});
