import { DAY_MS, MINUTE_MS } from '@hoops/core/dates.ts';
import { expect, test } from 'vitest';
import { afterStart, useApi } from '../support/api.ts';

const api = useApi();

test('changes the fields given and no others', async () => {
  const player = await api.signUp();
  const edit = { position: 'PG', level: 'elite', focusSkills: ['speed'], timeZone: 'Europe/Berlin', coachModeOn: true };
  const { body } = await player.patch('/me', { ...edit, isPro: true, email: 'new@example.com', under16: true });
  expect(body).toEqual({ ...player.user, ...edit });
  expect((await player.get('/me')).body).toEqual(body);
});

test('the last edit of each field wins, whenever it is uploaded', async () => {
  const player = await api.signUp();
  await player.patch('/me', { units: 'in', updatedAt: afterStart(-MINUTE_MS) });
  const { body } = await player.patch('/me', { units: 'cm', locale: 'de', updatedAt: afterStart(-DAY_MS) });
  expect(body).toMatchObject({ units: 'in', locale: 'de' });
});

test('edits of the same moment end alike in either order', async () => {
  const results = [];
  for (const order of [
    ['PG', 'C'],
    ['C', 'PG'],
  ]) {
    const player = await api.signUp();
    for (const position of order) await player.patch('/me', { position, updatedAt: afterStart(-1) });
    results.push((await player.get('/me')).body.position);
  }
  expect(results).toEqual(['PG', 'PG']);
});

test('a clock in the future does not win for ever', async () => {
  const player = await api.signUp();
  await player.patch('/me', { level: 'elite', updatedAt: afterStart(365 * DAY_MS) });
  api.clock.advance(MINUTE_MS);
  expect((await player.patch('/me', { level: 'beginner', updatedAt: afterStart(MINUTE_MS) })).body.level).toBe(
    'beginner',
  );
});

test('refuses bad settings whole, and tidies lists', async () => {
  const player = await api.signUp();
  const { body } = await player.patch('/me', {
    units: 'in',
    position: 'QB',
    focusSkills: ['speed', 'passing', 'jumping', 'shooting'],
    trainingDays: [1, 1, 2, 3],
    timeZone: 'Mars/Olympus',
  });
  expect(body.error.fields).toEqual({
    position: 'invalid',
    focusSkills: 'tooBig',
    trainingDays: 'tooSmall',
    timeZone: 'unknownTimeZone',
  });
  const tidied = await player.patch('/me', { trainingDays: [7, 3, 3, 5, 1] });
  expect(tidied.body).toMatchObject({ units: 'cm', trainingDays: [1, 3, 5, 7] });
});

test('Pro ends with its expiry', async () => {
  const player = await api.signUp();
  await api.makePro(player.id, new Date(afterStart(DAY_MS)));
  expect((await player.get('/me')).body.isPro).toBe(true);
  api.clock.advance(DAY_MS);
  expect((await player.get('/me')).body.isPro).toBe(false);
});
