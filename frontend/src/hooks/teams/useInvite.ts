import type { InvitePreview } from '@hoops/core/teams/team.ts';
import { useServerRead } from '../useServerRead';
import type { TeamRead } from './useTeams';

export function useInvite(code: string): TeamRead<InvitePreview> {
  return useServerRead(`/invites/${encodeURIComponent(code)}`, { keep: 'transient' });
}
