import { HOUR } from '../../time';
import { clockNear, HH, MM } from '../dates';
import { openPeriod } from '../scan/periods';
import { group, phrases, type MetarDraft, type ReadParts } from '../scan/reader';
import { follows } from '../span';
import type { ChangeType, ForecastPeriod, Span } from '../types';
import { PLAIN_WIND, plainWind } from './wind';

export const TREND_LENGTH = 2 * HOUR;

function openTrend(draft: MetarDraft, change: ChangeType, span: Span): ForecastPeriod {
  const trend = openPeriod(draft, change, draft.at, draft.at + TREND_LENGTH, span);
  if (change === 'BECMG') trend.settledAt = trend.to;
  draft.report.trends.push(trend);
  return trend;
}

const trendStart = (starts: string, pattern: RegExp) =>
  group<MetarDraft>(starts, pattern, (parts, draft, span) => {
    const trend = openTrend(draft, (parts[2] ?? 'PROB') as ChangeType, span);
    if (parts[1]) trend.probability = Number(parts[1]);
  });

const trend = trendStart('TBIP', /(?:PROB([34]0))?(?: ?(TEMPO|BECMG|INTER))?/);

/** A trend's own times count only within hours of the observation. */
function trendTime(draft: MetarDraft, hour: string | undefined, minute: string | undefined) {
  const time = clockNear(draft.at, hour, minute);
  return time >= draft.at - HOUR && time <= draft.at + 2 * TREND_LENGTH ? time : undefined;
}

/** FM1200, TL1330, AT1300. In Australia an FM with no word before it starts a trend itself. */
const readTrendLimit: ReadParts<MetarDraft> = (parts, draft, span) => {
  const time = trendTime(draft, parts[2], parts[3]);
  const limit = parts[1];
  if (time === undefined) return false;
  const heading = follows(draft.period?.span, span);
  const trend = !heading && limit === 'FM' ? openTrend(draft, 'BECMG', span) : draft.period;
  if (!trend || (limit === 'TL' && time <= trend.from)) return false;
  trend.span.end = span.end;
  if (limit !== 'TL') trend.from = time;
  if (limit !== 'TL' && time >= trend.to) trend.to = time + HOUR;
  if (trend.change !== 'BECMG') trend.to = limit === 'TL' ? time : trend.to;
  else trend.settledAt = limit === 'FM' && heading ? trend.to : time;
  return true;
};

const trendLimit = group('FTA', `(FM|TL|AT) ?${HH}${MM}Z?`, readTrendLimit);

/** The 0730/0830 of "INTER 0730/0830". */
const trendHours = group<MetarDraft>('012', `${HH}${MM}/${HH}${MM}`, (parts, draft, span) => {
  const { period } = draft;
  const from = trendTime(draft, parts[1], parts[2]);
  const to = trendTime(draft, parts[3], parts[4]);
  if (!period || !follows(period.span, span) || !from || !to || to <= from) return false;
  period.from = from;
  if (period.change === 'BECMG') period.settledAt = to;
  else period.to = to;
  return true;
});

/** Military stations follow the colour state with a forecast that has no word to start it. */
export const unmarkedTrend = group<MetarDraft>('0123V', PLAIN_WIND, (parts, draft, span) => {
  const last = draft.notes[draft.notes.length - 1];
  if (last?.kind !== 'colourState' || !follows(last.span, span)) return false;
  openTrend(draft, 'BECMG', span).stated.wind = plainWind(parts.slice(1), span);
  return true;
});

const WEATHER_NEXT = String.raw`(?= (?:(?:FM|TL|AT)?\d{4}|VRB\d|(?:FEW|SCT|BKN|OVC|VV)\d|CAVOK|[-+]?(?:TS|SH|FZ)))`;

/** Military and Australian stations put the trend after RMK. There weather must follow it. */
export const TRENDS_IN_REMARKS = [
  trendStart('TBIP', new RegExp(`(?:PROB([34]0) )?(TEMPO|BECMG|INTER)${WEATHER_NEXT}`)),
  group<MetarDraft>('F', `(FM) ?${HH}${MM}Z?${WEATHER_NEXT}`, readTrendLimit),
];

export const noChange = phrases(
  { kind: 'noChange', topic: 'trend', label: 'Next two hours', wholeReport: true },
  { NOSIG: 'No significant change expected' }
);

export const TREND_READERS = [trend, trendLimit, trendHours];
