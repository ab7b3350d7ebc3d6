import type { Session } from '@hoops/core/plan/session.ts';
import type { AccountSettings } from '@hoops/core/player/account.ts';

export const GUARD: Partial<AccountSettings> = { position: 'SG', level: 'intermediate', focusSkills: ['shooting'] };

/** The session with every drill done, at `share` of its shots or just on target. */
export function completed(session: Session, at: Date, share = 0.5): Session {
  const items = session.items.map((item) => ({
    ...item,
    outcome: 'done' as const,
    ...(item.measure === 'seconds'
      ? { seconds: item.targetSeconds }
      : { madeReps: item.attempts ? Math.round(item.attempts * share) : item.targetReps }),
  }));
  const instant = at.toISOString();
  return {
    ...session,
    items,
    status: 'done',
    updatedAt: instant,
    completedAt: instant,
    completedOn: instant.slice(0, 10),
  };
}
