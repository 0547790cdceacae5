import './install.js';
import { findChromium, NO_CHROMIUM } from './chromium.js';
import { run } from './run.js';

run('npx prettier --check --log-level warn .');
run('npx eslint --max-warnings 0 .');
for (const project of ['core', 'core/scripts', 'server', 'app', 'app/web'])
  run(`npx tsc -p ${project}`);
run('npx vitest run');
run('npx jest --config app/jest.config.js');

if (findChromium()) {
  run('npm run -s e2e');
} else {
  console.error(NO_CHROMIUM);
  if (process.env.CI) process.exit(1);
}
