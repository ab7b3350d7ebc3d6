import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DRILLS } from '../../src/catalog/catalog.ts';
import { PHASES } from '../../src/catalog/drill.ts';
import { drillWeight } from '../../src/plan/aims.ts';
import { covers, isEligible, trains } from '../../src/plan/eligibility.ts';
import { generateWeek, type GeneratedWeek, type PlanRequest } from '../../src/plan/generate.ts';
import type { TrainingDay } from '../../src/plan/load.ts';
import { minutesOf, type Topic } from '../../src/plan/session.ts';
import { swapOptions, withSwap } from '../../src/plan/swap.ts';
import { itemFor } from '../../src/plan/targets.ts';
import { CATEGORIES, GEAR, LEVELS, POSITIONS, SKILLS } from '../../src/player/terms.ts';
import { UNRATED, drill, planned, request, weakIn } from './fixtures.ts';

const MINUTES = { beginner: 30, intermediate: 45, advanced: 60, elite: 75 };
const JUMPS = { beginner: 60, intermediate: 80, advanced: 100, elite: 120 };
const GEAR_CHOICES = Array.from({ length: 16 }, (_, bits) => GEAR.filter((_gear, index) => bits & (1 << index)));
const byId = new Map(DRILLS.map((entry) => [entry.id, entry]));

const anyAims = fc.record({
  focusSkills: fc.shuffledSubarray(SKILLS, { minLength: 1, maxLength: 3 }),
  ratings: fc.shuffledSubarray([...CATEGORIES], { minLength: 2, maxLength: 2 }).map((weak) => weakIn(...weak)),
  trainingDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4 }),
  favoriteIds: fc.subarray([...byId.keys()], { maxLength: 4 }),
  weekday: fc.integer({ min: 1, max: 7 }),
  seed: fc.nat(),
});

/** Every position, level and choice of gear, ten times with other aims. */
const everyone = POSITIONS.flatMap((position) =>
  LEVELS.flatMap((level) => GEAR_CHOICES.map((gear) => ({ position, level, gear }))),
)
  .flatMap((player, index) =>
    fc.sample(anyAims, { numRuns: 10, seed: index, unbiased: true }).map((aims) => request({ ...player, ...aims })),
  )
  .map((asked) => ({ asked, week: generateWeek(asked, DRILLS) }));

const itemsOf = (days: readonly TrainingDay[]) => days.flatMap(({ items }) => items);
const topicsOf = (asked: PlanRequest, week: GeneratedWeek): Topic[] => [...asked.focusSkills, ...week.weakCategories];
const uses = (days: readonly TrainingDay[], topic: Topic) => itemsOf(days).filter((item) => trains(item, topic)).length;
const mean = (values: number[]) => values.reduce((total, value) => total + value, 0) / values.length;

/** Each rule that the week breaks. */
function faults(days: readonly TrainingDay[], asked: PlanRequest): string[] {
  const ids = itemsOf(days).map(({ drillId }) => drillId);
  const jumps = days.map(({ day, items }) => ({ day, count: items.reduce((total, item) => total + item.jumps, 0) }));
  const [firstJumpDay, secondJumpDay, thirdJumpDay] = jumps.filter(({ count }) => count > 0).map(({ day }) => day);
  const rules = {
    fourDays: new Set(days.map(({ day }) => day)).size === 4 && days.length === 4,
    ownDays: days.every(({ day }) => asked.trainingDays.includes(day)),
    eligible: ids.every((id) => isEligible(byId.get(id)!, asked)),
    twiceAtMost: ids.every((id) => ids.filter((other) => other === id).length <= 2),
    onceASession: days.every(({ items }) => new Set(items.map(({ drillId }) => drillId)).size === items.length),
    warmUpFirst: days.every(({ items }) => items[0]?.phase === 'warmUp' && items.length > 1),
    order: days.every(({ items }) =>
      items.every(({ phase }, index) => PHASES.indexOf(phase) >= PHASES.indexOf(items[index - 1]?.phase ?? phase)),
    ),
    length: days.every(({ items }) => minutesOf(items) <= MINUTES[asked.level] + 5),
    jumpCount: jumps.every(({ count }) => count <= JUMPS[asked.level]),
    jumpDays: !thirdJumpDay && ![1, 6].includes(Math.abs(firstJumpDay! - secondJumpDay!)),
  };
  return Object.entries(rules).flatMap(([rule, holds]) => (holds ? [] : rule));
}

function expectOfEveryone(problemsOf: (asked: PlanRequest, week: GeneratedWeek) => unknown[]) {
  const failing = everyone
    .map(({ asked, week }) => ({ problems: problemsOf(asked, week), asked }))
    .filter(({ problems }) => problems.length > 0);
  expect(failing.slice(0, 1), `${failing.length} weeks`).toEqual([]);
}

describe('for every position, level and choice of gear', () => {
  it('a week has four sessions of eligible drills, none more than twice, within the load rules', () => {
    expectOfEveryone((asked, week) => faults(week.days, asked));
  });

  it('each focus skill and weak category comes twice, or the plan says what is missing', () => {
    expectOfEveryone((asked, week) =>
      topicsOf(asked, week).filter((topic) => {
        const trainable = DRILLS.some((entry) => trains(entry, topic) && isEligible(entry, asked));
        const explained = week.notes.some(
          (note) => note.kind === 'ruledOut' && note.topic === topic && note.missing.length > 0,
        );
        return trainable ? uses(week.days, topic) < 2 || explained : !explained;
      }),
    );
  });

  it('each focus skill has its yardstick twice', () => {
    expectOfEveryone((asked, week) =>
      asked.focusSkills.filter((skill) => {
        const measured = itemsOf(week.days).filter(
          (item) => item.reason === 'yardstick' && item.drillId === week.yardsticks[skill],
        );
        return uses(week.days, skill) > 0 && measured.length !== 2;
      }),
    );
  });

  it('sprints and jumps follow a warm-up for the legs', () => {
    expectOfEveryone((_asked, { days }) =>
      days.filter(
        ({ items }) =>
          items.some(({ phase }) => phase === 'fresh') &&
          !['speed', 'footwork', 'jumping', 'conditioning'].includes(items[0]!.skill),
      ),
    );
  });

  it('a short session is explained', () => {
    expectOfEveryone((asked, { days, notes }) =>
      notes.some(({ kind }) => kind === 'shorter')
        ? []
        : days.filter(({ items }) => minutesOf(items) < MINUTES[asked.level] - 5),
    );
  });

  it('at least 60% of drill minutes go on average to focus skills and the two lowest categories', () => {
    const shares = everyone.map(({ asked, week }) => {
      const items = itemsOf(week.days);
      return (
        minutesOf(items.filter((item) => topicsOf(asked, week).some((topic) => trains(item, topic)))) / minutesOf(items)
      );
    });
    expect(mean(shares)).toBeGreaterThanOrEqual(0.6);
  });

  it('generating again keeps the rules around the sessions that stay', () => {
    expectOfEveryone((asked, week) => {
      const kept = week.days.filter((_, index) => (asked.seed % 15) & (1 << index));
      return faults([...kept, ...generateWeek({ ...asked, kept, seed: asked.seed + 1 }, DRILLS).days], asked);
    });
  });

  it('a swap keeps the rules and the twice-a-week minimum', () => {
    expectOfEveryone((asked, generated) => {
      const week = generated.days.map((day) => planned(day));
      const session = week[asked.seed % 4]!;
      const item = session.items[asked.seed % session.items.length]!;
      const plan = { focusSkills: [...asked.focusSkills], weakCategories: generated.weakCategories };
      const option = swapOptions({ plan, week, session, item }, DRILLS, asked).at(-1);
      if (!option) return [];
      const swapped = withSwap(
        session,
        item.drillId,
        itemFor(option, 'chosen', { level: asked.level, recent: new Map() }),
      );
      const after = week.map((other) => (other === session ? swapped : other));
      return [
        ...faults(after, asked),
        ...topicsOf(asked, generated).filter((topic) => uses(after, topic) < Math.min(2, uses(week, topic))),
      ];
    });
  });
});

describe('weeks', () => {
  /** The share of minutes that two weeks spend on the same drills. */
  function overlap(a: GeneratedWeek, b: GeneratedWeek) {
    const left = itemsOf(b.days).map(({ drillId }) => drillId);
    const shared = itemsOf(a.days).filter(
      ({ drillId }) => left.includes(drillId) && left.splice(left.indexOf(drillId), 1),
    );
    return minutesOf(shared) / minutesOf(itemsOf(a.days));
  }
  const seeds = Array.from({ length: 30 }, (_, seed) => seed);

  it.each(LEVELS)('differ clearly between %s players with different weaknesses', (level) => {
    const minutesOn = (week: GeneratedWeek, topics: Topic[]) =>
      minutesOf(itemsOf(week.days).filter((item) => topics.some((topic) => trains(item, topic))));
    const weeksOf = (ratings: PlanRequest['ratings']) =>
      seeds.map((seed) => generateWeek(request({ level, seed, ratings }), DRILLS));
    const [slow, clumsy] = [weeksOf(weakIn('pace', 'stamina')), weeksOf(weakIn('playmaking', 'paint'))];
    for (const [weak, strong, topics] of [
      [slow, clumsy, ['pace', 'stamina']],
      [clumsy, slow, ['playmaking', 'paint']],
    ] as const) {
      const average = (weeks: GeneratedWeek[]) => mean(weeks.map((week) => minutesOn(week, [...topics])));
      expect(average(weak)).toBeGreaterThan(1.5 * average(strong));
    }
  });

  it('come out the same for one seed and vary between seeds, around a steady yardstick', () => {
    const weeks = seeds.map((seed) => generateWeek(request({ seed }), DRILLS));
    expect(generateWeek(request({ seed: 0 }), DRILLS)).toEqual(weeks[0]);
    expect(mean(weeks.slice(1).map((week) => overlap(week, weeks[0]!)))).toBeLessThan(0.7);
    expect(new Set(weeks.map(({ yardsticks }) => yardsticks.shooting)).size).toBe(1);
  });

  it('keep their yardstick through a change of level', () => {
    const { yardsticks } = generateWeek(request({ level: 'beginner' }), DRILLS);
    expect(generateWeek(request({ level: 'elite', previousYardsticks: yardsticks }), DRILLS).yardsticks).toEqual(
      yardsticks,
    );
  });

  it('get shorter and say so where too few drills fit, and still use none three times', () => {
    const few = ['a', 'b', 'c'].map((id) => drill(id));
    const { days, notes } = generateWeek(request({ ratings: UNRATED }), few);
    expect(days.map(({ items }) => items.length).sort()).toEqual([1, 1, 2, 2]);
    expect(notes).toEqual([{ kind: 'shorter' }]);
  });

  it('need no combine', () => {
    const week = generateWeek(request({ ratings: UNRATED }), DRILLS);
    expect([week.weakCategories, faults(week.days, request())]).toEqual([[], []]);
  });

  it('use the days that are still to come', () => {
    const { days } = generateWeek(request({ trainingDays: [1, 2, 3, 4, 5, 6, 7], weekday: 3 }), DRILLS);
    expect(Math.min(...days.map(({ day }) => day))).toBe(3);
  });

  it('give a stalled skill a third day, and put a missed one first', () => {
    for (const seed of seeds) {
      const asked = request({
        seed,
        focusSkills: ['shooting', 'passing'],
        nextSteps: { shooting: 'addVolume', passing: 'doItFirst' },
      });
      const { days, notes } = generateWeek(asked, DRILLS);
      expect(days.filter((day) => uses([day], 'shooting') > 0).length).toBeGreaterThanOrEqual(3);
      expect(notes).toContainEqual({ kind: 'adjusted', topic: 'shooting', step: 'addVolume' });
      for (const { items } of days) {
        const skillWork = items.filter(({ phase }) => phase === 'skill').map(({ skill }) => covers('passing', skill));
        expect(skillWork).toEqual([...skillWork].sort().reverse());
      }
    }
  });
});

describe('a favourite', () => {
  it('has double weight', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...DRILLS),
        fc.subarray(SKILLS),
        fc.subarray([...CATEGORIES]),
        (entry, focusSkills, weakCategories) => {
          const plain =
            1 + 2 * Number(focusSkills.includes(entry.skill)) + 2 * Number(weakCategories.includes(entry.category));
          expect(drillWeight(entry, { focusSkills, weakCategories, favoriteIds: [] })).toBe(plain);
          expect(drillWeight(entry, { focusSkills, weakCategories, favoriteIds: [entry.id] })).toBe(2 * plain);
        },
      ),
    );
  });

  it.each(['shooting', 'passing'] as const)('in %s is drawn about twice as often as its equals', (skill) => {
    const drills = Array.from({ length: 120 }, (_, index) =>
      drill(`${index}`, { skill: index < 60 ? 'shooting' : 'passing' }),
    );
    const equals = drills
      .filter((entry) => entry.skill === skill)
      .slice(1, 11)
      .map(({ id }) => id);
    const favoriteIds = equals.slice(0, 5);
    const drawn = Array.from({ length: 1500 }, (_, seed) =>
      itemsOf(generateWeek(request({ seed, favoriteIds, ratings: UNRATED }), drills).days),
    ).flat();
    const count = (ids: string[]) => drawn.filter(({ drillId }) => ids.includes(drillId)).length;
    expect(count(favoriteIds) / count(equals.slice(5))).toBeCloseTo(2, 0);
  });
});
