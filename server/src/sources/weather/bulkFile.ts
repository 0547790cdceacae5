import { decodeMetar, decodeTaf } from '@preflight/core/reports';
import { fromIso, HOUR, MINUTE, type Instant } from '@preflight/core/time';
import type { Poll } from '../mirror';
import { statusOf, UpstreamError, WEATHER_SERVICE } from '../upstream';
import { salvage } from '../xmlRecords';
import { readCacheFile } from './cacheFile';

/** A METAR with its observation time, or a TAF with its issue time. */
export type RawReport = [at: Instant, raw: string];

export interface StationReport {
  station: string;
  report: RawReport;
}

/** A report dated later than this is misdated, and would hide every true one after it. */
export const FUTURE_ALLOWANCE = { METAR: 15 * MINUTE, TAF: HOUR };

const FILES = {
  METAR: {
    path: 'metars.cache.xml.gz',
    timeField: 'observation_time',
    ownTime: (raw: string, now: Instant) => decodeMetar(raw, now).observedAt,
    currentFor: 2 * HOUR,
    staleAfter: 20 * MINUTE,
  },
  TAF: {
    path: 'tafs.cache.xml.gz',
    timeField: 'issue_time',
    ownTime: (raw: string, now: Instant) => decodeTaf(raw, now).issuedAt,
    currentFor: 12 * HOUR,
    // Somewhere in the world, forecasts are issued or amended every few minutes.
    staleAfter: 45 * MINUTE,
  },
};

type Kind = keyof typeof FILES;

const stationIn = (raw = '') => /\b([A-Z][A-Z\d]{3}) \d{6}Z/.exec(raw)?.[1];

/** A record that is damaged has no text. */
async function readOnce(baseUrl: string, kind: Kind, signal: AbortSignal) {
  const { path, timeField } = FILES[kind];
  const records = await readCacheFile(`${baseUrl}/data/cache/${path}`, kind, signal, (xml) => ({
    station_id: salvage(xml, 'station_id') ?? stationIn(xml),
  }));
  if (records.length === 0) throw new UpstreamError(`${WEATHER_SERVICE} sent no ${kind}s at all.`);
  return records.map(({ station_id, raw_text: raw, [timeField]: time = '' }) => ({
    station: station_id ?? stationIn(raw),
    raw,
    at: fromIso(time),
  }));
}

/** Whether the report's own day and time are those of `at`. It saves decoding nearly all of them. */
function bearsTime(raw: string, at: Instant): boolean {
  const date = new Date(at);
  const stamp = date.getUTCDate() * 10_000 + date.getUTCHours() * 100 + date.getUTCMinutes();
  return Number(/\b(\d{6})Z/.exec(raw)?.[1]) === stamp;
}

/** Every report in a bulk file. */
export async function readBulkFile(
  baseUrl: string,
  kind: Kind,
  { now, signal, entries }: Pick<Poll<unknown, object>, 'now' | 'signal' | 'entries'>
) {
  const { ownTime, currentFor, staleAfter } = FILES[kind];
  // The service's gateway drops about one call in sixty.
  const records = await readOnce(baseUrl, kind, signal).catch((error) => {
    const status = statusOf(error);
    if (status === 502 || status === 504) return readOnce(baseUrl, kind, signal);
    throw error;
  });
  // A file that has stopped being renewed is still served with a 200. Several reports must be
  // recent, so that a misdated one cannot pass an old file off as new.
  const recent = records.filter(({ at }) => at <= now && now - at <= staleAfter);
  const isFresh = recent.length >= Math.min(5, records.length);
  const isPast = (at: Instant) => at <= now + FUTURE_ALLOWANCE[kind];
  const isCurrent = (at: Instant) => isPast(at) && now - at <= currentFor;

  /** A report names no month, so its own time outranks the file's only where it is a current one. */
  function timeOf(raw: string, given: Instant): Instant | undefined {
    if (isCurrent(given) && bearsTime(raw, given)) return given;
    const own = ownTime(raw, now) ?? NaN;
    return isFresh && isCurrent(own) ? own : [given, own].find(isPast);
  }

  const reports: StationReport[] = [];
  const unread: (string | undefined)[] = [];
  for (const { station, raw, at: given } of records) {
    const at = raw && timeOf(raw, given);
    if (station && raw && at) reports.push({ station, report: [at, raw] });
    else unread.push(station);
  }
  const stations = new Set(reports.map(({ station }) => station));
  const absent = () => entries.keys().filter((station) => !stations.has(station));
  return {
    reports,
    stations,
    /** The stations that a record which could not be read may be from. */
    unread: [...new Set(unread)].flatMap((station) => station ?? absent()),
    requireFresh() {
      if (!isFresh) throw new UpstreamError(`${WEATHER_SERVICE} is sending old reports.`);
    },
  };
}

/** Of two reports with one time, the correction or amendment. */
export const revises = ([, raw = '']: [Instant, string?]): boolean =>
  /\b(COR|CC[A-Z]|AMD)\b/.test(raw.slice(0, 40));
