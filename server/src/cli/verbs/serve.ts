import type { Command } from 'commander';
import { runUntilStopped } from '../runUntilStopped';

export function register(program: Command): void {
  program
    .command('serve')
    .description('run the backend on live sources (PORT and HOST set the address)')
    .option('--local', 'accept the test codes and local purchases; never for a public server')
    .option('--preview <dir>', 'also serve the browser preview built in this folder')
    .action(async ({ local, preview }: { local?: boolean; preview?: string }) => {
      const { startBackend } = await import('../../backend');
      const backend = await startBackend({
        env: process.env,
        mode: local ? 'local' : 'serve',
        database: 'exclusive',
        previewDir: preview,
      });
      runUntilStopped(backend.close);
      console.log(`Preflight is running at ${backend.url}`);
    });
}
