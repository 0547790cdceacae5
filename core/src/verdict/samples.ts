import type { Metar } from '../reports';
import type { Neighbour } from './neighbours';
import type { Substitute, Substitutes } from './substitutes';
import { MAX_OBSERVATION_AGE, observationReaches, weatherDuring, type Weighed } from './timeline';
import type { AirportRequest, BriefingRequest, Situation } from './types';

/** One state of the weather that an airport's verdict looks at. */
export interface Sample extends Weighed {
  /** Absent when it is the field's own. */
  neighbour?: Neighbour;
  /** The stations that speak for the field together, this one among them. */
  peers?: Neighbour[];
}

type Observation = Sample & { report: Metar };

/** One station this near is enough to speak for a field, and to rule a flight out. */
export const ALONE_WITHIN_NM = 10;

/** From too far off to show what is local, such as mist or wind shear. */
export const isDistant = ({ neighbour }: Sample): boolean =>
  (neighbour?.distanceNm ?? 0) > ALONE_WITHIN_NM;

/** The time judged is a chosen one, and not now. */
export const isLater = ({ at, now }: BriefingRequest): boolean => at !== undefined && at > now;

/** Any METAR of today will be stale by the time judged, so only a forecast can speak for it. */
export const needsForecast = ({ window, now }: AirportRequest): boolean =>
  window.from - now > MAX_OBSERVATION_AGE;

export const observationApplies = ({ briefing, window, now }: AirportRequest): boolean =>
  observationReaches(briefing, window.from, now);

/** The field's METAR while it is fresh and bears on the time judged, or those that speak for it. */
export const currentObservations = ({ samples }: Situation): Observation[] =>
  samples.filter((sample): sample is Observation => sample.conclusive && !sample.period);

/** All the weather that falls in the window, the field's own first. */
export function samplesOf(request: AirportRequest, substitutes: Substitutes): Sample[] {
  const { briefing, window, now } = request;
  const { observers, forecasters } = substitutes;
  const from = ({ stations, speak }: Substitute, observed: boolean, counts: boolean) =>
    stations.flatMap((neighbour) =>
      weatherDuring(neighbour, window, now)
        .filter(({ report }) => (report.kind === 'metar') === observed)
        .map((sample) => ({
          ...sample,
          neighbour,
          peers: speak ? stations : undefined,
          conclusive: sample.conclusive && counts,
        }))
    );
  const isFar = needsForecast(request);
  return [
    ...weatherDuring(briefing, window, now),
    ...(isFar ? [] : from(observers, true, observers.speak)),
    ...from(forecasters, false, forecasters.speak || (isFar && !briefing.issuesTaf)),
  ];
}
