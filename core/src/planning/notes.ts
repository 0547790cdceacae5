import { stadiumCaveat } from '../sources';
import { formatZuluAndLocal, MINUTE, type Instant } from '../time';
import { formatFuel, formatHeight, type Units } from '../units';
import type { FuelPlan, Landing } from './fuel';
import type { TerrainProfile } from './profile';
import type { RouteSnapshot } from './snapshot';

// What the route screen and the printed briefing both say.

/** Screens keep time to the minute, so a flight planned for "now" is up to one ahead of them. */
export const leavesNow = (at: Instant, now: Instant): boolean => at - now < MINUTE;

export const departureText = (at: Instant, timeZone: string | undefined, now: Instant): string =>
  leavesNow(at, now) ? 'Leaving now' : `Leaving ${formatZuluAndLocal(at, timeZone, now)}`;

export const cruiseText = ({ route, aircraft }: RouteSnapshot, units: Units): string =>
  `Cruise only, at ${route.tasKt} kt${aircraft.fuelBurnGph ? ` and ${formatFuel(aircraft.fuelBurnGph, units)} an hour` : ''}.`;

export const fuelPlanText = ({ allowanceGal, reserveMinutes }: FuelPlan, units: Units): string =>
  `Left after cruise and ${formatFuel(allowanceGal, units)} for each taxi and climb. The reserve is ${reserveMinutes} min.`;

/** What a landing's fuel starts from. */
export function fuelFromText(
  { filledGal, isAlternate }: Landing,
  { aircraft }: RouteSnapshot,
  units: Units
) {
  if (isAlternate) return 'Alternate, from over the destination';
  if (filledGal === undefined) return 'With no refueling before it';
  const full = filledGal === aircraft.fuelCapacityGal ? 'full tanks, ' : '';
  return `From ${full}${formatFuel(filledGal, units)}`;
}

export const RANKING_NOTE =
  'Ranked by time, then fuel, in cruise. The best also allows for the climb. Cloud and icing are not considered. VFR cruising altitudes apply above 3,000 ft over the ground.';

export const noTfrsText = ({ tfr, stadium }: RouteSnapshot): string =>
  tfr.status.ok
    ? `The FAA lists no TFRs for manned aircraft near this route.${stadiumCaveat(stadium?.status)}`
    : 'The TFR source is unavailable, so nothing can be shown.';

/** "2,089 ft above", or "500 ft below". */
export const heightOver = (groundFt: number, altitudeFt: number, units: Units): string =>
  `${formatHeight(Math.abs(altitudeFt - groundFt), units)} ${altitudeFt > groundFt ? 'above' : 'below'}`;

/** Follows a sentence about the highest ground. */
export function clearanceText(
  { peak, complete }: TerrainProfile,
  altitudeFt: number,
  units: Units
): string {
  return peak && complete
    ? `Cruise at ${formatHeight(altitudeFt, units)} is ${heightOver(peak.ft, altitudeFt, units)} it.`
    : 'Clearance cannot be checked for the whole route.';
}
