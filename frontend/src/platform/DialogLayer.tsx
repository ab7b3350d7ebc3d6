import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface DialogLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers the screen, and takes the focus, the back button and Escape. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
