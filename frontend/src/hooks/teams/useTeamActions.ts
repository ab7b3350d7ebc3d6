import type { List } from '@hoops/core/api/list.ts';
import type { EntryDetails, StaffRole, Team, TeamSettings } from '@hoops/core/teams/team.ts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { server } from '@/api/server';
import { ask, toast, type Question } from '@/context/overlays';
import { teamStrings } from '@/i18n/teams';
import { useAccount } from '../useAccount';
import { useErrorText } from '../useErrorText';
import { TEAMS_PATH } from './useTeams';

type Request = () => Promise<unknown>;

interface TeamActions {
  found: (name: string) => Promise<Team>;
  join: (code: string) => Promise<Team>;
  of: (teamId: string) => {
    change: (settings: Partial<TeamSettings>) => Promise<unknown>;
    delete: Request;
    leave: Request;
    renewCode: Request;
    inviteStaff: Request;
    withdrawInvite: (code: string) => Promise<unknown>;
    setRole: (userId: string, role: StaffRole) => Promise<unknown>;
    removeMember: (userId: string) => Promise<unknown>;
    addEntry: (details: EntryDetails) => Promise<unknown>;
    changeEntry: (entryId: string, details: Partial<EntryDetails>) => Promise<unknown>;
    linkEntry: (entryId: string, userId: string | null) => Promise<unknown>;
    removeEntry: (entryId: string) => Promise<unknown>;
  };
}

/** Each throws an `ApiFailure`. Run one from a form, or with `useAttempt`. */
export function useTeamActions(): TeamActions {
  const queries = useQueryClient();
  const account = useAccount();
  // As a mutation, so that every read is refreshed afterwards.
  const { mutateAsync } = useMutation({ mutationFn: (request: Request) => request() });
  const send = <Answer>(method: keyof typeof server, path: string, body?: unknown): Promise<Answer> =>
    mutateAsync(() => server[method](`${TEAMS_PATH}${path}`, body)) as Promise<Answer>;

  const editList = (edit: (teams: Team[]) => Team[]): unknown =>
    queries.setQueryData<List<Team>>([TEAMS_PATH], (list) => list && { items: edit(list.items) });

  function show(team: Team): Team {
    const isIt = ({ id }: Team): boolean => id === team.id;
    editList((teams) => (teams.some(isIt) ? teams.map((other) => (isIt(other) ? team : other)) : [...teams, team]));
    return team;
  }

  return {
    found: (name) => send<Team>('post', '', { name }).then(show),
    join: (code) => send<Team>('post', '/join', { code }).then(show),
    of: (id) => {
      const forget = (): unknown => editList((teams) => teams.filter((team) => team.id !== id));
      return {
        change: (settings) => send<Team>('patch', `/${id}`, settings).then(show),
        delete: () => send('delete', `/${id}`).then(forget),
        leave: () => send('delete', `/${id}/members/${account.id}`).then(forget),
        renewCode: () => send('post', `/${id}/invite-code`),
        inviteStaff: () => send('post', `/${id}/staff-invites`),
        withdrawInvite: (code) => send('delete', `/${id}/staff-invites/${code}`),
        setRole: (userId, role) => send<Team>('patch', `/${id}/members/${userId}`, { role }).then(show),
        removeMember: (userId) => send('delete', `/${id}/members/${userId}`),
        addEntry: (details) => send('post', `/${id}/players`, details),
        changeEntry: (entryId, details) => send('patch', `/${id}/players/${entryId}`, details),
        linkEntry: (entryId, userId) => send('put', `/${id}/players/${entryId}/account`, { userId }),
        removeEntry: (entryId) => send('delete', `/${id}/players/${entryId}`),
      };
    },
  };
}

/** For a button: asks first if given a question, is busy meanwhile, and shows a failure as a toast. */
export function useAttempt(): { attempt: (request: Request, question?: Question) => Promise<void>; busy: boolean } {
  const errorText = useErrorText(teamStrings);
  const [busy, setBusy] = useState(false);
  async function attempt(request: Request, question?: Question): Promise<void> {
    if (question && !(await ask(question))) return;
    setBusy(true);
    await request().catch((error: unknown) => toast(errorText(error), 'problem'));
    setBusy(false);
  }
  return { attempt, busy };
}
