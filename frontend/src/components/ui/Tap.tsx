import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE_PRESSES } from '@/platform/keyboard';
import { TOUCH } from '@/theme/layout';

export interface TapProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export const PRESSED = { opacity: 0.7 };

/** Every control is built on this, so each has a role, a label, a 44-point target and a pressed look. */
export function Tap({ label, role = 'button', disabled, style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      {...SPACE_PRESSES}
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: PRESSED,
  disabled: { opacity: 0.5 },
});
