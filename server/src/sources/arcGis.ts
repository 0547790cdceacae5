import { MINUTE } from '@preflight/core/time';
import { z } from 'zod';
import { fetchUpstream, MEGABYTE, parseJson, UpstreamError } from './upstream';

/** The FAA has some 1,500 special-use areas, and a few thousand games in a year. */
const MAX_FEATURES = 20_000;
const MAX_PAGES = 100;
// Outlines are simplified to about 50 m, which makes the reply a fraction of the size.
const QUERY =
  'where=1%3D1&outFields=*&outSR=4326&f=geojson&orderByFields=OBJECTID&geometryPrecision=5&maxAllowableOffset=0.0005';

const hasMore = z.object({ exceededTransferLimit: z.boolean().optional() });
const pageSchema = z.union([
  z.object({ error: z.looseObject({}) }),
  hasMore.extend({ features: z.array(z.unknown()), properties: hasMore.nullish() }),
]);

/** Every GeoJSON feature of one of the FAA's ArcGIS layers, page by page. */
export async function readLayer(
  baseUrl: string,
  layer: string,
  { service, signal }: { service: string; signal: AbortSignal }
): Promise<unknown[]> {
  const url = `${baseUrl}/arcgis/rest/services/${layer}/FeatureServer/0/query?${QUERY}`;
  const request = { service, signal, timeoutMs: 2 * MINUTE, maxBytes: 64 * MEGABYTE };
  let features: unknown[] = [];
  for (let pages = 0; pages < MAX_PAGES && features.length <= MAX_FEATURES; pages++) {
    const body = await fetchUpstream(`${url}&resultOffset=${features.length}`, request);
    const page = parseJson(body, pageSchema, service);
    if ('error' in page) throw new UpstreamError(`${service} reported an error.`);
    features = features.concat(page.features);
    if (!page.exceededTransferLimit && !page.properties?.exceededTransferLimit) return features;
    if (page.features.length === 0) break;
  }
  throw new UpstreamError(`${service} sent a list with no end.`);
}
