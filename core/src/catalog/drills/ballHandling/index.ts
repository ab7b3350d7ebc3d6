import type { Drill } from '../../drill.ts';
import { ballWraps } from './ballWraps.ts';
import { betweenTheLegsWalk } from './betweenTheLegsWalk.ts';
import { crabDribble } from './crabDribble.ts';
import { dribbleShuttle } from './dribbleShuttle.ts';
import { figureEightDribble } from './figureEightDribble.ts';
import { inAndOutDribble } from './inAndOutDribble.ts';
import { mirrorDribbling } from './mirrorDribbling.ts';
import { oneHandVDribbles } from './oneHandVDribbles.ts';
import { poundAndCross } from './poundAndCross.ts';
import { poundDribbles } from './poundDribbles.ts';
import { retreatDribble } from './retreatDribble.ts';
import { splitTheBallScreen } from './splitTheBallScreen.ts';
import { threeMoveCombo } from './threeMoveCombo.ts';
import { twoBallDribbling } from './twoBallDribbling.ts';
import { zigzagConeDribble } from './zigzagConeDribble.ts';

export const ballHandlingDrills: Drill[] = [
  ballWraps,
  poundDribbles,
  poundAndCross,
  oneHandVDribbles,
  figureEightDribble,
  zigzagConeDribble,
  retreatDribble,
  dribbleShuttle,
  betweenTheLegsWalk,
  twoBallDribbling,
  inAndOutDribble,
  crabDribble,
  threeMoveCombo,
  splitTheBallScreen,
  mirrorDribbling,
];
