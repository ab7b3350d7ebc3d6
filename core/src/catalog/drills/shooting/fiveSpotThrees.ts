import { drill, onCourt, rebound, selfToss, shoot, step } from '../../authoring/index.ts';

export const fiveSpotThrees = drill({
  id: 'five-spot-threes',
  skill: 'shooting',
  minLevel: 'intermediate',
  durationMin: 10,
  measure: 'makes',
  reps: 40,
  benchmark: true,
  equipment: ['ball', 'hoop'],
  text: {
    en: {
      name: 'Five-spot threes',
      description: 'Catch-and-shoot threes from the spots of the spot-up test. Count your makes out of 40.',
      setUp: 'Five spots behind the arc: both corners, both wings and the top.',
      steps: [
        'Spin the ball to yourself and step into the catch.',
        'Shoot without a pause and fetch the rebound.',
        'Take 8 shots from each spot, corner to corner.',
      ],
      cues: ['Range comes from your legs.', 'Same release as from close in.'],
      mistake: 'Throwing from the shoulder once the legs tire.',
      easier: 'Shoot from one step inside the arc.',
      harder: 'Sprint to a new spot before every shot.',
    },
    de: {
      name: 'Dreier von fünf Positionen',
      description: 'Dreier aus dem Fangen, von den Positionen des Wurftests. Zähle deine Treffer aus 40 Würfen.',
      setUp: 'Fünf Positionen hinter der Dreierlinie: beide Ecken, beide Flügel und die Mitte.',
      steps: [
        'Leg dir den Ball mit Rückwärtsdrall vor und geh in den Ball.',
        'Wirf ohne Pause und hol den Rebound.',
        'Nimm 8 Würfe pro Position, von Ecke zu Ecke.',
      ],
      cues: ['Die Weite kommt aus den Beinen.', 'Derselbe Wurf wie aus der Nähe.'],
      mistake: 'Mit müden Beinen stößt du den Ball aus der Schulter.',
      easier: 'Wirf einen Schritt innerhalb der Dreierlinie.',
      harder: 'Sprinte vor jedem Wurf zu einer neuen Position.',
    },
  },
  diagram: onCourt({ players: { O1: 'rightShortCorner' }, balls: ['O1'] }, [
    step(
      'Spin the ball out to the corner, step in and shoot: 8 shots.',
      'Leg den Ball in die Ecke vor, geh in den Ball und wirf: 8 Würfe.',
      selfToss('O1', 'rightCorner'),
      shoot('O1'),
    ),
    step(
      'Fetch each rebound. Take 8 from the wing.',
      'Hol jeden Rebound. Nimm 8 Würfe vom Flügel.',
      rebound('O1', 'rightLayUp'),
      selfToss('O1', 'rightWing'),
      shoot('O1'),
    ),
    step(
      'Take 8 from the top.',
      'Nimm 8 aus der Mitte.',
      rebound('O1', 'frontOfRim'),
      selfToss('O1', 'top'),
      shoot('O1'),
    ),
    step(
      'Take 8 from the other wing.',
      'Nimm 8 vom anderen Flügel.',
      rebound('O1', 'leftLayUp'),
      selfToss('O1', 'leftWing'),
      shoot('O1'),
    ),
    step(
      'Finish with 8 from the other corner.',
      'Wirf die letzten 8 aus der anderen Ecke.',
      rebound('O1', 'leftLayUp'),
      selfToss('O1', 'leftCorner'),
      shoot('O1'),
    ),
  ]),
});
