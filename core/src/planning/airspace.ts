import { airspaceTitle, describeStatus, statusOfArea, type AirspaceStatus } from '../airspace';
import { sourceStates } from '../sources';
import { describeHeights } from '../tfrs';
import { formatDistance, type Wording } from '../units';
import { withTimingMargin, type CrossedAirspace } from './crossings';
import type { RouteFlight } from './flight';
import { isEntered } from './rules/barriers';
import type { RouteSnapshot } from './snapshot';

export interface ListedAirspace extends CrossedAirspace {
  relation: 'through' | 'over' | 'under' | 'beside';
  /** While it is passed. For one beside the route, at any time in the flight. */
  status: AirspaceStatus;
}

/** Every area near the route, less those before the last landing. */
export const listAirspace = (flight: RouteFlight): ListedAirspace[] =>
  flight.course.airspace.flatMap(({ area, crossings }) => {
    const [first] = crossings;
    const toNm = Math.max(...crossings.map((crossing) => crossing.toNm));
    const passage = flight.over(first ? { fromNm: first.fromNm, toNm } : flight.ahead);
    if (!passage) return [];
    const side = first && flight.altitudeFt < first.floorFt ? 'under' : 'over';
    const through = crossings.some((crossing) => isEntered(crossing, flight));
    return {
      area,
      crossings,
      relation: !first ? 'beside' : through ? 'through' : side,
      status: statusOfArea(area, withTimingMargin(passage)),
    };
  });

const RELATION_TEXTS = {
  through: 'On the route',
  over: 'Below the route',
  under: 'Above the route',
  beside: 'Beside the route',
};

/** An area as it reads on any screen or page. */
export function describeAirspace(listed: ListedAirspace, wording: Wording) {
  const { area, crossings, relation, status } = listed;
  const [first] = crossings;
  const facts = [
    RELATION_TEXTS[relation] + (first ? `, ${formatDistance(first.fromNm)} from departure` : ''),
    describeHeights(area, wording),
    describeStatus(status),
    area.hours && status.basis !== 'always' && `Published hours: ${area.hours}`,
    area.agency && `Controlling agency: ${area.agency}`,
  ];
  return {
    title: airspaceTitle(area),
    facts: `${facts.filter(Boolean).join('. ')}.`,
    notices: area.activations.map(({ text }) => text),
  };
}

/** What to say when no area is listed. */
export function noAirspaceText(snapshot: RouteSnapshot): string {
  const { lacking, status } = sourceStates(snapshot).find(({ name }) => name === 'airspace')!;
  if (lacking) return 'Special-use airspace was not checked for this briefing.';
  if (!status) return 'Special-use airspace outside the U.S. is not checked.';
  return status.ok
    ? 'The FAA lists no special-use airspace near this route.'
    : 'The special-use airspace source is unavailable, so nothing can be shown.';
}
