import type { Command } from 'commander';

export function register(program: Command): void {
  program
    .command('check')
    .description('call each service that is set up, and say what works and what to fix')
    .action(async () => {
      const { checkServices } = await import('../../check');
      const findings = await checkServices(process.env, Date.now);
      for (const { outcome, name, text } of findings) {
        console.log(`${outcome.padEnd(6)} ${name.padEnd(11)} ${text}`);
      }
      if (findings.some(({ outcome }) => outcome === 'FAILED')) process.exitCode = 1;
    });
}
