import { bounce, closeUp, drill, repeat, step } from '../../authoring/index.ts';

export const poundAndCross = drill({
  id: 'pound-and-cross',
  skill: 'ballHandling',
  phase: 'warmUp',
  durationMin: 3,
  measure: 'reps',
  reps: 60,
  equipment: ['ball'],
  text: {
    en: {
      name: 'Pound and cross',
      description: 'Two hard dribbles, then a low crossover. Count every clean crossover.',
      setUp: 'Stand with your feet wider than your shoulders, knees bent, the ball in your right hand.',
      cues: ['Eyes up.', 'Pound from the shoulder.', 'Cross below your knees.'],
      mistake: 'Standing up as the ball crosses. Keep your hips at one height.',
      easier: 'Take four dribbles before each crossover.',
      harder: 'Take one dribble before each crossover.',
    },
    de: {
      name: 'Pound und Crossover',
      description: 'Zwei harte Dribblings, dann ein tiefer Crossover. Zähl jeden sauberen Handwechsel.',
      setUp: 'Steh etwas mehr als schulterbreit, die Knie gebeugt, den Ball in der rechten Hand.',
      cues: ['Blick nach vorn.', 'Dribble hart aus der Schulter.', 'Wechsle unter Kniehöhe.'],
      mistake: 'Du richtest dich beim Handwechsel auf. Halte die Hüfte auf einer Höhe.',
      easier: 'Nimm vier Dribblings vor jedem Crossover.',
      harder: 'Nimm nur ein Dribbling vor jedem Crossover.',
    },
  },
  diagram: closeUp({ balls: [{ at: 'frontRight', hand: 'right' }] }, [
    step(
      'Pound twice with your right hand, then cross low in front.',
      'Dribble zweimal hart mit rechts und wechsle tief vor dem Körper.',
      repeat(2, bounce()),
      bounce('frontLeft', { hand: 'left', floor: { up: 0.6 }, height: 'low' }),
    ),
    step(
      'Pound twice with your left hand and cross back.',
      'Dribble zweimal hart mit links und wechsle zurück.',
      repeat(2, bounce()),
      bounce('frontRight', { hand: 'right', floor: { up: 0.6 }, height: 'low' }),
    ),
  ]),
});
