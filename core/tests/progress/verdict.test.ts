import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/dates.ts';
import type { Plan, Session, SessionItem, Topic } from '../../src/plan/session.ts';
import { LEVELS, type Level } from '../../src/player/terms.ts';
import { progressOf } from '../../src/progress/verdict.ts';
import { seededRandom, type Random } from '../../src/random.ts';
import type { CombineRun } from '../../src/rating/run.ts';
import type { TestResult } from '../../src/rating/tests.ts';
import { doneOn, item, planned } from '../plan/fixtures.ts';

const MONDAY = '2027-01-04';
const day = (offset: number) => addDays(MONDAY, offset);
const TWICE_A_WEEK = [0, 3, 7, 10, 14, 17, 21, 24];

const trained = (items: SessionItem[], fields = {}) =>
  items.map((done, index) => doneOn(day(TWICE_A_WEEK[index]!), [done], fields));
const shots = (...makes: number[]) => trained(makes.map((madeReps) => item({ madeReps })));
const run = (offset: number, result: TestResult, level: Level = 'intermediate'): CombineRun => ({
  id: `run-${offset}`,
  updatedAt: '',
  date: day(offset),
  takenAt: `${day(offset)}T10:00:00.000Z`,
  level,
  results: [result],
});
const spotUp = (value: number): TestResult => ({ testId: 'spotUp', value, attempts: 25, unit: 'makes' });
const judge = (
  sessions: Session[],
  { runs = [] as CombineRun[], plans = [] as Plan[], topic = 'shooting' as Topic, today = 28 } = {},
) => progressOf([topic], { sessions, plans, runs, today: day(today) })[0]!;

describe('1,000 simulated players with 200 yardstick shots in each half', () => {
  const makesOf = (count: number, share: number, random: Random) =>
    Array.from({ length: count }, random).filter((draw) => draw < share).length;

  function shareToldImproving(gain: number, withRetest: boolean, seed: number) {
    const random = seededRandom(seed);
    const verdicts = Array.from({ length: 1000 }, () => {
      const share = 0.25 + 0.45 * random();
      const sessions = shots(...TWICE_A_WEEK.map((offset) => makesOf(50, share + (offset < 14 ? 0 : gain), random)));
      const runs = [run(0, spotUp(makesOf(25, share, random))), run(28, spotUp(makesOf(25, share + gain, random)))];
      return judge(sessions, { runs: withRetest ? runs : [] }).verdict;
    });
    return verdicts.filter((verdict) => verdict === 'improving').length / verdicts.length;
  }

  it.each([false, true])(
    'tells at most one in ten of those who stood still that they improved (re-test: %s)',
    (withRetest) => {
      expect(shareToldImproving(0, withRetest, 1)).toBeLessThanOrEqual(0.1);
    },
  );

  it.each([false, true])('tells at least seven in ten of those who gained ten points (re-test: %s)', (withRetest) => {
    expect(shareToldImproving(0.1, withRetest, 2)).toBeGreaterThanOrEqual(0.7);
  });

  it('is as careful with sprint times that scatter by 8%', () => {
    const random = seededRandom(3);
    const time = () => 4 * (1 + 0.16 * (random() + random() + random() - 1.5));
    const told = Array.from({ length: 1000 }, () => {
      const sessions = trained(TWICE_A_WEEK.map(() => item({ skill: 'speed', measure: 'seconds', seconds: time() })));
      return judge(sessions, { topic: 'speed' }).verdict;
    });
    expect(told.filter((verdict) => verdict === 'improving').length).toBeLessThanOrEqual(100);
  });
});

describe('what never reads as progress', () => {
  it('a move to an easier drill', () => {
    const steady = shots(15, 15, 15, 15, 15, 15, 15, 15);
    const easier = [15, 18, 22, 25].map((offset) => doneOn(day(offset), [item({ drillId: 'close', madeReps: 48 })]));
    expect(judge([...steady, ...easier]).verdict).toBe('noClearChange');
    expect(judge([...steady.slice(0, 4), ...easier]).verdict).toBe('tooEarly');
  });

  it('a change of level', () => {
    const level = fc.constantFrom(...LEVELS);
    fc.assert(
      fc.property(level, level, fc.nat(25), (before, after, makes) => {
        const progress = judge(shots(20, 20, 20, 20, 20, 20, 20, 20), {
          runs: [run(0, spotUp(makes), before), run(28, spotUp(makes), after)],
        });
        expect([progress.verdict, progress.retests[0]?.change]).toEqual(['noClearChange', 0]);
      }),
    );
  });

  it('taking more shots', () => {
    const more = trained(
      TWICE_A_WEEK.map((offset) => item(offset < 14 ? { madeReps: 20 } : { madeReps: 40, attempts: 100 })),
    );
    expect(judge(more).verdict).toBe('noClearChange');
  });

  it('recovering from tired days', () => {
    const tired = trained(
      [5, 5, 5, 5].map((madeReps) => item({ madeReps })),
      { lighter: true },
    );
    expect(judge([...tired, ...shots(20, 20, 20, 20, 20, 20, 20, 20).slice(4)]).verdict).toBe('tooEarly');
  });
});

describe('a verdict', () => {
  it('says what is still needed', () => {
    expect(judge(shots(10, 40), { today: 4 })).toMatchObject({
      verdict: 'tooEarly',
      nextStep: 'keepGoing',
      needed: { days: 10, amount: 75, unit: 'shots' },
    });
  });

  it.each([
    [[18, 20, 19, 21, 26, 25, 27, 28], 'improving', 'stepUp'],
    [[20, 21, 19, 20, 21, 20, 22, 19], 'noClearChange', 'addVolume'],
    [[28, 27, 25, 26, 21, 19, 20, 18], 'slipping', 'easeOff'],
  ])('of %j is %s', (makes, verdict, nextStep) => {
    expect(judge(shots(...makes))).toMatchObject({ verdict, nextStep });
    expect(judge(shots(...makes), { topic: 'perimeter' }).verdict).toBe(verdict);
  });

  it('takes a shorter time as better', () => {
    const times = [4.4, 4.5, 4.4, 4.5, 4.1, 4, 4.1, 4].map((seconds) =>
      item({ skill: 'speed', measure: 'seconds', seconds }),
    );
    expect(judge(trained(times), { topic: 'speed' }).verdict).toBe('improving');
  });

  it('rests on a re-test alone only if that is far beyond its typical error', () => {
    const jump = (offset: number, value: number) => run(offset, { testId: 'standingVertical', value, unit: 'cm' });
    expect(judge([], { topic: 'jumping', runs: [jump(0, 40), jump(28, 44)] }).verdict).toBe('tooEarly');
    expect(judge([], { topic: 'jumping', runs: [jump(0, 40), jump(28, 52)] }).verdict).toBe('improving');
    expect(judge([], { topic: 'jumping', runs: [jump(26, 40), jump(28, 52)] }).verdict).toBe('tooEarly');
  });

  it('counts sessions done of planned, and asks for attendance before more volume', () => {
    const done = shots(20, 20, 20, 20, 20, 20, 20, 20);
    const missed = [2, 3, 4, 5, 6].map((weekday) => planned({ day: weekday, items: [item()] }));
    // The first missed session was replaced, and so was the first done one, which still counts.
    const plans = [
      { id: 'plan', weekStart: MONDAY, sessionIds: [...done.slice(1), ...missed.slice(1)].map(({ id }) => id) } as Plan,
    ];
    expect(judge([...done, ...missed], { plans })).toMatchObject({
      attendance: { done: 8, planned: 12 },
      nextStep: 'doItFirst',
    });
  });

  it('does not call one skipped drill poor attendance', () => {
    const first = doneOn(day(0), [item()]);
    first.items = first.items.map((drill) => ({ ...drill, outcome: 'skipped' }));
    const plans = [{ id: first.planId, weekStart: MONDAY, sessionIds: [first.id] } as Plan];
    expect(judge([first], { plans, today: 0 })).toMatchObject({
      attendance: { done: 0, planned: 1 },
      nextStep: 'keepGoing',
    });
  });

  it('forgets what is older than eight weeks', () => {
    expect(judge(shots(10, 10, 10, 10, 30, 30, 30, 30), { today: 90 })).toMatchObject({
      verdict: 'tooEarly',
      trends: [],
    });
  });
});
