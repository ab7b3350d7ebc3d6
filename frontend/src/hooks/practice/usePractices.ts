import type { List } from '@hoops/core/api/list.ts';
import type { GeneratedPractice, Practice, PracticeEdit } from '@hoops/core/practice/practice.ts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { server } from '@/api/server';
import type { TeamRead } from '../teams/useTeams';
import { useGeneration, type Generation } from '../useGeneration';
import { useServerRead } from '../useServerRead';

const pathOf = (teamId: string): string => `/teams/${encodeURIComponent(teamId)}/practices`;

/** One read holds all of a team's practices, so each opens in a gym without reception. */
export function usePractices(teamId: string): TeamRead<Practice[]> {
  const { data, error, refetch } = useServerRead<List<Practice>>(pathOf(teamId));
  return { data: data?.items, error, refetch };
}

export function usePractice(teamId: string, practiceId: string): TeamRead<Practice> {
  const read = useServerRead<List<Practice>>(pathOf(teamId));
  const data = read.data?.items.find(({ id }) => id === practiceId);
  const missing = read.data && !data && !read.isFetching;
  return { data, error: missing ? 'notFound' : read.error, refetch: read.refetch };
}

/** Puts the server's answer into the list at once, ahead of the refetch. */
function useShowPractice(): (practice: Practice) => void {
  const queries = useQueryClient();
  return (practice) =>
    void queries.setQueryData<List<Practice>>([pathOf(practice.teamId)], (list) => ({
      items: [practice, ...(list?.items.filter(({ id }) => id !== practice.id) ?? [])],
    }));
}

export function usePracticeGeneration(
  teamId: string,
  wish: Pick<Practice, 'durationMin' | 'focus'>,
  onMade: (practice: Practice) => void,
): Generation {
  const show = useShowPractice();
  return useGeneration<GeneratedPractice>({
    path: pathOf(teamId),
    allowancePath: `${pathOf(teamId)}/allowance`,
    body: wish,
    onResult: (practice) => {
      show(practice);
      onMade(practice);
    },
  });
}

interface PracticeRequests {
  /** With `baseUpdatedAt` it is refused with a 409 if someone has saved since. */
  save: (edit: PracticeEdit & { baseUpdatedAt?: string }) => Promise<Practice>;
  remove: () => Promise<void>;
}

export function usePracticeRequests(practiceId: string): PracticeRequests {
  const path = `/practices/${practiceId}`;
  const save = useMutation({
    mutationFn: (edit: PracticeEdit) => server.put<Practice>(path, edit),
    onSuccess: useShowPractice(),
  });
  const remove = useMutation({ mutationFn: () => server.delete(path) });
  return { save: save.mutateAsync, remove: () => remove.mutateAsync() };
}
