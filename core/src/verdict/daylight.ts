import type { Airport } from '../airports/types';
import { isNight, isSunUp, sunEvents, type SunEvent } from '../sun';
import { DAY, formatLocalAndZulu, type Instant } from '../time';
import { withCapital } from '../units';

export const SUN_EVENT_NAMES: Record<SunEvent['kind'], string> = {
  dawn: 'twilight begins',
  sunrise: 'sunrise',
  sunset: 'sunset',
  dusk: 'twilight ends',
};

/** The next two changes of light: "Sunset 23:50Z (16:50 local), twilight ends 00:20Z (17:20 local)". */
export function daylightText(airport: Airport, at: Instant): string {
  const events = sunEvents(airport, { from: at, to: at + DAY });
  const next = events
    .slice(0, 2)
    .map(
      ({ kind, at: time }) =>
        `${SUN_EVENT_NAMES[kind]} ${formatLocalAndZulu(time, airport.timeZone)}`
    )
    .join(', ');
  if (events.some(({ kind }) => kind === 'sunrise' || kind === 'sunset')) return withCapital(next);
  if (isSunUp(airport, at)) return 'Midnight sun: no sunset in the next 24 hours';
  return `Polar night: ${next || `no ${isNight(airport, at) ? 'twilight' : 'sunrise'} in the next 24 hours`}`;
}
