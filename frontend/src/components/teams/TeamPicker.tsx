import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentTeam } from '@/hooks/teams/useCurrentTeam';
import { useStrings } from '@/i18n/strings';
import { teamStrings } from '@/i18n/teams';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/Choice';
import { EmptyState } from '../ui/Notice';

/** Chooses the team that all of the coach's tabs show. With one team there is nothing to choose, and it hides. */
export function TeamPicker(): ReactElement | null {
  const t = useStrings(teamStrings);
  const { data: current, teams, choose } = useCurrentTeam();
  if (teams.length < 2) return null;
  const options = teams.map(({ id, name }) => ({ value: id, label: name }));
  return <ChipChoice label={t('teams')} options={options} value={current?.id} onChange={choose} />;
}

/** What a coach's tab shows until there is a team. */
export function NoTeamYet(): ReactElement {
  const t = useStrings(teamStrings);
  const navigation = useNavigation();
  return (
    <EmptyState icon="people-outline" title={t('noTeamTitle')} message={t('noTeam')}>
      <Button icon="add" label={t('create')} onPress={() => navigation.navigate('NewTeam')} />
      <Button look="link" label={t('joinAsStaff')} onPress={() => navigation.navigate('JoinTeam')} />
    </EmptyState>
  );
}
