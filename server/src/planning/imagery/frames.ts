import type { ImageryLayer } from '@preflight/core/api';
import { fromIso, MINUTE, toIso, type Instant } from '@preflight/core/time';
import type { Source } from '../../sources/mirror';
import {
  streamUpstream,
  unreadable,
  UPSTREAM_TIMEOUT_MS,
  UpstreamError,
} from '../../sources/upstream';
import { readXml } from '../../sources/xmlRecords';

export const IMAGERY_SERVICE = "NOAA's map service";
export const OLD_PICTURES = `${IMAGERY_SERVICE} is sending old pictures.`;
/** The newest, and those that a map may still be showing. */
const FRAMES_KEPT = 6;
/** Frames come every 2 to 5 minutes. */
const STALE_AFTER = 45 * MINUTE;

const MOSAIC = 'base_reflectivity_mosaic';
const RADAR_REGIONS = ['conus', 'alaska', 'hawaii', 'caribbean', 'guam'];

/** The service's own layers, in order of choice. The radar's group has times only if it is not split. */
export const WMS_LAYERS: Record<ImageryLayer, { path: string; names: string[] }> = {
  radar: {
    path: '/geoserver/weather_radar/wms',
    names: [...RADAR_REGIONS.map((region) => `${region}_${MOSAIC}`), MOSAIC],
  },
  satellite: { path: '/geoserver/satellite/wms', names: ['goes_longwave_imagery'] },
};

export type Extent = Partial<Record<'west' | 'east' | 'south' | 'north', number>>;

/** One of the service's layers. */
export interface Region {
  name: string;
  /** Newest first. Any other time would quietly give another frame. */
  frames: string[];
  /** Beyond it, tiles are blank. */
  extent: Extent;
}

export const isStale = ({ frames: [newest = ''] }: Region, now: Instant) =>
  Math.abs(now - fromIso(newest)) > STALE_AFTER;

const framesIn = (times: string) =>
  times
    .split(',')
    .map((time) => fromIso(time.trim()))
    .filter(Number.isFinite)
    .sort((a, b) => b - a)
    .slice(0, FRAMES_KEPT)
    .map(toIso);

/** A layer has the times and extent of the nearest one around it, unless it gives its own. */
async function readRegions(url: string, signal: AbortSignal): Promise<Region[]> {
  const regions: Region[] = [];
  const open: Region[] = [];
  let isTime = false;
  const body = streamUpstream(url, {
    signal,
    service: IMAGERY_SERVICE,
    timeoutMs: UPSTREAM_TIMEOUT_MS,
  });
  await readXml(body, IMAGERY_SERVICE, {
    open(tag, attributes) {
      isTime = tag === 'Dimension' && attributes.name === 'time';
      if (tag === 'Layer') open.push({ frames: [], extent: {}, ...open.at(-1), name: '' });
    },
    close(tag, text, parent) {
      const layer = open.at(-1);
      if (!layer) return;
      const side = /^(west|east|south|north)Bound/.exec(tag)?.[1];
      if (side) layer.extent = { ...layer.extent, [side]: Number(text) };
      if (tag === 'Name' && parent === 'Layer') layer.name = text.trim().replace(/^.*:/, '');
      if (tag === 'Dimension' && isTime) layer.frames = framesIn(text);
      if (tag === 'Layer') regions.push(open.pop()!);
    },
  });
  return regions;
}

export const frameSource = (baseUrl: string, layer: ImageryLayer): Source<Region> => ({
  name: `imagery-${layer}`,
  service: IMAGERY_SERVICE,
  intervalMs: 2 * MINUTE,
  retryMs: MINUTE / 2,
  maxAgeMs: 15 * MINUTE,
  wanted: (asked) => asked,
  issuedAt: ({ frames: [newest = ''] }) => fromIso(newest),

  async poll({ now, signal, saveAll }) {
    const { path, names } = WMS_LAYERS[layer];
    const url = `${baseUrl}${path}?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetCapabilities`;
    const regions = (await readRegions(url, signal)).filter(
      ({ name, frames }) => names.includes(name) && frames.length > 0
    );
    if (regions.length === 0) throw unreadable(IMAGERY_SERVICE);
    await saveAll(regions.map((region) => [region.name, [region]]));
    if (regions.every((region) => isStale(region, now))) throw new UpstreamError(OLD_PICTURES);
  },
});
