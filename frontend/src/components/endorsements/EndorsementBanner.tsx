import type { ReactElement } from 'react';

export function EndorsementBanner(_props: { drillId: string }): ReactElement | null {
  return null;
}
