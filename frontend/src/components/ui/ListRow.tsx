import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsCramped } from '@/theme/layout';
import type { Accent } from '@/theme/palette';
import { themedStyles } from '@/theme/usePalette';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { PRESSED, Tap } from './Tap';
import { Txt } from './Txt';

interface RowText {
  title: string;
  caption?: string;
  icon?: IconName;
  accent?: Accent;
}

interface ListRowProps extends RowText {
  /** Takes the icon's place: an avatar, a thumbnail. Large text pushes it out. */
  leading?: ReactNode;
  /** Inside the row's own target: a pill or a figure, never a control. */
  trailing?: ReactNode;
  /** What `trailing` says, to end the row's name with. */
  trailingLabel?: string | false;
  /** Beside the row's target: a control of its own. */
  action?: ReactNode;
  onPress?: () => void;
  /** For a row that opens in place. `children` show while it is true. */
  expanded?: boolean;
  children?: ReactNode;
  /** What a screen reader says, if the texts are not enough. It holds them in their order. */
  label?: string;
  testID?: string;
}

function Words({ title, caption }: RowText): ReactElement {
  return (
    <Column grow gap={2}>
      <Txt kind="rowTitle">{title}</Txt>
      {caption ? <Txt kind="caption">{caption}</Txt> : null}
    </Column>
  );
}

export function ListRow({
  leading,
  trailing,
  trailingLabel,
  action,
  onPress,
  expanded,
  children,
  label,
  testID,
  ...text
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const cramped = useIsCramped();
  const chevron = expanded ? 'chevron-up' : 'chevron-down';
  const [held, setHeld] = useState(false);
  const picture = cramped ? null : leading;
  const beside = !!onPress && !!picture;
  const touch = beside ? { onPressIn: () => setHeld(true), onPressOut: () => setHeld(false) } : undefined;
  const content = (
    <>
      {!beside &&
        (picture ?? (text.icon && <IconTile name={text.icon} accent={text.accent} size={cramped ? 30 : undefined} />))}
      <Words {...text} />
      {trailing}
      {onPress && !action && !(cramped && trailing) && (
        <Icon name={expanded === undefined ? 'chevron-forward' : chevron} size={18} tone="muted" />
      )}
    </>
  );
  return (
    <View style={styles.card} testID={testID}>
      <View style={[styles.line, !!action && styles.withAction]}>
        {/* An avatar's initials are no part of the row's name, so the picture is a shortcut beside the control. */}
        {beside && (
          <Pressable
            {...touch}
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onPress}
            style={[styles.picture, held && PRESSED]}
          >
            {picture}
          </Pressable>
        )}
        {onPress ? (
          <Tap
            {...touch}
            label={label ?? [text.title, text.caption, trailingLabel].filter(Boolean).join(', ')}
            aria-expanded={expanded}
            onPress={onPress}
            style={[styles.row, beside && styles.afterPicture, held && PRESSED]}
          >
            {content}
          </Tap>
        ) : (
          <View style={styles.row}>{content}</View>
        )}
        {action}
      </View>
      {expanded && <Column style={styles.opened}>{children}</Column>}
    </View>
  );
}

/** The whole row is the switch, so its target is large. */
export function SwitchRow({
  value,
  onChange,
  ...text
}: RowText & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      label={text.title}
      accessibilityHint={text.caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.card, styles.switchRow]}
    >
      {text.icon && <IconTile name={text.icon} accent={text.accent} size={38} />}
      <Words {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: 22 },
  line: { flexDirection: 'row', alignItems: 'center' },
  withAction: { paddingRight: 10 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  picture: { alignSelf: 'stretch', justifyContent: 'center', padding: 14, paddingRight: 0 },
  afterPicture: { alignSelf: 'stretch', paddingLeft: 12 },
  opened: { paddingHorizontal: 14, paddingBottom: 14 },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  track: { width: 48, height: 28, borderRadius: 14, padding: 3, backgroundColor: colors.muted },
  trackOn: { backgroundColor: colors.blue, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onBlue },
}));
