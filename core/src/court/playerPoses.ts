import type { Marker, Point } from './diagram.ts';
import { isFoot, markerIn } from './frames.ts';
import { clamp, heading, mix, mixPoints } from './geometry.ts';
import { headingAlong, pointAlong } from './path.ts';
import { nearestRim } from './spots.ts';
import { covered, stridesOf, type Stride } from './stride.ts';
import type { Beat } from './timeline.ts';

/** A marker at one moment, in metres. Seen from above, height shows as `scale`, and 0 is out of sight. */
export interface Pose extends Point {
  scale: number;
  /** Degrees clockwise from up the court. */
  angle: number;
  /** 1 if left out. A foot that is held in the air is faint. */
  opacity?: number;
}

/** A sampled time, and the index of the beat that it falls in. */
export interface Moment {
  time: number;
  beat: number;
}

export const shareOf = ({ start, end }: { start: number; end: number }, time: number): number =>
  clamp((time - start) / (end - start), 0, 1);

/** Up from 0 to 1 and down again, as a thrown thing goes. */
export const arch = (share: number): number => 4 * share * (1 - share);

const LIFTED = { scale: 1.12, opacity: 0.32 };
const SHOT_RISE_MS = 260;
/** The share of the way to a new direction that a player turns in each sample. */
const TURNING = 0.28;
/** In degrees a sample. Any faster, and the ball whips round the player. */
const FASTEST_TURN = 17;

const sizeOf = (marker?: Marker): number => (marker ? (marker.lifted ? LIFTED.scale : 1) : 0);
const degreesOf = ({ x, y }: Point): number => (Math.atan2(x, -y) * 180) / Math.PI;
const shortestTurn = (from: number, to: number): number => ((((to - from) % 360) + 540) % 360) - 180;

function riseOf(stride: Stride | undefined, beat: Beat, marker: Marker, time: number): number {
  const shot = beat.flights.find(({ line }) => line.kind === 'shot' && line.from === marker.id);
  const jumpShot = shot
    ? arch(shareOf({ start: shot.start - SHOT_RISE_MS * 0.3, end: shot.start + SHOT_RISE_MS * 1.6 }, time))
    : 0;
  if (!stride) return jumpShot * 0.16;
  const share = shareOf(stride, time);
  const { style, times = 1 } = stride.line ?? {};
  if (style === 'jump' || style === 'high') return arch((share * times) % 1) * (style === 'high' ? 0.55 : 0.34);
  if (style === 'low') return -arch(share) * 0.3;
  if (style === 'fake' && stride.path.length === 0) return arch(share) * 0.12;
  return isFoot(marker) && style !== 'turn' ? arch(share) * 0.14 : jumpShot * 0.16;
}

/** A runner faces the way they go, and anyone else the basket or the wall. */
function wantedFacing(stride: Stride | undefined, beat: Beat, at: Point, time: number): number {
  const style = stride?.line?.style;
  const runs = stride && stride.path.length > 0.3 && time > stride.start && time <= stride.end;
  if (runs && style !== 'slide' && style !== 'fake') {
    return degreesOf(headingAlong(stride.path, covered(stride, time))) + (style === 'backpedal' ? 180 : 0);
  }
  return beat.frame.markers.some(({ shape }) => shape === 'wall') ? 0 : degreesOf(heading(at, nearestRim(at)));
}

/** A player's, foot's or cone's pose at each moment. This is the hot loop: spreading objects here doubles its time. */
export function playerPoses(beats: readonly Beat[], moments: readonly Moment[], id: string, faces: boolean): Pose[] {
  const strides = stridesOf(beats, id);
  const stops = [markerIn(beats[0]!.frame, id), ...beats.map(({ next }) => markerIn(next, id))];
  let facing: number | undefined;
  return moments.map(({ time, beat: index }) => {
    const beat = beats[index]!;
    const stride = strides[index];
    const before = stops[index];
    const after = stops[index + 1];
    const from = before ?? after;
    const to = after ?? before;
    if (!from || !to) return { x: 0, y: 0, scale: 0, angle: 0 };

    const share = shareOf(stride ?? beat, time);
    const at = stride ? pointAlong(stride.path, covered(stride, time)) : mixPoints(from, to, share);
    const scale = mix(sizeOf(before), sizeOf(after), share) + riseOf(stride, beat, from, time);
    if (isFoot(from)) {
      const opacity = mix(from.lifted ? LIFTED.opacity : 1, to.lifted ? LIFTED.opacity : 1, share);
      return { x: at.x, y: at.y, scale, opacity, angle: mix(from.angle ?? 0, to.angle ?? 0, share) };
    }
    if (!faces) return { x: at.x, y: at.y, scale, angle: 0 };

    const wanted = wantedFacing(stride, beat, at, time);
    facing =
      facing === undefined
        ? wanted
        : facing + clamp(shortestTurn(facing, wanted) * TURNING, -FASTEST_TURN, FASTEST_TURN);
    return { x: at.x, y: at.y, scale, angle: facing + (stride?.line?.style === 'turn' ? 360 * share : 0) };
  });
}
