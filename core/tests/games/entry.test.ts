import { expect, test } from 'vitest';
import { hasProblems } from '../../src/api/errors.ts';
import { readGame, readSeason, readTargets, type TypedGame, type TypedTargets } from '../../src/games/entry.ts';
import { STATS, TARGETS } from '../../src/games/game.ts';

const TODAY = '2027-01-06';
const blank = (fields: readonly string[]) => Object.fromEntries(fields.map((field) => [field, '']));

function game(typed: Partial<TypedGame>, forTeam = false) {
  return readGame(
    { ...blank([...STATS, 'opponent', 'opponentPts']), date: '5.1.', ...typed } as TypedGame,
    TODAY,
    forTeam,
  );
}

const targets = (typed: Partial<TypedTargets>) => readTargets({ ...blank(TARGETS), ...typed } as TypedTargets);

test('blank points are worked out from the shots, and typed ones are kept even if they differ', () => {
  const shots = { fg2m: '4', fg2a: '9', fg3m: ' 2 ', fg3a: '5', ftm: '3', fta: '4' };
  expect(game(shots).value).toMatchObject({ pts: 17, reb: 0, date: '2027-01-05' });
  const overridden = game({ ...shots, pts: '20' });
  expect([overridden.value.pts, hasProblems(overridden.problems)]).toEqual([20, false]);
});

test.each([
  [{ fg3m: '5', fg3a: '3' }, 'fg3m', 'makesAboveAttempts'],
  [{ ftm: '1' }, 'fta', 'attemptsMissing'],
  [{ fg2m: '3', fg2a: 'six' }, 'fg2a', 'notANumber'],
  [{ reb: '9,5' }, 'reb', 'notWhole'],
  [{ ast: '-1' }, 'ast', 'negative'],
  [{ pts: '301' }, 'pts', 'tooBig'],
  [{ date: '7.1.2027' }, 'date', 'futureGame'],
  [{ opponent: 'x'.repeat(61) }, 'opponent', 'nameTooLong'],
])('%j has one problem, beside %s', (typed, field, problem) => {
  expect(game(typed).problems).toEqual({ [field]: problem });
});

test("a team's game needs the opponent's score", () => {
  expect(game({}, true).problems).toEqual({ opponentPts: 'required' });
  expect(game({ opponentPts: '0' }, true).value.opponentPts).toBe(0);
});

test('a season may be open-ended, but cannot end before it starts', () => {
  const season = (endDate: string) => readSeason({ name: ' Winter ', startDate: '1 Oct', endDate }, TODAY);
  expect(season('').value).toEqual({ name: 'Winter', startDate: '2026-10-01' });
  expect(season('30 Apr').value.endDate).toBe('2027-04-30');
  expect(season('30.9.2026').problems).toEqual({ endDate: 'endBeforeStart' });
});

test('targets are read as people type them', () => {
  expect(targets({ ppg: '12,5', p3: '38 %' }).value).toEqual({ ppg: 12.5, p3: 38 });
  expect(targets({ ft: '101', p3: '.385', apg: '0.5' }).problems).toEqual({ ft: 'tooBig', p3: 'fractionForPercent' });
});
