import { daysBetween } from '../dates.ts';
import { weakCategoriesOf } from '../plan/aims.ts';
import { doneSessions, type DoneSession, type Topic } from '../plan/session.ts';
import type { Ratings, Skill } from '../player/terms.ts';
import { PERIOD_DAYS, progressOf, topicsToFollow, type TopicProgress, type TrainingLog } from './verdict.ts';

export interface FollowedTopic extends TopicProgress {
  kind: 'focus' | 'weak' | 'earlier';
}

export interface FollowedProgress {
  topics: FollowedTopic[];
  /** The period's sessions, newest first. */
  done: DoneSession[];
}

/** A player's progress, the same for the player and for their coaches. */
export function followProgress(focusSkills: readonly Skill[], ratings: Ratings, log: TrainingLog): FollowedProgress {
  const aims: Topic[] = [...focusSkills, ...weakCategoriesOf(ratings)];
  const kindOf = (index: number): FollowedTopic['kind'] => {
    if (index < focusSkills.length) return 'focus';
    return index < aims.length ? 'weak' : 'earlier';
  };
  return {
    topics: progressOf(topicsToFollow(aims, log), log)
      .map((progress, index) => ({ ...progress, kind: kindOf(index) }))
      .filter(({ kind, verdict }) => kind !== 'earlier' || verdict !== 'tooEarly'),
    done: doneSessions(log.sessions)
      .filter(({ completedOn }) => daysBetween(completedOn, log.today) < PERIOD_DAYS)
      .reverse(),
  };
}
