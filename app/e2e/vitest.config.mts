import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { quickStart } from '../../vitest.config.ts';

export default defineConfig({
  ...quickStart,
  test: {
    ...quickStart.test,
    root: import.meta.dirname,
    include: ['*.e2e.ts'],
    globalSetup: 'support/globalSetup.ts',
    setupFiles: 'support/eachFile.ts',
    // Each worker runs a browser, a backend and its database.
    maxWorkers: Math.max(1, Math.floor(availableParallelism() * 0.75)),
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
