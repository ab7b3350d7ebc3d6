import type { ReactElement } from 'react';

export function GameTrends(): ReactElement | null {
  return null;
}
