import type { WindsRecord, WindsReply } from '@preflight/core/api';
import { distanceToLegNm, legsOf, type Point } from '@preflight/core/geo';
import { decodeBulletin, keepSites, WIND_SITE_REACH_NM } from '@preflight/core/planning';
import { HOUR, MINUTE, toIso, type Instant } from '@preflight/core/time';
import type { ServerContext } from '../context';
import { directory } from '../directory';
import type { Source } from '../sources/mirror';
import {
  fetchUpstream,
  MEGABYTE,
  unreadable,
  WEATHER_SERVICE,
  weatherUrl,
} from '../sources/upstream';
import { mirrorOnDemand, UPSTREAM_TIMEOUT_MS } from './onDemand';

interface StoredBulletin extends WindsRecord {
  usedUntil: Instant;
}

const REGIONS = ['us', 'alaska', 'hawaii'] as const;
type Region = (typeof REGIONS)[number];
const HOURS_AHEAD = ['06', '12', '24'];
const ALL = 'all';

function regionOf({ lat, lon }: Point): Region {
  if (lon > -129 && lon < 0) return 'us';
  return lat > 40 ? 'alaska' : 'hawaii';
}

/** Bulletins give no positions. Nearly every site is the airport of that code; the rest go unused. */
function placeSite(id: string, region: Region): WindsRecord['sites'] {
  const airport = directory.find(id);
  const fits = airport?.country === 'US' && regionOf(airport) === region;
  return fits ? [{ id, lat: airport.lat, lon: airport.lon }] : [];
}

const windsSource = (baseUrl: string, region: Region): Source<StoredBulletin> => ({
  name: `winds-${region}`,
  service: WEATHER_SERVICE,
  intervalMs: 15 * MINUTE,
  retryMs: MINUTE,
  maxAgeMs: HOUR,

  async poll({ now, signal, entries, save }) {
    const fetched = await Promise.all(
      HOURS_AHEAD.map(async (fcst): Promise<StoredBulletin> => {
        const url = `${baseUrl}/api/data/windtemp?${new URLSearchParams({ region, level: 'low', fcst })}`;
        const limits = { signal, timeoutMs: UPSTREAM_TIMEOUT_MS, maxBytes: MEGABYTE };
        const raw = (await fetchUpstream(url, limits)).toString();
        const bulletin = decodeBulletin(raw, now);
        if (!bulletin?.sites.size) throw unreadable(WEATHER_SERVICE);
        const sites = [...bulletin.sites.keys()].flatMap((id) => placeSite(id, region));
        return { raw, sites, basedOn: toIso(bulletin.basedOn), usedUntil: bulletin.use.to };
      })
    );
    // A new run comes out a little before its hours of use, which the last run still covers.
    const earlier = entries
      .get(ALL)
      .filter(
        ({ basedOn, usedUntil }) =>
          now < usedUntil &&
          usedUntil < now + 2 * HOUR &&
          fetched.every((one) => one.basedOn > basedOn)
      );
    await save({
      changes: entries.replacedBy(new Map([[ALL, JSON.stringify([...fetched, ...earlier])]])),
    });
  },
});

export function createWinds(context: ServerContext) {
  const baseUrl = weatherUrl(context.env);
  const copies = REGIONS.map((region) => ({
    region,
    ...mirrorOnDemand(windsSource(baseUrl, region), context),
  }));

  async function along(route: Point[]): Promise<WindsReply> {
    const needed = copies.filter(({ region }) => route.some((point) => regionOf(point) === region));
    const mirrors = await Promise.all(needed.map((copy) => copy.read()));
    const legs = legsOf(route);
    const nearness = new Map<string, boolean>();
    const isNear = (site: WindsRecord['sites'][number]) => {
      const near =
        nearness.get(site.id) ??
        legs.some((leg) => distanceToLegNm(site, leg) <= WIND_SITE_REACH_NM);
      nearness.set(site.id, near);
      return near;
    };
    const data = mirrors
      .flatMap(({ entries }) => entries.get(ALL))
      .map(({ raw, basedOn, sites: all }) => {
        const sites = all.filter(isNear);
        return { raw: keepSites(raw, new Set(sites.map(({ id }) => id))), basedOn, sites };
      });
    const statuses = mirrors.map((mirror) => mirror.status());
    return {
      data,
      status: { source: 'winds', ...(statuses.find(({ ok }) => !ok) ?? statuses[0]!) },
    };
  }

  return { along, stop: () => Promise.all(copies.map((copy) => copy.stop())) };
}
