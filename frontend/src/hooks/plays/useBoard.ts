import { openBoard, pageOf, type Board } from '@hoops/core/board/board.ts';
import isEqual from 'lodash/isEqual.js';
import { useCallback, useEffect, useState } from 'react';
import { observable } from '@/observable';
import { useObserved } from '../useObserved';
import { useWorkspace } from '../useWorkspace';
import { discardDraft, draftOf, writeDraft } from './playRequests';
import type { OpenPlay } from './usePlaybook';

export type ChangeBoard = (change: (board: Board) => Board) => void;

/** The board of an open play. Each edit is written to its draft at once. */
export function useBoard({ id, teamId, frames, saved, original }: OpenPlay): [Board, ChangeBoard] {
  const workspace = useWorkspace();
  // Outside React, like the draft, so that the two never disagree for a render.
  const [store] = useState(() => observable(openBoard(frames)));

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
      const draft = draftOf(workspace, id);
      const content = { name: draft?.name ?? original?.name ?? '', frames: after };
      if (!draft?.sent && !draft?.waiting && isEqual(content, original)) discardDraft(workspace, { id, teamId });
      else writeDraft(workspace, { id, teamId, saved, ...content });
    },
    [store, workspace, id, teamId, saved, original],
  );
  return [useObserved(store), change];
}
