import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** SQLite compiled to WebAssembly, behind the part of expo-sqlite's API that the app uses. */
export async function openSqlite(_name?: string, stored?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(stored);
  return {
    execAsync: async (sql: string) => void database.exec(sql),
    async getAllAsync(sql: string, params: string[] = []) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, params);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
    dump: (): Uint8Array => database.export(),
    close: () => database.close(),
  };
}
