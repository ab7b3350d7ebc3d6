import sharp from 'sharp';
import { PALETTES } from '../frontend/src/theme/palette.ts';

const { blue, onBlue } = PALETTES.light;

const HEXAGON = [0, 1, 2, 3, 4, 5]
  .map((corner) => `${46 * Math.sin((corner * Math.PI) / 3)},${46 * Math.cos((corner * Math.PI) / 3)}`)
  .join(' ');

/** A ball inside the rating card's hexagon. `fills` is its share of the picture's width. */
function mark(fills: number, ink: string, ground = 'none'): Buffer {
  const half = 50 / fills;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">
    <mask id="seams"><circle r="28" fill="white"/>
      <path d="M0-30V30M-30 0H30M-22-22A29 29 0 0 1-22 22M22-22A29 29 0 0 0 22 22" transform="rotate(30)" fill="none" stroke="black" stroke-width="3"/>
    </mask>
    <circle r="${2 * half}" fill="${ground}"/>
    <polygon points="${HEXAGON}" fill="none" stroke="${ink}" stroke-width="7" stroke-linejoin="round"/>
    <circle r="28" fill="${ink}" mask="url(#seams)"/>
  </svg>`);
}

const PICTURES: [file: string, size: number, svg: Buffer][] = [
  ['assets/icons/icon', 1024, mark(0.72, onBlue, blue)],
  // Android crops an adaptive icon to its middle two thirds.
  ['assets/icons/adaptive', 1024, mark(0.5, onBlue)],
  ['assets/icons/splash', 512, mark(1, blue)],
  ['assets/icons/notification', 96, mark(1, onBlue)],
  ['public/icons/192', 192, mark(0.72, onBlue, blue)],
  ['public/icons/512', 512, mark(0.72, onBlue, blue)],
];

for (const [file, size, svg] of PICTURES) await sharp(svg).resize(size).png().toFile(`frontend/${file}.png`);
