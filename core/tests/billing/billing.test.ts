import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canBuy, endAfterBuying, PRO_PLAN_IDS, proUntil } from '../../src/billing/billing.ts';
import { DAY_MS } from '../../src/dates.ts';

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2100, 0) });
const DAYS = { trial: [14, 14], monthly: [28, 31], yearly: [365, 366] };

test.each([
  ['monthly', '2027-01-31', '2027-02-28'],
  ['monthly', '2028-01-31', '2028-02-29'],
  ['monthly', '2027-12-15', '2028-01-15'],
  ['yearly', '2028-02-29', '2029-02-28'],
] as const)('%s from %s ends on %s', (planId, from, to) => {
  expect(endAfterBuying(planId, null, Date.parse(`${from}T09:30Z`))).toBe(`${to}T09:30:00.000Z`);
});

test('a plan adds its length to what is left, and a month or a year cannot be bought twice in a row', () => {
  fc.assert(
    fc.property(fc.constantFrom(...PRO_PLAN_IDS), instants, instants, (planId, until, now) => {
      const end = endAfterBuying(planId, new Date(until).toISOString(), now);
      const added = (Date.parse(end) - Math.max(until, now)) / DAY_MS;
      expect(added).toBeGreaterThanOrEqual(DAYS[planId][0]);
      expect(added).toBeLessThanOrEqual(DAYS[planId][1]);
      if (planId !== 'trial') expect(canBuy(end, now)).toBe(false);
    }),
  );
});

test('a stored entitlement runs out by itself', () => {
  const until = '2027-03-24T12:00:00.000Z';
  const entitlement = { until: null, teams: { hawks: until }, trialUsed: true };
  const end = Date.parse(until);
  expect(proUntil(entitlement, 'hawks', end - 1)).toBe(until);
  expect(proUntil(entitlement, 'hawks', end)).toBeNull();
  expect(proUntil(entitlement, undefined, end - 1)).toBeNull();
});
