import type { Advisory, Pirep } from '../../advisories';
import { pointAlong, type Leg, type Point, type Stretch } from '../../geo';
import type { Instant, TimeSpan } from '../../time';
import type { Wording } from '../../units';
import type { Hazard } from '../hazards';
import type { PersonalMinimums } from '../minimums';
import { isTrend, type TimelineEntry } from '../timeline';
import type { AirportRequest, Level } from '../types';

/** At an airport, the flight's heights are the surface to this far above it. */
export const AIRPORT_BAND_FT = 5000;
const STEP_NM = 5;
const PRECIPITATION = /^(?:DZ|RA|SN|SG|PL|GR|GS|UP|FG)$/;

/** When the flight is over a stretch, and between which heights above sea level. */
export interface Passing extends Stretch, TimeSpan {
  lowestFt: number;
  highestFt: number;
  groundFt: number;
}

/** A place or a path, with the flight's times and heights. An airport is one leg of no length. */
export interface Way {
  isRoute: boolean;
  legs: (Leg & { startNm: number; distanceNm: number })[];
  /** The way in pieces that are short enough to have one time and height each. */
  steps: Step[];
  /** Undefined for a stretch that is already behind. */
  over(stretch: Stretch): Passing | undefined;
  /** Cloud or precipitation at the flight's heights is reported or forecast, or not ruled out. */
  mayBeInCloud(): boolean;
  minimums: PersonalMinimums;
  wording: Wording;
  now: Instant;
  /** For a way through several time zones: how a time reads so many miles along. */
  clockAt?(nm: number): Pick<Way, 'wording' | 'now'>;
}

/** An advisory or a pilot report, as it bears on one flight. */
export interface Encounter {
  report: Advisory | Pirep;
  /** Absent when it is only worth listing. */
  level?: Level;
  /** What it is about. Of those with one subject, the gravest is the reason. */
  subject: Hazard | 'undrawn' | 'pirep' | 'tops';
  text: string;
  /** When it starts, if that is after the flight gets there. */
  from?: Instant;
  /** Where the way meets it. */
  stretches: Stretch[];
  /** The other hazards of the same advisory. */
  further?: Encounter[];
}

export interface Step extends Leg, Stretch {}

export const stepsOf = (legs: Way['legs']): Step[] =>
  legs.flatMap((leg) => {
    const count = Math.max(1, Math.ceil(leg.distanceNm / STEP_NM));
    return Array.from({ length: count }, (_, step) => ({
      from: pointAlong(leg, step / count),
      to: pointAlong(leg, (step + 1) / count),
      fromNm: leg.startNm + (leg.distanceNm * step) / count,
      toNm: leg.startNm + (leg.distanceNm * (step + 1)) / count,
    }));
  });

export const startOf = ({ legs }: Way): Point => legs[0]!.from;

/** Whether a report leaves room for cloud or precipitation within so many feet of its field. */
export function isCloudy(entry: TimelineEntry, withinFt: number): boolean {
  const { sky, weather = [] } = entry.conditions;
  if (weather.some(({ codes }) => codes.some((code) => PRECIPITATION.test(code)))) return true;
  if (!sky) return !isTrend(entry);
  if (sky.band) return sky.ceilingFt! <= withinFt;
  return sky.layers.some(({ cover, baseFt = 0 }) => cover !== 'FEW' && baseFt <= withinFt);
}

export function airportWay(request: AirportRequest, weather: TimelineEntry[]): Way {
  const { briefing, window, minimums, wording, now } = request;
  const { airport } = briefing;
  const groundFt = airport.elevationFt;
  const heights = { groundFt, lowestFt: groundFt, highestFt: groundFt + AIRPORT_BAND_FT };
  return {
    isRoute: false,
    legs: [{ from: airport, to: airport, startNm: 0, distanceNm: 0 }],
    steps: [{ from: airport, to: airport, fromNm: 0, toNm: 0 }],
    over: (stretch) => ({ fromNm: stretch.fromNm, toNm: stretch.toNm, ...window, ...heights }),
    mayBeInCloud: () => weather.some((entry) => isCloudy(entry, AIRPORT_BAND_FT)),
    minimums,
    wording,
    now,
  };
}
