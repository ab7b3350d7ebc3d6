import { PLANS, SESSIONS, type GeneratedPlan } from '@hoops/core/plan/session.ts';
import { haptic } from '@/platform/haptics';
import { useGeneration, type Generation } from '../useGeneration';
import { reportingFailure, useWorkspace } from '../useWorkspace';

export function usePlanGeneration(): Generation {
  const { records } = useWorkspace();
  return useGeneration<GeneratedPlan>({
    path: '/plans',
    allowancePath: '/plans/allowance',
    onResult: ({ sessions: week, allowance: _allowance, ...plan }) => {
      haptic('success');
      // A session that the phone already has may be newer there than in this answer.
      const fresh = week.filter(({ id }) => !records.latest(SESSIONS.name, id));
      const changes = [...fresh.map((record) => ({ kind: SESSIONS.name, record })), { kind: PLANS.name, record: plan }];
      return reportingFailure(records.receive(changes));
    },
  });
}
