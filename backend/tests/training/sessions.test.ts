import { randomUUID } from 'node:crypto';
import type { Session } from '@hoops/core/plan/session.ts';
import { expect, test } from 'vitest';
import { useApi } from '../support/api.ts';
import { GUARD, completed } from './support.ts';

const api = useApi();

async function playerWithSession(fields = {}) {
  const player = await api.signUp({ ...GUARD, ...fields });
  const sessions: Session[] = (await player.post('/plans')).body.sessions;
  api.clock.advance(60_000);
  const session = sessions.find(({ items }) => items.some(({ attempts }) => attempts))!;
  return { player, session, done: completed(session, api.clock.now()), path: `/sessions/${session.id}` };
}

test('a finished session comes back whole, and an older edit does not undo it', async () => {
  const { player, session, done, path } = await playerWithSession();
  expect((await player.put(path, done)).body).toEqual(done);
  expect((await player.put(path, { ...session, status: 'in_progress' })).body).toEqual(done);
});

test('a drill run on its own needs no plan', async () => {
  const { player, done } = await playerWithSession();
  const own = { ...done, id: randomUUID(), planId: null, items: done.items.slice(1, 2) };
  expect((await player.put(`/sessions/${own.id}`, own)).body).toEqual(own);
});

test("a done session without a date gets the day in the account's zone", async () => {
  const { player, done, path } = await playerWithSession({ timeZone: 'Pacific/Auckland' });
  expect((await player.put(path, { ...done, completedOn: undefined })).body.completedOn).toBe('2027-03-11');
});

test.each([
  [{ madeReps: 51, attempts: 50 }, 'madeReps'],
  [{ madeReps: -1 }, 'madeReps'],
  [{ madeReps: 2.5 }, 'madeReps'],
  [{ madeReps: 0, attempts: 0 }, 'attempts'],
  [{ attempts: undefined }, 'attempts'],
  [{ seconds: 0 }, 'seconds'],
])('%j is refused by its field, and the session stays as it was', async (change, field) => {
  const { player, session, done, path } = await playerWithSession();
  const items = [{ ...done.items.find(({ attempts }) => attempts), ...change }];
  const { status, body } = await player.put(path, { ...done, items });

  expect([status, Object.keys(body.error.fields)]).toEqual([400, [`items.0.${field}`]]);
  expect((await player.get('/sessions')).body.items).toContainEqual(session);
});

test("nobody reads, overwrites, deletes or adds to another's plan", async () => {
  const { player, session, done, path } = await playerWithSession();
  const other = await api.signUp(GUARD);

  expect((await other.put(path, done)).status).toBe(404);
  expect((await other.delete(path)).status).toBe(404);
  expect((await other.put(`/sessions/${randomUUID()}`, done)).status).toBe(400);
  expect((await other.get('/sessions')).body.items).toEqual([]);
  expect((await other.get('/plans/current')).status).toBe(404);
  expect((await api.visitor.post('/plans')).status).toBe(401);
  expect((await player.get('/sessions')).body.items).toContainEqual(session);
});
