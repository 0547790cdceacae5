import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MINUTE } from '@preflight/core/time';
import { messageOf } from '../../errors';
import { MEGABYTE, streamUpstream } from '../../sources/upstream';
import { isTerrainFile, openGrid } from './grid';

/** A file to bring in, and how to write it. */
interface Incoming {
  name: string;
  writeTo(path: string): Promise<void>;
}

/** GMTED2010 tiles span 20° by 30° and are named by their south-west corner. */
export const US_TILES = [
  ...['10N120W', '10N090W', '30N150W', '30N120W', '30N090W'],
  ...['50N150E', '50N180W', '50N150W', '70N180W', '70N150W'],
  ...['10N180W', '10N120E'],
];
const TILE_NAME = /^[1357]0[NS](?:0[0369]|1[258])0[EW]$/;

export function downloadOf(tile: string, baseUrl: string): Incoming {
  if (!TILE_NAME.test(tile)) {
    throw new Error(`"${tile}" is not a GMTED2010 tile. They are named like 30N120W or 50N000E.`);
  }
  const name = `${tile}_20101117_gmted_max300.tif`;
  const url = `${baseUrl}/300darcsec/max/${tile.slice(6)}${tile.slice(3, 6)}/${name}`;
  const limits = { service: 'The USGS', timeoutMs: 15 * MINUTE, maxBytes: 100 * MEGABYTE };
  return {
    name,
    writeTo: (path) => pipeline(streamUpstream(url, limits), createWriteStream(path)),
  };
}

export async function copiesFrom(folder: string): Promise<Incoming[]> {
  const paths = (await readdir(folder, { recursive: true })).filter(isTerrainFile).sort();
  if (paths.length === 0) throw new Error(`${folder} holds no .tif or .hgt files.`);
  return paths.map((path) => ({
    name: basename(path),
    writeTo: (target) => copyFile(join(folder, path), target),
  }));
}

/** Puts a file in place only once it is whole and fit for use. */
async function installFile({ name, writeTo }: Incoming, folder: string): Promise<void> {
  const scratch = await mkdtemp(join(folder, '.incoming-'));
  try {
    const path = join(scratch, name);
    await writeTo(path);
    const grid = await openGrid(path);
    await grid.read([0, grid.rows - 1, grid.columns, grid.rows]);
    await rename(path, join(folder, name));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** Reports each file as it is done, goes on past a bad one, and gives the number that failed. */
export async function installTerrain(
  files: Incoming[],
  folder: string,
  report: (line: string) => void
): Promise<number> {
  await mkdir(folder, { recursive: true });
  const present = new Set(await readdir(folder));
  let failed = 0;
  for (const [index, file] of files.entries()) {
    const outcome = present.has(file.name)
      ? 'already there'
      : await installFile(file, folder).then(
          () => 'added',
          (error: unknown) => {
            failed++;
            return `not added: ${messageOf(error)}`;
          }
        );
    report(`[${index + 1}/${files.length}] ${file.name} ${outcome}`);
  }
  return failed;
}
