import type { List } from '../api/list.ts';
import type { Account } from '../player/account.ts';

export interface SyncedRecord {
  id: string;
  /** When it was edited, as an ISO instant. The later edit wins, whenever it is uploaded. */
  updatedAt: string;
}

/** One sort of record that the phone stores first and uploads later. */
export interface RecordKind<Value extends SyncedRecord> {
  /** Stored on phone and server, so it never changes. */
  name: string;
  /** Where `PUT` and `DELETE` go. */
  path: (id: string) => string;
  /** Carries the type only. */
  value?: Value;
}

/** What `PUT` and `DELETE` answer when the last edit of the record was its deletion. */
export interface Tombstone extends SyncedRecord {
  deleted: true;
}

export interface Change {
  kind: string;
  record: SyncedRecord | Tombstone;
}

/** The answer to `GET /sync?cursor=`: the account's records that changed since the cursor, oldest first. */
export interface ChangePage extends List<Change> {
  /** To be sent with the next request. */
  cursor: string;
  user: Account;
  serverTime: string;
}

export function isTombstone(record: SyncedRecord): record is Tombstone {
  return 'deleted' in record && record.deleted === true;
}
