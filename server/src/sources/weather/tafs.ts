import { HOUR, MINUTE, SECOND, type Instant } from '@preflight/core/time';
import type { MirrorContext, Source } from '../mirror';
import { WEATHER_SERVICE, weatherUrl } from '../upstream';
import { readBulkFile, revises, type RawReport } from './bulkFile';

/** A station's last TAF. Once it has left the file, its time shows that the station issues them. */
type LastTaf = RawReport | [issuedAt: Instant];

/** The station list is no guide: it flags many stations that never issue one. */
export const ISSUES_TAFS_FOR = 36 * HOUR;

export const isInFile = (taf?: LastTaf): taf is RawReport => taf?.[1] !== undefined;

/** An amendment comes just after the forecast whose time it bears. */
const issuedAt = (taf: LastTaf): Instant => taf[0] + Number(revises(taf));

const newestOf = (tafs: LastTaf[], now: Instant) =>
  tafs.reduce((newest, [at]) => (at <= now ? Math.max(newest, at) : newest), 0);

/** Each station's current TAF. One that leaves the file has been withdrawn or has run out. */
export const tafSource = ({ env }: MirrorContext): Source<LastTaf> => ({
  name: 'taf',
  service: WEATHER_SERVICE,
  intervalMs: 3 * MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 20 * MINUTE,
  size: { floor: 1200, keeps: 0.7 },
  issuedAt,

  async poll({ now, signal, entries, requireWhole, saveAll }) {
    const file = await readBulkFile(weatherUrl(env), 'TAF', { now, signal, entries });
    const held = new Map(entries.keys().map((station) => [station, entries.get(station)[0]!]));
    requireWhole(file.stations);

    const latest = new Map<string, LastTaf>();
    for (const { station, report } of file.reports) {
      const other = latest.get(station);
      if (!other || issuedAt(report) > issuedAt(other)) latest.set(station, report);
    }
    // An older copy of the file knows nothing of what was issued since.
    const madeAt = newestOf([...latest.values()], now);
    const isOlderCopy = madeAt < newestOf([...held.values()], now);
    for (const [station, taf] of held) {
      if (latest.has(station) || now - taf[0] >= ISSUES_TAFS_FOR) continue;
      latest.set(station, isOlderCopy && taf[0] > madeAt ? taf : [issuedAt(taf)]);
    }
    await saveAll(
      [...latest].map(([station, taf]) => [station, [taf]]),
      file.unread
    );
    file.requireFresh();
  },
});
