import { PLANS, SESSIONS } from '@hoops/core/plan/session.ts';
import { followProgress, type FollowedProgress } from '@hoops/core/progress/follow.ts';
import { retestDate } from '@hoops/core/progress/retest.ts';
import { useMemo } from 'react';
import { useCombine } from '../combine/useCombine';
import { usePlayer } from '../useAccount';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';

export interface Progress extends FollowedProgress {
  /** Set while the next re-test lies ahead. */
  retestOn: string | undefined;
}

export function useProgress(): Progress {
  const { focusSkills } = usePlayer();
  const { runs, card } = useCombine();
  const today = useToday();
  const everySession = useRecords(SESSIONS);
  const everyPlan = useRecords(PLANS);
  return useMemo(() => {
    const dueOn = retestDate(runs);
    return {
      ...followProgress(focusSkills, card.ratings, { sessions: everySession, plans: everyPlan, runs, today }),
      retestOn: dueOn && dueOn > today ? dueOn : undefined,
    };
  }, [focusSkills, runs, card, today, everySession, everyPlan]);
}
