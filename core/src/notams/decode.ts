import type { Instant, TimeSpan } from '../time';
import { formatNumber } from '../units';
import { readNotamFields } from './fields';
import { unreadClosure } from './meaning/closures';
import { emptyReading, readMessage } from './meaning/read';
import { readSchedule } from './schedule/read';
import type { KnownFields, Notam, Schedule } from './types';

/** In characters. A ten-part security notice has about 14,000. */
export const MAX_NOTAM_LENGTH = 100_000;
const TOO_LONG = `The notice is longer than ${formatNumber(MAX_NOTAM_LENGTH)} characters, and was not decoded.`;
const HEADING_LENGTH = 400;

/**
 * The FAA's field has two spellings in one ("Daily:SS-SR~DLY SS-SR"), and can lack the hours that
 * the text has. The first that can be read and gives hours wins.
 */
function scheduleOf(field = '', inText = '', validity: TimeSpan): Schedule | undefined {
  if (!field) return inText ? readSchedule(inText, validity) : undefined;
  const schedules = [...new Set([...field.split('~', 2).reverse(), inText])]
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text) => readSchedule(text, validity));
  const read = schedules.filter(({ problem }) => !problem);
  return read.find(({ text }) => /\d{4}|S[RS]\b|H24/.test(text)) ?? read[0] ?? schedules[0];
}

/** Decodes one notice in any format. Never throws. */
export function decodeNotam(raw: string, now: Instant, known: KnownFields = {}): Notam {
  const isTooLong = raw.length > MAX_NOTAM_LENGTH;
  const fields = readNotamFields(isTooLong ? raw.slice(0, HEADING_LENGTH) : raw, now);
  const { body, format, qCode, cancellation } = fields;
  const start = known.start ?? fields.start;
  const end = known.end === undefined ? fields.end : (known.end ?? undefined);
  // An end before the start is a typo, and must not hide the notice.
  const effectiveTo = start !== undefined && end !== undefined && end < start ? undefined : end;
  const effectiveFrom = start ?? now;
  const validity = { from: effectiveFrom, to: effectiveTo ?? Infinity };
  const meaning = cancellation || isTooLong ? emptyReading() : readMessage(fields, validity);
  // Spelt out field by field: spreading the parts took a third of the time of decoding.
  return {
    id: known.id ?? fields.id,
    location: known.location ?? fields.location,
    alsoAt: fields.alsoAt,
    type: meaning.type,
    text: raw,
    body,
    format,
    effectiveFrom,
    effectiveTo,
    estimatedEnd: effectiveTo !== undefined && (known.estimated ?? fields.estimated),
    undated: start === undefined || undefined,
    datesUnread:
      effectiveTo !== end ||
      (fields.datesUnread && (start === undefined || end === undefined)) ||
      undefined,
    schedule: scheduleOf(known.schedule, fields.scheduleText, validity),
    cancellation,
    supersedes: fields.supersedes,
    parts: fields.parts,
    qCode,
    position: fields.position,
    limits: fields.limits,
    closures: isTooLong ? [unreadClosure()] : meaning.closures,
    runwayConditions: meaning.runwayConditions,
    outage: meaning.outage,
    unlit: meaning.unlit,
    unread: meaning.unread,
    worthNoting: meaning.worthNoting,
    refused: isTooLong ? TOO_LONG : undefined,
  };
}
