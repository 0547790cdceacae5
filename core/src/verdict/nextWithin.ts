import { HOUR, MINUTE, type Instant } from '../time';
import { REPORT_NAMES, timeText } from './citing';
import { isSevere } from './hazards';
import { LIMITS } from './limits';
import type { ShownForecast } from './shownReports';
import { WINDOW_LENGTH } from './timeline';
import type { Reason, Situation } from './types';

interface Ahead {
  endsAt: Instant;
  situationAt(at: Instant): Situation;
  reasonsAt(at: Instant): Reason[];
}

export interface NextWithin {
  /** The first time, from the one judged, whose window has nothing against it. */
  from?: Instant;
  text: string;
}

const BARS: Partial<Record<Reason['topic'], string>> = {
  closure: 'closure or TFR',
  tfr: 'closure or TFR',
  hazard: 'storm or other hazard',
};

const isObserved = ({ source }: Reason) => source === 'metar';

/** A limit may be breached, the forecast does not say, or it will be NO_GO when met. */
function standsAgainst(reason: Reason, at: Instant, { situationAt, reasonsAt }: Ahead): boolean {
  const { level, topic, source, hazard, closeToLimit, from } = reason;
  if (level === 'INCOMPLETE' && topic === 'coverage' && source !== 'metar')
    return situationAt(at).samples.every(({ report }) => report.kind === 'metar');
  if (level === 'INCOMPLETE') return topic !== 'source' && topic !== 'coverage';
  if (level !== 'CAUTION') return level === 'NO_GO';
  if (topic in LIMITS) return !closeToLimit;
  const then = from === undefined ? [] : reasonsAt(from);
  return isSevere(hazard) || then.some((one) => one.level === 'NO_GO' && one.topic === topic);
}

/** "forecast", "KAPA forecast" or "nearby stations' forecast with model guidance". */
function nameOf(forecasts: ShownForecast[]): string {
  const [station, ...others] = new Set(forecasts.map(({ neighbour }) => neighbour?.stationIcao));
  const has = (kind: string) => forecasts.some(({ report }) => report.kind === kind);
  const kinds = [has('taf') && 'forecast', has('guidance') && REPORT_NAMES.guidance];
  const whose = others.length > 0 ? "nearby stations'" : station;
  return [whose, kinds.filter(Boolean).join(' with ')].filter(Boolean).join(' ');
}

/** When the forecast next meets the minimums, by asking the judge about later times. */
export function nextWithin(situation: Situation, shown: ShownForecast[], ahead: Ahead): NextWithin {
  const { window } = situation;
  const { endsAt, reasonsAt } = ahead;
  const against = (at: Instant) => reasonsAt(at).filter((one) => standsAgainst(one, at, ahead));
  const time = (at: Instant) => timeText(at, situation);
  const forecast = nameOf(shown);
  if (window.from >= endsAt) return { text: `The ${forecast} ends at ${time(endsAt)}.` };

  function goodUntil(start: Instant): Instant {
    for (let at = start; at < endsAt; at += WINDOW_LENGTH) {
      const starts = against(at).flatMap((one) => (isObserved(one) ? [] : (one.from ?? at)));
      if (starts.length > 0) return Math.min(...starts);
    }
    return endsAt;
  }
  // Where only the METAR is against the flight, the forecast is wrong, and names no better time.
  if (against(window.from).every(isObserved)) {
    const until = time(goodUntil(window.from));
    return { from: window.from, text: `The ${forecast} alone meets your minimums until ${until}.` };
  }

  const bars = new Set<string | undefined>();
  let [bad, good] = [window.from, window.from];
  while (good < endsAt && against(good).length > 0) {
    for (const { topic } of against(good)) bars.add(BARS[topic]);
    [bad, good] = [good, (Math.floor(good / HOUR) + 1) * HOUR];
  }
  bars.delete(undefined);
  const clear = bars.size > 0 ? ` with no ${[...bars].join(' and no ')}` : '';
  if (good >= endsAt) {
    const text = `The ${forecast} has no 3-hour stretch within your minimums${clear} before it ends at ${time(endsAt)}.`;
    return { text };
  }
  // Most changes fall on the hour. Another is found to the minute by halving.
  if (against(good - MINUTE).length > 0) bad = good;
  while (good - bad > MINUTE) {
    const middle = Math.round((bad + good) / 2 / MINUTE) * MINUTE;
    [bad, good] = against(middle).length > 0 ? [middle, good] : [bad, middle];
  }
  const until = goodUntil(good);
  const isCutShort = until - good < WINDOW_LENGTH;
  const end =
    isCutShort || until < endsAt ? `, until ${isCutShort ? 'it ends at ' : ''}${time(until)}` : '';
  const text = `The ${forecast} next meets your minimums${clear} at ${time(good)}${end}.`;
  return { from: good, text };
}
