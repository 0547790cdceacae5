import { flightCategory, summarizeConditions } from '../reports';
import { formatZuluAndLocal } from '../time';
import type { Units } from '../units';
import { hasContent, MAX_OBSERVATION_AGE, type AirportBriefing } from '../verdict';

/**
 * An airport's own METAR in brief, in words that stay true as it ages. Undefined with none, or
 * with one whose time is unknown.
 */
export function widgetReportOf({ airport, metar }: AirportBriefing, units: Units) {
  if (metar?.observedAt === undefined || !hasContent(metar)) return undefined;
  const { observedAt, conditions } = metar;
  return {
    station: metar.station ?? airport.id,
    category: flightCategory(conditions).category,
    summary: summarizeConditions(conditions, { units }),
    observedText: formatZuluAndLocal(observedAt, airport.timeZone),
    observedAt,
    staleAt: observedAt + MAX_OBSERVATION_AGE,
  };
}
