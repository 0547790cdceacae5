import { DAY, HOUR, MINUTE, SECOND, type Instant } from '@preflight/core/time';
import type { MirrorContext, Source } from '../mirror';
import { requireMost, WEATHER_SERVICE, weatherUrl } from '../upstream';
import { readBulkFile, requireRecent, revises, type RawReport } from './bulkFile';

/**
 * A station's last TAF. Once it has left the file only its time is kept, which shows that the
 * station issues them even if the station list does not say so yet.
 */
type LastTaf = RawReport | [issuedAt: Instant];

const REMEMBERED = 7 * DAY;
/** Somewhere in the world, forecasts are issued or amended every few minutes. */
const FILE_STALE_AFTER = 45 * MINUTE;

export const isInFile = (taf?: LastTaf): taf is RawReport => taf?.[1] !== undefined;

const supersedes = (report: RawReport, held: RawReport) =>
  report[0] === held[0] ? revises(report) : report[0] > held[0];

const newestOf = (reports: RawReport[], now: Instant) =>
  reports.reduce((newest, [at]) => (at <= now ? Math.max(newest, at) : newest), 0);

/** Each station's current TAF. One that leaves the file has been withdrawn or has run out. */
export const tafSource = ({ env }: MirrorContext): Source<LastTaf> => ({
  name: 'taf',
  service: WEATHER_SERVICE,
  intervalMs: 3 * MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 20 * MINUTE,

  async poll({ now, signal, entries, saveAll }) {
    const reports = await readBulkFile(weatherUrl(env), 'TAF', signal);
    const held = new Map(entries.keys().map((station) => [station, entries.get(station)[0]!]));
    const current = [...held.values()].filter(isInFile);
    requireMost(reports.length, current.length, WEATHER_SERVICE);
    // An older copy of the file must not take back an amendment.
    const newest = newestOf(
      reports.map(({ report }) => report),
      now
    );
    if (newest < newestOf(current, now)) return requireRecent(reports, now, FILE_STALE_AFTER);

    const latest = new Map<string, LastTaf>();
    // One that is misdated into the future would hide the true one.
    for (const { station, report } of reports.filter(({ report: [at] }) => at <= now + HOUR)) {
      const other = latest.get(station);
      if (!isInFile(other) || supersedes(report, other)) latest.set(station, report);
    }
    for (const [station, [issuedAt]] of held) {
      if (!latest.has(station) && now - issuedAt < REMEMBERED) latest.set(station, [issuedAt]);
    }
    await saveAll([...latest].map(([station, taf]) => [station, [taf]]));
    requireRecent(reports, now, FILE_STALE_AFTER);
  },
});
