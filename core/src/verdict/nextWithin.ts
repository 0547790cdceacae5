import { HOUR, MINUTE, type Instant } from '../time';
import { timeText } from './citing';
import { isSevere } from './hazards';
import type { ShownForecast } from './shownReports';
import { WINDOW_LENGTH } from './timeline';
import type { Reason, Situation } from './types';

export type ReasonsAt = (at: Instant) => Reason[];

export interface NextWithin {
  /** From the time judged on: the first that has a whole window with nothing against it. */
  from?: Instant;
  text: string;
}

const BARS: Partial<Record<Reason['topic'], string>> = {
  closure: 'closure or TFR',
  tfr: 'closure or TFR',
  hazard: 'storm or other hazard',
};

const isObserved = ({ source }: Reason) => source === 'metar';

/** It would be NO_GO when met, or the forecast does not say. */
const standsAgainst = ({ level, topic, hazard, from }: Reason, reasonsAt: ReasonsAt): boolean =>
  level === 'NO_GO' ||
  (level === 'INCOMPLETE' && topic !== 'source' && topic !== 'coverage') ||
  (level === 'CAUTION' &&
    (isSevere(hazard) ||
      (from !== undefined &&
        reasonsAt(from).some((then) => then.level === 'NO_GO' && then.topic === topic))));

/** When the forecast next meets the minimums, by asking the judge about later times. */
export function nextWithin(
  situation: Situation,
  { neighbour }: ShownForecast,
  endsAt: Instant,
  reasonsAt: ReasonsAt
): NextWithin {
  const against = (at: Instant) =>
    reasonsAt(at)
      .flatMap((one) => [one, ...(one.also ?? [])])
      .filter((one) => standsAgainst(one, reasonsAt));
  const { window } = situation;
  const time = (at: Instant) => timeText(at, situation);
  const forecast = neighbour ? `${neighbour.stationIcao} forecast` : 'forecast';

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
