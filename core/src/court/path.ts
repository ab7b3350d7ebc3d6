import sortedIndex from 'lodash/sortedIndex.js';
import type { Point } from './diagram.ts';
import { clamp, distance, heading, mixPoints, pointOf } from './geometry.ts';

/** A line that can be walked by distance, which is what gives a marker an even pace. */
export interface Path {
  points: Point[];
  /** The distance from the start to each point. */
  distances: number[];
  length: number;
}

const POINTS_PER_BEND = 16;

export function straightPath(corners: readonly Point[]): Path {
  const points = corners.map(pointOf);
  let length = 0;
  const distances = points.map((point, index) => (length += distance(points[index - 1] ?? point, point)));
  return { points, distances, length };
}

/** A centripetal Catmull-Rom curve: it passes through every point and makes no loops of its own. */
export function curvedPath(through: readonly Point[]): Path {
  const knots = through.filter((point, index) => index === 0 || distance(point, through[index - 1]!) > 1e-6);
  if (knots.length < 3) return straightPath(knots);
  const points = [knots[0]!];
  for (let index = 0; index < knots.length - 1; index++) {
    const from = knots[index]!;
    const to = knots[index + 1]!;
    const before = knots[index - 1] ?? mixPoints(to, from, 2);
    const after = knots[index + 2] ?? mixPoints(from, to, 2);
    for (let part = 1; part <= POINTS_PER_BEND; part++) {
      points.push(bendPoint(before, from, to, after, part / POINTS_PER_BEND));
    }
  }
  return straightPath(points);
}

function bendPoint(before: Point, from: Point, to: Point, after: Point, share: number): Point {
  const lead = Math.sqrt(distance(before, from));
  const span = Math.sqrt(distance(from, to));
  const tail = Math.sqrt(distance(to, after));
  const at = share * span;
  const middle = mixPoints(from, to, share);
  const early = mixPoints(mixPoints(before, from, (lead + at) / lead), middle, (lead + at) / (lead + span));
  const late = mixPoints(middle, mixPoints(to, after, (at - span) / tail), at / (span + tail));
  return mixPoints(early, late, share);
}

export function pointAlong({ points, distances, length }: Path, travelled: number): Point {
  const at = clamp(travelled, 0, length);
  const index = sortedIndex(distances, at);
  if (index === 0) return points[0]!;
  const passed = distances[index - 1]!;
  return mixPoints(points[index - 1]!, points[index]!, (at - passed) / (distances[index]! - passed));
}

export function headingAlong(path: Path, travelled: number): Point {
  const at = clamp(travelled, 0, path.length);
  return heading(pointAlong(path, at - 0.02), pointAlong(path, at + 0.02));
}

export const endOf = (path: Path): Point => pointAlong(path, path.length);

/** The shortest distance from a point to any part of the path. */
export function distanceToPath({ points }: Path, point: Point): number {
  return points.reduce((nearest, to, index) => {
    const from = points[index - 1] ?? to;
    const along = heading(from, to);
    const ahead = (point.x - from.x) * along.x + (point.y - from.y) * along.y;
    const foot = mixPoints(from, to, clamp(ahead / (distance(from, to) || 1), 0, 1));
    return Math.min(nearest, distance(foot, point));
  }, Infinity);
}
