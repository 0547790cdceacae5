import { DAY, type Instant, type TimeSpan } from '../time';
import { ARCHIVE_STAMP, dayHourNear, DDHH, DDHHMM, pastTime, referenceTime } from './dates';
import { parseDigits } from './digits';
import { anotherReport, ellipsis, remarksStart } from './groups/boundaries';
import { CHANGE_READERS } from './groups/changes';
import { CONDITION_READERS } from './groups/conditions';
import { CLOSING_NOTES } from './groups/closingNotes';
import { FAULTY_CHANGE_READERS } from './groups/faultyChanges';
import { mountainStorms, PERIOD_NOTES, timedTurbulence, windAloft } from './groups/periodNotes';
import { LAYER_READERS } from './groups/sky';
import { prevailingVisibility } from './groups/visibility';
import { wind } from './groups/wind';
import { addUnreadChange, resolveUnreadTimes } from './scan/unreadChanges';
import { blankConditions, setPrevailingEnds, closePeriod, openPeriod } from './scan/periods';
import { group, indexReaders, type Parts, type TafDraft } from './scan/reader';
import { scan } from './scan/scan';
import { MAX_REPORT_CHARS, notAReport, normalizeReport, TOO_LONG } from './text';
import type { Taf } from './types';

const LONGEST_VALIDITY = 2 * DAY;

const LABELS = '((?:(?:TAF|AMD|COR|RTD|CC[A-Z]|AA[A-Z]):? ){0,4})';

/** The military put the station before the word TAF, and often leave out the issue time. */
const HEADER = new RegExp(
  `(?:${ARCHIVE_STAMP})?${LABELS}(?:([A-Z][A-Z\\d]{3}|[A-Z\\d]{3}(?= \\d{6}Z))(?: |$))?${LABELS}` +
    `(?:${DDHHMM}(?: ?Z ?| |$)|\\S{3,7}Z )?${LABELS}` +
    `(?:${DDHH} ?[-/] ?${DDHH}Z?(?: |$))?`,
  'y'
);

const withdrawn = group<TafDraft>('NC', /(NIL)|CNL|CANCELL?ED/, (parts, { report }) => {
  const opening = report.periods[0]?.stated;
  if (parts[1] && (opening?.wind || opening?.sky)) return false;
  report[parts[1] ? 'missing' : 'cancelled'] = true;
  return true;
});

const SECTIONS = {
  period: indexReaders<TafDraft>([
    // The commonest first, and the two notes that start as a weather group does before that group.
    wind,
    ...LAYER_READERS,
    windAloft,
    prevailingVisibility,
    ...CHANGE_READERS,
    mountainStorms,
    ...CONDITION_READERS,
    ...PERIOD_NOTES,
    ...FAULTY_CHANGE_READERS,
    remarksStart,
    ...CLOSING_NOTES,
    withdrawn,
    ellipsis,
    anotherReport,
  ]),
  remarks: indexReaders<TafDraft>([
    ...CLOSING_NOTES,
    timedTurbulence,
    windAloft,
    ...CHANGE_READERS,
    anotherReport,
  ]),
};

export const blankTaf = (raw: string): Taf => ({
  kind: 'taf',
  raw,
  refusal: undefined,
  station: undefined,
  issuedAt: undefined,
  validity: undefined,
  amended: false,
  corrected: false,
  cancelled: false,
  missing: false,
  periods: [],
  notes: [],
  remarks: [],
  unread: [],
  repaired: [],
});

function validityOf(header: Parts, now: Instant, issuedAt?: Instant): TimeSpan | undefined {
  const start = header[6];
  if (start === undefined) return undefined;
  const from =
    issuedAt === undefined
      ? pastTime(now, `${start}00`)
      : dayHourNear(issuedAt, parseDigits(start))!;
  const to = dayHourNear(from, parseDigits(header[7]))!;
  return to > from && to - from <= LONGEST_VALIDITY ? { from, to } : undefined;
}

function readBody(taf: Taf, now: Instant, start: number): void {
  const { validity } = taf;
  const draft: TafDraft = {
    report: taf,
    at: validity?.from ?? taf.issuedAt ?? now,
    readers: SECTIONS.period,
    sections: SECTIONS,
    conditions: blankConditions(false),
    notes: taf.notes,
    period: undefined,
    inRemarks: false,
    unreadChange: undefined,
  };
  const opening = { start, end: start };
  if (validity) taf.periods = [openPeriod(draft, 'BASE', validity.from, validity.to, opening)];
  else if (start < taf.raw.length) addUnreadChange(draft, opening);
  scan(draft, start);
  closePeriod(draft, taf.raw.length + 1);
}

/** Decodes one TAF. `now` gives the month and year. It never throws. */
export function decodeTaf(text: string, now: Instant): Taf {
  if (text.length > MAX_REPORT_CHARS) return { ...blankTaf(''), refusal: TOO_LONG };
  const taf = blankTaf(normalizeReport(text));
  HEADER.lastIndex = 0;
  const header = HEADER.exec(taf.raw)!;
  const labels = header[1]! + header[3]! + header[5]!;
  if (labels !== 'TAF ') {
    taf.amended = /AMD|AA/.test(labels);
    taf.corrected = /COR|CC/.test(labels);
  }
  taf.station = header[2];
  const reference = referenceTime(taf.raw, now);
  if (header[4]) taf.issuedAt = pastTime(reference, header[4]);
  taf.validity = validityOf(header, reference, taf.issuedAt);

  readBody(taf, now, HEADER.lastIndex);
  if (taf.missing || taf.cancelled) taf.periods = [];
  setPrevailingEnds(taf.periods);
  if (taf.validity) resolveUnreadTimes(taf.unread, taf.periods, taf.validity);
  else if (taf.missing || taf.cancelled) taf.unread = [];

  const dated = taf.validity || (taf.station && (taf.issuedAt || taf.missing || taf.cancelled));
  return dated ? taf : { ...blankTaf(taf.raw), refusal: notAReport('TAF') };
}
