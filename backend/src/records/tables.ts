import type { SyncedRecord } from '@hoops/core/sync/records.ts';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { accountColumn } from '../me/tables.ts';
import { teamColumn } from '../teams/tables.ts';

export const records = pgTable(
  'records',
  {
    /** The same as `userId` or `teamId`, whichever is set. */
    ownerId: uuid().notNull(),
    userId: accountColumn(),
    teamId: teamColumn(),
    kind: text().notNull(),
    id: text().notNull(),
    /** The id again where it is a UUID, which only one owner can hold. Other ids, a drill's say, repeat by owner. */
    uniqueId: uuid(),
    parentId: text(),
    /** Rises with each change to the account's records, in the order of their commits. 0 on a team's. */
    version: bigint({ mode: 'number' }).notNull(),
    updatedAt: instantColumn().notNull(),
    deleted: boolean().notNull(),
    /** The whole record as clients get it, or its tombstone. */
    data: jsonb().$type<SyncedRecord>().notNull(),
    /** Of the upload that wrote it. It settles ties. */
    fingerprint: text().notNull(),
    /** Fingerprints of the last uploads that were dated in the future, so that a repeat is not dated anew. */
    clampedUploads: text().array(),
  },
  (table) => [
    primaryKey({ name: 'records_key', columns: [table.ownerId, table.kind, table.id] }),
    uniqueIndex('records_unique_id').on(table.uniqueId, table.kind),
    index('records_changes').on(table.userId, table.version),
    index('records_team')
      .on(table.teamId)
      .where(sql`team_id is not null`),
    index('records_parent')
      .on(table.parentId)
      .where(sql`parent_id is not null`),
  ],
);

export type RecordRow = typeof records.$inferSelect;
