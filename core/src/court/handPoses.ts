import type { BallPose } from './ballPoses.ts';
import type { Marker, Point } from './diagram.ts';
import { markerIn } from './frames.ts';
import { clamp, mixPoints } from './geometry.ts';
import { shareOf, type Moment, type Pose } from './playerPoses.ts';
import type { Beat } from './timeline.ts';

/** A hand sits on the ball's outer side, toward the player, in metres. */
const GRIP = { aside: 0.125, back: 0.1, tilt: 24 };
/** From the middle of the body. A hand without the ball draws back to here. */
export const SHOULDER = 0.24;

/** A close-up's hand on one ball. It shows while it has the ball, and reaches out when the ball is on its way to it. */
export function handPoses(
  beats: readonly Beat[],
  moments: readonly Moment[],
  ball: { id: string; poses: readonly BallPose[] },
  side: 'left' | 'right',
  body: readonly Point[],
): Pose[] {
  const outward = side === 'left' ? -1 : 1;
  const grips = (marker?: Marker): marker is Marker =>
    !!marker?.holder && (marker.hand === side || marker.hand === 'both');

  return moments.map(({ time, beat: index }, sample) => {
    const on = ({ x, y }: Point, reach: number): Pose => {
      const grip = { x: x + outward * GRIP.aside, y: y + GRIP.back };
      const centre = body[sample] ?? grip;
      const scale = clamp(reach, 0, 1);
      return {
        ...mixPoints({ x: centre.x + outward * SHOULDER, y: centre.y }, grip, scale),
        scale,
        angle: -outward * GRIP.tilt,
      };
    };
    const beat = beats[index]!;
    const share = shareOf(beat, time);
    const [before, after] = [markerIn(beat.frame, ball.id), markerIn(beat.next, ball.id)];
    const flight = beat.flights.find((candidate) => candidate.ball.id === ball.id);
    const carried = !flight || flight.line.style === 'carry' ? ball.poses[sample]! : undefined;
    if (grips(before) && grips(after)) return on(carried ?? mixPoints(before, after, share), 1);
    if (grips(before)) return on(carried ?? before, (0.85 - share) * 2.5);
    return grips(after) ? on(carried ?? after, (share - 0.15) * 2.5) : on(ball.poses[sample]!, 0);
  });
}
