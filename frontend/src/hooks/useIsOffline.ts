import { reachable } from '@/api/server';
import { useObserved } from './useObserved';

export function useIsOffline(): boolean {
  return !useObserved(reachable);
}
