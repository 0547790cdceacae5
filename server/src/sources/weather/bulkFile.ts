import { fromIso, type Instant } from '@preflight/core/time';
import { MEGABYTE, statusOf, streamUpstream, UpstreamError, WEATHER_SERVICE } from '../upstream';
import { readXml } from '../xmlRecords';

/** A METAR with its observation time, or a TAF with its issue time. */
export type RawReport = [at: Instant, raw: string];

export interface StationReport {
  station: string;
  report: RawReport;
}

const FILES = {
  METAR: { path: 'metars.cache.xml.gz', timeField: 'observation_time' },
  TAF: { path: 'tafs.cache.xml.gz', timeField: 'issue_time' },
};

async function readOnce(baseUrl: string, kind: keyof typeof FILES, signal: AbortSignal) {
  const { path, timeField } = FILES[kind];
  const reports: StationReport[] = [];
  let fields: Record<string, string> = {};
  const body = streamUpstream(`${baseUrl}/data/cache/${path}`, {
    signal,
    gzipped: true,
    maxBytes: 64 * MEGABYTE,
  });
  await readXml(body, WEATHER_SERVICE, {
    close(name, text, parent) {
      if (parent === 'errors') throw new UpstreamError(`${WEATHER_SERVICE} reported an error.`);
      if (parent === kind) fields[name] = text;
      if (name !== kind) return;
      const { station_id: station, raw_text: raw = '', [timeField]: time = '' } = fields;
      const at = fromIso(time);
      if (station && raw.trim() && at) reports.push({ station, report: [at, raw.trim()] });
      fields = {};
    },
  });
  if (reports.length === 0) throw new UpstreamError(`${WEATHER_SERVICE} sent no ${kind}s at all.`);
  return reports;
}

/** Every report in a bulk file. The service's gateway drops about one call in sixty. */
export const readBulkFile: typeof readOnce = (...call) =>
  readOnce(...call).catch((error) => {
    const status = statusOf(error);
    if (status === 502 || status === 504) return readOnce(...call);
    throw error;
  });

/** A file that has stopped being renewed is still served with a 200. */
export function requireRecent(reports: StationReport[], now: Instant, withinMs: number): void {
  // Several, so that one misdated report cannot pass an old file off as new.
  const recent = reports.filter(({ report: [at] }) => at <= now && now - at <= withinMs);
  if (recent.length < Math.min(5, reports.length)) {
    throw new UpstreamError(`${WEATHER_SERVICE} is sending old reports.`);
  }
}

/** Of two reports with one time, the correction or amendment. */
export const revises = ([, raw]: RawReport): boolean =>
  /\b(COR|CC[A-Z]|AMD)\b/.test(raw.slice(0, 40));
