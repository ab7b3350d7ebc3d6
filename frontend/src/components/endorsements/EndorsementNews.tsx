import type { ReactElement } from 'react';

export function EndorsementNews(): ReactElement | null {
  return null;
}
