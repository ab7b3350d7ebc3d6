import { SECOND_MS } from '../dates.ts';
import { WALL_PASS_SECONDS } from './protocols.ts';
import { SHUTTLES } from './yoYo.ts';

export type CueSound = 'count' | 'go' | 'turn' | 'end';

export interface Cue {
  /** From the start signal, so a countdown's are negative. */
  atMs: number;
  sound: CueSound;
}

/** Three, two, one, then `sound` at `atMs`. */
export function countdownTo(atMs: number, sound: CueSound): Cue[] {
  const counts = [3, 2, 1].map((left): Cue => ({ atMs: atMs - left * SECOND_MS, sound: 'count' }));
  return [...counts, { atMs, sound }];
}

export const START_CUES: readonly Cue[] = countdownTo(0, 'go');

export const WALL_PASS_CUES: readonly Cue[] = [...START_CUES, ...countdownTo(WALL_PASS_SECONDS * SECOND_MS, 'end')];

export const YO_YO_CUES: readonly Cue[] = SHUTTLES.flatMap(({ startMs, turnMs, finishMs }): Cue[] => [
  ...countdownTo(startMs, 'go'),
  { atMs: turnMs, sound: 'turn' },
  { atMs: finishMs, sound: 'end' },
]);
