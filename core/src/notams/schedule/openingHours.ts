import { DAY as ONE_DAY, type TimeSpan } from '../../time';
import { AIRPORT } from '../meaning/subjects';
import { matchesIn, splitOn } from '../regex';
import { MONTHS, WEEKDAYS } from './calendar';
import { readSchedule } from './read';
import type { Closure, Schedule, ScheduleRule } from '../types';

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
/** Summer times in brackets, and the old hours. */
const ASIDE = /\([^()]*\)|\bFROM \d{4}-\d{4} TO\b|\bIN [A-Z]{3}:|,? HOL\b/g;

/** One table of hours. Nothing if more times follow, which may be exceptions. */
function timetableIn(text: string, validity: TimeSpan): Schedule | undefined {
  const plain = text.replace(ASIDE, ' ').replace(/ +/g, ' ');
  const [table, ...others] = (plain.match(TIMETABLE) ?? []).filter((run) => WINDOW.test(run));
  if (!table || others.length > 0) return undefined;
  const hours = readSchedule(asSchedule(table.replace(SHUT_DAYS, ' ')), validity);
  for (const shut of table.match(SHUT_DAYS) ?? []) {
    const [closed] = readSchedule(asSchedule(shut.replace(/(?:AND )?CL\w+$/, '')), validity).rules;
    if (!closed) return undefined;
    for (const rule of hours.rules) rule.except.push(...closed.days);
  }
  return hours;
}

function asSchedule(table: string): string {
  return table
    .replace(/([A-Z])\/(?=[A-Z])/g, '$1-')
    .replace(/([A-Z]{3}) ?[-:] (?=\d{4})/g, '$1 ')
    .replace(/(\d{4})[-,. ]+(?=[A-Z]{3}\b)/g, '$1 ')
    .replace(/^[-,.: ]+|[-,.: ]+$/g, '')
    .replace(/ +/g, ' ');
}

const DATE = String.raw`(?:\d\d ?${MONTH}|${MONTH} \d\d)\b`;
/** Day first, as every country that writes hours so has it. "0930/1415" is no date. */
const NUMERIC_DATE = new RegExp(
  String.raw`(?:\b${DAY} )?\b(\d\d?)/(\d\d?)(?:/(?:20)?\d\d)?\b(?!:)`,
  'g'
);
/** The dates between which the hours that follow hold, or the start of a list of days that differ. */
const SECTION = new RegExp(
  String.raw`(?:\b\d[.)]+[- ]*)?\b(?:(?:FROM|FM) (${DATE}) (?:TILL?|TO|-) |(${DATE}) ?- ?)(${DATE})(?=[-:, ]*(?:${DAY}|DLY|DAILY))|\bNOTES?\b(?=[: ]+(?:ON )?${DATE})`,
  'g'
);

const withNamedMonths = (text: string) =>
  text.replace(
    NUMERIC_DATE,
    (all, day: string, month: string) =>
      MONTHS[Number(month) - 1]?.slice(0, 3).concat(' ', day.padStart(2, '0')) ?? all
  );

/** Weekly hours for one period after another, and single days whose hours replace them. */
function readPeriods(text: string, validity: TimeSpan): Schedule | undefined {
  const dated = text.includes('/') ? withNamedMonths(text) : text;
  const sections = matchesIn(dated, SECTION);
  if (sections.length === 0) return timetableIn(text, validity);
  const [opening = '', ...tables] = splitOn(dated, SECTION);
  const weekly = timetableIn(opening, validity)?.rules ?? [];
  const single: ScheduleRule[] = [];
  if (weekly.length === 0 && WINDOW.test(opening)) return undefined;
  for (const [at, [, from, orFrom, to]] of sections.entries()) {
    const rules = timetableIn(tables[at]!.replace(/\bON /g, ''), validity)?.rules ?? [];
    const period = to && readSchedule(`${from ?? orFrom}-${to}`, validity).rules[0]?.days[0];
    if (rules.length === 0 || (to && !period)) return undefined;
    if (period) {
      // A range that ends before it starts holds every other day.
      const outside = { ...period, first: period.last + ONE_DAY, last: period.first - ONE_DAY };
      weekly.push(...rules.map((rule) => ({ ...rule, except: [...rule.except, outside] })));
    } else single.push(...rules);
  }
  for (const rule of weekly)
    rule.except.push(...single.flatMap(({ days, except }) => [...days, ...except]));
  return { text: '', rules: [...weekly, ...single] };
}

/** Opening hours limit the use of the airport outside them. */
export function readHours(clause: string, validity: TimeSpan): Closure {
  const hours = readPeriods(clause, validity);
  return {
    ...AIRPORT,
    applies: 'mayApply',
    limitation: clause.slice(0, 200),
    openHours: hours ?? { text: '', rules: [], problem: 'The hours could not be read.' },
  };
}
