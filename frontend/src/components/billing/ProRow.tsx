import type { ReactElement } from 'react';

export function ProRow(): ReactElement | null {
  return null;
}
