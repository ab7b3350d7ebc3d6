import { DRILLS } from '@hoops/core/catalog/catalog.ts';
import { expect, test } from 'vitest';
import { useApi } from '../support/api.ts';

const api = useApi();

test('the catalogue comes whole, compressed or plain', async () => {
  const player = await api.signUp();
  const compressed = await player.get('/drills');
  const plain = await player.get('/drills', { 'accept-encoding': 'identity' });
  expect([compressed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(compressed.body.items).toEqual(JSON.parse(JSON.stringify(DRILLS)));
  expect((await player.get('/drills/summaries')).body.version).toBe(compressed.body.version);
  expect(plain.body).toEqual(compressed.body);
});

test('summaries leave out texts and diagrams', async () => {
  const { items } = (await (await api.signUp()).get('/drills/summaries')).body;
  expect(items.map(({ id }) => id)).toEqual(DRILLS.map(({ id }) => id));
  expect(items[0]).toMatchObject({ names: DRILLS[0].names, measure: DRILLS[0].measure });
  expect(items.filter((item) => item.diagram || item.text)).toEqual([]);
});

test('an unchanged catalogue is not sent again, and only to an account', async () => {
  const player = await api.signUp();
  const known = { 'if-none-match': (await player.get('/drills')).headers.get('etag') };
  expect(await player.get('/drills', known)).toMatchObject({ status: 304, body: '' });
  expect((await player.get('/drills/summaries', known)).status).toBe(200);
  expect((await api.visitor.get('/drills', known)).status).toBe(401);
});
