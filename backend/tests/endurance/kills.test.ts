import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signUpAt, visitor } from '../support/client.ts';
import { useScratchFolder } from '../support/scratch.ts';
import { spawnServer } from './processes.ts';
import { expectAllKept, writeUntilFailure } from './writers.ts';

const scratch = useScratchFolder();

test('thirty kills during writes lose no acknowledged record', async () => {
  const env = { DATA_DIR: join(scratch, 'data') };
  let server = spawnServer(env);
  onTestFinished(async () => void (await server.kill()));

  // Even before the first start has finished making the database.
  await expect.poll(() => existsSync(join(env.DATA_DIR, 'database.new')), { interval: 5 }).toBe(true);
  await server.kill();

  server = spawnServer(env);
  let url = await server.ready();
  const player = await signUpAt(url);
  const acknowledged: string[] = [];

  for (let round = 0; round < 30; round++) {
    const goal = acknowledged.length + 20 + 3 * round;
    const writers = Array.from({ length: 8 }, () => writeUntilFailure(url, player, acknowledged));
    await expect.poll(() => acknowledged.length, { interval: 1 + round }).toBeGreaterThan(goal);
    await server.kill();
    await Promise.all(writers);

    server = spawnServer(env);
    url = await server.ready();
    Object.assign(player.tokens, (await visitor(url).post('/auth/refresh', player.tokens)).body);
    await expectAllKept(url, player, acknowledged);
  }

  await expect(spawnServer(env).ready()).rejects.toThrow('ended before it was ready');
  expect(await server.kill('SIGTERM')).toBe(0);
});
