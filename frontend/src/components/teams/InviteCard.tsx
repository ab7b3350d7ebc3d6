import type { InvitePreview } from '@hoops/core/teams/team.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from '@/context/overlays';
import { useAttempt } from '@/hooks/teams/useTeamActions';
import { useStrings } from '@/i18n/strings';
import { teamStrings } from '@/i18n/teams';
import { linkTo } from '@/platform/links';
import { shareText } from '@/platform/shareText';
import { useIsCramped } from '@/theme/layout';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface InviteCardProps {
  teamName: string;
  code: string;
  role: InvitePreview['role'];
  caption?: string;
  /** A further icon button. */
  action?: ReactNode;
}

export function InviteCard({ teamName, code, role, caption, action }: InviteCardProps): ReactElement {
  const t = useStrings(teamStrings);
  const cramped = useIsCramped();
  const { attempt } = useAttempt();

  async function share(): Promise<void> {
    const message = t(`message.${role}`, { team: teamName, code, link: linkTo(`join/${code}`) });
    if ((await shareText(message)) === 'copied') toast(t('copied'), 'success');
  }

  return (
    <Card look="outlined">
      <Row gap={8} wrap>
        <Column gap={2} style={[styles.words, cramped && styles.ownLine]}>
          <Txt kind="label">{t(role === 'player' ? 'inviteCode' : 'staffCode')}</Txt>
          <Txt
            kind={role === 'player' ? 'figure' : 'button'}
            selectable
            testID={`${role}-code`}
            style={role === 'player' && styles.spaced}
          >
            {code}
          </Txt>
          {!!caption && <Txt kind="caption">{caption}</Txt>}
        </Column>
        {action}
        <IconButton look="tinted" icon="share-outline" label={t('shareInvite')} onPress={() => attempt(share)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, ownLine: { minWidth: '100%' }, spaced: { letterSpacing: 2 } });
