import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../src/app.ts';
import { readSettings, type Settings } from '../../src/settings.ts';
import { TEST_START, useApi } from '../support/api.ts';
import { useScratchFolder } from '../support/scratch.ts';

const api = useApi((app, { db }) => {
  app.log.level = 'silent';
  app.get('/broken', () => db.execute(sql`select * from no_such_table where secret = ${'hidden'}`));
  app.post('/echo', async ({ body }) => ({ body }));
});
const scratch = useScratchFolder();

async function appWith(settings: Partial<Settings>) {
  const app = await createApp({ ...api.services, settings: { ...api.services.settings, ...settings } });
  onTestFinished(() => app.close());
  return app;
}

describe('errors', () => {
  test('a failed query tells the client nothing', async () => {
    const { status, body } = await (await api.signUp()).get('/broken');
    expect([status, body]).toEqual([500, { error: { code: 'serverError', message: 'The server failed. Try again.' } }]);
  });

  test.each([
    ['{"a":[{"b":"x\\u0000"}]}', { 'a.0.b': 'badCharacter' }],
    ['{"a":"\\ud83c"}', { a: 'badCharacter' }],
    ['{"\\u0000":1}', { body: 'badCharacter' }],
    ['{"a":1e400}', { a: 'tooBig' }],
    [`${'['.repeat(17)}${']'.repeat(17)}`, { [Array(16).fill(0).join('.')]: 'tooDeep' }],
  ])('%s is refused on any route', async (json, fields) => {
    const { status, body } = await (
      await api.signUp()
    ).post('/echo', Buffer.from(json), { 'content-type': 'application/json' });
    expect([status, body.error.fields]).toEqual([400, fields]);
  });

  test('emoji pass, and so does an empty body that is labelled as JSON', async () => {
    const player = await api.signUp();
    expect((await player.post('/echo', { name: '🏀' })).body).toEqual({ body: { name: '🏀' } });
    expect((await player.post('/echo', undefined, { 'content-type': 'application/json' })).status).toBe(200);
  });

  test('an unknown or unreadable address gets the error shape', async () => {
    expect((await api.visitor.get('/nowhere')).body.error.code).toBe('notFound');
    expect((await api.visitor.get('/media/%zz')).body.error.code).toBe('invalid');
  });
});

test('a browser on another origin may use every verb', async () => {
  const { headers } = await api.visitor.request('OPTIONS', '/me', undefined, {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization, idempotency-key',
  });
  expect(headers.get('access-control-allow-methods')).toBe('GET, POST, PUT, PATCH, DELETE');
  expect(headers.get('access-control-allow-headers')).toBe('authorization, idempotency-key');
});

test("an account's writes are limited, its reads and other accounts are not", async () => {
  const app = await appWith({ writesPerMinute: 2 });
  const [player, other] = [await api.signUp(), await api.signUp()];
  const call = async ({ tokens }: typeof player, method: 'PUT' | 'GET', url: string) => {
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    return (await app.inject({ method, url, headers, body: { updatedAt: TEST_START } })).statusCode;
  };
  for (const status of [200, 200, 429]) expect(await call(player, 'PUT', '/favorites/a')).toBe(status);
  expect([await call(player, 'GET', '/me'), await call(other, 'PUT', '/favorites/a')]).toEqual([200, 200]);
});

test.each([
  [0, 429],
  [1, 401],
])('with %i proxies, a second forwarded address gets %i', async (proxies, status) => {
  const app = await appWith({ proxies, signInsPerAddress: 1 });
  const body = { email: 'nobody@example.com', password: 'wrong' };
  const loginFrom = (address: string) =>
    app.inject({ method: 'POST', url: '/auth/login', body, headers: { 'x-forwarded-for': address } });
  await loginFrom('192.0.2.1');
  expect((await loginFrom('192.0.2.2')).statusCode).toBe(status);
});

describe('the web build', () => {
  const webDir = join(scratch, 'web');
  const script = `index-${'a1'.repeat(16)}.js`;
  beforeAll(() => {
    mkdirSync(webDir);
    writeFileSync(join(scratch, 'private.txt'), 'private');
    writeFileSync(join(webDir, 'index.html'), '<p>app');
    writeFileSync(join(webDir, script), 'run()');
    writeFileSync(join(webDir, `${script}.br`), brotliCompressSync('run()'));
    writeFileSync(join(webDir, `${script}.gz`), gzipSync('run()'));
  });

  test('any page is index.html, uncached, and usable over plain http', async () => {
    const app = await appWith({ webDir });
    expect((await app.inject('/')).headers.location).toBe('/app/');
    for (const url of ['/app/', '/app/drills/mikan?from=1.5', '/app/players/mia.k']) {
      const { statusCode, body, headers } = await app.inject({ url, headers: { accept: 'text/html' } });
      expect([statusCode, body, headers['cache-control']]).toEqual([200, '<p>app', 'no-cache']);
      expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
      expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    }
  });

  test.each(['br', 'gzip', undefined])('a hashed file is immutable, with the encoding %s', async (encoding) => {
    const app = await appWith({ webDir });
    const { headers } = await app.inject({ url: `/app/${script}`, headers: { 'accept-encoding': encoding ?? '' } });
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers['content-type']).toContain('javascript');
    expect(headers['cache-control']).toContain('immutable');
  });

  test('a missing script, and a file outside the build, are not found', async () => {
    const app = await appWith({ webDir });
    for (const url of ['/app/old.js', '/app/..%2fprivate.txt']) expect((await app.inject(url)).statusCode).toBe(404);
  });

  test('says so when it is not built', async () => {
    const app = await appWith({ webDir: join(scratch, 'missing') });
    expect((await app.inject('/app/')).json().error.message).toContain('not built');
  });
});

test('settings default to what is safe, and name what is wrong', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({ port: 3000, host: '127.0.0.1', proxies: 0, localBilling: true });
  expect(readSettings({ NODE_ENV: 'production' }).localBilling).toBe(false);
  expect(readSettings({ NODE_ENV: 'production', LOCAL_BILLING: 'on' }).localBilling).toBe(true);
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT');
});

test("the stand-in's faults hit their target and end", async () => {
  const player = await api.signUp();
  api.fail({ path: '/me', times: 1 });
  api.limit({ method: 'GET', path: /sync/, retryAfterSeconds: 7 });
  api.drop('request', { method: 'PUT' });
  api.delay(60_000, { path: '/health' });
  expect([(await player.get('/me')).status, (await player.get('/me')).status]).toEqual([500, 200]);
  expect((await player.get('/sync')).body.error).toMatchObject({ code: 'cooldown', retryAfterSeconds: 7 });
  await expect(player.put('/favorites/a', { updatedAt: TEST_START })).rejects.toThrow('fetch failed');
  await expect(fetch(`${api.url}/health`, { signal: AbortSignal.timeout(100) })).rejects.toThrow('timeout');
  api.restore();
  expect((await player.get('/sync')).body.items).toEqual([]);
});
