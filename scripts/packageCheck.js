import './install.js';
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { root } from './run.js';

// Installs the project as a user would, from its archive and from its last commit, and tries it.

const scratch = mkdtempSync(join(tmpdir(), 'preflight-package-'));
const outputOf = (program, words, cwd) => execFileSync(program, words, { cwd, encoding: 'utf8' });

async function tryInstall(name, source) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  outputOf('npm', ['install', '--prefix', folder, '--loglevel=error', source], folder);
  assert(!existsSync(join(folder, 'node_modules/react-native')), 'React Native was installed');

  const preflight = join(folder, 'node_modules/.bin/preflight');
  assert.match(
    outputOf(preflight, ['decode', 'KDEN 061153Z 18010KT 4SM BKN008 08/07 A3001'], folder),
    /\bIFR\b/
  );

  const demo = spawn(preflight, ['demo'], {
    cwd: folder,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    let printed = '';
    for await (const chunk of demo.stdout.iterator({ destroyOnReturn: false })) {
      printed += chunk;
      if (printed.includes('is running at')) break;
    }
    const [, url] = /is running at (\S+)/.exec(printed) ?? assert.fail('The demo did not start');
    assert.match(await (await fetch(url)).text(), /<title>Preflight/);
    assert.match(outputOf(preflight, ['brief', 'KFNL', '--server', url], folder), /NO-GO/);
  } finally {
    if (demo.kill()) await once(demo, 'exit');
  }
  console.log(`Installed from ${name}: demo, brief and decode work.`);
}

try {
  const packed = outputOf('npm', ['pack', '--silent', '--pack-destination', scratch], root);
  await tryInstall('archive', join(scratch, packed.trim()));
  await tryInstall('git', `git+${pathToFileURL(root)}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
