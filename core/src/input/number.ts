export type NumberProblem =
  'required' | 'notANumber' | 'negative' | 'twoSeparators' | 'notWhole' | 'wrongUnit' | 'clockFormat';

/** What a typed text means, or why it cannot be read. */
export type Reading<Problem extends string = NumberProblem> =
  { value: number; problem?: undefined } | { value?: undefined; problem: Problem };

const SECOND_UNITS = ['s', 'sec', 'secs', 'sek', 'second', 'seconds', 'sekunde', 'sekunden'];

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** "3,45 S." gives the digits "3,45" and the unit "s". */
export function splitUnit(typed: string): { digits: string; unit: string } {
  const text = typed.trim().toLowerCase();
  const unitStart = text.search(/[^\d\s.,:+−-]/);
  if (unitStart <= 0) return { digits: text, unit: '' };
  return { digits: text.slice(0, unitStart).trim(), unit: text.slice(unitStart).replace(/\.$/, '') };
}

function readDigits(digits: string): Reading {
  if (!digits) return { problem: 'required' };
  if (/^[−-]\s*[.,]?\d/.test(digits)) return { problem: 'negative' };
  if (/^\+?(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) {
    const value = Number(digits.replace(',', '.'));
    return Number.isFinite(value) ? { value } : { problem: 'notANumber' };
  }
  return { problem: /^\d+([.,]+\d*){2,}$/.test(digits) ? 'twoSeparators' : 'notANumber' };
}

function readWithUnit(typed: string, units: readonly string[], read: (digits: string) => Reading): Reading {
  // No number that people type is this long, and the patterns then never meet a pasted page.
  if (typed.trim().length > 24) return { problem: 'notANumber' };
  const { digits, unit } = splitUnit(typed);
  const reading = read(digits);
  if (reading.problem || !unit || units.includes(unit)) return reading;
  return { problem: units.length > 0 && !/\d/.test(unit) ? 'wrongUnit' : 'notANumber' };
}

/** Zero or more, with a decimal point or comma. `units` are the lower-case words that may follow, such as `['%']`. */
export function readNumber(typed: string, units: readonly string[] = []): Reading {
  return readWithUnit(typed, units, readDigits);
}

/** "1,200", "1.200" and "1 200" are all 1200, since a count has no decimals. "9,5" is refused, never read as 95. */
export function readWholeNumber(typed: string, units: readonly string[] = []): Reading {
  return readWithUnit(typed, units, (digits) => {
    const reading = readDigits(/^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(digits) ? digits.replace(/\D/g, '') : digits);
    return reading.problem || Number.isInteger(reading.value) ? reading : { problem: 'notWhole' };
  });
}

/** Seconds, typed as "3,45", "3.45 s" or "1:05". */
export function readSeconds(typed: string): Reading {
  if (!typed.includes(':')) return readNumber(typed, SECOND_UNITS);
  return readWithUnit(typed, [...SECOND_UNITS, 'min'], (digits) => {
    const [, minutes, seconds] = /^(\d+):([0-5]\d(?:[.,]\d+)?)$/.exec(digits) ?? [];
    if (!seconds) return { problem: 'clockFormat' };
    return { value: roundTo(Number(minutes) * 60 + Number(seconds.replace(',', '.')), 6) };
  });
}
