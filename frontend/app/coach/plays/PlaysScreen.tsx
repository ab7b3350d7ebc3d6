import type { ReactElement } from 'react';
import { Playbook } from '@/components/plays/Playbook';
import { NoTeamYet } from '@/components/teams/TeamPicker';
import { Loaded } from '@/components/ui/Loaded';
import { TabPage } from '@/components/ui/TabPage';
import { useCurrentTeam } from '@/hooks/teams/useCurrentTeam';
import { playStrings } from '@/i18n/plays';
import { useStrings } from '@/i18n/strings';

export function PlaysScreen(): ReactElement {
  const t = useStrings(playStrings);
  const current = useCurrentTeam();
  return (
    <TabPage wide eyebrow={current.data?.name} title={t('title')} scroll={!current.data}>
      <Loaded read={current}>{(team) => (team ? <Playbook key={team.id} team={team} /> : <NoTeamYet />)}</Loaded>
    </TabPage>
  );
}
