import { expect, it } from 'vitest';
import { YO_YO_CUES } from '../../src/rating/cues.ts';
import { distanceAtSecondMiss, pacerAt, SHUTTLES } from '../../src/rating/yoYo.ts';

// The test's table: level, shuttles, km/h, and metres at the end of the level.
const TABLE = [
  [5, 1, 10, 40],
  [9, 1, 12, 80],
  [11, 2, 13, 160],
  [12, 3, 13.5, 280],
  [13, 4, 14, 440],
  [14, 8, 14.5, 760],
  [15, 8, 15, 1080],
  [16, 8, 15.5, 1400],
  [17, 8, 16, 1720],
  [18, 8, 16.5, 2040],
  [19, 8, 17, 2360],
  [20, 8, 17.5, 2680],
  [21, 8, 18, 3000],
  [22, 8, 18.5, 3320],
  [23, 8, 19, 3640],
] as const;

it('has the shuttles of the table through level 23', () => {
  expect(SHUTTLES).toHaveLength(91);
  for (const [level, number, speedKmh, distance] of TABLE) {
    expect(SHUTTLES.filter((shuttle) => shuttle.level === level).pop()).toMatchObject({ number, speedKmh, distance });
  }
});

it('sounds every start, turn and finish at the time that the table gives', () => {
  const legSeconds = TABLE.flatMap(([, shuttles, kmh]) => Array<number>(shuttles).fill(72 / kmh));
  const signals = YO_YO_CUES.filter(({ sound }) => sound !== 'count');
  expect(signals).toHaveLength(3 * 91);
  legSeconds.forEach((leg, index) => {
    const start = legSeconds.slice(0, index).reduce((sum, earlier) => sum + 2 * earlier + 10, 0);
    expect(signals.slice(3 * index, 3 * index + 3)).toEqual(
      ['go', 'turn', 'end'].map((sound, legs) => ({ sound, atMs: expect.closeTo((start + legs * leg) * 1000, 3) })),
    );
  });
});

it('lists its cues in order', () => {
  const times = YO_YO_CUES.map(({ atMs }) => atMs);
  expect(times).toEqual([...times].sort((a, b) => a - b));
});

it('counts a shuttle once its finish has sounded', () => {
  expect(pacerAt(7100)).toMatchObject({ phase: 'out', covered: 0 });
  expect(pacerAt(7300)).toMatchObject({ phase: 'back', covered: 0 });
  expect(pacerAt(14500)).toMatchObject({ phase: 'rest', covered: 40, untilMs: expect.closeTo(24400) });
  expect(pacerAt(3_600_000)).toMatchObject({ phase: 'over', covered: 3640 });
});

it('leaves out the shuttle of the second miss, whether it is called during the run or the rest', () => {
  expect([distanceAtSecondMiss(35_000), distanceAtSecondMiss(40_000)]).toEqual([40, 40]);
});
