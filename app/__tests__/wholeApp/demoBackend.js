import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The backend in demo mode on a free loopback port, in a process of its own. */
export async function startDemo() {
  const child = fork(join(__dirname, 'demoServer.mts'), {
    cwd: join(__dirname, '../../..'),
    execArgv: ['--liftoff-only', '--import', 'tsx'],
    env: {},
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exited.then(() => reject(new Error('The demo backend did not start.')));
  });
  return { url, stop: () => (child.kill(), exited) };
}
