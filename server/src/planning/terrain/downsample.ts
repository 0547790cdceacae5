import type { Grid } from './grid';
import { CELLS_PER_DEGREE, type Square } from './square';

/** GMTED's cells are half an arc second off the whole degrees: a sixtieth of a cell. */
const SLACK = 0.02;
/** Below any land: one of the codes that files use for a void. */
const LOWEST_LAND_METRES = -450;

/** Along one axis, the file's cells under each cell of the square that the file covers whole. */
function runsOf(offsetDeg: number, cellDeg: number, count: number) {
  const runs: { cell: number; first: number; end: number }[] = [];
  for (let cell = 0; cell < CELLS_PER_DEGREE; cell++) {
    const first = Math.floor((offsetDeg + (cell + SLACK) / CELLS_PER_DEGREE) / cellDeg);
    const end = Math.ceil((offsetDeg + (cell + 1 - SLACK) / CELLS_PER_DEGREE) / cellDeg);
    if (first >= 0 && end <= count) runs.push({ cell, first, end });
  }
  return runs;
}

/** Adds a file's lowest and highest ground to a square. A cell with a void in it gains nothing. */
export async function poolInto(square: Square, south: number, west: number, grid: Grid) {
  const across = runsOf(west - grid.west, grid.cellWidthDeg, grid.columns);
  const down =
    across.length > 0 ? runsOf(grid.north - (south + 1), grid.cellHeightDeg, grid.rows) : [];
  if (down.length === 0) return;
  const [left, right] = [across[0]!.first, across.at(-1)!.end];
  const top = down[0]!.first;
  const heights = await grid.read([left, top, right, down.at(-1)!.end]);

  for (const rows of down) {
    for (const columns of across) {
      let [lowest, highest] = [Infinity, -Infinity];
      for (let row = rows.first; row < rows.end; row++) {
        for (let column = columns.first; column < columns.end; column++) {
          const height = heights[(row - top) * (right - left) + column - left]!;
          lowest = Math.min(lowest, height === grid.noData ? NaN : height);
          highest = Math.max(highest, height);
        }
      }
      if (!(lowest >= LOWEST_LAND_METRES)) continue;
      const at = rows.cell * CELLS_PER_DEGREE + columns.cell;
      if (!(square.lowest[at]! <= lowest)) square.lowest[at] = lowest;
      if (!(square.highest[at]! >= highest)) square.highest[at] = highest;
    }
  }
}
