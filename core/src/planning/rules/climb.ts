import { formatHeight, formatNumber } from '../../units';
import type { Reason } from '../../verdict';
import { elevationOf, type RouteFlight } from '../flight';
import { addUp, hopsOf } from '../navLog';
import { routeReason } from './reason';

/** 14 CFR 91.211. */
const OXYGEN = { afterHalfHourFt: 12_500, alwaysFt: 14_000 };

/** A light aircraft climbs at about this share of its cruising speed. */
const CLIMB_SPEED_SHARE = 2 / 3;

const ceilingBelow = ({ snapshot, altitudeFt }: RouteFlight) => {
  const { serviceCeilingFt = Infinity } = snapshot.aircraft;
  return serviceCeilingFt < altitudeFt ? serviceCeilingFt : undefined;
};

/** What the crew needs in a cabin that is not pressurized. */
export function oxygenText(altitudeFt: number): string | undefined {
  if (altitudeFt > OXYGEN.alwaysFt) return 'Oxygen needed';
  return altitudeFt > OXYGEN.afterHalfHourFt ? 'Oxygen needed after 30 min' : undefined;
}

export function ceilingReasons(flight: RouteFlight): Reason[] {
  const ceilingFt = ceilingBelow(flight);
  if (!ceilingFt) return [];
  const height = (ft: number) => formatHeight(ft, flight.wording.units);
  const text = `${height(flight.altitudeFt)} is above the aircraft's ceiling of ${height(ceilingFt)}.`;
  const about = {
    source: 'winds',
    origin: 'Aircraft',
    label: 'Above the service ceiling',
  } as const;
  return [routeReason('aircraft-ceiling', 'NO_GO', text, about)];
}

/** By halfway. With stops, an altitude counts if one flight between them reaches it. */
export const isReached = ({ snapshot, log, altitudeFt, climbFpm }: RouteFlight): boolean =>
  hopsOf(log).some((legs) => {
    const minutes = addUp(...legs.map(({ used }) => used)).hours * 60;
    return altitudeFt <= elevationOf(snapshot, legs[0]!.from) + (climbFpm * minutes) / 2;
  });

/** The cruise, and what each climb adds to it. */
export function hoursWithClimbs({ snapshot, log, altitudeFt, climbFpm }: RouteFlight): number {
  const climbFt = hopsOf(log).reduce(
    (sum, [first]) => sum + Math.max(0, altitudeFt - elevationOf(snapshot, first!.from)),
    0
  );
  return log.total!.hours + (climbFt / climbFpm / 60) * (1 - CLIMB_SPEED_SHARE);
}

export function climbSkips(flight: RouteFlight): string[] {
  const { climbFpm, wording } = flight;
  const ceilingFt = ceilingBelow(flight);
  if (ceilingFt)
    return [`Above the aircraft's ceiling (${formatHeight(ceilingFt, wording.units)})`];
  return isReached(flight)
    ? []
    : [`Not reached by halfway at ${formatNumber(climbFpm)} ft a minute`];
}
