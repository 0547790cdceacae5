import { formatAge, formatDuration, fromIso, MINUTE, type Instant } from '../time';
import type { AirportBriefing } from './briefing';
import { BRIEFING_SOURCES, SOURCE_NAMES, type BriefingSource } from './snapshot';
import type { DataWarning, Reason, Situation } from './types';

/** A briefing that has not been refreshed for this long is never GO. */
const MAX_SNAPSHOT_AGE = 20 * MINUTE;

// Some stations date a report a few minutes ahead, and no two clocks agree exactly.
const MAX_LEAD = 15 * MINUTE;
// The backend calls a copy that has fallen this far behind failed, so only the clock can be wrong.
const MAX_LAG = 60 * MINUTE;

const UNCHECKED: Record<BriefingSource, string> = {
  metar: 'The METAR source is unavailable, so the current weather is not confirmed.',
  taf: 'The TAF source is unavailable, so the forecast is not confirmed.',
  notam: 'The NOTAM source is unavailable, so closures could not be checked.',
  tfr: 'The TFR source is unavailable, so flight restrictions could not be checked.',
};

const readTimes = ({ sources }: AirportBriefing, onlyGood: boolean): Instant[] =>
  Object.values(sources).flatMap(({ ok, fetchedAt }) =>
    fetchedAt && (ok || !onlyGood) ? [fromIso(fetchedAt)] : []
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

interface Trouble extends DataWarning {
  text: string;
}

function failures({ sources }: AirportBriefing, now: Instant): Trouble[] {
  return BRIEFING_SOURCES.flatMap((source) => {
    const status = sources[source];
    if (!status || status.ok) return [];
    const { errorMessage, fetchedAt } = status;
    const cause = errorMessage ? asSentence(errorMessage) : 'The source did not answer.';
    const age = fetchedAt ? ` Last read ${formatAge(fromIso(fetchedAt), now)}.` : '';
    const title = `${SOURCE_NAMES[source]} unavailable`;
    return [{ about: source, title, detail: cause + age, text: UNCHECKED[source] }];
  });
}

function offlineTrouble(briefing: AirportBriefing, now: Instant): Trouble {
  const reads = readTimes(briefing, false);
  const isEmpty = reads.length === 0 && Object.values(briefing.sources).every(({ ok }) => !ok);
  return {
    about: 'offline',
    title: 'Offline',
    detail: isEmpty
      ? `Nothing is cached for ${briefing.airport.id}.`
      : `Showing cached data from ${formatAge(Math.min(briefing.takenAt, ...reads), now)}.`,
    text: 'You are offline, so newer reports and notices could not be checked.',
  };
}

function troubles(briefing: AirportBriefing, now: Instant, offline: boolean): Trouble[] {
  const found = failures(briefing, now);
  const age = now - briefing.takenAt;
  if (offline) {
    const offlineNow = offlineTrouble(briefing, now);
    // Being offline is the whole story when nothing answered.
    const allFailed = found.length === Object.keys(briefing.sources).length;
    return allFailed ? [offlineNow] : [offlineNow, ...found];
  }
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

/** Whether the data can be trusted at all: failed sources, its age, and the clock. */
export function checkSources(
  { briefing, wording }: Situation,
  offline: boolean
): { warnings: DataWarning[]; reasons: Reason[] } {
  const found = troubles(briefing, wording.now, offline);
  return {
    warnings: found.map(({ text, ...warning }) => warning),
    reasons: found.map(({ about, text }) => ({
      key: `source:${about}`,
      level: 'INCOMPLETE',
      topic: 'source',
      source: BRIEFING_SOURCES.find((source) => source === about),
      text,
    })),
  };
}
