import { DIAGRAM_LIMITS, findDamage, type Damage } from '../court/damage.ts';
import type { DiagramFrame } from '../court/diagram.ts';

/** As the coach counts them. A stored play has one more, which holds the final positions. */
export const MAX_PLAY_FRAMES = 100;
export const MAX_FRAME_NOTE = DIAGRAM_LIMITS.captionLength;

export type PlayErrorCode = 'playLimit';

export interface Play {
  id: string;
  teamId: string;
  name: string;
  frames: DiagramFrame[];
  /** Null while only the coaches see it. */
  sharedAt: string | null;
  updatedAt: string;
  /** The name of the coach who saved it last, or null once that account is gone. */
  editedBy: string | null;
}

/** The body of `PUT /plays/:id`. */
export interface PlayEdit extends Pick<Play, 'teamId' | 'name' | 'frames' | 'updatedAt'> {
  /** The `updatedAt` that the edit started from. If the play has changed since, the answer is 409. */
  baseUpdatedAt?: string;
}

/** A play that was lately shared with one of the reader's teams. */
export interface PlayNotice extends Pick<Play, 'id' | 'teamId' | 'name'> {
  teamName: string;
  sharedAt: string;
}

/** An action that makes no sense is no damage: it is saved, and marked on the board. */
export function playDamage(frames: unknown): Damage | undefined {
  const isTooLong = Array.isArray(frames) && frames.length > MAX_PLAY_FRAMES + 1;
  return isTooLong ? { code: 'tooManyFrames', frame: MAX_PLAY_FRAMES } : findDamage(frames);
}
