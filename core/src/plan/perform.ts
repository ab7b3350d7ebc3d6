import type { DrillResult } from './result.ts';
import type { Session, SessionItem } from './session.ts';

/** The player's clock at one moment. */
export interface LocalMoment {
  instant: string;
  date: string;
  utcOffsetMin: number;
}

/** The first drill that is neither done nor skipped, or -1. */
export function currentIndex(session: Session): number {
  return session.items.findIndex((item) => !item.outcome);
}

/** Also reopens a skipped session. */
export function begin(session: Session): Session {
  return { ...session, status: 'in_progress', items: session.items.map(({ outcome: _outcome, ...item }) => item) };
}

/** Skips whatever is left. A session counts as done once any of its drills is. */
export function finish(session: Session, now: LocalMoment): Session {
  const items = session.items.map((item): SessionItem => ({ ...item, outcome: item.outcome ?? 'skipped' }));
  if (!items.some(({ outcome }) => outcome === 'done')) return { ...session, items, status: 'skipped' };
  const { instant: completedAt, date: completedOn, utcOffsetMin } = now;
  return { ...session, items, status: 'done', completedAt, completedOn, utcOffsetMin };
}

/** With fewer or more shots than planned, the target keeps its share of them. */
export function withDrillResult(session: Session, index: number, result: DrillResult): Session {
  const items = session.items.map((item, at): SessionItem => {
    if (at !== index) return item;
    const scale = item.attempts && result.attempts ? result.attempts / item.attempts : 1;
    return { ...item, ...result, targetReps: Math.max(1, Math.round(item.targetReps * scale)), outcome: 'done' };
  });
  return { ...session, items };
}

export function withDrillSkipped(session: Session, index: number): Session {
  return {
    ...session,
    items: session.items.map((item, at) => (at === index ? { ...item, outcome: 'skipped' } : item)),
  };
}

export function finishIfThrough(session: Session, now: LocalMoment): Session {
  return session.status === 'in_progress' && currentIndex(session) < 0 ? finish(session, now) : session;
}
