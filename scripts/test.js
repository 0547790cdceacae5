import './install.js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findChromium, NO_CHROMIUM } from './chromium.js';
import { root } from './run.js';

/** Each test runner has workers of its own, and a second step fills the cores that they leave. */
const AT_ONCE = 2;

const hasChromium = Boolean(findChromium());
// The longest starts first, and the quick checks beside it.
const steps = [
  ...(hasChromium ? ['npm run -s e2e'] : []),
  'npx prettier --check --cache --log-level warn .',
  'npx eslint --max-warnings 0 --cache --cache-location node_modules/.cache/eslint/ .',
  ...['core', 'core/scripts', 'server', 'app', 'app/web'].map((project) => `npx tsc -p ${project}`),
  'npx vitest run',
  'npx jest --config app/jest.config.js',
];
const failed = [];

/** A step's output is held until it ends, so that two never mix. */
async function runStep(command) {
  console.log(`Started: ${command}`);
  const startedAt = Date.now();
  const child = spawn(command, { cwd: root, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  if (status === 0) process.stdout.write(Buffer.concat(output));
  else failed.push({ command, output });
  console.log(`${status === 0 ? 'Passed' : 'Failed'} in ${seconds} s: ${command}`);
}

await Promise.all(
  Array.from({ length: AT_ONCE }, async () => {
    while (steps.length > 0) await runStep(steps.shift());
  })
);

if (!hasChromium) console.error(NO_CHROMIUM);
// Last, since a long log may be read only from its end.
for (const { output } of failed) process.stdout.write(Buffer.concat(output));
for (const { command } of failed) console.log(`Failed: ${command}`);
if (failed.length > 0 || (!hasChromium && process.env.CI)) process.exitCode = 1;
