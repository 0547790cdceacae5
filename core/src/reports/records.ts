import type { MetarRecord, TafPeriodRecord } from '../api';
import { fromIso, spansOverlap, toIso, type Instant } from '../time';
import { flightCategory, worstCategory } from './category';
import { periodConditions } from './forecast';
import { decodeMetarAt } from './metar';
import { NO_TEXT } from './span';
import { blankTaf, decodeTaf } from './taf';
import type { Conditions, ForecastPeriod, Metar, Sky, Taf } from './types';

const rounded = (value: number | undefined, scale = 1) =>
  value === undefined ? undefined : Math.round(value * scale) / scale;

const isoOrAbsent = (at: Instant | undefined) => (at === undefined ? undefined : toIso(at));

const fieldsOf = ({ wind, visibility, sky }: Conditions) => ({
  windDirDeg: wind?.directionDeg,
  windKt: rounded(wind?.speedKt),
  gustKt: rounded(wind?.gustKt),
  visibilitySm: rounded(visibility?.sm, 10_000),
  ceilingFt: sky?.ceiling === 'known' ? sky.ceilingFt : undefined,
});

/** Without its text, a record shows that there is no ceiling only by being VFR. */
function skyOf({ ceilingFt, category }: MetarRecord | TafPeriodRecord): Sky | undefined {
  const sky = { layers: [], span: NO_TEXT };
  if (typeof ceilingFt === 'number') return { ...sky, ceiling: 'known', ceilingFt };
  return category === 'VFR' ? { ...sky, ceiling: 'none' } : undefined;
}

function conditionsOf(record: MetarRecord | TafPeriodRecord): Conditions {
  const { windKt: speedKt, visibilitySm: sm } = record;
  const [directionDeg, gustKt] = [record.windDirDeg ?? undefined, record.gustKt ?? undefined];
  return {
    wind:
      typeof speedKt === 'number' ? { directionDeg, speedKt, gustKt, span: NO_TEXT } : undefined,
    visibility: typeof sm === 'number' ? { sm, span: NO_TEXT } : undefined,
    sky: skyOf(record),
  };
}

export const metarToRecord = (metar: Metar): MetarRecord => ({
  stationIcao: metar.station ?? '',
  raw: metar.raw,
  observedAt: isoOrAbsent(metar.observedAt),
  ...fieldsOf(metar.conditions),
  tempC: metar.temperatureC?.value,
  dewpointC: metar.dewpointC?.value,
  altimeterInHg: rounded(metar.altimeterInHg?.value, 100),
  category: flightCategory(metar.conditions).category,
});

const measured = (value: number | null | undefined) =>
  typeof value === 'number' ? { value, span: NO_TEXT } : undefined;

/** The text is decoded again and wins. The record's fields supply only what the text lacks. */
export function metarFromRecord(record: MetarRecord, now: Instant): Metar {
  const observedAt = record.observedAt ? fromIso(record.observedAt) : undefined;
  const metar = decodeMetarAt(record.raw, now, observedAt);
  const fields = conditionsOf(record);
  const { conditions } = metar;
  conditions.wind ??= fields.wind;
  conditions.visibility ??= fields.visibility;
  conditions.sky ??= fields.sky;
  metar.temperatureC ??= measured(record.tempC);
  metar.dewpointC ??= measured(record.dewpointC);
  metar.altimeterInHg ??= measured(record.altimeterInHg);
  metar.station ??= record.stationIcao || undefined;
  metar.observedAt ??= observedAt;
  if (fields.wind || fields.visibility || fields.sky) metar.refusal = undefined;
  return metar;
}

/** A record a period, with what it inherits. A TAF with no periods still gets one, for its text. */
export function tafToRecords(taf: Taf): TafPeriodRecord[] {
  const stationIcao = taf.station ?? '';
  const text = { raw: taf.raw, issuedAt: isoOrAbsent(taf.issuedAt) };
  const records = taf.periods.map((period, index): TafPeriodRecord => {
    const own = periodConditions(taf, period);
    return {
      stationIcao,
      from: toIso(period.from),
      to: toIso(period.to),
      changeType: period.change === 'BASE' ? undefined : period.change,
      probability: period.probability,
      ...fieldsOf(own[0] ?? period.stated),
      category: worstCategory(own).category,
      ...(index === 0 && text),
    };
  });
  if (records.length > 0) return records;
  const at = toIso(taf.validity?.from ?? taf.issuedAt ?? 0);
  return [{ stationIcao, from: at, to: at, category: 'UNKNOWN', ...text }];
}

function periodOf(record: TafPeriodRecord): ForecastPeriod {
  return {
    change: record.changeType ?? 'BASE',
    probability: record.probability ?? undefined,
    from: fromIso(record.from),
    to: fromIso(record.to),
    stated: conditionsOf(record),
    unknown: ['wind', 'visibility', 'sky'],
    notes: [],
    span: NO_TEXT,
  };
}

/** One station's TAF: from its text where that covers the records' times, else from their fields. */
export function tafFromRecords(records: readonly TafPeriodRecord[], now: Instant): Taf | undefined {
  const [first] = records;
  if (!first) return undefined;
  const periods = records.map(periodOf).filter(({ from, to }) => from < to);
  const validity = {
    from: Math.min(...periods.map(({ from }) => from)),
    to: Math.max(...periods.map(({ to }) => to)),
  };
  const { raw, issuedAt: issued } = records.find((record) => record.raw) ?? first;
  const issuedAt = issued ? fromIso(issued) : undefined;
  const taf = decodeTaf(raw ?? '', issuedAt ?? (periods.length > 0 ? validity.from : now));
  taf.station ??= first.stationIcao;
  taf.issuedAt = issuedAt ?? taf.issuedAt;

  const whole = taf.validity && spansOverlap(taf.validity, validity) && !taf.raw.endsWith('...');
  if (whole || taf.missing || taf.cancelled || periods.length === 0) return taf;
  return { ...blankTaf(taf.raw), station: taf.station, issuedAt, validity, periods };
}
