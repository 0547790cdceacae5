import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');

/** Runs a command line from the root, and ends this process if it fails. */
export function run(command, options = {}) {
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: 'inherit', ...options });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}

/** Leaves standard input and output to the command that the user asked for. */
export const runAside = (command) => run(command, { stdio: ['ignore', 2, 2] });
