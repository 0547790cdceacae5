import { formatLocal, formatZulu, HOUR, localClock, type Instant, type TimeSpan } from '../../time';
import { withCapital, formatHeight, type Wording } from '../../units';
import { periodConditions } from '../forecast';
import type { Conditions, Forecast, ForecastPeriod, Line, Metar, Sky } from '../types';
import { ceilingText, visibilityText, weatherText, windText } from './elements';
import { conditionLines, line, noteLines, selfEvident } from './lines';
import { listed } from './sentences';

/** A shorter range that passes midnight is clear without dates, as in "22:00Z to 02:00Z". */
const DATED_FROM = 12 * HOUR;

/** A long range over two days dates both of its ends. */
function rangeText(
  { from, to }: TimeSpan,
  now: Instant,
  link: string,
  clock: (at: Instant, today: Instant) => string | undefined
) {
  const isDated = to - from >= DATED_FROM && clock(to, from) !== clock(to, to);
  const start = clock(from, isDated ? to : now);
  return start && `${start} ${link} ${clock(to, isDated ? from : to)}`;
}

/** A decoded report leads with Zulu, as the report does. A reason leads with local time. */
type Clock = 'zulu' | 'local';

function rangeTexts(span: TimeSpan, { timeZone }: Wording, now: Instant, link = 'to') {
  const local = rangeText(span, now, link, (at, today) => localClock(at, timeZone, today));
  return { zulu: rangeText(span, now, link, formatZulu)!, local: local && `${local} local` };
}

const withAside = (text: string, aside?: string) => (aside ? `${text} (${aside})` : text);

/** "14:00Z to 18:00Z (07:00 to 11:00 local)". */
export function timeRangeText(span: TimeSpan, wording: Wording, now: Instant): string {
  const { zulu, local } = rangeTexts(span, wording, now);
  return withAside(zulu, local);
}

/** "Temporarily, 14:00Z to 18:00Z", and the same times by the other clock. */
export function periodHeading(period: ForecastPeriod, wording: Wording, now: Instant, by: Clock) {
  const { change, probability, from, settledAt, at } = period;
  const heading = (lead: string, { zulu, local }: ReturnType<typeof rangeTexts>, tail = '') =>
    by === 'local' && local
      ? { title: `${lead} ${local}${tail}`, aside: zulu }
      : { title: `${lead} ${zulu}${tail}`, aside: local };
  if (at !== undefined) {
    const times = { zulu: formatZulu(at, now), local: formatLocal(at, wording.timeZone, now) };
    const wet = probability ? `, if it rains or snows (${probability}% chance)` : '';
    return heading('Around', times, wet);
  }
  if (change === 'BECMG' && settledAt !== undefined && settledAt > from)
    return heading('Becoming, between', rangeTexts({ from, to: settledAt }, wording, now, 'and'));
  const manner = listed([
    probability !== undefined && `${probability}% chance`,
    change === 'PROB' && probability === undefined && 'possibly',
    change === 'TEMPO' && 'temporarily',
    change === 'INTER' && 'in short spells',
  ]);
  return heading(manner ? withCapital(`${manner},`) : 'From', rangeTexts(period, wording, now));
}

export function periodTitle(period: ForecastPeriod, wording: Wording, now: Instant, by?: Clock) {
  const { title, aside } = periodHeading(period, wording, now, by ?? 'zulu');
  return withAside(title, aside);
}

function skySummary(sky: Sky, { units }: Wording): string {
  const heaped = (type: 'CB' | 'TCU', name: string) => {
    const layer = sky.layers.find(({ cloudType }) => cloudType === type);
    const base = layer?.baseFt === undefined ? '' : ` at ${formatHeight(layer.baseFt, units)}`;
    return layer && `${name}${base}`;
  };
  const ceiling = sky.ceiling === 'none' ? 'no ceiling' : `ceiling ${ceilingText(sky, units)}`;
  return listed([ceiling, heaped('CB', 'cumulonimbus'), heaped('TCU', 'towering cumulus')]);
}

/** One line, of only the elements that are there. */
export function summarizeConditions(conditions: Conditions, wording: Wording): string {
  const { wind, visibility, weather = [], sky, windShear, chances = [] } = conditions;
  const { units } = wording;
  const summary = listed(
    [
      wind && `wind ${windText({ ...wind, variesDeg: undefined }, units)}`,
      visibility && `visibility ${visibilityText({ ...visibility, metres: undefined }, units)}`,
      listed(weather.map(weatherText)),
      sky && skySummary(sky, wording),
      windShear && 'wind shear',
      ...chances.map(({ of }) => `chance of ${of}`),
    ],
    '; '
  );
  return withCapital(
    summary || (conditions.weather ? 'no significant weather' : 'no details given')
  );
}

/** What holds throughout a period: an element that it inherits from two others is left out. */
function steadyConditions(report: Forecast | Metar, period: ForecastPeriod): Conditions {
  const states = periodConditions(report, period);
  const steady = <K extends keyof Conditions>(key: K) => {
    const first = states[0]?.[key];
    const same = states.every((conditions) => conditions[key] === first);
    return same ? first : period.stated[key];
  };
  return {
    wind: steady('wind'),
    visibility: steady('visibility'),
    weather: steady('weather'),
    sky: steady('sky'),
    windShear: steady('windShear'),
  };
}

/** A period's weather. What it does not state itself is marked as unchanged. */
export function describePeriod(
  report: Forecast | Metar,
  period: ForecastPeriod,
  wording: Wording,
  now: Instant
): Line[] {
  const complete = period.change === 'BASE' || period.change === 'FM';
  const lines = conditionLines(steadyConditions(report, period), wording, (element) =>
    complete || period.unknown?.includes(element) ? 'not known' : undefined
  ).map((each) => {
    const { span } = each;
    const inherited =
      report.kind !== 'guidance' &&
      span &&
      (span.start < period.span.start || span.end > period.span.end);
    return inherited ? { ...each, text: `${each.text} (unchanged)`, inherited } : each;
  });
  if (!complete && period.stated.weather?.length === 0) {
    const sky = lines.findIndex(({ topic }) => topic === 'sky');
    lines.splice(
      sky < 0 ? lines.length : sky,
      0,
      selfEvident(line('weather', 'Weather', 'no significant weather'))
    );
  }
  const chances = (period.stated.chances ?? []).map(({ of, span }) =>
    line('weather', 'Chance of', of, span)
  );
  return [...lines, ...chances, ...noteLines(period.notes, wording, now, period.from)];
}
