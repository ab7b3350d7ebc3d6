import type { ReactElement } from 'react';

export function SharedPlays(_props: { teamId: string }): ReactElement | null {
  return null;
}
