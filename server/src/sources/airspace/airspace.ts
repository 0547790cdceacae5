import { DAY, MINUTE, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { baseUrlSchema, readSettings } from '../../settings';
import { isMassLoss, MASS_LOSS_STAY, type MirrorContext, type Source } from '../mirror';
import { fetchUpstream, MEGABYTE, parseJson, UpstreamError } from '../upstream';
import { areasOf, type PublishedArea } from './features';

const SERVICE = "The FAA's airspace service";
const CHART_CYCLE = 28 * DAY;
/** The FAA has some 1,500 features. */
const MAX_FEATURES = 20_000;
const MAX_PAGES = 100;
// Outlines are simplified to about 50 m, which makes the reply a fraction of the size.
const QUERY =
  'where=1%3D1&outFields=*&outSR=4326&f=geojson&orderByFields=OBJECTID&geometryPrecision=5&maxAllowableOffset=0.0005';

const settingsSchema = z.object({
  AIRSPACE_URL: baseUrlSchema.default('https://services6.arcgis.com/ssFJjBXIUyZDrSYZ'),
});

const hasMore = z.object({ exceededTransferLimit: z.boolean().optional() });
const pageSchema = z.union([
  z.object({ error: z.looseObject({}) }),
  hasMore.extend({ features: z.array(z.unknown()), properties: hasMore.nullish() }),
]);

async function readFeatures(baseUrl: string, signal: AbortSignal): Promise<unknown[]> {
  const url = `${baseUrl}/arcgis/rest/services/Special_Use_Airspace/FeatureServer/0/query?${QUERY}`;
  const request = { service: SERVICE, signal, timeoutMs: 2 * MINUTE, maxBytes: 64 * MEGABYTE };
  let features: unknown[] = [];
  for (let pages = 0; pages < MAX_PAGES && features.length <= MAX_FEATURES; pages++) {
    const body = await fetchUpstream(`${url}&resultOffset=${features.length}`, request);
    const page = parseJson(body, pageSchema, SERVICE);
    if ('error' in page) throw new UpstreamError(`${SERVICE} reported an error.`);
    features = features.concat(page.features);
    if (!page.exceededTransferLimit && !page.properties?.exceededTransferLimit) return features;
    if (page.features.length === 0) break;
  }
  throw new UpstreamError(`${SERVICE} sent a list with no end.`);
}

/** Every special-use area, by name. */
export function airspaceSource({
  env,
}: MirrorContext): Source<PublishedArea, { lackedSince: Instant | null }> {
  const { AIRSPACE_URL } = readSettings(settingsSchema, env);
  return {
    name: 'airspace',
    service: SERVICE,
    intervalMs: DAY,
    retryMs: 5 * MINUTE,
    maxAgeMs: CHART_CYCLE,
    size: { floor: 800, keeps: 0.9 },

    async poll({ now, signal, entries, memo, requireWhole, save, saveAll }) {
      const byName = new Map<string, PublishedArea[]>();
      for (const area of (await readFeatures(AIRSPACE_URL, signal)).flatMap(areasOf)) {
        byName.set(area.name, [...(byName.get(area.name) ?? []), area]);
      }
      const drawn = [...byName.values()].filter((areas) => areas.some((one) => 'polygon' in one));
      requireWhole(new Set(drawn));
      const lacked = entries.keys().filter((name) => !byName.has(name));
      const since = Math.min(memo().lackedSince ?? now, now);
      const stay = isMassLoss(lacked.length) && now - since < MASS_LOSS_STAY;
      if (stay) for (const name of lacked) byName.set(name, entries.get(name));
      await saveAll([...byName]);
      await save({ memo: { lackedSince: stay ? since : null } });
    },
  };
}
