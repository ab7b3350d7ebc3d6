import type { Endorsement } from '@hoops/core/coaching/endorsement.ts';
import type { ReactElement, ReactNode } from 'react';
import { useDrillSummaries } from '@/hooks/drills/useDrillSummaries';
import { endorsementStrings } from '@/i18n/endorsements';
import { useLanguage, useStrings } from '@/i18n/strings';
import { DrillCard } from '../drills/DrillCard';

interface EndorsedDrillProps {
  endorsement: Endorsement;
  isNew?: boolean;
  /** A control beside the card, given the drill's name. */
  action?: (name: string) => ReactNode;
}

export function EndorsedDrill({ endorsement, isNew, action }: EndorsedDrillProps): ReactElement | null {
  const t = useStrings(endorsementStrings);
  const language = useLanguage();
  const drill = useDrillSummaries().data?.find(({ id }) => id === endorsement.drillId);
  if (!drill) return null;
  return (
    <DrillCard
      drill={drill}
      caption={t('by', { coach: endorsement.coachName })}
      action={action?.(drill.names[language])}
      notes={[
        !!endorsement.note && { text: endorsement.note },
        !!isNew && { text: t('new'), kind: 'label', tone: 'amberText' },
      ]}
    />
  );
}
