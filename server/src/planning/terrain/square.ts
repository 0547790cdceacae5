/** Terrain is worked on in cells of 30 arc seconds, whatever the files hold. */
export const CELLS_PER_DEGREE = 120;

/** One degree square, in metres, row by row from the north-west. NaN where there is no data. */
export interface Square {
  lowest: Float32Array;
  highest: Float32Array;
}

/** By the square's south-west corner. */
export type SquareReader = (south: number, west: number) => Promise<Square>;

export const emptySquare = (): Square => ({
  lowest: new Float32Array(CELLS_PER_DEGREE ** 2).fill(NaN),
  highest: new Float32Array(CELLS_PER_DEGREE ** 2).fill(NaN),
});
