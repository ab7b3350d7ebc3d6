import type { Account } from '@hoops/core/player/account.ts';
import { isTombstone, type Change, type ChangePage, type SyncedRecord } from '@hoops/core/sync/records.ts';
import type { AxiosRequestConfig } from 'axios';
import { ApiFailure, isRefusal } from '../api/failure';
import { accountChanges, SETTING_EDITS, type SettingEdit } from './accountRecords';
import type { Clock } from './clock';
import type { DeviceValues } from './deviceValues';
import type { PendingEdit, RecordStore } from './recordStore';

const CURSOR = 'sync.cursor';

export interface SyncParts {
  records: RecordStore;
  values: DeviceValues;
  clock: Clock;
  request: <Answer>(config: AxiosRequestConfig) => Promise<Answer>;
}

async function upload({ records, request }: SyncParts, { kind, record, path: url }: PendingEdit): Promise<Change[]> {
  const { updatedAt } = record;
  if (kind === SETTING_EDITS.name) {
    const data = { [record.id]: (record as SettingEdit).value, updatedAt };
    return accountChanges(records, await request<Account>({ method: 'PATCH', url, data }));
  }
  const config = isTombstone(record) ? { method: 'DELETE', params: { updatedAt } } : { method: 'PUT', data: record };
  // The id is the phone's: a lineup, say, is answered without one.
  return [{ kind, record: { ...(await request<SyncedRecord>({ ...config, url })), id: record.id } }];
}

/** Gives the server's first failure, if it had one. That row stays pending and does not hold up the others. */
async function push(parts: SyncParts): Promise<ApiFailure | undefined> {
  const { records } = parts;
  let broken: ApiFailure | undefined;
  for (const queued of records.pendingEdits()) {
    const edit = records.pendingEdit(queued.kind, queued.record.id);
    if (!edit || edit.refusal) continue;
    try {
      await records.receive(await upload(parts, edit), edit);
    } catch (error) {
      if (error instanceof ApiFailure && error.kind === 'server') broken ??= error;
      else if (!isRefusal(error) || error.status === 401 || error.status === 429) throw error;
      // After a failed row, a refusal may only mean that this one depends on it.
      else if (!broken) await records.setRefusal(edit, { code: error.code, fields: error.fields });
    }
  }
  return broken;
}

async function pull({ records, values, clock, request }: SyncParts): Promise<void> {
  let page: ChangePage;
  do {
    const adjustClock = clock.compare();
    page = await request<ChangePage>({ url: '/sync', params: { cursor: values.get<string>(CURSOR) } });
    adjustClock(page.serverTime);
    await records.receive([...page.items, ...accountChanges(records, page.user)]);
    await values.set(CURSOR, page.cursor);
  } while (page.next);
}

export async function runSyncPass(parts: SyncParts): Promise<void> {
  const broken = await push(parts);
  await pull(parts);
  if (broken) throw broken;
}
