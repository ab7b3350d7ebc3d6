import type { RecordKind, SyncedRecord, Tombstone } from '@hoops/core/sync/records.ts';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { instantField, uuidField } from '../http/fields.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { stampIfLatest } from './lastEdit.ts';
import { lockOwner, ownerIdOf, ownerOfRow, type Owner } from './owner.ts';
import { records, type RecordRow } from './tables.ts';
import { storeEntries, uniqueIdOf } from './write.ts';

const MAX_RECORD_BYTES = 64 * 1024;

/** What a hook gets. The owner is locked, and `tx` is the only way to the database that does not deadlock. */
export interface RecordContext<Value> {
  tx: Db;
  /** Who is asking. */
  userId: string;
  owner: Owner;
  now: Date;
  /** Undefined if the record is new or was deleted. */
  previous: Value | undefined;
}

export interface RecordOptions<Value extends SyncedRecord, Body> {
  kind: RecordKind<Value>;
  /** The fields of a PUT. `id` and `updatedAt` are added here. */
  body: z.ZodObject & z.ZodType<Body>;
  /** A UUID unless given. */
  id?: z.ZodType<string, string>;
  /** Checks an upload that won, and makes the record of it. Throw a Refusal to turn it down. */
  prepare: (upload: Body & SyncedRecord, context: RecordContext<Value>) => Value | Promise<Value>;
  parentOf?: (record: Value) => string | undefined;
  afterSave?: (record: Value, context: RecordContext<Value>) => Promise<unknown>;
  afterDelete?: (tombstone: Tombstone, context: RecordContext<Value>) => Promise<unknown>;
  /** For kinds that a team can own. */
  teams?: {
    /** The team that an upload is for, if any. */
    teamOf: (body: Body, tx: Db) => string | null | undefined | Promise<string | null | undefined>;
    /** Throws unless the user may change the team's records. */
    authorize: (tx: Db, teamId: string, userId: string) => Promise<unknown>;
  };
}

async function findRow(tx: Db, owner: Owner, kind: string, id: string): Promise<RecordRow | undefined> {
  const uniqueId = uniqueIdOf(id);
  const isIt = uniqueId
    ? eq(records.uniqueId, uniqueId)
    : and(eq(records.ownerId, ownerIdOf(owner)), eq(records.id, id));
  const [row] = await tx
    .select()
    .from(records)
    .where(and(eq(records.kind, kind), isIt));
  return row;
}

/** Gives a kind of record its PUT and DELETE. Both answer with whatever was edited last: a record or a tombstone. */
export function recordRoutes<Value extends SyncedRecord, Body>(
  api: Api,
  { db, clock }: Services,
  options: RecordOptions<Value, Body>,
): void {
  const { kind, teams } = options;
  const params = z.object({ id: options.id ?? uuidField });

  async function authorize(tx: Db, userId: string, owner: Owner): Promise<void> {
    if (owner.teamId && teams) await teams.authorize(tx, owner.teamId, userId);
    else if (owner.userId !== userId) throw notFound();
  }

  async function open(tx: Db, userId: string, owner: Owner, id: string): Promise<[RecordContext<Value>, RecordRow?]> {
    await authorize(tx, userId, owner);
    await lockOwner(tx, owner);
    const stored = await findRow(tx, owner, kind.name, id);
    if (stored && stored.ownerId !== ownerIdOf(owner)) {
      await authorize(tx, userId, ownerOfRow(stored));
      throw new Refusal(409, 'conflict', 'A record cannot move to another owner.');
    }
    const previous = stored && !stored.deleted ? (stored.data as Value) : undefined;
    return [{ tx, userId, owner, now: clock.now(), previous }, stored];
  }

  async function save(tx: Db, userId: string, upload: Body & SyncedRecord): Promise<SyncedRecord> {
    const teamId = await teams?.teamOf(upload, tx);
    const [context, stored] = await open(tx, userId, teamId ? { teamId } : { userId }, upload.id);
    const latest = stampIfLatest(upload, stored, context.now);
    if (!latest) return stored!.data;
    const { updatedAt, ...marks } = latest;
    const record = await options.prepare({ ...upload, updatedAt }, context);
    await storeEntries(tx, context.owner, kind.name, [{ record, parentId: options.parentOf?.(record), ...marks }]);
    await options.afterSave?.(record, context);
    return record;
  }

  async function remove(tx: Db, userId: string, upload: Tombstone): Promise<SyncedRecord> {
    const found = teams && (await findRow(tx, { userId }, kind.name, upload.id));
    const [context, stored] = await open(tx, userId, found ? ownerOfRow(found) : { userId }, upload.id);
    const latest = stampIfLatest(upload, stored, context.now);
    if (!latest) return stored!.data;
    const { updatedAt, ...marks } = latest;
    const record = { ...upload, updatedAt };
    await storeEntries(tx, context.owner, kind.name, [{ record, ...marks }]);
    await options.afterDelete?.(record, context);
    return record;
  }

  const body = options.body.safeExtend({ updatedAt: instantField });
  api.put(
    kind.path(':id'),
    { bodyLimit: MAX_RECORD_BYTES, schema: { summary: `Save a ${kind.name}; the last edit wins`, params, body } },
    (request) => {
      const upload = { ...request.body, id: request.params.id } as Body & SyncedRecord;
      return db.transaction((tx) => save(tx, request.userId, upload));
    },
  );

  const querystring = z.object({ updatedAt: instantField.optional() });
  api.delete(
    kind.path(':id'),
    { schema: { summary: `Delete a ${kind.name}, unless it was edited later`, params, querystring } },
    ({ userId, params: { id }, query: { updatedAt = clock.now().toISOString() } }) =>
      db.transaction((tx) => remove(tx, userId, { id, updatedAt, deleted: true })),
  );
}
