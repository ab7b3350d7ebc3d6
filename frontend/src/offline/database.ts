import type { SQLiteDatabase } from 'expo-sqlite';

/** Only ever appended to: entry n takes a database from version n to n + 1. */
const MIGRATIONS = [
  `CREATE TABLE records (
     account TEXT NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
     synced TEXT, pending TEXT,
     PRIMARY KEY (account, kind, id));
   CREATE TABLE device_values (
     account TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (account, key));
   CREATE TABLE cached_reads (
     account TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (account, key));`,
];

export interface Database {
  read: <Row>(sql: string, ...params: string[]) => Promise<Row[]>;
  write: (sql: string, ...params: string[]) => Promise<void>;
}

/** Migrates, and runs statements one at a time, so that they take effect in the order they were asked for. */
export async function prepareDatabase(sqlite: Pick<SQLiteDatabase, 'execAsync' | 'getAllAsync'>): Promise<Database> {
  const [stored] = await sqlite.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  for (let version = stored?.user_version ?? 0; version < MIGRATIONS.length; version++) {
    await sqlite.execAsync(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
  }

  let queue: Promise<unknown> = Promise.resolve();
  function read<Row>(sql: string, ...params: string[]): Promise<Row[]> {
    const rows = queue.then(() => sqlite.getAllAsync<Row>(sql, params));
    queue = rows.catch(() => undefined);
    return rows;
  }
  return { read, write: async (sql, ...params) => void (await read(sql, ...params)) };
}

export async function eraseAccount(database: Database, accountId: string): Promise<void> {
  for (const table of ['records', 'device_values']) {
    await database.write(`DELETE FROM ${table} WHERE account = ?`, accountId);
  }
}
