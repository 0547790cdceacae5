import type { ImageryLayer, ImageryReply } from '@preflight/core/api';
import { tileBox, type Tile } from '@preflight/core/geo';
import { Mirror, type MirrorContext } from '../../sources/mirror';
import { fetchUpstream, MEGABYTE, unreadable, UPSTREAM_TIMEOUT_MS } from '../../sources/upstream';
import { promiseCache } from '../promiseCache';
import { routeSettings } from '../settings';
import { FRAMES, frameSource, IMAGERY_SERVICE, WMS_LAYERS } from './frames';

const TILES_KEPT = 1000;
const WORLD_METRES = 2 * Math.PI * 6_378_137;
const PNG_START = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_END = Buffer.from('49454e44ae426082', 'hex');

async function fetchTile(baseUrl: string, layer: ImageryLayer, frameAt: string, tile: Tile) {
  const { left, top, right, bottom } = tileBox(tile);
  const corners = [left - 0.5, 0.5 - bottom, right - 0.5, 0.5 - top];
  const query = new URLSearchParams({
    SERVICE: 'WMS',
    VERSION: '1.3.0',
    REQUEST: 'GetMap',
    LAYERS: WMS_LAYERS[layer].name,
    STYLES: '',
    CRS: 'EPSG:3857',
    BBOX: corners.map((corner) => (corner * WORLD_METRES).toFixed(2)).join(),
    WIDTH: '256',
    HEIGHT: '256',
    FORMAT: 'image/png',
    TRANSPARENT: 'true',
    TIME: frameAt,
  });
  const image = await fetchUpstream(`${baseUrl}${WMS_LAYERS[layer].path}?${query}`, {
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

export function createImagery(context: MirrorContext) {
  const { IMAGERY_URL } = routeSettings(context.env);
  const copyOf = (layer: ImageryLayer) => new Mirror(frameSource(IMAGERY_URL, layer), context);
  const copies = { radar: copyOf('radar'), satellite: copyOf('satellite') };
  const tiles = promiseCache<Buffer>(TILES_KEPT);

  return {
    async newestFrame(layer: ImageryLayer): Promise<ImageryReply> {
      const mirror = copies[layer];
      await mirror.sharedTick();
      const [frameAt] = mirror.entries.get(FRAMES);
      return {
        data: frameAt ? { frameAt } : null,
        status: { source: 'imagery', ...mirror.status() },
      };
    },

    /** Undefined for a frame that is not listed. */
    async tile(layer: ImageryLayer, frameAt: string, tile: Tile): Promise<Buffer | undefined> {
      await copies[layer].sharedTick();
      if (!copies[layer].entries.holds(FRAMES, frameAt)) return undefined;
      const key = [layer, frameAt, tile.z, tile.x, tile.y].join('/');
      return tiles(key, () => fetchTile(IMAGERY_URL, layer, frameAt, tile));
    },

    mirrors: Object.values(copies),
  };
}
