import { lineupProblem, LINEUPS } from '@hoops/core/lineup/lineup.ts';
import { POSITIONS } from '@hoops/core/player/terms.ts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { uuidField } from '../http/fields.ts';
import { recordRoutes } from '../records/recordRoutes.ts';
import type { Services } from '../services.ts';
import { teamRefusal } from './refusals.ts';
import { rosterEntries } from './tables.ts';

export function lineupRoutes(api: Api, services: Services): void {
  recordRoutes(api, services, {
    kind: LINEUPS,
    body: z.object({ lineup: z.array(uuidField.nullable()).length(POSITIONS.length) }),
    teamOf: ({ id }) => id,
    prepare: async (upload, { tx }) => {
      const roster = await tx.select().from(rosterEntries).where(eq(rosterEntries.teamId, upload.id));
      const problem = lineupProblem(upload.lineup, roster);
      if (problem) throw teamRefusal(problem);
      return upload;
    },
  });
}
