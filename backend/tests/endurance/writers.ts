import { expect } from 'vitest';
import { send, type Player } from '../support/client.ts';

let written = 0;

/** Uploads new records until a request fails, and adds each that was acknowledged. */
export async function writeUntilFailure(url: string, player: Player, acknowledged: string[]) {
  const headers = { authorization: `Bearer ${player.tokens.accessToken}` };
  for (;;) {
    const id = `drill-${written++}`;
    const body = { updatedAt: new Date().toISOString() };
    const answer = await send(`${url}/favorites/${id}`, 'PUT', body, headers).catch(() => undefined);
    if (answer?.status !== 200) return;
    acknowledged.push(id);
  }
}

export async function expectAllKept(url: string, player: Player, acknowledged: string[]) {
  const headers = { authorization: `Bearer ${player.tokens.accessToken}` };
  const stored: string[] = [];
  for (let cursor = ''; cursor !== undefined;) {
    const { body } = await send(`${url}/sync?cursor=${cursor}`, 'GET', undefined, headers);
    stored.push(...body.items.map(({ record }) => record.id));
    cursor = body.next;
  }
  const kept = new Set(stored);
  expect(kept.size).toBe(stored.length);
  expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
}
