import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromCentimetres, readLength, toCentimetres } from '../../src/input/length.ts';
import { readNumber, readSeconds, readWholeNumber } from '../../src/input/number.ts';

describe('times', () => {
  it.each(['3,45', '3.45', ' 3.45 ', '3.45 s', '3,45S', '3,45 Sek.', '3.450', '0:03.45'])(
    'reads %j as 3.45',
    (typed) => {
      expect(readSeconds(typed)).toEqual({ value: 3.45 });
    },
  );

  it.each([
    ['1:05', 65],
    ['1:05,3', 65.3],
    ['1:05 min', 65],
    ['9,5', 9.5],
    ['9,', 9],
  ])('reads %j as %d', (typed, value) => {
    expect(readSeconds(typed)).toEqual({ value });
  });

  it.each([
    ['  ', 'required'],
    ['abc', 'notANumber'],
    ['3 45', 'notANumber'],
    ['1e2', 'notANumber'],
    ['0x10', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['9'.repeat(30), 'notANumber'],
    ['-3', 'negative'],
    ['1.05,3', 'twoSeparators'],
    ['3..4', 'twoSeparators'],
    ['1:5', 'clockFormat'],
    ['1:75', 'clockFormat'],
    ['1.5 min', 'wrongUnit'],
    ['3.45 cm', 'wrongUnit'],
  ])('refuses %j as %s', (typed, problem) => {
    expect(readSeconds(typed)).toEqual({ problem });
  });
});

describe('whole numbers', () => {
  it.each(['1200', '1,200', '1.200', '1 200', '1200 m', '1200,0'])('reads %j as 1200', (typed) => {
    expect(readWholeNumber(typed, ['m'])).toEqual({ value: 1200 });
  });

  it('never turns 9,5 into 95', () => {
    expect(readWholeNumber('9,5')).toEqual({ problem: 'notWhole' });
  });
});

describe('lengths', () => {
  it.each([
    ['28.5', 'in', 72.39],
    ['28,5"', 'cm', 72.39],
    ['60 CM', 'in', 60],
    ['2,35 m', 'cm', 235],
    ['7’6”', 'in', 228.6],
    ['8 ft', 'cm', 243.84],
  ] as const)('reads %j in a field of %s as %d cm', (typed, unit, value) => {
    expect(readLength(typed, unit)).toEqual({ value });
  });

  it('shows a length as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 15000 }), fc.constantFrom('cm', 'in'), (hundredths, unit) => {
        expect(fromCentimetres(toCentimetres(hundredths / 100, unit), unit)).toBe(hundredths / 100);
      }),
    );
    expect(fromCentimetres(60, 'in')).toBe(23.6);
  });
});

it('reads a comma as it reads a point', () => {
  fc.assert(
    fc.property(fc.nat(9999), fc.nat(999), (whole, part) => {
      expect(readNumber(` ${whole},${part} `)).toEqual({ value: Number(`${whole}.${part}`) });
    }),
  );
});

it('answers any text with a usable number or a problem', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'0123456789.,:- sm\'"') }));
  fc.assert(
    fc.property(text, (typed) => {
      for (const { value, problem } of [readSeconds(typed), readWholeNumber(typed), readLength(typed, 'in')]) {
        expect(problem !== undefined || (Number.isFinite(value) && value >= 0)).toBe(true);
      }
    }),
    { numRuns: 1000 },
  );
});
