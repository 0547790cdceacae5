import type { Airport } from '../airports/types';
import { decodeNotam, notamToRecord, splitNotams } from '../notams';
import {
  decodeMetar,
  decodeTaf,
  metarToRecord,
  splitReports,
  tafToRecords,
  type Metar,
  type Taf,
} from '../reports';
import {
  areasOfNotice,
  decodeTfr,
  isTfrNotice,
  isWebPage,
  reachesField,
  tfrsAmong,
  tfrsNear,
  tfrToRecord,
} from '../tfrs';
import { toIso, type Instant } from '../time';
import { AIRPORT_SNAPSHOT_VERSION, type AirportSnapshot } from './airportSnapshot';
import { failedReply } from './collect';

/** The sources that a text can be given for. The others are not checked. */
export const TEXT_SOURCES = ['metar', 'taf', 'notam', 'tfr'] as const;
type TextSource = (typeof TEXT_SOURCES)[number];

/** Raw texts in place of the sources. With no `taf`, the airport issues none. */
interface GivenTexts {
  /** The code that the airport was found by, which older texts may use: KPBI is now KDJT. */
  code?: string;
  metar?: string | null;
  taf?: string | null;
  notams?: string[] | null;
  tfrs?: string[] | null;
  failed?: TextSource[] | null;
}

const TFR_RADIUS_NM = 30;

/** Whether a report's station or a notice's location is this airport. No name means that it is. */
function namesAirport(location: string | undefined, airport: Airport, asked?: string): boolean {
  const { id, icao, faa } = airport;
  const codes = [id, icao, faa, faa && `K${faa}`, asked, asked?.replace(/^K(?=\w{3}$)/, '')];
  return !location || codes.includes(location);
}

const timeOf = (report: Metar | Taf) =>
  (report.kind === 'metar' ? report.observedAt : report.issuedAt) ?? 0;

/** The airport's own reports in a text, newest first. With none, whatever else it holds. */
function reportsIn<Report extends Metar | Taf>(
  text: string | null | undefined,
  decode: (raw: string) => Report,
  isHere: (station?: string) => boolean
): Report[] {
  if (!text?.trim()) return [];
  const reports = splitReports(text).map(decode);
  // A piece that is no report may be a part of one, so the text is then read as a whole.
  if (reports.some((report) => !timeOf(report))) return [decode(text)];
  const own = reports.filter(({ station }) => isHere(station));
  return (own.length > 0 ? own : reports).sort(
    (a, b) => timeOf(b) - timeOf(a) || Number(b.corrected) - Number(a.corrected)
  );
}

/** The FAA's list leaves out a cancelled TFR. Given texts may hold both it and its cancellation. */
function standingNotices(given: GivenTexts, now: Instant) {
  const isWhole = (text: string) => text.trimStart().startsWith('<') || isWebPage(text);
  const read = (texts: string[]) =>
    texts.flatMap(splitNotams).map((text) => decodeNotam(text, now));
  const notices = read(given.notams ?? []);
  const tfrs = read(given.tfrs?.filter((text) => !isWhole(text)) ?? []);
  const cancelled = new Set(
    [...tfrs, ...notices].map((one) => (one.cancellation ? one.supersedes : undefined))
  );
  const tfrTexts = [
    ...(given.tfrs?.filter(isWhole) ?? []),
    ...tfrs.filter((one) => !(one.cancellation && one.supersedes)).map(({ text }) => text),
  ];
  return {
    tfrResults: tfrTexts
      .map((text) => decodeTfr(text, now))
      .filter((result) => 'refused' in result || !cancelled.has(result.id)),
    notices: notices.filter(({ id, body }) => !(cancelled.has(id) && isTfrNotice(body))),
  };
}

/** The snapshot that the backend would have given, had the sources held these texts at `now`. */
export function snapshotFromTexts(
  airport: Airport,
  given: GivenTexts,
  now: Instant
): AirportSnapshot {
  const takenAt = toIso(now);
  function reply<Record>(source: TextSource, data: Record[], problem?: string) {
    const failure = problem ?? (given.failed?.includes(source) ? 'The source failed.' : undefined);
    if (failure) return { ...failedReply(source, failure), data };
    return { data, status: { source, ok: true, fetchedAt: takenAt } };
  }
  const isHere = (place?: string) => namesAirport(place, airport, given.code?.trim().toUpperCase());
  const elsewhere = (station: string | undefined) =>
    isHere(station) ? undefined : `The report given is for ${station}, not ${airport.id}.`;

  const metars = reportsIn(given.metar, (raw) => decodeMetar(raw, now), isHere);
  const [taf] = reportsIn(given.taf, (raw) => decodeTaf(raw, now), isHere);
  const [metarProblem, tafProblem] = [elsewhere(metars[0]?.station), elsewhere(taf?.station)];
  const { tfrResults, notices } = standingNotices(given, now);
  const notams = notices.filter(
    (notam) =>
      [notam.location, ...(notam.alsoAt ?? [])].some(isHere) ||
      tfrsNear(tfrsAmong([notam]), [airport], TFR_RADIUS_NM).length > 0 ||
      areasOfNotice(notam).some((area) => reachesField(area, airport))
  );
  const tfrs = tfrResults.flatMap((result) => ('refused' in result ? [] : [result]));
  const [tfrProblem] = tfrResults.flatMap((result) =>
    'refused' in result ? [result.message] : []
  );

  return {
    version: AIRPORT_SNAPSHOT_VERSION,
    airport,
    takenAt,
    metar: reply('metar', metarProblem ? [] : metars.map(metarToRecord), metarProblem),
    taf: {
      ...reply('taf', taf && !tafProblem ? tafToRecords(taf) : [], tafProblem),
      notIssued: taf || given.failed?.includes('taf') ? [] : [airport.id],
    },
    notam: reply('notam', notams.map(notamToRecord)),
    tfr: {
      ...reply('tfr', tfrsNear(tfrs, [airport], TFR_RADIUS_NM).map(tfrToRecord), tfrProblem),
      nearAbroad: airport.country !== 'US',
    },
  };
}
