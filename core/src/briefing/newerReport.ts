import type { Metar, Taf } from '../reports';
import type { AirportBriefing } from '../verdict';
import type { BriefingResult } from './brief';

type Report = Metar | Taf;

const reportsAt = ({ metar, taf, nearestMetar, nearestTaf, neighbours }: AirportBriefing) => [
  metar,
  taf,
  nearestMetar?.report,
  nearestTaf?.report,
  ...neighbours.map((one) => one.metar),
];

/** The report that has replaced one from an earlier result, if its station has issued another. */
export function newerReport({ kind, briefing }: BriefingResult, shown: Report): Report | undefined {
  const reports =
    kind === 'AIRPORT'
      ? reportsAt(briefing)
      : [
          ...briefing.visits.flatMap((visit) => reportsAt(visit.briefing)),
          ...briefing.stations.flatMap(({ metar, taf }) => [metar, taf]),
        ];
  const its = reports.filter((one) => one?.kind === shown.kind && one.station === shown.station);
  return its.some((one) => one?.raw === shown.raw) ? undefined : its[0];
}
