import { SEARCH_RESULTS, type ArenaPlayer } from '@hoops/core/arena/players.ts';
import { cleanHandle } from '@hoops/core/player/credentials.ts';
import { and, desc, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/refusal.ts';
import { users } from '../me/tables.ts';
import { wordQuery } from './nameWords.ts';

export const handleField = z.string().max(100).overwrite(cleanHandle);

export const PLAYER_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  handle: users.handle,
  position: users.position,
  level: users.level,
};

export function isVisibleTo(userId: string): SQL | undefined {
  return and(users.arenaVisible, ne(users.id, userId));
}

/** A player is reached by handle and never by id, so following or challenging an under-16 takes their exact handle. */
export async function findPlayer(db: Db, userId: string, handle: string): Promise<ArenaPlayer> {
  const [player] = await db
    .select(PLAYER_COLUMNS)
    .from(users)
    .where(and(eq(users.handle, handle), isVisibleTo(userId)));
  if (!player) throw notFound('Nobody else in the Arena has this handle.');
  return player;
}

/** The exact handle comes first, then whole words, then beginnings of words. */
export function searchPlayers(db: Db, userId: string, typed: string): Promise<ArenaPlayer[]> {
  const hasHandle = eq(users.handle, cleanHandle(typed));
  const hasWords = (match: 'whole' | 'start'): SQL => sql`${users.nameWords} @@ ${wordQuery(typed, match)}`;
  return db
    .select(PLAYER_COLUMNS)
    .from(users)
    .where(and(isVisibleTo(userId), or(hasHandle, and(not(users.under16), hasWords('start')))))
    .orderBy(desc(hasHandle), desc(hasWords('whole')), users.displayName, users.handle)
    .limit(SEARCH_RESULTS);
}
