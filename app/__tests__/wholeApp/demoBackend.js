import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** `preflight demo` on a free loopback port. */
export async function startDemo() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'demo'], {
    cwd: join(__dirname, '../../..'),
    env: { PORT: '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /running at (\S+)/.exec(text);
      if (address) resolve(address[1]);
    });
    closed.then(() => reject(new Error('The demo backend did not start.')));
  });
  return { url, stop: () => (child.kill(), closed) };
}
