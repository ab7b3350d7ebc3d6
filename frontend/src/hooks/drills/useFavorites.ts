import { FAVORITES } from '@hoops/core/catalog/favorite.ts';
import { useMemo } from 'react';
import { useRecord, useRecords, useRecordWriter } from '@/hooks/useRecords';

/** The ids of the starred drills. */
export function useFavorites(): ReadonlySet<string> {
  const records = useRecords(FAVORITES);
  return useMemo(() => new Set(records.map(({ id }) => id)), [records]);
}

export function useFavorite(drillId: string): [starred: boolean, toggle: () => void] {
  const starred = useRecord(FAVORITES, drillId) !== undefined;
  const { save, remove } = useRecordWriter(FAVORITES);
  return [starred, () => void (starred ? remove(drillId) : save({ id: drillId, createdAt: new Date().toISOString() }))];
}
