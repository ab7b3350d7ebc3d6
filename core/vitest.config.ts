import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'core',
    include: ['tests/**/*.test.ts'],
    setupFiles: ['tests/seed.ts'],
    isolate: false,
    testTimeout: 60_000,
  },
});
