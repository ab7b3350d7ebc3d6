import type { Point } from './diagram.ts';

/** What a shape is painted with. The app's theme gives each a colour. */
export type Ink =
  | 'apron'
  | 'floor'
  | 'insideArc'
  | 'lane'
  | 'courtLine'
  | 'grid'
  | 'rim'
  | 'offence'
  | 'offenceLine'
  | 'onOffence'
  | 'defence'
  | 'onDefence'
  | 'outline'
  | 'ball'
  | 'ballLine'
  | 'seam'
  | 'cone'
  | 'wall'
  | 'shadow'
  | 'body';

/** An SVG path with its paint. The app and the contact sheet draw the same ones. */
export interface Shape {
  d: string;
  fill?: Ink;
  stroke?: Ink;
  width?: number;
  dash?: number[];
  transform?: string;
  opacity?: number;
}

export const toThousandths = (value: number): number => Math.round(value * 1000) / 1000;

export const pair = ({ x, y }: Point): string => `${toThousandths(x)} ${toThousandths(y)}`;

export const polyline = (points: readonly Point[]): string =>
  points.map((point, index) => `${index === 0 ? 'M' : 'L'}${pair(point)}`).join('');

export function circle({ x, y }: Point, radius: number): string {
  const half = `A${pair({ x: radius, y: radius })} 0 1 0 `;
  const left = pair({ x: x - radius, y });
  return `M${left}${half}${pair({ x: x + radius, y })}${half}${left}Z`;
}

export const box = (x: number, y: number, width: number, height: number): string =>
  `M${pair({ x, y })}h${width}v${height}h${-width}Z`;
