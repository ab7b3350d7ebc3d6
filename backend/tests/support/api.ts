import { beforeAll, beforeEach } from 'vitest';
import { openPostgres } from '../../src/db/postgres.ts';
import type { Feature } from '../../src/features.ts';
import { signUpAt, visitor } from './client.ts';
import { freshDatabase } from './postgres.ts';
import { startStandIn } from './standIn.ts';
import { openInMemory } from '../../src/db/embedded.ts';

/** A Wednesday. The clock stands here at the start of each test. */
export const TEST_START = '2027-03-10T12:00:00.000Z';

async function openTestDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openInMemory();
  return openPostgres(await freshDatabase(serverUrl, `hoops_test_${process.env.VITEST_POOL_ID}`));
}

let workerDatabase: ReturnType<typeof openTestDatabase> | undefined;

async function startApi(extraFeatures: Feature[]) {
  const database = { ...(await (workerDatabase ??= openTestDatabase())), close: async () => {} };
  const standIn = await startStandIn({ database, extraFeatures });
  return {
    ...standIn,
    visitor: visitor(standIn.url),
    signUp: (fields?: Parameters<typeof signUpAt>[1]) => signUpAt(standIn.url, fields),
  };
}

export type TestApi = Awaited<ReturnType<typeof startApi>>;

/** Call it at the top of a test file. Each test then finds an empty database and a clock that stands still. */
export function useApi(...extraFeatures: Feature[]) {
  const api = {} as TestApi;
  beforeAll(async () => {
    Object.assign(api, await startApi(extraFeatures));
    return api.close;
  });
  beforeEach(async () => {
    await api.reset();
    api.clock.freeze(TEST_START);
  });
  return api;
}

/** The instant that many milliseconds after `TEST_START`, or before it if negative. */
export function afterStart(ms: number) {
  return new Date(Date.parse(TEST_START) + ms).toISOString();
}
