import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo, type SharedValue } from 'react-native-reanimated';

/** How long the last picture stays before a loop starts again. */
const LOOP_REST_MS = 1000;
/** After a stall or a spell in the background, the motion goes on from where it was. */
const LONGEST_TICK_MS = 100;

export interface ClockRun {
  running: boolean;
  speed: number;
  /** The time at which it stops, or rests and starts again. */
  until: number;
  loops: boolean;
}

/**
 * The time in a diagram, in milliseconds. It counts frames, not `withTiming`, which reduced motion would freeze even
 * for someone who pressed play.
 */
export function useClock({ running, speed, until, loops }: ClockRun): SharedValue<number> {
  const time = useSharedValue(0);
  const rested = useSharedValue(0);

  const tick = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsed = Math.min(timeSincePreviousFrame ?? 0, LONGEST_TICK_MS);
      if (time.get() < until) {
        time.set(Math.min(until, time.get() + elapsed * speed));
        rested.set(0);
      } else if (loops) {
        rested.set(rested.get() + elapsed);
        if (rested.get() >= LOOP_REST_MS) time.set(0);
      }
    },
    [time, rested, speed, until, loops],
  );
  const frames = useFrameCallback(tick, false);
  useEffect(() => frames.setActive(running), [frames, running]);
  return time;
}
