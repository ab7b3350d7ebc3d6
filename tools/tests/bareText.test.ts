import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { findBareText } from '../bareText.ts';
import { openProgram } from '../program.ts';

const inFrontend = (file: string) => fileURLToPath(new URL(`../../frontend/${file}`, import.meta.url));

test('the only text outside a Text is what was planted', { timeout: 300_000 }, () => {
  const file = inFrontend('tests/phone/plantedText.tsx');
  const planted = readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((text, index) => (text.endsWith('// bare') ? { file, line: index + 1 } : []));
  const found = findBareText(openProgram(inFrontend('tsconfig.json'), (app) => [...app, file]));
  expect(planted).toHaveLength(8);
  expect(found.sort((a, b) => a.line - b.line)).toEqual(planted);
});
