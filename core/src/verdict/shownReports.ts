import type { Forecast, ForecastPeriod, Metar } from '../reports';
import type { Neighbour } from './neighbours';
import { forecastsInForce, isStale } from './timeline';
import type { Situation } from './types';

export interface ShownObservation {
  report: Metar;
  /** Absent when it is the field's own. */
  neighbour?: Neighbour;
  stale: boolean;
}

export interface ShownForecast {
  report: Forecast;
  neighbour?: Neighbour;
  /** Those that are not over. */
  periods: ForecastPeriod[];
}

const stationsOf = ({ briefing }: Situation, substitutes: Neighbour[]) => [
  { timeline: briefing, neighbour: undefined },
  ...substitutes.map((neighbour) => ({ timeline: neighbour, neighbour })),
];

export const shownObservations = (situation: Situation): ShownObservation[] =>
  stationsOf(situation, situation.substitutes.observers.stations).flatMap(
    ({ timeline: { metar }, neighbour }) =>
      metar ? { report: metar, neighbour, stale: isStale(metar, situation.now) } : []
  );

export const shownForecasts = (situation: Situation): ShownForecast[] =>
  stationsOf(situation, situation.substitutes.forecasters.stations).flatMap(
    ({ timeline, neighbour }) =>
      forecastsInForce(timeline, situation.now).map((report) => ({
        report,
        neighbour,
        periods: report.cancelled ? [] : report.periods.filter(({ to }) => to > situation.now),
      }))
  );
