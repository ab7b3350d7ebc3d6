import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from '../../ui/Icon';
import { Tap, type TapProps } from '../../ui/Tap';
import { Txt } from '../../ui/Txt';

interface BigButtonProps extends Omit<TapProps, 'children' | 'style'> {
  accent: 'green' | 'amber' | 'red';
  icon: IconName;
}

/** For a player who is out of breath and not looking. */
export function BigButton({ accent, icon, ...tap }: BigButtonProps): ReactElement {
  return (
    <Tap {...tap} style={[styles.button, { backgroundColor: usePalette()[accent] }]}>
      <Icon name={icon} size={40} tone="onBright" />
      <Txt kind="sheetTitle" tone="onBright" centered>
        {tap.label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 132, padding: 12, gap: 4, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
});
