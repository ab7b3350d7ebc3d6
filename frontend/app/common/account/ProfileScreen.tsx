import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BadgesRow } from '@/components/badges/BadgesRow';
import { AccountLinks } from '@/components/profile/AccountLinks';
import { Identity } from '@/components/profile/Identity';
import { ProfileCard } from '@/components/rating/ProfileCard';
import { MyTeams } from '@/components/teams/MyTeams';
import { IconButton } from '@/components/ui/Button';
import { Column, Panes } from '@/components/ui/Stack';
import { TabPage } from '@/components/ui/TabPage';
import { commonStrings } from '@/i18n/common';
import { settingsStrings } from '@/i18n/settings';
import { useStrings } from '@/i18n/strings';

export function ProfileScreen(): ReactElement {
  const t = useStrings(commonStrings);
  const settings = useStrings(settingsStrings);
  const navigation = useNavigation();
  const toSettings = (
    <IconButton icon="settings-outline" label={settings('open')} onPress={() => navigation.navigate('Settings')} />
  );
  return (
    <TabPage wide eyebrow={t('space.player')} title={t('tab.Profile')} actions={toSettings}>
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
