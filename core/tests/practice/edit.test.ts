import { expect, test } from 'vitest';
import { DRILLS } from '../../src/catalog/catalog.ts';
import { drillsToOffer, withDrill, withMinutes, withMove, withoutDrill, withSwap } from '../../src/practice/edit.ts';
import { partOf, type PracticeItem } from '../../src/practice/practice.ts';

const drill = (wanted: string) => DRILLS.find(({ id }) => id === wanted)!;
const ITEMS = [
  { drillId: 'carioca', minutes: 5 },
  { drillId: 'bank-shots', minutes: 12 },
  { drillId: 'line-runs', minutes: 8 },
];
const written = (items: PracticeItem[]) => items.map(({ drillId, minutes }) => `${drillId} ${minutes}`).join(', ');

test('a move keeps the minutes with their drill, and stops at either end', () => {
  expect(written(withMove(ITEMS, 'bank-shots', -1))).toBe('bank-shots 12, carioca 5, line-runs 8');
  expect(written(withMove(ITEMS, 'bank-shots', 1))).toBe('carioca 5, line-runs 8, bank-shots 12');
  expect(withMove(ITEMS, 'carioca', -1)).toEqual(ITEMS);
  expect(withMove(ITEMS, 'line-runs', 1)).toEqual(ITEMS);
});

test('a swap keeps the place and the minutes, and minutes stay within their range', () => {
  expect(written(withSwap(ITEMS, 'bank-shots', 'keep-away'))).toBe('carioca 5, keep-away 12, line-runs 8');
  expect(written(withoutDrill(ITEMS, 'bank-shots'))).toBe('carioca 5, line-runs 8');
  expect([0, 7, 500].map((minutes) => withMinutes(ITEMS, 'carioca', minutes)[0].minutes)).toEqual([1, 7, 90]);
});

test('an added drill joins its part', () => {
  const placeOf = (id: string) => withDrill(ITEMS, drill(id), DRILLS).findIndex(({ drillId }) => drillId === id);
  expect(['ball-wraps', 'keep-away', 'tempo-laps'].map(placeOf)).toEqual([1, 2, 3]);
});

test('the offer leaves out what is in the practice or needs more players, and leads with like for like', () => {
  const offer = drillsToOffer(DRILLS, ITEMS, 3, drill('line-runs'));
  expect(offer.filter(({ id, players }) => id === 'carioca' || players > 3)).toEqual([]);
  expect([partOf(offer[0]), offer[0].category]).toEqual(['finish', 'stamina']);
});
