import type { Instant, TimeSpan } from '../time';
import { formatNumber } from '../units';
import { readNotamFields } from './fields';
import { classify, isProcedure } from './meaning/classify';
import { readClosures, unreadClosure } from './meaning/closures';
import { readObstacle } from './meaning/obstacle';
import { readOutage } from './meaning/outage';
import { readRunwayConditions } from './meaning/runwayConditions';
import { saysClosed } from './meaning/screening';
import { readSchedule } from './schedule/read';
import type { KnownFields, Notam, Schedule } from './types';

/** In characters. A ten-part security notice has about 14,000. */
export const MAX_NOTAM_LENGTH = 100_000;
const TOO_LONG = `The notice is longer than ${formatNumber(MAX_NOTAM_LENGTH)} characters, and was not decoded.`;
const HEADING_LENGTH = 400;

type Meaning = Pick<Notam, 'type' | 'closures' | 'runwayConditions' | 'outage' | 'obstacle'>;
const noMeaning = (): Meaning => ({ type: 'OTHER', closures: [], runwayConditions: [] });

function meaningOf(body: string, format: Notam['format'], qCode?: string): Meaning {
  if (isProcedure(body) && !qCode?.endsWith('LC')) return noMeaning();
  if (body.startsWith('OBST ') && !saysClosed(body)) {
    return { type: 'OBSTACLE', closures: [], runwayConditions: [], obstacle: readObstacle(body) };
  }
  const closures = readClosures(body, qCode);
  const runwayConditions = readRunwayConditions(body);
  const classified = classify(body, closures, { usesKeywords: format !== 'icao', qCode });
  const type = runwayConditions.length > 0 && classified !== 'CLOSURE' ? 'RUNWAY' : classified;
  if (type === 'OBSTACLE')
    return { type, closures, runwayConditions, obstacle: readObstacle(body) };
  const outage = type === 'CLOSURE' || type === 'RESTRICTION' ? undefined : readOutage(body);
  return { type, closures, runwayConditions, outage };
}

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
  const fields = readNotamFields(isTooLong ? raw.slice(0, HEADING_LENGTH) : raw);
  const { body, format, qCode, cancellation } = fields;
  const meaning = cancellation || isTooLong ? noMeaning() : meaningOf(body, format, qCode);
  const start = known.start ?? fields.start;
  const end = known.end === undefined ? fields.end : (known.end ?? undefined);
  // An end before the start is a typo, and must not hide the notice.
  const effectiveTo = start !== undefined && end !== undefined && end < start ? undefined : end;
  const effectiveFrom = start ?? now;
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
    schedule: scheduleOf(known.schedule, fields.scheduleText, {
      from: effectiveFrom,
      to: effectiveTo ?? Infinity,
    }),
    cancellation,
    supersedes: fields.supersedes,
    parts: fields.parts,
    qCode,
    position: fields.position,
    limits: fields.limits,
    closures: isTooLong ? [unreadClosure()] : meaning.closures,
    runwayConditions: meaning.runwayConditions,
    outage: meaning.outage,
    obstacle: meaning.obstacle,
    refused: isTooLong ? TOO_LONG : undefined,
  };
}
