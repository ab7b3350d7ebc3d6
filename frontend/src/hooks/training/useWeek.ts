import { mondayOf } from '@hoops/core/dates.ts';
import { PLANS, SESSIONS, type Plan, type Session } from '@hoops/core/plan/session.ts';
import { latestPlan, sessionsOf } from '@hoops/core/plan/week.ts';
import { useMemo } from 'react';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';

export interface Week {
  today: string;
  /** The latest plan. Its sessions stay open until the next one, whatever the date. */
  plan: Plan | undefined;
  /** Whether that plan is this week's. */
  isCurrent: boolean;
  planned: Session[];
  /** Every session of the account. */
  all: Session[];
}

export function useWeek(): Week {
  const today = useToday();
  const all = useRecords(SESSIONS);
  const everyPlan = useRecords(PLANS);
  return useMemo(() => {
    const plan = latestPlan(everyPlan);
    const isCurrent = plan !== undefined && plan.weekStart >= mondayOf(today);
    return { today, plan, isCurrent, all, planned: plan ? sessionsOf(plan, all) : [] };
  }, [today, all, everyPlan]);
}
