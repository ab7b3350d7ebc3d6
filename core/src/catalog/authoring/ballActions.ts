import minBy from 'lodash/minBy.js';
import type { DiagramLine, Hand, LineStyle, Marker, Point } from '../../court/diagram.ts';
import { isBall } from '../../court/frames.ts';
import { distance, heading, mixPoints, pointOf, stepFrom } from '../../court/geometry.ts';
import { far, nearestRim, spot, SPOTS, type Place } from '../../court/spots.ts';
import type { Player } from './onCourt.ts';
import { cut, dribble, type Route } from './playerActions.ts';
import { ballId, markerOf, together, type Action, type Scene } from './scene.ts';

export interface WhichBall {
  /** The ball's number in the set-up. Needed only where a player has two. */
  ball?: number;
}

interface PassOptions extends WhichBall {
  /** A chest pass if left out. */
  style?: Extract<LineStyle, 'bounce' | 'lob' | 'roll'>;
}

/** Adds a ball's line and leaves the ball at its end. A throw with no ball stays in, for the catalogue's test to name. */
export function throwBall(scene: Scene, line: DiagramLine, { ball: number }: WhichBall, after: Partial<Marker>): void {
  const balls = scene.markers.filter(isBall);
  const ball = number ? markerOf(scene, ballId(number)) : balls.find((marker) => marker.holder === line.from);
  scene.lines.push({ ...line, ...(ball && balls.length > 1 && { ball: ball.id }) });
  if (!ball) return;
  delete ball.holder;
  delete ball.hand;
  Object.assign(ball, after);
}

export const pass =
  (from: Player, to: Player, { style, ...which }: PassOptions = {}): Action =>
  (scene) =>
    throwBall(scene, { from, to, kind: 'pass', ...(style && { style }) }, which, { holder: to });

export const handoff =
  (from: Player, to: Player): Action =>
  (scene) =>
    throwBall(scene, { from, to, kind: 'handoff' }, {}, { holder: to });

/** Throws or rolls the ball to a place, where it lies until someone collects it. */
export const passTo =
  (from: Player, place: Place, { style, ...which }: PassOptions = {}): Action =>
  (scene) =>
    throwBall(scene, { from, to: spot(place), kind: 'pass', ...(style && { style }) }, which, spot(place));

/** Spins the ball out, runs after it and catches it at a place. */
export const selfToss =
  (who: Player, to: Place, { style = 'bounce', via }: Route & Pick<PassOptions, 'style'> = {}): Action =>
  (scene) => {
    const from = pointOf(markerOf(scene, who));
    // The ball's line bows away from the runner's, so that both can be read.
    const bow = stepFrom(mixPoints(from, spot(to), 0.5), heading(from, spot(to)), 0, from.x < SPOTS.rim.x ? 0.8 : -0.8);
    throwBall(scene, { from: who, to: who, kind: 'pass', style, via: [bow] }, {}, { holder: who });
    cut(who, to, { via })(scene);
  };

interface WallPassOptions extends PassOptions {
  /** Where it hits the wall. Half way between thrower and catch if left out. */
  target?: Place;
  /** Where the thrower moves to catch it. */
  catchAt?: Place;
  /** How the thrower gets there. */
  by?: typeof cut;
  /** Another player who catches it. */
  to?: Player;
  hand?: Hand;
}

export const wallPass =
  (who: Player, { target, catchAt, by = cut, to = who, style, hand, ...which }: WallPassOptions = {}): Action =>
  (scene) => {
    const middle = mixPoints(markerOf(scene, who), catchAt ? spot(catchAt) : markerOf(scene, to), 0.5);
    const off = { x: (target ? spot(target) : middle).x, y: markerOf(scene, 'wall').y };
    const line: DiagramLine = { from: who, to, kind: 'pass', off, ...(style && { style }) };
    throwBall(scene, line, which, { holder: to, ...(hand && { hand }) });
    if (catchAt) by(to, catchAt)(scene);
  };

/** The place on the nearest backboard that is on the player's side. */
function boardFor(player: Point): Point {
  const boards = [SPOTS.leftBoard, SPOTS.rightBoard, far('leftBoard'), far('rightBoard')];
  return minBy(boards, (board) => distance(board, player))!;
}

/** Throws the ball off the backboard, for the thrower or another player to catch. */
export const offTheBoard =
  (who: Player, to: Player = who): Action =>
  (scene) => {
    const off = boardFor(markerOf(scene, who));
    throwBall(scene, { from: who, to, kind: 'pass', style: 'lob', off }, {}, { holder: to });
  };

/** At the nearest basket. The ball stays there until someone rebounds it. */
export const shoot =
  (who: Player, { bank, ...which }: WhichBall & { bank?: boolean } = {}): Action =>
  (scene) => {
    const shooter = markerOf(scene, who);
    const rim = nearestRim(shooter);
    throwBall(scene, { from: who, to: rim, kind: 'shot', ...(bank && { off: boardFor(shooter) }) }, which, rim);
  };

/** Dribbles to a place beside the basket and lays the ball in off the board. */
export const layUp = (who: Player, from: Place, options: Route & { hand?: Hand } = {}): Action =>
  together(dribble(who, from, options), shoot(who, { bank: true }));

/** Takes the nearest loose ball, after running to a place if one is given. */
export const rebound =
  (who: Player, at?: Place, route?: Route): Action =>
  (scene) => {
    if (at) cut(who, at, route)(scene);
    const player = markerOf(scene, who);
    const loose = scene.markers.filter((marker) => isBall(marker) && !marker.holder);
    const ball = minBy(loose, (marker) => distance(marker, player));
    if (!ball) throw new Error(`There is no loose ball for ${who} to take.`);
    ball.holder = who;
  };
