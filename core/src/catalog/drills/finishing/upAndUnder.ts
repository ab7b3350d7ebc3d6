import {
  cut,
  dribble,
  drill,
  jump,
  near,
  onCourt,
  shoot,
  shotFake,
  step,
  switchTo,
  together,
  wait,
} from '../../authoring/index.ts';

export const upAndUnder = drill({
  id: 'up-and-under',
  skill: 'finishing',
  positions: ['SF', 'PF', 'C'],
  minLevel: 'advanced',
  durationMin: 7,
  measure: 'makes',
  reps: 24,
  equipment: ['ball', 'hoop', 'cones'],
  text: {
    en: {
      name: 'Up and under',
      description: 'The counter when the defender jumps at your hook. Count your makes out of 24. A travel is a miss.',
      setUp: 'Start on the block. A cone 1.5 m in front of the rim is the defender.',
      cues: ['Ball and eyes go up, hips stay down.', 'Give the fake time to work.'],
      mistake: 'Dragging the pivot foot on the step through.',
      easier: 'Start in the middle, without the dribble.',
      harder: 'Fake again and pivot back into a hook.',
    },
    de: {
      name: 'Up and Under',
      description:
        'Der Konter, wenn der Gegner auf deinen Haken springt. Zähle deine Treffer aus 24. Ein Schrittfehler gilt als Fehlwurf.',
      setUp: 'Starte am Zonenrand. Ein Hütchen 1,5 m vor dem Ring ist der Gegner.',
      cues: ['Ball und Blick gehen hoch, die Hüfte bleibt tief.', 'Gib der Täuschung Zeit.'],
      mistake: 'Beim Kreuzschritt rutscht das Standbein mit.',
      easier: 'Starte in der Mitte, ohne Dribbling.',
      harder: 'Täusch noch einmal und dreh zurück zum Hakenwurf.',
    },
  },
  diagram: onCourt({ players: { O1: 'leftBlock' }, balls: ['O1'], cones: [near('rim', { down: 1.5 })] }, [
    step(
      'Dribble to the middle, stop and fake the shot.',
      'Dribble zur Mitte, stopp und täusch den Wurf an.',
      dribble('O1', near('midLane', { left: 0.9 }), {
        gait: 'slide',
        hand: 'right',
        via: [near('leftMidPost', { right: 0.7, up: 0.4 })],
      }),
      shotFake('O1'),
    ),
    step(
      'Keep your pivot foot down and step through past the cone.',
      'Lass das Standbein stehen und mach einen Kreuzschritt am Hütchen vorbei.',
      together(cut('O1', near('leftLayUp', { down: 0.2 })), switchTo('O1', 'left'), wait(1.1)),
    ),
    step(
      'Finish off the board: 12 from each block.',
      'Schließ mit Brett ab: 12-mal von jeder Seite.',
      together(jump('O1'), shoot('O1', { bank: true })),
    ),
  ]),
});
