import type { ReactElement } from 'react';

export function BadgeNews(): ReactElement | null {
  return null;
}
