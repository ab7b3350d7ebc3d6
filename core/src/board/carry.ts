import once from 'lodash/once.js';
import { ballBeside } from '../court/ballPoses.ts';
import type { DiagramFrame, Marker, Point } from '../court/diagram.ts';
import { frameFromMetres, frameInMetres, isBall, isPlayer, markerIn } from '../court/frames.ts';
import { heading, pointOf } from '../court/geometry.ts';
import { flightsIn } from '../court/possession.ts';
import { retime } from '../court/schedule.ts';
import { SPOTS } from '../court/spots.ts';
import { FULL_VIEW, markerRadius } from '../court/view.ts';
import { isAttacker, moveBy, opponentOf } from './cast.ts';
import { goalSideOf, onFloor, SHOULDER_TO_SHOULDER, spotBeside } from './spacing.ts';

/** Where the diagram player shows the ball when its holder stands and faces the basket. */
function inHandsOf(holder: Point): Point {
  const facing = heading(holder, SPOTS.rim);
  return onFloor(ballBeside(holder, (Math.atan2(facing.x, -facing.y) * 180) / Math.PI, markerRadius(FULL_VIEW)));
}

/** Moves to a point come first, so that a player who stops beside another can keep clear of where those end. */
function afterMoves(frame: DiagramFrame): Marker[] {
  const moved = frame.markers.map((marker) => {
    const to = moveBy(frame, marker.id)?.to;
    return to && typeof to !== 'string' ? { ...marker, ...to } : marker;
  });
  frame.markers.forEach((mover, index) => {
    const line = moveBy(frame, mover.id);
    if (typeof line?.to !== 'string') return;
    const others = moved.filter((marker) => isPlayer(marker) && marker.id !== mover.id);
    const target = markerIn(frame, line.to) ?? mover;
    moved[index] = { ...mover, ...spotBeside(target, line.via?.at(-1) ?? mover, SHOULDER_TO_SHOULDER, others) };
  });
  return moved;
}

function ballAfter(frame: DiagramFrame, ball: Marker): Marker {
  const flight = flightsIn(frame)
    .filter((candidate) => candidate.ball.id === ball.id)
    .at(-1);
  if (!flight) return ball;
  if (flight.receiver) return { ...ball, holder: flight.receiver };
  const { holder: _thrower, ...loose } = ball;
  const { to } = flight.line;
  return { ...loose, ...pointOf(typeof to === 'string' ? (markerIn(frame, to) ?? ball) : to) };
}

export const withoutAnchor = ({ anchor: _anchor, ...free }: Marker): Marker => free;

/** Where a frame's lines leave everyone, before the defence follows. In metres. */
export function markersAfter(frame: DiagramFrame): Marker[] {
  return afterMoves(frame).map((marker) => {
    const after = isBall(marker) ? ballAfter(frame, marker) : marker;
    return after.anchor ? withoutAnchor(after) : after;
  });
}

function withFollowers(markers: readonly Marker[], following: ReadonlySet<string>): Marker[] {
  const ball = markers.find(isBall);
  const ballSpot = ball?.holder ? markers.find((marker) => marker.id === ball.holder && isAttacker(marker)) : ball;
  const taken: Point[] = markers.filter((marker) => isPlayer(marker) && !following.has(marker.id));
  return markers.map((marker) => {
    const guarded = following.has(marker.id) && opponentOf(markers, marker);
    if (!guarded) return marker;
    const spot = goalSideOf(guarded, ballSpot, taken);
    taken.push(spot);
    return { ...marker, ...spot };
  });
}

function withBallInHand(markers: readonly Marker[]): Marker[] {
  return markers.map((marker) => {
    const holder = marker.holder && markers.find(({ id }) => id === marker.holder);
    return holder ? { ...marker, ...inHandsOf(holder) } : marker;
  });
}

/** A frame as it was worked out, in metres, and the defenders who follow a player in it. */
interface Placing {
  frame: DiagramFrame;
  following: ReadonlySet<string>;
}

function placingAfter(earlier: Placing | undefined, stored: DiagramFrame): Placing {
  const before = earlier?.frame;
  const following = new Set(earlier?.following);
  const given = frameInMetres(before ? { ...stored, markers: stored.markers.filter(({ anchor }) => anchor) } : stored);
  const placed = before ? markersAfter(before).map((marker) => markerIn(given, marker.id) ?? marker) : given.markers;
  for (const { id, anchor } of placed) {
    if (anchor === 'player') following.add(id);
    else if (anchor || (before && moveBy(before, id))) following.delete(id);
  }
  return { frame: { ...given, markers: withBallInHand(withFollowers(placed, following)) }, following };
}

interface Link {
  previous?: Link;
  placing: () => Placing;
}

/** What each frame that `carryThrough` gave out was worked out from. */
const links = new WeakMap<DiagramFrame, Link>();

function carried(stored: DiagramFrame, previous?: Link): DiagramFrame {
  const placing = once(() => placingAfter(previous?.placing(), stored));
  const markers = once(() => frameFromMetres({ t: 0, markers: placing().frame.markers, lines: [] }).markers);
  const frame = {
    ...stored,
    t: 0,
    get markers() {
      return markers();
    },
  };
  links.set(frame, { previous, placing });
  return frame;
}

/**
 * Works out every frame from the first one, the lines and the markers that were set by hand.
 * Each edit ends here, which is how a change to an early frame reaches the later ones. Frames before the change are
 * kept, and later ones place their markers when first read, so a stroke shows as quickly in a long play as in a short.
 * Timing costs as much again and no picture needs it, so every `t` is 0 until `withTiming`.
 */
export function carryThrough(frames: readonly DiagramFrame[]): DiagramFrame[] {
  let previous: Link | undefined;
  return frames.map((stored) => {
    const link = links.get(stored);
    const frame = link && link.previous === previous ? stored : carried(stored, previous);
    previous = links.get(frame);
    return frame;
  });
}

/** For playing and saving. A document that brings its own times keeps them. */
export function withTiming(frames: readonly DiagramFrame[]): readonly DiagramFrame[] {
  return frames.at(-1)?.t === 0 ? retime(frames) : frames;
}
