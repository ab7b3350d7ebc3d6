import type { Point } from '@hoops/core/court/diagram.ts';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { tokenAt } from './placement';

const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const ORIGIN = { x: 0, y: 0 };

interface GlidingProps {
  to: Point;
  /** Where it enters from. */
  from?: Point;
  width: number;
  zoom?: number;
  /** Goes there at once, as when the dragged copy is already on its way. */
  jump?: boolean;
  children: ReactNode;
}

/** A token's box, which slides to its place whenever that changes. */
export function Gliding({ to: { x: toX, y: toY }, from, width, zoom = 1, jump, children }: GlidingProps): ReactElement {
  const x = useSharedValue(from && !jump ? from.x : toX);
  const y = useSharedValue(from && !jump ? from.y : toY);
  useLayoutEffect(() => {
    if (x.get() === toX && y.get() === toY) return;
    x.set(jump ? toX : withTiming(toX, GLIDE));
    y.set(jump ? toY : withTiming(toY, GLIDE));
  }, [x, y, toX, toY, jump]);
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom }],
  }));
  return <Animated.View style={[tokenAt(ORIGIN, width), motion]}>{children}</Animated.View>;
}
