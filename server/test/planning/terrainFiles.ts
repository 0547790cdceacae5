import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeArrayBuffer } from 'geotiff';

export const newFolder = () => mkdtemp(join(tmpdir(), 'preflight-terrain-'));

/** An .hgt square. `metres` is given the degrees north and east of its south-west corner. */
export function hgt(metres: (north: number, east: number) => number, side = 241): Buffer {
  const bytes = Buffer.alloc(2 * side * side);
  for (let at = 0; at < side * side; at++) {
    const [row, column] = [Math.floor(at / side), at % side];
    bytes.writeInt16BE(metres(1 - row / (side - 1), column / (side - 1)), 2 * at);
  }
  return bytes;
}

/** A level GeoTIFF, two degrees square, half an arc second off the whole degrees as GMTED is. */
export function geoTiff(south: number, west: number, metres: number, cellsPerDegree = 120): Buffer {
  const side = 2 * cellsPerDegree;
  const shift = 0.5 / 3600;
  return Buffer.from(
    writeArrayBuffer(new Uint16Array(side * side).fill(metres), {
      width: side,
      height: side,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [1 / cellsPerDegree, 1 / cellsPerDegree, 0],
      ModelTiepoint: [0, 0, 0, west - shift, south + 2 - shift, 0],
    })
  );
}
