import type { NotamRecord } from '../api/briefing';
import { fromIso, toIso, type Instant } from '../time';
import { decodeNotam } from './decode';
import { unreadClosure } from './meaning/closures';
import type { KnownFields, Notam } from './types';

export const notamToRecord = (notam: Notam): NotamRecord => ({
  id: notam.id,
  location: notam.location,
  type: notam.type,
  text: notam.text,
  effectiveFrom: toIso(notam.effectiveFrom),
  effectiveTo: notam.effectiveTo === undefined ? undefined : toIso(notam.effectiveTo),
  estimatedEnd: notam.estimatedEnd || undefined,
  schedule: notam.schedule?.text,
  undated: notam.undated,
});

export const knownFieldsOf = (record: NotamRecord): KnownFields => ({
  id: record.id,
  location: record.location,
  start: record.undated ? undefined : fromIso(record.effectiveFrom),
  end: record.effectiveTo ? fromIso(record.effectiveTo) : null,
  estimated: record.estimatedEnd ?? undefined,
  schedule: record.schedule ?? undefined,
});

/** Decodes the text again. The record's fields win, except that a closure is never demoted. */
export function notamFromRecord(record: NotamRecord, now: Instant): Notam {
  const notam = decodeNotam(record.text, now, knownFieldsOf(record));
  const isUnread = record.type === 'CLOSURE' && notam.closures.length === 0 && !notam.cancellation;
  const keepsClosureType = notam.type === 'CLOSURE' && notam.format !== 'bare';
  return {
    ...notam,
    type: keepsClosureType ? notam.type : record.type,
    closures: isUnread ? [unreadClosure()] : notam.closures,
  };
}
