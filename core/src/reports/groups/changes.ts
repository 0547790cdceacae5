import { DD, HH, MM, timeNear } from '../dates';
import { isPrevailing, loseChange, openPeriod } from '../scan/periods';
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
    const [from, until] = [startOf(draft, parts, 5), startOf(draft, parts, 7)];
    openChange(draft, { change, probability, from, until }, span);
  }
);

/** Hours with no word before them carry on a temporary group, and are otherwise of unknown kind. */
const bareHours = group<TafDraft>('0123', DAY_HOURS, (parts, draft, span) => {
  const { period, report } = draft;
  const [from, until] = [startOf(draft, parts, 1), startOf(draft, parts, 3)];
  if (draft.lostChange) return false;
  const afterUnreadWord = report.unread[report.unread.length - 1]?.span.end === span.start - 1;
  if (!period || isPrevailing(period) || afterUnreadWord) {
    const inValidity = report.validity && from < report.validity.to;
    loseChange(draft, span, inValidity ? from : undefined);
    return true;
  }
  const { change, probability } = period;
  openChange(draft, { change, probability, from, until }, span);
  const text = report.raw.slice(span.start, span.end);
  const word = change === 'PROB' ? '' : `${change} `;
  const readAs = `${probability ? `PROB${probability} ` : ''}${word}${text}`;
  if (draft.period) report.repaired.push({ text, readAs, span });
  return true;
});

/** A period has one wind, so a second shows that the change group between them is missing. */
export const secondWind = group<TafDraft>('0123V', PLAIN_WIND, (_, draft, span) =>
  loseChange(draft, span)
);

export const CHANGE_READERS = [from, timedChange, bareHours];
