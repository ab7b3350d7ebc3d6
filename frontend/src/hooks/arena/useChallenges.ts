import type { List } from '@hoops/core/api/list.ts';
import type { Challenge, ChallengeRequest } from '@hoops/core/arena/challenge.ts';
import { useMutation, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { server } from '@/api/server';
import { useServerRead } from '../useServerRead';
import { useWorkspace } from '../useWorkspace';

const PATH = '/challenges';

export function useChallenges(): UseQueryResult<List<Challenge>> {
  return useServerRead(PATH);
}

function useChallengeRequest<Input>(
  post: (input: Input) => Promise<Challenge>,
): UseMutationResult<Challenge, Error, Input> {
  const { sync } = useWorkspace();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: async (input: Input) => {
      // Baselines come from the server's results, so it must have this phone's first.
      await sync();
      return post(input);
    },
    onSuccess: (challenge) =>
      queries.setQueryData<List<Challenge>>(
        [PATH],
        (list) => list && { items: [challenge, ...list.items.filter(({ id }) => id !== challenge.id)] },
      ),
  });
}

export function useSendChallenge(): UseMutationResult<Challenge, Error, ChallengeRequest> {
  return useChallengeRequest((request) => server.post(PATH, request));
}

export function useAnswerChallenge(id: string): UseMutationResult<Challenge, Error, 'accept' | 'decline'> {
  return useChallengeRequest((answer) => server.post(`${PATH}/${id}/${answer}`));
}
