import { clamp } from './geometry.ts';
import { headingAlong } from './path.ts';
import type { TimedMove } from './schedule.ts';
import type { Beat } from './timeline.ts';

/** A move with the speeds, in metres a millisecond, at which it takes over from the one before and hands on. */
export interface Stride extends TimedMove {
  entry: number;
  exit: number;
}

const SPEEDING_UP_MS = 260;
/** The share of their speed that a player keeps when turning right round. */
const KEPT_IN_A_TURN = 0.15;

const paceOf = ({ path, start, end }: TimedMove): number => path.length / (end - start);

/** The speed that a player carries from one move into the next: most of it straight on, little through a sharp turn. */
function carried(before: TimedMove | undefined, after: TimedMove | undefined): number {
  if (!before || !after || after.start - before.end > 1 || before.marker.shape) return 0;
  const [out, on] = [headingAlong(before.path, before.path.length), headingAlong(after.path, 0)];
  const straightness = (1 + out.x * on.x + out.y * on.y) / 2;
  return Math.min(paceOf(before), paceOf(after)) * Math.max(KEPT_IN_A_TURN, straightness);
}

/** One marker's move in each beat, where it has one. */
export function stridesOf(beats: readonly Beat[], id: string): (Stride | undefined)[] {
  const moves = beats.map((beat) => beat.moves.find((move) => move.marker.id === id));
  return moves.map(
    (move, index) => move && { ...move, entry: carried(moves[index - 1], move), exit: carried(move, moves[index + 1]) },
  );
}

/** Metres covered at a time: speeding up, an even pace, slowing down. */
export function covered({ path, start, end, entry, exit }: Stride, time: number): number {
  const span = end - start;
  const ramp = Math.min(SPEEDING_UP_MS, span * 0.4);
  const cruise = (path.length - (ramp * (entry + exit)) / 2) / (span - ramp);
  const ramped = (edge: number, ms: number): number => edge * ms + ((cruise - edge) * ms * ms) / (2 * ramp);
  const elapsed = clamp(time - start, 0, span);
  if (elapsed <= ramp) return ramped(entry, elapsed);
  if (elapsed >= span - ramp) return path.length - ramped(exit, span - elapsed);
  return ramped(entry, ramp) + cruise * (elapsed - ramp);
}
