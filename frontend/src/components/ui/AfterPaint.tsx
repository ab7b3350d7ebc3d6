import type { ReactNode } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';

/** For the lower part of a long screen, so that the screen's first frame does not wait for it. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(true, false) && children;
}
