import type { ReactElement } from 'react';

export function TeamInsights(_props: { teamId: string }): ReactElement | null {
  return null;
}
