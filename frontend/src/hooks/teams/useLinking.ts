import type { RosterEntry } from '@hoops/core/teams/team.ts';
import { useStrings } from '@/i18n/strings';
import { teamStrings } from '@/i18n/teams';
import { useAttempt, useTeamActions } from './useTeamActions';

interface Linking {
  link: (typed: RosterEntry, joined: RosterEntry) => Promise<void>;
  unlink: (entry: RosterEntry) => Promise<void>;
  busy: boolean;
}

/** Gives an entry that a coach typed in the account of a member who joined, or takes it away. Both ask first. */
export function useLinking(teamId: string): Linking {
  const t = useStrings(teamStrings);
  const { linkEntry } = useTeamActions().of(teamId);
  const { attempt, busy } = useAttempt();
  return {
    busy,
    link: (typed, { userId, handle, name }) =>
      attempt(() => linkEntry(typed.id, userId), {
        title: t('linkTitle', { handle: handle ?? '', name: typed.name }),
        message: t('linkBody', { other: name }),
        confirmLabel: t('link'),
      }),
    unlink: ({ id, handle }) =>
      attempt(() => linkEntry(id, null), {
        title: t('unlinkTitle', { handle: handle ?? '' }),
        message: t('unlinkBody'),
        confirmLabel: t('unlink'),
      }),
  };
}
