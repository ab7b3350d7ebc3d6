import type { ReactElement } from 'react';
import { useFormat } from '@/i18n/format';
import { Pill } from '../ui/Pill';

export function ChangePill({ change }: { change: number | null }): ReactElement | null {
  const format = useFormat();
  if (change === null) return null;
  const direction = change > 0 ? 'green' : 'red';
  return <Pill accent={change === 0 ? 'neutral' : direction} label={format.change(change)} />;
}
