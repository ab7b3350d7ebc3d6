import type { RecordKind, SyncedRecord, Tombstone } from '@hoops/core/sync/records.ts';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { instantField, uuidField } from '../http/fields.ts';
import { Refusal } from '../http/refusal.ts';
import { lockUser } from '../me/accounts.ts';
import type { Services } from '../services.ts';
import { stampIfLatest } from './lastEdit.ts';
import { ownerIdOf, ownerOfRow, requireOwner, type Owner } from './owner.ts';
import { readRecord } from './read.ts';
import { records, type RecordRow } from './tables.ts';
import { storeEntries, uniqueIdOf } from './write.ts';

const MAX_RECORD_BYTES = 64 * 1024;
/** Of one kind and one owner, tombstones included. */
export const MAX_RECORDS = 25_000;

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
  /** For kinds that a team can own: the team that an upload is for, if any. Its coaches can change the record. */
  teamOf?: (upload: Body & SyncedRecord, tx: Db) => string | undefined | Promise<string | undefined>;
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

async function requireRoom(tx: Db, owner: Owner, kind: string): Promise<void> {
  if ((await tx.$count(records, and(eq(records.ownerId, ownerIdOf(owner)), eq(records.kind, kind)))) >= MAX_RECORDS) {
    throw new Refusal(409, 'recordLimit', `An account or a team holds at most ${MAX_RECORDS} records of one kind.`);
  }
}

/** Gives a kind of record its PUT and DELETE. Both answer with whatever was edited last: a record or a tombstone. */
export function recordRoutes<Value extends SyncedRecord, Body>(
  api: Api,
  { db, clock }: Services,
  options: RecordOptions<Value, Body>,
): void {
  const { kind, teamOf } = options;
  const params = z.object({ id: options.id ?? uuidField });

  async function open(tx: Db, userId: string, owner: Owner, id: string): Promise<[RecordContext<Value>, RecordRow?]> {
    await requireOwner(tx, userId, owner, { lock: true });
    const account = owner.teamId ? undefined : await lockUser(tx, userId);
    const stored = await findRow(tx, owner, kind.name, id);
    if (stored && stored.ownerId !== ownerIdOf(owner)) {
      await requireOwner(tx, userId, ownerOfRow(stored));
      throw new Refusal(409, 'conflict', 'A record cannot move to another owner.');
    }
    // Every record took a version, so an account with few versions needs no count.
    if (!stored && (account?.recordVersion ?? Infinity) >= MAX_RECORDS) await requireRoom(tx, owner, kind.name);
    const previous = stored && !stored.deleted ? (stored.data as Value) : undefined;
    return [{ tx, userId, owner, now: clock.now(), previous }, stored];
  }

  async function save(tx: Db, userId: string, upload: Body & SyncedRecord): Promise<SyncedRecord> {
    const teamId = await teamOf?.(upload, tx);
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
    const found = teamOf && (await findRow(tx, { userId }, kind.name, upload.id));
    const [context, stored] = await open(tx, userId, found ? ownerOfRow(found) : { userId }, upload.id);
    const latest = stampIfLatest(upload, stored, context.now);
    if (!latest) return stored!.data;
    const { updatedAt, ...marks } = latest;
    const record = { ...upload, updatedAt };
    await storeEntries(tx, context.owner, kind.name, [{ record, ...marks }]);
    await options.afterDelete?.(record, context);
    // The hook may have kept it, as a season is kept for a game that was edited later.
    return (await readRecord(tx, context.owner, kind, upload.id)) ?? record;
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
