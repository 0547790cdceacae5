import type { Instant } from '../time';
import { ARCHIVE_STAMP, DDHHMM, pastTime, referenceTime } from './dates';
import { PRESSURE_READERS, temperatures } from './groups/air';
import { anotherReport, ellipsis, remarksStart } from './groups/boundaries';
import { CONDITION_READERS } from './groups/conditions';
import { RUNWAY_NOTES, runwayVisualRange } from './groups/runway';
import { SUPPLEMENTARY_NOTES } from './groups/supplementary';
import {
  noChange,
  TREND_LENGTH,
  TREND_READERS,
  TRENDS_IN_REMARKS,
  unmarkedTrend,
} from './groups/trends';
import { minimumVisibility } from './groups/visibility';
import { recentWeather } from './groups/weather';
import { REMARK_NOTES } from './remarks';
import { resolveUnreadTimes } from './scan/unreadChanges';
import { blankConditions, closePeriod } from './scan/periods';
import { group, indexReaders, type MetarDraft } from './scan/reader';
import { scan } from './scan/scan';
import { MAX_REPORT_CHARS, notAReport, normalizeReport, TOO_LONG } from './text';
import type { Metar } from './types';

/** Every part is optional, so that it always matches. A three-letter station needs its time. */
const HEADER = new RegExp(
  `(?:${ARCHIVE_STAMP})?(?:(?:METAR|(SPECI)|TTF|LWIS):? ){0,2}(COR )?(?:AUTO )?` +
    '(?:(?!AUTO)([A-Z][A-Z\\d]{3}|[A-Z\\d]{3}(?= \\d{6}Z))(?: |$))?(?:METAR |SPECI )?(COR )?' +
    `(?:${DDHHMM}(?: ?Z ?| |$))?`,
  'y'
);

/** A lone M or a row of slashes stands for a group that the station could not measure. */
const status = group<MetarDraft>(
  'ACNRM/',
  /(AUTO)|(COR|CC[A-Z])|(NIL)|RTD|M|\/{1,12}/,
  (parts, { report }) => {
    if (parts[1]) report.automated = true;
    if (parts[2]) report.corrected = true;
    if (parts[3] && !report.conditions.wind && !report.conditions.sky) report.missing = true;
  }
);

const AFTER_WEATHER = [
  ...TREND_READERS,
  noChange,
  ...RUNWAY_NOTES,
  ...SUPPLEMENTARY_NOTES,
  ellipsis,
  anotherReport,
];

const OBSERVATION = indexReaders<MetarDraft>([
  remarksStart,
  temperatures,
  ...PRESSURE_READERS,
  minimumVisibility,
  ...CONDITION_READERS,
  status,
  runwayVisualRange,
  recentWeather,
  unmarkedTrend,
  ...AFTER_WEATHER,
]);

const SECTIONS = {
  period: indexReaders<MetarDraft>([remarksStart, ...CONDITION_READERS, ...AFTER_WEATHER]),
  remarks: indexReaders<MetarDraft>([
    ...REMARK_NOTES,
    ...SUPPLEMENTARY_NOTES,
    ...RUNWAY_NOTES,
    noChange,
    ...TRENDS_IN_REMARKS,
    remarksStart,
    ellipsis,
    anotherReport,
  ]),
};

const blankMetar = (raw: string): Metar => ({
  kind: 'metar',
  raw,
  refusal: undefined,
  station: undefined,
  observedAt: undefined,
  special: false,
  automated: false,
  corrected: false,
  missing: false,
  conditions: blankConditions(true),
  minimumVisibility: undefined,
  runwayVisualRanges: [],
  temperatureC: undefined,
  dewpointC: undefined,
  altimeterInHg: undefined,
  recentWeather: [],
  trends: [],
  notes: [],
  remarks: [],
  remarkHazards: [],
  unread: [],
  repaired: [],
});

function looksLikeMetar(metar: Metar): boolean {
  if (metar.station && (metar.observedAt !== undefined || metar.missing)) return true;
  const { wind, visibility, sky } = metar.conditions;
  const elements = [
    wind,
    visibility,
    sky?.layers[0] ?? sky?.clear,
    metar.altimeterInHg,
    metar.temperatureC,
  ];
  return elements.filter(Boolean).length >= 2;
}

/** `observedAt`, when a feed supplies it, wins over the time in the text. */
export function decodeMetarAt(text: string, now: Instant, observedAt?: Instant): Metar {
  if (text.length > MAX_REPORT_CHARS) return { ...blankMetar(''), refusal: TOO_LONG };
  const metar = blankMetar(normalizeReport(text));
  HEADER.lastIndex = 0;
  const header = HEADER.exec(metar.raw)!;
  metar.special = header[1] !== undefined;
  metar.corrected = (header[2] ?? header[4]) !== undefined;
  metar.automated = header[0].includes('AUTO ');
  metar.station = header[3];
  metar.observedAt =
    observedAt ?? (header[5] ? pastTime(referenceTime(metar.raw, now), header[5]) : undefined);

  const draft: MetarDraft = {
    report: metar,
    at: metar.observedAt ?? now,
    readers: OBSERVATION,
    sections: SECTIONS,
    conditions: metar.conditions,
    notes: metar.notes,
    period: undefined,
    inRemarks: false,
    unreadChange: undefined,
  };
  scan(draft, HEADER.lastIndex);
  closePeriod(draft, metar.raw.length + 1);
  resolveUnreadTimes(metar.unread, metar.trends, { from: draft.at, to: draft.at + TREND_LENGTH });
  if (metar.missing) metar.conditions.weather = undefined;
  return looksLikeMetar(metar) ? metar : { ...blankMetar(metar.raw), refusal: notAReport('METAR') };
}

/** Decodes one METAR or SPECI. `now` gives the month and year. It never throws. */
export const decodeMetar = (text: string, now: Instant): Metar => decodeMetarAt(text, now);
