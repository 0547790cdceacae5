import type { TimeOfDay } from '../types';
import { indexOfName, MONTHS, WEEKDAYS } from './calendar';

export interface DateToken {
  kind: 'date';
  day: number;
  /** Only where the schedule names them beside this day. */
  month?: number;
  year?: number;
}

export type Token =
  | DateToken
  | { kind: 'weekday'; day: number }
  | { kind: 'time'; time: TimeOfDay }
  | { kind: 'dash' | 'comma' | 'except' | 'daily' };

/** Its message completes "The schedule could not be read: …". */
export class ScheduleError extends Error {}

/** An Australian period, "2701061100 TO 2701061500". */
const TIMESTAMP_RANGE = /\b(\d{10}) ?(?:-|TO|TIL) ?(\d{10})\b/g;
const expandTimestamp = (stamp: string) =>
  `20${stamp.slice(0, 2)} ${MONTHS[Number(stamp.slice(2, 4)) - 1] ?? stamp} ${stamp.slice(4, 6)} ${stamp.slice(6)}`;

const SHORT_FORMS: Record<string, string> = {
  H24: '0000-2400',
  HJ: 'SR-SS',
  HN: 'SS-SR',
  SUNRISE: 'SR',
  SUNSET: 'SS',
  WEEKDAYS: 'MON-FRI',
  WEEKEND: 'SAT-SUN',
  WEEKENDS: 'SAT-SUN',
};
const SHORT_FORM = new RegExp(`\\b(?:${Object.keys(SHORT_FORMS).join('|')})\\b`, 'g');
const SYNONYMS: [RegExp, string][] = [
  [/\b(\d\d):(\d\d)/g, '$1$2'],
  [/\b(S[RS]) ?\+ ?(?=\d)/g, '$1 PLUS'],
  [/\b(S[RS])-(?=\d\d?(?:MIN)?(?:-| ?,|$))/g, '$1 MINUS'],
  [/(\d{4})\/(?=\d{4})/g, '$1-'],
];
/** Most schedules have none of these, and are spared the rewriting. */
const MAY_BE_SHORT = /[:+/]|H[2JN]|SUN[RS]|WEEK|\d{10}|S[RS]-\d/;
const WORD = /S[RS](?: ?(?:PLUS|MINUS|PS|MS) ?\d{1,3}(?: ?MIN\b)?|\b)|[A-Z]+|\d+|[^\s.:]/g;
const FILLER = new Set('AND & EVERY EV FM FROM BTN ON UTC Z'.split(' '));
const MARKS: Record<string, 'dash' | 'comma' | 'except' | 'daily' | undefined> = {
  '-': 'dash',
  TO: 'dash',
  TIL: 'dash',
  TILL: 'dash',
  UNTIL: 'dash',
  THRU: 'dash',
  THROUGH: 'dash',
  ',': 'comma',
  ';': 'comma',
  EXC: 'except',
  EXCEPT: 'except',
  DLY: 'daily',
  DAILY: 'daily',
};

const isDayNumber = (word = '') => /^\d\d?$/.test(word);
const monthOf = (word = '') => indexOfName(MONTHS, word);

function timeOf(word: string): TimeOfDay | undefined {
  const sun = word.startsWith('S') && /^S([RS])(?: ?([PM])[A-Z]+ ?(\d+)(?: ?MIN)?)?$/.exec(word);
  if (sun) {
    const offset = Number(sun[3] ?? 0);
    return {
      anchor: sun[1] === 'R' ? 'sunrise' : 'sunset',
      minutes: sun[2] === 'M' ? -offset : offset,
    };
  }
  if (!/^\d{4}$/.test(word)) return undefined;
  const minutes = Number(word.slice(0, 2)) * 60 + Number(word.slice(2));
  if (Number(word.slice(2)) > 59 || minutes > 24 * 60) {
    throw new ScheduleError(`${word} is not a time of day`);
  }
  return { anchor: 'midnight', minutes };
}

/** "2026 JAN" is a year, unless the number ends a window, as in "0800-2026 JAN 09". */
function isYear(words: string[], at: number): boolean {
  if (monthOf(words[at + 1]) < 0 || !/^20[2-9]\d$/.test(words[at] ?? '')) return false;
  return words[at - 1] === '-' ? isDayNumber(words[at - 2]) : !isDayNumber(words[at - 1]);
}

function whyUnknown(word: string): string {
  if (/^HOL/.test(word)) return 'it depends on public holidays';
  if (/^(?:L|LT|LCL|LOCAL)$/.test(word)) return 'it is in local time';
  return `"${word}" is not a day or a time`;
}

function spelledOut(text: string): string {
  if (!MAY_BE_SHORT.test(text)) return text;
  return SYNONYMS.reduce(
    (result, [from, to]) => result.replace(from, to),
    text
      .replace(SHORT_FORM, (word) => SHORT_FORMS[word]!)
      .replace(
        TIMESTAMP_RANGE,
        (_, from, to) => `${expandTimestamp(from)} TO ${expandTimestamp(to)}`
      )
  );
}

export function tokensOf(text: string): Token[] {
  const words = (spelledOut(text).match(WORD) ?? []).filter((word) => !FILLER.has(word));
  const dayComesFirst = words.some((word, at) => monthOf(word) >= 0 && !isDayNumber(words[at + 1]));
  const tokens: Token[] = [];
  let named: Pick<DateToken, 'month' | 'year'> = {};
  let awaitingMonth: DateToken[] = [];

  words.forEach((word, at) => {
    const mark = MARKS[word];
    if (mark) return void tokens.push({ kind: mark });
    if (isYear(words, at)) return void (named = { year: Number(word) });
    const time = timeOf(word);
    if (time) return void tokens.push({ kind: 'time', time });
    if (isDayNumber(word)) {
      const day = Number(word);
      if (day < 1 || day > 31) throw new ScheduleError(`${word} is not a day of the month`);
      const date: DateToken = { kind: 'date', day, ...named };
      named = {};
      awaitingMonth.push(date);
      return void tokens.push(date);
    }
    const weekday = indexOfName(WEEKDAYS, word);
    if (weekday >= 0) return void tokens.push({ kind: 'weekday', day: weekday });
    const month = monthOf(word);
    if (month < 0) throw new ScheduleError(whyUnknown(word));
    if (!dayComesFirst) return void (named = { ...named, month });
    if (awaitingMonth.length === 0) throw new ScheduleError(`${word} comes with no day`);
    for (const date of awaitingMonth) date.month = month;
    awaitingMonth = [];
  });
  return tokens;
}
