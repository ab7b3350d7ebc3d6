export const plain = (value: number) => value * 2;

export function safe(value: number) {
  'worklet';
  return value * 2;
}

export class Counter {}
