import type { CueSound } from '@hoops/core/rating/cues.ts';

export type Sound = CueSound;

/** Each differs in pitch and length, so they can be told apart across a gym. `scripts/sounds.ts` renders them. */
export const TONES: Record<Sound, { hertz: number; seconds: number }> = {
  count: { hertz: 660, seconds: 0.1 },
  go: { hertz: 1320, seconds: 0.45 },
  turn: { hertz: 990, seconds: 0.25 },
  end: { hertz: 880, seconds: 0.7 },
};

/** A tone that starts or stops at full volume clicks. */
export const FADE_SECONDS = 0.008;
export const VOLUME = 0.8;
