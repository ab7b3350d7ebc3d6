import { randomUUID } from 'node:crypto';
import { TEST_START } from '../support/api.ts';

export interface Schema {
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  items?: Schema;
  minItems?: number;
  minimum?: number;
  maximum?: number;
}

/** A value that fits the schema. Fields named in `known` take that value, and free text is `text`. */
export function sampleOf(schema: Schema, known: Record<string, unknown>, text: string): unknown {
  const choice = (schema.anyOf ?? schema.oneOf)?.[0];
  if (choice) return sampleOf(choice, known, text);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum?.[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, field]) => [
          name,
          name in known ? known[name] : sampleOf(field, known, text),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () => sampleOf(schema.items ?? {}, known, text));
    case 'integer':
    case 'number':
      return Math.min(Math.max(10, schema.minimum ?? 0), schema.maximum ?? Infinity);
    case 'boolean':
      return true;
    default:
      return { uuid: randomUUID(), date: TEST_START.slice(0, 10), 'date-time': TEST_START }[schema.format!] ?? text;
  }
}

const WRONG_KINDS = [undefined, null, true, [], {}, [null]];
const WRONG_NUMBERS = [-1, 0, 0.5, 3e9, 1e300, '7'];
export const WRONG_TEXTS = [
  '',
  '\0',
  "'; drop table users; --",
  '%_\\',
  'constructor',
  '0000-01-01T00:00:00Z',
  '2027-02-30',
  '00000000-0000-0000-0000-000000000000',
  'x'.repeat(5000),
];

/** Copies of a body, each wrong in one place. Of a list, only the first item is spoilt. */
export function* spoilt(value: unknown): Generator<unknown> {
  yield* WRONG_KINDS;
  if (typeof value === 'number') yield* WRONG_NUMBERS;
  else if (typeof value === 'string') yield* [7, ...WRONG_TEXTS];
  else if (Array.isArray(value)) {
    yield [...value, ...value];
    for (const first of spoilt(value[0])) yield [first, ...value.slice(1)];
  } else if (value && typeof value === 'object') {
    for (const [name, field] of Object.entries(value)) {
      for (const wrong of spoilt(field)) yield { ...value, [name]: wrong };
    }
  }
}
