import type { TimeSpan } from '../../time';
import { MONTHS, WEEKDAYS } from '../schedule/calendar';
import { readSchedule } from '../schedule/read';
import type { Closure } from '../types';

const OPERATING = '(?:OPR|OPS|OPN|OPERAT(?:ING|IONAL|IONS?)|OPENING|SER|SVC|SERVICE|WORKING)';
const HOURS = '(?:HRS?|HOURS|SKED)';
/** "AD OPR HR", "AERODROME HOURS OF SERVICE", "OPENING HOURS AD", "AD OPN". */
const HEADING = new RegExp(
  `\\b(?:AD AP|AD|AP|AERODROME|AIRPORT|AIRFIELD)(?:/(?:CONTROL )?TOWER| AND ATCT?)?(?: MODIFIED| OPERATOR| ADMINISTRATION)?(?:(?: ${OPERATING})? ${HOURS}\\b|(?: IS)? (?:OPN|OPEN)(?= (?:ONLY )?(?:\\d{4}|DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN)))` +
    `|^(?:REVISED |NEW |CHANGE (?:IN|TO|OF) )?(?:${OPERATING} ${HOURS}|${HOURS} OF ${OPERATING})(?=:? (?:OF |1\\. )?AD\\b|:? (?:\\d{4}|DLY|DAILY|MON))`
);
const DAY = `(?:${WEEKDAYS.map((day) => day.slice(0, 3)).join('|')})[A-Z]*`;
const MONTH = `(?:${MONTHS.map((month) => month.slice(0, 3)).join('|')})`;
const TIME = String.raw`(?:\d\d:?\d\d(?!\d)Z?|S[RS](?: ?(?:PLUS|MINUS) ?\d+)?)`;
const WINDOW = new RegExp(String.raw`\b${TIME} ?[-/] ?${TIME}|\bH24\b`);
const DAYS = String.raw`(?:(?:${DAY}|HOL|DLY|DAILY|AND|THROUGH|THRU|\d\d ?${MONTH}|${MONTH} \d\d|\d\d(?![\d:/]))\b[-/,: ]*)`;
/** The run of days and times that follows the heading. */
const TIMETABLE = new RegExp(
  String.raw`\b(?:(?:${DAYS}|${WINDOW.source}|CLSD|CLOSED)[-,.: ]*){1,80}`,
  'g'
);
const SHUT_DAYS = new RegExp(`\\b${DAYS}{1,8}(?:CLSD|CLOSED)`, 'g');
/** Summer times in brackets, the old hours, and the dates between which the new ones hold. */
const ASIDE =
  /\([^()]*\)|\bFROM \d{4}-\d{4} TO\b|\b(?:FROM|FM) [\d/]{4,10} (?:TILL?|-) [\d/]{4,10}|\bIN [A-Z]{3}:|,? HOL\b/g;
const MAX_LENGTH = 1500;

/** The hours as a schedule's text. Nothing if more times follow, which may be exceptions. */
function timetableIn(text: string): string | undefined {
  const plain = text.replace(ASIDE, ' ').replace(/ +/g, ' ');
  const [table, ...others] = (plain.match(TIMETABLE) ?? []).filter((run) => WINDOW.test(run));
  const periods = text.match(/\b(?:FROM|FM) \d\d?\//g) ?? [];
  const hasExceptions =
    others.length > 0 && !/\b(?:OUTSIDE|OTHER TIMES|TRAFFIC BTN|ATTENDED)\b/.test(plain);
  if (!table || hasExceptions || periods.length > 1) return undefined;
  return table
    .replace(SHUT_DAYS, ' ')
    .replace(/([A-Z])\/(?=[A-Z])/g, '$1-')
    .replace(/([A-Z]{3}) ?[-:] (?=\d{4})/g, '$1 ')
    .replace(/(\d{4})[-,. ]+(?=[A-Z]{3}\b)/g, '$1 ')
    .replace(/^[-,.: ]+|[-,.: ]+$/g, '')
    .replace(/ +/g, ' ');
}

/** A notice that gives the airport's opening hours limits its use outside them. */
export function readHours(body: string, validity: TimeSpan): Closure | undefined {
  const heading = HEADING.exec(body.slice(0, 120));
  const ahead = body.slice(0, heading?.index);
  if (!heading || /\b(?:OUTSIDE|DURING|DRG|AFTER|TRIGGER|CLSD|CLOSED|MIL|PPR|FUEL)\b/.test(ahead))
    return undefined;
  const text = body.slice(heading.index + heading[0].length, MAX_LENGTH);
  if (!WINDOW.test(text) || /^[^.:]{0,30}\b(?:EXTENDED|EXTD)\b/.test(text)) return undefined;
  const table = timetableIn(text);
  const hours = table ? readSchedule(table, validity) : undefined;
  return {
    subject: 'airport',
    applies: 'mayApply',
    runwayEnds: [],
    what: 'AD',
    limitation: body.slice(0, 200),
    openHours: hours ?? { text: '', rules: [], problem: 'The hours could not be read.' },
  };
}
