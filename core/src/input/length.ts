import type { LengthUnit } from '../player/terms.ts';
import { readNumber, roundTo, splitUnit, type Reading } from './number.ts';

export const CM_PER: Record<LengthUnit, number> = { cm: 1, in: 2.54 };

const CM_PER_TYPED_UNIT = new Map([
  ['cm', 1],
  ['m', 100],
  ...['in', 'inch', 'inches', 'zoll', '"', '”', '“', '″'].map((word) => [word, CM_PER.in] as const),
]);

// Phone keyboards turn ' and " into curly quotes.
const FEET_AND_INCHES = /^(\d)\s?(?:['’′]|ft)\s?(\d{1,2}(?:[.,]\d+)?)?\s?(?:["”“″]|in)?$/i;

export function toCentimetres(length: number, unit: LengthUnit): number {
  return roundTo(length * CM_PER[unit], 6);
}

/** A length comes back as it was typed in its own unit, and to one decimal in the other. */
export function fromCentimetres(cm: number, unit: LengthUnit): number {
  const length = cm / CM_PER[unit];
  return roundTo(length, Math.abs(roundTo(length, 2) - length) < 1e-6 ? 2 : 1);
}

/** Centimetres. A typed unit ("28 in", "2,35 m", 7'6") wins over the field's own. */
export function readLength(typed: string, fieldUnit: LengthUnit): Reading {
  const [, feet, inches = '0'] = FEET_AND_INCHES.exec(typed.trim()) ?? [];
  if (feet) return { value: toCentimetres(Number(feet) * 12 + Number(inches.replace(',', '.')), 'in') };

  const reading = readNumber(typed, [...CM_PER_TYPED_UNIT.keys()]);
  if (reading.problem) return reading;
  return { value: roundTo(reading.value * (CM_PER_TYPED_UNIT.get(splitUnit(typed).unit) ?? CM_PER[fieldUnit]), 6) };
}
