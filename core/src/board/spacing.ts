import type { Point } from '../court/diagram.ts';
import { COURT } from '../court/dimensions.ts';
import { clamp, distance, heading, stepFrom } from '../court/geometry.ts';
import { SPOTS } from '../court/spots.ts';

/** Metres between two markers that touch. */
export const SHOULDER_TO_SHOULDER = 1.45;

const HELP_SAG_PER_METRE = 0.07;
const MOST_SAG = 0.7;
const TURNS = [0, 0.3, 0.6, 0.9, 1.2, 1.5];

function within(margin: number, { x, y }: Point): Point {
  return { x: clamp(x, -margin, COURT.width + margin), y: clamp(y, -margin, COURT.length + margin) };
}

/** Far enough out for an inbounder, and near enough for the marker to show. */
export const onFloor = (point: Point): Point => within(COURT.margin * 0.3, point);

/** The free spot `gap` from `centre` that lies most nearly in the direction of `towards`. */
export function spotBeside(centre: Point, towards: Point, gap: number, taken: readonly Point[]): Point {
  const facing = heading(centre, towards);
  // Trying the inside first makes a mirrored play choose the mirrored spot.
  const inside = Math.sign((SPOTS.rim.x - centre.x) * -facing.y) || 1;
  let roomiest = { spot: centre, room: -1 };
  for (const turn of TURNS) {
    for (const side of [inside, -inside]) {
      const spot = within(0, stepFrom(centre, facing, gap * Math.cos(turn), side * gap * Math.sin(turn)));
      const room = taken.reduce((least, other) => Math.min(least, distance(other, spot)), Infinity);
      if (room >= SHOULDER_TO_SHOULDER * 0.9) return spot;
      if (room > roomiest.room) roomiest = { spot, room };
    }
  }
  return roomiest.spot;
}

/** Between a player and the basket: tight on the ball, and sagging to help the further the ball is away. */
export function goalSideOf(player: Point, ball: Point | undefined, taken: readonly Point[]): Point {
  const sag = ball ? Math.min(MOST_SAG, distance(player, ball) * HELP_SAG_PER_METRE) : 0;
  const gap = clamp(distance(player, SPOTS.rim) - 1, SHOULDER_TO_SHOULDER, SHOULDER_TO_SHOULDER + sag);
  return spotBeside(player, SPOTS.rim, gap, taken);
}
