import { CATEGORIES, type Category, type Ratings } from '../player/terms.ts';
import { roundedMean } from '../rating/score.ts';
import type { RosterEntry } from '../teams/team.ts';
import { startersOf, type Lineup } from './lineup.ts';

export interface FiveProfile {
  /** The mean of the starters who have a rating in the category. Blank is never counted as zero. */
  ratings: Ratings;
  /** Both null until two categories differ. */
  strength: Category | null;
  weakness: Category | null;
  starters: number;
  ratedStarters: number;
}

export function profileOf(lineup: Lineup, roster: readonly RosterEntry[]): FiveProfile {
  const starters = startersOf(lineup, roster).filter((entry) => entry !== null);
  const ratings = Object.fromEntries(
    CATEGORIES.map((category) => [category, roundedMean(starters.map((entry) => entry.ratings[category]))]),
  ) as Ratings;
  const known = Object.values(ratings).filter((rating) => rating !== null);
  const [highest, lowest] = [Math.max(...known), Math.min(...known)];
  const categoryAt = (rating: number): Category | null =>
    highest > lowest ? (CATEGORIES.find((category) => ratings[category] === rating) ?? null) : null;
  return {
    ratings,
    strength: categoryAt(highest),
    weakness: categoryAt(lowest),
    starters: starters.length,
    ratedStarters: starters.filter(({ overall }) => overall !== null).length,
  };
}
