import type { Instant } from '../../time';
import type { Wording } from '../../units';
import type { Advisory, Pirep } from '../types';
import { describeAdvisory } from './advisory';
import { describePirep } from './pirep';

export { pirepSubject } from './pirep';
export { directionText, heightsText, movementText } from './words';

export const advisoryTitle = (report: Advisory | Pirep): string =>
  report.kind === 'pirep' ? `${report.urgent ? 'Urgent pilot' : 'Pilot'} report` : report.name;

/** An advisory or a pilot report in plain English, as labelled lines. */
export const advisoryLines = (report: Advisory | Pirep, wording: Wording, now: Instant) =>
  report.kind === 'pirep'
    ? describePirep(report, wording, now)
    : describeAdvisory(report, wording, now);
