import { drill, onCourt, rebound, selfToss, shoot, step } from '../../authoring/index.ts';

export const elbowToElbow = drill({
  id: 'elbow-to-elbow',
  skill: 'shooting',
  durationMin: 6,
  measure: 'makes',
  reps: 20,
  equipment: ['ball', 'hoop'],
  text: {
    en: {
      name: 'Elbow to elbow',
      description: 'Catch on the move, square up and shoot. Take 20 shots, changing elbows each time.',
      setUp: 'Start with the ball in front of the rim.',
      cues: ['Plant the inside foot first.', 'Be low before the catch.', 'Hold the follow-through.'],
      mistake: 'Drifting sideways in the air. Land where you took off.',
      easier: 'Walk into the catch, one step closer to the basket.',
      harder: 'Make 10 in 90 seconds.',
    },
    de: {
      name: 'Von Elbow zu Elbow',
      description: 'In der Bewegung fangen, zum Korb ausrichten, werfen. Nimm 20 Würfe, abwechselnd von beiden Elbows.',
      setUp: 'Starte mit Ball vor dem Ring.',
      cues: ['Setz den inneren Fuß zuerst.', 'Sei schon vor dem Fangen tief.', 'Lass die Wurfhand stehen.'],
      mistake: 'Du driftest in der Luft zur Seite. Lande dort, wo du abgesprungen bist.',
      easier: 'Geh in den Ball hinein und wirf einen Schritt näher am Korb.',
      harder: 'Triff 10 Würfe in 90 Sekunden.',
    },
  },
  diagram: onCourt({ players: { O1: 'frontOfRim' }, balls: ['O1'] }, [
    step(
      'Spin the ball out to the right elbow and run after it.',
      'Wirf dir den Ball mit Rückwärtsdrall zum rechten Elbow vor und lauf hinterher.',
      selfToss('O1', 'rightElbow'),
    ),
    step(
      'Square up, shoot and get your rebound.',
      'Richte dich aus, wirf und hol deinen Rebound.',
      shoot('O1'),
      rebound('O1', 'frontOfRim'),
    ),
    step('Spin it out to the left elbow.', 'Wirf ihn dir zum linken Elbow vor.', selfToss('O1', 'leftElbow')),
    step(
      'Shoot, rebound and keep changing sides.',
      'Wirf, hol den Rebound und wechsle weiter die Seiten.',
      shoot('O1'),
      rebound('O1', 'frontOfRim'),
    ),
  ]),
});
