import type { RoutePoint } from '@preflight/core/api';
import { DAY } from '@preflight/core/time';
import { z } from 'zod';
import type { MirrorContext } from '../sources/mirror';
import {
  fetchUpstream,
  parseJson,
  UPSTREAM_TIMEOUT_MS,
  WEATHER_SERVICE,
  weatherUrl,
} from '../sources/upstream';
import { withinLookupLimit } from './lookupRateLimit';
import { promiseCache } from './promiseCache';

const NAMES_KEPT = 20_000;

type Kind = 'navaid' | 'fix';

const kindOf = (id: string): Kind => (id.length === 5 ? 'fix' : 'navaid');

const rowsSchema = z.array(
  z.object({
    id: z.string(),
    type: z.string().nullish(),
    name: z.string().nullish(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  })
);

export type WaypointFinder = ReturnType<typeof createWaypointFinder>;

/** Looks up navaids and fixes at the weather service, each at most once a day. */
export function createWaypointFinder(context: MirrorContext) {
  const { env, clock } = context;
  const baseUrl = weatherUrl(env);
  const known = promiseCache<RoutePoint[]>(NAMES_KEPT);

  async function ask(kind: Kind, ids: string[]): Promise<RoutePoint[]> {
    const query = new URLSearchParams({ ids: ids.join(), format: 'json' });
    const body = await withinLookupLimit(context, () =>
      fetchUpstream(`${baseUrl}/api/data/${kind}?${query}`, { timeoutMs: UPSTREAM_TIMEOUT_MS })
    );
    // No match is a 204 with no body.
    const rows = body.length > 0 ? parseJson(body, rowsSchema, WEATHER_SERVICE) : [];
    return rows.map(({ id, type, name, lat, lon }) => ({
      id,
      kind,
      name: name ? `${name.trim()} ${type ?? ''}`.trim() : undefined,
      lat,
      lon,
    }));
  }

  function findAll(kind: Kind, names: string[]): Promise<RoutePoint[]>[] {
    const ids = names.filter((id) => kindOf(id) === kind);
    const today = Math.floor(clock() / DAY);
    let asked: Promise<RoutePoint[]> | undefined;
    return ids.map((id) =>
      known(`${today}:${id}`, async () =>
        (await (asked ??= ask(kind, ids))).filter((point) => point.id === id)
      )
    );
  }

  return async (ids: string[]): Promise<RoutePoint[]> =>
    (await Promise.all([...findAll('navaid', ids), ...findAll('fix', ids)])).flat();
}
