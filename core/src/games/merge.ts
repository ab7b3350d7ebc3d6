import { isTombstone, type SyncedRecord, type Tombstone } from '../sync/records.ts';

/** What is left of several copies of some records when the last edit of each wins, and a deletion wins a tie. */
export function lastEdits<Value extends SyncedRecord>(copies: readonly (Value | Tombstone)[]): Value[] {
  const latest = new Map<string, Value | Tombstone>();
  for (const copy of copies) {
    const rivalAt = latest.get(copy.id)?.updatedAt ?? '';
    if (copy.updatedAt > rivalAt || (copy.updatedAt === rivalAt && isTombstone(copy))) latest.set(copy.id, copy);
  }
  return [...latest.values()].filter((record): record is Value => !isTombstone(record));
}
