import { DAY, spansOverlap, type Instant, type TimeSpan } from '../../time';
import { dayHourNear, MM } from '../dates';
import { parseDigits } from '../digits';
import { ALL_TIME, addUnreadChange } from '../scan/unreadChanges';
import { group, type TafDraft } from '../scan/reader';
import { follows } from '../span';
import type { Span } from '../types';
import { DAY_HOURS, openChange } from './changes';
import { WEATHER_KIND } from './weather';
import { PLAIN_WIND } from './wind';

const timeOf = (digits: string | undefined, { at }: TafDraft): Instant | undefined =>
  digits?.length === 4 ? dayHourNear(at, parseDigits(digits)) : undefined;

/** The times in the validity that a day and hour can mean, allowing for one digit too many. */
function possibleTimes(digits: string | undefined = '', draft: TafDraft): Instant[] {
  const { from, to } = draft.report.validity ?? ALL_TIME;
  const shortened = [...digits].map((_, i) => digits.slice(0, i) + digits.slice(i + 1));
  return (digits.length === 5 ? shortened : [digits])
    .flatMap((each) => timeOf(each, draft) ?? [])
    .filter((time) => time >= from && time <= to);
}

/** A period outside the validity is left over from an older forecast, or has the wrong day. */
function sameHoursWithin(validity: TimeSpan, period: TimeSpan): TimeSpan {
  const first = Math.floor((validity.from - period.to) / DAY) + 1;
  const last = Math.ceil((validity.to - period.from) / DAY) - 1;
  if (first > last) return ALL_TIME;
  return { from: period.from + first * DAY, to: period.to + last * DAY };
}

/** Every time that a change with faulty hours can apply to. */
function affectedSpan(draft: TafDraft, lasting: boolean, start?: string, end?: string): TimeSpan {
  const { validity } = draft.report;
  const [from, to] = [timeOf(start, draft), timeOf(end, draft)];
  if (validity && from && to && from < to && !spansOverlap({ from, to }, validity)) {
    return lasting ? ALL_TIME : sameHoursWithin(validity, { from, to });
  }
  const [starts, ends] = [possibleTimes(start, draft), possibleTimes(end, draft)];
  const earliest = starts.length > 0 ? Math.min(...starts) : -Infinity;
  const latest = ends.length > 0 ? Math.max(...ends) : Infinity;
  const backwards = latest <= earliest || (from && to && to <= from);
  return backwards ? ALL_TIME : { from: earliest, to: lasting ? Infinity : latest };
}

/** TEMPO 0612/06155, BECMG 0615/0613. */
const mistimedChange = group<TafDraft>(
  'TBIP',
  /(?:(BECMG)|(?:PROB[1-5]0 )?(?:TEMPO|INTER)|PROB[1-5]0) (\d{1,6})\/(\d{1,6})/,
  (parts, draft, span) =>
    addUnreadChange(draft, span, affectedSpan(draft, parts[1] !== undefined, parts[2], parts[3]))
);

/** A change that may be permanent applies until later groups replace all of its elements. */
function addUnreadLastingChange(draft: TafDraft, span: Span, start?: string, end?: string): void {
  const affected = affectedSpan(draft, true, start, end);
  addUnreadChange(draft, span, affected, affected === ALL_TIME ? undefined : timeOf(end, draft));
}

/** The code has no PROB30 BECMG or PROB30 FM. Read as certain, one could hide worse weather. */
const probableChange = group<TafDraft>(
  'P',
  `PROB[1-5]0 (?:BECMG (\\d{4})/(\\d{4})|FM(\\d{4})${MM})`,
  (parts, draft, span) => addUnreadLastingChange(draft, span, parts[1] ?? parts[3], parts[2])
);

function addRepair({ report }: TafDraft, span: Span, readAs: (text: string) => string): void {
  const text = report.raw.slice(span.start, span.end);
  report.repaired.push({ text, readAs: readAs(text), span });
}

/** Hours with no change indicator continue a PROB group; otherwise the change is unread. */
const bareHours = group<TafDraft>('0123', /(\d{4})\/(\d{4})/, ([, start, end], draft, span) => {
  const { change, probability } = draft.period ?? {};
  const [from, until] = [timeOf(start, draft), timeOf(end, draft)];
  if (!from || !until) return false;
  const continuesProb = change === 'PROB' && !follows(draft.report.unread.at(-1)?.span, span);
  if (continuesProb && openChange(draft, span, change, from, until, probability)) {
    return addRepair(draft, span, (text) => `PROB${probability} ${text}`);
  }
  return addUnreadLastingChange(draft, span, start, end);
});

const WEATHER_FOLLOWS = `(?= (?:(\\d\\d[05]0)|\\w{5,8}(?:KT|MPS)|[-+]?${WEATHER_KIND}\\S*|(?:FEW|SCT|BKN|OVC)\\d\\S*)(?: |$))`;

/** Some countries give no hours to a PROB that shares those of the TEMPO before it. */
const probabilityInTempo = group<TafDraft>(
  'P',
  `PROB([34]0)( TEMPO)?${WEATHER_FOLLOWS}`,
  ([, percent, tempo, figure], draft, span) => {
    const { period, unreadChange, report } = draft;
    // Four digits that fit the validity may be half of a time rather than a visibility.
    if (period?.change !== 'TEMPO' || unreadChange || possibleTimes(figure, draft)[0]) return false;
    const [hours] =
      new RegExp(DAY_HOURS).exec(report.raw.slice(period.span.start, span.start)) ?? [];
    if (!hours) return false;
    const change = tempo ? 'TEMPO' : 'PROB';
    if (!openChange(draft, span, change, period.from, period.to, Number(percent))) return false;
    return addRepair(draft, span, (text) => `${text} ${hours}`);
  }
);

/** A period has one wind, so a second, later on, shows that a change group is missing. */
const secondWind = group<TafDraft>('0123V', PLAIN_WIND, (_, draft, span) => {
  if (follows(draft.conditions.wind?.span, span)) return false;
  return addUnreadChange(draft, span);
});

export const FAULTY_CHANGE_READERS = [
  mistimedChange,
  probableChange,
  probabilityInTempo,
  bareHours,
  secondWind,
];
