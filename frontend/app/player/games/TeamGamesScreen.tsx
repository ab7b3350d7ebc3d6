import type { ReactElement } from 'react';
import { GameList } from '@/components/games/GameList';
import { IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { useGameLog } from '@/hooks/games/useGameLog';
import { useTeam } from '@/hooks/teams/useTeams';
import { gameStrings } from '@/i18n/games';
import { useStrings } from '@/i18n/strings';
import type { ScreenProps } from '../../navigation/screenTable';

export function TeamGamesScreen({ navigation, route }: ScreenProps<'TeamGames'>): ReactElement {
  const t = useStrings(gameStrings);
  const { teamId } = route.params;
  const read = useGameLog(teamId);
  const addGame = (): void => navigation.navigate('GameForm', { teamId });
  return (
    <Page
      scroll={!read.data}
      title={t('teamGames')}
      subtitle={useTeam(teamId).data?.name}
      actions={read.data && <IconButton look="tinted" icon="add" label={t('addGame')} onPress={addGame} />}
    >
      <Loaded read={read}>{(log) => <GameList log={log} />}</Loaded>
    </Page>
  );
}
