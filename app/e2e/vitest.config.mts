import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.e2e.ts'],
    globalSetup: 'support/globalSetup.ts',
    // Each worker runs a browser, a backend and its database.
    maxWorkers: Math.max(1, Math.floor(availableParallelism() * 0.75)),
    // A browser on a crowded CI machine can miss a wait. The report names any flow that ran twice.
    retry: process.env.CI ? 1 : 0,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
