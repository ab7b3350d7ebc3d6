import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { OUT_OF_REACH } from '@/platform/keyboard';
import { Column } from '../ui/Stack';
import { CrashGuard } from './CrashGuard';

export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column grow {...(!useIsFocused() && OUT_OF_REACH)}>
      <CrashGuard>{children}</CrashGuard>
    </Column>
  );
}
