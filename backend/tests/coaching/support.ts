import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hoops/core/dates.ts';
import { expect } from 'vitest';
import { afterStart } from '../support/api.ts';
import type { Player } from '../support/client.ts';

const ago = (days: number) => afterStart(-days * DAY_MS);

async function store(player: Player, path: string, daysAgo: number, fields: object) {
  const { status, body } = await player.put(`${path}/${randomUUID()}`, { ...fields, updatedAt: ago(daysAgo) });
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

export function addSprint(player: Player, seconds: number, daysAgo: number) {
  const results = [{ testId: 'sprint', value: seconds, unit: 's' }];
  const run = { date: ago(daysAgo).slice(0, 10), takenAt: ago(daysAgo), level: player.user.level, results };
  return store(player, '/combine-runs', daysAgo, run);
}

export async function addSeason(player: Player, daysAgo: number, points: number[]) {
  const date = ago(daysAgo).slice(0, 10);
  const season = await store(player, '/seasons', daysAgo, { name: 'Sample season', startDate: date, targets: {} });
  const rest = { reb: 4, ast: 2, stl: 0, blk: 0, tov: 0, fg2a: 20, fg3m: 0, fg3a: 0, ftm: 0, fta: 0 };
  for (const pts of points) {
    await store(player, '/games', daysAgo, { ...rest, seasonId: season.id, date, opponent: '', pts, fg2m: pts / 2 });
  }
}

export function addSession(player: Player, daysAgo: number, status = 'done') {
  const item = { drillId: 'carioca', skill: 'footwork', phase: 'warmUp', measure: 'reps', minutes: 4, jumps: 0 };
  const items = [{ ...item, reason: 'chosen', targetReps: 8, madeReps: 8, outcome: 'done' }];
  const finish = status === 'done' && { completedAt: ago(daysAgo), completedOn: ago(daysAgo).slice(0, 10) };
  return store(player, '/sessions', daysAgo, { planId: null, day: 1, items, status, ...finish });
}
