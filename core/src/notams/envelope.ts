import type { Instant } from '../time';
import { readPosition } from './position';
import { splitTrailingSchedule } from './schedule/trailing';
import { readStamp } from './stamp';
import { oneLine, tidy } from './tidy';
import type { Notam } from './types';
import { fromWebListing, isWebListing } from './webListing';

/** Everything about a notice except the meaning of its message. */
export interface Envelope extends Pick<
  Notam,
  | 'id'
  | 'location'
  | 'format'
  | 'body'
  | 'cancellation'
  | 'supersedes'
  | 'parts'
  | 'qCode'
  | 'position'
  | 'limits'
> {
  start?: Instant;
  end?: Instant;
  estimated: boolean;
  scheduleText?: string;
}

const US_HEADING =
  /^(?:! ?(\w{2,8})|([A-Z]\w{2,3})(?<!RWY|RSC|TWY)(?= \d\d?\/\d{3,4} )) (\d\d?\/\d{3,5}) (?:(?!(?:RWY|TWY|OBST) )(\w{3,4})(?: |$))?(?:\([A-Z]{4} [A-Z]\d{4}\/\d\d\) )?/;
const US_TIMES = /(?:WEF )?\b(\d{10}|\d{12}|WIE) ?- ?(\d{12}|\d{10}|PERM|UFN) ?(EST)?\b/g;
const US_CANCELLATION = /^(?:CANCEL(?:L?ED)?|CNL|NOTAMC) (?:FDC |NOTAM )?(\d\d?\/\d{3,5})\b/;
const US_REPLACEMENT = /\bTHIS NOTAM REPLACES (?:FDC |NOTAM )+(\d\/\d{4})\b/;
const REPEATED_AND_CANCELLED = /^[^.]{1,300}\b(?:CLSD|U\/S|TAX|XNG) CANCELL?ED$/;
const ICAO_HEADING = /([A-Z]?\d{1,5}\/\d{2,4}) ?NOTAM([NRC])\b(?: ([A-Z]?\d{1,5}\/\d{2,4}))?/;
const ICAO_ITEM = /(?:^|[ (])([QA-E])\)/g;
const ICAO_LIMITS = / F\) ?((?:SFC|GND|FL|\d)[^)]{0,24}?) G\) ?((?:UNL|FL|\d)[^)]{0,24}?)\)?$/;
const PART_LABEL = /\bPART (\d\d?) OF (\d\d?)\b ?/;
const PART_END = /\bEND\s+PART\s+\d\d?\s+OF\s+\d\d?\b/;
/** A fault in the FAA's ICAO rendering: "CLSDTWY YRSTRCTN>0? TO|" stands for "CLSD" or "CLSD TO". */
const TEMPLATE_DEBRIS = /\bCLSD[^|]{0,60}?RSTRCTN>0\? TO\|( (?!EXC))?/g;

/** Whether the text opens as a U.S. notice or holds the items of an ICAO one. */
export function formatOf(line: string): Notam['format'] {
  const heading = US_HEADING.exec(line);
  if (heading) return (heading[1] ?? heading[2]) === 'FDC' ? 'fdc' : 'domestic';
  const isIcao =
    /(?:^|[ (])(?:Q\) ?\w{3,4} ?\/|A\) ?\w{3,4}\b.{0,80} B\) ?\d{10}|B\) ?\d{10} ?C\))/.test(
      line
    ) || ICAO_HEADING.test(line.slice(0, 80));
  return isIcao ? 'icao' : 'bare';
}

/** The times nearly always end the notice, so its end is searched first. */
function lastTimesIn(body: string): RegExpExecArray | undefined {
  for (const from of [Math.max(0, body.length - 40), 0]) {
    let last: RegExpExecArray | undefined;
    US_TIMES.lastIndex = from;
    for (let match; (match = US_TIMES.exec(body));) last = match;
    if (last) return last;
  }
  return undefined;
}

function readUs(line: string, format: Notam['format']): Envelope {
  const heading = format === 'bare' ? null : US_HEADING.exec(line);
  let body = line.slice(heading?.[0].length ?? 0);
  const times = lastTimesIn(body);
  const after = times ? body.slice(times.index + times[0].length) : '';
  // An FDC notice may quote other periods in its text; its own comes last.
  if (times && (after.length < 3 || format !== 'fdc')) {
    body = `${body.slice(0, times.index)}${after.replace(/^\.$/, '').trim()}`.trim();
  }
  const cancels = US_CANCELLATION.exec(body);
  return {
    id: heading?.[3] ?? '',
    location: heading?.[4] ?? heading?.[1] ?? '',
    format,
    body,
    start: readStamp(times?.[1] ?? /\b(?:WEF|EFFECTIVE) (\d{10})\b/.exec(body)?.[1]),
    end: readStamp(times ? times[2] : /\bTIL (\d{10})$/.exec(body)?.[1]),
    estimated: times?.[3] !== undefined,
    cancellation: cancels !== null,
    supersedes: (cancels ?? (format === 'fdc' ? US_REPLACEMENT.exec(body) : null))?.[1],
  };
}

/** Items come in order and end at E, whose free text may hold look-alikes such as "POINT C)". */
function icaoItems(line: string): Record<string, string | undefined> {
  const items: Record<string, string> = {};
  let [name, from] = ['heading', 0];
  for (const marker of line.matchAll(ICAO_ITEM)) {
    const next = marker[1] ?? '';
    if ('QABCDE'.indexOf(next) <= 'QABCDE'.indexOf(name)) continue;
    items[name] = line.slice(from, marker.index).trim();
    [name, from] = [next, marker.index + marker[0].length];
    if (name === 'E') break;
  }
  items[name] = line.slice(from).trim();
  return items;
}

function readIcao(line: string): Envelope {
  const items = icaoItems(line);
  const { heading = '', Q = '', A = '', B = '', C = '', D } = items;
  // With its "E)" lost, the message runs on from the end time.
  const E = items.E ?? (D ? '' : C.replace(/^(?:\d+|PERM) ?(?:EST\b)? ?/, ''));
  const numbers = ICAO_HEADING.exec(heading);
  const limits = ICAO_LIMITS.exec(E);
  const location = /^\w+/.exec(A)?.[0] ?? '';
  let body = limits ? E.slice(0, limits.index) : E;
  if (line.startsWith('(') && !limits) body = body.replace(/ ?\)$/, '');
  // The FAA opens its ICAO rendering with the domestic identifier.
  if (/^[KP]/.test(location) && body.startsWith(`${location.slice(1)} `)) body = body.slice(4);
  body = body.replace(/^\w{3} (?=(?:RWY|TWY|APRON|AD AP|OBST) )/, (word) =>
    /^P/.test(location) && !/^(?:ALL|ILS|LOC|NAV|SVC|COM|THE|NEW)/.test(word) ? '' : word
  );
  const stampIn = (item: string) => readStamp(/^\d{10,12}/.exec(item)?.[0]);
  return {
    id: numbers?.[1] ?? /\b[A-Z]\d{4}\/\d\d\b/.exec(heading)?.[0] ?? '',
    location,
    format: 'icao',
    body: body.replace(TEMPLATE_DEBRIS, (_, more?: string) => (more ? 'CLSD TO ' : 'CLSD')),
    start: stampIn(B),
    end: stampIn(C),
    estimated: /\d ?EST\b/.test(C),
    scheduleText: D || undefined,
    cancellation: numbers?.[2] === 'C',
    supersedes: numbers?.[3],
    qCode: /\/ ?(Q[A-Z]{4}) ?\//.exec(Q)?.[1],
    position: readPosition(Q),
    limits: limits ? { lower: limits[1] ?? '', upper: limits[2] ?? '' } : undefined,
  };
}

function readOne(text: string): Envelope {
  const whole = oneLine(text);
  const isListed = whole.includes(' UNTIL ') || whole.includes('CREATED:') || isWebListing(whole);
  const { id, line } = isListed ? fromWebListing(whole) : { id: undefined, line: whole };
  const format = formatOf(line);
  const envelope = format === 'icao' ? readIcao(line) : readUs(line, format);
  if (id) envelope.id = id;
  return envelope;
}

/** Later parts of an FDC notice repeat the first lines of its opening, even mid-sentence. */
function withoutRepeatedOpening(body: string, text: string, opening: string): string {
  const [words, openingWords] = [body.split(' ', 30), opening.split(' ', 30)];
  let shared = 0;
  while (shared < openingWords.length && words[shared] === openingWords[shared]) shared++;
  const lineEnds = text.split('\n', 6).map((line) => line.trim().split(/\s/).pop());
  let toLineEnd = shared;
  while (toLineEnd > 0 && !lineEnds.includes(words[toLineEnd - 1])) toLineEnd--;
  return body.slice(words.slice(0, toLineEnd || shared).join(' ').length).trimStart();
}

function joinParts(texts: string[]): Envelope {
  const byNumber = new Map<number, { text: string; envelope: Envelope }>();
  let total = 0;
  for (const text of texts) {
    const line = oneLine(text);
    const label = PART_LABEL.exec(line.slice(0, 200));
    total = Math.max(total, Number(label?.[2] ?? 0));
    const envelope = readOne(label ? line.replace(PART_LABEL, '') : line);
    byNumber.set(Number(label?.[1] ?? 100 + byNumber.size), { text: text.trim(), envelope });
  }
  const held = [...byNumber.keys()].sort((a, b) => a - b);
  const [first = { envelope: readOne('') }, ...later] = held.flatMap((n) => byNumber.get(n) ?? []);
  const opening = first.envelope.body;
  const bodies = later.map(({ text, envelope: { body, format } }) =>
    format === 'icao' ? body : withoutRepeatedOpening(body, text, opening)
  );
  const last = later.at(-1)?.envelope;
  const numbered = held.filter((number) => number <= total);
  return {
    ...first.envelope,
    body: [opening, ...bodies].join(' ').trim(),
    start: first.envelope.start ?? last?.start,
    end: first.envelope.end ?? last?.end,
    limits: last?.limits ?? first.envelope.limits,
    parts: numbered.length < total ? { held: numbered, of: total } : undefined,
  };
}

/** Reads the heading, times and schedule of a notice in any format, and joins its parts. */
export function readEnvelope(raw: string): Envelope {
  const text = tidy(raw);
  const envelope =
    text.includes('PART') && PART_END.test(text)
      ? joinParts(text.split(PART_END).filter((part) => /\w/.test(part)))
      : readOne(text);
  if (envelope.body.endsWith('ED') && REPEATED_AND_CANCELLED.test(envelope.body)) {
    envelope.cancellation = true;
  }
  const refersToText = /^(?:SEE|REF) (?:TEXT|ITEM E|E\b)/.test(envelope.scheduleText ?? '');
  const isFreeText = envelope.format === 'icao' && !refersToText;
  if (isFreeText && envelope.scheduleText) return envelope;
  const trailing = splitTrailingSchedule(envelope.body, isFreeText);
  return trailing ? { ...envelope, ...trailing } : envelope;
}
