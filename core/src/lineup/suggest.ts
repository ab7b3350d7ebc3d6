import { CATEGORIES, LEVELS, POSITIONS, type Category, type Level, type Position } from '../player/terms.ts';
import type { RosterEntry } from '../teams/team.ts';
import { EMPTY_LINEUP, type Lineup } from './lineup.ts';

export const STYLES = ['balanced', 'shooting', 'speed', 'inside'] as const;
export type Style = (typeof STYLES)[number];

/** What each spot asks for. Every row adds up to 12. */
const SPOT_WEIGHTS: Record<Position, Record<Category, number>> = {
  PG: { perimeter: 2, paint: 1, playmaking: 4, pace: 2, agility: 2, stamina: 1 },
  SG: { perimeter: 4, paint: 1, playmaking: 2, pace: 2, agility: 2, stamina: 1 },
  SF: { perimeter: 2, paint: 2, playmaking: 2, pace: 2, agility: 2, stamina: 2 },
  PF: { perimeter: 1, paint: 4, playmaking: 1, pace: 2, agility: 2, stamina: 2 },
  C: { perimeter: 1, paint: 5, playmaking: 1, pace: 1, agility: 2, stamina: 2 },
};

/** Added at every spot, so that a style counts as much as the spot itself. */
const STYLE_WEIGHTS: Record<Style, Partial<Record<Category, number>>> = {
  balanced: {},
  shooting: { perimeter: 12 },
  speed: { pace: 8, agility: 4 },
  inside: { paint: 12 },
};

/** Rating points lost for each step along PG, SG, SF, PF, C between a player's position and the spot. */
const OUT_OF_POSITION_COST = 8;

/** A missing rating is taken as the middle of the scale, moved by the player's level against the team's. */
const ASSUMED = { rating: 50, perLevel: 20 };

export interface Aim {
  style: Style;
  teamLevel: Level;
}

export interface Choice {
  entry: RosterEntry;
  spot: Position;
  /** The measured rating that adds most at this spot. Null for an unrated player. */
  asset: { category: Category; rating: number } | null;
}

export interface Suggestion {
  lineup: Lineup;
  choices: Choice[];
  unavailable: RosterEntry[];
}

function weightOf(category: Category, spot: Position, style: Style): number {
  return SPOT_WEIGHTS[spot][category] + (STYLE_WEIGHTS[style][category] ?? 0);
}

/** How well a player suits a spot, in rating points. */
export function fitOf(entry: RosterEntry, spot: Position, { style, teamLevel }: Aim): number {
  const levelsAbove = LEVELS.indexOf(entry.level) - LEVELS.indexOf(teamLevel);
  const assumed = Math.min(99, Math.max(0, ASSUMED.rating + ASSUMED.perLevel * levelsAbove));
  let points = 0;
  let weights = 0;
  for (const category of CATEGORIES) {
    const weight = weightOf(category, spot, style);
    points += weight * (entry.ratings[category] ?? assumed);
    weights += weight;
  }
  const steps = Math.abs(POSITIONS.indexOf(entry.position) - POSITIONS.indexOf(spot));
  return points / weights - OUT_OF_POSITION_COST * steps;
}

interface Draft {
  lineup: Lineup;
  filled: number;
  fit: number;
}

/**
 * Exact, and linear in the roster: going through the players, it keeps the best draft for each of the 32 sets of
 * filled spots. Picking spot by spot would spend a shooter at PG and leave SG to someone far worse.
 */
function bestLineup(players: readonly RosterEntry[], aim: Aim): Lineup {
  const drafts = new Map<number, Draft>([[0, { lineup: EMPTY_LINEUP, filled: 0, fit: 0 }]]);
  for (const player of players) {
    const fits = POSITIONS.map((spot) => fitOf(player, spot, aim));
    for (const [taken, draft] of [...drafts]) {
      fits.forEach((gain, spot) => {
        const withSpot = taken | (1 << spot);
        const fit = draft.fit + gain;
        if (withSpot === taken || fit <= (drafts.get(withSpot)?.fit ?? -Infinity)) return;
        const lineup = draft.lineup.map((starter, index) => (index === spot ? player.id : starter));
        drafts.set(withSpot, { lineup, filled: draft.filled + 1, fit });
      });
    }
  }
  const [best] = [...drafts.values()].sort((a, b) => b.filled - a.filled || b.fit - a.fit);
  return best?.lineup ?? EMPTY_LINEUP;
}

function assetOf({ ratings }: RosterEntry, spot: Position, style: Style): Choice['asset'] {
  const assets = CATEGORIES.flatMap((category) => {
    const rating = ratings[category];
    return rating === null ? [] : [{ category, rating }];
  });
  const worth = ({ category, rating }: (typeof assets)[number]): number => rating * weightOf(category, spot, style);
  return assets.sort((a, b) => worth(b) - worth(a))[0] ?? null;
}

/** The available players with the highest total fit. With fewer than five, all of them start. */
export function suggestFive(roster: readonly RosterEntry[], aim: Aim): Suggestion {
  const available = roster.filter((entry) => entry.available);
  const lineup = bestLineup(available, aim);
  const choices = POSITIONS.flatMap((spot, index) => {
    const entry = available.find(({ id }) => id === lineup[index]);
    return entry ? [{ entry, spot, asset: assetOf(entry, spot, aim.style) }] : [];
  });
  return { lineup, choices, unavailable: roster.filter((entry) => !entry.available) };
}
