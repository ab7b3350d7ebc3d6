import { weekdayOf } from '@hoops/core/dates.ts';
import { SESSIONS, type Session } from '@hoops/core/plan/session.ts';
import { itemFor, recentResults } from '@hoops/core/plan/targets.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { newId } from '@/platform/ids';
import { useDrillSummaries } from '../drills/useDrillSummaries';
import { usePlayer } from '../useAccount';
import { serverNow, useToday } from '../useNow';
import { useRecord, useRecords } from '../useRecords';

interface SessionRecord {
  session: Session | undefined;
  catalogue: UseQueryResult<unknown>;
}

/** A stored session, or a new one around a single drill, which is not stored until it is begun. */
export function useSessionRecord({ sessionId, drillId }: { sessionId?: string; drillId?: string }): SessionRecord {
  const { level } = usePlayer();
  const today = useToday();
  const history = useRecords(SESSIONS);
  const catalogue = useDrillSummaries();
  const [id] = useState(newId);
  const stored = useRecord(SESSIONS, sessionId ?? id);
  const drill = stored ? undefined : catalogue.data?.find((candidate) => candidate.id === drillId);

  const single = useMemo((): Session | undefined => {
    if (!drill) return undefined;
    const items = [itemFor(drill, 'chosen', { level, recent: recentResults(history) })];
    return {
      id,
      updatedAt: new Date(serverNow()).toISOString(),
      planId: null,
      day: weekdayOf(today),
      status: 'planned',
      items,
    };
  }, [drill, history, id, level, today]);

  return { session: stored ?? single, catalogue };
}
