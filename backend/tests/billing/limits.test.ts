import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@hoops/core/dates.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { useApi } from '../support/api.ts';
import { setUpTeam, type TestTeam } from '../support/team.ts';
import { buy, outcome } from './support.ts';

const api = useApi();
let team: TestTeam;
beforeEach(async () => {
  team = await setUpTeam(api);
  for (const coach of [team.head, team.assistant]) await coach.patch('/me', { focusSkills: ['shooting'] });
});

// Written out, so that a slip in core's table shows here.
const FREE = { generations: 2, hours: 24, plays: 5, teams: 1 };
const PRO = { generations: 10, hours: 1, plays: 100, teams: 5 };

const plan = (coach) => coach.post('/plans');
const practice = (coach, path = team.path) => coach.post(`${path}/practices`, { durationMin: 60, focus: 'paint' });
const found = (coach) => coach.post('/teams', { name: 'Sample Owls' });
const play = (coach, { id = randomUUID() as string, name = 'Horns' } = {}) =>
  coach.put(`/plays/${id}`, {
    teamId: team.teamId,
    name,
    frames: [{ t: 0, markers: [{ id: 'O1', role: 'O1', x: 0.5, y: 0.5 }], lines: [] }],
    updatedAt: api.clock.now().toISOString(),
  });

async function expectRoomFor(count: number, make, refusal: string) {
  for (let made = 0; made < count; made += 1) expect(outcome(await make())).toBe(200);
  expect(outcome(await make())).toBe(refusal);
}

async function expectGenerations(generate, { generations, hours }) {
  for (let left = generations - 1; left >= 0; left -= 1) {
    expect(outcome(await generate())).toBe(200);
    api.clock.advance(hours * HOUR_MS - 1);
    expect(outcome(await generate())).toBe(left > 0 ? 'cooldown' : 'quotaUsed');
    api.clock.advance(1);
  }
  expect(outcome(await generate())).toBe('quotaUsed');
}

async function endedTrial(teamId?: string) {
  expect(outcome(await buy(team.head, 'trial', teamId))).toBe(200);
  api.clock.advance(14 * DAY_MS);
}

const trial = () => buy(team.head, 'trial');
const ownersPro = () => buy(team.head, 'monthly');
const assistantsPro = () => buy(team.assistant, 'monthly');
const teamPro = () => buy(team.head, 'monthly', team.teamId);

describe.each([
  { name: 'Free', begin: () => {}, coach: 'head', own: FREE, practices: FREE, plays: FREE },
  { name: 'personal Pro', begin: ownersPro, coach: 'head', own: PRO, practices: PRO, plays: PRO },
  { name: 'a trial', begin: trial, coach: 'head', own: PRO, practices: PRO, plays: PRO },
  {
    name: "the owner's Pro, for an assistant",
    begin: ownersPro,
    coach: 'assistant',
    own: FREE,
    practices: PRO,
    plays: PRO,
  },
  { name: "an assistant's own Pro", begin: assistantsPro, coach: 'assistant', own: PRO, practices: PRO, plays: FREE },
  { name: 'team Pro, for the buyer', begin: teamPro, coach: 'head', own: FREE, practices: PRO, plays: PRO },
  { name: 'team Pro, for another coach', begin: teamPro, coach: 'assistant', own: FREE, practices: PRO, plays: PRO },
  { name: 'an ended trial', begin: () => endedTrial(), coach: 'head', own: FREE, practices: FREE, plays: FREE },
  {
    name: "a team's ended trial",
    begin: () => endedTrial(team.teamId),
    coach: 'head',
    own: FREE,
    practices: FREE,
    plays: FREE,
  },
])('with $name', ({ begin, coach, own, practices, plays }) => {
  beforeEach(async () => void (await begin()));

  test(`${own.generations} plans, ${own.hours} h apart`, () => expectGenerations(() => plan(team[coach]), own));

  test(`${practices.generations} practices, ${practices.hours} h apart`, () =>
    expectGenerations(() => practice(team[coach]), practices));

  test(`${plays.plays} plays`, () => expectRoomFor(plays.plays, () => play(team[coach]), 'playLimit'));

  test(`${own.teams} teams`, () =>
    expectRoomFor(own.teams - (coach === 'head' ? 1 : 0), () => found(team[coach]), 'teamLimit'));
});

test("a team's Pro does not reach its coach's other team", async () => {
  const { assistant } = team;
  await teamPro();
  const path = `/teams/${(await found(assistant)).body.id}`;
  await assistant.post(`${path}/players`, { name: 'Sample Walk-on', position: 'C', level: 'beginner' });
  await expectGenerations(() => practice(assistant, path), FREE);
  expect(outcome(await practice(assistant))).toBe(200);
});

test('a purchase lifts every limit that was reached, and what was used still counts', async () => {
  const { head } = team;
  await expectGenerations(() => plan(head), FREE);
  await expectGenerations(() => practice(head), FREE);
  await expectRoomFor(FREE.plays, () => play(head), 'playLimit');
  await ownersPro();
  for (const make of [plan, practice, play, found]) expect(outcome(await make(head))).toBe(200);
  expect((await head.get('/plans/allowance')).body).toMatchObject({ limit: 10, remaining: 7 });
});

test('a lapse blocks creating and deletes nothing', async () => {
  const { head, path } = team;
  await trial();
  await found(head);
  const saved = await Promise.all(Array.from({ length: 7 }, () => play(head)));
  api.clock.advance(14 * DAY_MS);
  expect([outcome(await play(head)), outcome(await found(head))]).toEqual(['playLimit', 'teamLimit']);
  expect(outcome(await play(head, { id: saved[6].body.id, name: 'Horns flare' }))).toBe(200);
  expect((await head.get(`${path}/plays`)).body.items).toHaveLength(7);
  expect((await head.get('/teams')).body.items).toHaveLength(2);
});
