import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GameList } from '@/components/games/GameList';
import { IconButton } from '@/components/ui/Button';
import { TabPage } from '@/components/ui/TabPage';
import { useGameLog } from '@/hooks/games/useGameLog';
import { commonStrings } from '@/i18n/common';
import { gameStrings } from '@/i18n/games';
import { useStrings } from '@/i18n/strings';

export function GamesScreen(): ReactElement {
  const t = useStrings(gameStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const log = useGameLog().data;
  return (
    <TabPage
      scroll={false}
      eyebrow={common('space.player')}
      title={common('tab.Games')}
      actions={
        <IconButton look="tinted" icon="add" label={t('addGame')} onPress={() => navigation.navigate('GameForm')} />
      }
    >
      {log && <GameList log={log} />}
    </TabPage>
  );
}
