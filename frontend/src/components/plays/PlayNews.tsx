import type { ReactElement } from 'react';

export function PlayNews(): ReactElement | null {
  return null;
}
