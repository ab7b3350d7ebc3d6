/** Each of these takes the end times of a timeline's steps. A step owns its last moment, so a pause there shows it done. */
export function stepAt(ends: readonly number[], time: number): number {
  'worklet';
  let step = 0;
  while (step < ends.length - 1 && time > ends[step]!) step++;
  return step;
}

/** What "next step" plays: the rest of this step, the whole of the next, or after the last one the first. */
export function stretchAhead(ends: readonly number[], time: number): { from: number; to: number } {
  const to = ends.find((end) => end > time);
  return to === undefined ? { from: 0, to: ends[0]! } : { from: time, to };
}

/** Where "previous step" goes: the last boundary before the time. */
export function boundaryBefore(ends: readonly number[], time: number): number {
  return ends.filter((end) => end < time).at(-1) ?? 0;
}
