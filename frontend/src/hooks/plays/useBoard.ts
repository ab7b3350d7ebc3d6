import { openBoard, pageOf, type Board } from '@hoops/core/board/board.ts';
import isEqual from 'lodash/isEqual.js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { observable, type Observable } from '@/observable';
import { afterPaint } from '@/platform/afterPaint';
import { useWorkspace } from '../useWorkspace';
import { discardDraft, draftOf, writeDraft } from './playRequests';
import type { OpenPlay } from './usePlaybook';

export type ChangeBoard = (change: (board: Board) => Board) => void;

/** The board of an open play. Each edit is painted first, and written to its draft straight after. */
export function useBoard({ id, teamId, frames, saved, original }: OpenPlay): [Observable<Board>, ChangeBoard] {
  const workspace = useWorkspace();
  const [store] = useState(() => observable(openBoard(frames)));
  const cancelWrite = useRef<() => void>(undefined);

  // The play can also change under the board: its draft is discarded, or another coach's save arrives.
  useEffect(() => {
    if (!isEqual(pageOf(store.get()).frames, frames)) store.set(openBoard(frames));
  }, [store, frames]);

  const change = useCallback<ChangeBoard>(
    (step) => {
      const before = pageOf(store.get()).frames;
      store.set(step(store.get()));
      const after = pageOf(store.get()).frames;
      if (after === before) return;
      // An older edit that reached the draft would come back as a change under the board.
      cancelWrite.current?.();
      cancelWrite.current = afterPaint(() => {
        const draft = draftOf(workspace, id);
        const content = { name: draft?.name ?? original?.name ?? '', frames: after };
        if (!draft?.sent && !draft?.waiting && isEqual(content, original)) discardDraft(workspace, { id, teamId });
        else writeDraft(workspace, { id, teamId, saved, ...content });
      });
    },
    [store, workspace, id, teamId, saved, original],
  );
  return [store, change];
}
