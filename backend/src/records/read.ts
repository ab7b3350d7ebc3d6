import type { RecordKind, SyncedRecord } from '@hoops/core/sync/records.ts';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { ownerIdOf, ownerOfRow, type Owner } from './owner.ts';
import { records } from './tables.ts';

// None of these returns a deleted record, and lists come in no particular order.

export async function readRecords<Value extends SyncedRecord>(
  db: Db,
  owner: Owner,
  kind: RecordKind<Value>,
  { parentId, id }: { parentId?: string; id?: string } = {},
): Promise<Value[]> {
  const rows = await db
    .select({ data: records.data })
    .from(records)
    .where(
      and(
        eq(records.ownerId, ownerIdOf(owner)),
        eq(records.kind, kind.name),
        eq(records.deleted, false),
        parentId === undefined ? undefined : eq(records.parentId, parentId),
        id === undefined ? undefined : eq(records.id, id),
      ),
    );
  return rows.map(({ data }) => data as Value);
}

export async function readRecord<Value extends SyncedRecord>(
  db: Db,
  owner: Owner,
  kind: RecordKind<Value>,
  id: string,
): Promise<Value | undefined> {
  return (await readRecords(db, owner, kind, { id }))[0];
}

/** The records of several accounts in one query, such as a roster's. Every id given has an entry. */
export async function readRecordsOfUsers<Value extends SyncedRecord>(
  db: Db,
  userIds: string[],
  kind: RecordKind<Value>,
): Promise<Map<string, Value[]>> {
  const rows = await db
    .select({ ownerId: records.ownerId, data: records.data })
    .from(records)
    .where(and(inArray(records.ownerId, userIds), eq(records.kind, kind.name), eq(records.deleted, false)));
  const byUser = new Map(userIds.map((userId): [string, Value[]] => [userId, []]));
  for (const { ownerId, data } of rows) byUser.get(ownerId)!.push(data as Value);
  return byUser;
}

/** Finds a record by its UUID, whoever has it. The caller must check that the owner is one the user may see. */
export async function locateRecord<Value extends SyncedRecord>(
  db: Db,
  kind: RecordKind<Value>,
  uuid: string,
): Promise<{ owner: Owner; record: Value } | undefined> {
  const [row] = await db
    .select({ ownerId: records.ownerId, teamId: records.teamId, data: records.data })
    .from(records)
    .where(and(eq(records.uniqueId, uuid), eq(records.kind, kind.name), eq(records.deleted, false)));
  return row && { owner: ownerOfRow(row), record: row.data as Value };
}
