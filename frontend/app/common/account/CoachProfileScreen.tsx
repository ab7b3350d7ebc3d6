import type { ReactElement } from 'react';
import { CoachCard } from '@/components/coaching/CoachCard';
import { AccountLinks } from '@/components/profile/AccountLinks';
import { Panes } from '@/components/ui/Stack';
import { TabPage } from '@/components/ui/TabPage';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';

export function CoachProfileScreen(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <TabPage wide eyebrow={t('space.coach')} title={t('tab.CoachProfile')}>
      <Panes>
        <CoachCard />
        <AccountLinks />
      </Panes>
    </TabPage>
  );
}
