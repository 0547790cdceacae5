import { MINUTE, type Instant } from '../../time';
import { dayHourNear, DD, HH } from '../dates';
import { digitsAt } from '../digits';
import { endGroup, type Cursor } from '../scan/cursor';
import { openPeriod } from '../scan/periods';
import { startingWith, type TafDraft } from '../scan/reader';
import type { ChangeType, Span } from '../types';

/** 0612/0712. Captures both days and hours. */
export const DAY_HOURS = `${DD}${HH}/${DD}${HH}`;

const WEATHER_NEXT =
  /^ (?:(?:VRB|\d{3})\d|[PM]?[\d /]{1,5}SM|(?:FEW|SCT|BKN|OVC|VV)\d|CAVOK|[-+]|TS|FZ)/;

/**
 * `until` is the end of a temporary period, or of a BECMG's window. Returns false, having changed
 * nothing, when the times are impossible or it is only a remark.
 */
export function openChange(
  draft: TafDraft,
  span: Span,
  change: ChangeType,
  from: Instant,
  until: Instant,
  probability?: number
): boolean {
  const { raw, validity, periods } = draft.report;
  // A remark in mid-forecast must not hide the periods after it. There, weather must follow.
  if (draft.inRemarks && !WEATHER_NEXT.test(raw.slice(span.end))) return false;
  const mistimed = !validity || until < from || until < validity.from || from > validity.to;
  const temporary = change !== 'FM' && change !== 'BECMG';
  if (mistimed || (temporary && until === from)) return false;
  const end = Math.min(until, validity.to);
  const start = Math.max(from, validity.from);
  const period = openPeriod(draft, change, start, temporary ? end : validity.to, span);
  period.probability = probability;
  if (change === 'BECMG') period.settledAt = end;
  periods[periods.length] = period;
  return true;
}

const TURBULENCE_NEXT = / \S{3,7} TURB/y;

/** FM061430. */
const from = startingWith<TafDraft>('FM', (cursor, at, draft) => {
  const { text } = cursor;
  const hour = dayHourNear(draft.at, digitsAt(text, at, 4));
  const minutes = digitsAt(text, at + 4, 2);
  TURBULENCE_NEXT.lastIndex = at + 6;
  if (hour === undefined || !(minutes < 60) || TURBULENCE_NEXT.test(text)) return false;
  const time = hour + minutes * MINUTE;
  const span = endGroup(cursor, at + 6);
  return !!span && openChange(draft, span, 'FM', time, time);
});

/** Reads the 0612/0615 that ends a change group. */
function readHours(
  cursor: Cursor,
  at: number,
  draft: TafDraft,
  change: ChangeType,
  probability?: number
): boolean {
  const { text } = cursor;
  const from = dayHourNear(draft.at, digitsAt(text, at, 4));
  const until = dayHourNear(draft.at, digitsAt(text, at + 5, 4));
  if (from === undefined || text[at + 4] !== '/' || until === undefined) return false;
  const span = endGroup(cursor, at + 9);
  return !!span && openChange(draft, span, change, from, until, probability);
}

/** TEMPO 0612/0615, BECMG 0612/0614. */
const timedChanges = (['TEMPO', 'BECMG', 'INTER'] as const).map((change) =>
  startingWith<TafDraft>(`${change} `, (cursor, at, draft) => readHours(cursor, at, draft, change))
);

/** PROB30 0612/0615, PROB40 TEMPO 0612/0615. */
const probable = startingWith<TafDraft>('PROB', (cursor, at, draft) => {
  const { text } = cursor;
  const tens = digitsAt(text, at, 1);
  if (!(tens >= 1 && tens <= 5) || !text.startsWith('0 ', at + 1)) return false;
  const next = text.slice(at + 3, at + 9);
  const change = next === 'TEMPO ' ? 'TEMPO' : next === 'INTER ' ? 'INTER' : 'PROB';
  return readHours(cursor, at + (change === 'PROB' ? 3 : 9), draft, change, tens * 10);
});

export const CHANGE_READERS = [from, ...timedChanges, probable];
