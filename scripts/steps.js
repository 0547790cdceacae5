import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { root } from './run.js';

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
  console.log(`${status === 0 ? 'Passed' : 'Failed'} in ${seconds} s: ${command}`);
  return { command, output, passed: status === 0 };
}

/** Runs every command, in order and `atOnce` at a time. The process fails if one of them does. */
export async function runSteps(commands, atOnce) {
  const waiting = [...commands];
  const results = [];
  await Promise.all(
    Array.from({ length: atOnce }, async () => {
      while (waiting.length > 0) results.push(await runStep(waiting.shift()));
    })
  );

  // Last, since a long log may be read only from its end.
  const failed = results.filter(({ passed }) => !passed);
  for (const { output } of failed) process.stdout.write(Buffer.concat(output));
  for (const { command } of failed) console.log(`Failed: ${command}`);
  if (failed.length > 0) process.exitCode = 1;
}
