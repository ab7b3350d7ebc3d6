import clamp from 'lodash/clamp.js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Accent } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

interface CountdownRingProps {
  /** What is left, 0 to 1. The ring only displays: the time comes from a deadline. */
  share: number;
  accent?: Accent;
  size?: number;
  children?: ReactNode;
}

export function CountdownRing({ share, accent = 'blue', size = 240, children }: CountdownRingProps): ReactElement {
  const colors = usePalette();
  const strokeWidth = (size * 14) / 240;
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View style={[styles.frame, { width: size, height: size, padding: strokeWidth * 1.5 }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.fill} />
          {share > 0 && (
            <Circle
              {...ring}
              stroke={colors[accent]}
              strokeLinecap="round"
              strokeDasharray={[length * clamp(share, 0, 1), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
