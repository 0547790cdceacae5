import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../package.json' with { type: 'json' };

const VERSION = manifest.dependencies['@electric-sql/pglite'];
const FILE = join(import.meta.dirname, `../../../node_modules/.cache/pglite-${VERSION}.tar`);

/** A database with no tables, kept between runs: setting one up is most of a backend's start. */
export async function blankDatabase() {
  if (!existsSync(FILE)) {
    const pglite = await PGlite.create();
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    const draft = `${FILE}.${randomUUID()}`;
    await mkdir(dirname(FILE), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, FILE);
  }
  return { image: new Blob([await readFile(FILE)]) };
}
