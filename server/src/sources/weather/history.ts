import { DAY, MINUTE, SECOND, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { readSettings, spacingMsSchema } from '../../settings';
import { Mirror, type Changes, type MirrorContext } from '../mirror';
import { fetchUpstream, parseRows, WEATHER_SERVICE, weatherUrl } from '../upstream';
import { FUTURE_ALLOWANCE, type RawReport } from './bulkFile';
import { HISTORY_HOURS, mergeReports, type MetarMemo } from './metars';

/** The service silently cuts a reply at about this many rows. */
const ROW_CAP = 399;
/** A station may report 90 times a day, and more in changing weather. */
const STATIONS_PER_CALL = 4;
const MAX_WAITING_STATIONS = 500;

/** History gets 40 of the 100 calls a minute that the service allows for everything. */
const settingsSchema = z.object({ WEATHER_HISTORY_SPACING_MS: spacingMsSchema.default(1500) });

const rowSchema = z.object({ icaoId: z.string(), obsTime: z.number(), rawOb: z.string() });

interface Backfill {
  askedAt: Instant;
  reports: RawReport[];
}

/**
 * A station's past day. After a start or an outage the bulk polls have gaps, which are filled once
 * for each station that someone asks about, at a fixed pace.
 */
export function createHistory(metars: Mirror<RawReport, MetarMemo>, context: MirrorContext) {
  const baseUrl = weatherUrl(context.env);
  const waiting = new Set<string>();
  let callsToMakeSingly = 0;

  const mirror = new Mirror<Backfill>(
    {
      name: 'metar-history',
      service: WEATHER_SERVICE,
      intervalMs: readSettings(settingsSchema, context.env).WEATHER_HISTORY_SPACING_MS,
      retryMs: MINUTE,
      maxAgeMs: Infinity,
      wanted: () => waiting.size > 0,

      async poll({ now, signal, save }) {
        for (const station of waiting) if (!hasGaps(station)) waiting.delete(station);
        const stations = [...waiting].slice(0, callsToMakeSingly > 0 ? 1 : STATIONS_PER_CALL);
        if (stations.length === 0) return;
        callsToMakeSingly--;
        for (const station of stations) waiting.delete(station);

        const query = new URLSearchParams({
          ids: stations.join(),
          hours: String(HISTORY_HOURS),
          format: 'json',
        });
        const body = await fetchUpstream(`${baseUrl}/api/data/metar?${query}`, { signal });
        const rows = body.length > 0 ? parseRows(body, rowSchema, WEATHER_SERVICE).rows : [];
        if (rows.length >= ROW_CAP && stations.length > 1) {
          for (const station of stations) waiting.add(station);
          callsToMakeSingly = waiting.size;
          return;
        }
        const changes: Changes = new Map();
        for (const station of stations) {
          const reports = rows
            .filter(({ icaoId }) => icaoId === station)
            .map(({ obsTime, rawOb }): RawReport => [obsTime * SECOND, rawOb])
            .filter(([at]) => at <= now + FUTURE_ALLOWANCE.METAR);
          changes.set(station, JSON.stringify([{ askedAt: now, reports }]));
        }
        await save({ changes });
      },
    },
    context
  );

  function hasGaps(station: string): boolean {
    const { unbrokenSince } = metars.memo();
    if (unbrokenSince !== undefined && context.clock() - unbrokenSince >= DAY) return false;
    const [backfill] = mirror.entries.get(station);
    return !backfill || backfill.askedAt < (unbrokenSince ?? 0);
  }

  return {
    mirror,

    /** Newest first. */
    reportsOf: (station: string): RawReport[] =>
      mergeReports(metars.entries.get(station), mirror.entries.get(station)[0]?.reports ?? []),

    /** Asks for what these stations lack. Undefined when there is nothing to wait for. */
    fillGaps(stations: string[]): Promise<void> | undefined {
      const lacking = stations.filter(hasGaps);
      if (lacking.length === 0) return undefined;
      for (const station of lacking) if (waiting.size < MAX_WAITING_STATIONS) waiting.add(station);
      return mirror.sharedTick();
    },
  };
}
