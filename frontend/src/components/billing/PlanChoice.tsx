import { endAfterBuying, TRIAL_DAYS, type ProPlan, type ProPlanId } from '@hoops/core/billing/billing.ts';
import type { ReactElement } from 'react';
import { serverNow } from '@/hooks/useNow';
import { billingStrings } from '@/i18n/billing';
import { localDate, useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

interface PlanChoiceProps {
  plans: ProPlan[];
  value: ProPlanId;
  /** The end of the Pro that is running, which a plan extends. */
  until: string | null;
  onChange: (planId: ProPlanId) => void;
}

export function PlanChoice({ plans, value, until, onChange }: PlanChoiceProps): ReactElement {
  const t = useStrings(billingStrings);
  const format = useFormat();
  const styles = useStyles();
  return (
    <Column gap={8} role="radiogroup" aria-label={t('choose')}>
      {plans.map(({ id, price }) => {
        const selected = id === value;
        const name = t(`plan.${id}`, { days: TRIAL_DAYS });
        const end = t('planUntil', { date: format.date(localDate(endAfterBuying(id, until, serverNow())), 'dated') });
        const cost = price ?? t('noCharge');
        return (
          <Tap
            key={id}
            role="radio"
            label={`${name}, ${end}, ${cost}`}
            aria-checked={selected}
            onPress={() => onChange(id)}
            style={[styles.plan, selected && styles.selected]}
          >
            <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} tone={selected ? 'blueText' : 'muted'} />
            <Column grow gap={0}>
              <Txt kind="rowTitle">{name}</Txt>
              <Txt kind="caption">{end}</Txt>
            </Column>
            <Txt kind="strong">{cost}</Txt>
          </Tap>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.blue },
}));
