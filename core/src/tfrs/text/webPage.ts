// A TFR as copied from its page at tfr.faa.gov, put into the words of its notice.
import { PRINTED_TIME, readPrintedTime } from '../../notams';
import type { Instant } from '../../time';

const OPENING = /NOTAM\s+Number\s*:\s*FDC\s+(\d\/\d{4})/i;
const LABELS =
  'ISSUE DATE|LOCATION|BEGINNING DATE AND TIME|ENDING DATE AND TIME|REASON FOR NOTAM|TYPE|REPLACED NOTAM\\(S\\)|PILOTS MAY CONTACT|JUMP TO|AFFECTED AREA\\(S\\)|AIRSPACE DEFINITION';
const ANGLE = String.raw`(\d{1,3}) ?[º°O] ?(\d\d?) ?['′’] ?(\d\d?)(?:\.\d+)? ?(?:["″”]|'') ?`;
const POSITION = new RegExp(`(?:LATITUDE: )?${ANGLE}([NS]),? (?:LONGITUDE: )?${ANGLE}([EW])`, 'g');
const PERIOD = new RegExp(
  String.raw`FROM (?:(${PRINTED_TIME})|EFFECTIVE IMMEDIATELY)(?: \([^()]{0,50}\))? TO (?:(${PRINTED_TIME})|PERMANENT|UNTIL FURTHER NOTICE)`,
  'g'
);
const HOURS = /(\d{4}) TO (\d{4}) UTC ([A-Z, ]{3,80}?) STARTING/g;

export interface WebPage {
  id: string;
  name?: string;
  reason?: string;
  start?: Instant;
  end?: Instant;
  /** The areas, with their heights and times, as a notice would give them. */
  areaText: string;
  /** Whom it bars, and the exceptions. */
  rules: string;
  /** The whole page, in capitals on one line. */
  text: string;
}

export const isWebPage = (text: string): boolean => OPENING.test(text.slice(0, 1000));

const stampOf = (at?: Instant) =>
  at === undefined ? undefined : new Date(at).toISOString().replace(/\D/g, '').slice(2, 12);
const stampIn = (printed?: string) => stampOf(printed ? readPrintedTime(printed) : undefined);

/** With daily hours the page gives the first and last days alone. */
function timeIn(field = '', dayClock: string): Instant | undefined {
  const day = /^[A-Z]+ \d\d?, \d{4}/.exec(field)?.[0];
  return day ? readPrintedTime(`${day} ${/ AT (\d{4})/.exec(field)?.[1] ?? dayClock}`) : undefined;
}

function noticeWords(block: string, validity: string): string {
  const hours = [...block.matchAll(HOURS)].map(([, from, to, days]) => `${days} ${from}-${to}`);
  const periods = [...block.matchAll(PERIOD)].map(
    ([, from, to]) => `${stampIn(from) ?? 'IMMEDIATELY'} UNTIL ${stampIn(to) ?? 'FURTHER NOTICE'}`
  );
  const figures = block
    .replace(/EFFECTIVE DATE\(S\).*/, '')
    .replace(POSITION, (_, ...parts: string[]) =>
      parts
        .slice(0, 8)
        .map((part, at) => part.padStart([2, 2, 2, 1, 3, 2, 2, 1][at]!, '0'))
        .join('')
    )
    .replace(
      /CENTER: [^:]{0,160}?(\d{6}[NS]\d{7}[EW])\)? RADIUS: ([\d.]+) NAUTICAL MILES?/g,
      'AREA DEFINED AS $2NM RADIUS OF $1'
    )
    .replace(/REGION BOUNDED BY:(?: LATITUDE:| LONGITUDE:| FRD:)*/g, 'AREA DEFINED AS')
    .replace(/(?<=[EW]) [A-Z]{3}\d{6}(?:\.\d)?/g, '')
    .replace(/FL ?\((\d+)\)/g, 'FL$1')
    // A ceiling of 0 is one that the page does not know.
    .replace(/UP TO AND INCLUDING 0 FEET/g, '')
    .replace(/ALTITUDE: FROM (?:THE|AND INCLUDING)/g, '')
    .replace(/:/g, '');
  return [figures, ...periods, ...hours.map((daily) => `${validity} ${daily}`)].join('. ');
}

export function readWebPage(copied: string): WebPage {
  const line = copied.replace(/\s+/g, ' ').trim();
  const text = line.toUpperCase();
  const field = (label: string) =>
    new RegExp(`${label} ?: (.{1,300}?)(?= (?:${LABELS}) ?(?::|TOP|AREA|AIRSPACE)|$)`, 'i').exec(
      line
    )?.[1];
  const beginning = field('BEGINNING DATE AND TIME')?.toUpperCase();
  const [, opens = '0000', closes = '2400'] = /UTC (\d{4})-(\d{4})/.exec(beginning ?? '') ?? [];
  const start = timeIn(beginning, opens);
  const end = timeIn(field('ENDING DATE AND TIME')?.toUpperCase(), closes);
  const validity = `${stampOf(start) ?? 'IMMEDIATELY'} UNTIL ${stampOf(end) ?? 'FURTHER NOTICE'}`;

  const areasAt = Math.max(0, text.indexOf('AIRSPACE DEFINITION'));
  const rulesAt = text.indexOf('OPERATING RESTRICTIONS AND REQUIREMENTS', areasAt);
  const [areas, rules] = rulesAt < 0 ? [text, ''] : [text.slice(0, rulesAt), text.slice(rulesAt)];
  const blocks = areas.split(/AIRSPACE DEFINITION ?:/).slice(1);
  return {
    id: OPENING.exec(line)?.[1] ?? '',
    name: field('LOCATION')?.replace(/ near .*/i, ''),
    reason: field('REASON FOR NOTAM')
      ?.toUpperCase()
      .replace(/^TEMPORARY FLIGHT RESTRICTIONS? (?:FOR )?|\.$/g, ''),
    start,
    end,
    areaText: blocks.map((block) => noticeWords(block, validity)).join('. '),
    rules,
    text,
  };
}
