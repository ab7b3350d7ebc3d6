import { randomUUID } from 'node:crypto';
import { SOCKET_UNAUTHORIZED, type LiveEvent } from '@hoops/core/api/events.ts';
import { expect, test } from 'vitest';
import { ACCESS_LIFETIME_MS } from '../../src/auth/accessTokens.ts';
import { useApi } from '../support/api.ts';
import { openSocket } from '../support/client.ts';

const api = useApi();

const shared: LiveEvent = { type: 'play.shared', teamId: 'team', playId: 'play' };
const challenged: LiveEvent = { type: 'challenge.updated', challengeId: 'challenge' };
const patiently = { timeout: 20_000 };

test('an event reaches every device of its users once, and nobody else', async () => {
  const [member, outsider] = [await api.signUp(), await api.signUp()];
  const [phone, tablet, outside] = [await member.listen(), await member.listen(), await outsider.listen()];
  const crowd = Array.from({ length: 400 }, () => randomUUID());
  await api.emit([...crowd, member.id, member.id], shared);
  await api.emit([member.id, outsider.id], challenged);
  await expect
    .poll(() => [phone.events, tablet.events, outside.events], patiently)
    .toEqual([[shared, challenged], [shared, challenged], [challenged]]);
});

test('the token can come in a header', async () => {
  const { tokens } = await api.signUp();
  const { messages } = await openSocket(api.url, { authorization: `Bearer ${tokens.accessToken}` });
  await expect.poll(() => messages, patiently).toEqual([{ type: 'ready' }]);
});

test.each(['{"accessToken":"wrong"}', '{"accessToken":7}', 'null', 'hello'])(
  'the hello %s is refused',
  async (hello) => {
    const { socket, messages, closed } = await openSocket(api.url);
    socket.send(hello);
    expect([await closed, messages]).toEqual([SOCKET_UNAUTHORIZED, []]);
  },
);

test('an oversized message closes the socket and harms nothing', async () => {
  const { socket, closed } = await openSocket(api.url);
  socket.send('x'.repeat(100_000));
  expect([1006, 1009]).toContain(await closed);
  expect((await api.visitor.get('/health')).status).toBe(200);
});

test('the socket closes by itself when its token expires', async () => {
  const player = await api.signUp();
  api.clock.advance(ACCESS_LIFETIME_MS - 50);
  expect(await (await player.listen()).closed).toBe(SOCKET_UNAUTHORIZED);
});

test('nothing is sent to an expired token', async () => {
  const player = await api.signUp();
  const { events, closed } = await player.listen();
  api.clock.advance(ACCESS_LIFETIME_MS);
  await api.emit([player.id], shared);
  expect([await closed, events]).toEqual([SOCKET_UNAUTHORIZED, []]);
});
