import type { ReactElement } from 'react';

export function AccountSettings(): ReactElement | null {
  return null;
}
