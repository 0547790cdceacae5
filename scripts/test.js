import './install.js';
import { availableParallelism } from 'node:os';
import { findChromium, NO_CHROMIUM } from './chromium.js';
import { runSteps } from './steps.js';

/** The browser flows, Jest and the rest, which keep the cores busy while one of them waits. */
const AT_ONCE = availableParallelism() > 2 ? 3 : 2;

const hasChromium = Boolean(findChromium());
// The longest start first, and the quick checks beside them.
const steps = [
  ...(hasChromium ? ['npm run -s e2e'] : []),
  'npx jest --config app/jest.config.js',
  ...['app', 'server', 'core', 'core/scripts', 'app/web'].map((project) => `npx tsc -p ${project}`),
  'npx eslint --max-warnings 0 --cache --cache-location node_modules/.cache/eslint/ .',
  'npx prettier --check --cache --log-level warn .',
  'npx vitest run',
];
await runSteps(steps, AT_ONCE);

if (!hasChromium) {
  console.error(NO_CHROMIUM);
  if (process.env.CI) process.exitCode = 1;
}
