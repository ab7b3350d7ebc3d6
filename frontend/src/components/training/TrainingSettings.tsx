import type { ReactElement } from 'react';

export function TrainingSettings(): ReactElement | null {
  return null;
}
