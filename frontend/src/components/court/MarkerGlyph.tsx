import { GLYPH_REACH, GLYPHS, labelOf, type Look } from '@hoops/core/court/glyphs.ts';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';
import { useCourtInks } from '@/hooks/court/useCourtInks';
import { inter } from '@/platform/fonts';
import { Shapes } from './Shapes';

const VIEW_BOX = [-1, -1, 2, 2].map((edge) => edge * GLYPH_REACH).join(' ');

interface MarkerGlyphProps {
  look: Look;
  /** Such as `O1` or `X3`, for the label. */
  marker: string;
  /** In pixels. The glyph's box is `2 * GLYPH_REACH` times as wide. */
  radius: number;
}

/** A player, ball, cone, foot or hand, centred in its box. */
export const MarkerGlyph = memo(function MarkerGlyph({ look, marker, radius }: MarkerGlyphProps) {
  const inks = useCourtInks();
  const { shapes, label } = GLYPHS[look];
  const size = 2 * GLYPH_REACH * radius;
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Shapes shapes={shapes} />
      </Svg>
      {label && (
        <Text
          allowFontScaling={false}
          style={[
            styles.label,
            { top: label.y * radius, lineHeight: size, fontSize: label.size * radius, color: inks[label.ink] },
          ]}
        >
          {labelOf(look, marker)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  label: {
    ...inter('900'),
    position: 'absolute',
    left: 0,
    right: 0,
    textAlign: 'center',
    userSelect: 'none',
    includeFontPadding: false,
  },
});
