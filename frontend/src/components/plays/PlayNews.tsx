import type { List } from '@hoops/core/api/list.ts';
import type { PlayNotice } from '@hoops/core/board/play.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSeenPlays } from '@/hooks/plays/useSeenPlays';
import { useServerRead } from '@/hooks/useServerRead';
import { playNewsStrings } from '@/i18n/playNews';
import { useStrings } from '@/i18n/strings';
import { Banner } from '../ui/Notice';

/** The newest shared play that the player has not watched. */
export function PlayNews(): ReactElement | null {
  const t = useStrings(playNewsStrings);
  const navigation = useNavigation();
  const { isNew } = useSeenPlays();
  const [play, ...more] = useServerRead<List<PlayNotice>>('/plays/news').data?.items.filter(isNew) ?? [];
  if (!play) return null;
  return (
    <Banner
      icon="easel"
      title={t('title', { name: play.name })}
      caption={t(more.length > 0 ? 'andMore' : 'from', { team: play.teamName, count: more.length })}
      onPress={() => navigation.navigate('SharedPlay', { teamId: play.teamId, playId: play.id })}
    />
  );
}
