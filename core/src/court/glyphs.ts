import type { Marker } from './diagram.ts';
import { isDefender } from './frames.ts';
import { circle, type Ink, type Shape } from './shapes.ts';
import { markerRadius, type CourtView } from './view.ts';

export type Look =
  'offence' | 'defence' | 'ball' | 'cone' | 'shadow' | 'body' | 'leftFoot' | 'rightFoot' | 'leftHand' | 'rightHand';

/** Drawn around the origin with a radius of 1. Nothing reaches past `GLYPH_REACH`. */
export interface Glyph {
  shapes: Shape[];
  /** `size` is the type size and `y` the middle of the letters, both in radii. */
  label?: { ink: Ink; size: number; y: number; text?: string };
}

export const GLYPH_REACH = 1.2;

const DISC = circle({ x: 0, y: 0 }, 1);
const TILE = 'M-.5 -.94H.5Q.94 -.94 .94 -.5V.5Q.94 .94 .5 .94H-.5Q-.94 .94 -.94 .5V-.5Q-.94 -.94 -.5 -.94Z';
const SEAMS = 'M-1 0H1M0 -1V1M-.7 -.7Q-.15 0 -.7 .7M.7 -.7Q.15 0 .7 .7';
const RIGHT_SOLE =
  'M-.1 -1C.2 -1 .42 -.62 .42 -.28C.42 0 .3 .25 .3 .62C.3 .88 .18 1 0 1C-.2 1 -.31 .88 -.31 .64C-.31 .4 -.22 .25 -.26 .05C-.3 -.12 -.4 -.25 -.4 -.48C-.4 -.8 -.3 -1 -.1 -1Z';
const RIGHT_FINGERS = 'M-.33 0L-.42 -.72M-.06 0L-.07 -.9M.2 0L.27 -.8M.4 .15L.6 -.48M-.3 .5L-.82 .12';
const PALM = circle({ x: 0.02, y: 0.3 }, 0.56);

/** Flips a path that has only absolute x y pairs. */
const flipped = (d: string): string => d.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x, y) => `${-x} ${y}`);

const foot = (d: string, text: string): Glyph => ({
  shapes: [{ d, fill: 'offence', stroke: 'outline', width: 0.07 }],
  label: { ink: 'onOffence', size: 0.62, y: -0.36, text },
});

const hand = (fingers: string, text: string): Glyph => ({
  shapes: [
    { d: fingers, stroke: 'outline', width: 0.42 },
    { d: PALM, stroke: 'outline', width: 0.14 },
    { d: fingers, stroke: 'defence', width: 0.27 },
    { d: PALM, fill: 'defence' },
  ],
  label: { ink: 'onDefence', size: 0.82, y: 0.3, text },
});

/** L and R stand for the same words in English and German. */
export const GLYPHS: Record<Look, Glyph> = {
  offence: {
    shapes: [{ d: DISC, fill: 'offence', stroke: 'outline', width: 0.14 }],
    label: { ink: 'onOffence', size: 1.15, y: 0 },
  },
  defence: {
    shapes: [{ d: TILE, fill: 'defence', stroke: 'outline', width: 0.14 }],
    label: { ink: 'onDefence', size: 0.92, y: 0 },
  },
  ball: {
    shapes: [
      { d: DISC, fill: 'ball' },
      { d: SEAMS + DISC, stroke: 'seam', width: 0.11 },
    ],
  },
  cone: {
    shapes: [
      { d: 'M-.16 -.95H.16L.62 .62H.95V.92H-.95V.62H-.62Z', fill: 'cone', stroke: 'seam', width: 0.09 },
      { d: 'M-.3 -.28H.3L.41 .12H-.41Z', fill: 'onOffence' },
    ],
  },
  shadow: { shapes: [{ d: DISC, fill: 'shadow' }] },
  body: {
    shapes: [
      {
        d: 'M-1 .06C-1 -.3 -.5 -.34 0 -.34C.5 -.34 1 -.3 1 .06C1 .36 .5 .44 0 .44C-.5 .44 -1 .36 -1 .06Z',
        fill: 'body',
      },
      { d: circle({ x: 0, y: -0.08 }, 0.34), fill: 'body', stroke: 'floor', width: 0.06 },
      { d: 'M-.13 -.5L0 -.66L.13 -.5', stroke: 'courtLine', width: 0.05 },
    ],
  },
  leftFoot: foot(flipped(RIGHT_SOLE), 'L'),
  rightFoot: foot(RIGHT_SOLE, 'R'),
  leftHand: hand(flipped(RIGHT_FINGERS), 'L'),
  rightHand: hand(RIGHT_FINGERS, 'R'),
};

/** Walls and tapes have no look: they are part of the floor. */
export function lookOf(marker: Marker, closeUp = false): Look | undefined {
  if (marker.shape) return marker.shape === 'leftFoot' || marker.shape === 'rightFoot' ? marker.shape : undefined;
  if (marker.role === 'ball' || marker.role === 'cone') return marker.role;
  if (closeUp) return 'body';
  return isDefender(marker) ? 'defence' : 'offence';
}

export const labelOf = (look: Look, role: string): string => GLYPHS[look].label?.text ?? role.replace('O', '');

const SHARE_OF_PLAYER: Partial<Record<Look, number>> = { ball: 0.54, shadow: 0.5, cone: 0.62 };
const TRUE_RADIUS: Partial<Record<Look, number>> = {
  ball: 0.12,
  shadow: 0.11,
  cone: 0.12,
  body: 0.3,
  leftFoot: 0.16,
  rightFoot: 0.16,
  leftHand: 0.105,
  rightHand: 0.105,
};

/** In metres. */
export function glyphRadius(look: Look, view: CourtView): number {
  return (view.closeUp && TRUE_RADIUS[look]) || markerRadius(view) * (SHARE_OF_PLAYER[look] ?? 1);
}
