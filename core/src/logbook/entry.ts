import { formatNumber } from '../units';
import type { CalendarDate } from './calendar';

export interface Flight {
  date: CalendarDate;
  aircraftTail: string;
  from: string;
  to: string;
  totalHr: number;
  nightHr: number;
  dayLandings: number;
  /** To a full stop. The FAA counts no others for night currency. */
  nightLandings: number;
  nightTouchAndGoes: number;
  instrumentHr: number;
  approaches: number;
  holds: boolean;
  /** An instrument proficiency check or instrument flight test was passed. */
  instrumentCheck: boolean;
  flightReview: boolean;
  remarks: string;
}

export interface LogEntry extends Flight {
  id: string;
}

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
    flights: flights.length,
    totalHr: sum((flight) => flight.totalHr),
    nightHr: sum((flight) => flight.nightHr),
    instrumentHr: sum((flight) => flight.instrumentHr),
    landings: sum(landingsOf),
    approaches: sum((flight) => flight.approaches),
  };
}
