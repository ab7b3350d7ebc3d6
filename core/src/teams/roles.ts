import type { StaffMember, TeamRole } from './team.ts';

/** A head coach may remove anyone, an assistant only players, and everyone may leave. */
export function mayRemove(actor: { userId: string; role: TeamRole }, member: typeof actor): boolean {
  if (actor.userId === member.userId || actor.role === 'head') return true;
  return actor.role === 'assistant' && member.role === 'player';
}

export function isLastHeadCoach(staff: readonly Pick<StaffMember, 'userId' | 'role'>[], userId: string): boolean {
  const heads = staff.filter(({ role }) => role === 'head');
  return heads.length === 1 && heads[0]?.userId === userId;
}
