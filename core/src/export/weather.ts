import { describeMetar, periodTitle, summarizeConditions } from '../reports';
import { formatAge, formatZulu, spansOverlap } from '../time';
import { formatDistance, midSentence } from '../units';
import {
  emptyText,
  originOf,
  REPORT_NAMES,
  type AirportRequest,
  type AirportVerdict,
  type Neighbour,
  type ShownForecast,
  type ShownObservation,
} from '../verdict';
import { saying } from './parts';
import type { DocumentSection } from './types';

type Part = Pick<DocumentSection, 'lines' | 'overview'>;

const ELEMENTS = ['wind', 'visibility', 'sky'] as const;

const stationText = ({ briefing: { airport } }: AirportRequest, neighbour?: Neighbour) =>
  neighbour
    ? `${neighbour.stationIcao}, ${formatDistance(neighbour.distanceNm)} away,`
    : airport.id;

function metarPart(
  { report: metar, neighbour, stale }: ShownObservation,
  here: AirportRequest
): Part {
  const { briefing, wording, now } = here;
  const { observedAt } = metar;
  const when = observedAt === undefined ? '' : ` at ${formatZulu(observedAt, now)}`;
  const elevationFt = neighbour ? undefined : briefing.airport.elevationFt;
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
        text: originOf({ report: metar, neighbour }, wording, now) + (stale ? ' (stale)' : ''),
        aside: observedAt === undefined ? undefined : formatAge(observedAt, now),
      },
      { style: 'raw', text: metar.raw, report: metar },
      ...describeMetar(metar, wording, now, elevationFt)
        .filter(({ topic }) => topic !== 'report')
        .map(({ label, text }) => ({ text: `${label}: ${text}` })),
    ],
    overview: [
      `${stationText(here, neighbour)} reported${when}: ${weather}.`,
      ...(absent.length > 0 ? [`Not reported: ${absent.join(', ')}.`] : []),
      ...(stale ? ['That report is stale.'] : []),
    ],
  };
}

function forecastPart(
  { report: taf, neighbour, ...shown }: ShownForecast,
  here: AirportRequest
): Part {
  const { wording, now, window } = here;
  const inZulu = { ...wording, timeZone: undefined };
  // Guidance has a period for every hour, and its raw rows hold the rest.
  const periods = shown.periods
    .filter((period) => taf.kind === 'taf' || spansOverlap(period, window))
    .map((period) => ({
      period,
      weather: summarizeConditions(period.stated, wording),
    }));
  const due = periods
    .filter(({ period }) => spansOverlap(period, window))
    .map(({ period, weather }) => `${periodTitle(period, inZulu, now)}: ${midSentence(weather)}.`);
  const station = stationText(here, neighbour);
  const by = taf.kind === 'taf' ? '' : `, by ${REPORT_NAMES[taf.kind]}`;
  const overview =
    due.length > 0
      ? [`${station} is forecast as follows${by}.`, ...due]
      : [`The forecast for ${station} does not cover this time${by}.`];
  return {
    lines: [
      { style: 'heading', text: originOf({ report: taf, neighbour }, wording, now) },
      {
        style: 'raw',
        text: taf.raw,
        ...(taf.kind === 'taf' ? { report: taf } : { table: overview }),
      },
      ...periods.map(({ period, weather }) => ({
        text: `${periodTitle(period, wording, now, 'local')}: ${weather}`,
      })),
    ],
    overview,
  };
}

/** A part for each report, after a word on why the field has none of its own. */
function partsOf<Shown>(
  reports: Shown[],
  partOf: (shown: Shown, here: AirportRequest) => Part,
  source: 'metar' | 'taf',
  here: AirportRequest
): Part {
  const parts = reports.map((shown) => partOf(shown, here));
  if (!here.briefing[source]) parts.unshift(saying(emptyText(here.briefing, source)));
  return {
    lines: parts.flatMap(({ lines }) => lines),
    overview: parts.flatMap(({ overview }) => overview),
  };
}

export const conditionsSection = (
  verdict: AirportVerdict,
  here: AirportRequest
): DocumentSection => ({
  topic: 'conditions',
  title: 'Conditions',
  ...partsOf(verdict.observations, metarPart, 'metar', here),
});

/** Its overview is of the periods that touch the window. */
export const forecastSection = (
  verdict: AirportVerdict,
  here: AirportRequest
): DocumentSection => ({
  topic: 'forecast',
  title: 'Forecast',
  ...partsOf(verdict.forecasts, forecastPart, 'taf', here),
});
