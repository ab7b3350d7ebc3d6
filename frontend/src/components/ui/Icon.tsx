import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/platform/Glyph';
import type { Accent } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import type { Tone } from './Txt';

/** Spell a name out whole: the web build keeps only the icons that it finds quoted in the source. */
export type IconName = ComponentProps<typeof Glyph>['name'];

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'text' }: { name: IconName; size?: number; tone?: Tone }): ReactElement {
  // The box holds the place while the font loads.
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Glyph name={name} size={size} color={usePalette()[tone]} />
    </View>
  );
}

export function IconTile({
  name,
  accent = 'blue',
  size = 46,
}: {
  name: IconName;
  accent?: Accent;
  size?: number;
}): ReactElement {
  const backgroundColor = usePalette()[`${accent}Tint`];
  return (
    <View style={[styles.box, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}>
      <Icon name={name} size={Math.round(size / 2)} tone={`${accent}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
