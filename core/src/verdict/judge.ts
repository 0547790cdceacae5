import { flightCategory, worstCategory } from '../reports';
import { coverageOf } from '../sources';
import { nightSpans } from '../sun';
import { formatZuluAndLocal } from '../time';
import type { AirportBriefing } from './briefing';
import { weighReasons } from './levels';
import { marginsOf } from './margins';
import { mergeSigns } from './merge';
import { dataProblems, warningOf } from './problems';
import { readingsOf } from './readings';
import { RULES } from './rules';
import { phasesOver } from './runways';
import { isLater, isStale, observationApplies, samplesOf, WINDOW_LENGTH } from './samples';
import type {
  AirportRequest,
  AirportVerdict,
  BriefingRequest,
  Situation,
  VerdictCategory,
} from './types';

export function requestAt(briefing: AirportBriefing, request: BriefingRequest): AirportRequest {
  const { units, now, at = now } = request;
  const from = Math.max(at, now);
  const wording = { units, timeZone: briefing.airport.timeZone };
  return { ...request, briefing, wording, window: { from, to: from + WINDOW_LENGTH } };
}

export function situationOf(request: AirportRequest): Situation {
  const { briefing, window, minimums, now, offline } = request;
  const samples = samplesOf(request);
  const phases = phasesOver(briefing, window);
  const night = nightSpans(briefing.airport, window);
  const readings = samples.flatMap((sample) => readingsOf(sample, phases, minimums, night));
  const problems = dataProblems(briefing, now, offline);
  return { ...request, samples, phases, readings, problems, night };
}

function categoryOf(situation: Situation): VerdictCategory {
  const { metar } = situation.briefing;
  if (metar && observationApplies(situation)) {
    return { ...flightCategory(metar.conditions), stale: isStale(metar, situation.now) };
  }
  const forecast = situation.samples.filter(
    ({ report, decides, from }) => decides && report.kind === 'taf' && from <= situation.window.from
  );
  return forecast.length === 0 || observationApplies(situation)
    ? { category: 'UNKNOWN' }
    : worstCategory(forecast.map(({ conditions }) => conditions));
}

const isNowOnly = ({ samples, window, now }: Situation) =>
  window.from === now && !samples.some(({ report, decides }) => decides && report.kind === 'taf');

function goSummary(situation: Situation): string {
  const { briefing, window, wording, night } = situation;
  const allNight = night[0]?.from === window.from && night[0].to === window.to;
  const dark = night.length === 0 ? '' : `, ${allNight ? '' : 'partly '}at night`;
  if (briefing.issuesTaf)
    return `Within your minimums through ${formatZuluAndLocal(window.to, wording.timeZone)}${dark}.`;
  const basis = isLater(situation) ? 'if the present weather holds' : 'now';
  return `Within your minimums ${basis}${dark}. ${briefing.airport.id} issues no TAF.`;
}

/** The go/no-go picture of one airport for three hours, from now or from `request.at`. */
export function judge(briefing: AirportBriefing, request: BriefingRequest): AirportVerdict {
  const situation = situationOf(requestAt(briefing, request));
  const place = briefing.airport.id;
  const reasons = mergeSigns(RULES.flatMap((rule) => rule(situation))).map((reason) => ({
    ...reason,
    place,
    key: `${place}:${reason.key}`,
  }));
  return {
    ...weighReasons(reasons, goSummary(situation)),
    category: categoryOf(situation),
    window: situation.window,
    warnings: situation.problems.map(warningOf),
    margins: marginsOf(situation.readings, situation),
    coverage: { ...coverageOf(briefing.sources), nowOnly: isNowOnly(situation) },
  };
}
