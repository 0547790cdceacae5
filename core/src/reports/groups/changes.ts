import type { Instant } from '../../time';
import { DD, HH, MM, timeNear } from '../dates';
import { openPeriod } from '../scan/periods';
import { group, type GroupReader, type TafDraft } from '../scan/reader';
import type { ChangeType, Span } from '../types';

/** 0612/0712. Captures both days and hours. */
export const DAY_HOURS = `${DD}${HH}/${DD}${HH}`;

interface Change {
  change: ChangeType;
  probability?: number;
  from: Instant;
  /** The end of a temporary period, or of a BECMG's window. */
  until: Instant;
}

/** Returns false, having changed nothing, when the times are impossible. */
export function openChange(
  draft: TafDraft,
  { change, probability, from, until }: Change,
  span: Span
): boolean {
  const { validity, periods } = draft.report;
  const mistimed = !validity || until < from || until < validity.from || from > validity.to;
  const temporary = change !== 'FM' && change !== 'BECMG';
  if (mistimed || (temporary && until === from)) return false;
  const end = Math.min(until, validity.to);
  const start = Math.max(from, validity.from);
  const period = openPeriod(draft, change, start, temporary ? end : validity.to, span);
  period.probability = probability;
  if (change === 'BECMG') period.settledAt = end;
  periods.push(period);
  return true;
}

/** FM061430. */
const from = group<TafDraft>('F', `FM${DD}${HH}${MM}(?! \\S{3,7} TURB)`, (parts, draft, span) => {
  const time = timeNear(draft.at, parts[1], parts[2], parts[3]);
  return openChange(draft, { change: 'FM', from: time, until: time }, span);
});

/** TEMPO 0612/0615, BECMG 0612/0614, PROB30 0612/0615, PROB40 TEMPO 0612/0615. */
const timedChange = group<TafDraft>(
  'TBIP',
  `(?:BECMG()|(?:PROB([1-5]0) )?(TEMPO|INTER)|PROB([1-5]0)) ${DAY_HOURS}`,
  (parts, draft, span) => {
    const percent = parts[2] ?? parts[4];
    const change = parts[1] === '' ? 'BECMG' : ((parts[3] ?? 'PROB') as ChangeType);
    const probability = percent === undefined ? undefined : Number(percent);
    const from = timeNear(draft.at, parts[5], parts[6]);
    const until = timeNear(draft.at, parts[7], parts[8]);
    return openChange(draft, { change, probability, from, until }, span);
  }
);

export const CHANGE_READERS = [from, timedChange];

const WEATHER_NEXT =
  /^ (?:(?:VRB|\d{3})\d|[PM]?[\d /]{1,5}SM|(?:FEW|SCT|BKN|OVC|VV)\d|CAVOK|[-+]|TS|FZ)/;

/** A remark in mid-forecast must not hide the periods after it. There, weather must follow. */
export const CHANGES_AFTER_REMARKS = CHANGE_READERS.map((reader): GroupReader<TafDraft> => ({
  ...reader,
  read: (parts, draft, span) =>
    WEATHER_NEXT.test(draft.report.raw.slice(span.end)) && reader.read(parts, draft, span),
}));
