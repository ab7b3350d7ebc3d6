import type { PendingEdit } from '@/offline/recordStore';
import { usePendingEdits } from './useRecords';
import { reportingFailure, useWorkspace } from './useWorkspace';

export type { PendingEdit };

interface RefusedEdits {
  edits: PendingEdit[];
  retry: (edit: PendingEdit) => void;
  discard: (edit: PendingEdit) => void;
}

export function useRefusedEdits(): RefusedEdits {
  const { records } = useWorkspace();
  return {
    edits: usePendingEdits().filter((edit) => edit.refusal),
    retry: (edit) => void reportingFailure(records.setRefusal(edit, undefined)),
    discard: (edit) => void reportingFailure(records.discard(edit)),
  };
}
