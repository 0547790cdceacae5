import type { Forecast, Metar } from '../reports';
import type { BriefingResult } from './brief';

type Report = Metar | Forecast;

/** The report that has replaced one from an earlier result, if its station has issued another. */
export function newerReport({ kind, briefing }: BriefingResult, shown: Report): Report | undefined {
  const airports = kind === 'AIRPORT' ? [briefing] : briefing.visits.map((one) => one.briefing);
  const reports = [
    ...airports.flatMap((airport) => [airport, ...airport.neighbours]),
    ...(kind === 'ROUTE' ? briefing.stations : []),
  ].flatMap(({ metar, forecasts }) => [metar, ...forecasts]);
  const its = reports.filter((one) => one?.kind === shown.kind && one.station === shown.station);
  return its.some((one) => one?.raw === shown.raw) ? undefined : its[0];
}
