import type { Position, Skill } from '@hoops/core/player/terms.ts';

/** A made-up player. */
export interface Character {
  name: string;
  number: number;
  position: Position;
  /** From 0 to 1: how far up the Intermediate scale the player began. */
  talent: number;
  /** Of a game's 40. */
  minutes: number;
  /** What each skill gains, or loses, on that scale over the eight weeks. */
  growth: Partial<Record<Skill, number>>;
  /** Null for a player without an account. */
  focusSkills: Skill[] | null;
}

function character(
  role: string,
  number: number,
  position: Position,
  talent: number,
  minutes: number,
  focusSkills: Skill[] | null,
): Character {
  const growth = Object.fromEntries((focusSkills ?? []).map((skill) => [skill, 0.15]));
  return { name: `Sample ${role}`, number, position, talent, minutes, growth, focusSkills };
}

/** One focus skill grows, one stalls and one slips, so that Progress has each verdict to show. */
export const GUARD: Character = {
  ...character('Guard', 7, 'PG', 0.58, 32, ['shooting', 'ballHandling', 'freeThrows']),
  growth: { shooting: 0.3, finishing: 0.25, jumping: 0.1, speed: 0.1, footwork: 0.06, freeThrows: -0.22 },
};

/** The first five start, from PG to C. No two share an initial, since the court shortens names to it. */
export const ROSTER: Character[] = [
  GUARD,
  character('Shooter', 3, 'SG', 0.66, 28, ['shooting', 'speed']),
  character('Wing', 11, 'SF', 0.7, 28, ['finishing', 'footwork']),
  character('Forward', 21, 'PF', 0.56, 26, ['jumping', 'freeThrows']),
  character('Center', 33, 'C', 0.52, 24, ['finishing', 'conditioning']),
  character('Playmaker', 1, 'PG', 0.46, 12, ['passing', 'shooting']),
  character('Driver', 9, 'SG', 0.5, 14, ['finishing']),
  character('Hustler', 14, 'SF', 0.42, 12, ['shooting', 'footwork']),
  character('Leaper', 24, 'PF', 0.38, 10, ['freeThrows']),
  character('Big', 42, 'C', 0.32, 8, ['footwork', 'conditioning']),
  character('Rookie', 5, 'SG', 0.2, 3, null),
  character('Newcomer', 17, 'PF', 0.2, 3, null),
];

/** What a position is better or worse at than the player's talent alone would say. */
const LEANINGS: Record<Position, Partial<Record<Skill, number>>> = {
  PG: {
    ballHandling: 0.15,
    passing: 0.2,
    speed: 0.1,
    freeThrows: 0.15,
    shooting: -0.1,
    finishing: -0.2,
    jumping: -0.15,
  },
  SG: { shooting: 0.2, freeThrows: 0.15, speed: 0.1, jumping: -0.1, passing: -0.1 },
  SF: { footwork: 0.1, conditioning: 0.15, jumping: 0.1, ballHandling: -0.1 },
  PF: { jumping: 0.25, finishing: 0.15, shooting: -0.15, ballHandling: -0.2 },
  C: { jumping: 0.2, finishing: 0.3, shooting: -0.2, ballHandling: -0.2, speed: -0.15, footwork: -0.1 },
};

/** Where a skill stands on the Intermediate scale. `elapsed` runs from 0 on the first day to 1 today. */
export function abilityOf({ talent, position, growth }: Character, skill: Skill, elapsed: number): number {
  return talent + (LEANINGS[position][skill] ?? 0) + (growth[skill] ?? 0) * elapsed;
}
