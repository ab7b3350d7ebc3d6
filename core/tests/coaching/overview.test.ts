import { expect, test } from 'vitest';
import { sortingAfterTap, sortRows, type OverviewRow, type Sorting } from '../../src/coaching/overview.ts';
import { rateResults } from '../../src/rating/score.ts';

const row = (name: string, change: number | null): OverviewRow => ({
  ...rateResults([], 'beginner'),
  entryId: name,
  userId: null,
  name,
  change,
  averages: null,
  sessionsDone: null,
});
const ROWS = [row('Zoe', 0), row('Blank', null), row('ada', -3), row('Özil', 10), row('Mia', 0)];
const order = (sorting: Sorting) => sortRows(ROWS, sorting).map(({ name }) => name);

test('blanks come last in both directions, and ties go by name', () => {
  expect(order({ by: 'change', descending: true })).toEqual(['Özil', 'Mia', 'Zoe', 'ada', 'Blank']);
  expect(order({ by: 'change', descending: false })).toEqual(['ada', 'Mia', 'Zoe', 'Özil', 'Blank']);
  expect(order({ by: 'ppg', descending: true })).toEqual(['ada', 'Blank', 'Mia', 'Özil', 'Zoe']);
});

test('a figure starts from the highest and a name from A, and a second tap turns it round', () => {
  const byName = sortingAfterTap({ by: 'overall', descending: true }, 'name');
  expect(order(byName)).toEqual(['ada', 'Blank', 'Mia', 'Özil', 'Zoe']);
  expect(order(sortingAfterTap(byName, 'name'))[0]).toBe('Zoe');
  expect(sortingAfterTap(byName, 'ppg')).toEqual({ by: 'ppg', descending: true });
});
