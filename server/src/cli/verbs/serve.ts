import type { Command } from 'commander';
import { builtPreview } from '../builtPreview';
import { runUntilStopped } from '../runUntilStopped';

export function register(program: Command): void {
  program
    .command('serve')
    .description('run the backend on live sources (PORT and HOST set the address)')
    .option('--local', 'also serve the preview, and accept test codes; never for a public server')
    .action(async ({ local }: { local?: boolean }) => {
      const { startBackend } = await import('../../backend');
      const backend = await startBackend({
        env: process.env,
        mode: local ? 'local' : 'serve',
        database: 'exclusive',
        previewDir: local ? builtPreview : undefined,
      });
      runUntilStopped(backend.close);
      console.log(`Preflight is running at ${backend.url}`);
    });
}
