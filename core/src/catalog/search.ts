import deburr from 'lodash/deburr.js';
import { LEVELS, type Level, type Position, type Skill } from '../player/terms.ts';
import type { DrillSummary } from './drill.ts';

export const DRILL_TRAITS = ['favorite', 'solo', 'team', 'ballOnly', 'warmUp'] as const;
export type DrillTrait = (typeof DRILL_TRAITS)[number];

export interface DrillFilter {
  query: string;
  skill?: Skill;
  /** Drills that a player of this level can do. */
  level?: Level;
  position?: Position;
  traits: DrillTrait[];
}

export const NO_FILTER: DrillFilter = { query: '', traits: [] };

/** Drops case, accents and punctuation, and reads "ue" as "ü", as people type it without the key. */
const plain = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/([aou])e/g, '$1')
    .replace(/[^\da-z\s]/g, '');

export const needsOnlyBall = ({ equipment }: DrillSummary): boolean => equipment.every((item) => item === 'ball');

interface Reader {
  favorites: ReadonlySet<string>;
  /** More words that find a drill, such as its skill in the reader's language. */
  keywords: (drill: DrillSummary) => string;
}

export function filterDrills<Found extends DrillSummary>(
  drills: readonly Found[],
  filter: DrillFilter,
  reader: Reader,
): Found[] {
  const { skill, level, position, traits } = filter;
  const words = plain(filter.query).split(/\s+/).filter(Boolean);
  return drills.filter((drill) => {
    const has: Record<DrillTrait, boolean> = {
      favorite: reader.favorites.has(drill.id),
      solo: drill.players === 1,
      team: drill.players > 1,
      ballOnly: needsOnlyBall(drill),
      warmUp: drill.phase === 'warmUp',
    };
    if (!traits.every((trait) => has[trait]) || (skill && drill.skill !== skill)) return false;
    if (position && !drill.positions.includes(position)) return false;
    if (level && LEVELS.indexOf(drill.minLevel) > LEVELS.indexOf(level)) return false;
    if (words.length === 0) return true;
    // Without its spaces, so that "layup", "lay-up" and "lay up" find each other.
    const text = plain([...Object.values(drill.names), reader.keywords(drill)].join(' ')).replace(/\s/g, '');
    return words.every((word) => text.includes(word));
  });
}
