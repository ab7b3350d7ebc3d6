import {
  cut,
  dribble,
  drill,
  far,
  guarding,
  layUp,
  near,
  onCourt,
  pass,
  rebound,
  sprint,
  step,
  together,
} from '../../authoring/index.ts';

export const fullCourtThreeOnThree = drill({
  id: 'full-court-three-on-three',
  skill: 'conditioning',
  minLevel: 'intermediate',
  phase: 'conditioning',
  durationMin: 10,
  measure: 'reps',
  reps: 12,
  equipment: ['ball', 'hoop', 'partner'],
  players: 6,
  topic: 'transition',
  text: {
    en: {
      name: 'Full-court three-on-three',
      description:
        "Play without a break in the action. Play 3 games of 2 minutes with 90 seconds of rest and 10 seconds to shoot. Count your team's baskets.",
      setUp: 'Use the whole court. After a basket, play on straight from the net.',
      cues: ['Look ahead before you dribble.', 'Run the lanes wide.', 'Sprint back and talk.'],
      mistake: 'Watching your own shot while your opponent runs.',
      easier: 'Play games of 90 seconds with no shot clock.',
      harder: 'Allow two dribbles per catch.',
    },
    de: {
      name: '3 gegen 3 übers ganze Feld',
      description:
        'Spielt ohne Unterbrechung. Macht 3 Spiele von 2 Minuten mit 90 Sekunden Pause und 10 Sekunden pro Angriff. Zählt die Körbe eures Teams.',
      setUp: 'Nutzt das ganze Feld. Nach einem Korb geht es direkt aus dem Netz weiter.',
      cues: ['Schau nach vorn, bevor du dribbelst.', 'Lauft die Spuren breit.', 'Sprintet zurück und redet.'],
      mistake: 'Du schaust deinem Wurf nach, während dein Gegner schon läuft.',
      easier: 'Spielt 90 Sekunden ohne Wurfuhr.',
      harder: 'Erlaubt nur zwei Dribblings pro Ballbesitz.',
    },
  },
  diagram: onCourt(
    {
      players: {
        O1: far('leftWing'),
        O2: far('rightWing'),
        O3: far('frontOfRim'),
        X1: far('leftSlot'),
        X2: far('rightSlot'),
        X3: far('freeThrowLine'),
      },
      balls: ['O3'],
    },
    [
      step(
        'Player 3 passes out to 1. Everyone runs.',
        'Spieler 3 spielt den Outlet zu 1. Alle laufen.',
        pass('O3', 'O1'),
        together(
          dribble('O1', near('rightDeepWing', { left: 1.5 })),
          sprint('O2', 'leftWing'),
          sprint('O3', near('deepTop', { left: 0.5 })),
          sprint('X1', guarding(near('rightDeepWing', { left: 1.5 }), 1.8)),
          sprint('X2', near('leftSlot', { left: 0.8 })),
          sprint('X3', 'top'),
        ),
      ),
      step(
        'Player 1 passes ahead to 2, who scores before the defence is set.',
        'Spieler 1 passt nach vorn zu 2 für den Korb, bevor die Verteidigung steht.',
        pass('O1', 'O2'),
        together(
          layUp('O2', 'leftLayUp', { hand: 'left' }),
          cut('X2', 'leftMidPost'),
          cut('X3', near('frontOfRim', { right: 0.6 })),
          cut('O3', 'freeThrowLine'),
        ),
      ),
      step(
        'X3 takes it from the net, and the game turns round at once.',
        'X3 nimmt den Ball aus dem Netz, und es geht sofort zurück.',
        rebound('X3'),
        together(cut('X1', 'rightWing'), pass('X3', 'X1')),
        together(
          dribble('X1', near('rightHalfCourtLane', { down: 1 })),
          sprint('X2', 'leftHalfCourtLane'),
          sprint('X3', near('deepTop', { right: 1 })),
          sprint('O1', far('leftSlot')),
          sprint('O2', near('deepTop', { left: 2.5 })),
          sprint('O3', far('top')),
        ),
      ),
    ],
  ),
});
