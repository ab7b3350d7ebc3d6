import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FLIP_MS = 420;

function Face({
  degrees,
  shown,
  covers,
  children,
}: {
  degrees: number;
  shown: boolean;
  covers?: boolean;
  children: ReactNode;
}): ReactElement {
  const turn = useSharedValue(degrees);
  useEffect(() => turn.set(withTiming(degrees, { duration: FLIP_MS })), [turn, degrees]);
  // Opacity, as Android does not always honour backfaceVisibility.
  const turned = useAnimatedStyle(() => ({
    opacity: Math.abs(turn.get()) < 90 ? 1 : 0,
    transform: [{ perspective: 1200 }, { rotateY: `${turn.get()}deg` }],
  }));
  return (
    <Animated.View aria-hidden={!shown} style={[covers && StyleSheet.absoluteFill, !shown && styles.away, turned]}>
      {children}
    </Animated.View>
  );
}

/** A card with two faces. The front sets the size, and the back fills it with `flex: 1`. */
export function Flip({ flipped, front, back }: { flipped: boolean; front: ReactNode; back: ReactNode }): ReactElement {
  return (
    <View>
      <Face degrees={flipped ? 180 : 0} shown={!flipped}>
        {front}
      </Face>
      <Face degrees={flipped ? 0 : -180} shown={flipped} covers>
        {back}
      </Face>
    </View>
  );
}

const styles = StyleSheet.create({ away: { pointerEvents: 'none' } });
