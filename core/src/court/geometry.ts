import type { Point } from './diagram.ts';

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const pointOf = ({ x, y }: Point): Point => ({ x, y });
/** `Math.hypot` takes several times as long, and sampling a play calls this for every pose. */
export const distance = (a: Point, b: Point): number => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);
export const mixPoints = (a: Point, b: Point, share: number): Point => ({
  x: mix(a.x, b.x, share),
  y: mix(a.y, b.y, share),
});

/** The unit vector from `a` to `b`. It points up the court where the two coincide. */
export function heading(a: Point, b: Point): Point {
  const length = distance(a, b);
  return length < 1e-9 ? { x: 0, y: -1 } : { x: (b.x - a.x) / length, y: (b.y - a.y) / length };
}

/** The point so far ahead of `from` and so far to the right, for someone who faces along `facing`. */
export function stepFrom(from: Point, facing: Point, ahead: number, right = 0): Point {
  return { x: from.x + facing.x * ahead - facing.y * right, y: from.y + facing.y * ahead + facing.x * right };
}

/** Degrees clockwise from up the court, as a unit vector. */
export function facingOf(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.sin(radians), y: -Math.cos(radians) };
}
