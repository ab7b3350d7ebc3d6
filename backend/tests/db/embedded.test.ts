import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import type { OpenDatabase } from '../../src/db/database.ts';
import { openEmbedded, UPKEEP_EVERY_MS } from '../../src/db/embedded.ts';
import { useScratchFolder } from '../support/scratch.ts';

const dataDir = useScratchFolder();
let database: OpenDatabase;

beforeAll(async () => {
  // What a first start leaves behind when it is killed.
  fs.mkdirSync(join(dataDir, 'database.new'));
  fs.writeFileSync(join(dataDir, 'database.new', 'PG_VERSION'), '');
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  database = await openEmbedded(dataDir);
  await database.db.execute(sql`create table scores (points int)`);
});
afterAll(async () => {
  await database.close();
  vi.useRealTimers();
});

const valueOf = async (query: string) => Object.values((await database.db.execute(query)).rows[0])[0];

test('every commit is flushed to the disk', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  for (let points = 0; points < 20; points++) await database.db.execute(sql`insert into scores values (${points})`);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test('upkeep gives space back and makes a checkpoint', async () => {
  const checkpoint = () => valueOf('select checkpoint_lsn::text from pg_control_checkpoint()');
  await database.db.execute(sql`create table churn as select generate_series(1, 10000)`);
  await database.db.execute(sql`delete from churn`);
  const before = await checkpoint();
  await vi.advanceTimersByTimeAsync(UPKEEP_EVERY_MS);
  await expect.poll(checkpoint, { timeout: 30_000 }).not.toBe(before);
  expect(await valueOf(`select pg_relation_size('churn')::int`)).toBe(0);
});

test('the folder has one user at a time, and keeps its rows for the next', async () => {
  await database.db.execute(sql`insert into scores values (101)`);
  await expect(openEmbedded(dataDir)).rejects.toThrow('is in use');
  await database.close();
  database = await openEmbedded(dataDir);
  expect(await valueOf('select max(points) from scores')).toBe(101);
});
