import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/**
 * Builds the browser preview, by default into a new temporary folder, and gives that folder.
 * `root` holds the page of another app to build in the same way.
 */
export async function buildPreview(folder?: string, root = 'web') {
  const outDir = folder ?? (await mkdtemp(join(tmpdir(), 'preflight-preview-')));
  const options = ['--config', 'vite.config.mts', '--logLevel', 'error', '--outDir', outDir];
  await promisify(execFile)('npx', ['vite', 'build', root, ...options], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...process.env, NODE_ENV: 'production' },
  });
  return outDir;
}
