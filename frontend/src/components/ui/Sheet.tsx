import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { KEYS_SCROLL } from '@/platform/keyboard';
import { CONTENT_WIDTH } from '@/theme/layout';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { IconButton } from './Button';
import { Overlays } from './Overlays';
import { Row } from './Stack';
import { Txt } from './Txt';

const SLIDE_MS = 200;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** After it has slid away. iOS cannot open another sheet before then. */
  onHidden?: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function Sheet({ visible, title, onClose, onHidden, children, footer }: SheetProps): ReactElement {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideMs = useReducedMotion() ? 1 : SLIDE_MS;
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      statusBarTranslucent
      backdropColor={usePalette().scrim}
      backdropOpacity={1}
      animationInTiming={slideMs}
      animationOutTiming={slideMs}
      backdropTransitionInTiming={slideMs}
      backdropTransitionOutTiming={1}
      style={[styles.modal, { paddingTop: insets.top + 24 }]}
    >
      {/* The library's own `avoidKeyboard` does nothing on Android, whose edge-to-edge windows never shrink. */}
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom + 12 }]}>
          <Row style={styles.header}>
            <Txt kind="sheetTitle" role="heading" style={styles.title}>
              {title}
            </Txt>
            <IconButton round icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView {...KEYS_SCROLL} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {visible && <Overlays />}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: 'center',
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    backgroundColor: colors.card,
  },
  header: { paddingTop: 20, paddingBottom: 4, paddingLeft: 25, paddingRight: 20 },
  title: { flex: 1 },
  content: { paddingHorizontal: 25, paddingVertical: 12, gap: 14 },
}));
