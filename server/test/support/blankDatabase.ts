import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../package.json' with { type: 'json' };

const VERSION = manifest.dependencies['@electric-sql/pglite'];
const FILE = join(import.meta.dirname, `../../../node_modules/.cache/pglite-${VERSION}-small.tar`);

/** A database with no tables, kept between runs: setting one up is most of a backend's start. */
export async function blankDatabase() {
  if (!existsSync(FILE)) {
    // The log's first file and the two templates would be four fifths of what each test unpacks.
    const pglite = await PGlite.create({ initDbStartParams: ['--wal-segsize=1'] });
    for (const template of ['template0', 'template1']) {
      await pglite.exec(`alter database ${template} is_template false`);
      await pglite.exec(`drop database ${template}`);
    }
    await pglite.exec('checkpoint');
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    const draft = `${FILE}.${randomUUID()}`;
    await mkdir(dirname(FILE), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, FILE);
  }
  return { image: new Blob([await readFile(FILE)]) };
}

/** Puts that database in a data folder that has none yet. */
export async function seedDataFolder(folder: string) {
  const dataDir = join(folder, 'database/pg');
  if (existsSync(dataDir)) return;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const { image } = await blankDatabase();
  await (await PGlite.create({ dataDir, loadDataDir: image })).close();
}
