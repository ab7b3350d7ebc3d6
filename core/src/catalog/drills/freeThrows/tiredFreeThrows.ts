import {
  crouch,
  dribble,
  drill,
  near,
  onCourt,
  rebound,
  shoot,
  sprint,
  step,
  together,
  wait,
} from '../../authoring/index.ts';

export const tiredFreeThrows = drill({
  id: 'tired-free-throws',
  skill: 'freeThrows',
  minLevel: 'intermediate',
  durationMin: 9,
  measure: 'makes',
  reps: 20,
  equipment: ['ball', 'hoop'],
  text: {
    en: {
      name: 'Free throws out of breath',
      description: 'Shoot with your pulse as high as in a game. Count your makes out of 20.',
      setUp: 'Leave the ball on the free-throw line. Keep the way to halfway clear.',
      steps: [
        'Sprint to the halfway line and back.',
        'Pick up the ball, take two breaths and shoot two free throws.',
        'Put the ball down and go again, 10 rounds in all.',
      ],
      cues: ['Breathe out longer than you breathe in.', 'Tired legs still have to bend.'],
      mistake: 'Shooting with straight legs and hitting the front of the rim.',
      easier: 'Jog instead of sprinting.',
      harder: 'Sprint to the far baseline and back.',
    },
    de: {
      name: 'Freiwürfe unter Belastung',
      description: 'Wirf mit einem Puls wie im Spiel. Zähle deine Treffer aus 20 Freiwürfen.',
      setUp: 'Leg den Ball auf die Freiwurflinie. Der Weg zur Mittellinie ist frei.',
      steps: [
        'Sprinte zur Mittellinie und zurück.',
        'Nimm den Ball, atme zweimal durch und wirf zwei Freiwürfe.',
        'Leg den Ball ab und starte neu, insgesamt 10 Runden.',
      ],
      cues: ['Atme länger aus als ein.', 'Auch müde Beine müssen sich beugen.'],
      mistake: 'Du wirfst mit steifen Beinen und triffst vorn den Ring.',
      easier: 'Trab, statt zu sprinten.',
      harder: 'Sprinte bis zur anderen Grundlinie und zurück.',
    },
  },
  diagram: onCourt(
    { players: { O1: near('freeThrowLine', { left: 1.2, down: 0.4 }) }, balls: [near('freeThrowLine', { up: 0.4 })] },
    [
      step(
        'Sprint to the halfway line and back.',
        'Sprinte zur Mittellinie und zurück.',
        sprint('O1', 'halfCourt', { via: [near('deepTop', { left: 1 })] }),
        sprint('O1', near('freeThrowLine', { down: 0.7 }), { via: [near('deepTop', { right: 1 })] }),
      ),
      step(
        'Pick up the ball, take two breaths and shoot.',
        'Nimm den Ball, atme zweimal durch und wirf.',
        together(rebound('O1'), crouch('O1')),
        wait(1),
        shoot('O1'),
      ),
      step(
        'Fetch it and shoot the second. Then sprint again.',
        'Hol ihn und wirf den zweiten. Dann folgt der nächste Sprint.',
        rebound('O1', 'frontOfRim', { via: [near('midLane', { left: 0.9 })] }),
        dribble('O1', 'freeThrowLine', { via: [near('midLane', { right: 0.9 })] }),
        shoot('O1'),
      ),
    ],
  ),
});
