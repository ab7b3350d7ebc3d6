import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import type { DialogLayerProps } from './DialogLayer';

/**
 * A plain view, since iOS silently drops a modal that opens while a sheet or another dialog is leaving, and its
 * question could then never be answered.
 */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactElement {
  const layer = useRef<View>(null);
  useEffect(() => {
    Keyboard.dismiss();
    if (layer.current) AccessibilityInfo.sendAccessibilityEvent(layer.current, 'focus');
  }, [label]);
  return (
    <View ref={layer} accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
