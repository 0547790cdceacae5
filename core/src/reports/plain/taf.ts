import { formatZuluAndLocal } from '../../time';
import type { Wording } from '../../units';
import type { Line, Taf } from '../types';
import { doubtLines, line, noteLines } from './lines';
import { timeRangeText } from './period';
import { listed } from './sentences';

function validityLine({ validity, missing, cancelled, raw }: Taf, wording: Wording): Line {
  if (missing) return line('report', 'Missing', 'no forecast was issued');
  if (cancelled) return line('report', 'Cancelled', 'this forecast has been withdrawn');
  if (!validity) return line('report', 'Valid', 'the times could not be read');
  const found = /\d{4} ?[-/] ?\d{4}/.exec(raw);
  const span = found ? { start: found.index, end: found.index + found[0].length } : undefined;
  return line('report', 'Valid', timeRangeText(validity.from, validity.to, wording), span);
}

/** What a TAF says outside its periods: header, closing notes, and what could not be read. */
export function describeTaf(taf: Taf, wording: Wording): Line[] {
  if (taf.refusal) return [line('unread', 'Not decoded', taf.refusal.message)];
  const { issuedAt, amended, corrected } = taf;
  const { timeZone, now } = wording;
  const issued = listed([
    issuedAt === undefined ? 'time not given' : formatZuluAndLocal(issuedAt, timeZone, now),
    amended && 'amended',
    corrected && 'corrected',
  ]);
  const at = taf.validity?.from ?? issuedAt ?? now;
  return [
    line('report', 'Issued', issued),
    validityLine(taf, wording),
    ...noteLines(taf.notes, wording, at),
    ...noteLines(taf.remarks, wording, at, 'remark'),
    ...doubtLines(taf),
  ];
}
