import type { Drill } from '../../drill.ts';
import { blockToHalfCourtFinishes } from './blockToHalfCourtFinishes.ts';
import { coastToCoastPullUps } from './coastToCoastPullUps.ts';
import { courtLengthPyramid } from './courtLengthPyramid.ts';
import { defensiveHourglass } from './defensiveHourglass.ts';
import { easyMovementLaps } from './easyMovementLaps.ts';
import { halfCourtLayUpLoop } from './halfCourtLayUpLoop.ts';
import { lineRuns } from './lineRuns.ts';
import { repeatDownAndBacks } from './repeatDownAndBacks.ts';
import { runAndStrengthCircuit } from './runAndStrengthCircuit.ts';
import { seventeensRepeats } from './seventeensRepeats.ts';
import { shuttlesWithWalkBack } from './shuttlesWithWalkBack.ts';
import { stanceAndFootFire } from './stanceAndFootFire.ts';
import { tempoLaps } from './tempoLaps.ts';
import { thirtySecondWidths } from './thirtySecondWidths.ts';

export const conditioningDrills: Drill[] = [
  easyMovementLaps,
  lineRuns,
  thirtySecondWidths,
  tempoLaps,
  runAndStrengthCircuit,
  halfCourtLayUpLoop,
  stanceAndFootFire,
  shuttlesWithWalkBack,
  seventeensRepeats,
  courtLengthPyramid,
  defensiveHourglass,
  blockToHalfCourtFinishes,
  coastToCoastPullUps,
  repeatDownAndBacks,
];
