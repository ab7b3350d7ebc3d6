import type { TestId } from '../../rating/tests.ts';
import {
  laneAgility,
  maxVertical,
  seventeens,
  standingVertical,
  threeQuarterSprint,
  tTest,
  yoYo,
} from './athleticTests.ts';
import { freeThrows, lineDribbling, onMove, spotUp, wallPasses, weakHand } from './ballTests.ts';
import type { TestSetUp } from './setUp.ts';

export const SET_UPS: Record<TestId, TestSetUp> = {
  standingVertical,
  maxVertical,
  sprint: threeQuarterSprint,
  laneAgility,
  tTest,
  spotUp,
  onMove,
  freeThrows,
  weakHand,
  wallPasses,
  lineDribbling,
  yoYo,
  seventeens,
};
