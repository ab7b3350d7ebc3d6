import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TOUCH, useIsCramped } from '@/theme/layout';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt, type Tone } from './Txt';

const LOOKS = {
  primary: { ground: 'blue', ink: 'onBlue' },
  secondary: { ground: 'fill', ink: 'text' },
  tinted: { ground: 'blueTint', ink: 'blueText' },
  destructive: { ground: 'redTint', ink: 'redText' },
  success: { ground: 'green', ink: 'onBright' },
  amber: { ground: 'amber', ink: 'onBright' },
  onBlue: { ground: 'onBlue', ink: 'blueWell' },
  link: { ground: null, ink: 'blueText' },
  bare: { ground: null, ink: 'text' },
} satisfies Record<string, { ground: Tone | null; ink: Tone }>;

interface ButtonProps extends Omit<TapProps, 'children'> {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  look = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...rest
}: ButtonProps & { compact?: boolean }): ReactElement {
  const colors = usePalette();
  const cramped = useIsCramped();
  const { ground, ink } = LOOKS[look];
  return (
    <Tap
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        cramped && styles.cramped,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !cramped && <Icon name={icon} size={compact ? 18 : 20} tone={ink} />
      )}
      <Txt kind={compact ? 'strong' : 'button'} tone={ink} centered style={styles.label}>
        {rest.label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  size?: number;
  round?: boolean;
  /** Overrides the look's icon colour. */
  tone?: Tone;
}

export function IconButton({
  look = 'secondary',
  icon,
  size = TOUCH,
  round,
  tone,
  busy,
  disabled,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const colors = usePalette();
  const { ground, ink } = LOOKS[look];
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : 12 };
  return (
    <Tap
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.iconButton, shape, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} size={Math.round(size / 2)} tone={tone ?? ink} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 16,
    borderRadius: 16,
  },
  compact: { paddingVertical: 10, paddingHorizontal: 14, borderRadius: 12, gap: 6 },
  cramped: { paddingHorizontal: 10 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
