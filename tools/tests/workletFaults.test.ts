import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { findWorkletFaults } from '../workletFaults.ts';

const pathTo = (file: string) => fileURLToPath(new URL(file, import.meta.url));

test('every planted fault is found, and nothing else', { timeout: 120_000 }, () => {
  const planted = pathTo('planted/worklets.ts');
  const expected = readFileSync(planted, 'utf8')
    .split('\n')
    .flatMap((text, index) => (text.endsWith('// crashes') ? [index + 1] : []));
  const found = findWorkletFaults(pathTo('../../frontend/tsconfig.json'), [planted]);
  expect(expected).toHaveLength(10);
  expect(found.map(({ line }) => line).sort((a, b) => a - b)).toEqual(expected);
});
