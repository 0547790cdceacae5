import type { Point } from '@preflight/core/geo';
import { DAY, MINUTE } from '@preflight/core/time';
import { METRES_PER_FOOT } from '@preflight/core/units';
import { z } from 'zod';
import type { MirrorContext, Source } from '../mirror';
import { fetchUpstream, parseRows, WEATHER_SERVICE, weatherUrl } from '../upstream';

export interface Station {
  id: string;
  name: string;
  faa?: string;
  /** Some rows have none, or an impossible one. */
  position?: Point;
  elevationFt?: number;
  issuesMetar: boolean;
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
  /** Metres. */
  elev: z.number().nullish(),
  siteType: z.array(z.string()).nullish(),
});

function stationOf(row: z.infer<typeof rowSchema>): Station[] {
  const id = row.icaoId ?? row.id;
  const issuesMetar = row.siteType?.includes('METAR') ?? false;
  if (!id || !(issuesMetar || row.siteType?.includes('TAF'))) return [];
  const [lat, lon] = [row.lat ?? NaN, row.lon ?? NaN];
  const position = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
  const name = row.site?.trim() || id;
  const elevationFt =
    typeof row.elev === 'number' ? Math.round(row.elev / METRES_PER_FOOT) : undefined;
  return [{ id, name, faa: row.faaId ?? undefined, position, elevationFt, issuesMetar }];
}

export const stationSource = ({ env }: MirrorContext): Source<Station> => ({
  name: 'stations',
  service: WEATHER_SERVICE,
  intervalMs: DAY,
  retryMs: MINUTE,
  maxAgeMs: 30 * DAY,
  size: { floor: 6000, keeps: 0.9 },

  async poll({ signal, entries, requireWhole, saveAll }) {
    const url = `${weatherUrl(env)}/data/cache/stations.cache.json.gz`;
    const body = await fetchUpstream(url, { signal, gzipped: true });
    const { rows, unread } = parseRows(body, rowSchema, WEATHER_SERVICE);
    const listed = rows.flatMap(stationOf);
    requireWhole(new Set(listed.map(({ id }) => id)));
    const damaged = JSON.stringify(unread);
    const kept = entries.get(ALL_STATIONS).filter(({ id }) => damaged.includes(`"${id}"`));
    const byId = new Map([...kept, ...listed].map((station) => [station.id, station]));
    await saveAll([[ALL_STATIONS, [...byId.values()]]]);
  },
});
