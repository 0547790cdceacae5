import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { buildCommandLine } from '../../../scripts/build.js';

/** The bundle that users run, which starts several times as fast as the source. */
async function builtCommand() {
  await buildCommandLine();
  return ['--liftoff-only', fileURLToPath(new URL('../../../dist/cli/main.js', import.meta.url))];
}

/** Runs `preflight` to its end. */
export async function runCommand(args: string[], { input = '', env = process.env } = {}) {
  const command = await builtCommand();
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [...command, ...args],
      { env },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr })
    );
    child.stdin.end(input);
  });
}

/** The answers of a verb's `--jsonl` to these requests. */
export async function askJsonLines(args: string[], requests: object[]) {
  const input = requests.map((request) => JSON.stringify(request)).join('\n');
  const { stdout } = await runCommand([...args, '--jsonl'], { input });
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** `preflight serve` or `demo` in a process of its own. It sees no setting but those given. */
export async function startCommand(args: string[], env: object) {
  const child = spawn(process.execPath, [...(await builtCommand()), ...args], {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  const exited = once(child, 'close').then(([code]) => code);
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout!, child.stderr!]) {
      stream.on('data', (text) => {
        output += text;
        const address = /running at (\S+)/.exec(output);
        if (address) resolve(address[1]);
      });
    }
    exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    output: () => output,
    get: async (path: string) => (await fetch(url + path)).json(),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited),
  };
}
