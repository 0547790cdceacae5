import type { ImageryLayer } from '@preflight/core/api';
import { fromIso, MINUTE, toIso } from '@preflight/core/time';
import type { Source } from '../../sources/mirror';
import {
  streamUpstream,
  unreadable,
  UPSTREAM_TIMEOUT_MS,
  UpstreamError,
} from '../../sources/upstream';
import { readXml } from '../../sources/xmlRecords';

export const IMAGERY_SERVICE = "NOAA's map service";
export const FRAMES = 'frames';
/** The newest, and those that a map may still be showing. */
const FRAMES_KEPT = 6;
/** Frames come every 2 to 5 minutes. */
const STALE_AFTER = 45 * MINUTE;

export const WMS_LAYERS: Record<ImageryLayer, { path: string; name: string }> = {
  radar: { path: '/geoserver/weather_radar/wms', name: 'base_reflectivity_mosaic' },
  satellite: { path: '/geoserver/satellite/wms', name: 'goes_longwave_imagery' },
};

/** The times that a layer lists, newest first. Any other time would quietly give another frame. */
export const frameSource = (baseUrl: string, layer: ImageryLayer): Source<string> => ({
  name: `imagery-${layer}`,
  service: IMAGERY_SERVICE,
  intervalMs: 2 * MINUTE,
  retryMs: MINUTE / 2,
  maxAgeMs: 15 * MINUTE,
  wanted: (asked) => asked,

  async poll({ now, signal, saveAll }) {
    const { path, name } = WMS_LAYERS[layer];
    const url = `${baseUrl}${path}?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetCapabilities`;
    let [inLayer, isTime, times] = [false, false, ''];
    await readXml(
      streamUpstream(url, { signal, service: IMAGERY_SERVICE, timeoutMs: UPSTREAM_TIMEOUT_MS }),
      IMAGERY_SERVICE,
      {
        open: (tag, attributes) =>
          void (isTime = tag === 'Dimension' && attributes.name === 'time'),
        close(tag, text, parent) {
          if (tag === 'Name' && parent === 'Layer') inLayer = text.split(':').pop() === name;
          if (tag === 'Dimension' && isTime && inLayer) times = text;
        },
      }
    );
    const frames = times
      .split(',')
      .map((time) => fromIso(time.trim()))
      .filter(Number.isFinite)
      .sort((a, b) => b - a)
      .slice(0, FRAMES_KEPT)
      .map(toIso);
    if (frames.length === 0) throw unreadable(IMAGERY_SERVICE);
    await saveAll([[FRAMES, frames]]);
    if (now - fromIso(frames[0]!) > STALE_AFTER) {
      throw new UpstreamError(`${IMAGERY_SERVICE} is sending old pictures.`);
    }
  },
});
