import { LINEUPS } from '@hoops/core/lineup/lineup.ts';
import { useIsOffline } from '../useIsOffline';
import { usePendingEdit } from '../useRecords';

export function useSaveState(teamId: string): 'saved' | 'saving' | 'waiting' | 'refused' {
  const edit = usePendingEdit(LINEUPS, teamId);
  const offline = useIsOffline();
  if (!edit) return 'saved';
  if (edit.refusal) return 'refused';
  return offline ? 'waiting' : 'saving';
}
