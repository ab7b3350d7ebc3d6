import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import type { Database } from './database';
import { keyedTable } from './deviceValues';

export interface StoredReads extends AsyncStorage<string> {
  erase: () => Promise<unknown>;
}

/** Where one account's server reads are kept for offline use. */
export function storedReads(database: Database, account: string): StoredReads {
  return {
    ...keyedTable(database, 'cached_reads', account),
    erase: () => database.write('DELETE FROM cached_reads WHERE account = ?', account),
  };
}
