import { AccessibilityInfo } from 'react-native';
import { observable } from '@/observable';
import { useObserved } from './useObserved';

const reducedMotion = observable(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

/** For parts that animate without Reanimated, which has its own. */
export function useReducedMotion(): boolean {
  return useObserved(reducedMotion);
}
