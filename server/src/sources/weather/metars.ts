import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND, type Instant } from '@preflight/core/time';
import type { Changes, MirrorContext, Source } from '../mirror';
import { WEATHER_SERVICE, weatherUrl } from '../upstream';
import { readBulkFile, revises, type RawReport } from './bulkFile';

export const HISTORY_HOURS = 24;
const MAX_REPORTS_PER_STATION = 300;
const MAX_AGE = 10 * MINUTE;

export interface MetarMemo {
  lastReadAt: Instant;
  /** Every bulk file since then was read, so history has no gap. */
  unbrokenSince: Instant;
}

/** Newest first, one for each time, back to a day before the newest. The earlier argument wins a tie. */
export function mergeReports(...lists: RawReport[][]): RawReport[] {
  const byTime = new Map<Instant, RawReport>();
  for (const report of lists.flat()) {
    const held = byTime.get(report[0]);
    if (!held || (revises(report) && !revises(held))) byTime.set(report[0], report);
  }
  const reports = [...byTime.values()].sort(([a], [b]) => b - a);
  const oldest = (reports[0]?.[0] ?? 0) - HISTORY_HOURS * HOUR;
  return reports.filter(([at]) => at >= oldest).slice(0, MAX_REPORTS_PER_STATION);
}

/** The bulk file has each station's latest report, so history builds up poll by poll. */
export const metarSource = ({ env }: MirrorContext): Source<RawReport, MetarMemo> => ({
  name: 'metar',
  service: WEATHER_SERVICE,
  intervalMs: MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: MAX_AGE,
  size: { floor: 2500, keeps: 0.8 },

  async poll({ now, signal, entries, memo, requireWhole, save }) {
    const file = await readBulkFile(weatherUrl(env), 'METAR', { now, signal, entries });
    const changes: Changes = new Map();
    for (const { station, report } of file.reports) {
      if (entries.holds(station, report)) continue;
      const changed = changes.get(station);
      const held = changed ? JSON.parse(changed) : entries.get(station);
      changes.set(station, JSON.stringify(mergeReports([report], held)));
      if (changes.size % 200 === 0) await letRequestsRun();
    }
    await save({ changes, unread: file.unread });
    file.requireFresh();
    requireWhole(file.stations);
    const { lastReadAt = 0, unbrokenSince } = memo();
    const since = now - lastReadAt > MAX_AGE ? now : unbrokenSince;
    await save({ memo: { lastReadAt: now, unbrokenSince: since } });
  },
});
