import type { Wind } from '../reports';
import { spanContains } from '../time';
import { isTooShort } from './runwayLength';
import { isOpen, runwayWinds, type RunwayWind } from './runways';
import { isLater, type Sample } from './samples';
import { isStale, prevails } from './timeline';
import type { Situation } from './types';

export interface RunwaysInWind {
  wind?: Wind;
  /** The wind is a forecast's prevailing one, and not the observed one. */
  forecast: boolean;
  /** It is from an observation that is too old. */
  stale: boolean;
  /** The station that the wind is from, if it is another. */
  stationIcao?: string;
  runways: (RunwayWind & { tooShort: boolean })[];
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

/** The runways at the time judged, in the wind of that time. A short one is never the best. */
export function runwaysInWind(situation: Situation): RunwaysInWind {
  const { briefing, runwayPeriods, minimums, now } = situation;
  const { report, conditions, neighbour } = windSample(situation) ?? {};
  const all = runwayWinds(briefing, runwayPeriods[0]!, conditions?.wind);
  const isShort = (state: RunwayWind) => isTooShort(state, minimums);
  const best =
    all.some((state) => state.best) &&
    all.find((state) => isOpen(state) && state.components && !isShort(state));
  return {
    wind: conditions?.wind,
    forecast: report ? report.kind !== 'metar' : isLater(situation),
    stale: report?.kind === 'metar' && isStale(report, now),
    stationIcao: neighbour?.stationIcao,
    runways: all.map((state) => ({ ...state, best: state === best, tooShort: isShort(state) })),
  };
}
