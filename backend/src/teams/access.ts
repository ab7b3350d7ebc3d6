import { STAFF_ROLES, TEAM_ROLES, type TeamRole } from '@hoops/core/teams/team.ts';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { forbidden, notFound } from '../http/refusal.ts';
import { isProAt } from '../me/accounts.ts';
import { accessToTeam } from './queries.ts';
import { memberships, teams, type TeamRow } from './tables.ts';

export interface TeamAccess {
  team: TeamRow;
  role: TeamRole;
  ownerProUntil: Date | null;
}

export interface AccessOptions {
  /** Inside a transaction: the team's other writers wait until it ends. Use it before counting against a limit. */
  lock?: boolean;
}

export function isMembership(teamId: string, userId: string): SQL | undefined {
  return and(eq(memberships.teamId, teamId), eq(memberships.userId, userId));
}

export async function lockTeam(tx: Db, teamId: string): Promise<TeamRow | undefined> {
  const [team] = await tx.select().from(teams).where(eq(teams.id, teamId)).for('no key update');
  return team;
}

/** A 404 for outsiders and former members, so that they cannot tell that the team exists. */
export async function requireMember(
  db: Db,
  teamId: string,
  userId: string,
  { lock }: AccessOptions = {},
): Promise<TeamAccess> {
  // The role is read after the lock is held, so a removal that was under way is seen.
  if (lock) await lockTeam(db, teamId);
  const [access] = await accessToTeam(db).execute({ teamId, userId });
  if (!access) throw notFound();
  return access;
}

function requiring(roles: readonly TeamRole[], message: string): typeof requireMember {
  return async (...asked) => {
    const access = await requireMember(...asked);
    if (!roles.includes(access.role)) throw forbidden(message);
    return access;
  };
}

/** As `requireMember`, and a 403 for a player. */
export const requireCoach = requiring(STAFF_ROLES, "Only the team's coaches may do this.");

export const requireHeadCoach = requiring(['head'], 'Only a head coach may do this.');

/** A team has Pro limits by its own subscription or by its owner's. */
export function hasProLimits({ team, ownerProUntil }: TeamAccess, now: Date): boolean {
  return isProAt(team.proUntil, now) || isProAt(ownerProUntil, now);
}

/** Who is to hear of a team's event. */
export async function memberIds(db: Db, teamId: string, roles: readonly TeamRole[] = TEAM_ROLES): Promise<string[]> {
  const members = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.teamId, teamId), inArray(memberships.role, [...roles])));
  return members.map(({ userId }) => userId);
}
