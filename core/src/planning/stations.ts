import type { StationRecord } from '../api';
import type { Point } from '../geo';
import {
  decodeTaf,
  summarizeConditions,
  worstCategory,
  type CategoryReading,
  type Metar,
  type Taf,
} from '../reports';
import { formatZulu, fromIso, type Instant } from '../time';
import { formatDistance, type Wording } from '../units';
import {
  decodeSnapshot,
  firstOfEach,
  forecastSamples,
  hasContent,
  isStale,
  MAX_OBSERVATION_AGE,
  metarAt,
  originOf,
  WINDOW_LENGTH,
  type Sample,
} from '../verdict';
import { passesOf } from './course';
import { withTimingMargin } from './crossings';
import type { Course, RouteFlight } from './flight';
import type { RouteSnapshot } from './snapshot';
import { visitsAhead } from './visits';

/** Stations this near to the course are on the way. */
export const CORRIDOR_STATIONS_NM = 10;
/** Legs that meet near a station pass it once, unless the passes are this far apart. */
const SAME_PASS_NM = 2 * CORRIDOR_STATIONS_NM;

interface Station extends Point {
  stationIcao: string;
  name: string;
  elevationFt?: number;
  metar?: Metar;
  taf?: Taf;
}

interface Pass extends Station {
  atNm: number;
  offNm: number;
}

export interface StationOnTheWay extends Pass, CategoryReading {
  /** When the flight passes it. */
  at: Instant;
  /** The flight leaves from it or lands at it, so it is judged as an airport. */
  isVisited: boolean;
  /** Its weather then, observed first. Empty when no report reaches that time. */
  samples: Sample[];
  /** The lowest ceiling then, above sea level. */
  cloudBaseFt?: number;
}

const stationOf = (record: StationRecord): Station => ({
  ...record,
  metar: metarAt(record),
  taf: record.taf && decodeTaf(record.taf.raw, fromIso(record.taf.at)),
});

/** The route's own airports count too: a snapshot of the first release has no others. */
function stationsIn({ neighbours, airports }: RouteSnapshot): Station[] {
  const own = airports.map(decodeSnapshot).flatMap(({ airport, metar, taf }) => {
    const { name, lat, lon, elevationFt } = airport;
    const stationIcao = (metar ?? taf)?.station;
    return stationIcao ? { stationIcao, name, lat, lon, elevationFt, metar, taf } : [];
  });
  const all = [...own, ...(neighbours?.data.map(stationOf) ?? [])];
  return firstOfEach(all, ({ stationIcao }) => stationIcao);
}

const passes = new WeakMap<Course, Pass[]>();

function passesOn({ snapshot, course }: RouteFlight): Pass[] {
  const found =
    passes.get(course) ??
    stationsIn(snapshot)
      .flatMap((station) =>
        passesOf(station, course.legs, CORRIDOR_STATIONS_NM)
          .sort((a, b) => a.offNm - b.offNm)
          .filter(
            ({ atNm }, index, all) =>
              all.findIndex((other) => Math.abs(other.atNm - atNm) < SAME_PASS_NM) === index
          )
          .map((pass) => ({ ...station, ...pass }))
      )
      .sort((a, b) => a.atNm - b.atNm);
  passes.set(course, found);
  return found;
}

/** As at an airport, an observation counts for longer where there is no forecast. */
function samplesAt({ metar, taf }: Station, at: Instant, now: Instant): Sample[] {
  const span = withTimingMargin({ from: at, to: at });
  const forecast = taf ? forecastSamples(taf, { ...span, from: Math.max(span.from, now) }) : [];
  const reach = forecast.length > 0 ? MAX_OBSERVATION_AGE : WINDOW_LENGTH;
  if (!metar || !hasContent(metar) || isStale(metar, now) || at - now > reach) return forecast;
  const decides = at - now <= MAX_OBSERVATION_AGE;
  return [{ ...span, report: metar, conditions: metar.conditions, decides }, ...forecast];
}

function listStations(flight: RouteFlight): StationOnTheWay[] {
  const { request } = flight;
  const visits = visitsAhead(flight);
  return passesOn(flight).flatMap((pass) => {
    const at = flight.over(pass.atNm)?.from;
    if (at === undefined) return [];
    const samples = samplesAt(pass, Math.max(at, request.now), request.now);
    const states = samples.map(({ conditions }) => conditions);
    const lowestFt = Math.min(...states.map(({ sky }) => sky?.ceilingFt ?? Infinity));
    const cloudBaseFt = lowestFt + (pass.elevationFt ?? NaN);
    return {
      ...pass,
      ...worstCategory(states),
      at,
      samples,
      cloudBaseFt: Number.isFinite(cloudBaseFt) ? cloudBaseFt : undefined,
      isVisited: visits.some(
        ({ briefing, atNm }) =>
          briefing.metar?.station === pass.stationIcao && Math.abs(atNm - pass.atNm) < SAME_PASS_NM
      ),
    };
  });
}

const listed = new WeakMap<RouteFlight, StationOnTheWay[]>();

/** The stations still ahead, in order, each with its weather at the time of passing. */
export function stationsOnTheWay(flight: RouteFlight): StationOnTheWay[] {
  const stations = listed.get(flight) ?? listStations(flight);
  listed.set(flight, stations);
  return stations;
}

/** A row of the list, as it reads on any screen or page. It tells the sample with the worst category. */
export function describeStation(station: StationOnTheWay, wording: Wording, now: Instant) {
  const { stationIcao, name, atNm, offNm, at, samples, category, noBetterThan } = station;
  const sample =
    samples.find(({ conditions }) => {
      const own = worstCategory([conditions]);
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
