import type { List } from '@hoops/core/api/list.ts';
import { limitsFor } from '@hoops/core/limits/limits.ts';
import { EMPTY_LINEUP, LINEUPS } from '@hoops/core/lineup/lineup.ts';
import { LEVELS } from '@hoops/core/player/terms.ts';
import type { Team } from '@hoops/core/teams/team.ts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { choiceField, idParams, nameField } from '../http/fields.ts';
import { isProAt, lockUser } from '../me/accounts.ts';
import { writeRecords } from '../records/write.ts';
import type { Services } from '../services.ts';
import { requireCoach, requireHeadCoach } from './access.ts';
import { unusedPlayerCode } from './codes.ts';
import { inviteRoutes } from './inviteRoutes.ts';
import { lineupRoutes } from './lineupRoutes.ts';
import { memberRoutes } from './memberRoutes.ts';
import { requireRoomForTeam } from './members.ts';
import { readTeam, readTeams } from './readTeams.ts';
import { teamRefusal } from './refusals.ts';
import { rosterRoutes } from './rosterRoutes.ts';
import { memberships, teams } from './tables.ts';

const settings = z.object({ name: nameField, chosenLevel: choiceField(LEVELS).nullable() }).partial();

/** Older than any edit, whatever the clock of the phone that makes it. */
const NEVER_EDITED = new Date(0).toISOString();

export function teamRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/teams',
    { schema: { summary: 'Your teams, each as your role may see it' } },
    async ({ userId }): Promise<List<Team>> => ({ items: await readTeams(db, userId, clock.now()) }),
  );

  api.post(
    '/teams',
    { schema: { summary: 'Found a team, as its head coach', body: z.object({ name: nameField }) } },
    ({ userId, body: { name } }) =>
      db.transaction(async (tx) => {
        const now = clock.now();
        const { proUntil } = await lockUser(tx, userId);
        const owned = await tx.$count(teams, eq(teams.ownerId, userId));
        if (owned >= limitsFor(isProAt(proUntil, now)).teams) throw teamRefusal('teamLimit');
        const [team] = await tx
          .insert(teams)
          .values({ name, ownerId: userId, inviteCode: await unusedPlayerCode(tx), createdAt: now })
          .returning();
        const teamId = team!.id;
        await requireRoomForTeam(tx, userId, teamId);
        await tx.insert(memberships).values({ teamId, userId, role: 'head', joinedAt: now });
        await writeRecords(tx, { teamId }, LINEUPS, [{ id: teamId, lineup: EMPTY_LINEUP, updatedAt: NEVER_EDITED }]);
        return readTeam(tx, teamId, userId, now);
      }),
  );

  api.get('/teams/:id', { schema: { summary: 'A team, as your role may see it', params: idParams } }, (request) =>
    readTeam(db, request.params.id, request.userId, clock.now()),
  );

  api.patch(
    '/teams/:id',
    { schema: { summary: "Change a team's name or level", params: idParams, body: settings } },
    ({ userId, params: { id }, body }) =>
      db.transaction(async (tx) => {
        const { team } = await requireCoach(tx, id, userId, { lock: true });
        await tx
          .update(teams)
          .set({ name: team.name, ...body })
          .where(eq(teams.id, id));
        return readTeam(tx, id, userId, clock.now());
      }),
  );

  api.delete(
    '/teams/:id',
    { schema: { summary: 'Delete a team with all that it owns', params: idParams } },
    async ({ userId, params: { id } }, reply) => {
      await db.transaction(async (tx) => {
        await requireHeadCoach(tx, id, userId, { lock: true });
        await tx.delete(teams).where(eq(teams.id, id));
      });
      return reply.code(204).send();
    },
  );

  inviteRoutes(api, services);
  memberRoutes(api, services);
  rosterRoutes(api, services);
  lineupRoutes(api, services);
}
