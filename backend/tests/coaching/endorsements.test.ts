import { expect, test } from 'vitest';
import { useApi } from '../support/api.ts';
import { PASSWORD } from '../support/client.ts';
import { setUpTeam } from '../support/team.ts';

const api = useApi();

async function setUp() {
  const team = await setUpTeam(api);
  const endorse = (coach: typeof team.head, fields = {}) =>
    coach.post(`${team.path}/endorsements`, { playerId: team.player.id, drillId: 'mikan-drill', ...fields });
  return { ...team, endorse, received: async () => (await team.player.get('/endorsements')).body.items };
}

test('an endorsement reaches its player live, with the note, and nobody else', async () => {
  const { head, assistant, player, teamId, endorse, received } = await setUp();
  const [own, other] = [await player.listen(), await assistant.listen()];
  const { body } = await endorse(head, { note: '  Left hand <b>first</b> ' });
  expect(body).toMatchObject({ coachName: 'Sample Head', teamName: 'Sample Hawks', note: 'Left hand <b>first</b>' });
  expect(await received()).toEqual([body]);
  await expect.poll(() => own.events).toEqual([{ type: 'endorsement.created', teamId, drillId: 'mikan-drill' }]);
  expect(other.events).toEqual([]);
  expect((await assistant.get('/endorsements')).body.items).toEqual([]);
  own.close();
  other.close();
});

test("endorsing again replaces one's own note and leaves another coach's", async () => {
  const { head, assistant, endorse, received } = await setUp();
  await endorse(head, { note: 'First' });
  await endorse(assistant, { note: 'Second' });
  api.clock.advance(1000);
  await endorse(head, { note: 'Third' });
  expect((await received()).map(({ note }: { note: string }) => note)).toEqual(['Third', 'Second']);
});

test('only a coach endorses or withdraws, and only a known drill for a player of the roster', async () => {
  const { head, assistant, player, former, outsider, endorse, received } = await setUp();
  expect([(await endorse(player)).status, (await endorse(outsider)).status]).toEqual([403, 404]);
  for (const { id } of [former, outsider, assistant]) expect((await endorse(head, { playerId: id })).status).toBe(404);
  expect((await endorse(head, { drillId: 'no-such' })).body.error.fields).toEqual({ drillId: 'unknownDrill' });
  expect((await endorse(head, { note: 'x'.repeat(281) })).body.error.fields).toEqual({ note: 'noteTooLong' });

  const address = `/endorsements/${(await endorse(head, { note: '🏀'.repeat(280) })).body.id}`;
  expect([(await player.delete(address)).status, (await outsider.delete(address)).status]).toEqual([403, 404]);
  expect((await assistant.delete(address)).status).toBe(204);
  expect(await received()).toEqual([]);
});

test("the export has one's endorsements and practices, and deleting a coach leaves the team only the practices", async () => {
  const { head, assistant, player, path, endorse, received } = await setUp();
  await endorse(assistant, { note: 'Stay low' });
  const { id } = (await assistant.post(`${path}/practices`, { durationMin: 60, focus: 'pace' })).body;
  const endorsements = [{ note: 'Stay low' }];
  expect((await assistant.get('/me/export')).body).toMatchObject({ endorsements, practices: [{ id }] });
  expect((await player.get('/me/export')).body).toMatchObject({ endorsements, practices: [] });

  expect((await assistant.delete('/me', { password: PASSWORD })).status).toBe(204);
  expect(await received()).toEqual([]);
  expect((await head.get(`/practices/${id}`)).body.createdBy).toBeNull();
});
