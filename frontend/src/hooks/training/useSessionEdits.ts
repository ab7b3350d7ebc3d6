import {
  begin,
  currentIndex,
  finish,
  finishIfThrough,
  withDrillResult,
  withDrillSkipped,
  type LocalMoment,
} from '@hoops/core/plan/perform.ts';
import type { DrillResult } from '@hoops/core/plan/result.ts';
import { SESSIONS, type Session } from '@hoops/core/plan/session.ts';
import { absorbDoubleTap } from '@/context/tapShield';
import { localDate } from '@/i18n/format';
import { haptic } from '@/platform/haptics';
import { prepareSounds } from '@/platform/sound';
import { serverNow } from '../useNow';
import { useRecordWriter } from '../useRecords';
import { useDrillState } from './useDrillState';

export interface SessionEdits {
  start: () => void;
  /** An empty result marks the drill as done without a count. */
  enter: (index: number, result: DrillResult) => void;
  skipDrill: () => void;
  /** Skips whatever is left. */
  end: () => void;
}

function momentNow(): LocalMoment {
  const now = new Date(serverNow());
  return { instant: now.toISOString(), date: localDate(now.getTime()), utcOffsetMin: -now.getTimezoneOffset() };
}

/** Each edit goes to SQLite at once, so a kill loses nothing. */
export function useSessionEdits(session: Session): SessionEdits {
  const { save } = useRecordWriter(SESSIONS);
  const [, keepState] = useDrillState(session.id);

  function keep(edited: Session): void {
    const next = finishIfThrough(edited, momentNow());
    haptic(next.status === 'done' ? 'success' : 'drop');
    absorbDoubleTap();
    void save(next);
    if (next.status !== 'in_progress') keepState(undefined);
  }

  return {
    start: () => {
      prepareSounds();
      keep(begin(session));
    },
    enter: (index, result) => keep(withDrillResult(session, index, result)),
    skipDrill: () => keep(withDrillSkipped(session, currentIndex(session))),
    end: () => keep(finish(session, momentNow())),
  };
}
