import { HOUR, type Instant } from '../time';
import type {
  Chance,
  Conditions,
  Forecast,
  ForecastPeriod,
  Guidance,
  Sky,
  Span,
  Visibility,
  Wind,
} from './types';

// One station's block of a LAMP bulletin: a heading, then a row for each element and a column for
// each hour. Cells are three characters wide and may touch, so they are read by position.

const MAX_CHARS = 4000;
const CELL = 3;
const HEADING = /(\w{3,4}) +GFS LAMP GUIDANCE +(\d\d?)\/(\d\d?)\/(\d{4}) +(\d\d)(\d\d) UTC/;
const ROW = /^ *([A-Z][A-Z0-9]{2})(?= |-?\d).*/gm;

/** From code 1 on. The codes after the last of these mean "more than" its top. */
const CEILING_BANDS_FT = [
  [0, 200],
  [200, 400],
  [500, 900],
  [1000, 1900],
  [2000, 3000],
  [3100, 6500],
  [6600, 12_000],
] as const;
const VISIBILITY_BANDS_SM = [
  [0, 0.5],
  [0.5, 1],
  [1, 2],
  [2, 3],
  [3, 5],
] as const;

/** In percent: of precipitation that would lower the weather, and of its being freezing. */
const FAIR_CHANCE = { precipitation: 20, freezing: 5 };
/** Warm stations have no rows for freezing precipitation, and in mild air need none. */
const NO_FREEZING_ABOVE_F = 40;
/** Still air this close to its dew point cools to fog. */
const FOG_AIR = { spreadF: 1, windKt: 3 };
/** Air this moist makes cloud at about 1,000 ft, well under a ceiling of 3,100 to 6,500. */
const LOWERING = { band: 6, spreadF: 5 };

interface Cell {
  text: string;
  /** Absent when the cell is no number, or is the code for a missing one. */
  value?: number;
  span: Span;
}
type Column = (row: string) => Cell;

function columnsOf(raw: string): (hour: number) => Column {
  const rows = new Map<string, Span>();
  for (const { 0: line, 1: name = '', index } of raw.matchAll(ROW)) {
    const start = index + line.indexOf(name) + name.length + 1;
    if (!rows.has(name)) rows.set(name, { start, end: index + line.length });
  }
  return (hour) => (name) => {
    const row = rows.get(name);
    const end = (row?.start ?? 0) + (hour + 1) * CELL;
    if (!row || end > row.end) return { text: '', span: { start: 0, end: 0 } };
    const text = raw.slice(end - CELL, end).trimStart();
    const isMissing = text === '999' || (text === '99' && name.startsWith('W'));
    const value = /^-?\d+$/.test(text) && !isMissing ? Number(text) : undefined;
    return { text, value, span: { start: end - text.length, end } };
  };
}

function skyOf({ value = 0, span }: Cell): Sky | undefined {
  if (value === CEILING_BANDS_FT.length + 1)
    return { ceiling: 'none', clear: 'CLR', layers: [], span };
  const [ceilingFt, top] = CEILING_BANDS_FT[value - 1] ?? [];
  return (
    top && { ceiling: 'known', ceilingFt, band: { top, under: value === 1 }, layers: [], span }
  );
}

function visibilityOf({ value = 0, span }: Cell): Visibility | undefined {
  if (value === 6 || value === 7) return { sm: 6, bound: value === 7 ? 'more' : undefined, span };
  const [sm = 0, top] = VISIBILITY_BANDS_SM[value - 1] ?? [];
  return top && { sm, band: { top, under: value < 5 }, span };
}

function windOf(cell: Column): Wind | undefined {
  const { value: speedKt = -1, span } = cell('WSP');
  const tens = cell('WDR').value ?? 0;
  const directionDeg = speedKt === 0 ? 0 : tens > 0 && tens <= 36 ? tens * 10 : undefined;
  return speedKt < 0 ? undefined : { directionDeg, speedKt, gustKt: cell('WGS').value, span };
}

function chancesOf(cell: Column, next: Column): Chance[] {
  // A column's lightning is that of the hour before it, so the next one's reaches back to this.
  const lightning = [cell('LC1'), next('LC1')].find(({ text }) => /^[LMH]$/.test(text));
  const freezing = ((cell('PPO').value ?? 0) * (cell('POZ').value ?? 0)) / 100;
  const spreadF = (cell('TMP').value ?? NaN) - (cell('DPT').value ?? NaN);
  const isFogAir = spreadF <= FOG_AIR.spreadF && (cell('WSP').value ?? NaN) <= FOG_AIR.windKt;
  const found: [Chance['of'], Cell | undefined | false][] = [
    ['lightning', lightning],
    ['freezing precipitation', freezing >= FAIR_CHANCE.freezing && cell('POZ')],
    ['fog', /^(?:FG|BR)$/.test(cell('OBV').text) ? cell('OBV') : isFogAir && cell('DPT')],
    [
      'lower cloud',
      cell('CIG').value === LOWERING.band && spreadF <= LOWERING.spreadF && cell('CIG'),
    ],
  ];
  return found.flatMap(([of, from]) => (from ? { of, span: from.span } : []));
}

function unknownChances(cell: Column): Chance['of'][] {
  const isRead = (row: string) => cell(row).value !== undefined;
  const isMild = (cell('TMP').value ?? NaN) > NO_FREEZING_ABOVE_F;
  const known: [Chance['of'], boolean][] = [
    ['lightning', /^[NLMH]$/.test(cell('LC1').text)],
    ['freezing precipitation', isMild || (isRead('PPO') && isRead('POZ'))],
    ['fog', /^[A-Z]/.test(cell('OBV').text)],
  ];
  return known.flatMap(([of, isKnown]) => (isKnown ? [] : of));
}

/** The hour itself, and the worse weather that precipitation would bring if it is fairly likely. */
function periodsOf(cell: Column, next: Column, at: Instant): ForecastPeriod[] {
  const hour = { from: at - HOUR / 2, to: at + HOUR / 2, at, notes: [], span: cell('UTC').span };
  const fahrenheit = cell('TMP').value;
  const stated: Conditions = {
    wind: windOf(cell),
    visibility: visibilityOf(cell('VIS')),
    sky: skyOf(cell('CIG')),
    chances: chancesOf(cell, next),
    temperatureC: fahrenheit === undefined ? undefined : (fahrenheit - 32) / 1.8,
  };
  const knowsGust = cell('WGS').text === 'NG' || cell('WGS').value !== undefined;
  const lacks = { gust: !knowsGust, chances: unknownChances(cell) };
  const periods: ForecastPeriod[] = [{ ...hour, change: 'FM', stated, lacks }];
  const isLower = (wet: string, dry: string) => (cell(wet).value ?? NaN) < (cell(dry).value ?? NaN);
  const sky = isLower('CCG', 'CIG') ? skyOf(cell('CCG')) : undefined;
  const visibility = isLower('CVS', 'VIS') ? visibilityOf(cell('CVS')) : undefined;
  const probability = cell('PPO').value ?? 0;
  if ((sky ?? visibility) && probability >= FAIR_CHANCE.precipitation)
    periods.push({ ...hour, change: 'PROB', probability, stated: { sky, visibility } });
  return periods;
}

/** The weather service's hourly station guidance. A cell that is missing or garbled is unknown. */
export function decodeGuidance(text: string): Guidance {
  const raw = text.slice(0, MAX_CHARS).toUpperCase().replace(/\r/g, '').trimEnd();
  const report: Guidance = {
    kind: 'guidance',
    raw,
    periods: [],
    ...{ corrected: false, missing: false, amended: false, cancelled: false },
    ...{ notes: [], remarks: [], unread: [], repaired: [] },
  };
  const refused = (message: string): Guidance => ({
    ...report,
    refusal: { reason: 'notAReport', message },
  });
  const [, station, ...stamp] = HEADING.exec(raw) ?? [];
  if (!station || text.length > MAX_CHARS || raw.split('GUIDANCE').length > 2)
    return refused("This is not one station's LAMP guidance.");

  const [month, day, year, hour, minute] = stamp.map(Number);
  const issuedAt = Date.UTC(year!, month! - 1, day, hour, minute);
  const first = (Math.floor(issuedAt / HOUR) + 1) * HOUR;
  const column = columnsOf(raw);
  const periods: ForecastPeriod[] = [];
  for (let index = 0; column(index)('UTC').text !== ''; index++) {
    const at = first + index * HOUR;
    if (column(index)('UTC').value !== (at / HOUR) % 24)
      return refused('The hours of this guidance are not in their columns.');
    periods.push(...periodsOf(column(index), column(index + 1), at));
  }
  if (periods.length === 0) return refused('This guidance has no hours.');
  const validity = { from: periods[0]!.from, to: periods.at(-1)!.to };
  return { ...report, station, issuedAt, validity, periods };
}

/** The periods that a group belongs to. Those of guidance run down its columns. */
export function periodsHolding({ kind, raw, periods }: Forecast, { end }: Span): ForecastPeriod[] {
  const column = (at: number) => at - raw.lastIndexOf('\n', at - 1);
  return periods.filter(({ span }) =>
    kind === 'taf' ? span.start < end && end <= span.end : column(span.end) === column(end)
  );
}
