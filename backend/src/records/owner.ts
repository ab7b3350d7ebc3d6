import { sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { lockUser } from '../me/accounts.ts';
import type { RecordRow } from './tables.ts';

export type Owner = { userId: string; teamId?: undefined } | { teamId: string; userId?: undefined };

export function ownerIdOf(owner: Owner): string {
  return owner.teamId ?? owner.userId;
}

export function ownerOfRow(row: Pick<RecordRow, 'ownerId' | 'teamId'>): Owner {
  return row.teamId ? { teamId: row.teamId } : { userId: row.ownerId };
}

/** Makes the writers of one owner's records take turns. */
export async function lockOwner(tx: Db, owner: Owner): Promise<void> {
  if (owner.teamId === undefined) await lockUser(tx, owner.userId);
  else await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${owner.teamId}, 0))`);
}
