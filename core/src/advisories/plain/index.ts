import { formatAge, type Instant } from '../../time';
import { withCapital, type Wording } from '../../units';
import { endOf } from '../reach';
import type { AnyAdvisory, Pirep } from '../types';
import { describeAdvisory } from './advisory';
import { describePirep } from './pirep';

export { pirepSubject } from './pirep';
export { directionText, hazardText, movementText } from './words';

export const advisoryTitle = (report: AnyAdvisory | Pirep): string =>
  report.kind === 'pirep' ? `${report.urgent ? 'Urgent pilot' : 'Pilot'} report` : report.name;

/** Why a report says nothing of the weather now, if it does not. */
export function lapseText(report: AnyAdvisory | Pirep, now: Instant): string | undefined {
  if (endOf(report) > now) return undefined;
  return report.kind === 'pirep'
    ? `Reported ${formatAge(report.observedAt!, now)}, so it does not show the weather now.`
    : `This advisory ended ${formatAge(endOf(report), now)}.`;
}

/** An advisory or a pilot report in plain English, as labelled lines. */
export const advisoryLines = (report: AnyAdvisory | Pirep, wording: Wording, now: Instant) =>
  Object.entries<string | false | undefined>(
    report.kind === 'pirep'
      ? describePirep(report, wording, now)
      : describeAdvisory(report, wording, now)
  ).flatMap(([label, text]) => (text ? { label, text: withCapital(text) } : []));
