import { nightSpans } from '../sun';
import { airportWay, encountersOn } from './advisories';
import type { AirportBriefing } from './briefing';
import { byGravity } from './levels';
import { dataProblems } from './problems';
import { readingsOf } from './readings';
import { RULES } from './rules';
import { runwayPeriodsOver } from './runways';
import { samplesOf } from './samples';
import { substitutesFor } from './substitutes';
import { WINDOW_LENGTH } from './timeline';
import type { AirportRequest, BriefingRequest, Reason, Situation } from './types';

export function requestAt(briefing: AirportBriefing, request: BriefingRequest): AirportRequest {
  const { units, now, at = now } = request;
  const from = Math.max(at, now);
  const wording = { units, timeZone: briefing.airport.timeZone };
  return { ...request, briefing, wording, window: { from, to: from + WINDOW_LENGTH } };
}

export function situationOf(briefing: AirportBriefing, asked: BriefingRequest): Situation {
  const request = requestAt(briefing, asked);
  const { window, minimums, now, offline } = request;
  const substitutes = substitutesFor(request);
  const samples = samplesOf(request, substitutes);
  const runwayPeriods = runwayPeriodsOver(briefing, window);
  const night = nightSpans(briefing.airport, window);
  return {
    ...request,
    substitutes,
    samples,
    runwayPeriods,
    night,
    readings: readingsOf(samples, { briefing, runwayPeriods, minimums, night }),
    encounters: encountersOn(briefing.advisories, airportWay(request, samples)),
    problems: dataProblems(briefing, now, offline),
  };
}

/** What every rule finds, the gravest first. The verdict and each hour's mark come from here. */
export const reasonsIn = (situation: Situation): Reason[] =>
  RULES.flatMap((rule) => rule(situation)).sort(byGravity);
