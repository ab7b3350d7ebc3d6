import { hyphenate } from '@hoops/core/hyphenate.ts';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '@/theme/palette';
import { TYPE, type TextKind } from '@/theme/type';
import { themedStyles } from '@/theme/usePalette';

export type Tone = Exclude<keyof Palette, 'scheme'>;

const MUTED_KINDS: TextKind[] = ['caption', 'section', 'label'];
/** Large type is already legible, and doubling it would push it out of its ring or tile. */
const MAX_SCALE: Partial<Record<TextKind, number>> = {
  timer: 1,
  reps: 1.1,
  result: 1.2,
  figure: 1.3,
  title: 1.3,
  tab: 1.2,
};

interface TxtProps extends TextProps {
  kind?: TextKind;
  tone?: Tone;
  centered?: boolean;
}

export function Txt({ kind = 'body', tone, centered, style, children, ...rest }: TxtProps): ReactElement {
  const color = useTones()[tone ?? (MUTED_KINDS.includes(kind) ? 'muted' : 'text')];
  const isName = (kind === 'rowTitle' || kind === 'heading') && typeof children === 'string';
  return (
    <Text
      // Android ignores soft hyphens without this.
      android_hyphenationFrequency={isName ? 'normal' : 'none'}
      maxFontSizeMultiplier={MAX_SCALE[kind] ?? 2}
      {...rest}
      style={[TYPE[kind], color, centered && styles.centered, style]}
    >
      {isName ? hyphenate(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

/** A browser's build works out an inline style again on every render, and one from a sheet only once. */
const useTones = themedStyles(({ scheme: _scheme, ...colors }) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
