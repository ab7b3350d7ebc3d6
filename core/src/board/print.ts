import escape from 'lodash/escape.js';
import partition from 'lodash/partition.js';
import type { Marker } from '../court/diagram.ts';
import { floorShapes } from '../court/floor.ts';
import { isDefender } from '../court/frames.ts';
import { glyphRadius, GLYPHS, labelOf, lookOf } from '../court/glyphs.ts';
import { shapesOf } from '../court/layers.ts';
import type { Ink, Shape } from '../court/shapes.ts';
import type { CourtView } from '../court/view.ts';
import type { Frames } from './frames.ts';
import { ARRIVAL_OPACITY, BOARD_VIEWS, DEFENDER_LOOK, extentOf, pictureOf } from './picture.ts';

export interface Printout {
  name: string;
  teamName: string;
  language: string;
  frames: Frames;
  /** One for each frame. */
  captions: string[];
  inks: Record<Ink, string>;
}

/** Browsers round type sizes, so a label is set large and scaled down. */
const LABEL_TYPE_SIZE = 20;

const STYLE = `
@page { margin: 14mm }
body { margin: 0; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #0F172A }
h1 { margin: 0 0 5mm; font-size: 20pt; font-weight: 900; overflow-wrap: anywhere }
p { margin: 0; font-size: 8pt; font-weight: 800; letter-spacing: 1pt; text-transform: uppercase; color: #475569 }
b { float: left; min-width: 5mm; margin-right: 1.5mm; border: 1pt solid; border-radius: 1.5mm; font-size: 8pt; text-align: center }
figure { display: inline-block; box-sizing: border-box; width: 33.3%; margin: 0; padding: 0 3mm 5mm 0; vertical-align: top; break-inside: avoid }
svg { display: block; width: 100%; margin-bottom: 1.5mm; border-radius: 2mm; stroke-linecap: round; stroke-linejoin: round }
figcaption { white-space: pre-wrap; overflow-wrap: anywhere }`;

function frameMarkup({ frames, inks }: Printout, at: number, view: CourtView): string {
  const paint = (ink?: Ink): string => (ink ? inks[ink] : 'none');
  const path = ({ d, fill, stroke, width = 0, dash }: Shape): string =>
    `<path d="${d}" fill="${paint(fill)}" stroke="${paint(stroke)}" stroke-width="${width}" stroke-dasharray="${dash ?? 'none'}"/>`;

  function glyph(marker: Marker, { opacity = 1, size = 1 } = {}): string {
    const look = lookOf(marker);
    if (!look) return '';
    const { shapes, label } = GLYPHS[look];
    const text =
      label &&
      `<text transform="scale(${label.size / LABEL_TYPE_SIZE})" dy=".36em" font-size="${LABEL_TYPE_SIZE}" font-weight="bold" text-anchor="middle" fill="${paint(label.ink)}">${labelOf(look, marker.role)}</text>`;
    return `<g opacity="${opacity}" transform="translate(${marker.x} ${marker.y}) scale(${glyphRadius(look, view) * size})">${shapes.map(path).join('')}${text ?? ''}</g>`;
  }

  const { markers, arrivals, strokes } = pictureOf(frames, at, view);
  const [defenders, others] = partition(markers, isDefender);
  const layers = [
    ...floorShapes(view).map(path),
    ...defenders.map((marker) => glyph(marker, DEFENDER_LOOK)),
    ...strokes.flatMap(shapesOf).map(path),
    ...arrivals.map((marker) => glyph(marker, { opacity: ARRIVAL_OPACITY })),
    ...others.map((marker) => glyph(marker)),
  ];
  return `<svg viewBox="${view.x} ${view.y} ${view.width} ${view.height}">${layers.join('')}</svg>`;
}

/** A page of the play's frames. What a coach typed is escaped, and the page may load and run nothing. */
export function printableSheet(printout: Printout): string {
  const { name, teamName, language, frames, captions } = printout;
  const view = BOARD_VIEWS[extentOf(frames)];
  const figures = captions.map(
    (caption, at) =>
      `<figure>${frameMarkup(printout, at, view)}<b>${at + 1}</b><figcaption>${escape(caption)}</figcaption></figure>`,
  );
  return `<!doctype html><html lang="${escape(language)}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escape(name)}</title><style>${STYLE}</style></head>
<body><p>${escape(teamName)}</p><h1>${escape(name)}</h1>${figures.join('')}</body></html>`;
}
