import { GAMES, SEASONS, type Game, type TeamGameLog } from '@hoops/core/games/game.ts';
import { gameProblems } from '@hoops/core/games/rules.ts';
import type { RecordKind, SyncedRecord } from '@hoops/core/sync/records.ts';
import { and, eq, inArray } from 'drizzle-orm';
import { gamesCountedForBadges } from '../badges/award.ts';
import type { Db } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { idParams } from '../http/fields.ts';
import { Refusal, refuseProblems } from '../http/refusal.ts';
import { locateRecord, readRecord } from '../records/read.ts';
import { recordRoutes } from '../records/recordRoutes.ts';
import { records } from '../records/tables.ts';
import type { Services } from '../services.ts';
import { requireCoach } from '../teams/access.ts';
import { gameBody } from './schemas.ts';
import { seasonRoutes } from './seasonRoutes.ts';

async function readTeamLog(db: Db, teamId: string): Promise<TeamGameLog> {
  const rows = await db
    .select({ kind: records.kind, data: records.data })
    .from(records)
    .where(and(eq(records.ownerId, teamId), inArray(records.kind, [SEASONS.name, GAMES.name])));
  const ofKind = <Value extends SyncedRecord>({ name }: RecordKind<Value>): Value[] =>
    rows.filter(({ kind }) => kind === name).map(({ data }) => data as Value);
  return { seasons: ofKind(SEASONS), games: ofKind(GAMES) };
}

export function gameRoutes(api: Api, services: Services): void {
  const { db } = services;

  seasonRoutes(api, services);

  recordRoutes(api, services, {
    kind: GAMES,
    body: gameBody,
    teamOf: async ({ teamId, seasonId }, tx) => teamId ?? (await locateRecord(tx, SEASONS, seasonId))?.owner.teamId,
    prepare: async ({ teamId: _, opponentPts, ...upload }, { tx, owner }): Promise<Game> => {
      const game = { ...upload, ...owner, opponentPts: owner.teamId ? opponentPts : undefined };
      refuseProblems(gameProblems(game));
      // A deleted season and someone else's get the same answer. The phone keeps the game and asks for another season.
      if (!(await readRecord(tx, owner, SEASONS, game.seasonId))) {
        throw new Refusal(404, 'notFound', 'There is no such season.', { fields: { seasonId: 'notFound' } });
      }
      return game;
    },
    parentOf: (game) => game.seasonId,
    ...gamesCountedForBadges,
  });

  api.get(
    '/teams/:id/games',
    { schema: { summary: "A team's seasons and games, with tombstones for deleted ones", params: idParams } },
    async ({ userId, params }): Promise<TeamGameLog> => {
      await requireCoach(db, params.id, userId);
      return readTeamLog(db, params.id);
    },
  );
}
