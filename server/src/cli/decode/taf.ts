import {
  decodeTaf,
  describePeriod,
  describeTaf,
  hourlyCategories,
  periodCategory,
  periodTitle,
  tafToRecords,
} from '@preflight/core/reports';
import { toIso, type Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { accepted, categoryLine, doubtsOf, linesText } from './lines';

export function toJson(raw: string, now: Instant): object {
  const taf = accepted(decodeTaf(raw, now));
  const { station, issuedAt, validity, amended, corrected, cancelled, missing } = taf;
  const records = taf.periods.length > 0 ? tafToRecords(taf) : [];
  return {
    stationIcao: station,
    raw: taf.raw,
    issuedAt: issuedAt && toIso(issuedAt),
    validFrom: validity && toIso(validity.from),
    validTo: validity && toIso(validity.to),
    amended,
    corrected,
    cancelled,
    missing,
    periods: records.map(({ raw: _raw, issuedAt: _issuedAt, ...period }) => period),
    hours: hourlyCategories(taf).map((hour) => ({ ...hour, from: toIso(hour.from) })),
    ...doubtsOf(taf),
  };
}

export function toText(raw: string, wording: Wording, now: Instant): string {
  const taf = accepted(decodeTaf(raw, now));
  const periods = taf.periods.map((period) => {
    const lines = [
      categoryLine(periodCategory(taf, period)),
      ...describePeriod(taf, period, wording, now),
    ];
    return `${periodTitle(period, wording, now)}\n${linesText(lines, '  ')}`;
  });
  return [taf.raw, linesText(describeTaf(taf, wording, now)), ...periods].join('\n\n');
}
