// Each line that ends in "crashes" would crash a phone. No other line may be reported.
import clamp from 'lodash/clamp.js';
import { useCallback } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Counter, plain, plain as renamed, safe } from './helpers.ts';

export function early(value: number) {
  'worklet';
  return late(value); // crashes
}

function late(value: number) {
  'worklet';
  return plain(value); // crashes
}

export function usePlanted(onDone: () => void) {
  const x = useSharedValue(0);
  useAnimatedStyle(() => ({ opacity: plain(x.get()) })); // crashes
  useAnimatedStyle(() => ({ opacity: renamed(x.get()) })); // crashes
  useAnimatedStyle(() => ({ opacity: clamp(x.get(), 0, 1) })); // crashes
  useAnimatedStyle(() => ({ opacity: [1].map(plain)[0] })); // crashes
  useAnimatedStyle(() => ({ opacity: Number(new Counter()) })); // crashes
  const tick = useCallback(() => x.set(1), [x]);
  useFrameCallback(tick); // crashes
  const finish = () => withTiming(1, {}, () => onDone()); // crashes
  const pan = Gesture.Pan().onEnd(() => onDone()); // crashes

  useAnimatedStyle(() => {
    const half = (value: number) => value / 2;
    return { opacity: Math.min(safe(x.get()), half(interpolate(x.get(), [0, 1], [0, 1])), ...[1].map(safe)) };
  });
  const scheduled = Gesture.Tap().onEnd(() => scheduleOnRN(onDone));
  const onJavaScriptThread = Gesture.Tap()
    .onEnd(() => onDone())
    .runOnJS(true);
  return [finish, pan, scheduled, onJavaScriptThread, plain(1)];
}
