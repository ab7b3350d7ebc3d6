import type { ReactElement } from 'react';

export function CoachCard(): ReactElement | null {
  return null;
}
