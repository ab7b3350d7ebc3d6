import { MAX_MEMBERSHIPS, MAX_ROSTER, type TeamRole } from '@hoops/core/teams/team.ts';
import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import type { User } from '../me/tables.ts';
import { isMembership, lockTeam } from './access.ts';
import { teamRefusal } from './refusals.ts';
import { memberships, rosterEntries, staffInvites, teams, type TeamRow } from './tables.ts';

// Each of these runs in a transaction that holds the team's lock, except `leaveAllTeams`, which takes the locks.

export async function addEntry(tx: Db, entry: typeof rosterEntries.$inferInsert): Promise<string> {
  if ((await tx.$count(rosterEntries, eq(rosterEntries.teamId, entry.teamId))) >= MAX_ROSTER) {
    throw teamRefusal('rosterFull');
  }
  const [added] = await tx.insert(rosterEntries).values(entry).returning();
  return added!.id;
}

export function addEntryFor(tx: Db, teamId: string, user: User): Promise<string> {
  const { id: userId, displayName: name, position, level } = user;
  return addEntry(tx, { teamId, userId, name, position: position ?? 'SF', level: level ?? 'beginner' });
}

/** The account must be locked. A team that it is already on needs no room. */
export async function requireRoomForTeam(tx: Db, userId: string, teamId: string): Promise<void> {
  const others = await tx.$count(memberships, and(eq(memberships.userId, userId), ne(memberships.teamId, teamId)));
  if (others >= MAX_MEMBERSHIPS) throw teamRefusal('tooManyTeams');
}

export async function roleOf(db: Db, teamId: string, userId: string): Promise<TeamRole | undefined> {
  const [member] = await db.select().from(memberships).where(isMembership(teamId, userId));
  return member?.role;
}

/** Refuses the last head coach. An owner's team passes to the head coach who has been there longest. */
export async function stepDown(tx: Db, team: TeamRow, userId: string): Promise<void> {
  const heads = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.teamId, team.id), eq(memberships.role, 'head')))
    .orderBy(memberships.joinedAt);
  const successor = heads.find((head) => head.userId !== userId);
  if (!successor) throw teamRefusal('lastHeadCoach');
  if (team.ownerId === userId) await tx.update(teams).set({ ownerId: successor.userId }).where(eq(teams.id, team.id));
}

/** The member's own records stay theirs. The coaches only lose sight of them. */
export async function removeMember(tx: Db, team: TeamRow, userId: string): Promise<void> {
  const role = await roleOf(tx, team.id, userId);
  if (role === 'head') await stepDown(tx, team, userId);
  // A coach has seen the open staff codes, and could come back with one.
  if (role && role !== 'player') await tx.delete(staffInvites).where(eq(staffInvites.teamId, team.id));
  await tx.delete(rosterEntries).where(and(eq(rosterEntries.teamId, team.id), eq(rosterEntries.userId, userId)));
  await tx.delete(memberships).where(isMembership(team.id, userId));
}

/** For deleting an account, inside that transaction. It throws `lastHeadCoach` if a team would be left without one. */
export async function leaveAllTeams(tx: Db, userId: string): Promise<void> {
  // Locks are taken in one order, so that two accounts leaving the same teams cannot deadlock.
  const mine = await tx.select().from(memberships).where(eq(memberships.userId, userId)).orderBy(memberships.teamId);
  for (const { teamId } of mine) {
    const team = await lockTeam(tx, teamId);
    if (team) await removeMember(tx, team, userId);
  }
}
