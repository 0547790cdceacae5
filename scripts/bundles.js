import './install.js';
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './run.js';

// Builds each phone's release bundle and compiles it to Hermes bytecode. It needs no phone SDK.

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(root, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
const folder = join(root, 'dist/bundles');
mkdirSync(folder, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundle = join(folder, `${platform}.js`);
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  run(`npx react-native bundle ${options} --bundle-output "${bundle}"`, { cwd: join(root, 'app') });
  run(`"${hermesc}" -O -w -emit-binary -out "${bundle}.hbc" "${bundle}"`);
  console.log(`${platform}: ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`);
}
