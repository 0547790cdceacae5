import type { ImageryLayer, ImageryReply } from '@preflight/core/api';
import { tileBox, unproject, unwrapLongitude, type Point, type Tile } from '@preflight/core/geo';
import { statusOf } from '../../briefing/status';
import { HttpError } from '../../http';
import { Mirror, type MirrorContext } from '../../sources/mirror';
import { fetchUpstream, MEGABYTE, unreadable, UPSTREAM_TIMEOUT_MS } from '../../sources/upstream';
import { promiseCache } from '../promiseCache';
import { routeSettings } from '../settings';
import {
  frameSource,
  IMAGERY_SERVICE,
  isStale,
  OLD_PICTURES,
  WMS_LAYERS,
  type Extent,
} from './frames';

const TILES_KEPT = 1000;
const WORLD_METRES = 2 * Math.PI * 6_378_137;
const PNG_START = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_END = Buffer.from('49454e44ae426082', 'hex');

async function fetchTile(url: string, name: string, frameAt: string, tile: Tile) {
  const { left, top, right, bottom } = tileBox(tile);
  const corners = [left - 0.5, 0.5 - bottom, right - 0.5, 0.5 - top];
  const query = new URLSearchParams({
    SERVICE: 'WMS',
    VERSION: '1.3.0',
    REQUEST: 'GetMap',
    LAYERS: name,
    STYLES: '',
    CRS: 'EPSG:3857',
    BBOX: corners.map((corner) => (corner * WORLD_METRES).toFixed(2)).join(),
    WIDTH: '256',
    HEIGHT: '256',
    FORMAT: 'image/png',
    TRANSPARENT: 'true',
    TIME: frameAt,
  });
  const image = await fetchUpstream(`${url}?${query}`, {
    service: IMAGERY_SERVICE,
    timeoutMs: UPSTREAM_TIMEOUT_MS,
    maxBytes: MEGABYTE,
  });
  // The service reports errors as XML with a 200.
  if (!image.subarray(0, 8).equals(PNG_START) || !image.subarray(-8).equals(PNG_END)) {
    throw unreadable(IMAGERY_SERVICE);
  }
  return image;
}

/** Whether the box between two corners touches the extent, which may cross 180°. */
function touches(extent: Extent, northWest: Point, southEast = northWest): boolean {
  const { west = -180, east = 180, south = -90, north = 90 } = extent;
  const halfWidth = (east - west + (east < west ? 360 : 0)) / 2;
  const middle = (northWest.lon + southEast.lon) / 2;
  const apart = Math.abs(unwrapLongitude(middle, west + halfWidth) - (west + halfWidth));
  const inLongitude = apart <= halfWidth + southEast.lon - middle;
  return inLongitude && northWest.lat >= south && southEast.lat <= north;
}

const noCoverage = (layer: ImageryLayer) =>
  `No coverage: NOAA's ${layer} picture does not reach all of this route.`;

export function createImagery(context: MirrorContext) {
  const { IMAGERY_URL } = routeSettings(context.env);
  const copyOf = (layer: ImageryLayer) => new Mirror(frameSource(IMAGERY_URL, layer), context);
  const copies = { radar: copyOf('radar'), satellite: copyOf('satellite') };
  const tiles = promiseCache<Buffer>(TILES_KEPT);

  async function regionsOf(layer: ImageryLayer) {
    await copies[layer].sharedTick();
    return WMS_LAYERS[layer].names.flatMap((name) => copies[layer].entries.get(name));
  }

  return {
    /** Of the first region that holds the whole route. */
    async newestFrame(layer: ImageryLayer, route: Point[] = []): Promise<ImageryReply> {
      const region = (await regionsOf(layer)).find(({ extent }) =>
        route.every((point) => touches(extent, point))
      );
      const gap = !region
        ? noCoverage(layer)
        : isStale(region, context.clock())
          ? OLD_PICTURES
          : undefined;
      return {
        data: region ? { frameAt: region.frames[0]!, region: region.name } : null,
        status: statusOf('imagery', copies[layer].status(), gap),
      };
    },

    async tile(layer: ImageryLayer, frameAt: string, tile: Tile, regionName?: string) {
      const region = (await regionsOf(layer)).find(({ name }) => name === (regionName ?? name));
      if (!region?.frames.includes(frameAt)) {
        throw new HttpError(404, 'not_found', 'That frame is no longer kept.');
      }
      // A caller that names the region has had its route checked, and may draw past the edge.
      const { left, top, right, bottom } = tileBox(tile);
      const corners = [unproject({ x: left, y: top }), unproject({ x: right, y: bottom })] as const;
      if (!regionName && !touches(region.extent, ...corners)) {
        throw new HttpError(404, 'no_coverage', noCoverage(layer));
      }
      const key = [region.name, frameAt, tile.z, tile.x, tile.y].join('/');
      const url = IMAGERY_URL + WMS_LAYERS[layer].path;
      return tiles(key, () => fetchTile(url, region.name, frameAt, tile));
    },

    mirrors: Object.values(copies),
  };
}
