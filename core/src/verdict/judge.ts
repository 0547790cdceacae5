import { flightCategory, worstCategory } from '../reports';
import { formatZuluAndLocal } from '../time';
import type { AirportBriefing } from './briefing';
import { closureReasons } from './closures';
import { coverageReasons } from './coverage';
import { hazardReasons } from './hazards';
import { weighReasons } from './levels';
import { limitReasons } from './limitReasons';
import { marginsOf } from './margins';
import { readingsOf } from './readings';
import { restrictionReasons } from './restrictions';
import { phasesOver } from './runways';
import { isStale, observationApplies, samplesOf, WINDOW_LENGTH, type Sample } from './samples';
import { checkSources } from './sources';
import type { JudgeOptions, Reason, Situation, Verdict, VerdictCategory } from './types';

export function situationOf(briefing: AirportBriefing, options: JudgeOptions): Situation {
  const { minimums, wording, at = wording.now } = options;
  const from = Math.max(at, wording.now);
  return {
    briefing,
    minimums,
    wording: { ...wording, timeZone: wording.timeZone ?? briefing.airport.timeZone },
    window: { from, to: from + WINDOW_LENGTH },
  };
}

function categoryOf(samples: Sample[], situation: Situation): VerdictCategory {
  const { metar } = situation.briefing;
  if (metar && observationApplies(situation)) {
    return { ...flightCategory(metar.conditions), stale: isStale(metar, situation.wording.now) };
  }
  const forecast = samples.filter(
    ({ report, decides, from }) => decides && report.kind === 'taf' && from <= situation.window.from
  );
  return forecast.length === 0 || observationApplies(situation)
    ? { category: 'UNKNOWN' }
    : worstCategory(forecast.map(({ conditions }) => conditions));
}

function goSummary({ briefing, window, wording }: Situation): string {
  return briefing.issuesTaf
    ? `Within your minimums through ${formatZuluAndLocal(window.to, wording.timeZone)}.`
    : `Within your minimums now. ${briefing.airport.id} issues no TAF.`;
}

const keyedTo = ({ airport }: AirportBriefing, reasons: Reason[]): Reason[] =>
  reasons.map((reason) => ({ ...reason, key: `${airport.id}:${reason.key}` }));

/** The go/no-go picture of one airport for three hours, from now or from `options.at`. */
export function judge(briefing: AirportBriefing, options: JudgeOptions): Verdict {
  const situation = situationOf(briefing, options);
  const samples = samplesOf(situation);
  const phases = phasesOver(briefing, situation.window);
  const readings = samples.flatMap((sample) => readingsOf(sample, phases, situation.minimums));
  const sources = checkSources(situation, options.offline ?? false);
  const coverage = coverageReasons(situation);
  const weighed = weighReasons(
    keyedTo(briefing, [
      ...sources.reasons,
      ...coverage.filter(({ level }) => level === 'INCOMPLETE'),
      ...restrictionReasons(situation),
      ...closureReasons(phases, samples, situation),
      ...hazardReasons(samples, situation),
      ...limitReasons(readings, situation),
      ...coverage.filter(({ level }) => level !== 'INCOMPLETE'),
    ])
  );
  return {
    ...weighed,
    category: categoryOf(samples, situation),
    window: situation.window,
    summary: weighed.goNoGo === 'GO' ? goSummary(situation) : weighed.reasons[0]!.text,
    warnings: sources.warnings,
    margins: marginsOf(readings, situation),
  };
}

/**
 * What the weather at an airport that is only flown over adds to a route: cloud, visibility and
 * hazards, as cautions. Nothing missing there is a gap.
 */
export function waypointReasons(briefing: AirportBriefing, options: JudgeOptions): Reason[] {
  return judge(briefing, options)
    .reasons.filter(
      ({ topic, level }) =>
        ['ceiling', 'visibility', 'hazard'].includes(topic) &&
        (level === 'NO_GO' || level === 'CAUTION')
    )
    .map((reason) => ({ ...reason, level: 'CAUTION' }));
}
