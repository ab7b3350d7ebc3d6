import { SHOULDER } from './handPoses.ts';
import { valueAt, type Sprite } from './sprites.ts';

/** In a close-up, what ties a hand to the player. `side` is -1 on the left. */
export interface Arm {
  body: Sprite;
  hand: Sprite;
  side: number;
}

/** In metres. */
export const ARM_WIDTH = 0.075;
const ELBOW_OUT = 0.09;
const WRIST = 0.07;

export function armsOf(sprites: readonly Sprite[]): Arm[] {
  const body = sprites.find(({ look }) => look === 'body');
  const hands = sprites.filter(({ look }) => look === 'leftHand' || look === 'rightHand');
  return body ? hands.map((hand) => ({ body, hand, side: hand.look === 'leftHand' ? -1 : 1 })) : [];
}

/** A path from each shoulder to its hand, while that hand is in sight. */
export function armsAt(arms: readonly Arm[], time: number): string {
  'worklet';
  let d = '';
  for (let index = 0; index < arms.length; index++) {
    const { body, hand, side } = arms[index]!;
    const reach = valueAt(hand.scale, time);
    if (reach === 0) continue;
    const radians = (valueAt(body.angle, time) * Math.PI) / 180;
    const outX = Math.cos(radians) * side;
    const outY = Math.sin(radians) * side;
    const fromX = valueAt(body.x, time) + outX * SHOULDER;
    const fromY = valueAt(body.y, time) + outY * SHOULDER;
    const toX = valueAt(hand.x, time) - fromX;
    const toY = valueAt(hand.y, time) + WRIST * reach - fromY;
    const bend = [toX / 2 + outX * ELBOW_OUT * reach, toY / 2 + ELBOW_OUT * reach, toX, toY];
    d += `M${fromX.toFixed(3)} ${fromY.toFixed(3)}q${bend.map((number) => number.toFixed(3)).join(' ')}`;
  }
  return d;
}
