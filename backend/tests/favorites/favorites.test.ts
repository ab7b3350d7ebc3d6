import { expect, test } from 'vitest';
import { TEST_START, useApi } from '../support/api.ts';

const api = useApi();

test('two players star the same drill, and one unstars it', async () => {
  const [first, second] = [await api.signUp(), await api.signUp({ level: 'elite' })];
  const star = { id: 'form-shooting', updatedAt: TEST_START, createdAt: TEST_START };
  for (const player of [first, second]) {
    expect((await player.put('/favorites/form-shooting', { updatedAt: TEST_START })).body).toEqual(star);
  }

  api.clock.advance(60 * 60_000);
  expect((await first.delete('/favorites/form-shooting')).body).toMatchObject({ deleted: true });

  expect((await first.get('/favorites')).body).toEqual({ items: [] });
  expect((await second.get('/favorites')).body).toEqual({ items: [star] });
  expect((await second.get('/sync')).body.items).toEqual([{ kind: 'favorite', record: star }]);
});
