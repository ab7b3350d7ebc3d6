import { daysBetween } from '@hoops/core/dates.ts';
import { weakCategoriesOf } from '@hoops/core/plan/aims.ts';
import { doneSessions, plans, sessions, type DoneSession, type Topic } from '@hoops/core/plan/session.ts';
import { retestDate } from '@hoops/core/progress/retest.ts';
import { PERIOD_DAYS, progressOf, topicsToFollow, type TopicProgress } from '@hoops/core/progress/verdict.ts';
import { useMemo } from 'react';
import { useCombine } from '../combine/useCombine';
import { usePlayer } from '../useAccount';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';

export interface FollowedTopic extends TopicProgress {
  kind: 'focus' | 'weak' | 'earlier';
}

export interface Progress {
  topics: FollowedTopic[];
  /** The period's sessions, newest first. */
  done: DoneSession[];
  /** Set while the next re-test lies ahead. */
  retestOn: string | undefined;
}

export function useProgress(): Progress {
  const { focusSkills } = usePlayer();
  const { runs, card } = useCombine();
  const today = useToday();
  const everySession = useRecords(sessions);
  const everyPlan = useRecords(plans);
  return useMemo(() => {
    const log = { sessions: everySession, plans: everyPlan, runs, today };
    const aims: Topic[] = [...focusSkills, ...weakCategoriesOf(card.ratings)];
    const kindOf = (index: number): FollowedTopic['kind'] => {
      if (index < focusSkills.length) return 'focus';
      return index < aims.length ? 'weak' : 'earlier';
    };
    const dueOn = retestDate(runs);
    return {
      topics: progressOf(topicsToFollow(aims, log), log)
        .map((progress, index) => ({ ...progress, kind: kindOf(index) }))
        .filter(({ kind, verdict }) => kind !== 'earlier' || verdict !== 'tooEarly'),
      done: doneSessions(everySession)
        .filter(({ completedOn }) => daysBetween(completedOn, today) < PERIOD_DAYS)
        .reverse(),
      retestOn: dueOn && dueOn > today ? dueOn : undefined,
    };
  }, [focusSkills, runs, card, today, everySession, everyPlan]);
}
