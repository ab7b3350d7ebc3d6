import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { ballPoses } from './ballPoses.ts';
import type { Marker, MarkerRole } from './diagram.ts';
import { isBall, isFoot, isPlayer } from './frames.ts';
import { clamp, mix, mixPoints } from './geometry.ts';
import { glyphRadius, lookOf, type Look } from './glyphs.ts';
import { handPoses } from './handPoses.ts';
import { playerPoses, type Moment, type Pose } from './playerPoses.ts';
import { toThousandths } from './shapes.ts';
import type { Timeline } from './timeline.ts';
import { markerRadius, type CourtView } from './view.ts';

export const SAMPLE_MS = 1000 / 30;

/** Something drawn on the court, with its pose every `SAMPLE_MS`. A track that never changes has one number. */
export interface Sprite {
  id: string;
  look: Look;
  role: MarkerRole;
  /** In metres, like `x` and `y`. */
  radius: number;
  x: number[];
  y: number[];
  scale: number[];
  angle: number[];
  opacity: number[];
}

/** A track's value between its samples. This is all that runs on each frame of an animation. */
export function valueAt(track: readonly number[], time: number): number {
  'worklet';
  const position = Math.min(Math.max(time / SAMPLE_MS, 0), track.length - 1);
  const index = Math.floor(position);
  const value = track[index]!;
  return value + ((track[index + 1] ?? value) - value) * (position - index);
}

/** From the floor up. */
const LAYERS: Look[] = [
  'body',
  'shadow',
  'cone',
  'leftFoot',
  'rightFoot',
  'defence',
  'offence',
  'ball',
  'leftHand',
  'rightHand',
];

function momentsOf({ beats, duration }: Timeline, until: number): Moment[] {
  let beat = 0;
  return range(Math.ceil(until / SAMPLE_MS) + 1).map((index) => {
    const time = Math.min(index * SAMPLE_MS, duration);
    while (time > beats[beat]!.end) beat += 1;
    return { time, beat };
  });
}

function trackOf(poses: readonly Pose[], read: (pose: Pose) => number): number[] {
  const values = poses.map((pose) => toThousandths(read(pose)));
  return values.every((value) => value === values[0]) ? values.slice(0, 1) : values;
}

/** The body stays over the feet and turns with them. */
function bodyPoses(own: Pose[], left: Pose[], right: Pose[]): Pose[] {
  return left.map((foot, index) => {
    const other = right[index]!;
    return {
      ...mixPoints(foot, other, 0.5),
      scale: Math.min(foot.scale, other.scale) * own[index]!.scale,
      angle: mix(foot.angle, other.angle, 0.5),
    };
  });
}

/** Samples every marker's motion up to a time. A still picture needs only the start. */
export function spritesOf(timeline: Timeline, view: CourtView, until = timeline.duration): Sprite[] {
  const { beats, frames } = timeline;
  const moments = momentsOf(timeline, until);
  const markers = uniqBy(
    frames.flatMap((frame) => frame.markers),
    'id',
  );
  // Which way a player faces shows only in a close-up, and in where they carry the ball.
  const handlers = new Set([
    ...frames.flatMap((frame) => frame.markers.map(({ holder }) => holder)),
    ...beats.flatMap(({ flights }) => flights.map(({ receiver }) => receiver)),
  ]);
  const poses = new Map(
    markers
      .filter((marker) => !isBall(marker))
      .map(({ id }) => [id, playerPoses(beats, moments, id, view.closeUp || handlers.has(id))]),
  );

  const poseAt = (id: string, time: number): Pose | undefined => {
    const position = clamp(time / SAMPLE_MS, 0, moments.length - 1);
    const from = poses.get(id)?.[Math.floor(position)];
    const to = poses.get(id)?.[Math.ceil(position)];
    if (!from || !to) return undefined;
    const { x, y } = mixPoints(from, to, position % 1);
    return { x, y, scale: from.scale, angle: from.angle };
  };
  const sprite = (id: string, role: MarkerRole, look: Look, track: Pose[]): Sprite => ({
    id,
    look,
    role,
    radius: glyphRadius(look, view),
    x: trackOf(track, ({ x }) => x),
    y: trackOf(track, ({ y }) => y),
    scale: trackOf(track, ({ scale }) => scale),
    opacity: trackOf(track, ({ opacity = 1 }) => opacity),
    // A player's facing places the ball, but the number stays upright.
    angle: look === 'offence' || look === 'defence' || look === 'cone' ? [0] : trackOf(track, ({ angle }) => angle),
  });

  function ballSprites({ id }: Marker): Sprite[] {
    const flown = ballPoses(beats, moments, id, view, poseAt);
    // The ball keeps to its drawn line, and its shadow falls away from it as it rises.
    const fall = markerRadius(view) * (view.closeUp ? 2 : 1.2);
    const ball = flown.map(({ x, y, height, shown }) => ({
      x,
      y,
      scale: shown ? 1 + height * (height > 0 ? 0.8 : 0.4) : 0,
      angle: 30,
    }));
    const shadow = flown.map(({ x, y, height }) => ({
      x: x + height * fall * 0.6,
      y: y + height * fall,
      scale: clamp(height * 4, 0, 1),
      angle: 0,
    }));
    const body = poses.get(markers.find(isPlayer)?.id ?? '') ?? [];
    const hands = view.closeUp ? (['left', 'right'] as const) : [];
    return [
      sprite(id, 'ball', 'ball', ball),
      sprite(`${id} shadow`, 'ball', 'shadow', shadow),
      ...hands.map((side) =>
        sprite(
          `${id} ${side} hand`,
          'ball',
          `${side}Hand`,
          handPoses(beats, moments, { id, poses: flown }, side, body),
        ),
      ),
    ];
  }

  const [left, right] = markers.filter(isFoot).map(({ id }) => poses.get(id)!);
  const sprites = markers.flatMap((marker) => {
    if (isBall(marker)) return ballSprites(marker);
    const look = lookOf(marker, view.closeUp);
    if (!look) return [];
    return [
      sprite(
        marker.id,
        marker.role,
        look,
        look === 'body' && left && right ? bodyPoses(poses.get(marker.id)!, left, right) : poses.get(marker.id)!,
      ),
    ];
  });
  return sortBy(
    sprites.filter(({ scale }) => scale.some((value) => value > 0)),
    ({ look }) => LAYERS.indexOf(look),
  );
}
