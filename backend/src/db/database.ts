import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { EventBus } from '../live/eventBus.ts';
import type { Settings } from '../settings.ts';

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface OpenDatabase {
  db: Db;
  events: EventBus;
  close: () => Promise<void>;
}

/** Opens and migrates it. Each driver is loaded on demand, so a process pays for one of them only. */
export async function openDatabase(
  { databaseUrl, dataDir }: Settings,
  migrationsFolder?: string,
): Promise<OpenDatabase> {
  if (databaseUrl) return (await import('./postgres.ts')).openPostgres(databaseUrl, migrationsFolder);
  return (await import('./embedded.ts')).openEmbedded(dataDir, migrationsFolder);
}
