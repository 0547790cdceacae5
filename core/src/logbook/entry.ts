import { z } from 'zod';
import { formatNumber } from '../units';

export const logEntrySchema = z.object({
  id: z.string(),
  date: z.string(),
  aircraftTail: z.string(),
  from: z.string(),
  to: z.string(),
  totalHr: z.number(),
  nightHr: z.number(),
  dayLandings: z.number(),
  /** To a full stop. The FAA counts no others for night currency. */
  nightLandings: z.number(),
  nightTouchAndGoes: z.number(),
  instrumentHr: z.number(),
  approaches: z.number(),
  holds: z.boolean(),
  /** An instrument proficiency check or instrument flight test was passed. */
  instrumentCheck: z.boolean(),
  flightReview: z.boolean(),
  remarks: z.string(),
  /** Not a flight, but the totals of an earlier logbook. They give no currency. */
  carriedForward: z.boolean().optional(),
});

export type LogEntry = z.infer<typeof logEntrySchema>;
export type Flight = Omit<LogEntry, 'id'>;

export const MAX_LOG_ENTRIES = 100_000;

export const nightLandingsOf = (flight: Flight): number =>
  flight.nightLandings + flight.nightTouchAndGoes;

export const landingsOf = (flight: Flight): number => flight.dayLandings + nightLandingsOf(flight);

/** Of flights on one day, the one logged last comes first. */
export const newestFirst = <F extends Flight>(flights: readonly F[]): F[] =>
  [...flights].reverse().sort((a, b) => (a.date === b.date ? 0 : a.date < b.date ? 1 : -1));

export const toHundredths = (hours: number): number => Math.round(hours * 100) / 100;

/** "2.0" or "1.25": always with tenths, as logbooks have it. */
export const formatHours = (hours: number): string =>
  `${formatNumber(hours, 2)}${Number.isInteger(hours) ? '.0' : ''}`;

export function logTotals(flights: readonly Flight[]) {
  const sum = (pick: (flight: Flight) => number) =>
    toHundredths(flights.reduce((total, flight) => total + pick(flight), 0));
  return {
    flights: sum((flight) => Number(!flight.carriedForward)),
    totalHr: sum((flight) => flight.totalHr),
    nightHr: sum((flight) => flight.nightHr),
    instrumentHr: sum((flight) => flight.instrumentHr),
    landings: sum(landingsOf),
    approaches: sum((flight) => flight.approaches),
  };
}
