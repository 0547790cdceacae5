import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { GUIDANCE_GOOD_FOR, GUIDANCE_ROWS } from '@preflight/core/api';
import { DAY, fromIso, HOUR, MINUTE, toIso, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { optionalUrlSchema, readSettings } from '../../settings';
import { NO_ITEMS, type Changes, type MirrorContext, type Source } from '../mirror';
import { statusOf, streamUpstream, unreadable, UpstreamError } from '../upstream';
import type { RawReport } from './bulkFile';

const service = "The weather service's guidance server";

const settingsSchema = z.object({
  GUIDANCE_URL: optionalUrlSchema('https://nomads.ncep.noaa.gov'),
});

const HEADING = /^ *\w{3,4} +GFS LAMP GUIDANCE +(\d\d?)\/(\d\d)\/(\d{4}) +(\d\d)(\d\d) UTC/;
/** A name, then 25 cells of three characters. */
const WHOLE_ROW = /^ \w{3} [\w -]{75} *$/;
const ROWS_OF_EVERY_STATION = ['UTC', 'CIG', 'VIS'];
const BETWEEN_BLOCKS = /\n *\n|\n(?= \w{3,4} +GFS LAMP)/;
/** A blank line follows each station, whose last possible row is OBV. */
const WHOLE_ENDING = /^\s*$|\n OBV .{75}\s*$/;
const MAX_BLOCK_LENGTH = 10_000;

/** The run of half past the hour is the one that reaches 25 hours. */
export const runBefore = (at: Instant): Instant => at - ((at - 30 * MINUTE) % HOUR);

export function bulletinPath(run: Instant): string {
  const [day, hour] = toIso(run).replaceAll('-', '').split(/[T:]/);
  return `/pub/data/nccf/com/lmp/prod/lmp.${day}/lmp.t${hour}30z.lavtxt.ascii`;
}

/** NaN when the text does not start with a station's heading. */
export function runOf(block: string): Instant {
  const [, month = '', day, year, hour, minute] = HEADING.exec(block) ?? [];
  return fromIso(`${year}-${month.padStart(2, '0')}-${day}T${hour}:${minute}:00Z`);
}

/** One station's heading and the rows that briefings use. It has no `entry` if it is damaged. */
function stationBlock(block: string) {
  const [heading = '', ...rows] = block.split('\n').filter((line) => line.trim());
  const used = rows.filter((row) => GUIDANCE_ROWS.includes(row.slice(1, 4)));
  const names = new Set(used.map((row) => row.slice(1, 4)));
  const isWhole =
    names.size === used.length &&
    ROWS_OF_EVERY_STATION.every((name) => names.has(name)) &&
    rows.every((row) => WHOLE_ROW.test(row.padEnd(80)));
  const at = runOf(heading);
  const raw = [heading, ...used].map((line) => line.trimEnd()).join('\n');
  return {
    station: /\w{3,4}/.exec(heading)?.[0],
    at,
    entry: isWhole && JSON.stringify([[at, raw]]),
  };
}

/** Piece by piece, so that requests are answered meanwhile. */
async function readBulletin(body: AsyncIterable<Uint8Array>) {
  const blocks = [];
  let rest = '';
  for await (const piece of body) {
    const parts = (rest + Buffer.from(piece).toString()).replaceAll('\r', '').split(BETWEEN_BLOCKS);
    rest = parts.pop()!;
    if (rest.length > MAX_BLOCK_LENGTH) throw unreadable(service);
    for (const part of parts) blocks.push(stationBlock(part));
    await letRequestsRun();
  }
  if (!WHOLE_ENDING.test(rest)) throw unreadable(service);
  return [...blocks, stationBlock(rest)];
}

/** Each station's block of the newest LAMP bulletin that had it. */
export function guidanceSource({
  env,
}: MirrorContext): Source<RawReport, { run: Instant }> | undefined {
  const { GUIDANCE_URL } = readSettings(settingsSchema, env);
  if (!GUIDANCE_URL) return undefined;

  /** The newest bulletin since `held`. A run appears some minutes after its time. */
  async function fetchNewer(held: Instant, now: Instant, signal: AbortSignal) {
    for (let run = runBefore(now); run > Math.max(held, now - GUIDANCE_GOOD_FOR); run -= HOUR) {
      const request = { service, signal, timeoutMs: 2 * MINUTE };
      const body = streamUpstream(GUIDANCE_URL + bulletinPath(run), request);
      const blocks = await readBulletin(body).catch((error) => {
        if (statusOf(error) !== 403 && statusOf(error) !== 404) throw error;
      });
      if (blocks) return blocks;
    }
    if (now - held <= GUIDANCE_GOOD_FOR) return undefined;
    throw new UpstreamError(`${service} has no bulletin of the last 6 hours.`);
  }

  return {
    name: 'guidance',
    service,
    intervalMs: 5 * MINUTE,
    retryMs: 2 * MINUTE,
    maxAgeMs: GUIDANCE_GOOD_FOR,
    size: { floor: 2000, keeps: 0.9 },

    async poll({ now, signal, entries, memo, requireWhole, save }) {
      const { run: lastRun = 0 } = memo();
      const held = lastRun <= now ? lastRun : 0;
      const blocks = await fetchNewer(held, now, signal);
      if (!blocks) return held;

      const run = blocks.reduce((newest, { at }) => (at <= now ? Math.max(newest, at) : newest), 0);
      if (run === 0) throw unreadable(service);
      if (run < Math.max(held, now - GUIDANCE_GOOD_FOR)) {
        throw new UpstreamError(`${service} is sending an old bulletin.`);
      }
      const changes: Changes = new Map();
      for (const { station, at, entry } of blocks) {
        if (station && entry && at === run) changes.set(station, entry);
      }
      requireWhole(changes);
      // A station that the bulletin lacks is missed for a day, and then taken to be withdrawn.
      const lacked = entries.keys().filter((station) => !changes.has(station));
      const named = new Set([...lacked, ...blocks.flatMap(({ station }) => station ?? [])]);
      const unread = [...named].filter((station) => !changes.has(station));
      for (const id of lacked) if (now - entries.get(id)[0]![0] > DAY) changes.set(id, NO_ITEMS);
      await save({ changes, unread, memo: { run } });
      return run;
    },
  };
}
