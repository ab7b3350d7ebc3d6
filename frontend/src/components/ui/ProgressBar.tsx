import clamp from 'lodash/clamp.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import type { Tone } from './Txt';

interface ProgressBarProps {
  /** 0 to 1. */
  share: number;
  label: string;
  tone?: Tone;
  track?: Tone;
  height?: number;
}

export function ProgressBar({
  share,
  label,
  tone = 'blue',
  track = 'border',
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = usePalette();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  const bar = { height, borderRadius: height / 2 };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors[track] }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}
