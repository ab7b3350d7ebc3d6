import { useSyncExternalStore } from 'react';
import type { Observable } from '@/observable';

export function useObserved<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
