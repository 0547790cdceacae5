import { METRES_PER_FOOT } from '@preflight/core/units';
import { directory } from '../../directory';
import type { TerrainData } from './folder';
import { CELLS_PER_DEGREE } from './square';

/** The mean elevation of the airports around a place, in metres. */
function groundAround(lat: number, lon: number): number {
  const near = directory.within({ lat, lon }, 60).slice(0, 6);
  const totalFt = near.reduce((sum, { airport }) => sum + airport.elevationFt, 0);
  return (totalFt / Math.max(1, near.length)) * METRES_PER_FOOT;
}

/** For the demo only: invented hills, on ground that roughly suits the airports. */
export const madeUpTerrain: TerrainData = {
  version: 'made-up',
  async readSquare(south, west) {
    const [northEdge, southEdge] = [south + 1, south].map((lat) => {
      const [left, right] = [groundAround(lat, west), groundAround(lat, west + 1)];
      return (east: number) => left + east * (right - left);
    });
    const heights = Float32Array.from({ length: CELLS_PER_DEGREE ** 2 }, (_, at) => {
      const down = Math.floor(at / CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
      const east = (at % CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
      const [lat, lon] = [south + 1 - down, west + east];
      const hills =
        (Math.sin(3 * lon + lat) * Math.sin(5 * lat)) ** 2 + Math.sin(17 * lat + 23 * lon) / 12;
      return (northEdge!(east) * (1 - down) + southEdge!(east) * down) * (1 + hills / 5);
    });
    return { lowest: heights, highest: heights };
  },
};
