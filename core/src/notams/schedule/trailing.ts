import { indexOfName, WEEKDAYS } from './calendar';

const TIME = String.raw`(?:\d{4}Z?|S[RS](?:[+-]\d\d?(?:MIN)?)?|(?:PLUS|MINUS)\d\d?)`;
const HOURS = new RegExp(`^(?:${TIME}(?:-${TIME})?|-|H24|UTC)$`);
const COMPLETE_HOURS = /(?:\d{4}Z?|S[RS]|S\d\d?) ?- ?(?:\d{4}|S[RS]|[A-Z]{3} \d{4})|H24/;
/** The last word of a statement that a schedule can follow in free text. */
const CONDITION = /\b(?:CLSD|CLOSED|U\/S|NOT AVBL|LGTD|FLAGGED|AGL|TAX|XNG)$/;
const MAX_WORDS = 60;

const DAY_WORDS = ['DLY', 'DAILY', 'EVERY', 'HOL'];

const isDay = (word: string) =>
  DAY_WORDS.includes(word) || word.split('-').every((half) => indexOfName(WEEKDAYS, half) >= 0);

/** "MON 0400-FRI 1000" has a time and a day in one word. */
const isScheduleWord = (word: string) =>
  HOURS.test(word) ||
  word.split('-').every((half) => half === '' || isDay(half) || HOURS.test(half)) ||
  word === 'AND' ||
  word === 'EXC';

/**
 * A U.S. notice ends with its schedule. In free text the same words may be opening hours or belong
 * to one sentence only, so there they must follow the condition of a single statement.
 */
export function splitTrailingSchedule(
  message: string,
  isFreeText: boolean
): { body: string; scheduleText: string } | undefined {
  if (
    !/(?:\d{4}Z?|S[RS]|S\d\d?|H24|UTC|HOL|DLY|DAILY|DAY|MON|TUE|WED|THU|FRI|SAT|SUN)\.?$/.test(
      message.slice(-8)
    )
  ) {
    return undefined;
  }
  if (isFreeText && message.includes('. ')) return undefined;
  const words = message.replace(/\.$/, '').split(' ');
  const wordAt = (at: number) =>
    words[at]?.endsWith(',') ? words[at].slice(0, -1) : (words[at] ?? '');
  let start = words.length;
  while (start > 1 && words.length - start < MAX_WORDS && isScheduleWord(wordAt(start - 1)))
    start--;
  // "CLSD EXC MON-FRI 1300-2100" gives the hours at which it is open.
  if (wordAt(start) === 'EXC') return undefined;
  const opens = (at: number) =>
    isDay(wordAt(at)) || /^S[RS]\b/.test(wordAt(at)) || CONDITION.test(wordAt(at - 1));
  while (start < words.length && !opens(start)) start++;

  const body = words.slice(0, start).join(' ');
  const scheduleText = words.slice(start).join(' ');
  if (!COMPLETE_HOURS.test(scheduleText) && !(scheduleText && CONDITION.test(body)))
    return undefined;
  if (/\b(?:EXC|EXCEPT|AVBL|OPEN|HR|HRS|HOURS):?$/.test(body) && !CONDITION.test(body))
    return undefined;
  // In "EXC TAX AND DLY 1800-2300" the hours are one more exception.
  if (wordAt(start) === 'AND' || /\b(?:AND|OR)$/.test(body)) return undefined;
  if (isFreeText && !CONDITION.test(body)) return undefined;
  return { body, scheduleText };
}
