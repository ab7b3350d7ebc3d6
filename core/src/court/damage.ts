import { LANGUAGES } from '../player/terms.ts';
import { ANCHORS, HANDS, LINE_KINDS, LINE_STYLES, MARKER_ROLES, MARKER_SHAPES, PACES } from './diagram.ts';

export const DIAGRAM_LIMITS = {
  frames: 120,
  markersPerFrame: 40,
  markerIds: 60,
  linesPerFrame: 30,
  curvePoints: 24,
  idLength: 40,
  captionLength: 280,
  jumpsPerLine: 30,
  durationMs: 600_000,
} as const;

export type DamageCode =
  | 'noFrames'
  | 'tooManyFrames'
  | 'badFrame'
  | 'badTime'
  | 'tooLong'
  | 'badCaption'
  | 'tooManyMarkers'
  | 'badMarker'
  | 'repeatedMarker'
  | 'offTheFloor'
  | 'tooManyLines'
  | 'badLine'
  | 'unknownMarker';

export interface Damage {
  code: DamageCode;
  /** Counted from 0. */
  frame: number;
}

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const isBetween = (value: unknown, low: number, high: number): value is number =>
  typeof value === 'number' && value >= low && value <= high;
const isText = (value: unknown, longest: number): value is string =>
  typeof value === 'string' && value.length <= longest;
const isId = (value: unknown): value is string => isText(value, DIAGRAM_LIMITS.idLength) && value !== '';
const isOnFloor = (point: unknown): boolean => isFields(point) && isBetween(point.x, 0, 1) && isBetween(point.y, 0, 1);
const isOneOf = (value: unknown, choices: readonly unknown[]): boolean => choices.includes(value);
const isUnsetOr = (value: unknown, choices: readonly unknown[]): boolean =>
  value === undefined || isOneOf(value, choices);
const given = (values: unknown[]): unknown[] => values.filter((value) => value !== undefined);

function markerDamage(marker: unknown, ids: Set<unknown>): DamageCode | undefined {
  const wellFormed =
    isFields(marker) &&
    isId(marker.id) &&
    isOneOf(marker.role, MARKER_ROLES) &&
    isUnsetOr(marker.hand, HANDS) &&
    isUnsetOr(marker.shape, MARKER_SHAPES) &&
    isUnsetOr(marker.anchor, ANCHORS) &&
    isUnsetOr(marker.lifted, [true, false]) &&
    isBetween(marker.angle ?? 0, -3600, 3600);
  if (!wellFormed) return 'badMarker';
  if (!given([marker, marker.end]).every(isOnFloor)) return 'offTheFloor';
  return marker.holder === undefined || ids.has(marker.holder) ? undefined : 'unknownMarker';
}

function lineDamage(line: unknown, ids: Set<unknown>): DamageCode | undefined {
  if (!isFields(line) || !isOneOf(line.kind, LINE_KINDS) || !isUnsetOr(line.style, LINE_STYLES)) return 'badLine';
  const { from, to, via = [], off, ball, times = 1 } = line;
  if (!Array.isArray(via) || via.length > DIAGRAM_LIMITS.curvePoints) return 'badLine';
  if (!isBetween(times, 1, DIAGRAM_LIMITS.jumpsPerLine) || !Number.isInteger(times)) return 'badLine';
  const toMarker = typeof to === 'string';
  if (![from, ...given([toMarker ? to : undefined, ball])].every((id) => ids.has(id))) return 'unknownMarker';
  return [...via, ...given([off]), ...(toMarker ? [] : [to])].every(isOnFloor) ? undefined : 'offTheFloor';
}

function isCaption(caption: unknown): boolean {
  const texts = isFields(caption) ? LANGUAGES.map((language) => caption[language]) : given([caption]);
  return texts.every((text) => isText(text, DIAGRAM_LIMITS.captionLength));
}

/** `earliest` is the time of the frame before, and `everyId` gathers the ids of the whole document. */
function frameDamage(frame: unknown, earliest: number, everyId: Set<unknown>): DamageCode | undefined {
  if (!isFields(frame) || !Array.isArray(frame.markers) || !Array.isArray(frame.lines)) return 'badFrame';
  if (!isUnsetOr(frame.pace, PACES) || !isUnsetOr(frame.continues, [true, false])) return 'badFrame';
  if (!isBetween(frame.t, earliest, Infinity)) return 'badTime';
  if (frame.t > DIAGRAM_LIMITS.durationMs) return 'tooLong';
  if (!isCaption(frame.caption)) return 'badCaption';
  if (frame.markers.length > DIAGRAM_LIMITS.markersPerFrame) return 'tooManyMarkers';
  if (frame.lines.length > DIAGRAM_LIMITS.linesPerFrame) return 'tooManyLines';
  const ids = new Set(frame.markers.filter(isFields).map((marker) => marker.id));
  ids.forEach((id) => everyId.add(id));
  if (everyId.size > DIAGRAM_LIMITS.markerIds) return 'tooManyMarkers';
  return [
    ...frame.markers.map((marker) => markerDamage(marker, ids)),
    ids.size < frame.markers.length ? ('repeatedMarker' as const) : undefined,
    ...frame.lines.map((line) => lineDamage(line, ids)),
  ].find(Boolean);
}

/** The first thing that keeps a value from being a playable document. Whether it is sound basketball is `findFaults`. */
export function findDamage(frames: unknown): Damage | undefined {
  if (!Array.isArray(frames) || frames.length === 0) return { code: 'noFrames', frame: 0 };
  if (frames.length > DIAGRAM_LIMITS.frames) return { code: 'tooManyFrames', frame: DIAGRAM_LIMITS.frames };
  const everyId = new Set<unknown>();
  for (const [index, frame] of frames.entries()) {
    const code = frameDamage(frame, frames[index - 1]?.t ?? 0, everyId);
    if (code) return { code, frame: index };
  }
  return undefined;
}
