import fc from 'fast-check';
import { onCourt, step } from '../../src/catalog/authoring/index.ts';
import { choreograph } from '../../src/court/choreography.ts';
import { LINE_KINDS, LINE_STYLES } from '../../src/court/diagram.ts';
import { valueAt } from '../../src/court/sprites.ts';

export const framesOf = (setUp, ...beats) => onCourt(setUp, [step('Step', 'Schritt', ...beats)]);

/** A document's motion, with `at(id, time)` for where a marker is drawn. */
export function play(frames) {
  const choreography = choreograph(frames);
  const at = (id, time) => {
    const sprite = choreography.sprites.find((candidate) => candidate.id === id);
    return { x: valueAt(sprite.x, time), y: valueAt(sprite.y, time), scale: valueAt(sprite.scale, time) };
  };
  return { ...choreography, ...choreography.timeline, at };
}

const share = fc.oneof(
  fc.constantFrom(0, 0.5, 1),
  fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000),
);
export const anyPoint = fc.record({ x: share, y: share });

const ROLES = { a: 'O1', b: 'O2', c: 'X1', ball: 'ball', other: 'ball', cone: 'cone' };

const anyFrame = fc.subarray(Object.keys(ROLES), { minLength: 1 }).chain((ids) => {
  const id = fc.constantFrom(...ids);
  const extras = fc.record(
    { holder: id, shape: fc.constantFrom(undefined, undefined, undefined, 'leftFoot', 'wall') },
    { requiredKeys: [] },
  );
  const line = fc.record(
    {
      from: id,
      to: fc.oneof(id, anyPoint),
      kind: fc.constantFrom(...LINE_KINDS),
      via: fc.array(anyPoint, { maxLength: 3 }),
      style: fc.constantFrom(...LINE_STYLES),
      off: anyPoint,
    },
    { requiredKeys: ['from', 'to', 'kind'] },
  );
  return fc.record({
    t: fc.constantFrom(0, 1, 400, 1500),
    markers: fc.tuple(
      ...ids.map((own) =>
        fc.tuple(anyPoint, extras).map(([point, more]) => ({ id: own, role: ROLES[own], ...point, ...more })),
      ),
    ),
    lines: fc.array(line, { maxLength: 4 }),
    continues: fc.boolean(),
  });
});

/** Well formed, and mostly nonsense as basketball. */
export const anyDocument = fc.array(anyFrame, { minLength: 1, maxLength: 4 }).map((frames) => {
  let t = 0;
  return frames.map((frame) => ({ ...frame, t: (t += frame.t) }));
});
