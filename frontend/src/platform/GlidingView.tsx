import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

/** Slides to each new `transform`, and does not jump. */
export function GlidingView({ ms, style, ...rest }: ViewProps & { ms: number }): ReactElement {
  return (
    <Animated.View
      {...rest}
      style={[style, { transitionProperty: 'transform', transitionDuration: ms, transitionTimingFunction: 'ease-out' }]}
    />
  );
}
