import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bounce,
  closeUp,
  cut,
  dribble,
  far,
  handoff,
  pass,
  shoot,
  step,
  together,
} from '../../src/catalog/authoring/index.ts';
import { choreograph } from '../../src/court/choreography.ts';
import { DIAGRAM_LIMITS, findDamage } from '../../src/court/damage.ts';
import { findFaults } from '../../src/court/faults.ts';
import { mirrorFrames } from '../../src/court/frames.ts';
import { thumbnailOf } from '../../src/court/thumbnail.ts';
import { fromPixels, FULL_VIEW, HALF_VIEW, toPixels } from '../../src/court/view.ts';
import { anyDocument, anyPoint, framesOf, play } from './support.ts';

const TWO = { players: { O1: 'top', O2: 'leftCorner' }, balls: ['O1'] };

function changed(change, frames = framesOf(TWO, pass('O1', 'O2'))) {
  change(frames);
  return frames;
}

test.each([
  ['noFrames', (frames) => frames.splice(0)],
  ['tooManyFrames', (frames) => frames.push(...Array(DIAGRAM_LIMITS.frames).fill(frames[1]))],
  ['badFrame', (frames) => (frames[1] = null)],
  ['badTime', (frames) => (frames[0].t = 5000)],
  ['tooLong', (frames) => (frames[1].t = DIAGRAM_LIMITS.durationMs + 1)],
  ['badCaption', (frames) => (frames[0].caption = { en: 'Only English' })],
  ['tooManyMarkers', (frames) => frames[0].markers.push(...Array(40).fill(frames[0].markers[0]))],
  ['badMarker', (frames) => (frames[0].markers[0].role = 'O6')],
  ['repeatedMarker', (frames) => frames[0].markers.push(frames[0].markers[0])],
  ['offTheFloor', (frames) => (frames[0].markers[0].x = NaN)],
  ['offTheFloor', (frames) => (frames[0].lines[0].via = [{ x: 1.01, y: 0 }])],
  ['tooManyLines', (frames) => frames[0].lines.push(...Array(30).fill(frames[0].lines[0]))],
  ['badLine', (frames) => (frames[0].lines[0].kind = 'teleport')],
  ['unknownMarker', (frames) => (frames[0].lines[0].to = 'O3')],
  ['unknownMarker', (frames) => (frames[0].markers[2].holder = 'nobody')],
])('damage: %s', (code, change) => {
  expect(findDamage(changed(change))?.code).toBe(code);
  expect(choreograph(changed(change))).toBeUndefined();
});

test.each([
  ['withoutBall', framesOf(TWO, pass('O2', 'O1'))],
  ['withoutBall', framesOf(TWO, dribble('O2', 'leftWing'))],
  ['travels', framesOf(TWO, cut('O1', 'frontOfRim'))],
  ['twoMoves', framesOf(TWO, together(cut('O2', 'leftWing'), cut('O2', 'leftWing')))],
  ['handoffTooFar', framesOf(TWO, handoff('O1', 'O2'))],
  ['movesWithoutLine', changed((frames) => (frames[1].markers[0].x += 0.05))],
  ['missesLineEnd', changed((frames) => (frames[0].lines[0].to.x += 0.05), framesOf(TWO, cut('O2', 'leftWing')))],
  ['tooFast', changed((frames) => (frames[1].t = 200), framesOf(TWO, cut('O2', 'leftWing')))],
  ['shotMissesRim', changed((frames) => (frames[0].lines[0].to.x += 0.05), framesOf(TWO, shoot('O1')))],
])('fault: %s', (code, frames) => {
  expect(findFaults(frames).map((fault) => fault.code)).toEqual([code]);
});

test('any value at all is refused without a throw', () => {
  fc.assert(
    fc.property(fc.anything(), (value) => choreograph(value) === undefined && thumbnailOf(value) === undefined),
  );
});

test('every undamaged document plays, with finite numbers throughout', () => {
  fc.assert(
    fc.property(anyDocument, (frames) => {
      expect(findDamage(frames)).toBeUndefined();
      const { sprites, strokes, view, timeline } = choreograph(frames);
      const numbers = [
        ...sprites.flatMap(({ x, y, scale, angle }) => [x, y, scale, angle].flat()),
        ...strokes.flatMap(({ start, end }) => [start, end]),
        ...[view.x, view.y, view.width, view.height, timeline.duration],
      ];
      expect(numbers.every(Number.isFinite)).toBe(true);
      expect(JSON.stringify([strokes, thumbnailOf(frames)])).not.toMatch(/NaN|Infinity/);
    }),
    { numRuns: 300 },
  );
});

test('mirroring swaps sides, hands and feet', () => {
  const frames = closeUp({ balls: [{ at: 'frontRight', hand: 'right' }] }, [step('Pound', 'Dribble', bounce())]);
  const [, left, right, ball] = mirrorFrames(frames)[0].markers;
  expect([left.shape, right.shape, ball.hand]).toEqual(['rightFoot', 'leftFoot', 'left']);
  expect(ball.x).toBeLessThan(left.x);
});

test('the view fits the action', () => {
  const viewOf = (to) => play(framesOf({ players: { O1: 'leftElbow' } }, cut('O1', to))).view;
  expect(viewOf('rightBlock').width).toBeLessThan(HALF_VIEW.width);
  expect(viewOf('rightCorner').width).toBe(HALF_VIEW.width);
  expect(viewOf(far('top'))).toEqual(FULL_VIEW);
});

test('pixels and court points convert both ways', () => {
  fc.assert(
    fc.property(anyPoint, (point) => {
      const back = fromPixels(toPixels(point, HALF_VIEW, 350), HALF_VIEW, 350);
      expect(Math.hypot(back.x - point.x, back.y - point.y)).toBeLessThan(1e-9);
    }),
  );
});
