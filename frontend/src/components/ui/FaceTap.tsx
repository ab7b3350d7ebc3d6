import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED, Tap, type TapProps } from './Tap';

interface FaceTapProps extends Omit<TapProps, 'children' | 'onPressIn' | 'onPressOut'> {
  children: ReactNode;
  /** Sizes the whole, if the face does not. `style` goes to the control under the face. */
  frame?: StyleProp<ViewStyle>;
}

/** A control under a face with initials or other shorthand on it, which the label says in words. */
export function FaceTap({ children, frame, style, ...tap }: FaceTapProps): ReactElement {
  const [held, setHeld] = useState(false);
  return (
    <View style={frame}>
      <Tap
        {...tap}
        onPressIn={() => setHeld(true)}
        onPressOut={() => setHeld(false)}
        style={[StyleSheet.absoluteFill, style]}
      />
      <View aria-hidden style={[styles.face, tap.disabled && styles.disabled, held && PRESSED]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ face: { pointerEvents: 'none' }, disabled: { opacity: 0.5 } });
