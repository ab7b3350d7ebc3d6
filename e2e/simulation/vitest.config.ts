import { fileURLToPath } from 'node:url';
import { defineProject } from 'vitest/config';

export default defineProject({
  resolve: { alias: { '@': fileURLToPath(new URL('../../frontend/src', import.meta.url)) } },
  test: { name: 'simulation', testTimeout: 120_000, hookTimeout: 120_000 },
});
