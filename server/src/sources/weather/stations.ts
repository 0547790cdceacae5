import type { Point } from '@preflight/core/geo';
import { DAY, MINUTE } from '@preflight/core/time';
import { z } from 'zod';
import type { Source } from '../mirror';
import type { SourceSettings } from '../settings';
import { fetchUpstream, parseJson, UpstreamError, WEATHER_SERVICE } from '../upstream';

export interface Station extends Point {
  id: string;
  name: string;
  faa?: string;
  issuesMetar: boolean;
  issuesTaf: boolean;
}

/** The one key that the list is kept under. */
export const ALL_STATIONS = 'all';

const rowSchema = z.object({
  id: z.string().nullish(),
  icaoId: z.string().nullish(),
  faaId: z.string().nullish(),
  site: z.string().nullish(),
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  siteType: z.array(z.string()).nullish(),
});

function stationOf(row: z.infer<typeof rowSchema>): Station[] {
  const id = row.icaoId ?? row.id;
  const issuesMetar = row.siteType?.includes('METAR') ?? false;
  const issuesTaf = row.siteType?.includes('TAF') ?? false;
  if (!id || !(issuesMetar || issuesTaf)) return [];
  // A station with no true position still says who issues a TAF. It is near nothing.
  const [lat, lon] = [row.lat ?? 999, row.lon ?? 999];
  const name = row.site?.trim() || id;
  return [{ id, name, faa: row.faaId ?? undefined, lat, lon, issuesMetar, issuesTaf }];
}

export const stationSource = (settings: SourceSettings): Source<Station> => ({
  name: 'stations',
  service: WEATHER_SERVICE,
  intervalMs: DAY,
  retryMs: MINUTE,
  maxAgeMs: 30 * DAY,

  async poll({ signal, entries, save }) {
    const url = `${settings.WEATHER_URL}/data/cache/stations.cache.json.gz`;
    const body = await fetchUpstream(url, { signal, gzipped: true });
    const stations = parseJson(body, z.array(rowSchema), WEATHER_SERVICE).flatMap(stationOf);
    if (!stations.some(({ issuesTaf }) => issuesTaf)) {
      throw new UpstreamError(`${WEATHER_SERVICE} sent an empty station list.`);
    }
    await save({
      changes: entries.replacedBy(new Map([[ALL_STATIONS, JSON.stringify(stations)]])),
    });
  },
});
