import type { Forecast, ForecastPeriod, Metar } from '../reports';
import type { Neighbour } from './neighbours';
import type { Substitute } from './substitutes';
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

const stationsOf = ({ stations }: Substitute) => [undefined, ...stations];

export const shownObservations = ({ briefing, substitutes, now }: Situation): ShownObservation[] =>
  stationsOf(substitutes.observers).flatMap((neighbour) => {
    const { metar } = neighbour ?? briefing;
    return metar ? { report: metar, neighbour, stale: isStale(metar, now) } : [];
  });

export const shownForecasts = ({ briefing, substitutes, now }: Situation): ShownForecast[] =>
  stationsOf(substitutes.forecasters).flatMap((neighbour) =>
    forecastsInForce(neighbour ?? briefing, now).map((report) => {
      const periods = report.cancelled ? [] : report.periods.filter(({ to }) => to > now);
      return { report, neighbour, periods };
    })
  );
