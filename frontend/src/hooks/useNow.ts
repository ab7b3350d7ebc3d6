import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDate } from '@/i18n/format';
import { serverClock } from '@/offline/workspace';

/** The server's time, for dates, stamps and quotas. A stopwatch uses `Date.now()`, which no sync moves. */
export const serverNow = serverClock.now;

function useClockReading<Reading>(everyMs: number, read: () => Reading): Reading {
  const subscribe = useCallback(
    (onChange: () => void) => {
      // Checked more often than it changes, so that a countdown neither lags nor skips a figure.
      const timer = setInterval(onChange, everyMs / 4);
      const appState = AppState.addEventListener('change', onChange);
      const unsubscribe = serverClock.subscribe(onChange);
      return () => {
        clearInterval(timer);
        appState.remove();
        unsubscribe();
      };
    },
    [everyMs],
  );
  return useSyncExternalStore(subscribe, read);
}

/** The server's time, rounded down to `stepMs`, rendering again at each step. */
export function useNow(stepMs: number): number {
  return useClockReading(stepMs, () => Math.floor(serverNow() / stepMs) * stepMs);
}

export function useToday(): string {
  return useClockReading(60_000, () => localDate(serverNow()));
}
