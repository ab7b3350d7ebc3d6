import type { List } from '@hoops/core/api/list.ts';
import { MAX_FOLLOWS, SEARCH_LENGTH, type ArenaPlayer, type Opponent } from '@hoops/core/arena/players.ts';
import { buildCard } from '@hoops/core/rating/card.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { CATEGORIES } from '@hoops/core/player/terms.ts';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { lockUser } from '../me/accounts.ts';
import { users } from '../me/tables.ts';
import { readRecords } from '../records/read.ts';
import type { Services } from '../services.ts';
import { findPlayer, handleField, isVisibleTo, PLAYER_COLUMNS, searchPlayers } from './players.ts';
import { arenaRefusal } from './refusals.ts';
import { follows } from './tables.ts';

const params = z.object({ handle: handleField });
const querystring = z.object({ q: z.string().trim().min(SEARCH_LENGTH.min).max(SEARCH_LENGTH.max) });

function followedBy(db: Db, userId: string): Promise<ArenaPlayer[]> {
  return db
    .select(PLAYER_COLUMNS)
    .from(follows)
    .innerJoin(users, eq(users.id, follows.followeeId))
    .where(and(eq(follows.followerId, userId), isVisibleTo(userId)))
    .orderBy(users.displayName, users.handle);
}

export function playerRoutes(api: Api, { db }: Services): void {
  api.get(
    '/players',
    { schema: { summary: 'Search the Arena by name or handle', querystring } },
    async ({ userId, query }): Promise<List<ArenaPlayer>> => ({ items: await searchPlayers(db, userId, query.q) }),
  );

  api.get(
    '/players/:handle',
    { schema: { summary: 'A player, and the categories in which they can be challenged', params } },
    async (request): Promise<Opponent> => {
      const player = await findPlayer(db, request.userId, request.params.handle);
      const { ratings } = buildCard(await readRecords(db, { userId: player.id }, COMBINE_RUNS), 'beginner');
      return { ...player, ratedIn: CATEGORIES.filter((category) => ratings[category] !== null) };
    },
  );

  api.get(
    '/follows',
    { schema: { summary: 'The players that one follows' } },
    async ({ userId }): Promise<List<ArenaPlayer>> => ({ items: await followedBy(db, userId) }),
  );

  api.put('/follows/:handle', { schema: { summary: 'Follow a player', params } }, (request) =>
    db.transaction(async (tx): Promise<ArenaPlayer> => {
      const { id: followerId } = await lockUser(tx, request.userId);
      const player = await findPlayer(tx, followerId, request.params.handle);
      await tx.insert(follows).values({ followerId, followeeId: player.id }).onConflictDoNothing();
      if ((await followedBy(tx, followerId)).length > MAX_FOLLOWS) throw arenaRefusal('tooManyFollows');
      return player;
    }),
  );

  api.delete('/follows/:handle', { schema: { summary: 'Stop following a player', params } }, async (request, reply) => {
    const holder = db.select({ id: users.id }).from(users).where(eq(users.handle, request.params.handle));
    await db.delete(follows).where(and(eq(follows.followerId, request.userId), inArray(follows.followeeId, holder)));
    return reply.status(204).send();
  });
}
