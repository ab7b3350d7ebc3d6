import deburr from 'lodash/deburr.js';
import isEqual from 'lodash/isEqual.js';
import orderBy from 'lodash/orderBy.js';
import type { Frames } from './frames.ts';
import type { Play } from './play.ts';

export interface PlayContent {
  name: string;
  frames: Frames;
}

/** A play, or changes to one, that so far only this phone has. */
export interface Draft extends PlayContent {
  id: string;
  teamId: string;
  editedAt: string;
  /** The saved version that it started from. */
  baseUpdatedAt?: string;
  /** What the last save sent, until it is known whether that arrived. */
  sent?: PlayContent;
  /** What the coach saved while the server was out of reach. It uploads by itself; later edits do not. */
  waiting?: PlayContent;
}

/** A play as its coach sees it: the draft if there is one, and otherwise what was saved. */
export interface PlaybookEntry extends PlayContent {
  id: string;
  teamId: string;
  saved?: Play;
  draft?: Draft;
}

export const needsSaving = ({ saved, draft }: PlaybookEntry): boolean => !saved || !!draft;

/** Whether all of a draft will upload by itself. */
export const isWaiting = ({ name, frames, waiting }: Draft): boolean => isEqual(waiting, { name, frames });

/** The last edited first. */
export function playbookOf(plays: readonly Play[], drafts: readonly Draft[]): PlaybookEntry[] {
  const saved = new Map(plays.map((play) => [play.id, play]));
  const drafted = new Map(drafts.map((draft) => [draft.id, draft]));
  const entries = [...new Map<string, Play | Draft>([...saved, ...drafted]).values()].map(
    ({ id, teamId, name, frames }) => ({
      ...{ id, teamId, name, frames },
      saved: saved.get(id),
      draft: drafted.get(id),
    }),
  );
  return orderBy(entries, (entry) => entry.draft?.editedAt ?? entry.saved?.updatedAt, 'desc');
}

const folded = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/[-\s]+/g, ' ');

/** Every word of the query is somewhere in the name or a note, whatever its case and accents. */
export function matchesSearch(play: PlayContent, query: string): boolean {
  const words = folded(query).split(' ').filter(Boolean);
  if (words.length === 0) return true;
  const { name, frames } = play;
  const notes = frames.flatMap(({ caption = '' }) => (typeof caption === 'string' ? caption : Object.values(caption)));
  const text = folded([name, ...notes].join(' '));
  return words.every((word) => text.includes(word));
}
