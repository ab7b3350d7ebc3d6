import type { ReactElement } from 'react';
import { BadgesRow } from '@/components/badges/BadgesRow';
import { AccountLinks } from '@/components/profile/AccountLinks';
import { Identity } from '@/components/profile/Identity';
import { ProfileCard } from '@/components/rating/ProfileCard';
import { MyTeams } from '@/components/teams/MyTeams';
import { Column, Panes } from '@/components/ui/Stack';
import { TabPage } from '@/components/ui/TabPage';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';

export function ProfileScreen(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <TabPage wide eyebrow={t('space.player')} title={t('tab.Profile')}>
      <Panes>
        <Column gap={16}>
          <Identity />
          <ProfileCard />
        </Column>
        <Column gap={16}>
          <BadgesRow />
          <MyTeams />
          <AccountLinks />
        </Column>
      </Panes>
    </TabPage>
  );
}
