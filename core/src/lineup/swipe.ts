import type { Point } from '../court/diagram.ts';

/** A finger may wander this far, along each axis, and still be tapping. */
export const TAP_DRIFT = 8;

/** The tangent of about 30°. A swipe to the far wing is slanted, while a scroll runs nearly straight. */
const LEAST_SLANT = 0.6;

/**
 * What a finger means on a bench that scrolls, from how far it has gone along the bench and across it. It goes by
 * the angle, since a quick swipe is far along both axes by its first event.
 */
export function swipeIntent(along: number, across: number): 'lift' | 'scroll' | 'undecided' {
  'worklet';
  const [run, rise] = [Math.abs(along), Math.abs(across)];
  if (rise > TAP_DRIFT && rise >= run * LEAST_SLANT) return 'lift';
  return run > 2 * TAP_DRIFT ? 'scroll' : 'undecided';
}

/** Where a finger came down on a bench that scrolls. */
export interface BenchTouch extends Point {
  scrolls: 'sideways' | 'upAndDown';
}

export function intentAt(start: BenchTouch, finger: Point): ReturnType<typeof swipeIntent> {
  'worklet';
  const [dx, dy] = [finger.x - start.x, finger.y - start.y];
  return start.scrolls === 'sideways' ? swipeIntent(dx, dy) : swipeIntent(dy, dx);
}
