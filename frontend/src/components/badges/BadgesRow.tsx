import { BADGES } from '@hoops/core/badges/badges.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBadges } from '@/hooks/badges/useBadges';
import { badgeStrings } from '@/i18n/badges';
import { useStrings } from '@/i18n/strings';
import { ListRow } from '../ui/ListRow';

export function BadgesRow(): ReactElement {
  const t = useStrings(badgeStrings);
  const navigation = useNavigation();
  const { earned } = useBadges();
  return (
    <ListRow
      icon="trophy-outline"
      accent="amber"
      title={t('title')}
      caption={t('earnedCount', { earned: earned.size, all: BADGES.length })}
      onPress={() => navigation.navigate('Badges')}
    />
  );
}
