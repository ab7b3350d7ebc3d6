import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const TRIES = 'sqlite.tries';
const MOST_TRIES = 5;
const PAUSE_MS = 500;
/** A browser pays for each page that it reads, whatever its size. This takes effect on a new database only. */
const PAGE_BYTES = 65_536;

/**
 * After a reload, the old page's worker may hold the files for up to two seconds. The new worker does not recover
 * from a failed open, so the page loads again. If the files stay held, another tab has them.
 */
export async function openSqlite(name: string): Promise<SQLiteDatabase> {
  const tries = Number(sessionStorage.getItem(TRIES)) + 1;
  sessionStorage.removeItem(TRIES);
  try {
    const sqlite = await openDatabaseAsync(name);
    await sqlite.execAsync(`PRAGMA page_size = ${PAGE_BYTES}`);
    return sqlite;
  } catch (error) {
    if (tries >= MOST_TRIES) throw error;
    sessionStorage.setItem(TRIES, String(tries));
    return new Promise(() => setTimeout(() => location.reload(), PAUSE_MS));
  }
}
