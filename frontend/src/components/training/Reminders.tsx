import type { ReactElement } from 'react';

export function Reminders(): ReactElement | null {
  return null;
}
