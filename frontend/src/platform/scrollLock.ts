import type { Point } from '@hoops/core/court/diagram.ts';

/** On a phone, a gesture that has begun already keeps the touch from any scroll view. */
export function lockScrollingWhile(_locked: (finger: Point) => boolean): () => void {
  return () => undefined;
}
