import { cleanInviteCode, inviteCodeProblem } from '@hoops/core/teams/invite.ts';
import type { InvitePreview } from '@hoops/core/teams/team.ts';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice, Spinner } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { absorbDoubleTap } from '@/context/tapShield';
import { useCurrentTeam } from '@/hooks/teams/useCurrentTeam';
import { useInvite } from '@/hooks/teams/useInvite';
import { useAttempt, useTeamActions } from '@/hooks/teams/useTeamActions';
import { useChangeSettings } from '@/hooks/useAccount';
import { isGone, useErrorText } from '@/hooks/useErrorText';
import { useProblemForm } from '@/hooks/useProblemForm';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { teamStrings } from '@/i18n/teams';
import type { ScreenProps } from '../../navigation/screenTable';

type Navigation = ScreenProps<'JoinTeam'>['navigation'];

function Invitation({ code, navigation }: { code: string; navigation: Navigation }): ReactElement {
  const t = useStrings(teamStrings);
  const common = useStrings(commonStrings);
  const errorText = useErrorText(teamStrings);
  const { data: invite, error, refetch } = useInvite(code);
  const { join } = useTeamActions();
  const { attempt, busy } = useAttempt();
  const { choose } = useCurrentTeam();
  const changeSettings = useChangeSettings();

  async function enter({ teamId, role, joined }: InvitePreview): Promise<void> {
    absorbDoubleTap();
    if (!joined) await join(code);
    if (role === 'player') return navigation.replace('MyTeam', { teamId });
    choose(teamId);
    changeSettings({ coachModeOn: true });
    navigation.popTo('Tabs', { screen: 'Team' });
  }

  if (!invite && !error) return <Spinner />;
  if (!invite) {
    return (
      <>
        <Notice accent="red" message={errorText(error)} />
        {!isGone(error) && <Button look="secondary" label={common('retry')} onPress={() => refetch()} />}
      </>
    );
  }
  return (
    <>
      <Card look="outlined" style={styles.team}>
        <Avatar tile name={invite.teamName} size={64} />
        <Txt kind="sheetTitle" centered>
          {invite.teamName}
        </Txt>
        <Txt tone="muted" centered>
          {t('coachedBy', { names: invite.headCoaches.join(', ') })}
        </Txt>
      </Card>
      <Notice icon="eye-outline" message={t(invite.joined ? 'joinedAlready' : `consent.${invite.role}`)} />
      <Button
        label={t(invite.joined ? 'openTeam' : `join.${invite.role}`)}
        busy={busy}
        onPress={() => attempt(() => enter(invite))}
      />
    </>
  );
}

/** A link and a typed code both end at the invitation, which says what joining shares before anything is. */
export function JoinTeamScreen({ navigation, route }: ScreenProps<'JoinTeam'>): ReactElement {
  const t = useStrings(teamStrings);
  const code = route.params?.code;
  const form = useProblemForm({
    initialValues: { code: code ?? '' },
    problemsOf: (values) => ({ code: inviteCodeProblem(values.code) }),
    submit: (values) => navigation.setParams({ code: cleanInviteCode(values.code) }),
  });

  if (code) {
    return (
      <Page title={t('joinTeam')}>
        <Invitation code={code} navigation={navigation} />
        <Button look="link" label={t('otherCode')} onPress={() => navigation.setParams({ code: undefined })} />
      </Page>
    );
  }
  return (
    <Page title={t('joinTeam')} footer={<Button label={t('findTeam')} onPress={form.submitForm} />}>
      <FormikProvider value={form}>
        <FormField
          name="code"
          label={t('code')}
          hint={t('joinHint')}
          strings={teamStrings}
          measurement
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </Page>
  );
}

const styles = StyleSheet.create({ team: { alignItems: 'center', gap: 8 } });
