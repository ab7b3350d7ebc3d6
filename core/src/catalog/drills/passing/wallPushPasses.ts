import { drill, fromWall, onCourt, slide, step, switchTo, together, wait, wallPass } from '../../authoring/index.ts';

export const wallPushPasses = drill({
  id: 'wall-push-passes',
  skill: 'passing',
  durationMin: 5,
  measure: 'reps',
  reps: 48,
  equipment: ['ball', 'wall', 'cones'],
  text: {
    en: {
      name: 'Push pass round a defender',
      description:
        'Step round the defender and pass with the outside hand. Throw 60 and count those you catch cleanly off the wall.',
      setUp: 'Stand 3 m from a wall, with a cone one step ahead as the defender.',
      cues: ['Hand and elbow behind the ball.', 'Release outside your body.'],
      mistake: "Passing straight over the cone, into the defender's hands.",
      easier: 'Guide the ball with your other hand until the release.',
      harder: 'Catch with one hand too.',
    },
    de: {
      name: 'Einhändiger Druckpass',
      description:
        'Mach einen Schritt am Gegner vorbei und pass mit der äußeren Hand. Spiel 60 Pässe und zähle die sauber gefangenen.',
      setUp: 'Stell dich 3 m vor eine Wand. Ein Hütchen einen Schritt vor dir ist der Gegner.',
      cues: ['Hand und Ellbogen sind hinter dem Ball.', 'Der Ball verlässt die Hand neben dem Körper.'],
      mistake: 'Du passt über das Hütchen, genau in die Hände des Gegners.',
      easier: 'Stütz den Ball bis zum Abspiel mit der anderen Hand.',
      harder: 'Fang auch mit einer Hand.',
    },
  },
  diagram: onCourt({ wall: true, players: { O1: fromWall(3.2) }, balls: ['O1'], cones: [fromWall(2)] }, [
    step(
      'Step out to one side of the cone.',
      'Mach einen Schritt seitlich am Hütchen vorbei.',
      together(slide('O1', fromWall(2.9, { right: 1 })), switchTo('O1', 'right'), wait(1)),
    ),
    step(
      'Push the ball at the wall with your outside hand and catch it.',
      'Stoß den Ball mit der äußeren Hand an die Wand und fang ihn.',
      wallPass('O1', { hand: 'right' }),
      wait(0.4),
    ),
    step(
      'Step to the other side and use the other hand.',
      'Geh zur anderen Seite und nimm die andere Hand.',
      together(slide('O1', fromWall(2.9, { left: 1 })), switchTo('O1', 'left')),
      wallPass('O1', { hand: 'left' }),
      slide('O1', fromWall(3.2)),
    ),
  ]),
});
