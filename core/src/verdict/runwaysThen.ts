import type { Wind } from '../reports';
import { spanContains } from '../time';
import { isTooShort } from './runwayLength';
import { isOpen, runwayWinds, type RunwayWind } from './runways';
import { isLater, prevails, samplesOf } from './samples';
import type { AirportRequest } from './types';

interface RunwaysThen {
  wind?: Wind;
  /** The wind is the TAF's prevailing one, and not the observed one. */
  forecast: boolean;
  /** The station that the wind is from, if it is another. */
  stationIcao?: string;
  runways: (RunwayWind & { tooShort: boolean })[];
}

function windThen(request: AirportRequest): Omit<RunwaysThen, 'runways'> {
  const { briefing, window } = request;
  const { metar, nearestMetar } = briefing;
  const observed = {
    wind: (metar ?? nearestMetar?.report)?.conditions.wind,
    forecast: false,
    stationIcao: metar ? undefined : nearestMetar?.stationIcao,
  };
  if (!isLater(request)) return observed;
  const samples = samplesOf(request);
  const [strongest] = samples
    .filter(
      (sample) =>
        sample.decides &&
        sample.report.kind === 'taf' &&
        prevails(sample.period!) &&
        spanContains(sample, window.from)
    )
    .sort((a, b) => (b.conditions.wind?.speedKt ?? 0) - (a.conditions.wind?.speedKt ?? 0));
  if (!strongest && samples.some(({ period }) => !period)) return observed;
  const stationIcao = strongest?.borrowed?.stationIcao;
  return { wind: strongest?.conditions.wind, forecast: true, stationIcao };
}

/** The runways at the time judged, in the wind of that time. A short one is never the best. */
export function runwaysThen(request: AirportRequest): RunwaysThen {
  const then = windThen(request);
  const all = runwayWinds(request.briefing, request.window.from, then.wind);
  const isShort = (state: RunwayWind) => isTooShort(state, request.minimums);
  const best =
    all.some((state) => state.best) &&
    all.find((state) => isOpen(state) && state.components && !isShort(state));
  const runways = all.map((state) => ({
    ...state,
    best: state === best,
    tooShort: isShort(state),
  }));
  return { ...then, runways };
}
