import type { Reason } from '../../verdict';
import { fuelLeftText } from '../describe';
import type { RouteFlight } from '../flight';
import { planFuel, shortageAt } from '../fuel';
import { routeReason } from './reason';

const READ_FROM = { source: 'winds', origin: 'Fuel plan', label: 'Low fuel' } as const;
const RESERVE_NAMES = { day: 'by day', night: 'at night', instrument: 'on instruments' };

export function fuelReasons(flight: RouteFlight): Reason[] {
  const plan = planFuel(flight);
  if (!plan) {
    const text = 'Fuel was not checked: the burn or the fuel on board is not known.';
    return [routeReason('fuel', 'NOTE', text, READ_FROM)];
  }
  const whose = flight.snapshot.route.reserveMinutes === undefined ? 'a' : 'your';
  return plan.landings.flatMap((landing, index) => {
    const { airport, isAlternate, leftGal, leftMinutes, least } = landing;
    const level = shortageAt(landing, plan);
    if (!level || !flight.over(landing.atNm)) return [];
    const place = isAlternate ? `the alternate, ${airport.id}` : airport.id;
    const limit = level === 'NO_GO' ? least.minutes : plan.reserveMinutes;
    const reserve =
      level === 'NO_GO'
        ? `the ${limit} min needed ${RESERVE_NAMES[least.by]}`
        : `${whose} reserve of ${limit} min`;
    const text =
      leftGal < 0
        ? `Fuel runs out before ${place}: ${fuelLeftText(landing, flight.wording.units)}.`
        : `Fuel on landing at ${place}: ${fuelLeftText(landing, flight.wording.units)}, under ${reserve}.`;
    return routeReason(`fuel:${index}`, level, text, { ...READ_FROM, value: leftMinutes, limit });
  });
}
