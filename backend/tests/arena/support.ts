import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hoops/core/dates.ts';
import { afterStart, type TestApi } from '../support/api.ts';
import type { Player } from '../support/client.ts';

export const onDay = (day: number) => afterStart(day * DAY_MS);

/** Stores a combine with only a sprint. At Intermediate, 4.1 s is a Pace of 50 and 4.05 s one of 54. */
export async function sprint(api: TestApi, player: Player, value: number, fields: Record<string, string> = {}) {
  const now = api.clock.now().toISOString();
  const { id = randomUUID(), takenAt = now, level = 'intermediate' } = fields;
  const results = [{ testId: 'sprint', value, unit: 's' }];
  await player.put(`/combine-runs/${id}`, { date: takenAt.slice(0, 10), takenAt, updatedAt: now, level, results });
  return id;
}

export async function sprinter(api: TestApi, fields: Parameters<TestApi['signUp']>[0] = {}) {
  const player = await api.signUp({ position: 'PG', level: 'intermediate', ...fields });
  return { ...player, firstRun: await sprint(api, player, 4.1, { takenAt: onDay(-2) }) };
}

export function challenge(from: Player, to: Player, fields = {}) {
  return from.post('/challenges', { handle: to.user.handle, category: 'pace', days: 7, ...fields });
}

/** A has challenged B on Pace for 7 days, and B has accepted, both on day 0. */
export async function startChallenge(api: TestApi) {
  const [a, b] = [await sprinter(api), await sprinter(api)];
  const path = `/challenges/${(await challenge(a, b)).body.id}`;
  const accepted = (await b.post(`${path}/accept`)).body;
  return { a, b, path, accepted, read: async () => (await a.get(path)).body };
}
