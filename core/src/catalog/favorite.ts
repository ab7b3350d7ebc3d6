import type { RecordKind, SyncedRecord } from '../sync/records.ts';

/** Its id is the drill's, so two phones that star one drill make one record. */
export interface Favorite extends SyncedRecord {
  createdAt: string;
}

export const FAVORITES: RecordKind<Favorite> = { name: 'favorite', path: (id) => `/favorites/${id}` };
