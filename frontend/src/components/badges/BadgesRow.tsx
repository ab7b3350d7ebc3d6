import type { ReactElement } from 'react';

export function BadgesRow(): ReactElement | null {
  return null;
}
