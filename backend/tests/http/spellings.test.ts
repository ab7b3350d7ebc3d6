import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_START, useApi } from '../support/api.ts';
import { GUARD } from '../training/support.ts';

const api = useApi();

test('a choice is read in any letter case and with outer spaces', async () => {
  const player = await api.signUp();
  const { body } = await player.patch('/me', { position: ' pg', level: 'Elite ', focusSkills: ['FREETHROWS'] });
  expect(body).toMatchObject({ position: 'PG', level: 'elite', focusSkills: ['freeThrows'] });
});

test('a word that is no choice is answered with the choices', async () => {
  const { body } = await (await api.signUp()).patch('/me', { level: 'pro' });
  expect(body.error.fields).toEqual({ level: 'invalid' });
  expect(body.error.message).toMatch(/level.*beginner.*elite/);
});

test('null stands for a field that is left out', async () => {
  const player = await api.signUp(GUARD);
  const results = [{ testId: 'sprint', value: 4.1, unit: 's', attempts: null, takenAt: null }];
  const run = { date: '2027-03-10', takenAt: TEST_START, updatedAt: TEST_START, level: 'intermediate', results };
  const saved = await player.put(`/combine-runs/${randomUUID()}`, { ...run, open: null });
  expect(saved.body.results).toEqual([{ testId: 'sprint', value: 4.1, unit: 's', receivedAt: TEST_START }]);

  const [session] = (await player.post('/plans')).body.sessions;
  api.clock.advance(1000);
  const edit = { ...session, updatedAt: api.clock.now().toISOString() };
  const items = session.items.map((item: object) => ({ ...item, madeReps: null }));
  expect((await player.put(`/sessions/${session.id}`, { ...edit, items, completedAt: null })).body).toEqual(edit);
});
