import type { DiagramFrame, DiagramLine } from './diagram.ts';
import { isBall, isCloseUp, isFlight, markerIn } from './frames.ts';
import { distance } from './geometry.ts';
import { endOf } from './path.ts';
import type { TimedMove } from './schedule.ts';
import { nearestRim } from './spots.ts';
import { timelineOf, type Beat } from './timeline.ts';

export type FaultCode =
  | 'withoutBall'
  | 'twoMoves'
  | 'movesWithoutLine'
  | 'missesLineEnd'
  | 'tooFast'
  | 'travels'
  | 'shotMissesRim'
  | 'handoffTooFar';

export interface Fault {
  code: FaultCode;
  frame: number;
  marker: string;
}

/** In metres, and metres a second. */
const SENSE_LIMITS = { topSpeed: 9, stepsWithBall: 3, handoff: 2.2, tolerance: 0.05 } as const;

const holds = (frame: DiagramFrame, id: string): boolean =>
  frame.markers.some((marker) => isBall(marker) && marker.holder === id);

function moveFaults({ frame, next, flights }: Beat, { marker, line, path, start, end }: TimedMove): FaultCode[] {
  const throws = flights.some((flight) => flight.line.from === marker.id);
  const receives = flights.some((flight) => flight.receiver === marker.id);
  const keepsBall = holds(frame, marker.id) && holds(next, marker.id) && !throws;
  // In a close-up the body follows the feet, and a foot in the air follows the other.
  const follows = isCloseUp(frame) && (!marker.shape || markerIn(next, marker.id)?.lifted);
  const runs = line?.kind === 'cut' && line.style !== 'walk' && line.style !== 'jump';
  const checks: [FaultCode, boolean][] = [
    ['movesWithoutLine', !line && !follows],
    ['missesLineEnd', typeof line?.to === 'object' && distance(line.to, endOf(path)) > SENSE_LIMITS.tolerance],
    ['tooFast', path.length / ((end - start) / 1000) > SENSE_LIMITS.topSpeed],
    ['withoutBall', line?.kind === 'dribble' && !holds(frame, marker.id) && !receives],
    ['travels', runs && keepsBall && path.length > SENSE_LIMITS.stepsWithBall],
  ];
  return checks.filter(([, found]) => found).map(([code]) => code);
}

function lineFault({ moves, flights }: Beat, line: DiagramLine): FaultCode | undefined {
  if (!isFlight(line)) return moves.some((move) => move.line === line) ? undefined : 'twoMoves';
  const flight = flights.find((candidate) => candidate.line === line);
  if (!flight) return 'withoutBall';
  const landing = endOf(flight.path);
  if (line.kind === 'shot' && distance(landing, nearestRim(landing)) > SENSE_LIMITS.tolerance) return 'shotMissesRim';
  const isHandoff = line.kind === 'handoff' && flight.receiver !== undefined;
  return isHandoff && flight.path.length > SENSE_LIMITS.handoff ? 'handoffTooFar' : undefined;
}

/** Where an undamaged document is not basketball. It plays all the same. */
export function findFaults(frames: readonly DiagramFrame[]): Fault[] {
  return timelineOf(frames).beats.flatMap((beat, frame) => [
    ...beat.moves.flatMap((move) => moveFaults(beat, move).map((code) => ({ code, frame, marker: move.marker.id }))),
    ...beat.frame.lines.flatMap((line) => {
      const code = lineFault(beat, line);
      return code ? [{ code, frame, marker: line.from }] : [];
    }),
  ]);
}
