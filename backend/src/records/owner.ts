import type { Db } from '../db/database.ts';
import { notFound } from '../http/refusal.ts';
import { requireCoach, type AccessOptions } from '../teams/access.ts';
import type { RecordRow } from './tables.ts';

export type Owner = { userId: string; teamId?: undefined } | { teamId: string; userId?: undefined };

export function ownerIdOf(owner: Owner): string {
  return owner.teamId ?? owner.userId;
}

export function ownerOfRow(row: Pick<RecordRow, 'ownerId' | 'teamId'>): Owner {
  return row.teamId ? { teamId: row.teamId } : { userId: row.ownerId };
}

/** Refuses all but the account itself, or the team's coaches. */
export async function requireOwner(db: Db, userId: string, owner: Owner, options?: AccessOptions): Promise<void> {
  if (owner.teamId) await requireCoach(db, owner.teamId, userId, options);
  else if (owner.userId !== userId) throw notFound();
}
