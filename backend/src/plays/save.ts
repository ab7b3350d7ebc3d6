import type { PlayEdit, PlayErrorCode } from '@hoops/core/board/play.ts';
import { limitsFor } from '@hoops/core/limits/limits.ts';
import { count, eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import type { Db } from '../db/database.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { hasProLimits, requireCoach, type TeamAccess } from '../teams/access.ts';
import { plays } from './tables.ts';

async function requireRoom(tx: Db, access: TeamAccess, now: Date): Promise<void> {
  const { playsPerTeam } = limitsFor(hasProLimits(access, now));
  const [saved] = await tx.select({ total: count() }).from(plays).where(eq(plays.teamId, access.team.id));
  if (saved!.total >= playsPerTeam) {
    throw new Refusal(
      403,
      'playLimit' satisfies PlayErrorCode,
      `This team's plan holds ${playsPerTeam} plays. Delete one, or upgrade.`,
    );
  }
}

/** Stores an edit, and says whether it changed anything. The team is locked, so its limit holds for saves at once. */
export async function savePlay(tx: Db, id: string, edit: PlayEdit, editorId: string, now: Date): Promise<boolean> {
  const { teamId, name, frames, baseUpdatedAt } = edit;
  const access = await requireCoach(tx, teamId, editorId, { lock: true });
  const [stored] = await tx.select().from(plays).where(eq(plays.id, id));
  // A clock that runs ahead must not make an edit win for ever.
  const editedAt = Math.min(Date.parse(edit.updatedAt), now.getTime());

  if (!stored) {
    await requireRoom(tx, access, now);
    const row = { id, teamId, name, frames, editorId, updatedAt: new Date(editedAt) };
    const inserted = await tx.insert(plays).values(row).onConflictDoNothing().returning({ id: plays.id });
    if (inserted.length === 0) throw notFound();
    return true;
  }

  if (stored.teamId !== teamId) throw notFound();
  // A save that is sent again, because its reply was lost, finds its own content and is no conflict.
  if (stored.name === name && isEqual(stored.frames, frames)) return false;
  const storedAt = stored.updatedAt.getTime();
  if (baseUpdatedAt ? Date.parse(baseUpdatedAt) !== storedAt : Date.parse(edit.updatedAt) < storedAt) {
    throw new Refusal(409, 'conflict', 'The play was changed after this edit began. Save the edit as a copy.');
  }
  // The time is also the version that the next edit names, so it always moves on.
  const updatedAt = new Date(Math.max(editedAt, storedAt + 1));
  await tx.update(plays).set({ name, frames, editorId, updatedAt }).where(eq(plays.id, id));
  return true;
}
