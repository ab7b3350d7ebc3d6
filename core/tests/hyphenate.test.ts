import { expect, test } from 'vitest';
import { DRILLS } from '../src/catalog/catalog.ts';
import { hyphenate } from '../src/hyphenate.ts';

test.each([
  ['Verteidigungsschritte im Zickzack', 'Vertei|digungs|schritte im Zickzack'],
  ['Sprunghakenwürfe', 'Sprung|haken|würfe'],
  ['Freiwürfe', 'Freiwürfe'],
])('%s may break as %s', (text, pieces) => {
  expect(hyphenate(text).replaceAll('\u00ad', '|')).toBe(pieces);
});

test('every German drill name breaks into pieces that fit a small phone', () => {
  expect(DRILLS.flatMap(({ names }) => hyphenate(names.de).match(/\p{L}{12,}/gu) ?? [])).toEqual([]);
});

test('English drill names stay as they are', () => {
  expect(DRILLS.filter(({ names }) => hyphenate(names.en) !== names.en)).toEqual([]);
});
