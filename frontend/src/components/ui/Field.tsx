import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { inter } from '@/platform/fonts';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Column } from './Stack';
import { Txt } from './Txt';

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, with its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelledProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Txt kind="label">{label}</Txt>
      {children}
      {error ? (
        <Txt kind="caption" tone="redText" role="alert" style={styles.error}>
          {error}
        </Txt>
      ) : (
        !!hint && <Txt kind="caption">{hint}</Txt>
      )}
    </Column>
  );
}

export interface FieldProps extends LabelledProps, TextInputProps {
  /** A centred heavy number. */
  measurement?: boolean;
  unit?: string;
  /** A control attached at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, measurement, unit, trailing, style, ...input }: FieldProps): ReactElement {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          // A phone's screen reader knows no `aria-invalid`.
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          keyboardAppearance={colors.scheme}
          // iOS's number pads have no key that closes them. This puts one above those pads alone.
          inputAccessoryViewButtonLabel={t('done')}
          maxFontSizeMultiplier={1.5}
          {...input}
          style={[styles.input, measurement && styles.measurement, style]}
        />
        {!!unit && (
          <Txt kind="strong" tone="muted" style={styles.unit}>
            {unit}
          </Txt>
        )}
        {trailing}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.red },
  input: {
    ...inter('400'),
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 14,
    borderRadius: 11,
    fontSize: 16,
    color: colors.text,
  },
  measurement: { ...inter('900'), fontSize: 26, paddingVertical: 10, paddingHorizontal: 6, textAlign: 'center' },
  unit: { paddingHorizontal: 12 },
  error: inter('600'),
}));
