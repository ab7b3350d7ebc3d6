import type { ReactNode } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';

/** For what starts below the screen's edge, so that the screen's first frame does not wait for it. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(true, false) && children;
}
