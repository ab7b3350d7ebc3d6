import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'backend',
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/endurance/**'],
    setupFiles: ['../core/tests/seed.ts'],
    // A worker's files share one server, since a database takes seconds to start and milliseconds to empty.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
