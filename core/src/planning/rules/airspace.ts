import {
  airspaceTitle,
  describeStatus,
  type Activity,
  type Airspace,
  type AirspaceKind,
} from '../../airspace';
import { describeHeights } from '../../tfrs';
import { formatDistance, midSentence } from '../../units';
import { byLevel, firstOfEach, type Level, type Reason } from '../../verdict';
import { withTimingMargin, type AirspaceCrossing } from '../crossings';
import { meetsHeights, type RouteFlight } from '../flight';
import { enteringText, isEntered } from './barriers';
import { routeReason } from './reason';

/** Passing this close over or under a closed area is worth a note. */
const NEAR_FT = 2000;

/** For an area that the flight enters. All else is a note. */
const LEVELS: Partial<Record<AirspaceKind, Partial<Record<Activity, Level>>>> = {
  prohibited: { active: 'NO_GO' },
  restricted: { active: 'NO_GO', mayBeActive: 'CAUTION' },
  moa: { active: 'CAUTION' },
};

function crossingReasons(area: Airspace, crossing: AirspaceCrossing, flight: RouteFlight) {
  const passage = flight.over(crossing);
  if (!passage) return [];
  const status = crossing.layer.statusDuring(withTimingMargin(passage));
  const inUse = status.activity !== 'inactive';
  const entered = isEntered(crossing, flight);
  const widened = { floorFt: crossing.floorFt - NEAR_FT, ceilingFt: crossing.ceilingFt + NEAR_FT };
  if (!entered && !(crossing.barsFlight && inUse && meetsHeights(passage, widened))) return [];

  const side = flight.altitudeFt > crossing.ceilingFt ? 'over' : 'under';
  const meets = entered ? enteringText(crossing, flight) : `The route passes ${side}`;
  const where = `${formatDistance(crossing.fromNm)} from departure`;
  const heights = midSentence(describeHeights(crossing.layer, flight.wording));
  const text = `${meets} ${area.name}, ${where} (${heights}). ${describeStatus(status)}.`;
  const level = (entered && LEVELS[area.kind]?.[status.activity]) || 'NOTE';
  const readFrom = { topic: 'tfr', source: 'airspace', origin: airspaceTitle(area) } as const;
  return { inUse, reason: routeReason(`airspace:${area.name}`, level, text, readFrom) };
}

/** One reason for each area that is met, from its gravest part. */
export function airspaceReasons(flight: RouteFlight): Reason[] {
  const reasons = flight.course.airspace
    .flatMap(({ area, crossings }) =>
      crossings.flatMap((one) => crossingReasons(area, one, flight))
    )
    .sort((a, b) => byLevel(a.reason, b.reason) || Number(b.inUse) - Number(a.inUse))
    .map(({ reason }) => reason);
  return firstOfEach(reasons, ({ key }) => key);
}
