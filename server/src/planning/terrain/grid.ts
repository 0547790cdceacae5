import { readFile, stat } from 'node:fs/promises';
import { endianness } from 'node:os';
import { basename } from 'node:path';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import { CELLS_PER_DEGREE } from './square';

/** An elevation file, in metres on a latitude and longitude grid. */
export interface Grid {
  /** The outer edges of the north-west cell. */
  west: number;
  north: number;
  cellWidthDeg: number;
  cellHeightDeg: number;
  columns: number;
  rows: number;
  noData?: number;
  /** Columns and rows: the first is in, the last is not. */
  read(
    window: [left: number, top: number, right: number, bottom: number]
  ): Promise<ArrayLike<number>>;
}

export const isTerrainFile = (name: string): boolean => /\.(?:tiff?|hgt)$/i.test(name);

const HGT_NAME = /^([NS])(\d\d)([EW])(\d{3})\b/i;
const GEOGRAPHIC = 2;
const PIXEL_IS_POINT = 2;

async function openHgt(path: string): Promise<Grid> {
  const [, northSouth = '', lat, eastWest = '', lon] = HGT_NAME.exec(basename(path)) ?? [];
  if (!lat) throw new Error('its name does not give its corner, as in N37W106.hgt');
  const side = Math.sqrt((await stat(path)).size / 2);
  if (!Number.isInteger(side) || side < 2) throw new Error('it is not a whole square of heights');
  const cellDeg = 1 / (side - 1);
  return {
    west: Number(lon) * (/w/i.test(eastWest) ? -1 : 1) - cellDeg / 2,
    north: Number(lat) * (/s/i.test(northSouth) ? -1 : 1) + 1 + cellDeg / 2,
    cellWidthDeg: cellDeg,
    cellHeightDeg: cellDeg,
    columns: side,
    rows: side,
    async read([left, top, right, bottom]) {
      const file = await readFile(path);
      const rows = Array.from({ length: bottom - top }, (_, row) =>
        file.subarray(2 * ((top + row) * side + left), 2 * ((top + row) * side + right))
      );
      const bytes = Buffer.concat(rows);
      if (endianness() === 'LE') bytes.swap16();
      return new Int16Array(new Uint8Array(bytes).buffer);
    },
  };
}

async function withImage<Result>(path: string, use: (image: GeoTIFFImage) => Promise<Result>) {
  const tiff = await fromFile(path);
  try {
    return await use(await tiff.getImage());
  } finally {
    await tiff.close();
  }
}

/** The library reads the missing part of a cut-off file as zeros, which would pass for the sea. */
async function isWhole({ fileDirectory, isTiled }: GeoTIFFImage, fileBytes: number) {
  const starts = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  return Array.from(starts ?? [NaN]).every(
    (start, block) => Number(start) + Number(lengths?.[block]) <= fileBytes
  );
}

const openGeoTiff = (path: string): Promise<Grid> =>
  withImage(path, async (image) => {
    const keys = image.getGeoKeys();
    const [x = NaN, y = NaN] = image.getOrigin();
    const [cellWidthDeg = NaN, step = NaN] = image.getResolution();
    if (keys?.GTModelTypeGeoKey !== GEOGRAPHIC || !(cellWidthDeg > 0 && step < 0)) {
      throw new Error('it is not a north-up grid of latitude and longitude');
    }
    if (!(await isWhole(image, (await stat(path)).size))) throw new Error('it is cut short');
    const toEdge = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
    return {
      west: x - toEdge * cellWidthDeg,
      north: y - toEdge * step,
      cellWidthDeg,
      cellHeightDeg: -step,
      columns: image.getWidth(),
      rows: image.getHeight(),
      noData: image.getGDALNoData() ?? undefined,
      read: (window) =>
        withImage(path, (again) => again.readRasters({ window, samples: [0], interleave: true })),
    };
  });

/** Throws, saying why, for a file that cannot be trusted to show peaks. */
export async function openGrid(path: string): Promise<Grid> {
  if (/gmted_(?!max)/i.test(basename(path))) throw new Error('only the "max" product shows peaks');
  const grid = await (/\.hgt$/i.test(path) ? openHgt(path) : openGeoTiff(path));
  if (grid.cellHeightDeg * CELLS_PER_DEGREE > 1.01) {
    throw new Error('its cells are wider than 30 arc seconds, which hides peaks');
  }
  return grid;
}
