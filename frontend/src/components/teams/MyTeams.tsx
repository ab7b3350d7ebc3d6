import type { ReactElement } from 'react';

export function MyTeams(): ReactElement | null {
  return null;
}
