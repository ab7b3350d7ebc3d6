import groupBy from 'lodash/groupBy.js';
import { mix } from './geometry.ts';
import type { Mark } from './notation.ts';
import { pair, type Shape } from './shapes.ts';
import type { Stroke } from './strokes.ts';
import type { TimelineStep } from './timeline.ts';

/** Part of a path that is drawn from `start` to `end` and stays until `until`. */
export interface Piece {
  d: string;
  /** The lengths of `d` at which it can be cut short. */
  cuts: number[];
  start: number;
  end: number;
  until: number;
}

/** Everything of one paint is one SVG path, so a frame of the animation changes only a few attributes. */
export interface Layer {
  paint: Omit<Shape, 'd'>;
  pieces: Piece[];
}

/** A step's lines outlast it by this much, until the faded copy has taken over. */
const LINGER_MS = 150;

const paintKey = ({ fill, stroke, width, dash }: Shape): string => [fill, stroke, width, dash].join();

export const shapesOf = ({ body, marks }: Pick<Stroke, 'body' | 'marks'>): Mark[] =>
  body.d ? [body, ...marks] : marks;

export function mergeShapes(shapes: readonly Shape[]): Shape[] {
  return Object.values(groupBy(shapes, paintKey)).map((alike) => ({
    ...alike[0]!,
    d: alike.map(({ d }) => d).join(''),
  }));
}

export function layersOf(strokes: readonly Stroke[], steps: readonly TimelineStep[]): Layer[] {
  const parts = strokes.flatMap((stroke) =>
    shapesOf(stroke).map((shape) => {
      const timing = { d: shape.d, end: stroke.end, until: steps[stroke.step]!.end + LINGER_MS };
      if (shape !== stroke.body) {
        const start = mix(stroke.start, stroke.end, shape.at ?? 1);
        return { shape, piece: { ...timing, start, cuts: [shape.d.length] } };
      }
      let length = 0;
      const cuts = stroke.points.map((point) => (length += pair(point).length + 1));
      return { shape, piece: { ...timing, start: stroke.start, cuts } };
    }),
  );
  return Object.values(groupBy(parts, ({ shape }) => paintKey(shape))).map((alike) => {
    const { fill, stroke, width, dash } = alike[0]!.shape;
    return { paint: { fill, stroke, width, dash }, pieces: alike.map(({ piece }) => piece) };
  });
}

/** Draws nothing. An animated path needs some value to replace its last one. */
export const NO_PATH = 'M0 0';

/** A layer's path at a time. */
export function drawnAt(pieces: readonly Piece[], time: number): string {
  'worklet';
  let drawn = '';
  for (let index = 0; index < pieces.length; index++) {
    const { d, cuts, start, end, until } = pieces[index]!;
    if (time < start || time > until) continue;
    drawn += time >= end ? d : d.slice(0, cuts[Math.floor(((time - start) / (end - start)) * (cuts.length - 1))]);
  }
  return drawn || NO_PATH;
}
