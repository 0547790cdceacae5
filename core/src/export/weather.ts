import { describeMetar, periodTitle, summarizeConditions, type Metar, type Taf } from '../reports';
import { formatAge, formatZulu, spansOverlap, type Instant, type TimeSpan } from '../time';
import { formatDistance, type Wording } from '../units';
import { emptyText, isStale, originOf, type AirportBriefing, type Borrowed } from '../verdict';
import { saying } from './parts';
import type { DocumentSection } from './types';

type Part = Pick<DocumentSection, 'lines' | 'overview'>;

const ELEMENTS = ['wind', 'visibility', 'sky'] as const;

const joined = (own: Part, nearest?: Part): Part => ({
  lines: [...own.lines, ...(nearest?.lines ?? [])],
  overview: [...own.overview, ...(nearest?.overview ?? [])],
});

const stationText = ({ airport }: AirportBriefing, borrowed?: Borrowed<unknown>) =>
  borrowed ? `${borrowed.stationIcao}, ${formatDistance(borrowed.distanceNm)} away,` : airport.id;

const midSentence = (text: string) =>
  text.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());

function metarPart(
  metar: Metar,
  briefing: AirportBriefing,
  wording: Wording,
  now: Instant,
  borrowed?: Borrowed<Metar>
): Part {
  const { observedAt } = metar;
  const stale = isStale(metar, now);
  const when = observedAt === undefined ? '' : ` at ${formatZulu(observedAt, now)}`;
  const decoded = describeMetar(
    metar,
    wording,
    now,
    borrowed ? undefined : briefing.airport.elevationFt
  );
  const { conditions } = metar;
  const absent = ELEMENTS.filter((element) => !conditions[element]);
  const isBlank = absent.length === ELEMENTS.length && !conditions.weather?.length;
  const weather = isBlank
    ? 'nothing usable'
    : midSentence(summarizeConditions(conditions, wording));
  return {
    lines: [
      {
        style: 'heading',
        text: originOf({ report: metar, borrowed }, wording, now) + (stale ? ' (stale)' : ''),
        aside: observedAt === undefined ? undefined : formatAge(observedAt, now),
      },
      { style: 'raw', text: metar.raw, report: metar },
      ...decoded
        .filter(({ topic }) => topic !== 'report')
        .map(({ label, text }) => ({ text: `${label}: ${text}` })),
    ],
    overview: [
      `${stationText(briefing, borrowed)} reported${when}: ${weather}.`,
      ...(absent.length > 0 ? [`Not reported: ${absent.join(', ')}.`] : []),
      ...(stale ? ['That report is stale.'] : []),
    ],
  };
}

function tafPart(
  taf: Taf,
  briefing: AirportBriefing,
  wording: Wording,
  now: Instant,
  window: TimeSpan,
  borrowed?: Borrowed<Taf>
): Part {
  const inZulu = { ...wording, timeZone: undefined };
  const periods = taf.periods
    .filter((period) => !taf.cancelled && period.to > now)
    .map((period) => ({ period, weather: summarizeConditions(period.stated, wording) }));
  const due = periods
    .filter(({ period }) => spansOverlap(period, window))
    .map(({ period, weather }) => `${periodTitle(period, inZulu, now)}: ${midSentence(weather)}.`);
  const station = stationText(briefing, borrowed);
  return {
    lines: [
      { style: 'heading', text: originOf({ report: taf, borrowed }, wording, now) },
      { style: 'raw', text: taf.raw, report: taf },
      ...periods.map(({ period, weather }) => ({
        text: `${periodTitle(period, wording, now)}: ${weather}`,
      })),
    ],
    overview:
      due.length > 0
        ? [`${station} is forecast as follows.`, ...due]
        : [`The forecast for ${station} does not cover this time.`],
  };
}

export function conditionsSection(
  briefing: AirportBriefing,
  wording: Wording,
  now: Instant
): DocumentSection {
  const { metar, nearestMetar: nearest } = briefing;
  return {
    topic: 'conditions',
    title: 'Conditions',
    ...joined(
      metar ? metarPart(metar, briefing, wording, now) : saying(emptyText(briefing, 'metar')),
      nearest && metarPart(nearest.report, briefing, wording, now, nearest)
    ),
  };
}

/** Its overview is of the periods that touch `window`. */
export function forecastSection(
  briefing: AirportBriefing,
  wording: Wording,
  now: Instant,
  window: TimeSpan
): DocumentSection {
  const { taf, nearestTaf: nearest } = briefing;
  return {
    topic: 'forecast',
    title: 'Forecast',
    ...joined(
      taf ? tafPart(taf, briefing, wording, now, window) : saying(emptyText(briefing, 'taf')),
      nearest && tafPart(nearest.report, briefing, wording, now, window, nearest)
    ),
  };
}
