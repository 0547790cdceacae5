import type { WindsRecord, WindsReply } from '@preflight/core/api';
import { distanceToLegNm, legsOf, type Point } from '@preflight/core/geo';
import { decodeBulletin, keepSites, WIND_SITE_REACH_NM } from '@preflight/core/planning';
import { fromIso, HOUR, MINUTE, toIso, type Instant } from '@preflight/core/time';
import { Mirror, type MirrorContext, type Source } from '../sources/mirror';
import {
  fetchUpstream,
  MEGABYTE,
  unreadable,
  UPSTREAM_TIMEOUT_MS,
  UpstreamError,
  WEATHER_SERVICE,
  weatherUrl,
} from '../sources/upstream';
import type { WaypointFinder } from './waypoints';
import { placeSites, regionOf, REGIONS, type Region, type WindSite } from './windSites';

interface StoredBulletin extends WindsRecord {
  usedUntil: Instant;
}

const HOURS_AHEAD = ['06', '12', '24'];
const ALL = 'all';
/** A run comes out every six hours, about two hours after its time. This allows for one missed. */
const RUN_STALE_AFTER = 15 * HOUR;

/** Every row is as wide as the heading, so a shorter last one means that the rest is missing. */
function isWhole(raw: string): boolean {
  const widthOf = (line = '') => line.trimEnd().length;
  return widthOf(raw.trimEnd().split('\n').at(-1)) >= widthOf(/^FT .*/m.exec(raw)?.[0]);
}

const windsSource = (
  baseUrl: string,
  region: Region,
  findWaypoints: WaypointFinder
): Source<StoredBulletin> => ({
  name: `winds-${region}`,
  service: WEATHER_SERVICE,
  intervalMs: 15 * MINUTE,
  retryMs: MINUTE,
  maxAgeMs: HOUR,
  wanted: (asked) => asked,
  issuedAt: ({ basedOn }) => fromIso(basedOn),

  async poll({ now, signal, entries, saveAll }) {
    const bulletins = await Promise.all(
      HOURS_AHEAD.map(async (fcst) => {
        const url = `${baseUrl}/api/data/windtemp?${new URLSearchParams({ region, level: 'low', fcst })}`;
        const limits = { signal, timeoutMs: UPSTREAM_TIMEOUT_MS, maxBytes: MEGABYTE };
        const raw = (await fetchUpstream(url, limits)).toString();
        const bulletin = decodeBulletin(raw, now);
        if (!bulletin?.sites.size || !isWhole(raw)) throw unreadable(WEATHER_SERVICE);
        if (now - bulletin.basedOn > RUN_STALE_AFTER) {
          throw new UpstreamError(`${WEATHER_SERVICE} is sending old forecasts.`);
        }
        return { raw, ...bulletin };
      })
    );
    const ids = new Set(bulletins.flatMap(({ sites }) => [...sites.keys()]));
    const placed = await placeSites([...ids], region, findWaypoints);
    const fetched = bulletins.map(({ raw, sites, basedOn, use }): StoredBulletin => ({
      raw,
      sites: placed.filter(({ id }) => sites.has(id)),
      basedOn: toIso(basedOn),
      usedUntil: use.to,
    }));
    // A new run comes out a little before its hours of use, which the last run still covers.
    const earlier = entries
      .get(ALL)
      .filter(
        ({ basedOn, usedUntil }) =>
          now < usedUntil &&
          usedUntil < now + 2 * HOUR &&
          fetched.every((one) => one.basedOn > basedOn)
      );
    await saveAll([[ALL, [...fetched, ...earlier]]]);
  },
});

export function createWinds(context: MirrorContext, findWaypoints: WaypointFinder) {
  const baseUrl = weatherUrl(context.env);
  const copies = new Map(
    REGIONS.map((region) => [
      region,
      new Mirror(windsSource(baseUrl, region, findWaypoints), context),
    ])
  );

  async function along(route: Point[]): Promise<WindsReply> {
    const regions = REGIONS.filter((region) => route.some((point) => regionOf(point) === region));
    const mirrors = regions.map((region) => copies.get(region)!);
    await Promise.all(mirrors.map((mirror) => mirror.sharedTick()));
    const legs = legsOf(route);
    const isNear = (site: WindSite) =>
      legs.some((leg) => distanceToLegNm(site, leg) <= WIND_SITE_REACH_NM);
    // Every bulletin lists much the same sites, so each is measured once.
    const bulletins = mirrors.flatMap(({ entries }) => entries.get(ALL));
    const byId = new Map(
      bulletins.flatMap(({ sites }) => sites.map((site) => [site.id, site] as const))
    );
    const near = new Set([...byId.values()].filter(isNear).map(({ id }) => id));
    const data = bulletins.map(({ raw, basedOn, sites }) => ({
      raw: keepSites(raw, near),
      basedOn,
      sites: sites.filter(({ id }) => near.has(id)),
    }));
    const statuses = mirrors.map((mirror) => mirror.status());
    return {
      data,
      status: { source: 'winds', ...(statuses.find(({ ok }) => !ok) ?? statuses[0]!) },
    };
  }

  return { along, mirrors: [...copies.values()] };
}
