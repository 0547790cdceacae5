// What briefing sites put around a notice, and how they print its number and its period.
import type { Instant } from '../time';
import { PRINTED_DAY, PRINTED_TIME, readPrintedPeriod } from './printedPeriod';
import { textBefore } from './regex';
import type { NotamFields } from './types';

/** The FAA's "01/010 (A0101/27) - " or "M0203/27 - ". */
export const LISTING_HEADING = String.raw`(?:FDC )?(\d\d?/\d{3,4}|[A-Z]\d{4}/\d\d)(?: \([A-Z]\d{4}/\d\d\))? - `;
/** "C514/27", or France's "LFFA-A0508/27". */
export const SERIES_NUMBER = String.raw`(?:[A-Z]{4}-)?([A-Z]\d{1,4}/\d\d)\b`;
/** "CANBERRA (YSCB)", above the notices that do not name their airport. */
export const PLACE_HEADING = String.raw`[A-Z][A-Z '/.-]{1,50} \(([A-Z]{4})\)`;

const FAA_HEADING = new RegExp(`^(?:${PLACE_HEADING} )?${LISTING_HEADING}`);
const SERIES_HEADING = new RegExp(
  String.raw`^(?:${PLACE_HEADING} )?${SERIES_NUMBER}(?! ?NOTAM[NRC])(?: NOTAM)?(?: (?:REVIEW|REPLACES?) ${SERIES_NUMBER})?(?: |$)`
);
const FOOTER =
  /\.? (?:CREATED: \d\d \w{3} [\d :]{4,16}\.?(?: ?SOURCE: \w+)?|ISSUE DATE UTC: [\d/ ]{10,15})$/;
const OPENS = String.raw`(?:B\) ?)?(?:(?:VALID(?:ITY)?:? )?(FROM|FM|DU|WEF|VALID(?:ITY)?|START(?: DATE)?(?: UTC)?) ?:? ?)?`;
const LINK = String.raw` ?(?:C\) ?|(?:C\) ?)?(?:TO|AU|UNTIL|TILL?|END(?: DATE)?(?: UTC)?) ?:? ?|- ?)`;
const PERIOD = new RegExp(
  String.raw`(?:^|\.? )${OPENS}(${PRINTED_TIME}|WIE)${LINK}(?:(${PRINTED_TIME})|PERM(?:ANENT)?|UFN)( ?\(?EST(?:IMATED)?\b\)?)?\.?`,
  'g'
);
const DAY_WORD = '(?:DLY|DAILY|EVERY|HJ|HN|H24|(?:MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]{0,6})';
const SCHEDULE_WORD = String.raw`(?:${DAY_WORD}|JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC|AND|TO|EXC|S[RS]|\d{10}|\d{6}|\d{4}|\d\d)`;
/** Hours stand straight after the period, whether the message comes before it or after. */
const HOURS = new RegExp(
  String.raw`^(?=.{0,60}?(?:\d{4}|S[RS])(?: ?[-/] ?| TO )|${DAY_WORD}\b)${SCHEDULE_WORD}(?:[ ,/-]{1,3}${SCHEDULE_WORD}){0,60}(?: |$)`
);
const LABELLED_HOURS = /(?:^| )SCHEDULE: (.{1,300}?)(?= E\)| LOWER:|$)/;
const MESSAGE_ITEM = /(?:^| )E\)/;

export const isListed = (line: string): boolean =>
  FAA_HEADING.test(line) || SERIES_HEADING.test(line);

/** A copied notice without its quotes, footer or listed number, and the fields that those give. */
export function unlisted(copied: string): { line: string; fields?: Partial<NotamFields> } {
  const unquoted = copied.startsWith('"') ? copied.replace(/^"|",?$/g, '') : copied;
  const ended = unquoted.endsWith(' NNNN') ? unquoted.slice(0, -' NNNN'.length) : unquoted;
  const line = ended.includes(':') ? ended.replace(FOOTER, '') : ended;
  if (line.startsWith('!')) return { line };
  const faa = FAA_HEADING.exec(line);
  const heading = faa ?? SERIES_HEADING.exec(line);
  if (!heading) return { line };
  const [whole, location, id, supersedes] = heading;
  return {
    line: line.slice(whole.length),
    fields: {
      id,
      ...(location && { location }),
      ...(supersedes && { supersedes }),
      ...(!faa && { format: 'icao' }),
    },
  };
}

/** The notice's own period stands among its items, or at either end. Any other is its message's. */
function ownPeriod(line: string) {
  const messageAt = MESSAGE_ITEM.exec(line)?.index;
  PERIOD.lastIndex = 0;
  for (let found; (found = PERIOD.exec(line));) {
    const before = line.slice(0, found.index);
    const rest = line.slice(PERIOD.lastIndex).trimStart();
    const hours = HOURS.exec(rest)?.[0] ?? '';
    const after = rest.slice(hours.length);
    const isItem = found.index < (messageAt ?? 0) || /^\.? ?B\)/.test(found[0]);
    const lacksItemE = isItem && messageAt === undefined && !after.startsWith('D)');
    if (isItem || before === '' || after === '' || after.startsWith('SCHEDULE:')) {
      return { found, hours: hours.trim(), line: `${before}${lacksItemE ? ' E)' : ''} ${after}` };
    }
  }
  return undefined;
}

/** For a notice with no times in their published form: its printed period, and the rest of it. */
export function withoutPrintedPeriod(
  line: string,
  id: string,
  now: Instant
): { line: string; fields: Partial<NotamFields> } {
  const own = ownPeriod(line);
  if (!own)
    return {
      line,
      fields: PRINTED_DAY.test(textBefore(line, MESSAGE_ITEM)) ? { datesUnread: true } : {},
    };
  const [, opener, from = '', to, estimated] = own.found;
  const year = /^[A-Z]\d+\/(\d\d)$/.exec(id)?.[1];
  const hints = { dayFirst: opener === 'DU', issueYear: year ? 2000 + Number(year) : undefined };
  const period =
    from === 'WIE'
      ? { end: to ? readPrintedPeriod(to, undefined, now, hints)?.start : undefined }
      : readPrintedPeriod(from, to, now, hints);
  const labelled = LABELLED_HOURS.exec(own.line);
  const scheduleText = labelled?.[1] ?? own.hours;
  return {
    line: own.line.replace(LABELLED_HOURS, '').trim(),
    fields: {
      ...period,
      datesUnread: !period || undefined,
      estimated: estimated !== undefined,
      ...(scheduleText && { scheduleText }),
    },
  };
}
