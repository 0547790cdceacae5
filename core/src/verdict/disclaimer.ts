import type { AirportBriefing } from './briefing';
import { SOURCE_NAMES, type BriefingSource } from './snapshot';

export const DISCLAIMER =
  'Preflight supports your decision. It does not replace an official briefing. ' +
  'As pilot in command, you are responsible for checking all available information before flight.';

/** What no briefing looks at, in a sentence. It goes wherever a verdict goes. */
export const NOT_CHECKED =
  'Not checked: SIGMETs, AIRMETs, pilot reports, special-use airspace, stadium restrictions, ' +
  'NOTAMs filed for a whole centre or country (such as GPS outages), and airspace restrictions ' +
  'outside the U.S.';

/** What to say when a source has nothing to list. It never reads as "none" when the source failed. */
export function emptyText(
  { airport, sources, issuesTaf }: AirportBriefing,
  source: BriefingSource
): string {
  const status = sources[source];
  if (!status)
    return 'Airspace restrictions outside the U.S. are not checked. Ask the local authority.';
  if (!status.ok)
    return `The ${SOURCE_NAMES[source]} source is unavailable, so nothing can be shown.`;
  return {
    metar: `The weather service has no METAR for ${airport.id}.`,
    taf: issuesTaf
      ? `The weather service has no TAF for ${airport.id} just now.`
      : `${airport.id} issues no TAF.`,
    notam: `The FAA lists no NOTAMs for ${airport.id}.`,
    tfr: `The FAA lists no TFRs for manned aircraft near ${airport.id}. Stadium restrictions and special-use airspace are not checked.`,
  }[source];
}
