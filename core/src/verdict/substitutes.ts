import { NEAREST_TAF_NM, speakersFor } from '../sources';
import type { AirportBriefing } from './briefing';
import type { Neighbour } from './neighbours';
import { currentMetar, forecastsReach, MAX_OBSERVATION_AGE } from './timeline';
import type { AirportRequest } from './types';

/** One station this near is enough to speak for a field, and to rule a flight out. */
export const ALONE_WITHIN_NM = 10;

/** Other stations, looked at for a report that the field lacks. Nearest first. */
export interface Substitute {
  stations: Neighbour[];
  /** They can speak for the field. Otherwise there is at most the nearest one, to warn. */
  speak: boolean;
}

export interface Substitutes {
  observers: Substitute;
  forecasters: Substitute;
}

const NONE: Substitute = { stations: [], speak: false };

export const areEnough = (stations: Neighbour[]): boolean =>
  stations.length > 1 || stations.some(({ distanceNm }) => distanceNm <= ALONE_WITHIN_NM);

/** For a field with no TAF of its own. */
export const nearestTaf = ({ taf, neighbours }: AirportBriefing): Neighbour | undefined =>
  neighbours.find(
    ({ forecasts, distanceNm }) =>
      !taf && forecasts[0]?.kind === 'taf' && distanceNm <= NEAREST_TAF_NM
  );

export function substitutesFor({ briefing, window, now }: AirportRequest): Substitutes {
  const { airport, neighbours, issuesMetar, issuesTaf } = briefing;
  function choose(able: Neighbour[], maySpeak: boolean, nearest?: Neighbour): Substitute {
    const placed = able.flatMap((one) =>
      one.position ? { ...one.position, elevationFt: one.elevationFt, one } : []
    );
    const stations = maySpeak ? speakersFor(airport, placed).map(({ one }) => one) : [];
    if (areEnough(stations)) return { stations, speak: true };
    return nearest ? { stations: [nearest], speak: false } : NONE;
  }
  function observers() {
    const reporting = neighbours.filter((one) => currentMetar(one, now));
    return choose(reporting, !issuesMetar, reporting[0]);
  }
  function forecasters() {
    // While the field's own METAR speaks, a forecast from further off adds more alarms than warnings.
    const isObserved = currentMetar(briefing, now) && window.from - now <= MAX_OBSERVATION_AGE;
    const reaching = neighbours.filter(
      (one) => (!isObserved || one.distanceNm <= NEAREST_TAF_NM) && forecastsReach(one, window, now)
    );
    return choose(reaching, !issuesTaf, nearestTaf(briefing));
  }
  return {
    observers: currentMetar(briefing, now) ? NONE : observers(),
    forecasters: forecastsReach(briefing, window, now) ? NONE : forecasters(),
  };
}
