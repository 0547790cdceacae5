import { DD, HH, MM, timeNear } from '../dates';
import { loseChange, openPeriod } from '../scan/periods';
import { group, type Parts, type TafDraft } from '../scan/reader';
import type { ChangeType, Span } from '../types';
import { PLAIN_WIND } from './wind';

/** 0612/0712. Captures both days and hours. */
export const DAY_HOURS = `${DD}${HH}/${DD}${HH}`;

interface Change {
  change: ChangeType;
  probability?: number;
  from: number;
  /** The end of a temporary period, or of a BECMG's window. */
  until: number;
}

function openChange(draft: TafDraft, { change, probability, from, until }: Change, span: Span) {
  const { validity, periods } = draft.report;
  const mistimed = !validity || until < from || until < validity.from || from > validity.to;
  const temporary = change !== 'FM' && change !== 'BECMG';
  if (mistimed || (temporary && until === from)) return loseChange(draft, span);
  const end = Math.min(until, validity.to);
  const start = Math.max(from, validity.from);
  const period = openPeriod(draft, change, start, temporary ? end : validity.to, span);
  period.probability = probability;
  if (change === 'BECMG') period.settledAt = end;
  periods.push(period);
}

const startOf = (draft: TafDraft, parts: Parts, first: number) =>
  timeNear(draft.at, parts[first], parts[first + 1]);

const loseChangeFrom = (draft: TafDraft, span: Span, from: number) =>
  loseChange(draft, span, from < (draft.report.validity?.to ?? 0) ? from : undefined);

/** FM061430. */
const from = group<TafDraft>('F', `FM${DD}${HH}${MM}`, (parts, draft, span) => {
  const time = timeNear(draft.at, parts[1], parts[2], parts[3]);
  openChange(draft, { change: 'FM', from: time, until: time }, span);
});

/** TEMPO 0612/0615, BECMG 0612/0614, PROB30 0612/0615, PROB40 TEMPO 0612/0615. */
const timedChange = group<TafDraft>(
  'TBIP',
  `(?:BECMG()|(?:PROB([1-5]0) )?(TEMPO|INTER)|PROB([1-5]0)) ${DAY_HOURS}`,
  (parts, draft, span) => {
    const percent = parts[2] ?? parts[4];
    const change = parts[1] === '' ? 'BECMG' : ((parts[3] ?? 'PROB') as ChangeType);
    const probability = percent === undefined ? undefined : Number(percent);
    const from = startOf(draft, parts, 5);
    const until = startOf(draft, parts, 7);
    openChange(draft, { change, probability, from, until }, span);
  }
);

/** TEMPO 0612/06155: the end is garbled, but nothing changes before the start. */
const changeWithoutEnd = group<TafDraft>(
  'TBIP',
  `(?:BECMG|(?:PROB[34]0 )?(?:TEMPO|INTER)|PROB[34]0) ${DD}${HH}/\\d{1,6}`,
  (parts, draft, span) => loseChangeFrom(draft, span, startOf(draft, parts, 1))
);

/** Hours with no word before them carry on a PROB group, and are otherwise of unknown kind. */
const bareHours = group<TafDraft>('0123', DAY_HOURS, (parts, draft, span) => {
  const { period, report } = draft;
  const [from, until] = [startOf(draft, parts, 1), startOf(draft, parts, 3)];
  const afterUnreadWord = report.unread[report.unread.length - 1]?.span.end === span.start - 1;
  if (period?.change !== 'PROB' || afterUnreadWord) return loseChangeFrom(draft, span, from);
  const { probability } = period;
  openChange(draft, { change: 'PROB', probability, from, until }, span);
  const text = report.raw.slice(span.start, span.end);
  if (!draft.lostChange) report.repaired.push({ text, readAs: `PROB${probability} ${text}`, span });
});

/** A period has one wind, so a second, later on, shows that a change group is missing. */
const secondWind = group<TafDraft>('0123V', PLAIN_WIND, (_, draft, span) => {
  if (draft.conditions.wind?.span.end === span.start - 1) return false;
  return loseChange(draft, span);
});

export const TIMED_CHANGE_READERS = [from, timedChange];
export const FAULTY_CHANGE_READERS = [changeWithoutEnd, bareHours, secondWind];
