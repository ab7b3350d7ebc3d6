import { featsOfGame } from '@hoops/core/badges/feats.ts';
import { averagesOf, type Averages } from '@hoops/core/games/averages.ts';
import { GAMES, SEASONS, type Season } from '@hoops/core/games/game.ts';
import { seasonProblems } from '@hoops/core/games/rules.ts';
import type { Tombstone } from '@hoops/core/sync/records.ts';
import maxBy from 'lodash/maxBy.js';
import omitBy from 'lodash/omitBy.js';
import partition from 'lodash/partition.js';
import { withdrawFeats } from '../badges/award.ts';
import type { Api } from '../http/api.ts';
import { idParams } from '../http/fields.ts';
import { notFound, refuseProblems } from '../http/refusal.ts';
import { ownerIdOf, requireOwner } from '../records/owner.ts';
import { locateRecord, readRecords } from '../records/read.ts';
import { recordRoutes, type RecordContext } from '../records/recordRoutes.ts';
import { removeRecords, writeRecords } from '../records/write.ts';
import type { Services } from '../services.ts';
import { seasonBody } from './schemas.ts';

/** A game saved after the deletion was made, on another phone, is the later edit: it stays, and keeps its season. */
async function removeGamesOf(deletion: Tombstone, context: RecordContext<Season>): Promise<void> {
  const { tx, owner, previous } = context;
  const games = await readRecords(tx, owner, GAMES, { parentId: deletion.id });
  const [later, gone] = partition(games, ({ updatedAt }) => updatedAt > deletion.updatedAt);
  await removeRecords(tx, owner, GAMES, gone);
  await withdrawFeats(context, gone.map(featsOfGame));
  const last = maxBy(later, 'updatedAt');
  if (previous && last) await writeRecords(tx, owner, SEASONS, [{ ...previous, updatedAt: last.updatedAt }]);
}

export function seasonRoutes(api: Api, services: Services): void {
  const { db } = services;

  recordRoutes(api, services, {
    kind: SEASONS,
    body: seasonBody,
    teamOf: ({ teamId }) => teamId,
    prepare: ({ targets, ...upload }, { owner }): Season => {
      const season = {
        ...upload,
        ownerId: ownerIdOf(owner),
        teamId: owner.teamId,
        targets: omitBy(targets, (target) => target === null),
      };
      refuseProblems(seasonProblems(season));
      return season;
    },
    afterDelete: removeGamesOf,
  });

  api.get(
    '/seasons/:id/summary',
    { schema: { summary: "A season's averages; a percentage without attempts is null", params: idParams } },
    async ({ userId, params }): Promise<Averages> => {
      // A game's season has the game's owner, so finding one's own games in it settles whose it is.
      const own = await readRecords(db, { userId }, GAMES, { parentId: params.id });
      if (own.length > 0) return averagesOf(own);
      const owner = (await locateRecord(db, SEASONS, params.id))?.owner;
      if (!owner) throw notFound();
      await requireOwner(db, userId, owner);
      return averagesOf(await readRecords(db, owner, GAMES, { parentId: params.id }));
    },
  );
}
