import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import type { Point } from '../court/diagram.ts';
import { distance } from '../court/geometry.ts';
import { curvedPath, distanceToPath, straightPath } from '../court/path.ts';
import type { CourtView } from '../court/view.ts';
import { editBoard, pageOf, selectLine, showFrame, type Board, type Remark } from './board.ts';
import { moveBy, nearest } from './cast.ts';
import { drawStroke } from './draw.ts';
import type { Grip } from './grip.ts';
import { bendLine, deleteLines, endOfLine, moveLineEnd, sceneAt } from './lines.ts';
import { placeMarker, releaseMarker } from './markers.ts';
import { middleOf, pictureOf, type Picture } from './picture.ts';

/** One finger, from touching the court to leaving it. In metres. */
export interface Touch {
  grip?: Grip;
  points: Point[];
  /** How far from a marker still counts as on it. */
  reach: number;
}

const TAP_SHARE_OF_REACH = 0.35;
const ERASER_SHARE_OF_REACH = 0.45;

export const isTap = ({ points, reach }: Touch): boolean =>
  points.every((point) => distance(point, points[0]!) <= reach * TAP_SHARE_OF_REACH);

/** Where a dragged thing is. It keeps its distance from the finger, so it does not jump when it is picked up. */
export function draggedTo({ grip, points }: Touch): Point {
  const [first, last] = [points[0]!, points.at(-1)!];
  return grip ? { x: grip.x + last.x - first.x, y: grip.y + last.y - first.y } : last;
}

/** The line to show under a finger that is still down. */
export function trailOf(board: Board, touch: Touch): readonly Point[] {
  const { grip, points } = touch;
  if (!grip) return board.tool === 'erase' ? points : [];
  if (grip.kind !== 'bend' && grip.kind !== 'end') return board.tool === 'move' ? [] : [grip, ...points.slice(1)];
  const { frames, at } = pageOf(board);
  const scene = sceneAt(frames, at);
  const line = scene.frame.lines[board.selected ?? -1];
  if (!line) return [];
  const knots = [scene.frame.markers.find(({ id }) => id === line.from)!, ...(line.via ?? []), endOfLine(scene, line)];
  if (grip.kind === 'end') knots.splice(-1, 1, draggedTo(touch));
  else knots.splice(grip.bend + 1, line.via?.length ? 1 : 0, draggedTo(touch));
  return curvedPath(knots).points;
}

function gapsTo(picture: Picture, points: readonly Point[]): number[] {
  const path = straightPath(points);
  return picture.strokes.map((stroke) =>
    [middleOf(picture, stroke), ...stroke.points].reduce(
      (least, point) => Math.min(least, distanceToPath(path, point)),
      Infinity,
    ),
  );
}

function lineUnder(picture: Picture, { points, reach }: Touch): number | undefined {
  const gaps = gapsTo(picture, points.slice(0, 1));
  return minBy(
    range(gaps.length).filter((index) => gaps[index]! <= reach),
    (index) => gaps[index],
  );
}

function erase(board: Board, picture: Picture, touch: Touch): Board {
  const tapped = isTap(touch) ? lineUnder(picture, touch) : undefined;
  const crossed = isTap(touch) ? [] : gapsTo(picture, touch.points);
  const lines = range(picture.strokes.length).filter(
    (index) => index === tapped || (crossed[index] ?? Infinity) <= touch.reach * ERASER_SHARE_OF_REACH,
  );
  if (lines.length > 0) return editBoard(board, (frames, at) => deleteLines(frames, at, lines));
  const marker = isTap(touch) && nearest(picture.markers, touch.points[0]!, touch.reach);
  return marker ? editBoard(board, (frames, at) => releaseMarker(frames, at, marker.id)) : board;
}

/** A tap selects a line, also one of the faint ones from the frame before. */
function select(board: Board, view: CourtView, touch: Touch): Board {
  const { frames, at } = pageOf(board);
  const here = lineUnder(pictureOf(frames, at, view), touch);
  if (here !== undefined || at === 0 || touch.grip || board.selected !== undefined) return selectLine(board, here);
  const before = lineUnder(pictureOf(frames, at - 1, view), touch);
  return selectLine(before === undefined ? board : showFrame(board, at - 1), before);
}

const remark = (board: Board, said: Remark): Board => ({ ...selectLine(board), remark: said });

/** What a finished gesture does to the board. */
export function applyTouch(board: Board, view: CourtView, touch: Touch): Board {
  const { grip, points, reach } = touch;
  const { tool, selected: index = -1 } = board;
  const { frames, at } = pageOf(board);
  const to = draggedTo(touch);

  if (grip?.kind === 'bend' || grip?.kind === 'end') {
    if (isTap(touch)) return board;
    const address = { at, index };
    const reshaped =
      grip.kind === 'end' ? moveLineEnd(frames, address, to, reach) : bendLine(frames, address, grip.bend, to);
    return editBoard(board, () => reshaped, { selected: index });
  }
  if (tool === 'erase') return erase(board, pictureOf(frames, at, view), touch);
  if (isTap(touch)) return select(board, view, touch);
  if (!grip) return remark(board, 'startOnPlayer');

  const carriesOn = grip.kind === 'arrival';
  const actor = grip.marker.id;
  if (tool === 'move') {
    const own = frames[at]!.lines.findIndex((line) => line === moveBy(frames[at]!, actor));
    return editBoard(board, () =>
      carriesOn ? moveLineEnd(frames, { at, index: own }, to, reach) : placeMarker(frames, at, actor, to),
    );
  }
  const drawn = drawStroke(frames, at, { tool, actor, carriesOn, points, reach });
  if ('refusal' in drawn) return remark(board, drawn.refusal);
  return editBoard(board, () => drawn.frames, { at: drawn.at, drew: drawn.line });
}
