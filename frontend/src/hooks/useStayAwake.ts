import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while mounted. A browser or a phone on low battery may decline, which changes nothing else. */
export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const granted = activateKeepAwakeAsync(tag);
    granted.catch(() => undefined);
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [tag]);
}
