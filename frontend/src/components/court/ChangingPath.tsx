import type { ComponentProps, ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { G, Path, type GProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type ChangingPathProps = GProps & Pick<ComponentProps<typeof AnimatedPath>, 'animatedProps'>;

/** A path whose `d` is animated. A group holds its paint, since a browser is given every attribute again each frame. */
export function ChangingPath({ animatedProps, ...paint }: ChangingPathProps): ReactElement {
  return (
    <G {...paint}>
      <AnimatedPath animatedProps={animatedProps} />
    </G>
  );
}
