import type { SourceName } from '../api';
import type { SourceState } from '../sources';
import { formatAge, formatDuration, fromIso, MINUTE, type Instant } from '../time';
import type { AirportBriefing } from './briefing';
import type { DataWarning, Reason } from './types';

/** A briefing that has not been refreshed for this long is never GO. */
const MAX_SNAPSHOT_AGE = 20 * MINUTE;

// Some stations date a report a few minutes ahead, and no two clocks agree exactly.
const MAX_LEAD = 15 * MINUTE;
// The backend calls a copy that has fallen this far behind failed, so only the clock can be wrong.
const MAX_LAG = 60 * MINUTE;

const readTimes = ({ sources }: AirportBriefing, onlyGood: boolean): Instant[] =>
  sources.flatMap(({ status, lasting }) =>
    status?.fetchedAt && !lasting && (status.ok || !onlyGood) ? [fromIso(status.fetchedAt)] : []
  );

function clockDisagrees(briefing: AirportBriefing, now: Instant): boolean {
  const { takenAt, metar } = briefing;
  const reads = readTimes(briefing, true);
  return (
    [takenAt, metar?.observedAt ?? now, ...reads].some((time) => time - now > MAX_LEAD) ||
    reads.some((time) => time - takenAt > MAX_LEAD || takenAt - time > MAX_LAG)
  );
}

const asSentence = (text: string) => (/[.!?]$/.test(text) ? text : `${text}.`);

/** Each is shown as a banner, and makes the verdict INCOMPLETE. */
export interface DataProblem extends DataWarning {
  source?: SourceName;
  /** Of its reason. */
  text: string;
}

export const failedSources = (sources: SourceState[], now: Instant): DataProblem[] =>
  sources.flatMap(({ name, readFrom = name, title, whenFailed, status }) => {
    if (!status || status.ok) return [];
    const { errorMessage, fetchedAt } = status;
    const cause = errorMessage ? asSentence(errorMessage) : 'The source did not answer.';
    const age = fetchedAt ? ` Last read ${formatAge(fromIso(fetchedAt), now)}.` : '';
    return {
      about: name,
      source: readFrom,
      title: `${title} unavailable`,
      sourceTitle: title,
      cause,
      detail: cause + age,
      text: whenFailed,
    };
  });

const allFailed = ({ sources }: AirportBriefing) => sources.every(({ status }) => !status?.ok);

/** When every source fails for one cause, the trouble is the way to them and none is to blame. */
function sourceProblems(briefing: AirportBriefing, now: Instant): DataProblem[] {
  const failed = failedSources(briefing.sources, now);
  const cause = failed[0]?.cause;
  if (!allFailed(briefing) || briefing.sources.some(({ lacking }) => lacking)) return failed;
  if (!cause || failed.some((other) => other.cause !== cause)) return failed;
  const reads = readTimes(briefing, false);
  const age =
    reads.length > 0 ? ` Showing cached data from ${formatAge(Math.min(...reads), now)}.` : '';
  const text = `Nothing could be checked. ${cause}`;
  return [{ about: 'backend', title: 'No source reached', detail: cause + age, text }];
}

function offlineProblem(briefing: AirportBriefing, now: Instant): DataProblem {
  const reads = readTimes(briefing, false);
  const isEmpty = reads.length === 0 && allFailed(briefing);
  return {
    about: 'offline',
    title: 'Offline',
    detail: isEmpty
      ? `Nothing is cached for ${briefing.airport.id}.`
      : `Showing cached data from ${formatAge(Math.min(briefing.takenAt, ...reads), now)}.`,
    text: 'You are offline, so newer reports and notices could not be checked.',
  };
}

/** Whether the data can be trusted at all: failed sources, its age, and the clock. */
export function dataProblems(
  briefing: AirportBriefing,
  now: Instant,
  offline?: boolean
): DataProblem[] {
  const found = sourceProblems(briefing, now);
  const age = now - briefing.takenAt;
  // Being offline is the whole story when nothing answered.
  if (offline) return [offlineProblem(briefing, now), ...(allFailed(briefing) ? [] : found)];
  if (age > MAX_SNAPSHOT_AGE) {
    found.push({
      about: 'age',
      title: 'Not refreshed',
      detail: `Showing cached data from ${formatAge(briefing.takenAt, now)}.`,
      text: `This briefing has not been refreshed for ${formatDuration(age)}.`,
    });
  }
  if (clockDisagrees(briefing, now)) {
    found.push({
      about: 'clock',
      title: 'Check the clock',
      detail:
        'The times in the data disagree with this device. Set its date and time to automatic.',
      text: 'The clock disagrees with the times in the data, so the age of the reports is unknown.',
    });
  }
  return found;
}

export const warningOf = ({ source, text, ...warning }: DataProblem): DataWarning => warning;

export const problemReason = ({ about, source, text }: DataProblem): Reason => ({
  key: `source:${about}`,
  level: 'INCOMPLETE',
  topic: 'source',
  source,
  text,
});

/** One warning for all the sources that failed for the same cause. It gives the first one's age. */
export const warningsByCause = (warnings: DataWarning[]): DataWarning[] =>
  warnings.flatMap((warning) => {
    if (!warning.cause) return warning;
    const alike = warnings.filter(({ cause }) => cause === warning.cause);
    const titles = alike.map(({ sourceTitle }) => sourceTitle).join(', ');
    return warning === alike[0] ? { ...warning, title: `${titles} unavailable` } : [];
  });
