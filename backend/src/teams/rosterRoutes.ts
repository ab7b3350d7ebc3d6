import { LINEUPS } from '@hoops/core/lineup/lineup.ts';
import { LEVELS, POSITIONS } from '@hoops/core/player/terms.ts';
import { readShirtNumber, shirtNumberProblem } from '@hoops/core/teams/roster.ts';
import type { RosterEntry } from '@hoops/core/teams/team.ts';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { choiceField, idParams, nameField, uuidField } from '../http/fields.ts';
import { notFound } from '../http/refusal.ts';
import { loadUser } from '../me/accounts.ts';
import { readRecord } from '../records/read.ts';
import { writeRecords } from '../records/write.ts';
import type { Services } from '../services.ts';
import { requireCoach } from './access.ts';
import { addEntry, addEntryFor, removeMember, roleOf } from './members.ts';
import { readCoachedTeam } from './readTeams.ts';
import { teamRefusal } from './refusals.ts';
import { rosterEntries, type EntryRow, type TeamRow } from './tables.ts';

const shirtNumber = z
  .union([z.number(), z.string()])
  .nullable()
  .refine((given) => !shirtNumberProblem(String(given ?? '')), 'shirtNumber')
  .transform((given) => readShirtNumber(String(given ?? ''))?.toString() ?? null);

const details = z.object({
  name: nameField,
  number: shirtNumber.optional(),
  position: choiceField(POSITIONS),
  level: choiceField(LEVELS),
  available: z.boolean().optional(),
});

const params = idParams.extend({ entryId: uuidField });

async function findEntry(tx: Db, teamId: string, isIt: SQL): Promise<EntryRow> {
  const [entry] = await tx
    .select()
    .from(rosterEntries)
    .where(and(eq(rosterEntries.teamId, teamId), isIt));
  if (!entry) throw notFound();
  return entry;
}

/** The entry that the member got by joining goes, and this one takes over their account and any starting spot. */
async function linkAccount(tx: Db, entry: EntryRow, userId: string): Promise<void> {
  if (entry.userId === userId) return;
  if (entry.userId) throw teamRefusal('alreadyLinked');
  const { teamId } = entry;
  const joined = await findEntry(tx, teamId, eq(rosterEntries.userId, userId));
  await tx.delete(rosterEntries).where(eq(rosterEntries.id, joined.id));
  await tx.update(rosterEntries).set({ userId }).where(eq(rosterEntries.id, entry.id));
  const saved = await readRecord(tx, { teamId }, LINEUPS, teamId);
  if (!saved || saved.lineup.includes(entry.id)) return;
  const lineup = saved.lineup.map((starter) => (starter === joined.id ? entry.id : starter));
  await writeRecords(tx, { teamId }, LINEUPS, [{ ...saved, lineup }]);
}

/** The member stays on the team, with an entry of their own again. */
async function unlinkAccount(tx: Db, entry: EntryRow): Promise<void> {
  if (!entry.userId) return;
  await tx.update(rosterEntries).set({ userId: null }).where(eq(rosterEntries.id, entry.id));
  await addEntryFor(tx, entry.teamId, await loadUser(tx, entry.userId));
}

export function rosterRoutes(api: Api, { db, clock }: Services): void {
  async function readEntry(tx: Db, teamId: string, userId: string, entryId: string): Promise<RosterEntry | undefined> {
    const { roster } = await readCoachedTeam(tx, teamId, userId, clock.now());
    return roster.find(({ id }) => id === entryId);
  }

  /** Gives the entry as the change left it. */
  function changeEntry(
    { userId, params: { id, entryId } }: { userId: string; params: z.infer<typeof params> },
    change: (tx: Db, entry: EntryRow, team: TeamRow) => Promise<unknown>,
  ): Promise<RosterEntry | undefined> {
    return db.transaction(async (tx) => {
      const { team } = await requireCoach(tx, id, userId, { lock: true });
      await change(tx, await findEntry(tx, id, eq(rosterEntries.id, entryId)), team);
      return readEntry(tx, id, userId, entryId);
    });
  }

  api.post(
    '/teams/:id/players',
    { schema: { summary: 'Add a player without an account', params: idParams, body: details } },
    ({ userId, params: { id }, body }) =>
      db.transaction(async (tx) => {
        await requireCoach(tx, id, userId, { lock: true });
        return readEntry(tx, id, userId, await addEntry(tx, { ...body, teamId: id }));
      }),
  );

  api.patch(
    '/teams/:id/players/:entryId',
    { schema: { summary: 'Change a roster entry', params, body: details.partial() } },
    (request) =>
      changeEntry(request, (tx, { id, name }) =>
        tx
          .update(rosterEntries)
          .set({ name, ...request.body })
          .where(eq(rosterEntries.id, id)),
      ),
  );

  const link = z.object({ userId: uuidField.nullable() });
  api.put(
    '/teams/:id/players/:entryId/account',
    { schema: { summary: 'Link a roster entry to a member who joined, or unlink it', params, body: link } },
    (request) => {
      const { userId } = request.body;
      return changeEntry(request, (tx, entry) => (userId ? linkAccount(tx, entry, userId) : unlinkAccount(tx, entry)));
    },
  );

  api.delete(
    '/teams/:id/players/:entryId',
    { schema: { summary: 'Take a player off the roster; a playing coach stays a coach', params } },
    async (request, reply) => {
      await changeEntry(request, async (tx, { id, userId }, team) => {
        if (userId && (await roleOf(tx, team.id, userId)) === 'player') await removeMember(tx, team, userId);
        else await tx.delete(rosterEntries).where(eq(rosterEntries.id, id));
      });
      return reply.code(204).send();
    },
  );
}
