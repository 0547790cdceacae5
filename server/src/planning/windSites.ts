import { setTimeout as sleep } from 'node:timers/promises';
import type { WindsRecord } from '@preflight/core/api';
import type { Point } from '@preflight/core/geo';
import { SECOND } from '@preflight/core/time';
import { directory } from '../directory';
import type { WaypointFinder } from './waypoints';

export const REGIONS = ['us', 'alaska', 'hawaii'] as const;
export type Region = (typeof REGIONS)[number];
export type WindSite = WindsRecord['sites'][number];

/** A pilot is waiting. A slower answer is still kept for the next poll. */
const LOOK_UP_WAIT = SECOND;
/** A navaid is taken to be in the U.S. if a U.S. airport is this near. */
const HOME_NM = 30;

export function regionOf({ lat, lon }: Point): Region {
  if (lon > -129 && lon < 0) return 'us';
  return lat > 40 ? 'alaska' : 'hawaii';
}

/** Bulletins give no positions. A site is the airport of that code, or else the one such navaid. */
export async function placeSites(
  ids: string[],
  region: Region,
  findWaypoints: WaypointFinder
): Promise<WindSite[]> {
  const airportOf = (id: string) => {
    const airport = directory.find(id);
    return airport?.country === 'US' && regionOf(airport) === region ? airport : undefined;
  };
  const others = ids.filter((id) => !airportOf(id) && /^[A-Z]+$/.test(id));
  const found = await Promise.race([
    findWaypoints(others).catch(() => []),
    sleep(LOOK_UP_WAIT, [], { ref: false }),
  ]);
  const navaids = found.filter(
    (navaid) =>
      regionOf(navaid) === region &&
      directory.within(navaid, HOME_NM).some(({ airport }) => airport.country === 'US')
  );
  return ids.flatMap((id) => {
    const namesakes = navaids.filter((navaid) => navaid.id === id);
    const place = airportOf(id) ?? (namesakes.length === 1 ? namesakes[0] : undefined);
    return place ? [{ id, lat: place.lat, lon: place.lon }] : [];
  });
}
