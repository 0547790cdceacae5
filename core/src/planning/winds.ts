import type { WindsRecord } from '../api';
import { distanceNm, toDegrees, toRadians, wrapDegrees, type Point } from '../geo';
import { fromIso, spanContains, type Instant } from '../time';
import { decodeBulletin, type Bulletin, type Wind } from './bulletin';

/** Beyond this, a forecast site says nothing about a place. */
export const WIND_SITE_REACH_NM = 150;

/** A wind exactly as published. */
interface PublishedWind extends Wind {
  site: string;
  levelFt: number;
}

export interface ForecastWind extends Wind {
  /** What it was worked out from. */
  published: PublishedWind[];
}

export interface WindForecast {
  /** Newest run first. */
  bulletins: Bulletin[];
  sites: WindsRecord['sites'];
}

export function readWinds(records: WindsRecord[]): WindForecast {
  const bulletins = records.flatMap(
    ({ raw, basedOn }) => decodeBulletin(raw, fromIso(basedOn)) ?? []
  );
  const sites = new Map(records.flatMap((record) => record.sites).map((site) => [site.id, site]));
  return { bulletins: bulletins.sort((a, b) => b.basedOn - a.basedOn), sites: [...sites.values()] };
}

export function nearestSite({ sites }: WindForecast, place: Point): string | undefined {
  let nearest: { id?: string; nm: number } = { nm: WIND_SITE_REACH_NM };
  for (const site of sites) {
    // A degree of latitude is 60 nm, which rules most sites out cheaply.
    if (Math.abs(site.lat - place.lat) * 60 > nearest.nm) continue;
    const nm = distanceNm(place, site);
    if (nm <= nearest.nm) nearest = { id: site.id, nm };
  }
  return nearest.id;
}

/** Winds add as vectors: halfway between 350° and 010° is north. */
export function blendWinds(parts: [wind: Wind, share: number][]): Wind {
  const sum = (component: (radians: number) => number) =>
    parts.reduce(
      (total, [{ fromDeg, kt }, share]) => total + share * kt * component(toRadians(fromDeg)),
      0
    );
  const [east, north] = [sum(Math.sin), sum(Math.cos)];
  return { fromDeg: wrapDegrees(toDegrees(Math.atan2(east, north))), kt: Math.hypot(east, north) };
}

/** At a published level or between two neighbouring ones. A gap is never bridged. */
export function windAt(
  { bulletins }: WindForecast,
  site: string,
  altitudeFt: number,
  at: Instant
): ForecastWind | undefined {
  const bulletin = bulletins.find(({ use, sites }) => spanContains(use, at) && sites.has(site));
  const publishedAt = (index: number): PublishedWind | undefined => {
    const [wind, levelFt] = [bulletin?.sites.get(site)?.[index], bulletin?.levelsFt[index]];
    return wind && levelFt !== undefined ? { ...wind, site, levelFt } : undefined;
  };
  const index = bulletin?.levelsFt.findIndex((levelFt) => levelFt >= altitudeFt) ?? -1;
  const [below, above] = [publishedAt(index - 1), publishedAt(index)];
  if (above?.levelFt === altitudeFt) {
    return { fromDeg: above.fromDeg, kt: above.kt, published: [above] };
  }
  if (!below || !above) return undefined;
  const share = (altitudeFt - below.levelFt) / (above.levelFt - below.levelFt);
  const wind = blendWinds([
    [below, 1 - share],
    [above, share],
  ]);
  return { ...wind, published: [below, above] };
}
