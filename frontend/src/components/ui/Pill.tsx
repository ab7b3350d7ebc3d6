import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Txt, type Tone } from './Txt';

type PillAccent = Accent | 'neutral' | 'onBlue';

function tonesOf(accent: PillAccent): [ground: Tone, ink: Tone] {
  if (accent === 'neutral') return ['fill', 'muted'];
  return accent === 'onBlue' ? ['blueWell', 'onBlue'] : [`${accent}Tint`, `${accent}Text`];
}

/** A badge, or with `outlined` a status. */
export function Pill({
  label,
  accent = 'blue',
  icon,
  outlined,
}: {
  label: string;
  accent?: PillAccent;
  icon?: IconName;
  outlined?: boolean;
}): ReactElement {
  const colors = usePalette();
  const [ground, ink] = tonesOf(accent);
  return (
    <View style={[styles.pill, outlined ? { borderColor: colors[ink] } : { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size={12} tone={ink} />}
      <Txt kind="label" tone={ink} style={styles.text}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  text: { flexShrink: 1 },
});
