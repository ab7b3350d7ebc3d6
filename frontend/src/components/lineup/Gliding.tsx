import type { Point } from '@hoops/core/court/diagram.ts';
import { useState, type ReactElement, type ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { tokenAt } from './placement';

const GLIDE_MS = 240;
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

/** A token's box, which slides to its place whenever that changes. As a transition, a whole bench costs no script. */
export function Gliding({ to, from, width, zoom = 1, jump, children }: GlidingProps): ReactElement {
  const still = useReducedMotion() || jump;
  const [entrance] = useState(
    () =>
      from &&
      !still && {
        animationName: { from: { transform: [{ translateX: from.x }, { translateY: from.y }, { scale: 1 }] } },
        animationDuration: GLIDE_MS,
        animationTimingFunction: 'ease-out' as const,
      },
  );
  return (
    <Animated.View
      style={{
        ...tokenAt(ORIGIN, width),
        ...entrance,
        transform: [{ translateX: to.x }, { translateY: to.y }, { scale: zoom }],
        transitionProperty: 'transform',
        transitionDuration: still ? 0 : GLIDE_MS,
        transitionTimingFunction: 'ease-out',
      }}
    >
      {children}
    </Animated.View>
  );
}
