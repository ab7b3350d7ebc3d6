import { useCallback, useSyncExternalStore } from 'react';
import { reportingFailure, useWorkspace } from './useWorkspace';

/** Like `useState`, but kept for this account on this phone through a kill. Setting `undefined` removes it. */
export function useDeviceValue<Value>(key: string): [Value | undefined, (value: Value | undefined) => void] {
  const { values } = useWorkspace();
  const value = useSyncExternalStore(values.subscribe, () => values.get<Value>(key));
  const setValue = useCallback(
    (next: Value | undefined) => void reportingFailure(values.set(key, next)),
    [values, key],
  );
  return [value, setValue];
}
