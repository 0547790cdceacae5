import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../package.json' with { type: 'json' };
import { openPgliteInMemory } from '../../src/db/pglite';
import type { SessionPool } from '../../src/db/sessionDialect';

const VERSION = manifest.dependencies['@electric-sql/pglite'];
const FILE = join(import.meta.dirname, `../../../node_modules/.cache/pglite-${VERSION}-small.tar`);

/** A database with no tables, kept between runs: setting one up is most of a backend's start. */
async function blankImage() {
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
  return new Blob([await readFile(FILE)]);
}

/** Engines that earlier tests have finished with. Emptying one is much quicker than starting one. */
const idle = new Map<SessionPool, NodeJS.Timeout>();
/** An open engine keeps its process alive, so one that nobody takes is closed. */
const IDLE_MS = 5000;

function keep(engine: SessionPool) {
  const close = () => idle.delete(engine) && engine.end();
  idle.set(engine, setTimeout(close, IDLE_MS));
}

async function take(): Promise<SessionPool> {
  const [engine] = idle.keys();
  if (!engine) return openPgliteInMemory(await blankImage());
  clearTimeout(idle.get(engine));
  idle.delete(engine);
  return engine;
}

/** A database in memory with no tables, which no other test has while this one does. */
export function blankDatabase(): SessionPool {
  let taken: Promise<SessionPool> | undefined;
  return {
    connect: async () => (await (taken ??= take())).connect(),
    async end() {
      const engine = await taken;
      if (!engine) return;
      const { query, release } = await engine.connect();
      for (const sql of ['discard all', 'drop schema public cascade', 'create schema public'])
        await query(sql, []);
      release();
      keep(engine);
    },
  };
}

/** Puts a blank database in a data folder that has none yet. */
export async function seedDataFolder(folder: string) {
  const dataDir = join(folder, 'database/pg');
  if (existsSync(dataDir)) return;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await (await PGlite.create({ dataDir, loadDataDir: await blankImage() })).close();
}
