import type { List } from '@hoops/core/api/list.ts';
import type { Play } from '@hoops/core/board/play.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerRead } from '../useServerRead';

export const teamPlaysPath = (teamId: string): string => `/teams/${teamId}/plays`;

/** One read holds every play with its frames, so each of them opens offline. */
export const useTeamPlays = (teamId: string): UseQueryResult<List<Play>> => useServerRead(teamPlaysPath(teamId));
