import type { DrillSummary } from '../catalog/drill.ts';
import { LEVELS, type Category, type Ratings, type Skill } from '../player/terms.ts';
import { weakestFirst } from '../rating/card.ts';
import { gearFor, trains } from './eligibility.ts';
import type { Reason } from './session.ts';

export interface Aims {
  focusSkills: readonly Skill[];
  weakCategories: readonly Category[];
  favoriteIds: readonly string[];
}

/** The two lowest of those that are rated. */
export function weakCategoriesOf(ratings: Ratings): Category[] {
  return weakestFirst(ratings).slice(0, 2);
}

export function drillWeight(drill: DrillSummary, aims: Aims): number {
  const weak = aims.weakCategories.includes(drill.category) ? 2 : 0;
  const focus = aims.focusSkills.includes(drill.skill) ? 2 : 0;
  return (1 + weak + focus) * (aims.favoriteIds.includes(drill.id) ? 2 : 1);
}

export function reasonFor(drill: DrillSummary, aims: Aims): Reason {
  if (drill.phase === 'warmUp') return 'warmUp';
  if (aims.focusSkills.includes(drill.skill)) return 'focus';
  if (aims.weakCategories.includes(drill.category)) return 'weakness';
  return aims.favoriteIds.includes(drill.id) ? 'favorite' : 'balance';
}

/** Lower is better, and an earlier figure outranks the later ones. */
function yardstickFaults(drill: DrillSummary): number[] {
  return [
    Number(gearFor(drill).includes('partner')),
    Number(!drill.benchmark),
    // Shots and times are counted more exactly than "clean" repetitions.
    ['makes', 'seconds', 'reps'].indexOf(drill.measure),
    drill.measure === 'makes' ? Math.max(0, 40 - drill.reps) : 0,
    // A drill far below the player's level leaves no room to improve.
    -LEVELS.indexOf(drill.minLevel),
    drill.measure === 'makes' ? -drill.reps : 0,
    -drill.durationMin,
  ];
}

/** Last week's yardstick stays for as long as the player can run it, so that its results remain comparable. */
export function chooseYardstick(
  skill: Skill,
  pool: readonly DrillSummary[],
  previousId: string | undefined,
): DrillSummary | undefined {
  const options = pool.filter((drill) => trains(drill, skill));
  const byFaults = (a: DrillSummary, b: DrillSummary): number => {
    const others = yardstickFaults(b);
    return (
      yardstickFaults(a)
        .map((fault, index) => fault - (others[index] ?? 0))
        .find(Boolean) ?? 0
    );
  };
  return options.find(({ id }) => id === previousId) ?? options.sort(byFaults)[0];
}
