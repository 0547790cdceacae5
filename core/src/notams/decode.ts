import type { Instant, TimeSpan } from '../time';
import { formatNumber } from '../units';
import { readEnvelope } from './envelope';
import { classify, isProcedure } from './meaning/classify';
import { readClosures, unreadClosure } from './meaning/closures';
import { readObstacle } from './meaning/obstacle';
import { readOutage } from './meaning/outage';
import { readRunwayConditions } from './meaning/runwayConditions';
import { readSchedule } from './schedule/read';
import type { KnownFields, Notam, Schedule } from './types';

/** In characters. A ten-part security notice has about 14,000. */
export const MAX_NOTAM_LENGTH = 100_000;
const HEADING_LENGTH = 400;

type Meaning = Pick<Notam, 'type' | 'closures' | 'runwayConditions' | 'outage' | 'obstacle'>;
const noMeaning = (): Meaning => ({ type: 'OTHER', closures: [], runwayConditions: [] });

function meaningOf(body: string, format: Notam['format'], qCode?: string): Meaning {
  if (isProcedure(body) && !qCode?.endsWith('LC')) return noMeaning();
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
  if (!field && !inText) return undefined;
  const schedules = [...field.split('~', 2).reverse(), inText]
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text) => readSchedule(text, validity));
  const read = schedules.filter(({ problem }) => !problem);
  return read.find(({ text }) => /\d{4}|S[RS]\b|H24/.test(text)) ?? read[0] ?? schedules[0];
}

/** Decodes one notice in any format. Never throws. */
export function decodeNotam(raw: string, now: Instant, known: KnownFields = {}): Notam {
  const isTooLong = raw.length > MAX_NOTAM_LENGTH;
  const { start, end, estimated, scheduleText, ...envelope } = readEnvelope(
    isTooLong ? raw.slice(0, HEADING_LENGTH) : raw
  );
  const from = known.start ?? start;
  const stated = known.end === undefined ? end : (known.end ?? undefined);
  // An end before the start is a slip, and must not make the notice vanish.
  const effectiveTo =
    from !== undefined && stated !== undefined && stated < from ? undefined : stated;
  const effectiveFrom = from ?? now;
  const validity = { from: effectiveFrom, to: effectiveTo ?? Infinity };
  const notam: Notam = {
    ...envelope,
    ...(envelope.cancellation || isTooLong
      ? noMeaning()
      : meaningOf(envelope.body, envelope.format, envelope.qCode)),
    id: known.id ?? envelope.id,
    location: known.location ?? envelope.location,
    text: raw,
    effectiveFrom,
    effectiveTo,
    estimatedEnd: effectiveTo !== undefined && (known.estimated ?? estimated),
    undated: from === undefined || undefined,
    schedule: scheduleOf(known.schedule, scheduleText, validity),
  };
  if (isTooLong) {
    notam.refused = `The notice is longer than ${formatNumber(MAX_NOTAM_LENGTH)} characters, and was not decoded.`;
    notam.closures = [unreadClosure()];
  }
  return notam;
}
