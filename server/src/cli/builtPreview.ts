import { existsSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(import.meta.dirname, '../preview');

/** The app's browser preview, which the build puts beside the bundled command line. */
export const builtPreview: string | undefined = existsSync(folder) ? folder : undefined;
