import type { Point } from '../geo';
import { summarizeConditions, type CategoryReading } from '../reports';
import { formatZulu, MINUTE, type Instant } from '../time';
import { formatDistance, type Wording } from '../units';
import {
  decodeSnapshot,
  firstOfEach,
  MAX_OBSERVATION_AGE,
  originOf,
  stationOf,
  weatherDuring,
  worstCategoryOf,
  type Station,
  type Weighed,
} from '../verdict';
import { passesOf } from './course';
import { withTimingMargin } from './crossings';
import type { RouteFlight } from './flight';
import type { RouteLeg } from './legs';
import type { RouteSnapshot } from './snapshot';
import type { RouteEnd } from './visits';

/** Stations this near to the course are on the way. */
export const CORRIDOR_STATIONS_NM = 10;
/** Legs that meet near a station pass it once, unless the passes are this far apart. */
const SAME_PASS_NM = 2 * CORRIDOR_STATIONS_NM;

export interface StationPass extends Station, Point {
  atNm: number;
  offNm: number;
}

export interface StationOnTheWay extends StationPass, CategoryReading {
  /** When the flight passes it. */
  at: Instant;
  /** The flight leaves from it or lands at it, so it is judged as an airport. */
  isVisited: boolean;
  /** Its weather then, observed first. Empty when no report reaches that time. */
  samples: Weighed[];
  /** The lowest ceiling then, above sea level. */
  cloudBaseFt?: number;
  /** On the ground then: observed if that is recent enough, or else modeled. */
  surfaceC?: number;
}

/** The route's own airports count too: a snapshot of the first release has no others. */
function stationsIn({ neighbours, airports }: RouteSnapshot): (Station & Point)[] {
  const own = airports.map(decodeSnapshot).flatMap(({ airport, metar, forecasts, ahead }) => {
    const { name, lat, lon, elevationFt } = airport;
    const stationIcao = (metar ?? forecasts[0])?.station;
    return stationIcao ? { stationIcao, name, lat, lon, elevationFt, metar, forecasts, ahead } : [];
  });
  const all = [...own, ...(neighbours?.data.map(stationOf) ?? [])];
  return firstOfEach(all, ({ stationIcao }) => stationIcao);
}

export const stationPasses = (snapshot: RouteSnapshot, legs: RouteLeg[]): StationPass[] =>
  stationsIn(snapshot)
    .flatMap((station) =>
      passesOf(station, legs, CORRIDOR_STATIONS_NM)
        .sort((a, b) => a.offNm - b.offNm)
        .filter(
          ({ atNm }, index, all) =>
            all.findIndex((other) => Math.abs(other.atNm - atNm) < SAME_PASS_NM) === index
        )
        .map((pass) => ({ ...station, ...pass }))
    )
    .sort((a, b) => a.atNm - b.atNm);

function weatherOnPassing(station: Station, at: Instant, now: Instant): Weighed[] {
  const { from, to } = withTimingMargin({ from: at, to: at });
  return weatherDuring(station, { from: Math.max(from, now), to }, now, at)
    .filter(({ conclusive }) => conclusive)
    .map((one) => ({ ...one, conclusive: !!one.period || at - now <= MAX_OBSERVATION_AGE }));
}

/** The stations still ahead, in order, each with its weather at the time of passing. */
export const stationsOnTheWay = (flight: RouteFlight, visits: RouteEnd[]): StationOnTheWay[] =>
  flight.course.stations.flatMap((pass) => {
    const { now } = flight.request;
    const at = flight.over(pass.atNm)?.from;
    if (at === undefined) return [];
    const samples = weatherOnPassing(pass, at, now);
    const ceilings = samples.map(({ conditions: { sky } }) => sky?.ceilingFt ?? Infinity);
    const cloudBaseFt = Math.min(...ceilings) + (pass.elevationFt ?? NaN);
    const observed = samples.some(({ period, conclusive }) => !period && conclusive)
      ? pass.metar?.temperatureC?.value
      : undefined;
    const modeled = weatherDuring(pass, { from: at, to: at + MINUTE }, now).flatMap(
      ({ conditions }) => conditions.temperatureC ?? []
    );
    return {
      ...pass,
      ...worstCategoryOf(samples),
      at,
      samples,
      surfaceC: observed ?? modeled[0],
      cloudBaseFt: Number.isFinite(cloudBaseFt) ? cloudBaseFt : undefined,
      isVisited: visits.some(
        ({ briefing, atNm }) =>
          briefing.metar?.station === pass.stationIcao && Math.abs(atNm - pass.atNm) < SAME_PASS_NM
      ),
    };
  });

/** Some of its weather then is model guidance. */
export const isModeled = ({ samples }: StationOnTheWay): boolean =>
  samples.some(({ report }) => report.kind === 'guidance');

/** A row of the list, as it reads on any screen or page. It tells the sample with the worst category. */
export function describeStation(station: StationOnTheWay, wording: Wording, now: Instant) {
  const { stationIcao, name, atNm, offNm, at, samples, category, noBetterThan } = station;
  const sample =
    samples.find((one) => {
      const own = worstCategoryOf([one]);
      return own.category === category && own.noBetterThan === noBetterThan;
    }) ?? samples[0];
  const off = offNm < 1 ? '' : `, ${formatDistance(offNm)} off course`;
  return {
    title: `${stationIcao} ${name}`,
    where: `${formatZulu(at, now)}, ${formatDistance(atNm)} along${off}`,
    weather: sample ? summarizeConditions(sample.conditions, wording) : 'No report for that time',
    origin: sample && originOf(sample, wording, now),
    report: sample?.report,
    span: sample?.period?.span,
  };
}

export function noStationsText({ neighbours }: RouteSnapshot): string {
  if (!neighbours) return 'Other stations on the way were not checked.';
  return neighbours.status.ok
    ? `No station reports within ${CORRIDOR_STATIONS_NM} nm of the course.`
    : 'The reports of stations on the way are unavailable, so nothing can be shown.';
}
