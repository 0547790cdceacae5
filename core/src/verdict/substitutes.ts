import { NEAREST_TAF_NM, speakersFor } from '../sources';
import type { AirportBriefing } from './briefing';
import type { Neighbour } from './neighbours';
import { ALONE_WITHIN_NM, needsForecast } from './samples';
import { currentMetar, forecastsReach } from './timeline';
import type { AirportRequest } from './types';

/** Other stations, looked at for a report that the field lacks. Nearest first. */
export interface Substitute {
  stations: Neighbour[];
  /** They can speak for the field. Otherwise they only warn. */
  speak: boolean;
}

export interface Substitutes {
  observers: Substitute;
  forecasters: Substitute;
}

export const areEnough = (stations: Neighbour[]): boolean =>
  stations.length > 1 || stations.some(({ distanceNm }) => distanceNm <= ALONE_WITHIN_NM);

/** For a field with no TAF of its own. */
export const nearestTaf = ({ taf, neighbours }: AirportBriefing): Neighbour | undefined =>
  neighbours.find(
    ({ forecasts, distanceNm }) =>
      !taf && forecasts[0]?.kind === 'taf' && distanceNm <= NEAREST_TAF_NM
  );

export function substitutesFor(request: AirportRequest): Substitutes {
  const { briefing, window, now } = request;
  const { airport, neighbours, issuesMetar, issuesTaf } = briefing;
  function choose(able: Neighbour[], maySpeak: boolean, toWarn: Neighbour[]): Substitute {
    const placed = able.flatMap((one) =>
      one.position ? { ...one.position, elevationFt: one.elevationFt, one } : []
    );
    const stations = maySpeak ? speakersFor(airport, placed).map(({ one }) => one) : [];
    return areEnough(stations) ? { stations, speak: true } : { stations: toWarn, speak: false };
  }
  const isObserved = currentMetar(briefing, now) !== undefined;
  const reporting = isObserved ? [] : neighbours.filter((one) => currentMetar(one, now));
  const observers = choose(reporting, !issuesMetar, reporting.slice(0, 1));
  if (forecastsReach(briefing, window, now))
    return { observers, forecasters: { stations: [], speak: false } };

  const isSoon = !needsForecast(request);
  // While the field's own METAR speaks, a forecast from further off adds more alarms than warnings.
  const reachNm = isObserved && isSoon ? NEAREST_TAF_NM : Infinity;
  const reaching = neighbours.filter(
    (one) => one.distanceNm <= reachNm && forecastsReach(one, window, now)
  );
  const nearest = nearestTaf(briefing);
  const speaking = isSoon && observers.speak ? observers.stations : [];
  const toWarn = neighbours.filter(
    (one) => one === nearest || (speaking.includes(one) && one.forecasts.length > 0)
  );
  return { observers, forecasters: choose(reaching, !issuesTaf, toWarn) };
}
