import { stadiumCaveat, type Coverage } from '../sources';
import { sourceIn, type AirportBriefing } from './briefing';

export const DISCLAIMER =
  'Preflight supports your decision. It does not replace an official briefing. ' +
  'Its notices are obtained from FAA services, but it is not an official FAA product. ' +
  'As pilot in command, you are responsible for checking all available information before flight.';

/** It goes wherever a verdict goes. */
export function notCheckedText({ notChecked, nowOnly }: Coverage): string {
  const [others, last] = [notChecked.slice(0, -1), notChecked[notChecked.length - 1] ?? ''];
  const list = others.length > 0 ? `${others.join(', ')}, and ${last}` : last;
  const reach = nowOnly ? 'Now only: this field has no forecast of its own. ' : '';
  return `${reach}Not checked: ${list}${list.endsWith('.') ? '' : '.'}`;
}

/** What to say when a source has nothing to list. It never reads as "none" when the source failed. */
export function emptyText(
  briefing: AirportBriefing,
  source: 'metar' | 'taf' | 'notam' | 'tfr'
): string {
  const { airport, issuesTaf } = briefing;
  const { status, title } = sourceIn(briefing, source);
  if (!status)
    return 'Airspace restrictions outside the U.S. are not checked. Ask the local authority.';
  if (!status.ok) return `The ${title} source is unavailable, so nothing can be shown.`;
  return {
    metar: `The weather service has no METAR for ${airport.id}.`,
    taf: issuesTaf
      ? `The weather service has no TAF for ${airport.id} just now.`
      : `${airport.id} issues no TAF.`,
    notam: `Preflight has received no NOTAMs for ${airport.id}.`,
    tfr: `The FAA lists no TFRs for manned aircraft near ${airport.id}.${stadiumCaveat(sourceIn(briefing, 'stadium').status)}`,
  }[source];
}
