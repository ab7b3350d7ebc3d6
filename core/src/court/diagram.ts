import type { Localized } from '../player/terms.ts';

/** x runs across the full court and y along it, each 0-1 with the margin around the lines included. */
export interface Point {
  x: number;
  y: number;
}

export const OFFENCE = ['O1', 'O2', 'O3', 'O4', 'O5'] as const;
export const DEFENCE = ['X1', 'X2', 'X3', 'X4', 'X5'] as const;
export const MARKER_ROLES = [...OFFENCE, ...DEFENCE, 'ball', 'cone'] as const;
export type MarkerRole = (typeof MARKER_ROLES)[number];

export const LINE_KINDS = ['cut', 'pass', 'dribble', 'screen', 'shot', 'handoff'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export interface Marker extends Point {
  /** The same in every frame. */
  id: string;
  role: MarkerRole;
  /** On a ball: the marker that has it. */
  holder?: string;
}

/** A movement from its frame into the next one. */
export interface DiagramLine {
  from: string;
  to: string | Point;
  kind: LineKind;
  /** Points that the curve passes through. */
  via?: Point[];
}

export interface DiagramFrame {
  /** Milliseconds from the first frame. */
  t: number;
  markers: Marker[];
  lines: DiagramLine[];
  /** A coach's own note, or the catalogue's text in each language. */
  caption?: string | Localized;
}
