import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { messageOf } from '../../errors';
import type { MirrorContext } from '../../sources/mirror';
import { isTerrainFile, openGrid, type Grid } from './grid';
import { poolInto } from './downsample';
import { emptySquare, type SquareReader } from './square';

export interface TerrainData {
  /** Changes when the data does. */
  version: string;
  readSquare: SquareReader;
}

/** The files in a folder, opened again whenever one is added or removed. Undefined with none. */
export function watchFolder(folder: string, log: MirrorContext['log']) {
  const leaveOut = (name: string) => (error: unknown) => {
    log.warn({ source: 'terrain' }, `The terrain file ${name} is not used: ${messageOf(error)}`);
    return [];
  };

  async function open(version: string): Promise<TerrainData | undefined> {
    const grids: Grid[] = [];
    for (const name of (await readdir(folder).catch(leaveOut(folder))).filter(isTerrainFile)) {
      grids.push(...(await openGrid(join(folder, name)).then((grid) => [grid], leaveOut(name))));
    }
    if (grids.length === 0) return undefined;
    return {
      version,
      async readSquare(south, west) {
        const square = emptySquare();
        for (const grid of grids) await poolInto(square, south, west, grid);
        return square;
      },
    };
  }

  let opened: { version: string; data: Promise<TerrainData | undefined> } | undefined;
  return async (): Promise<TerrainData | undefined> => {
    const version = await stat(folder).then(
      ({ mtimeMs }) => String(mtimeMs),
      () => undefined
    );
    if (version === undefined) return undefined;
    if (opened?.version !== version) opened = { version, data: open(version) };
    return opened.data;
  };
}
