import { drawStroke } from '../../src/board/draw.ts';
import { frameInMetres, markerIn } from '../../src/court/frames.ts';
import { spot } from '../../src/court/spots.ts';

export const placeOf = (frames, at, id) => markerIn(frameInMetres(frames[at]), id);

export const actionsOf = (frames) =>
  frames
    .slice(0, -1)
    .map(({ lines }) => lines.map(({ from, kind, to }) => `${from} ${kind}${typeof to === 'string' ? ` ${to}` : ''}`));

/** Draws as a coach does: from where the player has got to, through places or other markers. */
export function sketch(frames) {
  const board = {
    frames,
    at: 0,
    draw(actor, targets, { tool = 'auto', carriesOn = true } = {}) {
      const pointOf = (target) =>
        /^O\d$/.test(target)
          ? placeOf(board.frames, board.at + 1, target)
          : /^X\d$/.test(target)
            ? placeOf(board.frames, board.at, target)
            : spot(target);
      const start = placeOf(board.frames, board.at + Number(carriesOn), actor);
      const points = [start, ...[targets].flat().map(pointOf)];
      const drawn = drawStroke(board.frames, board.at, { tool, actor, carriesOn, points, reach: 1.3 });
      return Object.assign(board, drawn);
    },
  };
  return board;
}
