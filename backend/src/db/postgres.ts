import { SECOND_MS } from '@hoops/core/dates.ts';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { openPostgresBus } from '../live/postgresBus.ts';
import { MIGRATIONS_DIR } from '../paths.ts';
import type { Db, OpenDatabase } from './database.ts';

const POOL_SIZE = 10;

export async function openPostgres(connectionString: string, migrationsFolder = MIGRATIONS_DIR): Promise<OpenDatabase> {
  await migrateAlone(connectionString, migrationsFolder);
  const pool = new pg.Pool({ connectionString, max: POOL_SIZE, connectionTimeoutMillis: 10 * SECOND_MS });
  // A lost connection fails its query and is replaced. Unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const bus = await openPostgresBus(connectionString, pool);
  return {
    db: pooledDb(pool),
    events: bus,
    async close() {
      await bus.close();
      await pool.end();
    },
  };
}

function pooledDb(pool: pg.Pool): Db {
  const db: Db = drizzle(pool, { casing: 'snake_case' });
  const byClient = new WeakMap<pg.PoolClient, Db>();
  // Drizzle never gives a connection back if its BEGIN fails, so restarts of the database would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      if (!byClient.has(client)) byClient.set(client, drizzle(client, { casing: 'snake_case' }));
      return await byClient.get(client)!.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateAlone(connectionString: string, migrationsFolder: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10 * SECOND_MS });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
