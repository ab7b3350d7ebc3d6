import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import { emitter, type Subscribable } from '@/observable';
import type { Database } from './database';

/** What belongs to one account on this phone alone: a running timer, a draft, the sync cursor. */
export interface DeviceValues extends Subscribable {
  get: <Value>(key: string) => Value | undefined;
  /** `undefined` removes the value. */
  set: (key: string, value: unknown) => Promise<void>;
}

export function keyedTable(
  database: Database,
  table: 'device_values' | 'cached_reads',
  account: string,
): AsyncStorage<string> {
  const where = 'WHERE account = ? AND key = ?';
  return {
    getItem: async (key) =>
      (await database.read<{ json: string }>(`SELECT json FROM ${table} ${where}`, account, key))[0]?.json,
    setItem: (key, json) => database.write(`INSERT OR REPLACE INTO ${table} VALUES (?, ?, ?)`, account, key, json),
    removeItem: (key) => database.write(`DELETE FROM ${table} ${where}`, account, key),
  };
}

export async function openDeviceValues(database: Database, account: string): Promise<DeviceValues> {
  const rows = await database.read<{ key: string; json: string }>(
    'SELECT key, json FROM device_values WHERE account = ?',
    account,
  );
  const values = new Map<string, unknown>(rows.map(({ key, json }) => [key, JSON.parse(json)]));
  const table = keyedTable(database, 'device_values', account);
  const { subscribe, emit } = emitter();
  return {
    subscribe,
    get: <Value>(key: string) => values.get(key) as Value | undefined,
    set: async (key, value) => {
      if (values.get(key) === value) return;
      values.set(key, value);
      emit();
      await (value === undefined ? table.removeItem(key) : table.setItem(key, JSON.stringify(value)));
    },
  };
}
