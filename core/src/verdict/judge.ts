import { flightCategory } from '../reports';
import { coverageOf } from '../sources';
import { formatZuluAndLocal } from '../time';
import type { AirportBriefing } from './briefing';
import { weighReasons } from './levels';
import { marginsOf } from './margins';
import { outlookOf } from './outlook';
import { warningOf } from './problems';
import { runwaysInWind } from './runwaysInWind';
import { isLater, observationApplies } from './samples';
import { shownForecasts, shownObservations } from './shownReports';
import { reasonsIn, situationOf } from './situation';
import { isStale, worstCategoryOf } from './timeline';
import type { AirportVerdict, BriefingRequest, Situation, VerdictCategory } from './types';

const decidingForecast = ({ samples }: Situation) =>
  samples.filter(({ report, conclusive }) => conclusive && report.kind !== 'metar');

function categoryOf(situation: Situation): VerdictCategory {
  const { briefing, window, now } = situation;
  if (!observationApplies(situation))
    return worstCategoryOf(decidingForecast(situation).filter(({ from }) => from <= window.from));
  return briefing.metar
    ? { ...flightCategory(briefing.metar.conditions), stale: isStale(briefing.metar, now) }
    : { category: 'UNKNOWN' };
}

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
  const situation = situationOf(briefing, request);
  const place = briefing.airport.id;
  const reasons = reasonsIn(situation).map((one) => ({
    ...one,
    place,
    key: `${place}:${one.key}`,
  }));
  const forecasts = shownForecasts(situation);
  const nowOnly = !isLater(request) && decidingForecast(situation).length === 0;
  return {
    ...weighReasons(reasons, goSummary(situation)),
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
