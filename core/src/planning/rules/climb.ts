import { formatNumber } from '../../units';
import type { Reason } from '../../verdict';
import { elevationOf, type RouteFlight } from '../flight';
import { addUp, hopsOf } from '../navLog';
import { routeReason } from './reason';

/** 14 CFR 91.211. */
const OXYGEN = { afterHalfHourFt: 12_500, alwaysFt: 14_000 };

/** A light aircraft climbs at about this share of its cruising speed. */
const CLIMB_SPEED_SHARE = 2 / 3;

const READ_FROM = {
  source: 'winds',
  origin: 'Aircraft',
  label: 'Above the service ceiling',
} as const;

/** What the crew needs in a cabin that is not pressurized. */
export function oxygenText(altitudeFt: number): string | undefined {
  if (altitudeFt > OXYGEN.alwaysFt) return 'Oxygen needed';
  return altitudeFt > OXYGEN.afterHalfHourFt ? 'Oxygen needed after 30 min' : undefined;
}

export function ceilingReasons({ snapshot, altitudeFt, height }: RouteFlight): Reason[] {
  const { serviceCeilingFt } = snapshot.aircraft;
  if (!serviceCeilingFt || altitudeFt <= serviceCeilingFt) return [];
  const text = `${height(altitudeFt)} is above the aircraft's ceiling of ${height(serviceCeilingFt)}.`;
  return [routeReason('aircraft-ceiling', 'NO_GO', text, READ_FROM)];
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
  const { climbFpm, height, snapshot } = flight;
  if (ceilingReasons(flight).length > 0)
    return [`Above the aircraft's ceiling (${height(snapshot.aircraft.serviceCeilingFt!)})`];
  return isReached(flight)
    ? []
    : [`Not reached by halfway at ${formatNumber(climbFpm)} ft a minute`];
}
