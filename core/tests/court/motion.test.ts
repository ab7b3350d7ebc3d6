import range from 'lodash/range.js';
import { expect, test } from 'vitest';
import {
  cut,
  dribble,
  near,
  pass,
  rebound,
  screen,
  shoot,
  sprint,
  together,
  walk,
} from '../../src/catalog/authoring/index.ts';
import { fromMetres } from '../../src/court/dimensions.ts';
import { distance } from '../../src/court/geometry.ts';
import { drawnAt, layersOf } from '../../src/court/layers.ts';
import { boundaryBefore, stepAt, stretchAhead } from '../../src/court/playhead.ts';
import { retime } from '../../src/court/schedule.ts';
import { SPOTS } from '../../src/court/spots.ts';
import { markerRadius } from '../../src/court/view.ts';
import { framesOf, play } from './support.ts';

const speedOf = ({ at }, id, time) => distance(at(id, time - 40), at(id, time + 40)) / 0.08;

test('a player follows a curve at an even pace', () => {
  const motion = play(
    framesOf({ players: { O1: 'leftCorner' } }, cut('O1', 'rightCorner', { via: ['leftElbow', 'top'] })),
  );
  const speeds = range(400, motion.duration - 400, 100).map((time) => speedOf(motion, 'O1', time));
  expect(Math.min(...speeds) / Math.max(...speeds)).toBeGreaterThan(0.95);
  expect(
    Math.min(...range(0, motion.duration, 10).map((time) => distance(motion.at('O1', time), SPOTS.leftElbow))),
  ).toBeLessThan(0.05);
});

test('a runner does not stop between two frames', () => {
  const motion = play(framesOf({ players: { O1: 'halfCourt' } }, cut('O1', 'top'), cut('O1', 'frontOfRim')));
  expect(speedOf(motion, 'O1', motion.beats[0].end)).toBeGreaterThan(3.5);
});

test('time follows distance and action', () => {
  const time = (action) => framesOf({ players: { O1: 'top' } }, action).at(-1).t;
  expect(time(cut('O1', 'baseline'))).toBeGreaterThan(time(cut('O1', 'midLane')));
  expect(time(walk('O1', 'midLane'))).toBeGreaterThan(2 * time(sprint('O1', 'midLane')));
});

test('the ball stays with its dribbler along a curve, and bounces', () => {
  const { at, duration, view } = play(
    framesOf({ players: { O1: 'leftWing' }, balls: ['O1'] }, dribble('O1', 'rightBlock', { via: ['top'] })),
  );
  const times = range(0, duration, 20);
  expect(Math.max(...times.map((time) => distance(at('O1', time), at('ball', time))))).toBeLessThan(
    markerRadius(view) * 1.3,
  );
  expect(Math.min(...times.map((time) => at('ball', time).scale))).toBeLessThan(0.8);
});

test('a pass meets a moving receiver at the end of the cut', () => {
  const players = { O1: 'top', O2: 'leftCorner' };
  const { at, duration, view, beats } = play(
    framesOf({ players, balls: ['O1'] }, together(cut('O2', 'rightBlock'), pass('O1', 'O2'))),
  );
  const [flight] = beats[0].flights;
  expect(flight.start).toBeGreaterThan(0);
  expect(flight.end).toBeCloseTo(beats[0].moves[0].end);
  expect(distance(at('ball', flight.start), SPOTS.top)).toBeLessThan(1);
  expect(distance(at('ball', duration), SPOTS.rightBlock)).toBeLessThan(markerRadius(view) * 1.3);
});

test('a shot rises, ends at the rim and comes back on the rebound', () => {
  const { at, beats, duration } = play(
    framesOf({ players: { O1: 'top' }, balls: ['O1'] }, shoot('O1'), rebound('O1', 'leftBlock')),
  );
  expect(at('ball', beats[0].end / 2).scale).toBeGreaterThan(1.6);
  expect(distance(at('ball', beats[0].end), SPOTS.rim)).toBeLessThan(0.2);
  expect(distance(at('ball', duration), SPOTS.leftBlock)).toBeLessThan(0.8);
});

test('a screen is set before the cutter moves', () => {
  const spot = near('leftBlock', { down: 1.4 });
  const { at, beats } = play(
    framesOf({ players: { O2: 'leftBlock', O5: 'leftSlot' } }, together(cut('O2', 'leftWing'), screen('O5', spot))),
  );
  const { end } = beats[0].moves.find(({ marker }) => marker.id === 'O5');
  expect(distance(at('O5', end), spot)).toBeLessThan(0.05);
  expect(distance(at('O2', end), SPOTS.leftBlock)).toBeLessThan(0.05);
});

test('two balls cross, each to its own receiver', () => {
  const players = { O1: 'leftWing', O2: 'rightWing' };
  const { at, duration } = play(
    framesOf({ players, balls: ['O1', 'O2'] }, together(pass('O1', 'O2'), pass('O2', 'O1', { ball: 2 }))),
  );
  expect(distance(at('ball', duration), SPOTS.rightWing)).toBeLessThan(1);
  expect(distance(at('ball2', duration), SPOTS.leftWing)).toBeLessThan(1);
});

const marker = (id, role, spot) => ({ id, role, ...fromMetres(SPOTS[spot]) });
const plainFrame = (t, ball, lines) => ({
  t,
  markers: [marker('a', 'O1', 'top'), marker('b', 'O2', 'leftWing'), marker('ball', 'ball', ball)],
  lines,
});

test('a document with only the required fields plays, the lines of its last frame too', () => {
  const { at, duration, steps } = play([
    plainFrame(0, 'top', [{ from: 'a', to: 'b', kind: 'pass' }]),
    plainFrame(1000, 'leftWing', [{ from: 'b', to: fromMetres(SPOTS.leftBlock), kind: 'dribble' }]),
  ]);
  expect(steps.map(({ start }) => start)).toEqual([0, 1000]);
  expect(distance(at('ball', 1000), SPOTS.leftWing)).toBeLessThan(1);
  expect(distance(at('ball', duration), SPOTS.leftBlock)).toBeLessThan(1);
});

test('retiming keeps the natural times, and a pace stretches them', () => {
  const frames = framesOf({ players: { O1: 'top' } }, cut('O1', 'leftWing'));
  const natural = frames[1].t;
  expect(retime(frames.map((frame) => ({ ...frame, t: 0 })))[1].t).toBeCloseTo(natural, -1);
  expect(retime([{ ...frames[0], pace: 'slow' }, frames[1]])[1].t).toBeCloseTo(natural * 1.5, -1);
});

test('a line is drawn as it happens, and its arrowhead last', () => {
  const { strokes, steps, duration } = play(framesOf({ players: { O1: 'top' } }, cut('O1', 'baseline')));
  const [line, head] = layersOf(strokes, steps).map(({ pieces }) =>
    [0, 0.5, 1].map((share) => drawnAt(pieces, duration * share)),
  );
  expect(line[0]).toBe('M0 0');
  expect(line[2].startsWith(`${line[1]}L`)).toBe(true);
  expect(line[1].length / line[2].length).toBeCloseTo(0.5, 0);
  expect(head.map((d) => d !== 'M0 0')).toEqual([false, false, true]);
});

test('the step buttons move from boundary to boundary', () => {
  const ends = [1000, 2500];
  expect([0, 1000, 1001, 9999].map((time) => stepAt(ends, time))).toEqual([0, 0, 1, 1]);
  expect([400, 1000, 2500].map((time) => stretchAhead(ends, time))).toEqual([
    { from: 400, to: 1000 },
    { from: 1000, to: 2500 },
    { from: 0, to: 1000 },
  ]);
  expect([0, 1000, 1800, 2500].map((time) => boundaryBefore(ends, time))).toEqual([0, 0, 1000, 1000]);
});
