import type { DiagramFrame, Hand, Marker, Point } from './diagram.ts';
import { COURT } from './dimensions.ts';
import { isBall, markerIn } from './frames.ts';
import { clamp, distance, facingOf, mix, mixPoints, stepFrom } from './geometry.ts';
import { bounceShare } from './pace.ts';
import { endOf, pointAlong } from './path.ts';
import { arch, shareOf, type Moment, type Pose } from './playerPoses.ts';
import type { TimedFlight } from './schedule.ts';
import { nearestRim } from './spots.ts';
import type { Beat } from './timeline.ts';
import { markerRadius, type CourtView } from './view.ts';

/** `height` runs from -1 at the floor through 0 in the hands to 1 at the top of a shot. */
export interface BallPose extends Point {
  height: number;
  shown: boolean;
}

/** Degrees from straight ahead at which a player has the ball. */
const CARRY_ANGLE: Record<Hand, number> = { left: -62, right: 62, both: 0 };
const CARRY_DISTANCE = 1.22;
const CHANGE_OF_HANDS_MS = 320;
const PICK_UP_MS = 300;
const DRIBBLE_MS = 430;
const IN_THE_NET = -0.35;

/** Where the ball is drawn beside a player who faces `angle`. All in metres. */
export const ballBeside = (player: Point, angle: number, radius: number, carry = CARRY_ANGLE.right): Point =>
  stepFrom(player, facingOf(angle + carry), radius * CARRY_DISTANCE);

/** A player's second ball goes in the left hand. */
function carryAngle(frame: DiagramFrame, ball: Marker): number {
  const first = frame.markers.find((marker) => isBall(marker) && marker.holder === ball.holder);
  return CARRY_ANGLE[ball.hand ?? (first === ball || !ball.holder ? 'right' : 'left')];
}

const isInNet = (ball: Point): boolean => distance(ball, nearestRim(ball)) < COURT.ringRadius;

function flightHeight({ line }: TimedFlight, share: number, rebound: number): number {
  if (line.kind === 'shot') return arch(share) + IN_THE_NET * share ** 6;
  if (line.style === 'lob') return arch(share) * 0.8;
  if (line.style === 'roll') return -Math.min(1, arch(share) * 3);
  if (line.kind !== 'dribble' && line.style !== 'bounce') return 0;
  const floorAt = line.kind === 'dribble' ? rebound : bounceShare(line);
  const fallen = share < floorAt ? share / floorAt : (1 - share) / (1 - floorAt);
  return -(fallen ** 1.5) * (line.style === 'low' ? 0.7 : 1);
}

/** The ball on its drawn path, eased out of the thrower's hands and into the catcher's. */
function inFlight(flight: TimedFlight, time: number, release: Point, arrival: Point): Omit<BallPose, 'shown'> {
  const { path, line } = flight;
  const share = shareOf(flight, time);
  const rebound =
    line.off && path.distances.length === 3 && path.length > 0.01
      ? clamp(path.distances[1]! / path.length, 0.1, 0.9)
      : 0.5;
  const leaving = Math.max(0, 1 - share / rebound);
  const arriving = Math.max(0, (share - rebound) / (1 - rebound));
  const [on, first, last] = [pointAlong(path, path.length * share), path.points[0]!, endOf(path)];
  return {
    x: on.x + (release.x - first.x) * leaving + (arrival.x - last.x) * arriving,
    y: on.y + (release.y - first.y) * leaving + (arrival.y - last.y) * arriving,
    height: flightHeight(flight, share, rebound),
  };
}

/** A ball's pose at each moment. `poseAt` gives a player's pose at any time. */
export function ballPoses(
  beats: readonly Beat[],
  moments: readonly Moment[],
  id: string,
  view: CourtView,
  poseAt: (player: string, time: number) => Pose | undefined,
): BallPose[] {
  const radius = markerRadius(view);

  function poseIn(beat: Beat, ball: Marker, after: Marker, time: number): Omit<BallPose, 'shown'> {
    const changed = shareOf({ start: beat.start, end: Math.min(beat.end, beat.start + CHANGE_OF_HANDS_MS) }, time);
    const carry = mix(carryAngle(beat.frame, ball), carryAngle(beat.next, after), changed);
    /** In a close-up, and with nobody holding it, the ball is just where the document puts it. */
    const heldBy = (holder: string | undefined, when: number, otherwise: Point): Point => {
      const player = holder && !view.closeUp ? poseAt(holder, when) : undefined;
      return player ? ballBeside(player, player.angle, radius, carry) : otherwise;
    };
    const resting = (holder: string | undefined, at: Point): Omit<BallPose, 'shown'> => {
      const dribble = beat.moves.find(({ marker, line }) => marker.id === holder && line?.kind === 'dribble');
      const bounces = dribble ? Math.max(1, Math.round((dribble.end - dribble.start) / DRIBBLE_MS)) : 0;
      const dribbled = dribble ? Math.abs(Math.cos(shareOf(dribble, time) * bounces * Math.PI)) - 1 : 0;
      const { x, y } = heldBy(holder, time, at);
      return { x, y, height: !holder && isInNet(at) ? IN_THE_NET : dribbled * 0.75 };
    };

    let [holder, at, since]: [string | undefined, Point, number] = [ball.holder, ball, beat.start];
    for (const flight of beat.flights.filter((candidate) => candidate.ball.id === id)) {
      if (time < flight.start) return resting(holder, at);
      const landing = endOf(flight.path);
      if (time <= flight.end) {
        return inFlight(flight, time, heldBy(holder, flight.start, at), heldBy(flight.receiver, flight.end, landing));
      }
      [holder, at, since] = [flight.receiver, landing, flight.end];
    }

    const now = resting(holder, at);
    if (holder === after.holder && (holder ? !view.closeUp : distance(at, after) < 0.01)) return now;
    // No line says how it gets there. From the net it bounces out to its taker; from the floor it is picked up.
    const waits = !holder && after.holder && !isInNet(at);
    const share = shareOf(
      { start: Math.min(beat.end - 1, waits ? Math.max(since, beat.end - PICK_UP_MS) : since), end: beat.end },
      time,
    );
    const drops = !holder && isInNet(at) ? -arch(share) * Math.abs(Math.sin(share * Math.PI * 1.5)) * 0.6 : 0;
    return {
      ...mixPoints(now, heldBy(after.holder, beat.end, after), share),
      height: now.height * (1 - share) + drops,
    };
  }

  return moments.map(({ time, beat: index }) => {
    const beat = beats[index]!;
    const [ball, after] = [markerIn(beat.frame, id), markerIn(beat.next, id)];
    if (ball) return Object.assign(poseIn(beat, ball, after ?? ball, time), { shown: true });
    return { x: after?.x ?? 0, y: after?.y ?? 0, height: 0, shown: after !== undefined && time >= beat.end };
  });
}
