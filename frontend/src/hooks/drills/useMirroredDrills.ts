import { useCallback } from 'react';
import { useDeviceValue } from '@/hooks/useDeviceValue';

/** A left-hander mirrors one drill and finds them all mirrored. */
export function useMirroredDrills(): [mirrored: boolean, toggle: () => void] {
  const [mirrored = false, setMirrored] = useDeviceValue<boolean>('drills.mirrored');
  return [mirrored, useCallback(() => setMirrored(!mirrored), [mirrored, setMirrored])];
}
