import type { DiagramLine, Hand, LineStyle } from '../../court/diagram.ts';
import { pointOf } from '../../court/geometry.ts';
import { spot, toward, type Place } from '../../court/spots.ts';
import type { Player } from './onCourt.ts';
import { markerOf, type Action } from './scene.ts';

export type Gait = Extract<LineStyle, 'walk' | 'jog' | 'sprint' | 'slide' | 'backpedal'>;

export interface Route {
  /** Places that the curve passes through. */
  via?: Place[];
}

/** Without a destination the player ends where they began. */
function move(who: Player, to: Place | undefined, line: Omit<DiagramLine, 'from' | 'to'>, route: Route = {}): Action {
  return (scene) => {
    const player = markerOf(scene, who);
    const arrival = pointOf(to ? spot(to) : player);
    scene.lines.push({ from: who, to: arrival, ...line, ...(route.via && { via: route.via.map(spot) }) });
    Object.assign(player, arrival);
  };
}

const run =
  (style?: Gait) =>
  (who: Player, to: Place, route?: Route): Action =>
    move(who, to, { kind: 'cut', ...(style && { style }) }, route);

export const cut = run();
export const walk = run('walk');
export const jog = run('jog');
export const sprint = run('sprint');
export const slide = run('slide');
export const backpedal = run('backpedal');

export const screen = (who: Player, at: Place, route?: Route): Action => move(who, at, { kind: 'screen' }, route);

/** Straight up, or in `times` bounds to a place. */
export const jump = (who: Player, { to, times }: { to?: Place; times?: number } = {}): Action =>
  move(who, to, { kind: 'cut', style: 'jump', ...(times && { times }) });

/** A pivot on the spot, or a spin that ends at a place close by. */
export const turn = (who: Player, to?: Place): Action => move(who, to, { kind: 'cut', style: 'turn' });

/** A step toward a place and back. */
export const jab =
  (who: Player, at: Place): Action =>
  (scene) =>
    move(who, undefined, { kind: 'cut', style: 'fake' }, { via: [toward(markerOf(scene, who), at, 1)] })(scene);

export const shotFake = (who: Player): Action => move(who, undefined, { kind: 'cut', style: 'fake' });

/** Down and up again: a squat, a dip or a touch of the floor. */
export const crouch = (who: Player): Action => move(who, undefined, { kind: 'cut', style: 'low' });

/** Alone it is a crossover on the spot. */
export const switchTo =
  (who: Player, hand: Hand): Action =>
  (scene) => {
    const ball = scene.markers.find((marker) => marker.holder === who);
    if (ball) ball.hand = hand;
  };

/** Without a destination the player dribbles on the spot. */
export const dribble =
  (who: Player, to?: Place, { hand, gait, ...route }: Route & { hand?: Hand; gait?: Gait } = {}): Action =>
  (scene) => {
    move(who, to, { kind: 'dribble', ...(gait && { style: gait }) }, route)(scene);
    if (hand) switchTo(who, hand)(scene);
  };
