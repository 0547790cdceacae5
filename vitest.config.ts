import { defineConfig, type ViteUserConfig } from 'vitest/config';

/** Also used by the browser flows. */
export const quickStart = {
  // The airport directory is parsed as JSON, and not compiled as a script.
  json: { stringify: true, namedExports: false },
  test: {
    // A worker loads each module once for all its files, so a test must undo what it changes.
    isolate: false,
    // A test's database is gone before optimizing its WebAssembly would pay.
    execArgv: ['--liftoff-only'],
    experimental: { fsModuleCache: true },
  },
} satisfies ViteUserConfig;

/** Each needs a worker of its own: it mocks a module, or relies on the numbering of test NOTAMs. */
const ISOLATED = [
  'server/test/backend/durability.test.ts',
  'server/test/narration/retellings.test.ts',
];

export default defineConfig({
  ...quickStart,
  test: {
    ...quickStart.test,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{core,server}/test/**/*.test.ts', 'app/native-checks/**/*.test.ts'],
          exclude: ISOLATED,
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED, isolate: true } },
    ],
  },
});
