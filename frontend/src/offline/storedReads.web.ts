import type { Database } from './database';
import type { StoredReads } from './storedReads';

/** Not in SQLite: its one worker would keep the user's own edits waiting while it wrote the drill catalogue. */
export function storedReads(_database: Database, account: string): StoredReads {
  const name = `reads-${account}`;
  const cache = caches.open(name);
  const addressOf = (key: string): string => `/reads/${encodeURIComponent(key)}`;
  return {
    getItem: async (key) => (await (await cache).match(addressOf(key)))?.text(),
    setItem: async (key, json) => (await cache).put(addressOf(key), new Response(json)),
    removeItem: async (key) => void (await (await cache).delete(addressOf(key))),
    erase: () => caches.delete(name),
  };
}
