import type { z } from 'zod';
import type { CalendarDate } from './calendar';
import { headingOf, type Field } from './columns';
import type { Flight } from './entry';
import { flightFields, flightForm } from './form';
import { fieldsOf } from './rowFields';
import { readTable } from './table';
import {
  findDateOrder,
  possibleDates,
  readDate,
  type DateOrder,
  type DateOrderQuestion,
} from './parseDate';

export const MAX_CSV_BYTES = 30_000_000;

export interface FileFlight {
  /** From the ID column, if it holds one. */
  id?: string;
  flight: Flight;
  /** Those that the file has columns for. */
  fields: Field[];
  /** Night landings that may have been full stops. `flight` has them as touch-and-goes. */
  unsortedNightLandings: number;
  /** It gives no currency until the pilot says that it was passed. */
  isCheckride: boolean;
  /** `flight` has none of the session's hours or landings. */
  isSimulated: boolean;
}

export interface BadRow {
  row: number;
  problems: string[];
}

export type LogbookFile =
  | { kind: 'refused'; reason: string }
  | ({ kind: 'askDateOrder' } & DateOrderQuestion)
  | {
      kind: 'read';
      flights: FileFlight[];
      badRows: BadRow[];
      /** Ground lessons, and simulator sessions that give no currency. */
      notFlights: number;
      /** Those that hold something. */
      ignoredColumns: string[];
    };

const BLANK_FLIGHT = flightFields({});
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

const underHeading = ({ path, message }: z.core.$ZodIssue) =>
  `${headingOf(path[0] as Field)}: ${message}`;

/** Reads a CSV file, and stores nothing. After `askDateOrder`, call again with the answer. */
export function readLogbook(text: string, today: CalendarDate, answer?: DateOrder): LogbookFile {
  const table = readTable(text);
  if ('error' in table) return { kind: 'refused', reason: table.error };

  const texts = new Set(table.rows.map(({ cells }) => cells.date?.[0] ?? ''));
  const dates = new Map([...texts].map((date) => [date, readDate(date)]));
  const order = answer ?? findDateOrder(dates, today);
  if (typeof order !== 'string') return { kind: 'askDateOrder', ...order };
  const form = flightForm(today, (date) => possibleDates({ [order]: dates.get(date)?.[order] }));

  const flights: FileFlight[] = [];
  const badRows: BadRow[] = [];
  let notFlights = 0;
  for (const tableRow of table.rows) {
    const { row, cells, problem } = tableRow;
    const read = fieldsOf(tableRow);
    if (problem) badRows.push({ row, problems: [problem] });
    else if (!read) notFlights++;
    else {
      const given = Object.entries(read.fields).filter(([, value]) => value !== undefined);
      const { data: flight, error } = form.safeParse({
        ...BLANK_FLIGHT,
        ...Object.fromEntries(given),
      });
      const id = UUID.exec(cells.id?.[0] ?? '')?.[0].toLowerCase();
      const fields = given.map(([field]) => field as Field);
      if (flight) flights.push({ ...read, id, flight, fields });
      else badRows.push({ row, problems: error.issues.map(underHeading) });
    }
  }
  return { kind: 'read', flights, badRows, notFlights, ignoredColumns: table.ignoredColumns };
}

/** The row, once the pilot has said how many of its unsorted night landings were full stops. */
export const withFullStops = ({ flight, ...row }: FileFlight, stops: number): FileFlight => ({
  ...row,
  flight: {
    ...flight,
    nightLandings: flight.nightLandings + stops,
    nightTouchAndGoes: flight.nightTouchAndGoes - stops,
  },
  unsortedNightLandings: 0,
});

export const CHECKRIDE_RESULTS = ['none', 'passed', 'passedInstrument'] as const;
export type CheckrideResult = (typeof CHECKRIDE_RESULTS)[number];

/** A practical test that is passed stands for a flight review, and an instrument one for a check too. */
export const withCheckride = (row: FileFlight, result: CheckrideResult): FileFlight => ({
  ...row,
  flight: {
    ...row.flight,
    flightReview: row.flight.flightReview || result !== 'none',
    instrumentCheck: row.flight.instrumentCheck || result === 'passedInstrument',
  },
  fields: [...row.fields, 'flightReview', 'instrumentCheck'],
  isCheckride: false,
});
