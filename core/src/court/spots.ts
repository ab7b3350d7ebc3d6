import type { Point } from './diagram.ts';
import { COURT } from './dimensions.ts';
import { distance, heading, mixPoints, stepFrom } from './geometry.ts';

const MIDDLE = COURT.width / 2;
const HALF_WAY = COURT.length / 2;

const CENTRE_SPOTS = {
  baseline: 0,
  rim: COURT.basketFromBaseline,
  frontOfRim: 2.8,
  midLane: 4,
  freeThrowLine: 6.2,
  topOfKey: 7.6,
  top: 9,
  deepTop: 11,
  halfCourt: HALF_WAY,
};

/** Metres from the middle of the court and from the baseline. Each gives a `left…` and a `right…` spot. */
const SIDE_SPOTS = {
  Board: [0.45, COURT.boardFromBaseline],
  LayUp: [1.15, 2.3],
  Block: [2.85, 2.3],
  MidPost: [2.95, 4],
  Elbow: [COURT.laneWidth / 2, COURT.laneLength],
  Dunker: [3.5, 0.9],
  ShortCorner: [4.7, 1.4],
  MidWing: [4, 4.9],
  Corner: [7.05, 1.2],
  Wing: [5.7, 6.3],
  Slot: [2.9, 8.5],
  DeepWing: [5.7, 10.5],
  LaneBaseline: [COURT.laneWidth / 2, 0],
  BaselineCorner: [MIDDLE, 0],
  Sideline: [MIDDLE, COURT.laneLength],
  Hash: [MIDDLE, 8.325],
  HalfCourtLane: [5.2, HALF_WAY],
  HalfCourt: [MIDDLE, HALF_WAY],
} as const;

export type SpotName = keyof typeof CENTRE_SPOTS | `${'left' | 'right'}${keyof typeof SIDE_SPOTS}`;

/** In metres. Left and right are those of a player who faces the basket at the top, so also the reader's. */
export const SPOTS = Object.fromEntries([
  ...Object.entries(CENTRE_SPOTS).map(([name, y]) => [name, { x: MIDDLE, y }]),
  ...Object.entries(SIDE_SPOTS).flatMap(([name, [across, y]]) => [
    [`left${name}`, { x: MIDDLE - across, y }],
    [`right${name}`, { x: MIDDLE + across, y }],
  ]),
]) as Record<SpotName, Point>;

/** A named spot, or a point in metres made from named spots. */
export type Place = SpotName | Point;

export const spot = (place: Place): Point => (typeof place === 'string' ? SPOTS[place] : place);

/** Metres as the reader sees the diagram: `up` is toward the top baseline. */
export interface Offset {
  left?: number;
  right?: number;
  up?: number;
  down?: number;
}

export function near(place: Place, { left = 0, right = 0, up = 0, down = 0 }: Offset): Point {
  const { x, y } = spot(place);
  return { x: x + right - left, y: y + down - up };
}

/** The twin at the far basket, for a player who attacks it: `far('leftWing')` is on the reader's right. */
export function far(place: Place): Point {
  const { x, y } = spot(place);
  return { x: COURT.width - x, y: COURT.length - y };
}

export const between = (from: Place, to: Place, share = 0.5): Point => mixPoints(spot(from), spot(to), share);

export const toward = (from: Place, to: Place, metres: number): Point =>
  stepFrom(spot(from), heading(spot(from), spot(to)), metres);

export function nearestRim(point: Point): Point {
  return distance(point, SPOTS.rim) <= distance(point, far('rim')) ? SPOTS.rim : far('rim');
}

/** Where a defender stands: between the place and its basket. */
export const guarding = (place: Place, metres = 1.5): Point => toward(place, nearestRim(spot(place)), metres);
