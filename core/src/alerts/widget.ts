import { flightCategory, summarizeConditions, type Metar } from '../reports';
import { formatZuluAndLocal, type Instant } from '../time';
import { formatDistance, type Units } from '../units';
import { hasContent, isStale, MAX_OBSERVATION_AGE, type AirportBriefing } from '../verdict';

const isUsable = (metar?: Metar): metar is Metar & { observedAt: Instant } =>
  metar?.observedAt !== undefined && hasContent(metar);

/**
 * An airport's METAR in brief, in words that stay true as it ages. With none, that of the nearest
 * station, under its name and distance.
 */
export function widgetReportOf(briefing: AirportBriefing, units: Units) {
  const { airport, neighbours, takenAt } = briefing;
  const nearest = isUsable(briefing.metar)
    ? undefined
    : neighbours.find(({ metar }) => isUsable(metar) && !isStale(metar, takenAt));
  const { metar } = nearest ?? briefing;
  if (!isUsable(metar)) return undefined;
  const where = nearest ? `${formatDistance(nearest.distanceNm)} from ${airport.id}. ` : '';
  const { observedAt, conditions } = metar;
  return {
    station: nearest?.stationIcao ?? metar.station ?? airport.id,
    category: flightCategory(conditions).category,
    summary: where + summarizeConditions(conditions, { units }),
    observedText: formatZuluAndLocal(observedAt, airport.timeZone),
    observedAt,
    staleAt: observedAt + MAX_OBSERVATION_AGE,
  };
}
