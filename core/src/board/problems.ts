import type { DiagramFrame, DiagramLine } from '../court/diagram.ts';
import { frameInMetres, isBall, isFlight, markerIn } from '../court/frames.ts';
import { distance } from '../court/geometry.ts';
import { flightsIn } from '../court/possession.ts';
import { flightBy } from './cast.ts';

/** Why an action makes no sense. It stays in the play, marked, until the coach mends or deletes it. */
export type LineProblem = 'noBall' | 'hasBall' | 'goesNowhere' | 'tooFar';

/** In metres. */
export const HANDOFF_REACH = 2.5;
const SHORTEST_MOVE = 0.3;

function problemOf(line: DiagramLine, frame: DiagramFrame, next: DiagramFrame): LineProblem | undefined {
  const flights = flightsIn(frame);
  const start = markerIn(frame, line.from);
  const end = markerIn(next, line.from);
  if (!start || !end) return undefined;
  if (isFlight(line)) {
    const flight = flights.find((candidate) => candidate.line === line);
    if (!flight) return 'noBall';
    const receiver = line.kind === 'handoff' && markerIn(next, flight.receiver);
    return receiver && distance(receiver, end) > HANDOFF_REACH ? 'tooFar' : undefined;
  }
  const holds = frame.markers.some((marker) => isBall(marker) && marker.holder === line.from);
  const catches = flights.some((flight) => flight.receiver === line.from);
  if (line.kind === 'dribble' && !holds && !catches) return 'noBall';
  if (line.kind !== 'dribble' && holds && !flightBy(frame, line.from)) return 'hasBall';
  const staysPut = line.kind !== 'screen' && !line.via && distance(start, end) < SHORTEST_MOVE;
  return staysPut ? 'goesNowhere' : undefined;
}

/** One entry for each line of the frame. */
export function lineProblems(frames: readonly DiagramFrame[], at: number): (LineProblem | undefined)[] {
  const stored = frames[at];
  if (!stored?.lines.length) return [];
  const frame = frameInMetres(stored);
  const next = frameInMetres(frames[at + 1] ?? stored);
  return frame.lines.map((line) => problemOf(line, frame, next));
}

/** The earliest marked action. The later ones often follow from it. */
export function firstProblem(
  frames: readonly DiagramFrame[],
): { at: number; line: DiagramLine; problem: LineProblem } | undefined {
  for (const [at, { lines }] of frames.entries()) {
    for (const [index, problem] of lineProblems(frames, at).entries()) {
      if (problem) return { at, line: lines[index]!, problem };
    }
  }
  return undefined;
}
