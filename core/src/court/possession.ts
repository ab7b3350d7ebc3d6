import minBy from 'lodash/minBy.js';
import type { DiagramFrame, DiagramLine, Marker } from './diagram.ts';
import { isBall, isFlight, isPlayer, markerIn } from './frames.ts';
import { distance } from './geometry.ts';

/** How near a ball must be to count as a player's, in metres, where a document names no holders. */
const REACH = 1.6;

/** Names the holders in a document that has only the required fields. Frames are in metres. */
export function withHolders(frames: readonly DiagramFrame[]): DiagramFrame[] {
  if (frames.some((frame) => frame.markers.some((marker) => marker.holder))) return [...frames];
  return frames.map((frame, index) => {
    const justShot = frames[index - 1]?.lines.some((line) => line.kind === 'shot') ?? false;
    const usesBall = (player: Marker): boolean =>
      frame.lines.some((line) => line.from === player.id && (isFlight(line) || line.kind === 'dribble'));
    const markers = frame.markers.map((ball) => {
      if (!isBall(ball)) return ball;
      const inReach = frame.markers.filter((marker) => isPlayer(marker) && distance(marker, ball) <= REACH);
      // A defender is often as near as the player with the ball, so the lines decide first.
      const acting = inReach.filter(usesBall);
      const holder = minBy(acting.length > 0 || justShot ? acting : inReach, (player) => distance(player, ball));
      return holder ? { ...ball, holder: holder.id } : ball;
    });
    return { ...frame, markers };
  });
}

export interface Flight {
  line: DiagramLine;
  ball: Marker;
  /** The player who catches it. */
  receiver?: string;
}

/** A frame's passes, handoffs and shots, in the order that each ball goes through them. */
export function flightsIn(frame: DiagramFrame): Flight[] {
  const waiting = new Set(frame.lines.filter(isFlight));
  const flights: Flight[] = [];
  for (const ball of frame.markers.filter(isBall)) {
    let holder = ball.holder;
    while (holder) {
      const line = [...waiting].find(
        (candidate) => [holder, ball.id].includes(candidate.from) && (candidate.ball ?? ball.id) === ball.id,
      );
      if (!line) break;
      waiting.delete(line);
      const target = typeof line.to === 'string' && line.kind !== 'shot' ? markerIn(frame, line.to) : undefined;
      holder = target && isPlayer(target) ? target.id : undefined;
      flights.push({ line, ball, receiver: holder });
    }
  }
  return flights;
}
