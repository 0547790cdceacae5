import { describeMetar, periodTitle, summarizeConditions, type Metar, type Taf } from '../reports';
import { formatAge, formatZulu, spansOverlap } from '../time';
import { formatDistance, midSentence } from '../units';
import { emptyText, isStale, originOf, type AirportRequest, type Borrowed } from '../verdict';
import { saying } from './parts';
import type { DocumentSection } from './types';

type Part = Pick<DocumentSection, 'lines' | 'overview'>;

const ELEMENTS = ['wind', 'visibility', 'sky'] as const;

const joined = (own: Part, nearest?: Part): Part => ({
  lines: [...own.lines, ...(nearest?.lines ?? [])],
  overview: [...own.overview, ...(nearest?.overview ?? [])],
});

const stationText = ({ briefing: { airport } }: AirportRequest, borrowed?: Borrowed<unknown>) =>
  borrowed ? `${borrowed.stationIcao}, ${formatDistance(borrowed.distanceNm)} away,` : airport.id;

function metarPart(metar: Metar, here: AirportRequest, borrowed?: Borrowed<Metar>): Part {
  const { briefing, wording, now } = here;
  const { observedAt } = metar;
  const stale = isStale(metar, now);
  const when = observedAt === undefined ? '' : ` at ${formatZulu(observedAt, now)}`;
  const elevationFt = borrowed ? undefined : briefing.airport.elevationFt;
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
      ...describeMetar(metar, wording, now, elevationFt)
        .filter(({ topic }) => topic !== 'report')
        .map(({ label, text }) => ({ text: `${label}: ${text}` })),
    ],
    overview: [
      `${stationText(here, borrowed)} reported${when}: ${weather}.`,
      ...(absent.length > 0 ? [`Not reported: ${absent.join(', ')}.`] : []),
      ...(stale ? ['That report is stale.'] : []),
    ],
  };
}

function tafPart(taf: Taf, here: AirportRequest, borrowed?: Borrowed<Taf>): Part {
  const { wording, now, window } = here;
  const inZulu = { ...wording, timeZone: undefined };
  const periods = taf.periods
    .filter((period) => !taf.cancelled && period.to > now)
    .map((period) => ({ period, weather: summarizeConditions(period.stated, wording) }));
  const due = periods
    .filter(({ period }) => spansOverlap(period, window))
    .map(({ period, weather }) => `${periodTitle(period, inZulu, now)}: ${midSentence(weather)}.`);
  const station = stationText(here, borrowed);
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

export function conditionsSection(here: AirportRequest): DocumentSection {
  const { metar, nearestMetar: nearest } = here.briefing;
  return {
    topic: 'conditions',
    title: 'Conditions',
    ...joined(
      metar ? metarPart(metar, here) : saying(emptyText(here.briefing, 'metar')),
      nearest && metarPart(nearest.report, here, nearest)
    ),
  };
}

/** Its overview is of the periods that touch the window. */
export function forecastSection(here: AirportRequest): DocumentSection {
  const { taf, nearestTaf: nearest } = here.briefing;
  return {
    topic: 'forecast',
    title: 'Forecast',
    ...joined(
      taf ? tafPart(taf, here) : saying(emptyText(here.briefing, 'taf')),
      nearest && tafPart(nearest.report, here, nearest)
    ),
  };
}
