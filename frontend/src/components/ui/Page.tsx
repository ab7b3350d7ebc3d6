import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { KEYS_SCROLL } from '@/platform/keyboard';
import { CONTENT_WIDTH, GUTTER, TOUCH } from '@/theme/layout';
import { themedStyles } from '@/theme/usePalette';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Txt } from './Txt';

export interface FrameProps {
  children: ReactNode;
  /** Stays in view above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** False for a screen that fills the space itself, with a list or a court. It then has no padding. */
  scroll?: boolean;
  /** Up to 1,200 wide for two panes, in place of 640. */
  wide?: boolean;
}

/** A screen's ground, safe areas, scrolling and keyboard handling. */
export function Frame({
  header,
  children,
  footer,
  scroll = true,
  wide,
  aboveTabBar,
}: FrameProps & { header?: ReactNode; aboveTabBar?: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  const column = [styles.column, wide && styles.wide];
  return (
    <View style={[styles.page, safe]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={column}>{header}</View>}
        {scroll ? (
          <ScrollView
            {...KEYS_SCROLL}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface PageProps extends FrameProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** A cross in place of the arrow. */
  closes?: boolean;
  onBack?: () => void;
}

/** A pushed screen: back arrow, centred title. */
export function Page({ title, subtitle, actions, closes, onBack, ...frame }: PageProps): ReactElement {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  const navigation = useNavigation();
  const header = (
    <Row gap={4} style={styles.header}>
      <IconButton
        look="bare"
        icon={closes ? 'close' : 'arrow-back'}
        label={t(closes ? 'close' : 'back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.fill}>
        <Txt kind="heading" role="heading" centered numberOfLines={3}>
          {title}
        </Txt>
        {!!subtitle && (
          <Txt kind="caption" centered numberOfLines={2}>
            {subtitle}
          </Txt>
        )}
      </View>
      <Row gap={4} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
  return <Frame header={header} {...frame} />;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1, minHeight: 0 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH.narrow, alignSelf: 'center' },
  wide: { maxWidth: CONTENT_WIDTH.wide },
  content: { flexGrow: 1, padding: GUTTER, paddingTop: 8, gap: 16 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8 },
  header: { paddingHorizontal: 10, paddingVertical: 8 },
  actions: { minWidth: TOUCH, justifyContent: 'flex-end' },
}));
