import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, runAside } from './run.js';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function isOutdated(output, sourceFolders) {
  const builtAt = changedAt(join(root, output));
  const sources = sourceFolders.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true }).map((file) => join(folder, file))
  );
  return ['package-lock.json', ...sources].some((path) => changedAt(join(root, path)) >= builtAt);
}

/** Bundles the backend and the command line, so that they start fast and install without the app. */
export async function buildCommandLine() {
  if (!isOutdated('dist/cli/main.js', ['core/src', 'core/data', 'server/src'])) return;
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli/main.ts'],
    outdir: 'dist/cli',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // PGlite loads its WebAssembly from beside its own files.
    external: ['@electric-sql/pglite', 'pg-native'],
    banner: {
      js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    write: false,
  });

  // Another command may be running from these files: each is swapped in whole, the entry last.
  mkdirSync(join(root, 'dist/cli'), { recursive: true });
  const isEntry = ({ path }) => path.endsWith('main.js');
  for (const { path, contents } of outputFiles.toSorted((a, b) => isEntry(a) - isEntry(b))) {
    writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
    renameSync(`${path}.${process.pid}`, path);
  }
}

export function buildPreview() {
  const sources = ['core/src', 'core/data', 'app/src', 'app/i18n', 'app/web'];
  if (!isOutdated('dist/preview/index.html', sources)) return;
  runAside('npx vite build --config app/vite.config.mts --logLevel error');
}
