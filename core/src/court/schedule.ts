import type { DiagramFrame, DiagramLine, Marker, Point } from './diagram.ts';
import { frameInMetres, isBall, isCloseUp, isDefender, isFlight, isFoot, isMover, markerIn } from './frames.ts';
import { distance } from './geometry.ts';
import { flightMs, looseBallMs, moveMs } from './pace.ts';
import { curvedPath, distanceToPath, endOf, straightPath, type Path } from './path.ts';
import { flightsIn, withHolders, type Flight } from './possession.ts';

/** Milliseconds, and a path in metres. */
export interface Timed {
  path: Path;
  start: number;
  end: number;
}

export interface TimedMove extends Timed {
  marker: Marker;
  /** Missing where a marker changes place without a line. */
  line?: DiagramLine;
}

export type TimedFlight = Timed & Flight;

/** What happens when, on the way from one frame to the next. */
export interface Schedule {
  moves: TimedMove[];
  flights: TimedFlight[];
  duration: number;
}

const STILL_FRAME_MS = 700;
/** A teammate who passes this near a screen is using it. */
const SCREEN_REACH = 2.6;
/** A player who passes this early in a frame does it on the run. */
const ON_THE_RUN_MS = 450;
const MOVED = 0.01;

function shift(timed: Timed, start: number): void {
  timed.end += start - timed.start;
  timed.start = start;
}

function movesIn(frame: DiagramFrame, next: DiagramFrame): TimedMove[] {
  return frame.markers.filter(isMover).flatMap((marker) => {
    const line = frame.lines.find((candidate) => candidate.from === marker.id && !isFlight(candidate));
    const arrival = markerIn(next, marker.id) ?? marker;
    if (!line && distance(marker, arrival) < MOVED) return [];
    const path = curvedPath([marker, ...(line?.via ?? []), arrival]);
    return [{ marker, line, path, start: 0, end: moveMs(line, path.length, isCloseUp(frame) || isFoot(marker)) }];
  });
}

/** Holds back each player who uses a screen until it is set. Gives the screens. */
function waitForScreens(moves: TimedMove[]): TimedMove[] {
  const screens = moves.filter((move) => move.line?.kind === 'screen');
  for (const move of moves.filter((candidate) => !screens.includes(candidate))) {
    const used = screens.filter(
      (screen) =>
        isDefender(screen.marker) === isDefender(move.marker) &&
        distanceToPath(move.path, endOf(screen.path)) <= SCREEN_REACH,
    );
    shift(move, Math.max(0, ...used.map((screen) => screen.end)));
  }
  return screens;
}

function flightPath({ via = [], off }: DiagramLine, from: Point, to: Point): Path {
  return off && via.length === 0 ? straightPath([from, off, to]) : curvedPath([from, ...via, to]);
}

/** Times each ball's flights, and moves the cuts and dribbles around them. `pinned` gathers moves that a ball waits for. */
function timeFlights(frame: DiagramFrame, moves: TimedMove[], pinned: Set<TimedMove>): TimedFlight[] {
  const moveOf = (id?: string): TimedMove | undefined => moves.find((move) => move.marker.id === id);
  const timed: TimedFlight[] = [];
  for (const flight of flightsIn(frame)) {
    const { line, ball, receiver } = flight;
    const before = timed.at(-1)?.ball === ball ? timed.at(-1) : undefined;
    const thrower = markerIn(frame, before?.receiver ?? ball.holder) ?? ball;
    const own = moveOf(thrower.id);
    const dribble = own?.line?.kind === 'dribble' ? own : undefined;
    const ownCut = own && !dribble && !pinned.has(own) ? own : undefined;
    const theirs = moveOf(receiver);
    const meets = theirs && (theirs.line?.kind !== 'dribble' || pinned.has(theirs) || theirs === own);

    const from = dribble ? endOf(dribble.path) : before ? endOf(before.path) : isCloseUp(frame) ? ball : thrower;
    const target = typeof line.to === 'string' ? (markerIn(frame, line.to) ?? thrower) : line.to;
    const path = flightPath(line, from, meets ? endOf(theirs.path) : target);
    const natural = flightMs(line, path.length);

    // A handoff is made in passing, so it overlaps the end of the dribble.
    const dribbled = dribble ? dribble.end - (line.kind === 'handoff' ? natural : 0) : 0;
    const ready = Math.max(before?.end ?? 0, dribbled);
    const end = Math.max(ready + natural, meets ? theirs.end : 0);
    // A passer who cuts away leads the receiver with a softer pass, and one who stands still waits.
    const start = receiver === thrower.id ? ready : Math.max(ready, end - natural * (ownCut ? 1.8 : 1));

    if (dribble) pinned.add(dribble);
    if (ownCut && ownCut !== theirs && start > ON_THE_RUN_MS) shift(ownCut, Math.max(ownCut.start, start));
    if (meets && !pinned.has(theirs)) pinned.add(Object.assign(theirs, { end }));
    if (theirs && !meets) shift(theirs, Math.max(theirs.start, end));
    timed.push({ ...flight, path, start, end });
  }
  return timed;
}

/** The natural timing of a frame, from its distances and actions. Both frames are in metres, with holders named. */
export function scheduleFrame(frame: DiagramFrame, next: DiagramFrame): Schedule {
  const moves = movesIn(frame, next);
  const pinned = new Set(waitForScreens(moves));
  const flights = timeFlights(frame, moves, pinned);
  const loose = frame.markers
    .filter((ball) => isBall(ball) && !flights.some((flight) => flight.ball === ball))
    .map((ball) => {
      const after = markerIn(next, ball.id) ?? ball;
      const stays =
        ball.holder === after.holder && (ball.holder ? ball.hand === after.hand : distance(ball, after) < MOVED);
      return stays ? 0 : looseBallMs(ball.holder && ball.holder === after.holder ? 0 : distance(ball, after));
    });
  const duration = Math.max(0, ...loose, ...[...moves, ...flights].map((timed) => timed.end)) || STILL_FRAME_MS;
  // Whoever nothing waits for takes the whole frame, and so runs on into the next one without a stop.
  for (const move of moves) {
    if (!pinned.has(move) && move.path.length > MOVED && move.line?.style !== 'jump') move.end = duration;
  }
  return { moves, flights, duration };
}

const TIME_BY_PACE = { slow: 1.5, normal: 1, fast: 0.75 };

/** Sets every `t` of a stored document from the distances, actions and paces in it. */
export function retime(frames: readonly DiagramFrame[]): DiagramFrame[] {
  const measured = withHolders(frames.map(frameInMetres));
  let t = 0;
  return frames.map((frame, index) => {
    const before = measured[index - 1];
    if (before)
      t += Math.round(scheduleFrame(before, measured[index]!).duration * TIME_BY_PACE[before.pace ?? 'normal']);
    return { ...frame, t };
  });
}
