import type { CoachTotals } from '@hoops/core/coaching/report.ts';
import { eq } from 'drizzle-orm';
import type { Api } from '../http/api.ts';
import { idParams, uuidField } from '../http/fields.ts';
import { practices } from '../practices/tables.ts';
import type { Services } from '../services.ts';
import { requireCoach } from '../teams/access.ts';
import { endorsementRoutes } from './endorsements.ts';
import { readOverview } from './overview.ts';
import { readReport } from './report.ts';
import { endorsements } from './tables.ts';

export function coachingRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/teams/:id/overview',
    { schema: { summary: "Every player's ratings at the team's level, averages and sessions", params: idParams } },
    async ({ params, userId }) => readOverview(db, (await requireCoach(db, params.id, userId)).team, clock.now()),
  );

  api.get(
    '/teams/:id/players/:entryId/report',
    {
      schema: {
        summary: "One player's combines, games, recent training and endorsed drills",
        params: idParams.extend({ entryId: uuidField }),
      },
    },
    async ({ params, userId }) => {
      await requireCoach(db, params.id, userId);
      return readReport(db, params.id, params.entryId, clock.now());
    },
  );

  api.get(
    '/me/coaching',
    { schema: { summary: 'How many practices and endorsements are yours' } },
    async ({ userId }): Promise<CoachTotals> => ({
      practices: await db.$count(practices, eq(practices.createdBy, userId)),
      endorsements: await db.$count(endorsements, eq(endorsements.coachId, userId)),
    }),
  );

  endorsementRoutes(api, services);
}
