import { pause, settle, startClock, workStart, type DrillClock } from '@hoops/core/plan/clock.ts';
import type { TypedResult } from '@hoops/core/plan/result.ts';
import type { SessionItem } from '@hoops/core/plan/session.ts';
import { countdownTo, START_CUES } from '@hoops/core/rating/cues.ts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { prepareSounds } from '@/platform/sound';
import { useCues } from '../combine/useTestClock';
import { useDrillState } from './useDrillState';

const CHECK_EVERY_MS = 100;

export interface DrillTimer {
  /** Undefined only before the first layout. */
  clock: DrillClock | undefined;
  /** Applies one of the clock's rules, such as `pause`, to the present moment. */
  apply: (rule: (clock: DrillClock, now: number) => DrillClock) => void;
  typed: TypedResult | undefined;
  keepTyped: (typed: TypedResult) => void;
}

/** Runs the current drill's clock and sounds its 3-2-1. `before` is the drill ahead of it in the session. */
export function useDrillTimer(sessionId: string, item: SessionItem, before: SessionItem | undefined): DrillTimer {
  const navigation = useNavigation();
  const [stored, keep] = useDrillState(sessionId);
  const state = stored?.clock.drillId === item.drillId ? stored : undefined;
  const clock = state?.clock;

  useLayoutEffect(() => {
    if (!state) return keep({ clock: startClock(item, before, Date.now()) });
    const advance = (): void => {
      const settled = settle(state.clock, Date.now());
      if (settled !== state.clock) keep({ ...state, clock: settled });
    };
    advance();
    const timer = setInterval(advance, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [state, item, before, keep]);

  // Leaving the screen is a choice to stop. Going to the background or being killed is not.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => state && keep({ ...state, clock: pause(state.clock, Date.now()) })),
    [navigation, state, keep],
  );

  const workMs = clock?.workMs ?? 0;
  const cues = useMemo(() => [...START_CUES, ...countdownTo(workMs, 'end')], [workMs]);
  useCues(cues, clock && clock.pausedAt === undefined ? workStart(clock) : null);

  return {
    clock,
    apply: (rule) => {
      prepareSounds();
      if (state) keep({ ...state, clock: rule(settle(state.clock, Date.now()), Date.now()) });
    },
    typed: state?.typed,
    keepTyped: (typed) => state && keep({ ...state, typed }),
  };
}
