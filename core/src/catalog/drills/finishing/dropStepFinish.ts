import {
  crouch,
  dribble,
  drill,
  jump,
  near,
  onCourt,
  selfToss,
  shoot,
  step,
  together,
  turn,
} from '../../authoring/index.ts';

const post = near('rightBlock', { right: 0.2, down: 0.5 });

export const dropStepFinish = drill({
  id: 'drop-step-finish',
  skill: 'finishing',
  durationMin: 7,
  measure: 'makes',
  reps: 30,
  equipment: ['ball', 'hoop', 'cones'],
  text: {
    en: {
      name: 'Drop step',
      description: 'Seal the defender with one big step and score. Count your makes out of 30.',
      setUp: 'Stand just outside the block, back to the rim. A cone behind your upper shoulder is the defender.',
      cues: ['Look over your shoulder first.', 'Dribble between your feet.'],
      mistake: 'Stepping towards the baseline and ending up behind the board.',
      easier: 'Start closer and leave out the dribble.',
      harder: 'Fake the finish and score on the far side of the rim.',
    },
    de: {
      name: 'Dropstep',
      description:
        'Bring den Gegner mit einem großen Schritt hinter dich und punkte. Zähle deine Treffer aus 30 Würfen.',
      setUp:
        'Stell dich mit dem Rücken zum Korb an den Zonenrand. Ein Hütchen hinter dir, zur Mitte versetzt, ist der Gegner.',
      cues: ['Schau zuerst über die Schulter.', 'Dribble zwischen deinen Füßen.'],
      mistake: 'Du gehst zur Grundlinie und landest hinter dem Brett.',
      easier: 'Starte näher und lass das Dribbling weg.',
      harder: 'Täusch den Wurf an und schließ auf der anderen Ringseite ab.',
    },
  },
  diagram: onCourt({ players: { O1: 'rightLayUp' }, balls: ['O1'], cones: [near(post, { left: 1, down: 0.6 })] }, [
    step(
      'Toss the ball to yourself and catch it in a wide stance.',
      'Leg dir den Ball vor und fang ihn in breitem Stand.',
      selfToss('O1', post),
      crouch('O1'),
    ),
    step(
      'Swing your baseline foot towards the rim and dribble once, hard.',
      'Setz den Fuß an der Grundlinie weit Richtung Korb und dribble einmal kräftig.',
      turn('O1', near(post, { left: 0.6, up: 0.9 })),
      dribble('O1', near('rightLayUp', { up: 0.3 }), { hand: 'right' }),
    ),
    step(
      'Finish off two feet and the board: 15 on each side.',
      'Schließ beidbeinig mit Brett ab: 15-mal pro Seite.',
      together(jump('O1'), shoot('O1', { bank: true })),
    ),
  ]),
});
