import type { StationRecord } from '../api';
import { directionText } from '../advisories';
import { bearingDeg, distanceNm, type Point } from '../geo';
import { decodeMetar, flightCategory, type Conditions, type Metar, type Span } from '../reports';
import { fromIso } from '../time';
import { formatDistance, type Units } from '../units';
import { figuresOf, LIMITS, standingOf, type Amount } from './limits';
import type { PersonalMinimums } from './minimums';

/** Stations this near to an airport are in its briefing. */
export const NEIGHBOUR_NM = 40;

export interface Neighbour extends Point {
  stationIcao: string;
  name: string;
  distanceNm: number;
  /** True, from the airport. */
  bearingDeg: number;
  metar: Metar;
}

/** A report names only a day of the month, so it is decoded against the feed's full date. */
export const metarAt = ({ metar: { raw, at } }: StationRecord): Metar =>
  decodeMetar(raw, fromIso(at));

/** Nearest first. */
export const neighboursOf = (records: StationRecord[], airport: Point): Neighbour[] =>
  records
    .map((record) => {
      const { stationIcao, name, lat, lon } = record;
      return {
        stationIcao,
        name,
        lat,
        lon,
        distanceNm: distanceNm(airport, record),
        bearingDeg: bearingDeg(airport, record),
        metar: metarAt(record),
      };
    })
    .sort((a, b) => a.distanceNm - b.distanceNm);

/** "14 nm northwest". */
export const whereText = (neighbour: Neighbour): string =>
  `${formatDistance(neighbour.distanceNm)} ${directionText(neighbour.bearingDeg)}`;

export interface LowWeather {
  name: 'ceiling' | 'visibility';
  /** "Ceiling 400 ft". */
  subject: string;
  /** "below your 3,000 ft minimum". */
  verdict: string;
  value: number;
  limit: number;
  span: Span;
  /** By itself it makes the weather IFR or worse. */
  isIfr: boolean;
}

/** The ceiling or visibility that is below the pilot's minimums, and of two the one that is IFR. */
export function lowWeather(
  conditions: Conditions,
  minimums: PersonalMinimums,
  units: Units
): LowWeather | undefined {
  const { sky, visibility } = conditions;
  const low = (amount: Amount & Pick<LowWeather, 'name' | 'span'>, alone: Conditions) => {
    if (standingOf(amount, minimums) !== 'breach') return [];
    const { label, minimum } = LIMITS[amount.name];
    const figures = figuresOf(amount, minimums, units);
    const { category, noBetterThan = category } = flightCategory(alone);
    return {
      ...amount,
      subject: `${label} ${figures.value}`,
      verdict: `below your ${figures.limit} minimum`,
      limit: minimums[minimum],
      isIfr: noBetterThan === 'IFR' || noBetterThan === 'LIFR',
    };
  };
  const found = [
    sky?.ceilingFt === undefined
      ? []
      : low({ name: 'ceiling', value: sky.ceilingFt, span: sky.span }, { sky }),
    visibility
      ? low(
          {
            name: 'visibility',
            value: visibility.sm,
            bound: visibility.bound,
            span: visibility.span,
          },
          { visibility }
        )
      : [],
  ].flat();
  return found.find(({ isIfr }) => isIfr) ?? found[0];
}
