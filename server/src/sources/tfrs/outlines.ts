import type { Ring } from '@preflight/core/geo';
import { z } from 'zod';
import { polygonsSchema } from '../geoJson';
import { fetchUpstream, parseJson } from '../upstream';

export const TFR_SERVICE = "The FAA's TFR service";

const MAX_FEATURES = 1000;
const QUERY = `service=WFS&version=1.1.0&request=GetFeature&typeName=TFR:V_TFR_LOC&maxFeatures=${MAX_FEATURES}&outputFormat=application/json`;

const replySchema = z.object({
  numberMatched: z.number().optional().catch(undefined),
  features: z.array(
    z.object({
      properties: z.object({ NOTAM_KEY: z.string() }),
      geometry: polygonsSchema,
    })
  ),
});

/** The outlines on the FAA's map, by TFR. They have no heights or times. */
export async function readOutlines(baseUrl: string, signal: AbortSignal) {
  const url = `${baseUrl}/geoserver/TFR/ows?${QUERY}`;
  const body = await fetchUpstream(url, { service: TFR_SERVICE, signal });
  const { features, numberMatched = features.length } = parseJson(body, replySchema, TFR_SERVICE);
  const outlines = new Map<string, Ring[]>();
  // A cut reply may hold only some of a TFR's areas.
  if (numberMatched > features.length || features.length >= MAX_FEATURES) return outlines;
  for (const { properties, geometry } of features) {
    const [id = ''] = properties.NOTAM_KEY.split('-');
    const rings = geometry.map(({ polygon }) => polygon);
    outlines.set(id, [...(outlines.get(id) ?? []), ...rings]);
  }
  return outlines;
}
