import { expect, test } from 'vitest';
import { DRILLS } from '../../src/catalog/catalog.ts';
import { LEGEND } from '../../src/catalog/legend.ts';
import { feetAndInches } from '../../src/catalog/setUps/setUp.ts';
import { SET_UPS } from '../../src/catalog/setUps/setUps.ts';
import { choreograph } from '../../src/court/choreography.ts';
import { findFaults } from '../../src/court/faults.ts';
import { SAMPLE_MS, valueAt } from '../../src/court/sprites.ts';

const DIAGRAMS = [
  ...DRILLS.map(({ id, diagram }) => [id, diagram]),
  ...Object.entries({ ...SET_UPS, ...LEGEND }).map(([id, { frames }]) => [id, frames]),
];

/** Metres a second, from one sample to the next. */
const TOP_SPEED = { ball: 20, other: 9.5 };

test.each(DIAGRAMS)('%s plays with nothing jumping or leaving the picture', (_, frames) => {
  const { sprites, view, timeline } = choreograph(frames);
  const wrong = new Set();
  for (const { id, look, x, y } of sprites.filter(({ look }) => look !== 'shadow' && !look.endsWith('Hand'))) {
    for (let time = 0; time < timeline.duration; time += SAMPLE_MS) {
      const [atX, atY] = [valueAt(x, time), valueAt(y, time)];
      const metres = Math.hypot(valueAt(x, time + SAMPLE_MS) - atX, valueAt(y, time + SAMPLE_MS) - atY);
      if (!(metres / (SAMPLE_MS / 1000) <= TOP_SPEED[look === 'ball' ? 'ball' : 'other'])) wrong.add(`${id} jumps`);
      const inside = atX > view.x && atX < view.x + view.width && atY > view.y && atY < view.y + view.height;
      if (!inside && !(view.closeUp && look === 'ball')) wrong.add(`${id} leaves`);
    }
  }
  expect([...wrong]).toEqual([]);
});

test('the set-ups are sound, and measure what the protocols ask for', () => {
  expect(Object.values(SET_UPS).flatMap(({ frames }) => findFaults(frames))).toEqual([]);
  const measured = Object.entries(SET_UPS).map(([id, { dimensions }]) => [id, dimensions.map(({ metres }) => metres)]);
  expect(Object.fromEntries(measured)).toMatchObject({
    maxVertical: [4.57],
    sprint: [22.86],
    laneAgility: [4.88, 5.79],
    tTest: [9.14, 4.57, 4.57],
    spotUp: [6.75],
    freeThrows: [4.6],
    wallPasses: [2],
    lineDribbling: [28],
    yoYo: [20],
    seventeens: [15],
  });
  expect([22.86, 5.79, 2].map(feetAndInches)).toEqual([
    { feet: 75, inches: 0 },
    { feet: 19, inches: 0 },
    { feet: 6, inches: 7 },
  ]);
});
