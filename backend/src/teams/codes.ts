import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LETTERS } from '@hoops/core/teams/invite.ts';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { teams } from './tables.ts';

export function randomCode(kind: keyof typeof CODE_LENGTH): string {
  return Array.from({ length: CODE_LENGTH[kind] }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
}

export async function unusedPlayerCode(db: Db): Promise<string> {
  const code = randomCode('player');
  return (await db.$count(teams, eq(teams.inviteCode, code))) ? unusedPlayerCode(db) : code;
}
