import { rosterProblem } from '@hoops/core/practice/practice.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NewPractice } from '@/components/practice/NewPractice';
import { SavedPractices } from '@/components/practice/SavedPractices';
import { NoTeamYet, TeamPicker } from '@/components/teams/TeamPicker';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { EmptyState } from '@/components/ui/Notice';
import { Panes } from '@/components/ui/Stack';
import { TabPage } from '@/components/ui/TabPage';
import { useCurrentTeam } from '@/hooks/teams/useCurrentTeam';
import { commonStrings } from '@/i18n/common';
import { practiceStrings } from '@/i18n/practice';
import { useStrings } from '@/i18n/strings';

function TeamPractices({ team }: { team: CoachedTeam }): ReactElement {
  const t = useStrings(practiceStrings);
  const navigation = useNavigation();
  const problem = rosterProblem(team.roster);
  return (
    <Panes>
      {problem ? (
        <EmptyState icon="shirt-outline" message={t(`error.${problem}`)}>
          <Button label={t('toRoster')} onPress={() => navigation.navigate('Tabs', { screen: 'Team' })} />
        </EmptyState>
      ) : (
        <NewPractice team={team} />
      )}
      <SavedPractices teamId={team.id} />
    </Panes>
  );
}

export function PracticeScreen(): ReactElement {
  const common = useStrings(commonStrings);
  const current = useCurrentTeam();
  return (
    <TabPage wide eyebrow={current.data?.name} title={common('tab.Practice')}>
      <TeamPicker />
      <Loaded read={current}>{(team) => (team ? <TeamPractices key={team.id} team={team} /> : <NoTeamYet />)}</Loaded>
    </TabPage>
  );
}
