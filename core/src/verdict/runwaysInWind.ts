import type { Wind } from '../reports';
import { spanContains } from '../time';
import { firstOfEach } from './levels';
import { isTooShort } from './runwayLength';
import { componentsOf, isOpen, rankOpenEnds, snowClosureIn } from './runways';
import type { EndState, WindComponents } from './runways';
import { isLater, type Sample } from './samples';
import { isStale, prevails } from './timeline';
import type { Situation } from './types';

export interface RunwayWind extends EndState {
  /** Absent when the wind's direction or the runway's heading is unknown. */
  components?: WindComponents;
  best: boolean;
  /** By a notice, or by snow in the METAR. */
  closed: boolean;
  tooShort: boolean;
}

export interface RunwaysInWind {
  wind?: Wind;
  /** The wind is a forecast's prevailing one, and not the observed one. */
  forecast: boolean;
  /** That forecast is model guidance. */
  modeled: boolean;
  /** It is from an observation that is too old. */
  stale: boolean;
  /** The station that the wind is from, if it is another. */
  stationIcao?: string;
  runways: RunwayWind[];
}

/** The observation, or at a chosen time the strongest wind that is forecast to prevail then. */
function windSample(situation: Situation): Sample | undefined {
  const { samples, window } = situation;
  const observed = samples.find(({ period }) => !period);
  if (!isLater(situation)) return observed;
  const [strongest = observed] = samples
    .filter(
      (sample) =>
        sample.conclusive &&
        sample.report.kind !== 'metar' &&
        prevails(sample.period!) &&
        spanContains(sample, window.from)
    )
    .sort((a, b) => (b.conditions.wind?.speedKt ?? 0) - (a.conditions.wind?.speedKt ?? 0));
  return strongest;
}

/** Each land runway by the end that a pilot would use, in the wind of the time judged. */
export function runwaysInWind(situation: Situation): RunwaysInWind {
  const { briefing, runwayPeriods, minimums, now } = situation;
  const { report, conditions: { wind } = {}, neighbour } = windSample(situation) ?? {};
  const { ends } = runwayPeriods[0]!;
  const ranked = wind ? rankOpenEnds(ends, wind) : [];
  const others = ends
    .map((state) => ({ ...state, components: wind && componentsOf(wind, state.end.headingDeg) }))
    .sort(
      (a, b) =>
        Number(isOpen(b)) - Number(isOpen(a)) ||
        (b.components?.headwindKt ?? 0) - (a.components?.headwindKt ?? 0)
    );
  const isSnowedIn = briefing.metar !== undefined && snowClosureIn(briefing.metar) !== undefined;
  // A calm or variable wind favors no runway, and a short one is never the best.
  const best = ranked.find(
    (state) => state.components.headwindKt !== undefined && !isTooShort(state, minimums)
  );
  return {
    wind,
    forecast: report ? report.kind !== 'metar' : isLater(situation),
    modeled: report?.kind === 'guidance',
    stale: report?.kind === 'metar' && isStale(report, now),
    stationIcao: neighbour?.stationIcao,
    runways: firstOfEach([...ranked, ...others], ({ runway }) => runway).map((state) => ({
      ...state,
      best: state === best && !isSnowedIn,
      closed: isSnowedIn || !isOpen(state),
      tooShort: isTooShort(state, minimums),
    })),
  };
}
