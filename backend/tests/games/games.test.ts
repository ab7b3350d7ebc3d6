import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { afterStart, TEST_START, useApi } from '../support/api.ts';
import { setUpTeam } from '../support/team.ts';
import { addSeason, badgesOf, putGame } from './support.ts';

const api = useApi();

test('a season needs no targets, a points mismatch is accepted, and the summary averages the games', async () => {
  const player = await api.signUp();
  const seasonId = randomUUID();
  const fields = { name: 'Winter', startDate: '2026-10-01', endDate: null, teamId: null, updatedAt: TEST_START };
  expect((await player.put(`/seasons/${seasonId}`, fields)).body).toMatchObject({ ownerId: player.id, targets: {} });
  const { body } = await putGame(player, { seasonId, pts: 20, reb: 3, fg2m: 3, fg2a: 4, fg3a: 2 });
  expect(body).toMatchObject({ pts: 20, userId: player.id });
  await putGame(player, { seasonId, pts: 10, ast: 1 });
  await putGame(player, { seasonId: (await addSeason(player)).id, pts: 50 });

  const summary = (await player.get(`/seasons/${seasonId}/summary`)).body;
  expect(summary).toMatchObject({ games: 2, ppg: 15, rpg: 1.5, apg: 0.5, p2: 75, p3: 0, ft: null });
});

test('impossible figures are refused by field', async () => {
  const player = await api.signUp();
  const season = await addSeason(player);
  const fieldsOf = async (call: ReturnType<typeof putGame>) => (await call).body.error.fields;
  const edit = (change: object) => player.put(`/seasons/${season.id}`, { ...season, updatedAt: TEST_START, ...change });
  expect(await fieldsOf(putGame(player, { seasonId: season.id, fg3m: 5, fg3a: 3 }))).toEqual({
    fg3m: 'makesAboveAttempts',
  });
  expect(await fieldsOf(putGame(player, { seasonId: season.id, reb: -1 }))).toEqual({ reb: 'tooSmall' });
  expect(await fieldsOf(edit({ targets: { p3: 101 } }))).toEqual({ 'targets.p3': 'tooBig' });
  expect(await fieldsOf(edit({ endDate: '2026-09-30' }))).toEqual({ endDate: 'endBeforeStart' });
});

test("someone else's season takes no game and gives no summary", async () => {
  const [owner, other] = [await api.signUp(), await api.signUp()];
  const { id: seasonId } = await addSeason(owner);
  expect((await putGame(other, { seasonId })).status).toBe(404);
  expect((await other.get(`/seasons/${seasonId}/summary`)).status).toBe(404);
  expect((await owner.get(`/seasons/${seasonId}/summary`)).body.games).toBe(0);
});

test('deleting a season removes its games, and a game that arrives afterwards is refused', async () => {
  const player = await api.signUp();
  const { id: seasonId } = await addSeason(player);
  const game = (await putGame(player, { seasonId })).body;
  await player.delete(`/seasons/${seasonId}`);

  const { items } = (await player.get('/sync')).body;
  expect(items).toContainEqual({ kind: 'game', record: { id: game.id, updatedAt: game.updatedAt, deleted: true } });
  expect((await putGame(player, { seasonId })).body.error.fields).toEqual({ seasonId: 'notFound' });
});

test('a deletion that arrives late spares a game logged after it was made', async () => {
  const player = await api.signUp();
  const { id: seasonId } = await addSeason(player);
  await putGame(player, { seasonId, pts: 4 });
  await putGame(player, { seasonId, pts: 22, updatedAt: afterStart(-1000) });
  for (let sent = 0; sent < 2; sent++) {
    await player.delete(`/seasons/${seasonId}?updatedAt=${afterStart(-2000)}`);
    expect((await player.get(`/seasons/${seasonId}/summary`)).body).toMatchObject({ games: 1, ppg: 22 });
  }
});

test("a team's games are its coaches' alone, and earn nobody a badge", async () => {
  const { teamId, path, head, assistant, player, former, outsider } = await setUpTeam(api);
  const { id: seasonId } = await addSeason(head, { teamId });
  const game = (await putGame(assistant, { seasonId, pts: 71, reb: 30, opponentPts: 64 })).body;
  expect(game).toMatchObject({ teamId, opponentPts: 64 });
  expect((await head.get(`${path}/games`)).body.games).toEqual([game]);
  expect((await head.get(`/seasons/${seasonId}/summary`)).body.ppg).toBe(71);
  expect([await badgesOf(head), await badgesOf(assistant)]).toEqual([[], []]);

  for (const [person, status] of [
    [player, 403],
    [former, 404],
    [outsider, 404],
  ] as const) {
    expect((await putGame(person, { seasonId })).status).toBe(status);
    expect((await person.get(`${path}/games`)).status).toBe(status);
    expect((await person.get(`/seasons/${seasonId}/summary`)).status).toBe(status);
    expect((await person.delete(`/games/${game.id}`)).status).toBe(status);
  }

  await assistant.delete(`/seasons/${seasonId}`);
  const deleted = [expect.objectContaining({ deleted: true })];
  expect((await head.get(`${path}/games`)).body).toEqual({ seasons: deleted, games: deleted });
});
