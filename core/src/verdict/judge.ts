import { flightCategory } from '../reports';
import { coverageOf } from '../sources';
import type { AirportBriefing } from './briefing';
import { timeText } from './citing';
import { harmOf, isHazardous } from './harm';
import { judgedBy } from './judgedBy';
import { weighReasons } from './levels';
import { LIMITS } from './limits';
import { marginsOf } from './margins';
import { mergeSigns } from './merge';
import { outlookOf } from './outlook';
import { warningOf } from './problems';
import { runwaysInWind } from './runwaysInWind';
import { isLater, needsForecast, observationApplies } from './samples';
import { shownForecasts, shownObservations } from './shownReports';
import { reasonsIn, situationOf } from './situation';
import { isStale, worstCategoryOf } from './timeline';
import type { AirportVerdict, BriefingRequest, Reason, Situation, VerdictCategory } from './types';

/** From the field's own reports alone: its METAR, or at a later time its TAF. */
function categoryOf(situation: Situation): VerdictCategory {
  const { briefing, samples, window, now } = situation;
  if (!observationApplies(situation))
    return worstCategoryOf(
      samples.filter(({ report, from }) => report === briefing.taf && from <= window.from)
    );
  return briefing.metar
    ? { ...flightCategory(briefing.metar.conditions), stale: isStale(briefing.metar, now) }
    : { category: 'UNKNOWN' };
}

const isNowOnly = (situation: Situation) =>
  !needsForecast(situation) &&
  !situation.samples.some(({ report, conclusive }) => conclusive && report.kind !== 'metar');

function goSummary(situation: Situation, nowOnly: boolean, by?: string): string {
  const { window, night } = situation;
  const allNight = night[0]?.from === window.from && night[0].to === window.to;
  const dark = night.length === 0 ? '' : `, ${allNight ? '' : 'partly '}at night`;
  const present = isLater(situation) ? 'if the present weather holds' : 'now';
  const reach = nowOnly ? present : `through ${timeText(window.to, situation)}`;
  return `Within your minimums ${reach}${dark}${by ? `, by ${by}` : ''}.`;
}

/** For a shorter flight: when the first trouble starts, if there is none before. */
function goodUntil(reasons: Reason[], situation: Situation): AirportVerdict['goodUntil'] {
  // A standing caution about the field, such as prior permission, does not end the good spell.
  const troubles = reasons.filter(
    (one) =>
      one.level === 'NO_GO' ||
      one.level === 'INCOMPLETE' ||
      (isHazardous(one) &&
        (one.hazard || one.topic in LIMITS || (one.from && harmOf(one) === 'grave')))
  );
  // A breach that only warns has no reason of its own beside a later one that rules out.
  const breaches = situation.readings.filter(({ standing }) => standing === 'breach');
  const at = Math.min(...[...troubles, ...breaches].map(({ from = 0 }) => from));
  if (troubles.length === 0 || at <= situation.window.from) return undefined;
  return { at, text: `Within your minimums until ${timeText(at, situation)}.` };
}

/** The go/no-go picture of one airport for three hours, from now or from `request.at`. */
export function judge(briefing: AirportBriefing, request: BriefingRequest): AirportVerdict {
  const situation = situationOf(briefing, request);
  const place = briefing.airport.id;
  const found = reasonsIn(situation);
  const reasons = mergeSigns(found).map((one) => ({ ...one, place, key: `${place}:${one.key}` }));
  const forecasts = shownForecasts(situation);
  const by = judgedBy(situation);
  const nowOnly = isNowOnly(situation);
  return {
    ...weighReasons(reasons, goSummary(situation, nowOnly, by)),
    judgedBy: by,
    goodUntil: goodUntil(found, situation),
    category: categoryOf(situation),
    window: situation.window,
    warnings: situation.problems.map(warningOf),
    margins: marginsOf(situation.readings, situation),
    coverage: { ...coverageOf(briefing.sources), nowOnly },
    observations: shownObservations(situation),
    forecasts,
    encounters: situation.encounters,
    runways: runwaysInWind(situation),
    outlook: outlookOf(situation, forecasts),
  };
}
