import type { List } from '@hoops/core/api/list.ts';
import { limitsFor, type Allowance, type Limits } from '@hoops/core/limits/limits.ts';
import { CATEGORIES } from '@hoops/core/player/terms.ts';
import { hasRepeats } from '@hoops/core/practice/edit.ts';
import { ITEM_MINUTES, MAX_PRACTICE_ITEMS, PRACTICE_MINUTES, type Practice } from '@hoops/core/practice/practice.ts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { drillIdField } from '../drills/drillId.ts';
import type { Api } from '../http/api.ts';
import { choiceField, dateField, idParams, instantField, omissible } from '../http/fields.ts';
import { loadUser } from '../me/accounts.ts';
import { readAllowance, spendGeneration } from '../quotas/quotas.ts';
import type { Services } from '../services.ts';
import { hasProLimits, requireCoach } from '../teams/access.ts';
import { coachedPractice, makePractice, readPractices, savePractice } from './store.ts';
import { practices } from './tables.ts';

const wishBody = z.object({
  durationMin: z.int().min(PRACTICE_MINUTES.min).max(PRACTICE_MINUTES.max),
  focus: choiceField(CATEGORIES),
});

const editBody = z.object({
  date: dateField,
  items: z
    .array(z.object({ drillId: drillIdField, minutes: z.int().min(ITEM_MINUTES.min).max(ITEM_MINUTES.max) }))
    .min(1)
    .max(MAX_PRACTICE_ITEMS)
    .refine((items) => !hasRepeats(items), 'repeatedDrill'),
  baseUpdatedAt: omissible(instantField),
});

export function practiceRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  /** Pro's for a Pro team. Otherwise undefined, which leaves the coach their own. */
  async function teamLimits(teamId: string, userId: string): Promise<Limits | undefined> {
    return hasProLimits(await requireCoach(db, teamId, userId), clock.now()) ? limitsFor(true) : undefined;
  }

  api.post(
    '/teams/:id/practices',
    { schema: { summary: 'Generate a practice for the roster', params: idParams, body: wishBody } },
    async (request) => {
      const teamId = request.params.id;
      const limits = await teamLimits(teamId, request.userId);
      return spendGeneration(services, request, { kind: 'practice', limits }, (context) =>
        makePractice(context, { ...request.body, teamId }),
      );
    },
  );

  api.get(
    '/teams/:id/practices/allowance',
    { schema: { summary: 'Practice generations left for this team, and the wait for the next', params: idParams } },
    async ({ params, userId }): Promise<Allowance> => {
      const limits = await teamLimits(params.id, userId);
      return readAllowance(db, await loadUser(db, userId), 'practice', clock.now(), limits);
    },
  );

  api.get(
    '/teams/:id/practices',
    { schema: { summary: "A team's practices, newest first", params: idParams } },
    async ({ params, userId }): Promise<List<Practice>> => {
      await requireCoach(db, params.id, userId);
      return { items: await readPractices(db, params.id) };
    },
  );

  api.get('/practices/:id', { schema: { summary: 'A practice', params: idParams } }, ({ params, userId }) =>
    coachedPractice(db, params.id, userId),
  );

  api.put(
    '/practices/:id',
    { schema: { summary: "Change a practice's date and drills", params: idParams, body: editBody } },
    ({ params, userId, body }) =>
      db.transaction(async (tx) => savePractice(tx, await coachedPractice(tx, params.id, userId), body, clock.now())),
  );

  api.delete(
    '/practices/:id',
    { schema: { summary: 'Delete a practice', params: idParams } },
    async ({ params, userId }, reply) => {
      await coachedPractice(db, params.id, userId);
      await db.delete(practices).where(eq(practices.id, params.id));
      return reply.code(204).send();
    },
  );
}
