import type { List } from '@hoops/core/api/list.ts';
import { FAVORITES, type Favorite } from '@hoops/core/catalog/favorite.ts';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { instantField, omissible, slugField } from '../http/fields.ts';
import { readRecords } from '../records/read.ts';
import { recordRoutes } from '../records/recordRoutes.ts';
import type { Services } from '../services.ts';

export function favoriteRoutes(api: Api, services: Services): void {
  recordRoutes(api, services, {
    kind: FAVORITES,
    id: slugField,
    body: z.object({ createdAt: omissible(instantField) }),
    prepare: ({ id, updatedAt, createdAt = updatedAt }) => ({ id, updatedAt, createdAt }),
  });

  api.get('/favorites', { schema: { summary: 'Favourite drills' } }, async ({ userId }): Promise<List<Favorite>> => {
    return { items: await readRecords(services.db, { userId }, FAVORITES) };
  });
}
