import type { Drill } from '../../drill.ts';
import { backdoorAgainstDenial } from './backdoorAgainstDenial.ts';
import { boxOutDuel } from './boxOutDuel.ts';
import { dribbleHandoffShots } from './dribbleHandoffShots.ts';
import { fiveOutPassAndCut } from './fiveOutPassAndCut.ts';
import { fullCourtThreeOnThree } from './fullCourtThreeOnThree.ts';
import { giveAndGo } from './giveAndGo.ts';
import { helpAndRecover } from './helpAndRecover.ts';
import { keepAway } from './keepAway.ts';
import { layUpRelay } from './layUpRelay.ts';
import { mirrorSlides } from './mirrorSlides.ts';
import { partnerSlidePassing } from './partnerSlidePassing.ts';
import { pickAndRollReads } from './pickAndRollReads.ts';
import { pinDownShooting } from './pinDownShooting.ts';
import { pressBreak } from './pressBreak.ts';
import { reboundOutletAndRun } from './reboundOutletAndRun.ts';
import { scoreStopScore } from './scoreStopScore.ts';
import { shellDefence } from './shellDefence.ts';
import { starPassing } from './starPassing.ts';
import { teamFreeThrowPressure } from './teamFreeThrowPressure.ts';
import { threeOnThreeRebounding } from './threeOnThreeRebounding.ts';
import { threeOnTwoBreak } from './threeOnTwoBreak.ts';
import { threePlayerWeave } from './threePlayerWeave.ts';
import { touchTheLineTransition } from './touchTheLineTransition.ts';
import { twoLineLayUps } from './twoLineLayUps.ts';
import { twoOnOneBreak } from './twoOnOneBreak.ts';
import { zigzagOneOnOne } from './zigzagOneOnOne.ts';

export const teamDrills: Drill[] = [
  partnerSlidePassing,
  mirrorSlides,
  giveAndGo,
  boxOutDuel,
  zigzagOneOnOne,
  dribbleHandoffShots,
  reboundOutletAndRun,
  keepAway,
  threePlayerWeave,
  twoOnOneBreak,
  backdoorAgainstDenial,
  pinDownShooting,
  twoLineLayUps,
  helpAndRecover,
  pickAndRollReads,
  teamFreeThrowPressure,
  layUpRelay,
  starPassing,
  fiveOutPassAndCut,
  threeOnTwoBreak,
  threeOnThreeRebounding,
  fullCourtThreeOnThree,
  shellDefence,
  touchTheLineTransition,
  pressBreak,
  scoreStopScore,
];
