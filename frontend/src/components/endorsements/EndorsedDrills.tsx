import type { ReactElement } from 'react';

export function EndorsedDrills(_props: { teamId: string }): ReactElement | null {
  return null;
}
