export const MAX_NOTE_LENGTH = 280;

export interface Endorsement {
  id: string;
  teamId: string;
  teamName: string;
  coachId: string;
  coachName: string;
  /** The player's account. */
  playerId: string;
  drillId: string;
  /** May be empty. */
  note: string;
  /** Of the latest time that this coach endorsed this drill for this player. */
  createdAt: string;
}

/** Counted in characters, so that an emoji is one. */
export function noteProblem(typed: string): 'noteTooLong' | undefined {
  return [...typed.trim()].length > MAX_NOTE_LENGTH ? 'noteTooLong' : undefined;
}
