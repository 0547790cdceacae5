import './install.js';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildCommandLine, buildPreview } from './build.js';
import { root } from './run.js';

// npm runs this before it packs the project, also when it installs it from a git URL.
rmSync(join(root, 'dist/cli'), { recursive: true, force: true });
await buildCommandLine();
buildPreview();
