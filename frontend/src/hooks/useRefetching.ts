import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const EVERY_MS = 10_000;

/** Keeps an open screen up with what others do and no event announces, such as joining or setting the five. */
export function useRefetching(refetch: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => refetch(), EVERY_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
}
