import type { Point } from './diagram.ts';
import { COURT, FLOOR, fromMetres, toMetres } from './dimensions.ts';
import { isBall, isCloseUp } from './frames.ts';
import { clamp, distance } from './geometry.ts';
import { nearestRim } from './spots.ts';
import type { Timeline } from './timeline.ts';

/** The part of the floor that is shown, in metres. */
export interface CourtView {
  x: number;
  y: number;
  width: number;
  height: number;
  /** Bare floor without court lines, as in front of a wall. */
  bare?: boolean;
  closeUp?: boolean;
  /** Overrides `markerRadius`, for a small picture. */
  radius?: number;
}

export const FULL_VIEW: CourtView = { x: -COURT.margin, y: -COURT.margin, width: FLOOR.width, height: FLOOR.length };
export const HALF_VIEW: CourtView = { ...FULL_VIEW, height: COURT.length / 2 + 2 * COURT.margin };

/** Width over height, wherever the action allows it. */
const USUAL_ASPECT = 1.3;
const WALL_ASPECT = 1.7;
const NARROWEST = { lane: 9.4, arc: 12.6, wall: 8, closeUp: 2.1 };
/** Action that comes this near the baseline is shown with its basket. */
const NEAR_BASKET = 6.5;
const OPEN_FLOOR = 10;

/** The radius of a player's marker in metres. It grows with the view, so that it is the same size on screen. */
export const markerRadius = ({ width, height, radius }: CourtView): number =>
  radius ?? Math.max(width, height * 0.68) * 0.037;

/** Where a stored point lies in a view that is drawn `pixelWidth` wide. */
export function toPixels(point: Point, view: CourtView, pixelWidth: number): Point {
  const { x, y } = toMetres(point);
  return { x: ((x - view.x) * pixelWidth) / view.width, y: ((y - view.y) * pixelWidth) / view.width };
}

export function fromPixels({ x, y }: Point, view: CourtView, pixelWidth: number): Point {
  return fromMetres({ x: view.x + (x * view.width) / pixelWidth, y: view.y + (y * view.width) / pixelWidth });
}

function pointsOfAction({ frames, beats }: Timeline, closeUp: boolean): Point[] {
  // A close-up stays on the player when the ball leaves for the basket.
  const leaves = (point: Point): boolean => closeUp && distance(point, nearestRim(point)) < COURT.ringRadius;
  const markers = frames.flatMap((frame) => frame.markers).filter((marker) => !(isBall(marker) && leaves(marker)));
  const paths = beats.flatMap(({ moves, flights }) => [
    ...moves,
    ...flights.filter(({ line }) => !(closeUp && line.kind === 'shot')),
  ]);
  return [
    ...markers.flatMap(({ shape, end, ...point }) =>
      shape === 'wall' ? [{ x: markers[0]!.x, y: point.y }] : [point, end ?? point],
    ),
    ...paths.flatMap(({ path }) => path.points),
  ];
}

function extent(values: number[], padding: number): { low: number; high: number } {
  return {
    low: values.reduce((least, value) => Math.min(least, value), values[0] ?? 0) - padding,
    high: values.reduce((most, value) => Math.max(most, value), values[0] ?? 0) + padding,
  };
}

/** The smallest view that shows all of the action, with the basket where it is near. */
export function fitView(timeline: Timeline, alsoShown: readonly Point[] = []): CourtView {
  const first = timeline.frames[0]!;
  const closeUp = isCloseUp(first);
  const wall = first.markers.some((marker) => marker.shape === 'wall');
  const points = [...pointsOfAction(timeline, closeUp), ...alsoShown];
  const padding = closeUp ? 0.36 : 1.1;
  const across = extent(
    points.map(({ x }) => x),
    padding,
  );
  const along = extent(
    points.map(({ y }) => y),
    padding,
  );

  if (closeUp || wall) {
    const [wide, long] = [across.high - across.low, along.high - along.low];
    const width = Math.max(closeUp ? NARROWEST.closeUp : NARROWEST.wall, wide, long * (closeUp ? 1 : USUAL_ASPECT));
    const height = Math.max(width / (wall ? WALL_ASPECT : USUAL_ASPECT), long);
    const y = wall ? along.low + padding * 0.4 : (along.low + along.high - height) / 2;
    // A close-up away from the baskets could be anywhere, and a stray piece of a line would only puzzle.
    const bare = wall || Math.min(first.markers[0]!.y, COURT.length - first.markers[0]!.y) > OPEN_FLOOR;
    return { x: (across.low + across.high - width) / 2, y, width, height, bare, closeUp };
  }

  const top = along.low < NEAR_BASKET ? FULL_VIEW.y : along.low;
  const long = along.high - top;
  if (long > HALF_VIEW.height + 0.5) return FULL_VIEW;
  const middle = COURT.width / 2;
  const wide = 2 * Math.max(middle - across.low, across.high - middle);
  const needed = Math.max(wide, long * USUAL_ASPECT);
  const inTheLane = top === FULL_VIEW.y && needed <= NARROWEST.lane;
  const width = inTheLane ? NARROWEST.lane : clamp(needed, NARROWEST.arc, FLOOR.width);
  // A view that nearly reaches the sidelines looks cut off, so it takes them in.
  const shown = width > COURT.width - 1.5 ? FLOOR.width : width;
  const height = Math.max(shown / USUAL_ASPECT, long);
  const y =
    top === FULL_VIEW.y ? top : clamp(top - (height - long) / 2, FULL_VIEW.y, FULL_VIEW.y + FLOOR.length - height);
  return { x: middle - shown / 2, y, width: shown, height };
}
