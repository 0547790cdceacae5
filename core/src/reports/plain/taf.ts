import { formatZuluAndLocal, type Instant } from '../../time';
import type { Wording } from '../../units';
import type { Forecast, Line } from '../types';
import { doubtLines, line, noteLines } from './lines';
import { timeRangeText } from './period';
import { listed } from './sentences';

function validityLine(
  { validity, missing, cancelled, raw }: Forecast,
  wording: Wording,
  now: Instant
): Line {
  if (missing) return line('report', 'Missing', 'no forecast was issued');
  if (cancelled) return line('report', 'Canceled', 'this forecast has been withdrawn');
  if (!validity) return line('report', 'Valid', 'the times could not be read');
  const found = /\d{4} ?[-/] ?\d{4}/.exec(raw);
  const span = found ? { start: found.index, end: found.index + found[0].length } : undefined;
  return line('report', 'Valid', timeRangeText(validity, wording, now), span);
}

/** What a TAF says outside its periods: header, closing notes, and what could not be read. */
export function describeTaf(taf: Forecast, wording: Wording, now: Instant): Line[] {
  if (taf.refusal) return [line('unread', 'Not decoded', taf.refusal.message)];
  const { issuedAt, amended, corrected } = taf;
  const issued = listed([
    issuedAt === undefined ? 'time not given' : formatZuluAndLocal(issuedAt, wording.timeZone, now),
    amended && 'amended',
    corrected && 'corrected',
  ]);
  const at = taf.validity?.from ?? issuedAt ?? now;
  return [
    { ...line('report', 'Issued', issued), speech: { stationAfter: 'for' } },
    validityLine(taf, wording, now),
    ...noteLines(taf.notes, wording, now, at),
    ...noteLines(taf.remarks, wording, now, at, 'remark'),
    ...doubtLines(taf),
  ];
}
