import type { z } from 'zod';
import type { Field, Meaning } from './columns';
import { toHundredths } from './entry';
import { CARRIED_FORWARD, OF_A_FLIGHT, type Figures } from './form';
import type { TableRow } from './table';

type Cells = TableRow['cells'];

const YES = /^(y|yes|t|true|x|✓|[1-9]\d*([.,]0+)?)$/i;
const NO = /^(n|no|f|false|0([.,]0+)?|)$/i;
const SAYS_CARRIED = /\b(carried|brought) (forward|fwd)|\b(previous|prior|starting) totals/i;

/** Anything else stays text, and so fails the form's validation. */
const yesOrNo = ([cell = '']: string[]) => (YES.test(cell) ? true : NO.test(cell) ? false : cell);

/** A cell that is no number is passed on whole, for the form to name. */
function sum(cells: string[], schema: z.ZodType<number, string>): string {
  if (cells.length < 2) return cells[0] ?? '';
  const values = cells.map((cell) => schema.safeParse(cell).data);
  const total = values.reduce<number>((all, value = 0) => all + value, 0);
  return cells[values.indexOf(undefined)] ?? String(toHundredths(total));
}

/** "2;ILS;32;KSTS", or "'KSTS' 'ILS' '32' (2); …". A visual approach does not count for currency. */
function approachCounts(cell: string): string[] {
  const isList = /\(\d+\)$/.test(cell) && !/^\d*;/.test(cell);
  if (!isList && !cell.includes(';')) return [cell];
  return (isList ? cell.split(';') : [cell]).map((approach) => {
    const [, before, after] = /^(\d+)\s*;|\((\d+)\)\s*$/.exec(approach) ?? [];
    const name = isList ? approach : approach.split(';', 2).join();
    return /\bvis(ual)?\b/i.test(name) || !/\w/.test(approach) ? '0' : (before ?? after ?? '1');
  });
}

/** Sorts a row's landings into ours. `unsorted` of the touch-and-goes may have been full stops. */
function landingsOf(cells: Cells, { count }: Figures) {
  let unread: Partial<Record<Field, string>> | undefined;
  function read(field: Field, meaning: Meaning = field): number {
    const [cell] = cells[meaning] ?? [];
    const value = cell ? count.safeParse(cell).data : 0;
    if (value === undefined) unread = { ...unread, [field]: cell };
    return value ?? 0;
  }
  const [stops, goes] = [read('nightLandings'), read('nightTouchAndGoes')];
  const anyNight = read('nightLandings', 'anyNightLandings');
  const allStops = read('dayLandings', 'fullStops');
  const allSorted = allStops + read('dayLandings', 'touchAndGoes');
  const daySorted = read('dayLandings', 'dayFullStops') + read('dayLandings', 'dayTouchAndGoes');

  // Beside a column of night touch-and-goes, "Night landings" are the other kind.
  const areStops = cells.nightTouchAndGoes && !cells.nightLandings;
  const night = areStops ? anyNight + goes : Math.max(anyNight, stops + goes);
  const byDay = Math.max(
    read('dayLandings'),
    daySorted,
    read('dayLandings', 'allLandings') - night
  );
  // Full stops that the day's landings cannot account for were made at night.
  const nightStops = Math.min(night, areStops ? anyNight : Math.max(stops, allStops - byDay));
  const isSorted = cells.nightLandings || areStops || (byDay === 0 && allSorted >= night);
  const has = (...meanings: Meaning[]) => meanings.some((meaning) => cells[meaning]);
  return {
    fields: {
      ...(has('dayLandings', 'dayFullStops', 'allLandings') && { dayLandings: String(byDay) }),
      ...(has('nightLandings', 'anyNightLandings') && { nightLandings: String(nightStops) }),
      ...(has('nightTouchAndGoes', 'anyNightLandings') && {
        nightTouchAndGoes: String(night - nightStops),
      }),
      ...unread,
    },
    unsorted: isSorted ? 0 : night - nightStops,
  };
}

const isFilled = (cells: string[] = []) => cells.some((cell) => !/^[0.,:]*$/.test(cell));

/**
 * Unless the file says, the signs of earlier totals are a remark that says so, more hours than a
 * flight can have, and no route. It takes two: "90" may be minutes, and a lesson can be brought forward.
 */
function isCarriedForward(cells: Cells) {
  if (cells.carriedForward?.[0]) return yesOrNo(cells.carriedForward);
  const fits = ({ hours }: Figures) => hours.safeParse(cells.totalHr?.[0] ?? '').success;
  const signs = [
    SAYS_CARRIED.test((cells.remarks ?? cells.quotedRemarks)?.[0] ?? ''),
    !fits(OF_A_FLIGHT) && fits(CARRIED_FORWARD),
    ![cells.from, cells.to, cells.route].some((place) => place?.[0]),
  ];
  return signs.filter(Boolean).length >= 2;
}

const NOT_FLOWN = {
  totalHr: '0',
  nightHr: '',
  instrumentHr: '',
  dayLandings: '',
  nightLandings: '',
  nightTouchAndGoes: '',
};

/**
 * A row as the text of the flight form's fields, with only those that the file has columns for.
 * Undefined for a row that gives neither flight time nor currency.
 */
export function fieldsOf({ cells, isDevice }: TableRow) {
  const carriedForward = isCarriedForward(cells);
  const figures = carriedForward ? CARRIED_FORWARD : OF_A_FLIGHT;
  const airports = cells.route && (cells.route[0]?.split(/[\s,/>–-]+/).filter(Boolean) ?? []);
  const text = (meaning: Meaning) => cells[meaning] && (cells[meaning][0] ?? '');
  const landings = landingsOf(cells, figures);
  const fields = {
    date: text('date'),
    aircraftTail: text('aircraftTail'),
    from: airports ? (airports[0] ?? '') : text('from'),
    to: airports ? (airports[airports.length - 1] ?? '') : text('to'),
    totalHr: text('totalHr') || '0',
    nightHr: text('nightHr'),
    instrumentHr: cells.instrumentHr && sum(cells.instrumentHr, figures.hours),
    approaches: cells.approaches && sum(cells.approaches.flatMap(approachCounts), figures.count),
    holds: cells.holds && yesOrNo(cells.holds),
    instrumentCheck: cells.instrumentCheck && yesOrNo(cells.instrumentCheck),
    flightReview: cells.flightReview && yesOrNo(cells.flightReview),
    remarks: text('remarks') ?? text('quotedRemarks')?.replace(/^"([^]*)"$/, '$1'),
    carriedForward: carriedForward || (cells.carriedForward && false),
    ...landings.fields,
  };
  const isCheckride = yesOrNo(cells.checkride ?? []) !== false;
  const read = {
    fields,
    isCheckride,
    isSimulated: false,
    unsortedNightLandings: carriedForward ? 0 : landings.unsorted,
  };
  // With no date it is a stray line, which the form reports.
  if (carriedForward || !/\d/.test(fields.date ?? '')) return read;

  const hasTime = isFilled(cells.totalHr);
  const isNowhere = !fields.aircraftTail && !fields.from && !fields.to;
  const isSimulated =
    isDevice ||
    (isFilled(cells.simulatorHr) &&
      (!hasTime || isNowhere || fields.totalHr === text('simulatorHr')));
  const isOnlyDate = Object.values(cells).flat().length === 1;
  const isOnGround =
    (isFilled(cells.groundHr) || isOnlyDate) &&
    !hasTime &&
    !isFilled(Object.values(landings.fields));
  if (!isSimulated && !isOnGround) return read;
  const { approaches = '', holds, instrumentCheck, flightReview } = fields;
  if (!isFilled([approaches]) && !holds && !instrumentCheck && !flightReview && !isCheckride)
    return undefined;
  const aircraftTail = fields.aircraftTail || (isOnGround ? '' : 'Simulator');
  const kept = { ...fields, ...NOT_FLOWN, aircraftTail };
  return { ...read, fields: kept, isSimulated: !isOnGround, unsortedNightLandings: 0 };
}
