import { describe, expect, it } from 'vitest';
import { lighten } from '../../src/plan/lighter.ts';
import {
  begin,
  currentIndex,
  finish,
  finishIfThrough,
  withDrillResult,
  withDrillSkipped,
} from '../../src/plan/perform.ts';
import { readResult } from '../../src/plan/result.ts';
import { item, planned } from './fixtures.ts';

const now = { instant: '2027-01-04T23:30:00.000Z', date: '2027-01-05', utcOffsetMin: 60 };
const session = begin(planned({ day: 1, items: [item({ drillId: 'a' }), item({ drillId: 'b' })] }));

describe('a session', () => {
  it('is done with its last drill, on the local date', () => {
    const halfway = finishIfThrough(withDrillResult(session, 0, { madeReps: 22, attempts: 50 }), now);
    expect([halfway.status, currentIndex(halfway)]).toEqual(['in_progress', 1]);
    expect(finishIfThrough(withDrillSkipped(halfway, 1), now)).toMatchObject({
      status: 'done',
      completedOn: '2027-01-05',
    });
  });

  it('is skipped if no drill was done, and can be begun again', () => {
    const skipped = finish(session, now);
    expect([skipped.status, skipped.completedAt]).toEqual(['skipped', undefined]);
    expect(begin(skipped)).toEqual(session);
  });

  it('keeps the target in proportion to the shots taken', () => {
    expect(withDrillResult(session, 0, { madeReps: 11, attempts: 25 }).items[0]).toMatchObject({ targetReps: 10 });
  });
});

describe('a lighter session', () => {
  const warmUp = item({ drillId: 'warm', phase: 'warmUp' });
  const jumps = item({ drillId: 'jumps', phase: 'fresh', measure: 'reps', jumps: 40 });
  const running = item({ drillId: 'run', phase: 'conditioning', measure: 'seconds', targetReps: 1, targetSeconds: 60 });

  it('drops jumps and conditioning, keeps the warm-up and cuts the rest once', () => {
    const lighter = lighten(planned({ day: 1, items: [warmUp, jumps, item(), running] }));
    expect(lighter.items).toEqual([warmUp, item({ minutes: 6, attempts: 35, targetReps: 14 })]);
    expect(lighten(lighter)).toEqual(lighter);
  });

  it('is never left empty', () => {
    expect(lighten(planned({ day: 1, items: [running] })).items).toMatchObject([{ minutes: 6, targetSeconds: 66 }]);
  });
});

describe('a typed result', () => {
  it.each(['3,45', '3.45', ' 3.45 s '])('reads %j as 3.45 s', (result) => {
    expect(readResult(item({ measure: 'seconds' }), { result, attempts: '' })).toEqual({
      result: { seconds: 3.45 },
      problems: {},
    });
  });

  it.each([
    ['51', '50', { madeReps: 'makesAboveAttempts' }],
    ['9,5', '50', { madeReps: 'notWhole' }],
    ['abc', '', { madeReps: 'notANumber', attempts: 'required' }],
    ['0', '0', { attempts: 'noAttempts' }],
    ['0', '50', {}],
  ])('judges %j of %j', (result, attempts, problems) => {
    expect(readResult(item(), { result, attempts }).problems).toEqual(problems);
  });
});
