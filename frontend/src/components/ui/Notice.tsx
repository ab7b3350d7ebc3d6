import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import type { Accent } from '@/theme/palette';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface NoticeProps {
  message: string;
  accent?: Accent;
  icon?: IconName;
  onPress?: () => void;
}

/** A tinted line of advice, warning or error. */
export function Notice({ message, accent = 'blue', icon, onPress }: NoticeProps): ReactElement {
  const styles = useStyles();
  const style = [styles.notice, { backgroundColor: usePalette()[`${accent}Tint`] }];
  const content = (
    <>
      <Icon
        name={icon ?? (accent === 'red' ? 'alert-circle-outline' : 'information-circle-outline')}
        size={20}
        tone={`${accent}Text`}
      />
      <Txt style={styles.message}>{message}</Txt>
      {onPress && <Icon name="chevron-forward" size={18} tone={`${accent}Text`} />}
    </>
  );
  return onPress ? (
    <Tap label={message} onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View role={accent === 'red' ? 'alert' : 'status'} style={style}>
      {content}
    </View>
  );
}

/** Solid amber: word from a coach. */
export function Banner({
  title,
  caption,
  icon,
  onPress,
}: {
  title: string;
  caption?: string;
  icon: IconName;
  onPress?: () => void;
}): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={26} tone="onBright" />
      <Column grow gap={2}>
        <Txt kind="button" tone="onBright">
          {title}
        </Txt>
        {!!caption && <Txt tone="onBright">{caption}</Txt>}
      </Column>
      {onPress && <Icon name="chevron-forward" size={20} tone="onBright" />}
    </>
  );
  return onPress ? (
    <Tap label={[title, caption].filter(Boolean).join(', ')} onPress={onPress} style={styles.banner}>
      {content}
    </Tap>
  ) : (
    <View style={styles.banner}>{content}</View>
  );
}

/** `children` is the button that says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Column gap={8} style={styles.emptyWords}>
        <Icon name={icon} size={48} tone="muted" />
        {!!title && (
          <Txt kind="heading" centered>
            {title}
          </Txt>
        )}
        {!!message && (
          <Txt tone="muted" centered>
            {message}
          </Txt>
        )}
      </Column>
      {children}
    </View>
  );
}

export function Spinner(): ReactElement {
  const t = useStrings(commonStrings);
  return <ActivityIndicator aria-label={t('loading')} color={usePalette().blue} style={useStyles().spinner} />;
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 16,
  },
  message: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: 20,
    backgroundColor: colors.amber,
  },
  empty: {
    gap: 16,
    padding: 24,
    borderRadius: 24,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  emptyWords: { alignItems: 'center' },
  spinner: { flexGrow: 1, padding: 32 },
}));
