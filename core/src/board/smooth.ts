import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import range from 'lodash/range.js';
import type { Point } from '../court/diagram.ts';
import { curvedPath, distanceToPath, pointAlong, straightPath } from '../court/path.ts';

const SAMPLES = 32;
const MOST_BENDS = 4;
/** A thumb strays by this many metres, or this share of a long stroke, without meaning a curve. */
const WOBBLE = { metres: 0.35, share: 0.05 };

/** Evenly spaced points, each averaged with its neighbours to take the tremor out. */
function steadied(stroke: readonly Point[]): Point[] {
  const path = straightPath(stroke);
  const samples = range(SAMPLES + 1).map((index) => pointAlong(path, (path.length * index) / SAMPLES));
  return samples.map((_, index) => {
    const spread = Math.min(2, index, SAMPLES - index);
    const around = samples.slice(index - spread, index + spread + 1);
    return { x: meanBy(around, 'x'), y: meanBy(around, 'y') };
  });
}

/** The fewest points that a clean curve needs to follow a finger's stroke, without its two ends. In metres. */
export function bendsOf(stroke: readonly Point[]): Point[] {
  const samples = steadied(stroke);
  const tolerance = Math.max(WOBBLE.metres, straightPath(samples).length * WOBBLE.share);
  // A bend close to an end would only be the finger landing or lifting.
  const candidates = range(4, SAMPLES - 2, 2);
  let kept: number[] = [];
  while (kept.length < MOST_BENDS) {
    const curve = curvedPath([0, ...kept, SAMPLES].map((index) => samples[index]!));
    const strayOf = (index: number): number => distanceToPath(curve, samples[index]!);
    const worst = maxBy(candidates, strayOf)!;
    if (strayOf(worst) <= tolerance) break;
    kept = [...kept, worst].sort((a, b) => a - b);
  }
  return kept.map((index) => samples[index]!);
}
