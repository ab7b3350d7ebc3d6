import sum from 'lodash/sum.js';
import type { Category } from '../player/terms.ts';
import type { PracticePart } from './practice.ts';

const SHORTEST_PART = 3;
const WARM_UP = { share: 0.15, most: 15 };
const FINISH = { share: 0.12, most: 15 };
/** Conditioning always comes last, so a stamina practice is one with a long finish. */
const STAMINA_FINISH = { share: 0.33, most: 36 };
const TEAM_SHARE_OF_REST = 0.5;

/** Whole minutes in proportion to the weights. Rounding the running total keeps the sum exact. */
export function shareOut(minutes: number, weights: readonly number[]): number[] {
  const upTo = (count: number): number => Math.round((minutes * sum(weights.slice(0, count))) / sum(weights));
  return weights.map((_, index) => upTo(index + 1) - upTo(index));
}

/** A lone player has no team part. */
export function minutesByPart(durationMin: number, focus: Category, players: number): Record<PracticePart, number> {
  const take = ({ share, most }: typeof WARM_UP): number =>
    Math.max(SHORTEST_PART, Math.min(most, Math.round(durationMin * share)));
  const warmUp = take(WARM_UP);
  const finish = take(focus === 'stamina' ? STAMINA_FINISH : FINISH);
  const rest = durationMin - warmUp - finish;
  const team = players > 1 ? Math.floor(rest * TEAM_SHARE_OF_REST) : 0;
  return { warmUp, skill: rest - team, team, finish };
}
