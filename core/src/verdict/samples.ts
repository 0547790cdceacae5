import type { Metar } from '../reports';
import type { Neighbour } from './neighbours';
import {
  hasContent,
  isStale,
  MAX_OBSERVATION_AGE,
  observationReaches,
  weatherDuring,
  type Weighed,
} from './timeline';
import type { AirportRequest, BriefingRequest } from './types';

/** One state of the weather that an airport's verdict looks at. */
export interface Sample extends Weighed {
  /** Absent when it is the field's own. */
  neighbour?: Neighbour;
}

/** The stations whose reports take the place of those that the field lacks. */
export interface Substitutes {
  observers: Neighbour[];
  forecasters: Neighbour[];
}

/** The time judged is a chosen one, and not now. */
export const isLater = ({ at, now }: BriefingRequest): boolean => at !== undefined && at > now;

export const observationApplies = ({ briefing, window, now }: AirportRequest): boolean =>
  observationReaches(briefing, window.from, now);

/** The field's own METAR, while it is fresh and bears on the time judged. */
export function currentObservation(request: AirportRequest): Metar | undefined {
  const { metar } = request.briefing;
  const isCurrent = metar && hasContent(metar) && !isStale(metar, request.now);
  return isCurrent && observationApplies(request) ? metar : undefined;
}

/** Once its METAR would be stale, a field that issues no TAF is judged by the nearest one. */
export const needsSubstituteTaf = ({ briefing, window, now }: AirportRequest): boolean =>
  !briefing.issuesTaf && window.from - now > MAX_OBSERVATION_AGE;

export function substitutesFor({ briefing, now }: AirportRequest): Substitutes {
  const isFresh = (metar?: Metar) => metar && hasContent(metar) && !isStale(metar, now);
  const nearest = (has: (one: Neighbour) => unknown) => briefing.neighbours.filter(has).slice(0, 1);
  return {
    observers: isFresh(briefing.metar) ? [] : nearest(({ metar }) => isFresh(metar)),
    forecasters: briefing.taf ? [] : nearest(({ forecasts }) => forecasts.length > 0),
  };
}

/** All the weather that falls in the window, the field's own first. */
export function samplesOf(request: AirportRequest, substitutes: Substitutes): Sample[] {
  const { briefing, window, now } = request;
  const from = (neighbours: Neighbour[], observed: boolean, conclusive: boolean) =>
    neighbours.flatMap((neighbour) =>
      weatherDuring(neighbour, window, now)
        .filter(({ report }) => (report.kind === 'metar') === observed)
        .map((sample) => ({ ...sample, neighbour, conclusive }))
    );
  return [
    ...weatherDuring(briefing, window, now),
    ...from(substitutes.observers, true, false),
    ...from(substitutes.forecasters, false, needsSubstituteTaf(request)),
  ];
}
