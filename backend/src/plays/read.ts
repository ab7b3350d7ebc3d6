import type { Play, PlayNotice } from '@hoops/core/board/play.ts';
import { DAY_MS } from '@hoops/core/dates.ts';
import { and, desc, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/refusal.ts';
import { users } from '../me/tables.ts';
import { requireMember } from '../teams/access.ts';
import { memberships, teams } from '../teams/tables.ts';
import { plays } from './tables.ts';

const NEWS = { days: 14, items: 20 };

async function selectPlays(db: Db, where: SQL | undefined): Promise<Play[]> {
  const rows = await db
    .select({ play: plays, editedBy: users.displayName })
    .from(plays)
    .leftJoin(users, eq(users.id, plays.editorId))
    .where(where)
    .orderBy(desc(plays.updatedAt), plays.id);
  return rows.map(({ play: { editorId: _editor, sharedAt, updatedAt, ...play }, editedBy }) => ({
    ...play,
    sharedAt: sharedAt?.toISOString() ?? null,
    updatedAt: updatedAt.toISOString(),
    editedBy,
  }));
}

/** Coaches see the whole playbook, and players what was shared. */
export async function readPlaybook(db: Db, teamId: string, userId: string): Promise<Play[]> {
  const { role } = await requireMember(db, teamId, userId);
  return selectPlays(db, and(eq(plays.teamId, teamId), role === 'player' ? isNotNull(plays.sharedAt) : undefined));
}

export async function readPlay(db: Db, id: string, userId: string): Promise<Play> {
  const [play] = await selectPlays(db, eq(plays.id, id));
  if (!play) throw notFound();
  const { role } = await requireMember(db, play.teamId, userId);
  if (role === 'player' && !play.sharedAt) throw notFound();
  return play;
}

export async function readNotices(db: Db, userId: string, now: Date): Promise<PlayNotice[]> {
  const rows = await db
    .select({ id: plays.id, teamId: plays.teamId, name: plays.name, teamName: teams.name, sharedAt: plays.sharedAt })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .innerJoin(plays, eq(plays.teamId, memberships.teamId))
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.role, 'player'),
        gt(plays.sharedAt, new Date(now.getTime() - NEWS.days * DAY_MS)),
      ),
    )
    .orderBy(desc(plays.sharedAt), plays.id)
    .limit(NEWS.items);
  return rows.map((row) => ({ ...row, sharedAt: row.sharedAt!.toISOString() }));
}
