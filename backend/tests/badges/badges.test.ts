import { BADGES } from '@hoops/core/badges/badges.ts';
import type { Session } from '@hoops/core/plan/session.ts';
import { expect, test } from 'vitest';
import { doneSession, HISTORIES } from '../../../core/tests/badges/samples.ts';
import { addSeason, badgesOf, putGame } from '../games/support.ts';
import { afterStart, TEST_START, useApi } from '../support/api.ts';
import type { Player } from '../support/client.ts';

const api = useApi();

async function train(player: Player, ...sessions: Session[]) {
  for (const session of sessions) expect((await player.put(`/sessions/${session.id}`, session)).status).toBe(200);
}

test('ten rebounds earn their badge once, and it outlives the game', async () => {
  const player = await api.signUp();
  const { id: seasonId } = await addSeason(player);
  await putGame(player, { seasonId, reb: 9 });
  expect(await badgesOf(player)).toEqual(['games-1']);

  const { id } = (await putGame(player, { seasonId, reb: 10 })).body;
  api.clock.advance(60_000);
  await putGame(player, { seasonId, reb: 11 });
  await player.delete(`/seasons/${seasonId}`);
  const { items } = (await player.get('/sync')).body;
  const record = expect.objectContaining({ badgeId: 'gameRebounds-10', earnedAt: TEST_START, earnedWith: id });
  expect(items).toContainEqual({ kind: 'badge', record });
  expect(await badgesOf(player)).toHaveLength(2);
});

test('repeats, edits and deletions do not swell a career total', async () => {
  const player = await api.signUp();
  const [{ id: seasonId }, dropped] = [await addSeason(player), await addSeason(player)];
  await putGame(player, { seasonId: dropped.id, ast: 60 });
  await player.delete(`/seasons/${dropped.id}`);
  await player.delete(`/games/${(await putGame(player, { seasonId, ast: 60 })).body.id}`);
  const game = (await putGame(player, { seasonId, ast: 60 })).body;
  await putGame(player, game);
  await putGame(player, { ...game, ast: 99, updatedAt: afterStart(-1000) });
  expect(await badgesOf(player)).not.toContain('assists-100');

  await putGame(player, { seasonId, ast: 1 });
  expect(await badgesOf(player)).toContain('assists-100');
});

test('27, 28 and 29 March 2027 in Berlin are a streak of 3, across the clock change', async () => {
  api.clock.freeze('2027-03-30T12:00:00.000Z');
  const player = await api.signUp({ timeZone: 'Europe/Berlin' });
  // In UTC these fall on the 26th, the 28th and the 28th.
  const instants = ['2027-03-27T00:30:00+01:00', '2027-03-28T23:30:00+02:00', '2027-03-29T00:30:00+02:00'];
  await train(player, ...instants.map((completedAt) => doneSession('', 30, { completedAt, completedOn: undefined })));
  expect((await badgesOf(player)).filter((id) => id.startsWith('streak'))).toEqual(['streak-2', 'streak-3']);
});

test('a late upload that closes a gap earns the longest streak', async () => {
  const player = await api.signUp();
  const sessions = HISTORIES.streak(30).sessions!;
  const [late] = sessions.splice(1, 1);
  await train(player, ...sessions);
  expect(await badgesOf(player)).not.toContain('streak-30');
  await train(player, late);
  expect(await badgesOf(player)).toContain('streak-30');
});

test('a deleted session no longer links two days', async () => {
  const player = await api.signUp();
  const [first, second, third] = HISTORIES.streak(3).sessions!;
  await train(player, first, second);
  await player.delete(`/sessions/${second.id}`);
  await train(player, third);
  expect(await badgesOf(player)).toEqual(['sessions-1', 'streak-2']);
});

test('a flight that skips a date keeps the streak', async () => {
  const player = await api.signUp();
  const losAngeles = doneSession('2027-02-01', 30, { completedAt: '2027-02-02T02:00:00.000Z', utcOffsetMin: -480 });
  const sydney = doneSession('2027-02-03', 30, { completedAt: '2027-02-03T01:00:00.000Z', utcOffsetMin: 660 });
  await train(player, losAngeles, sydney);
  expect(await badgesOf(player)).toContain('streak-2');
});

test('a combine earns its rating badges', async () => {
  const player = await api.signUp({ level: 'intermediate' });
  const [run] = HISTORIES.category(85).runs!;
  await player.put(`/combine-runs/${run.id}`, run);
  expect(await badgesOf(player)).toEqual(['category-60', 'category-80', 'tests-1']);
});

test('games saved at the same time are all counted', async () => {
  const player = await api.signUp();
  const { id: seasonId } = await addSeason(player);
  const { threshold } = BADGES.find(({ id }) => id === 'games-25')!;
  await Promise.all(Array.from({ length: threshold }, () => putGame(player, { seasonId })));
  expect(await badgesOf(player)).toEqual(['games-1', 'games-25']);
});
