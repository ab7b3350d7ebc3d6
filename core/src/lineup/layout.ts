import type { Point } from '../court/diagram.ts';
import { FLOOR } from '../court/dimensions.ts';
import type { Place } from './lineup.ts';

// The lineup screen is laid out here, from its size alone. A drop is then plain arithmetic, with no measured
// position that scrolling or resizing could leave stale.

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

/** A token's place is the centre of its disc. The name hangs below. */
export const TOKEN = { disc: 50, above: 31, below: 55 };
export const SEAT_HEIGHT = TOKEN.above + TOKEN.below;
export const BENCH_HEADING = 32;

const SEAT_WIDTH = { phone: 72, wide: 96 };
const PROFILE_HEIGHT = { phone: 112, wide: 190 };
const SIDE_PANE = 400;
const BENCH_PADDING = 6;

/** Metres of floor shown, from behind the baseline. Below the least, the top of the key would be cut off. */
const DEPTH = { least: 11.5, good: 13.2, picture: 14.6, most: 15.9 };

/** Metres from the floor's top left corner, PG to C. Seen from the point guard, the wings and posts face the basket. */
const SPOTS: Point[] = [
  { x: 8.5, y: 10.9 },
  { x: 14.3, y: 7.9 },
  { x: 2.7, y: 7.9 },
  { x: 4.9, y: 2.9 },
  { x: 12.1, y: 2.9 },
];

export interface Seating {
  /** The part of the bench that scrolls. */
  view: Box;
  scrollsSideways: boolean;
  scrolls: boolean;
  content: Size;
  seatWidth: number;
  /** Within the content. */
  seats: Point[];
}

export interface BoardLayout {
  profile: Box;
  court: Box;
  bench: Box;
  spots: Point[];
  wide: boolean;
}

/** How much larger than on the bench a token is drawn on this court. */
export function zoomOn(court: Size): number {
  return court.width >= 520 ? 1.3 : 1;
}

/** A court on its own, for looking at. */
export function pictureCourt(width: number): Box {
  return { x: 0, y: 0, width, height: (DEPTH.picture * width) / FLOOR.width };
}

/** On a short court the rows keep a token's height apart, and stay inside. */
export function spotsOn(court: Box): Point[] {
  const scale = court.width / FLOOR.width;
  const lowest = court.height - TOKEN.below * zoomOn(court);
  const highestWing = Math.min(lowest, (SPOTS[1]?.y ?? 0) * scale);
  return SPOTS.map(({ x, y }, spot) => ({
    x: court.x + x * scale,
    y: court.y + Math.max(TOKEN.above, Math.min(y * scale, spot > 2 ? highestWing - SEAT_HEIGHT : lowest)),
  }));
}

function stacked({ width, height }: Size): Omit<BoardLayout, 'spots'> {
  const gap = 8;
  const scale = width / FLOOR.width;
  const free = height - PROFILE_HEIGHT.phone - BENCH_HEADING - BENCH_PADDING - 2 * gap;
  const rows = Math.max(1, Math.min(3, Math.floor((free - DEPTH.good * scale) / SEAT_HEIGHT)));
  const courtHeight = Math.min(DEPTH.most * scale, free - rows * SEAT_HEIGHT);
  const courtWidth = Math.min(width, (courtHeight / DEPTH.least) * FLOOR.width);
  const court = { x: (width - courtWidth) / 2, y: PROFILE_HEIGHT.phone + gap, width: courtWidth, height: courtHeight };
  const benchTop = court.y + court.height + gap;
  return {
    profile: { x: 0, y: 0, width, height: PROFILE_HEIGHT.phone },
    court,
    bench: { x: 0, y: benchTop, width, height: height - benchTop },
    wide: false,
  };
}

function sideBySide({ width, height }: Size): Omit<BoardLayout, 'spots'> {
  const gap = 16;
  const pane = Math.min(SIDE_PANE, Math.max(280, width * 0.34));
  const courtWidth = Math.min(width - pane - gap, (height / DEPTH.least) * FLOOR.width);
  const courtHeight = Math.min(height, (DEPTH.most * courtWidth) / FLOOR.width);
  const side = { x: courtWidth + gap, width: width - courtWidth - gap };
  const benchTop = PROFILE_HEIGHT.wide + gap;
  return {
    profile: { ...side, y: 0, height: PROFILE_HEIGHT.wide },
    court: { x: 0, y: 0, width: courtWidth, height: courtHeight },
    bench: { ...side, y: benchTop, height: height - benchTop },
    wide: true,
  };
}

export function layOutBoard(size: Size): BoardLayout {
  const boxes = size.width >= 720 ? sideBySide(size) : stacked(size);
  return { ...boxes, spots: spotsOn(boxes.court) };
}

/** The bench always scrolls across the way to the court, so the direction of a swipe tells a scroll from a drag. */
export function seatBench({ bench, wide }: BoardLayout, players: number): Seating {
  const view = { ...bench, y: bench.y + BENCH_HEADING, height: bench.height - BENCH_HEADING - BENCH_PADDING };
  const room = view.width - 2 * BENCH_PADDING;
  const across = Math.max(1, Math.floor(room / SEAT_WIDTH[wide ? 'wide' : 'phone'] + 0.2));
  const down = Math.max(1, Math.floor(view.height / SEAT_HEIGHT));
  const scrolls = players > across * down;
  const sideways = scrolls && !wide;
  // Half a token at the edge shows that there is more.
  const seatWidth = sideways ? room / (Math.round(room / SEAT_WIDTH.phone - 0.5) + 0.5) : room / across;
  const seats = Array.from({ length: players }, (_, index) => {
    const [column, row] = sideways
      ? [Math.floor(index / down), index % down]
      : [index % across, Math.floor(index / across)];
    return { x: BENCH_PADDING + (column + 0.5) * seatWidth, y: row * SEAT_HEIGHT + TOKEN.above };
  });
  const content = sideways
    ? { width: Math.ceil(players / down) * seatWidth + 2 * BENCH_PADDING, height: view.height }
    : { width: view.width, height: Math.ceil(players / across) * SEAT_HEIGHT };
  return { view, scrollsSideways: !wide, scrolls, content, seatWidth, seats };
}

export function contains(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** Where a token let go at a point would land. Anywhere on the court counts for the nearest spot. */
export function placeAt({ court, bench, spots }: BoardLayout, point: Point): Place | null {
  'worklet';
  if (contains(bench, point)) return 'bench';
  if (!contains(court, point)) return null;
  const distances = spots.map(({ x, y }) => Math.hypot(x - point.x, y - point.y));
  return distances.indexOf(Math.min(...distances));
}
