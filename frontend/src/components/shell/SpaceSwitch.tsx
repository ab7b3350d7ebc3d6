import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SPACE_TABS, lastTabKey, spaceOf, type Space, type TabName } from '@/context/spaces';
import { useAccount } from '@/hooks/useAccount';
import { useWorkspace } from '@/hooks/useWorkspace';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { Segmented } from '../ui/Choice';

export function SpaceSwitch(): ReactElement | null {
  const t = useStrings(commonStrings);
  const navigation = useNavigation();
  const { values } = useWorkspace();
  const space = spaceOf(useRoute().name);
  if (!useAccount().coachModeOn) return null;
  return (
    <Segmented<Space>
      iconsOnly
      label={t('space.label')}
      value={space}
      options={[
        { value: 'player', label: t('space.player'), icon: 'basketball-outline' },
        { value: 'coach', label: t('space.coach'), icon: 'clipboard-outline' },
      ]}
      onChange={(next) =>
        navigation.navigate('Tabs', { screen: values.get<TabName>(lastTabKey(next)) ?? SPACE_TABS[next][0] })
      }
    />
  );
}
