import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs a script that starts a backend on a free loopback port, and sends its address. */
export async function startBackend(script, ...args) {
  const child = fork(script, args, {
    cwd: join(__dirname, '../..'),
    execArgv: ['--liftoff-only', '--import', 'tsx'],
    env: {},
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exited.then(() => reject(new Error('The backend did not start.')));
  });
  async function ask(...question) {
    child.send(question);
    const [[answer]] = await once(child, 'message');
    return answer;
  }
  return { url, ask, stop: () => (child.kill(), exited) };
}
