import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { listTables, schemaVersion } from './schema.ts';

// A backup is gzipped text. Its first line is a header in JSON, and each other line a table's name, a tab and a row
// in JSON. That is the same for both databases and any version of PostgreSQL, so it also moves data between them.
export const BACKUP_FORMAT = 'basketball-training-coach backup 1';

const ROWS_PER_FETCH = 200;

/** Writes one consistent snapshot, and returns how many rows it has. The file appears only once it is whole. */
export async function backUp(db: Db, file: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  let rowCount = 0;

  async function* lines(tx: Db): AsyncGenerator<string> {
    yield `${JSON.stringify({ format: BACKUP_FORMAT, schemaVersion: await schemaVersion(tx) })}\n`;
    for (const { name } of await listTables(tx)) {
      await tx.execute(
        sql`declare reader cursor for select to_jsonb(t.*)::text as json from ${sql.identifier(name)} t`,
      );
      for (;;) {
        const { rows } = await tx.execute<{ json: string }>(sql.raw(`fetch ${ROWS_PER_FETCH} from reader`));
        if (rows.length === 0) break;
        rowCount += rows.length;
        yield rows.map(({ json }) => `${name}\t${json}\n`).join('');
      }
      await tx.execute(sql`close reader`);
    }
  }

  const draft = `${file}.part`;
  try {
    await db.transaction(
      (tx) => pipeline(lines(tx), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true })),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return rowCount;
}
