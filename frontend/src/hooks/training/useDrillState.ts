import type { DrillClock } from '@hoops/core/plan/clock.ts';
import type { TypedResult } from '@hoops/core/plan/result.ts';
import { useDeviceValue } from '../useDeviceValue';

/** What this phone keeps of the drill under way, so that it is all there after a kill. */
export interface DrillState {
  clock: DrillClock;
  typed?: TypedResult;
}

export function useDrillState(sessionId: string): ReturnType<typeof useDeviceValue<DrillState>> {
  return useDeviceValue<DrillState>(`training.drill.${sessionId}`);
}
