import { isStarted, type Plan } from '@hoops/core/plan/session.ts';
import { addDays, weekdayOf } from '@hoops/core/dates.ts';
import { nextSession } from '@hoops/core/plan/week.ts';
import type { ReactElement } from 'react';
import type { Week } from '@/hooks/training/useWeek';
import type { Generation } from '@/hooks/useGeneration';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { trainStrings } from '@/i18n/train';
import { GenerateButton } from '../allowance/GenerateButton';
import { Section } from '../ui/Card';
import { lazyPart } from '../ui/lazyPart';
import { SessionRow } from './SessionRow';

const PlanNotes = lazyPart(
  async () => (await import('./PlanNotes')).PlanNotes,
  () => null,
);

export function WeekPlan({ plan, week, generation }: { plan: Plan; week: Week; generation: Generation }): ReactElement {
  const t = useStrings(trainStrings);
  const format = useFormat();
  const { planned, isCurrent, today } = week;
  const next = isCurrent ? nextSession(planned, weekdayOf(today)) : undefined;
  const replaceable = plan.sessionIds.length - planned.filter(isStarted).length;
  return (
    <Section title={isCurrent ? t('plan') : t('oldPlan', { date: format.date(plan.weekStart) })}>
      {plan.notes.length > 0 && <PlanNotes notes={plan.notes} />}
      {planned.map((session, index) => (
        <SessionRow
          key={session.id}
          session={session}
          number={index + 1}
          dayPassed={addDays(plan.weekStart, session.day - 1) < today}
          isNext={session === next}
        />
      ))}
      {isCurrent && (
        <GenerateButton
          look="tinted"
          label={t('generate')}
          hint={replaceable > 0 ? t('replaces', { count: replaceable }) : t('error.nothingToReplace')}
          disabled={replaceable === 0}
          generation={generation}
          strings={trainStrings}
        />
      )}
    </Section>
  );
}
