import type { TerrainReply } from '@preflight/core/api';
import { distanceNm, pointAlong, toRadians, type Leg, type Point } from '@preflight/core/geo';
import { CORRIDOR_NM } from '@preflight/core/planning';
import { METRES_PER_FOOT } from '@preflight/core/units';
import { CELLS_PER_DEGREE, type Square, type SquareReader } from './square';

type Ground = TerrainReply['data'][number][number];

const CELL_NM = 60 / CELLS_PER_DEGREE;
const POLAR_LATITUDE = 88;

const wrapped = (west: number) => ((west + 540) % 360) - 180;

function widen(range: Record<keyof Square, number>, square: Square, from: number, to: number) {
  let { lowest, highest } = range;
  for (let at = from; at < to; at++) {
    lowest = Math.min(lowest, square.lowest[at]!);
    highest = Math.max(highest, square.highest[at]!);
  }
  range.lowest = lowest;
  range.highest = highest;
}

/** The lowest and highest of all the cells that a circle touches. Null if any has no data. */
async function groundAround(centre: Point, radiusNm: number, read: SquareReader): Promise<Ground> {
  if (Math.abs(centre.lat) > POLAR_LATITUDE) return null;
  // Rows count north from the equator, and columns east from Greenwich.
  const [y, x] = [centre.lat * CELLS_PER_DEGREE, centre.lon * CELLS_PER_DEGREE];
  const reach = radiusNm / CELL_NM;
  const columnsPerRow = 1 / Math.cos(toRadians(centre.lat));
  const range = { lowest: Infinity, highest: -Infinity };
  let held: { south: number; west: number; square: Square } | undefined;

  for (let row = Math.floor(y - reach); row <= y + reach; row++) {
    const rowsOff = Math.max(0, row - y, y - row - 1);
    const halfWidth = Math.sqrt(Math.max(0, reach ** 2 - rowsOff ** 2)) * columnsPerRow;
    const south = Math.floor(row / CELLS_PER_DEGREE);
    const rowStart = ((south + 1) * CELLS_PER_DEGREE - 1 - row) * CELLS_PER_DEGREE;
    const last = Math.floor(x + halfWidth);
    // A square at a time, as a row seldom leaves one.
    for (let column = Math.floor(x - halfWidth); column <= last;) {
      const west = Math.floor(column / CELLS_PER_DEGREE);
      if (held?.south !== south || held.west !== west) {
        held = { south, west, square: await read(south, wrapped(west)) };
      }
      const next = Math.min(last + 1, (west + 1) * CELLS_PER_DEGREE);
      const origin = rowStart - west * CELLS_PER_DEGREE;
      widen(range, held.square, origin + column, origin + next);
      column = next;
    }
  }
  const { lowest, highest } = range;
  if (Number.isNaN(highest)) return null;
  return [Math.floor(lowest / METRES_PER_FOOT), Math.ceil(highest / METRES_PER_FOOT)];
}

/** The ground in the corridor of a leg, in equal steps of at most `stepNm`. */
export async function groundAlong(leg: Leg, stepNm: number, read: SquareReader): Promise<Ground[]> {
  const lengthNm = distanceNm(leg.from, leg.to);
  const steps = Math.max(1, Math.ceil(lengthNm / stepNm));
  // Wide enough to hold the corners of a step's corridor.
  const radiusNm = Math.hypot(CORRIDOR_NM, lengthNm / steps / 2);
  const ground: Ground[] = [];
  for (let step = 0; step < steps; step++) {
    ground.push(await groundAround(pointAlong(leg, (step + 0.5) / steps), radiusNm, read));
  }
  return ground;
}
