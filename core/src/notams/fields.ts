import type { Instant } from '../time';
import { unlisted, withoutPrintedPeriod } from './listing';
import { hasParts, joinParts } from './parts';
import { readPosition } from './position';
import { matchesIn } from './regex';
import { splitTrailingSchedule } from './schedule/trailing';
import { isSnowtam, readSnowtam } from './snowtam';
import { readTimestamp } from './timestamp';
import { oneLine, normalizeNotam } from './normalize';
import type { NotamFields, Notam } from './types';

const US_HEADING =
  /^(?:! ?(\w{2,8})|([A-Z]\w{2,3})(?<!RWY|RSC|TWY)(?= \d\d?\/\d{3,4} )) (\d\d?\/\d{3,5}|[A-Z]\d{4}\/\d\d) (?:(?!(?:RWY|TWY|OBST) )(\w{3,4})(?: |$))?(?:\([A-Z]{4} [A-Z]\d{4}\/\d\d\) )?/;
const US_TIMES = /(?:WEF )?\b(\d{10}|\d{12}|WIE)Z? ?- ?(\d{12}|\d{10}|PERM|UFN)Z? ?(EST)?\b/g;
/** The older way to give a start, an end or both. */
const OPEN_ENDED = /(?= [WT])(?: WEF (\d{10}))?(?: TIL (\d{10}))?$/;
const US_CANCELLATION = /^(?:CANCEL(?:L?ED)?|CNL|NOTAMC) (?:FDC |NOTAM )?(\d\d?\/\d{3,5})\b/;
const US_REPLACEMENT = /\bTHIS NOTAM REPLACES (?:FDC |NOTAM )+(\d\/\d{4})\b/;
const REPEATED_AND_CANCELLED = /^[^.]{1,300}\b(?:CLSD|U\/S|(?<!, )(?:TAX|XNG)) CANCELL?ED$/;
const ICAO_HEADING = /([A-Z]?\d{1,5}\/\d{2,4}) ?NOTAM([NRC])\b(?: ([A-Z]?\d{1,5}\/\d{2,4}))?/;
const ICAO_ITEM =
  /(?:^|[ (])(?:Q\) ?\w{3,4} ?\/|A\) ?\w{3,4}\b.{0,80} B\) ?\d{10}|A\) ?[A-Z]{4} [BDE]\)|B\) ?\d{10} ?C\))/;
const ICAO_LIMITS = / F\) ?((?:SFC|GND|FL|\d)[^)]{0,24}?) G\) ?((?:UNL|FL|\d)[^)]{0,24}?)\)?$/;
/** In Alaska and the Pacific, the domestic identifier is no part of the ICAO one. */
const PACIFIC_IDENTIFIER =
  /^(?!ALL|ILS|LOC|NAV|SVC|COM|THE|NEW)\w{3} (?=(?:RWY|TWY|APRON|AD AP|OBST) )/;
/** A fault in the FAA's ICAO rendering: "CLSDTWY YRSTRCTN>0? TO|" stands for "CLSD" or "CLSD TO". */
const FAA_TEMPLATE_BUG = /\bCLSD[^|]{0,60}?RSTRCTN>0\? TO\|( (?!EXC))?/g;

/** Whether the text opens as a U.S. notice or holds the items of an ICAO one. */
export function formatOf(line: string, heading = US_HEADING.exec(line)): Notam['format'] {
  if (heading) return (heading[1] ?? heading[2]) === 'FDC' ? 'fdc' : 'domestic';
  return ICAO_HEADING.test(line.slice(0, 80)) || ICAO_ITEM.test(line) ? 'icao' : 'bare';
}

/** The times nearly always end the notice, so its end is searched first. */
function lastTimesIn(body: string): RegExpExecArray | undefined {
  US_TIMES.lastIndex = body.lastIndexOf(' ') + 1;
  const last = body.includes('WEF') ? null : US_TIMES.exec(body);
  return (
    last ?? matchesIn(body, US_TIMES, body.length - 40).pop() ?? matchesIn(body, US_TIMES).pop()
  );
}

const stampIn = (item: string) => readTimestamp(/^\d{10,12}/.exec(item)?.[0]);

/** A start or end that is neither a time nor a word that stands for one. */
const isMistyped = (time: Instant | undefined, item = '') =>
  time === undefined && !/^(?:$|WIE|PERM|UFN)/.test(item);

function readUs(
  line: string,
  format: Notam['format'],
  heading: RegExpExecArray | null
): NotamFields {
  let body = line.slice(heading?.[0].length ?? 0);
  const times = lastTimesIn(body);
  const after = times ? body.slice(times.index + times[0].length) : '';
  // An FDC notice may quote other periods in its text; its own comes last.
  if (times && (after.length < 3 || format !== 'fdc')) {
    body = `${body.slice(0, times.index)}${after === '.' ? '' : after.trim()}`.trim();
  }
  const openEnded = times ? null : OPEN_ENDED.exec(body);
  if (openEnded) body = body.slice(0, openEnded.index);
  const cancels = US_CANCELLATION.exec(body);
  const start = readTimestamp(
    times?.[1] ?? openEnded?.[1] ?? /\b(?:WEF|EFFECTIVE) (\d{10})\b/.exec(body)?.[1]
  );
  const end = readTimestamp(times ? times[2] : openEnded?.[2]);
  return {
    id: heading?.[3] ?? '',
    location: heading?.[4] ?? heading?.[1] ?? '',
    format,
    body,
    start,
    end,
    estimated: times?.[3] !== undefined,
    datesUnread: times && (isMistyped(start, times[1]) || isMistyped(end, times[2])),
    cancellation: cancels !== null,
    supersedes: (cancels ??
      (format === 'fdc' && body.includes('REPLACES') ? US_REPLACEMENT.exec(body) : null))?.[1],
  };
}

/** Items other than Q come in order and end at E, whose free text may hold look-alikes such as "POINT C)". */
function icaoItems(line: string): Record<string, string | undefined> {
  const items: Record<string, string> = {};
  let name = 'heading';
  let from = 0;
  for (let at = line.indexOf(')', 1); at > 0; at = line.indexOf(')', at + 1)) {
    const next = line.charAt(at - 1);
    if (
      !'QABCDE'.includes(next) ||
      !' ('.includes(line.charAt(at - 2)) ||
      next in items ||
      next === name ||
      (next !== 'Q' && name !== 'Q' && name !== 'heading' && next < name)
    )
      continue;
    items[name] = line.slice(from, Math.max(0, at - 2)).trim();
    name = next;
    from = at + 1;
    if (name === 'E') break;
  }
  items[name] = line.slice(from).trim();
  return items;
}

function readIcao(line: string): NotamFields {
  const items = icaoItems(line);
  const { heading = '', Q = '', A = '', B = '', C = '', D } = items;
  // If "E)" is missing, the message follows the end time.
  const E = items.E ?? (D ? '' : C.replace(/^(?:\d+|PERM) ?(?:EST\b)? ?/, ''));
  const numbers = ICAO_HEADING.exec(heading);
  const limits = E.includes(' F)') ? ICAO_LIMITS.exec(E) : null;
  const location = /^\w+/.exec(A)?.[0] ?? '';
  let body = limits ? E.slice(0, limits.index) : E;
  if (/\((?:[A-Z]?\d{1,5}\/|$)/.test(heading) && !heading.includes(')') && !limits)
    body = body.replace(/ ?\)$/, '');
  // The FAA opens its ICAO rendering with the domestic identifier.
  if (/^[KP]/.test(location) && body.startsWith(`${location.slice(1)} `)) body = body.slice(4);
  if (location.startsWith('P')) body = body.replace(PACIFIC_IDENTIFIER, '');
  const start = stampIn(B);
  const end = stampIn(C);
  return {
    id: numbers?.[1] ?? /\b[A-Z]\d{4}\/\d\d\b/.exec(heading)?.[0] ?? '',
    location,
    alsoAt: (A !== location && A.slice(location.length).match(/\b[A-Z]{4}\b/g)) || undefined,
    format: 'icao',
    body: body.includes('|')
      ? body.replace(FAA_TEMPLATE_BUG, (_, more?: string) => (more ? 'CLSD TO ' : 'CLSD'))
      : body,
    start,
    end,
    estimated: /\d ?EST\b/.test(C),
    datesUnread: isMistyped(start, B) || isMistyped(end, C),
    scheduleText: D || undefined,
    cancellation: numbers?.[2] === 'C',
    supersedes: numbers?.[3],
    qCode: /\/ ?(Q[A-Z]{4}) ?\//.exec(Q)?.[1],
    position: readPosition(Q),
    limits: limits ? { lower: limits[1] ?? '', upper: limits[2] ?? '' } : undefined,
  };
}

function readPublished(line: string): NotamFields {
  const heading = US_HEADING.exec(line);
  const format = formatOf(line, heading);
  return format === 'icao' ? readIcao(line) : readUs(line, format, heading);
}

function readOne(text: string, now: Instant): NotamFields {
  const listed = unlisted(oneLine(text));
  const fields = Object.assign(readPublished(listed.line), listed.fields);
  if (fields.start !== undefined || fields.end !== undefined) return fields;
  const printed = withoutPrintedPeriod(listed.line, fields.id, now);
  if (printed.line === listed.line) return Object.assign(fields, printed.fields);
  return Object.assign(readPublished(printed.line), listed.fields, printed.fields);
}

/** Reads the heading, times and schedule of a notice in any format, and joins its parts. */
export function readNotamFields(raw: string, now: Instant): NotamFields {
  const text = normalizeNotam(raw);
  if (isSnowtam(text)) return readSnowtam(oneLine(text), now);
  const fields = hasParts(text)
    ? joinParts(text, (part) => readOne(part, now))
    : readOne(text, now);
  if (fields.body.endsWith('ED') && REPEATED_AND_CANCELLED.test(fields.body)) {
    fields.cancellation = true;
  }
  const refersToText =
    fields.scheduleText && /^(?:SEE|REF) (?:TEXT|ITEM E|E\b)/.test(fields.scheduleText);
  const isFreeText = fields.format === 'icao' && !refersToText;
  if (isFreeText && fields.scheduleText) return fields;
  const trailing = splitTrailingSchedule(fields.body, isFreeText);
  return trailing ? Object.assign(fields, trailing) : fields;
}
