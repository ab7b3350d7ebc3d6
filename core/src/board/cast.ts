import minBy from 'lodash/minBy.js';
import type { DiagramFrame, DiagramLine, Marker, MarkerRole, Point } from '../court/diagram.ts';
import { isBall, isDefender, isFlight, isPlayer } from '../court/frames.ts';
import { distance } from '../court/geometry.ts';

export const isAttacker = (marker: Marker): boolean => isPlayer(marker) && !isDefender(marker);

export const holderIn = (frame: DiagramFrame): string | undefined => frame.markers.find(isBall)?.holder;

/** A player's defender, or the player whom a defender guards. */
export function opponentOf(markers: readonly Marker[], player: Marker): Marker | undefined {
  const role = `${isDefender(player) ? 'O' : 'X'}${player.role.slice(1)}` as MarkerRole;
  return markers.find((marker) => marker.role === role);
}

/** In one frame a player makes at most one move, and lets go of the ball at most once. */
export const moveBy = (frame: DiagramFrame, id: string): DiagramLine | undefined =>
  frame.lines.find((line) => line.from === id && !isFlight(line));

export const flightBy = (frame: DiagramFrame, id: string): DiagramLine | undefined =>
  frame.lines.find((line) => line.from === id && isFlight(line));

export function nearest<Spot extends Point>(spots: readonly Spot[], to: Point, reach = Infinity): Spot | undefined {
  const closest = minBy(spots, (spot) => distance(spot, to));
  return closest && distance(closest, to) <= reach ? closest : undefined;
}
