import { DAY, type TimeSpan } from '../../time';
import { oneLine, normalizeNotam } from '../normalize';
import type { DayRange, Schedule, ScheduleRule, TimeOfDay } from '../types';
import { DateResolver } from './dates';
import { coversDay } from './spans';
import { tokensOf, ScheduleError, type Token } from './tokens';

const MAX_SCHEDULE_LENGTH = 2000;
const END_OF_DAY: TimeOfDay = { anchor: 'midnight', minutes: 24 * 60 };
const WHOLE_DAY = { from: { anchor: 'midnight', minutes: 0 } as const, to: END_OF_DAY };

/** Reads groups of the form `[days] [EXC days] windows [EXC days]`. */
class RuleReader {
  private at = 0;

  constructor(
    private readonly tokens: Token[],
    private readonly dates: DateResolver
  ) {}

  rules(): ScheduleRule[] {
    const rules: ScheduleRule[] = [];
    while (this.at < this.tokens.length) {
      const start = this.at;
      const previous = rules.at(-1);
      if (previous && this.take('except')) {
        const except = this.exceptions();
        for (const rule of rules) rule.except.push(...except);
      } else {
        const rule = this.rule();
        if (rule.windows.length > 0) rules.push(rule);
        else if (previous?.except.length) previous.except.push(...rule.days);
        else if (!previous && rule.days.length > 0) rules.push({ ...rule, windows: [WHOLE_DAY] });
        else throw new ScheduleError('some of its hours are missing');
      }
      this.take('comma');
      if (this.at === start) throw new ScheduleError('its days and hours are out of order');
    }
    return rules;
  }

  private rule(): ScheduleRule {
    this.take('daily');
    const days = this.days(true);
    if (days.some(({ by }) => by !== days[0]?.by)) {
      throw new ScheduleError('it mixes weekdays and dates');
    }
    this.take('daily');
    const except = this.take('except') ? this.days(true) : [];
    const windows: ScheduleRule['windows'] = [];
    while (this.peek('time') || (this.peek('comma') && this.peek('time', 1))) {
      this.take('comma');
      windows.push(this.window(days));
    }
    if (this.peek('daily') && this.at === this.tokens.length - 1) this.at++;
    if (this.take('except')) except.push(...this.exceptions());
    return { days, except, windows };
  }

  private exceptions(): DayRange[] {
    const days = this.days(false);
    if (days.length === 0 || this.peek('time')) {
      throw new ScheduleError('its exception has hours of its own');
    }
    return days;
  }

  private days(acrossCommas: boolean): DayRange[] {
    const ranges: DayRange[] = [];
    for (let range = this.day(); range; range = this.day(range)) {
      if (this.peek('dash') && this.peek(range.by === 'date' ? 'date' : 'weekday', 1)) {
        this.at++;
        range.last = this.day(range, true)?.last ?? range.last;
      }
      ranges.push(range);
      if (acrossCommas) this.take('comma');
    }
    return ranges;
  }

  private day(previous?: DayRange, endsRange = false): DayRange | undefined {
    const token = this.tokens[this.at];
    if (token?.kind !== 'weekday' && token?.kind !== 'date') return undefined;
    this.at++;
    const after = previous?.by === 'date' ? previous.last : undefined;
    const day = token.kind === 'date' ? this.dates.resolve(token, after, endsRange) : token.day;
    return { by: token.kind, first: day, last: day };
  }

  private window(days: DayRange[]): ScheduleRule['windows'][number] {
    const from = this.time();
    if (!this.take('dash')) throw new ScheduleError('one of its periods has no end');
    const startDay = days.at(-1);
    const endDay = this.day(startDay, true);
    const end = this.time();
    const to = end.anchor === 'midnight' && end.minutes === 24 * 60 - 1 ? END_OF_DAY : end;
    if (!endDay) return { from, to };
    if (days.length !== 1 || startDay?.by !== endDay.by || startDay.first !== startDay.last) {
      throw new ScheduleError('a period over several days has no single first day');
    }
    const gap = endDay.first - startDay.first;
    if (endDay.by === 'date') return { from, to, daysLater: gap / DAY };
    return { from, to, daysLater: (gap + 7) % 7 || (to.minutes <= from.minutes ? 7 : 0) };
  }

  private time(): TimeOfDay {
    const token = this.tokens[this.at++];
    if (token?.kind !== 'time') throw new ScheduleError('one of its periods has no end');
    return token.time;
  }

  private peek(kind: Token['kind'], ahead = 0): boolean {
    return this.tokens[this.at + ahead]?.kind === kind;
  }

  private take(kind: Token['kind']): boolean {
    const seen = this.peek(kind);
    if (seen) this.at++;
    return seen;
  }
}

/** A closing "EXC DEC 25" is meant for every group when the last group could not fall on that day. */
function shareClosingException(rules: ScheduleRule[]): void {
  const last = rules.at(-1);
  if (!last || rules.some(({ days }) => days[0]?.by !== 'weekday')) return;
  if (last.except.some(({ by, first }) => by === 'date' && !coversDay(last.days, first))) {
    for (const rule of rules.slice(0, -1)) rule.except.push(...last.except);
  }
}

/**
 * Dates normally run to the end of the notice. Where they stop far short of it they may recur, and
 * are read so that no day in force is missed.
 */
function allowForRecurrence(rules: ScheduleRule[], tokens: Token[], validity: TimeSpan): void {
  const dated = rules.flatMap(({ days }) => days).filter(({ by }) => by === 'date');
  const dates = tokens.filter((token) => token.kind === 'date');
  if (dated.length === 0 || dates.some(({ year }) => year !== undefined)) return;
  if (dates.some(({ month }) => month !== undefined)) {
    if (validity.to - validity.from > 366 * DAY) throw new ScheduleError('its dates have no year');
    return;
  }
  const latest = Math.max(...dated.map(({ last }) => last));
  const longest = Math.max(...rules.flatMap((rule) => rule.windows.map((w) => w.daysLater ?? 0)));
  if (latest + (longest + 2) * DAY >= validity.to) return;
  for (const range of dated) {
    range.by = 'dayOfMonth';
    range.first = new Date(range.first).getUTCDate();
    range.last = new Date(range.last).getUTCDate();
  }
}

/** "1100-1500 MON-FRI" as "MON-FRI 1100-1500". With more groups, the order would be a guess. */
function withDaysFirst(tokens: Token[]): Token[] {
  const daysAt = tokens.findIndex(({ kind }) => kind !== 'time' && kind !== 'dash');
  if (daysAt < 1 || tokens[daysAt]?.kind !== 'weekday') return tokens;
  const days = tokens.slice(daysAt);
  return days.some(({ kind }) => kind === 'time') ? tokens : [...days, ...tokens.slice(0, daysAt)];
}

/** Reads ICAO item D or a U.S. schedule. `validity` gives its dates their month and year. */
export function readSchedule(text: string, validity: TimeSpan): Schedule {
  try {
    if (text.length > MAX_SCHEDULE_LENGTH) throw new ScheduleError('it is too long');
    const line = oneLine(normalizeNotam(text));
    if (/^(?:SEE|REF)\b/.test(line)) throw new ScheduleError('its hours are given in the text');
    const tokens = withDaysFirst(tokensOf(line));
    if (!Number.isFinite(validity.from) && tokens.some(({ kind }) => kind === 'date')) {
      throw new ScheduleError('the notice has no start to place its dates by');
    }
    const rules = new RuleReader(tokens, new DateResolver(validity)).rules();
    if (rules.length === 0) throw new ScheduleError('it gives no hours');
    shareClosingException(rules);
    allowForRecurrence(rules, tokens, validity);
    return { text, rules };
  } catch (error) {
    if (!(error instanceof ScheduleError)) throw error;
    return { text, rules: [], problem: `The schedule could not be read: ${error.message}.` };
  }
}
