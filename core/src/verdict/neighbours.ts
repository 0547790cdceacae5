import { directionText } from '../advisories';
import type { StationRecord } from '../api';
import { bearingDeg, distanceNm, type Point } from '../geo';
import {
  decodeGuidance,
  decodeMetar,
  decodeTaf,
  flightCategory,
  metarFromRecord,
  tafFromRecords,
  type Conditions,
  type Span,
} from '../reports';
import type { AirportSnapshot } from '../sources';
import { fromIso, type Instant } from '../time';
import { formatDistance, type Units } from '../units';
import { figuresOf, LIMITS, standingOf, type Amount } from './limits';
import type { PersonalMinimums } from './minimums';
import { timelineOf, type Timeline } from './timeline';

/** Stations this near to an airport are in its briefing. */
export const NEIGHBOUR_NM = 40;

export interface Station extends Timeline {
  stationIcao: string;
  name: string;
  elevationFt?: number;
}

export interface Neighbour extends Station {
  distanceNm: number;
  /** With the true bearing from the airport. A reply's `substitutes` give neither. */
  position?: Point & { bearingDeg: number };
}

/** A report names only a day of the month, so it is decoded against the feed's full date. */
export function stationOf({ metar, taf, guidance, ...site }: StationRecord): Station & Point {
  const forecasts = [
    taf && decodeTaf(taf.raw, fromIso(taf.at)),
    guidance && decodeGuidance(guidance.raw),
  ];
  return { ...site, ...timelineOf(metar && decodeMetar(metar.raw, fromIso(metar.at)), forecasts) };
}

/** Every other station that a snapshot holds a report of, nearest first. */
export function neighboursOf(snapshot: AirportSnapshot, takenAt: Instant): Neighbour[] {
  const { airport, neighbours, metar, taf } = snapshot;
  const found = new Map<string, Neighbour>();
  for (const record of neighbours?.data ?? []) {
    const { lat, lon, ...station } = stationOf(record);
    const position = { lat, lon, bearingDeg: bearingDeg(airport, record) };
    const nm = distanceNm(airport, record);
    found.set(record.stationIcao, { ...station, position, distanceNm: nm });
  }
  for (const one of [...(metar.substitutes ?? []), ...(taf.substitutes ?? [])]) {
    const { stationIcao, stationName: name, distanceNm: nm, report } = one;
    const known = found.get(stationIcao);
    if (Array.isArray(report) ? known?.forecasts[0]?.kind === 'taf' : known?.metar) continue;
    const timeline = Array.isArray(report)
      ? timelineOf(known?.metar, [tafFromRecords(report, takenAt), ...(known?.forecasts ?? [])])
      : timelineOf(metarFromRecord(report, takenAt), known?.forecasts ?? []);
    found.set(stationIcao, { stationIcao, name, distanceNm: nm, ...known, ...timeline });
  }
  return [...found.values()].sort((a, b) => a.distanceNm - b.distanceNm);
}

/** "14 nm northwest". */
export const whereText = ({ distanceNm: nm, position }: Neighbour): string =>
  `${formatDistance(nm)} ${position ? directionText(position.bearingDeg) : 'away'}`;

/** The ceiling or visibility that is below the pilot's minimums, and of two the one that is IFR. */
export function lowWeather(
  { sky, visibility }: Conditions,
  minimums: PersonalMinimums,
  units: Units
) {
  const low = (amount: Amount & { span: Span }, alone: Conditions) => {
    if (standingOf(amount, minimums) !== 'breach') return [];
    const { name, value, span } = amount;
    const { label, minimum } = LIMITS[name];
    const figures = figuresOf(amount, minimums, units);
    const { category, noBetterThan = category } = flightCategory(alone);
    const isIfr = noBetterThan === 'IFR' || noBetterThan === 'LIFR';
    const subject = `${label} ${figures.value}`;
    const verdict = `below your ${figures.limit} minimum`;
    return { name, value, span, limit: minimums[minimum], isIfr, subject, verdict };
  };
  const found = [
    sky ? low({ ...sky, name: 'ceiling', value: sky.ceilingFt ?? Infinity }, { sky }) : [],
    visibility
      ? low({ ...visibility, name: 'visibility', value: visibility.sm }, { visibility })
      : [],
  ].flat();
  return found.find(({ isIfr }) => isIfr) ?? found[0];
}
