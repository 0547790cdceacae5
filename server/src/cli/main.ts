import { Command } from 'commander';
import { messageOf } from '../errors';

type Verb = () => Promise<{ register(program: Command): void }>;

const VERBS: Record<string, Verb> = {
  serve: () => import('./verbs/serve'),
  demo: () => import('./verbs/demo'),
  check: () => import('./verbs/check'),
  brief: () => import('./verbs/brief'),
  decode: () => import('./verbs/decode'),
  judge: () => import('./verbs/judge'),
  advise: () => import('./verbs/advise'),
  codes: () => import('./verbs/codes'),
  terrain: () => import('./verbs/terrain'),
};

const program = new Command('preflight')
  .description('Preflight weather briefings for pilots. Not an official briefing.')
  .showHelpAfterError('Add --help for usage.');

// Only the verb that runs is loaded, so `decode` does not wait for the server's libraries.
const named = Object.entries(VERBS).filter(([name]) => name === process.argv[2]);
for (const [, load] of named.length > 0 ? named : Object.entries(VERBS)) {
  (await load()).register(program);
}

// A reader such as `head` may close the pipe before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit(0);
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(`preflight: ${messageOf(error)}`);
  process.exitCode = 1;
}
