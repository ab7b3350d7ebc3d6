import { useEffect } from 'react';
import { reachable } from '@/api/server';
import { WAITING_KEY } from '@/offline/playDrafts';
import { importLazily } from '@/platform/importLazily';
import { useDeviceValue } from '../useDeviceValue';
import { useWorkspace } from '../useWorkspace';

const RETRY_MS = 30_000;

/** Uploads the plays that were saved without a connection, on whichever screen it returns. */
export function useWaitingPlays(): void {
  const workspace = useWorkspace();
  const [ids] = useDeviceValue<string[]>(WAITING_KEY);
  useEffect(() => {
    if (!ids?.length) return;
    let sending = false;
    const send = (): void => {
      if (sending || !reachable.get()) return;
      sending = true;
      importLazily(() => import('./playRequests'))
        .then(({ uploadWaiting }) => uploadWaiting(workspace, ids))
        .catch(() => undefined)
        .finally(() => (sending = false));
    };
    send();
    const timer = setInterval(send, RETRY_MS);
    const unsubscribe = reachable.subscribe(send);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [workspace, ids]);
}
