import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown in place of the label, which a screen reader still gets. */
  short?: string;
  icon?: IconName;
}

interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function Chip({
  selected,
  icon,
  short,
  role = 'checkbox',
  ...rest
}: TapProps & { selected: boolean; icon?: IconName; short?: string }): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onBlue' : 'text';
  return (
    <Tap {...rest} role={role} aria-checked={selected} style={[styles.chip, selected && styles.selected, rest.style]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Txt kind="strong" tone={tone} style={styles.shrink}>
        {short ?? rest.label}
      </Txt>
    </Tap>
  );
}

/** One of several, as chips that wrap, or with `paired` two to a row. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  paired,
}: ChoiceProps<Value> & { paired?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap={8} role="radiogroup" aria-label={label}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={own}
          {...option}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
          style={paired && styles.paired}
        />
      ))}
    </Row>
  );
}

/** One of a few, side by side. `iconsOnly` is the small form for headers. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  iconsOnly,
}: ChoiceProps<Value> & { iconsOnly?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, iconsOnly && styles.tightTrack]}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'onBlue' : 'muted';
        return (
          <Tap
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, iconsOnly ? styles.square : styles.stretched, selected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={iconsOnly ? 20 : 16} tone={tone} />}
            {!iconsOnly && (
              <Txt kind="strong" tone={tone} centered style={styles.shrink}>
                {option.short ?? option.label}
              </Txt>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

/** One of a few, as tiles with an icon above the label. */
export function TileChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'blueText' : 'muted';
        return (
          <Tap
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, selected && styles.selectedTile]}
          >
            {option.icon && <Icon name={option.icon} tone={tone} />}
            <Txt kind="label" tone={tone} centered>
              {option.label}
            </Txt>
          </Tap>
        );
      })}
    </Row>
  );
}

const centre = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  chip: {
    ...centre,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 16,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.blue, borderColor: colors.blue },
  paired: { flexGrow: 1, minWidth: '47%', paddingHorizontal: 6 },
  shrink: { flexShrink: 1 },
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: 12, backgroundColor: colors.fill },
  tightTrack: { flexWrap: 'nowrap', padding: 0 },
  segment: { ...centre, flexDirection: 'row', gap: 6, borderRadius: 9 },
  stretched: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  square: { borderRadius: 12 },
  tile: {
    ...centre,
    flex: 1,
    gap: 8,
    paddingVertical: 16,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedTile: { backgroundColor: colors.blueTint, borderColor: colors.blue },
}));
