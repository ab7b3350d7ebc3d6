import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { SESSIONS, type Session, type SessionItem } from '@hoops/core/plan/session.ts';
import { swapOptions, withSwap } from '@hoops/core/plan/swap.ts';
import { itemFor, recentResults } from '@hoops/core/plan/targets.ts';
import { haptic } from '@/platform/haptics';
import { useDrillSummaries } from '../drills/useDrillSummaries';
import { usePlayer } from '../useAccount';
import { useRecordWriter } from '../useRecords';
import { useWeek } from './useWeek';

/** A swap is an edit of the session, so it works offline and uses no generation. */
export function useSwap(
  session: Session,
  item: SessionItem,
): { options: DrillSummary[]; swapFor: (drill: DrillSummary) => void } {
  const player = usePlayer();
  const { plan, planned, all } = useWeek();
  const drills = useDrillSummaries().data ?? [];
  const { save } = useRecordWriter(SESSIONS);
  return {
    options: plan ? swapOptions({ plan, week: planned, session, item }, drills, player) : [],
    swapFor: (drill) => {
      haptic('select');
      void save(
        withSwap(session, item.drillId, itemFor(drill, 'chosen', { level: player.level, recent: recentResults(all) })),
      );
    },
  };
}
