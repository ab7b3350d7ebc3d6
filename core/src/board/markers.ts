import type { DiagramFrame, Marker, Point } from '../court/diagram.ts';
import { frameInMetres, isBall, isDefender, isPlayer, markerIn } from '../court/frames.ts';
import { pointOf } from '../court/geometry.ts';
import { withoutAnchor } from './carry.ts';
import { moveBy, nearest } from './cast.ts';
import { editFrame, type Frames } from './frames.ts';
import { onFloor } from './spacing.ts';

/** A ball dropped within this many metres of a player is theirs. */
const CATCH_REACH = 1.6;

function changeMarker(frame: DiagramFrame, id: string, change: (marker: Marker) => Marker): DiagramFrame {
  return { ...frame, markers: frame.markers.map((marker) => (marker.id === id ? change(marker) : marker)) };
}

function placeBall(frame: DiagramFrame, ball: Marker, point: Point): Marker {
  const { holder: _before, ...loose } = ball;
  const taker = nearest(frame.markers.filter(isPlayer), point, CATCH_REACH);
  return { ...loose, ...point, anchor: 'spot', ...(taker && { holder: taker.id }) };
}

/** Puts a marker on a point, in metres. Where a line brought the player here, that line's end moves instead. */
export function placeMarker(frames: Frames, at: number, id: string, dropped: Point): Frames {
  const point = onFloor(pointOf(dropped));
  const before = frames[at - 1];
  if (before && moveBy(before, id) && !markerIn(frames[at]!, id)?.anchor) {
    return editFrame(frames, at - 1, (frame) => ({
      ...frame,
      lines: frame.lines.map((line) => (line === moveBy(frame, id) ? { ...line, to: point } : line)),
    }));
  }
  return editFrame(frames, at, (frame) =>
    changeMarker(frame, id, (marker) =>
      isBall(marker) ? placeBall(frame, marker, point) : { ...marker, ...point, anchor: 'spot' },
    ),
  );
}

/** Takes back a placing by hand: a defender follows again, and anyone else stays where the frame before left them. */
export function releaseMarker(frames: Frames, at: number, id: string): Frames {
  const marker = markerIn(frameInMetres(frames[at]!), id);
  if (!marker) return frames;
  if (isDefender(marker)) {
    return editFrame(frames, at, (frame) => changeMarker(frame, id, (held) => ({ ...held, anchor: 'player' })));
  }
  if (at === 0 || !marker.anchor) return frames;
  return editFrame(frames, at, (frame) => changeMarker(frame, id, withoutAnchor));
}
