import './install.js';
import { buildCommandLine, buildPreview } from './build.js';

await buildCommandLine();
if (['serve', 'demo'].includes(process.argv[2])) buildPreview();
await import('../dist/cli/main.js');
