import { toDegrees, toRadians, unwrapLongitude, type Point } from './point';

// Web Mercator, with the world one unit wide and high from its north-west corner.

interface MapPoint {
  x: number;
  y: number;
}

export interface MapBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `x` may lie past either end of the world; `wrapTile` brings it back. */
export interface Tile extends MapPoint {
  z: number;
}

export const MAX_TILE_ZOOM = 9;
const EDGE_LATITUDE = 85.05;

/** With its longitude taken on the side of `nearLon`, so that a line does not jump at 180°. */
export function project({ lat, lon }: Point, nearLon: number): MapPoint {
  const onMap = Math.max(-EDGE_LATITUDE, Math.min(EDGE_LATITUDE, lat));
  return {
    x: unwrapLongitude(lon, nearLon) / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(toRadians(onMap))) / (2 * Math.PI),
  };
}

export const unproject = ({ x, y }: MapPoint): Point => ({
  lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
  lon: (x - 0.5) * 360,
});

/** The box around some points, with a margin, widened or heightened to `aspect` (width ÷ height). */
export function boxAround(points: MapPoint[], aspect: number): MapBox {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const width = 1.35 * Math.max(right - left, (bottom - top) * aspect, 0.5 / 360);
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  return {
    left: x - width / 2,
    right: x + width / 2,
    top: y - width / aspect / 2,
    bottom: y + width / aspect / 2,
  };
}

/** The tiles that cover a box: four across at most. */
export function tilesOver({ left, top, right, bottom }: MapBox): Tile[] {
  const fitting = Math.floor(Math.log2(3 / Math.max(right - left, bottom - top)));
  const z = Math.max(2, Math.min(MAX_TILE_ZOOM, fitting));
  const count = 2 ** z;
  const tiles: Tile[] = [];
  for (let y = Math.max(0, Math.floor(top * count)); y < Math.min(1, bottom) * count; y++) {
    for (let x = Math.floor(left * count); x < right * count; x++) tiles.push({ z, x, y });
  }
  return tiles;
}

export const wrapTile = ({ z, x, y }: Tile): Tile => ({ z, x: (x + 2 ** z) % 2 ** z, y });

export const tileBox = ({ z, x, y }: Tile): MapBox => ({
  left: x / 2 ** z,
  top: y / 2 ** z,
  right: (x + 1) / 2 ** z,
  bottom: (y + 1) / 2 ** z,
});
