import type { FieldProblems } from '../api/errors.ts';
import type { DiagramFrame } from '../court/diagram.ts';

/** As the coach counts them. A stored play has one more, which holds the final positions. */
export const MAX_PLAY_FRAMES = 80;
export const MAX_PLAY_NAME = 60;
export const MAX_FRAME_NOTE = 280;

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

export const tidyPlayName = (name: string): string => name.trim().replace(/\s+/g, ' ');

export function checkPlayName(name: string): FieldProblems {
  const { length } = tidyPlayName(name);
  return { name: length === 0 ? 'required' : length > MAX_PLAY_NAME ? 'tooLong' : undefined };
}
