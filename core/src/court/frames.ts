import type { DiagramFrame, DiagramLine, Hand, Marker, MarkerShape, Point } from './diagram.ts';
import { fromMetres, toMetres } from './dimensions.ts';

export const isBall = (marker: Marker): boolean => marker.role === 'ball';
export const isFoot = (marker: Marker): boolean => marker.shape === 'leftFoot' || marker.shape === 'rightFoot';
/** A player or a player's foot: whatever moves under its own power. */
export const isMover = (marker: Marker): boolean => marker.role !== 'ball' && marker.role !== 'cone';
export const isPlayer = (marker: Marker): boolean => isMover(marker) && !isFoot(marker);
export const isDefender = (marker: Marker): boolean => marker.role.startsWith('X');

/** A close-up shows one player's feet and ball at their true size. */
export const isCloseUp = (frame: DiagramFrame): boolean => frame.markers.some(isFoot);

/** The ball travels the line and the player does not. A dribble that names its bounce is one of these. */
export const isFlight = ({ kind, off }: Pick<DiagramLine, 'kind' | 'off'>): boolean =>
  kind === 'pass' || kind === 'shot' || kind === 'handoff' || (kind === 'dribble' && off !== undefined);

export const markerIn = (frame: DiagramFrame, id: string | undefined): Marker | undefined =>
  frame.markers.find((marker) => marker.id === id);

export function mapPoints(frame: DiagramFrame, convert: (point: Point) => Point): DiagramFrame {
  return {
    ...frame,
    markers: frame.markers.map((marker) => ({
      ...marker,
      ...convert(marker),
      ...(marker.end && { end: convert(marker.end) }),
    })),
    lines: frame.lines.map((line) => ({
      ...line,
      to: typeof line.to === 'string' ? line.to : convert(line.to),
      ...(line.via && { via: line.via.map(convert) }),
      ...(line.off && { off: convert(line.off) }),
    })),
  };
}

/** Stored points are stretched along the court, so distances and curves are worked out in metres. */
export const frameInMetres = (frame: DiagramFrame): DiagramFrame => mapPoints(frame, toMetres);

/** Back to the stored form. Four decimals are 3 mm. */
export const frameFromMetres = (frame: DiagramFrame): DiagramFrame =>
  mapPoints(frame, (metres) => {
    const { x, y } = fromMetres(metres);
    return { x: Math.round(x * 1e4) / 1e4, y: Math.round(y * 1e4) / 1e4 };
  });

const OTHER_HAND: Record<Hand, Hand> = { left: 'right', right: 'left', both: 'both' };
const OTHER_SHAPE: Partial<Record<MarkerShape, MarkerShape>> = { leftFoot: 'rightFoot', rightFoot: 'leftFoot' };

/** The same diagram on the other side of the floor, with hands and feet swapped. */
export function mirrorFrames(frames: readonly DiagramFrame[]): DiagramFrame[] {
  return frames.map((frame) => {
    const flipped = mapPoints(frame, ({ x, y }) => ({ x: 1 - x, y }));
    const markers = flipped.markers.map((marker) => ({
      ...marker,
      ...(marker.hand && { hand: OTHER_HAND[marker.hand] }),
      ...(marker.shape && { shape: OTHER_SHAPE[marker.shape] ?? marker.shape }),
      ...(marker.angle && { angle: -marker.angle }),
    }));
    return { ...flipped, markers };
  });
}
