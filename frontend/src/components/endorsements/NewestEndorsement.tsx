import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMyEndorsements } from '@/hooks/coaching/useEndorsements';
import { useDrillSummaries } from '@/hooks/drills/useDrillSummaries';
import { endorsementStrings } from '@/i18n/endorsements';
import { useLanguage, useStrings } from '@/i18n/strings';
import { Banner } from '../ui/Notice';

/** The newest endorsed drill that the player has not opened. */
export function NewestEndorsement(): ReactElement | null {
  const t = useStrings(endorsementStrings);
  const language = useLanguage();
  const navigation = useNavigation();
  const drills = useDrillSummaries().data;
  const { data = [], isNew } = useMyEndorsements();
  const [newest, ...more] = data.filter(isNew);
  const drill = newest && drills?.find(({ id }) => id === newest.drillId)?.names[language];
  if (!newest || !drill) return null;
  return (
    <Banner
      icon="ribbon"
      title={t('news', { coach: newest.coachName })}
      caption={more.length > 0 ? t('andMore', { drill, count: more.length }) : drill}
      onPress={() => navigation.navigate('DrillDetail', { drillId: newest.drillId })}
    />
  );
}
