import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTeams } from '@/hooks/teams/useTeams';
import { useStrings } from '@/i18n/strings';
import { teamStrings } from '@/i18n/teams';
import { Avatar } from '../ui/Avatar';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';

/** The teams that the account plays for. */
export function MyTeams(): ReactElement {
  const t = useStrings(teamStrings);
  const navigation = useNavigation();
  return (
    <Section title={t('myTeams')}>
      <Loaded read={useTeams()}>
        {(teams) =>
          teams
            .filter(({ myEntryId }) => myEntryId)
            .map(({ id, name, roster }) => (
              <ListRow
                key={id}
                leading={<Avatar tile name={name} size={46} />}
                title={name}
                caption={t('players', { count: roster.length })}
                onPress={() => navigation.navigate('MyTeam', { teamId: id })}
              />
            ))
        }
      </Loaded>
      <ListRow
        icon="enter-outline"
        title={t('joinTeam')}
        caption={t('joinHint')}
        onPress={() => navigation.navigate('JoinTeam')}
      />
    </Section>
  );
}
