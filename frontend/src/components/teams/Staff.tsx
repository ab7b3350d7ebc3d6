import { isLastHeadCoach } from '@hoops/core/teams/roles.ts';
import type { CoachedTeam, StaffMember } from '@hoops/core/teams/team.ts';
import { useState, type ReactElement } from 'react';
import { useAttempt, useTeamActions } from '@/hooks/teams/useTeamActions';
import { useAccount } from '@/hooks/useAccount';
import { localDate, useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { teamStrings } from '@/i18n/teams';
import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { InviteCard } from './InviteCard';

function StaffRow({ team, member }: { team: CoachedTeam; member: StaffMember }): ReactElement {
  const t = useStrings(teamStrings);
  const { setRole, removeMember } = useTeamActions().of(team.id);
  const { attempt, busy } = useAttempt();
  const [open, setOpen] = useState(false);
  const { userId, name, role } = member;
  const isMe = useAccount().id === userId;
  const changeable = team.role === 'head' && !isLastHeadCoach(team.staff, userId);
  const otherRole = role === 'head' ? 'assistant' : 'head';

  const changeRole = (): Promise<void> =>
    attempt(() => setRole(userId, otherRole), {
      title: `${t(`make.${otherRole}`)}?`,
      message: t(`makeBody.${otherRole}`, { name }),
      confirmLabel: t(`make.${otherRole}`),
    });
  const remove = (): Promise<void> =>
    attempt(() => removeMember(userId), {
      title: t('removeTitle', { name }),
      message: t('removeStaffBody'),
      confirmLabel: t('remove'),
      destructive: true,
    });

  return (
    <ListRow
      leading={<Avatar tile name={name} />}
      title={isMe ? t('you', { name }) : name}
      caption={t(`role.${role}`)}
      {...(changeable && { expanded: open, onPress: () => setOpen(!open) })}
    >
      <Button look="secondary" label={t(`make.${otherRole}`)} disabled={busy} onPress={changeRole} />
      {!isMe && <Button look="destructive" label={t('remove')} disabled={busy} onPress={remove} />}
    </ListRow>
  );
}

export function Staff({ team }: { team: CoachedTeam }): ReactElement {
  const t = useStrings(teamStrings);
  const format = useFormat();
  const { inviteStaff, withdrawInvite } = useTeamActions().of(team.id);
  const { attempt, busy } = useAttempt();
  return (
    <Section title={t('staff')}>
      {team.staff.map((member) => (
        <StaffRow key={member.userId} team={team} member={member} />
      ))}
      {team.staffInvites.map(({ code, expiresAt }) => (
        <InviteCard
          key={code}
          teamName={team.name}
          code={code}
          role="assistant"
          caption={t('staffCodeHint', { date: format.date(localDate(expiresAt)) })}
          action={
            <IconButton
              icon="trash-outline"
              label={t('withdraw')}
              onPress={() => attempt(() => withdrawInvite(code))}
            />
          }
        />
      ))}
      <Button
        look="tinted"
        icon="person-add-outline"
        label={t('inviteStaff')}
        busy={busy}
        onPress={() => attempt(inviteStaff)}
      />
    </Section>
  );
}
