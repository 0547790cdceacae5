import { setTimeout as sleep } from 'node:timers/promises';
import type { Ring } from '@preflight/core/geo';
import { decodeTfr } from '@preflight/core/tfrs';
import { HOUR, MINUTE, SECOND, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { baseUrlSchema, readSettings, spacingMsSchema } from '../../settings';
import { isMassLoss, MASS_LOSS_STAY, type MirrorContext, type Source } from '../mirror';
import {
  fetchUpstream,
  MEGABYTE,
  parseRows,
  statusOf,
  unreadable,
  UpstreamError,
} from '../upstream';
import { readOutlines, TFR_SERVICE as service } from './outlines';

/** A TFR in the FAA's list. */
export interface ListedTfr {
  id: string;
  /** A state's code, or "USA". */
  state: string;
  description: string;
  /** Absent when it could not be read. */
  detail?: { xml: string; modified: string };
  /** Where a TFR without a detail is, if the FAA's map shows it. */
  outlines?: Ring[];
  /** When it left the list, and for how long it stays if its detail is still published. */
  unlisted?: { at: Instant; stayMs: number };
}

/** `getTfrList` gives the time of each TFR's last change, which `exportTfrList` lacks. */
const rowSchema = z.object({
  notam_id: z.string().trim().min(1),
  state: z.string().trim().min(1).catch('USA'),
  description: z.string().catch(''),
  mod_abs_time: z.string().nullish().catch(undefined),
});
/** What is left to go by in a row that names no TFR. */
const unnamedSchema = rowSchema.pick({ state: true }).catch({ state: 'USA' });
const MAX_LISTED = 2000;

const settingsSchema = z.object({
  TFR_URL: baseUrlSchema.default('https://tfr.faa.gov'),
  TFR_SPACING_MS: spacingMsSchema.default(250),
});

const INTERVAL = 5 * MINUTE;
/** Details still unread after this long wait for the next poll. */
const DETAILS_TIME = 2 * MINUTE;
/** A list may lack a TFR in error, so one whose detail is still published stays for this long. */
const UNLISTED_STAY = 30 * MINUTE;

function isInForce({ detail }: ListedTfr, now: Instant): boolean {
  const tfr = detail && decodeTfr(detail.xml, now);
  return tfr !== undefined && !('refused' in tfr) && (tfr.activeTo ?? Infinity) > now;
}

export function tfrSource({ env }: MirrorContext): Source<ListedTfr> {
  const { TFR_URL, TFR_SPACING_MS } = readSettings(settingsSchema, env);

  async function readDetail(id: string, now: Instant, signal: AbortSignal) {
    await sleep(TFR_SPACING_MS, undefined, { signal });
    const url = `${TFR_URL}/download/detail_${encodeURIComponent(id.replace('/', '_'))}.xml`;
    const body = await fetchUpstream(url, {
      service,
      signal,
      timeoutMs: 10 * SECOND,
      maxBytes: 2 * MEGABYTE,
    });
    const xml = new TextDecoder().decode(body);
    const tfr = decodeTfr(xml, now);
    return 'refused' in tfr || tfr.id !== id ? undefined : xml;
  }

  return {
    name: 'tfr',
    service,
    intervalMs: INTERVAL,
    retryMs: MINUTE,
    maxAgeMs: 20 * MINUTE,
    // Standing notices alone come to more than the floor.
    size: { floor: 15, keeps: 0.7 },

    async poll({ now, signal, entries, requireWhole, saveAll }) {
      const body = await fetchUpstream(`${TFR_URL}/tfrapi/getTfrList`, { service, signal });
      const list = parseRows(body, rowSchema, service);
      const rows = new Map(list.rows.map((row) => [row.notam_id, row]));
      if (rows.size === 0) throw new UpstreamError(`${service} sent an empty list.`);
      if (rows.size + list.unread.length > MAX_LISTED) throw unreadable(service);
      requireWhole(rows);

      const listed: ListedTfr[] = [];
      let giveUpAt = performance.now() + DETAILS_TIME;
      for (const { notam_id: id, state, description, mod_abs_time } of rows.values()) {
        // With no time of change to go by, a detail is read again each hour.
        const modified = mod_abs_time ?? String(Math.floor(now / HOUR));
        let { detail } = entries.get(id)[0] ?? {};
        if (detail?.modified !== modified) {
          const reading = performance.now() < giveUpAt ? readDetail(id, now, signal) : undefined;
          const xml = await reading?.catch((error) => {
            signal.throwIfAborted();
            if (statusOf(error) === 429) giveUpAt = 0;
          });
          detail = xml ? { xml, modified } : undefined;
        }
        listed.push({ id, state, description, detail });
      }

      const lacked = entries.keys().flatMap((id) => (rows.has(id) ? [] : entries.get(id)));
      const justLost = lacked.filter((tfr) => !tfr.unlisted && isInForce(tfr, now));
      const stayMs = isMassLoss(justLost.length) ? MASS_LOSS_STAY : UNLISTED_STAY;
      for (const { unlisted = { at: now, stayMs }, ...held } of lacked) {
        if (!held.detail || Math.abs(now - unlisted.at) >= unlisted.stayMs) continue;
        const reading = performance.now() < giveUpAt ? readDetail(held.id, now, signal) : undefined;
        const isGone = await reading?.then(
          (xml) => !xml,
          (error) => statusOf(error) === 404
        );
        if (!isGone) listed.push({ ...held, unlisted });
      }

      const unread = listed.filter(({ detail }) => !detail);
      if (unread.length > 0) {
        const outlines = await readOutlines(TFR_URL, signal).catch(() => undefined);
        for (const tfr of unread) tfr.outlines = outlines?.get(tfr.id);
      }
      for (const [index, row] of list.unread.entries()) {
        listed.push({ id: `(unnamed ${index + 1})`, ...unnamedSchema.parse(row), description: '' });
      }
      await saveAll(listed.map((tfr) => [tfr.id, [tfr]]));
    },
  };
}
