import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '@hoops/core/random.ts';
import { expect, test } from 'vitest';
import { sprint } from '../arena/support.ts';
import { everyRow } from '../everyRoute/world.ts';
import { addSeason, putGame } from '../games/support.ts';
import { TEST_START, useApi } from '../support/api.ts';
import { PASSWORD } from '../support/client.ts';
import { setUpTeam } from '../support/team.ts';

// Only PostgreSQL runs these requests side by side, where a deadlock between them shows as a 500.

const api = useApi();
const ROUNDS = 4;

test('accounts and a team are deleted while everyone works on them', async () => {
  const random = seededRandom(1);
  for (let round = 0; round < ROUNDS; round++) {
    const { teamId, path, inviteCode, playerEntryId, head, assistant, player, former } = await setUpTeam(api);
    await head.patch(`${path}/members/${assistant.id}`, { role: 'head' });
    const season = await addSeason(head, { teamId });
    const practice = (await assistant.post(`${path}/practices`, { durationMin: 60, focus: 'pace' })).body;
    const people = [head, assistant, player, former];
    for (const person of people) await sprint(api, person, 4.1);
    const challenge = (from: typeof head, to: typeof head) =>
      from.post('/challenges', { handle: to.user.handle, category: 'pace', days: 7 });
    await assistant.post(`/challenges/${(await challenge(player, assistant)).body.id}/accept`);
    const pending = (await challenge(former, player)).body;
    await former.put(`/follows/${player.user.handle}`);
    await player.put(`/follows/${former.user.handle}`);
    const frames = [{ t: 0, markers: [], lines: [] }];

    const requests = [
      ...[assistant, player, former].map((person) => () => person.delete('/me', { password: PASSWORD })),
      () => (round % 2 ? head.delete(path) : head.delete(`${path}/members/${head.id}`)),
      () => head.post(`${path}/practices`, { durationMin: 60, focus: 'pace' }),
      () => head.put(`/practices/${practice.id}`, { ...practice, date: '2027-03-12' }),
      () => head.post(`${path}/endorsements`, { playerId: player.id, drillId: practice.items[0].drillId }),
      () => head.put(`${path}/lineup`, { lineup: [playerEntryId, null, null, null, null], updatedAt: TEST_START }),
      () => head.put(`/billing/purchases/${randomUUID()}`, { planId: 'monthly', teamId }),
      () => head.put(`/follows/${player.user.handle}`),
      () => challenge(head, player),
      () => challenge(assistant, former),
      () => assistant.put(`/plays/${randomUUID()}`, { teamId, name: 'Sample', frames, updatedAt: TEST_START }),
      () => putGame(assistant, { teamId, seasonId: season.id }),
      () => player.post(`/challenges/${pending.id}/accept`),
      () => former.post('/teams/join', { code: inviteCode }),
      () => former.put(`/follows/${assistant.user.handle}`),
      () => assistant.put(`/follows/${former.user.handle}`),
    ];
    const answers = await Promise.all(requests.map((request) => sleep(60 * random()).then(request)));
    expect.soft(answers.flatMap(({ status }, index) => (status >= 500 ? index : []))).toEqual([]);

    const gone = [assistant, player, former].filter((_, index) => answers[index]!.status === 204);
    expect((await everyRow(api)).filter((row) => gone.some(({ id }) => row.includes(id)))).toEqual([]);
  }
});
