import type { List } from '@hoops/core/api/list.ts';
import { noteProblem, type Endorsement } from '@hoops/core/coaching/endorsement.ts';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import { drillIdField } from '../drills/drillId.ts';
import type { Api } from '../http/api.ts';
import { checkedText, idParams, omissible, uuidField } from '../http/fields.ts';
import { notFound } from '../http/refusal.ts';
import { users } from '../me/tables.ts';
import type { Services } from '../services.ts';
import { requireCoach } from '../teams/access.ts';
import { rosterEntries, teams } from '../teams/tables.ts';
import { endorsements } from './tables.ts';

const body = z.object({
  playerId: uuidField.describe("The player's account"),
  drillId: drillIdField,
  note: omissible(checkedText(noteProblem).trim()),
});

/** Newest first. */
export async function readEndorsements(db: Db, which: SQL | undefined): Promise<Endorsement[]> {
  const rows = await db
    .select({ row: endorsements, teamName: teams.name, coachName: users.displayName })
    .from(endorsements)
    .innerJoin(teams, eq(teams.id, endorsements.teamId))
    .innerJoin(users, eq(users.id, endorsements.coachId))
    .where(which)
    .orderBy(desc(endorsements.createdAt), endorsements.drillId);
  return rows.map(({ row, ...names }) => ({ ...row, ...names, createdAt: row.createdAt.toISOString() }));
}

export function endorsementRoutes(api: Api, { db, clock, events }: Services): void {
  /** Also sent for a withdrawal, so that the player's lists follow. */
  function tellPlayer({ playerId, teamId, drillId }: Endorsement): Promise<void> {
    return events.publish([playerId], { type: 'endorsement.created', teamId, drillId });
  }

  api.post(
    '/teams/:id/endorsements',
    { schema: { summary: 'Endorse a drill for a player; again, it replaces your note', params: idParams, body } },
    async ({ params: { id: teamId }, userId: coachId, body: { playerId, drillId, note = '' } }) => {
      const endorsement = await db.transaction(async (tx) => {
        await requireCoach(tx, teamId, coachId, { lock: true });
        const onRoster = and(eq(rosterEntries.teamId, teamId), eq(rosterEntries.userId, playerId));
        if ((await tx.$count(rosterEntries, onRoster)) === 0) throw notFound('The roster has no such player.');
        const word = { note, createdAt: clock.now() };
        const [stored] = await tx
          .insert(endorsements)
          .values({ teamId, coachId, playerId, drillId, ...word })
          .onConflictDoUpdate({
            target: [endorsements.playerId, endorsements.teamId, endorsements.drillId, endorsements.coachId],
            set: word,
          })
          .returning();
        return (await readEndorsements(tx, eq(endorsements.id, stored!.id)))[0]!;
      });
      await tellPlayer(endorsement);
      return endorsement;
    },
  );

  api.get(
    '/endorsements',
    { schema: { summary: 'The drills that coaches endorsed for you, newest first' } },
    async ({ userId }): Promise<List<Endorsement>> => ({
      items: await readEndorsements(db, eq(endorsements.playerId, userId)),
    }),
  );

  api.delete(
    '/endorsements/:id',
    { schema: { summary: 'Withdraw an endorsement, as any coach of its team', params: idParams } },
    async ({ params, userId }, reply) => {
      const isIt = eq(endorsements.id, params.id);
      const [endorsement] = await readEndorsements(db, isIt);
      if (!endorsement) throw notFound();
      await requireCoach(db, endorsement.teamId, userId);
      await db.delete(endorsements).where(isIt);
      await tellPlayer(endorsement);
      return reply.code(204).send();
    },
  );
}
