import type { QueryClient } from '@tanstack/react-query';
import { createQueryClient, refreshReads } from '@/api/queryCache';
import { client } from '@/api/server';
import { createClock } from './clock';
import type { Database } from './database';
import { openDeviceValues, type DeviceValues } from './deviceValues';
import { oneAtATime } from './oneAtATime';
import { RecordStore } from './recordStore';
import { storedReads } from './storedReads';
import { runSyncPass } from './syncPass';

export const serverClock = createClock();

/** Everything that the phone holds for one account. */
export interface Workspace {
  accountId: string;
  records: RecordStore;
  values: DeviceValues;
  queries: QueryClient;
  /** Resolves once all edits made before the call were sent and the server's changes are in. */
  sync: () => Promise<void>;
}

export async function openWorkspace(database: Database, accountId: string): Promise<Workspace> {
  const [records, values] = await Promise.all([
    RecordStore.open(database, accountId, serverClock.now),
    openDeviceValues(database, accountId),
  ]);
  const queries = createQueryClient(storedReads(database, accountId));
  const sync = oneAtATime(async () => {
    const uploads = records.pendingEdits().some((edit) => !edit.refusal);
    await runSyncPass({ records, values, clock: serverClock, request: (config) => client.request(config, accountId) });
    if (uploads) void refreshReads(queries);
  });
  return { accountId, records, values, queries, sync };
}
