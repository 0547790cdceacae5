import type { Activity } from '../../airspace';
import { firstOfEach } from '../../verdict';
import { withTimingMargin, type VolumeCrossing } from '../crossings';
import { meetsHeights, type RouteFlight } from '../flight';

// What TFRs and special-use airspace share.

/** Whether the flight would be inside, in the climb and descent too. */
export function isEntered(crossing: VolumeCrossing, flight: RouteFlight): boolean {
  const passage = !crossing.beside && flight.over(crossing);
  return !!passage && meetsHeights(passage, crossing);
}

export function activityOnPassing(crossing: VolumeCrossing, flight: RouteFlight): Activity {
  const passage = flight.over(crossing);
  return passage ? crossing.activityDuring(withTimingMargin(passage)) : 'inactive';
}

/** Whether the flight would be inside an area that is, or may be, closed to it. */
export const blocks = (crossing: VolumeCrossing, flight: RouteFlight): boolean =>
  crossing.barsFlight &&
  isEntered(crossing, flight) &&
  activityOnPassing(crossing, flight) !== 'inactive';

/** "At 9,000 ft the route enters", or "The climb or descent may enter". */
export function enteringText(crossing: VolumeCrossing, flight: RouteFlight): string {
  const { altitudeFt, height } = flight;
  const part =
    altitudeFt > crossing.ceilingFt ? 'The climb or descent' : `At ${height(altitudeFt)} the route`;
  return `${part} ${crossing.groundUnknown ? 'may enter' : 'enters'}`;
}

export function barrierSkips(flight: RouteFlight): string[] {
  const { crossings, airspace } = flight.course;
  const met = [...crossings, ...airspace.flatMap((one) => one.crossings)]
    .filter((crossing) => blocks(crossing, flight))
    .map((crossing) => ({ ...crossing, sure: activityOnPassing(crossing, flight) === 'active' }))
    .sort((a, b) => Number(b.sure) - Number(a.sure));
  return firstOfEach(met, ({ name }) => name).map(({ name, groundUnknown, sure, ceilingFt }) =>
    [
      groundUnknown ? 'May be inside' : 'Inside',
      name,
      ...(sure ? [] : ['(may be active)']),
      ...(flight.altitudeFt > ceilingFt ? ['in the climb or descent'] : []),
    ].join(' ')
  );
}
