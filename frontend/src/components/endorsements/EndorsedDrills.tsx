import type { ReactElement } from 'react';
import { useMyEndorsements } from '@/hooks/coaching/useEndorsements';
import { endorsementStrings } from '@/i18n/endorsements';
import { useStrings } from '@/i18n/strings';
import { Section } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { EmptyState } from '../ui/Notice';
import { EndorsedDrill } from './EndorsedDrill';

/** The player's own, from one team. */
export function EndorsedDrills({ teamId }: { teamId: string }): ReactElement {
  const t = useStrings(endorsementStrings);
  const read = useMyEndorsements();
  const own = read.data?.filter((endorsement) => endorsement.teamId === teamId) ?? [];
  return (
    <Section title={t('endorsed')}>
      <Loaded read={read}>
        {() => own.length === 0 && <EmptyState icon="ribbon-outline" message={t('noneForMe')} />}
      </Loaded>
      {own.map((endorsement) => (
        <EndorsedDrill key={endorsement.id} endorsement={endorsement} isNew={read.isNew(endorsement)} />
      ))}
    </Section>
  );
}
