import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Builds the browser preview, by default into a new temporary folder, and gives that folder. */
export async function buildPreview(folder?: string) {
  const outDir = folder ?? (await mkdtemp(join(tmpdir(), 'preflight-preview-')));
  await promisify(execFile)('npx', ['vite', 'build', '--logLevel', 'error', '--outDir', outDir], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...process.env, NODE_ENV: 'production' },
  });
  return outDir;
}
