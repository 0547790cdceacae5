import { HOUR, MINUTE, SECOND } from '@preflight/core/time';
import type { Source } from '../mirror';
import type { SourceSettings } from '../settings';
import { WEATHER_SERVICE } from '../upstream';
import { readBulkFile, requireRecent, revises, type RawReport } from './bulkFile';

const supersedes = (report: RawReport, held: RawReport) =>
  report[0] === held[0] ? revises(report) : report[0] > held[0];

/** Each station's current TAF. One that leaves the file has been withdrawn or has run out. */
export const tafSource = (settings: SourceSettings): Source<RawReport> => ({
  name: 'taf',
  service: WEATHER_SERVICE,
  intervalMs: 3 * MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 20 * MINUTE,

  async poll({ now, signal, entries, save }) {
    const reports = await readBulkFile(settings.WEATHER_URL, 'TAF', signal);
    const latest = new Map<string, RawReport>();
    // One that is misdated into the future would hide the true one.
    for (const { station, report } of reports.filter(({ report: [at] }) => at <= now + HOUR)) {
      const held = latest.get(station);
      if (!held || supersedes(report, held)) latest.set(station, report);
    }
    const lists = new Map([...latest].map(([id, report]) => [id, JSON.stringify([report])]));
    await save({ changes: entries.replacedBy(lists) });
    // Somewhere in the world, forecasts are issued or amended in every hour.
    requireRecent(reports, now, 90 * MINUTE);
  },
});
