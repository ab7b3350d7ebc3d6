import type { FieldProblems } from '../api/errors.ts';
import { readDate } from '../input/date.ts';
import { readNumber, readWholeNumber } from '../input/number.ts';
import { isRate, SHOTS, STATS, TARGETS } from './game.ts';
import type { BoxScore, Game, Season, Stat, Target, Targets } from './game.ts';
import { gameProblems, pointsFromShots, seasonProblems, targetProblems } from './rules.ts';

/** What a form's text means. `value` is only fit to save when there are no problems. */
interface Entry<Value> {
  value: Value;
  problems: FieldProblems;
}

export type TypedGame = Record<Stat | 'date' | 'opponent' | 'opponentPts', string>;
export type TypedSeason = Record<'name' | 'startDate' | 'endDate', string>;
export type TypedTargets = Record<Target, string>;

/** How far ahead a season's date may fall when it is typed without a year. */
export const SEASON_DAYS_AHEAD = { startDate: 90, endDate: 330 };

/** A blank figure is 0, but blank points are worked out from the shots. */
export function readGame(
  typed: TypedGame,
  today: string,
  forTeam: boolean,
): Entry<BoxScore & Pick<Game, 'date' | 'opponent' | 'opponentPts'>> {
  const unreadable: FieldProblems = {};
  const figure = (field: Stat | 'opponentPts'): number => {
    const { value = 0, problem } = readWholeNumber(typed[field]);
    if (problem && (problem !== 'required' || field === 'opponentPts')) unreadable[field] = problem;
    return value;
  };
  const box = Object.fromEntries(STATS.map((stat) => [stat, figure(stat)])) as BoxScore;
  if (!typed.pts.trim()) box.pts = pointsFromShots(box);

  const { value: date = today, problem: dateProblem } = readDate(typed.date, today);
  const value = {
    ...box,
    date,
    opponent: typed.opponent.trim(),
    ...(forTeam && { opponentPts: figure('opponentPts') }),
  };
  const problems = gameProblems(value);
  for (const { made, taken } of SHOTS) {
    if (box[made] > 0 && !typed[taken].trim()) unreadable[taken] = 'attemptsMissing';
    // Attempts that cannot be read say nothing about the makes.
    if (unreadable[taken]) delete problems[made];
  }
  return {
    value,
    problems: { ...problems, ...unreadable, date: dateProblem ?? (date > today ? 'futureGame' : undefined) },
  };
}

export function readSeason(typed: TypedSeason, today: string): Entry<Pick<Season, keyof TypedSeason>> {
  const start = readDate(typed.startDate, today, SEASON_DAYS_AHEAD.startDate);
  const end = typed.endDate.trim() ? readDate(typed.endDate, today, SEASON_DAYS_AHEAD.endDate) : undefined;
  const value = { name: typed.name.trim(), startDate: start.value ?? '', endDate: end?.value };
  const problems = seasonProblems(value);
  return { value, problems: { ...problems, startDate: start.problem, endDate: end?.problem ?? problems.endDate } };
}

/** A blank field is no target. */
export function readTargets(typed: TypedTargets): Entry<Targets> {
  const value: Targets = {};
  const unreadable: FieldProblems = {};
  for (const target of TARGETS.filter((it) => typed[it].trim())) {
    const reading = readNumber(typed[target], isRate(target) ? ['%'] : []);
    if (reading.problem) unreadable[target] = reading.problem;
    // A stat sheet's ".385" would otherwise be a target of under one percent.
    else if (isRate(target) && reading.value > 0 && reading.value < 1) unreadable[target] = 'fractionForPercent';
    else value[target] = reading.value;
  }
  return { value, problems: { ...targetProblems(value), ...unreadable } };
}
