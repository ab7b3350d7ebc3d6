import { DAY_MS, HOUR_MS } from '@hoops/core/dates.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currentQuota } from '../../src/quotas/week.ts';

const inZone = (timeZone: string) => ({ id: 'someone', timeZone });

test.each([
  ['Europe/Berlin', '2027-03-22', '2027-03-21T23:00Z', '2027-03-28T22:00Z'],
  ['Europe/Berlin', '2027-10-25', '2027-10-24T22:00Z', '2027-10-31T23:00Z'],
  ['America/Los_Angeles', '2027-03-08', '2027-03-08T08:00Z', '2027-03-15T07:00Z'],
  ['America/Los_Angeles', '2027-11-01', '2027-11-01T07:00Z', '2027-11-08T08:00Z'],
  ['Pacific/Auckland', '2027-03-29', '2027-03-28T11:00Z', '2027-04-04T12:00Z'],
  ['Pacific/Auckland', '2027-09-20', '2027-09-19T12:00Z', '2027-09-26T11:00Z'],
])('in %s the week of %s, which has a clock change, runs from %s to %s', (zone, weekStart, from, to) => {
  const at = (time: number, stored?) => currentQuota(stored, inZone(zone), new Date(time));
  expect(at(Date.parse(from) - 1).resetsAt).toEqual(new Date(from));
  expect(at(Date.parse(from))).toMatchObject({ weekStart, resetsAt: new Date(to) });

  const used = { ...at(Date.parse(from)), planGens: 2 };
  expect(at(Date.parse(to) - 1, used).planGens).toBe(2);
  expect(at(Date.parse(to), used).planGens).toBe(0);
});

test('no hopping between zones wins an extra week', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Auckland',
    'Europe/Berlin',
    'America/Los_Angeles',
    'Etc/GMT+12',
  );
  fc.assert(
    fc.property(fc.array(zone, { minLength: 2, maxLength: 12 }), ([first, ...later]) => {
      let quota = currentQuota(undefined, inZone(first), new Date('2027-03-10T12:00Z'));
      const firstReset = quota.resetsAt.getTime();
      for (const next of later) quota = currentQuota(quota, inZone(next), quota.resetsAt);
      // Zones are 26 hours apart at most, and a clock change adds one.
      expect(Math.abs(quota.resetsAt.getTime() - firstReset - later.length * 7 * DAY_MS)).toBeLessThanOrEqual(
        27 * HOUR_MS,
      );
    }),
  );
});
