import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'endurance',
    root: import.meta.dirname,
    fileParallelism: false,
    testTimeout: 15 * 60_000,
    hookTimeout: 3 * 60_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
