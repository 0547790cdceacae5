import { formatNumber } from '../../units';
import type { Reason } from '../../verdict';
import type { RouteFlight } from '../flight';
import { routeReason } from './reason';

/** A caution and no more, since a stop for fuel may be planned at a waypoint. */
export function fuelReasons({ log: { total }, snapshot }: RouteFlight): Reason[] {
  const capacityGal = snapshot.aircraft.fuelCapacityGal;
  if (!total || !capacityGal || total.fuelGal < capacityGal) return [];
  const text = `Cruise alone burns ${formatNumber(total.fuelGal, 1)} gal, and the tanks hold ${formatNumber(capacityGal, 1)} gal. Plan a fuel stop.`;
  return [routeReason('fuel', 'CAUTION', text, { source: 'winds', origin: 'Nav log' })];
}
