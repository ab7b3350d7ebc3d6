import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** A folder that is removed after the test file. Call it at the top of the file. */
export function useScratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hoops-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
