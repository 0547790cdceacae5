import { ceilingText, type Sky, type Span } from '../../reports';
import { isNight } from '../../sun';
import { formatDistance, formatTemperature, midSentence } from '../../units';
import {
  byLevel,
  firstOfEach,
  hazardsOf,
  icesAt,
  lowWeather,
  minimumsAt,
  originOf,
  prevails,
  REPORT_NAMES,
  timeText,
  type Reason,
  type Weighed,
} from '../../verdict';
import { clockAt } from '../flight';
import type { RouteSituation } from '../situation';
import type { StationOnTheWay } from '../stations';
import { routeReason } from './reason';

/** The least distance below cloud for visual flight in controlled airspace. */
const BELOW_CLOUD_FT = 500;
/** Fog or a line of storms can lie unseen between stations that are further apart. */
const LONG_STRETCH_NM = 60;

interface Finding extends Pick<Reason, 'level' | 'topic' | 'hazard' | 'value' | 'limit'> {
  /** Findings of one kind are told as one reason. */
  kind: string;
  station: StationOnTheWay;
  sample: Weighed;
  span: Span;
  subject: string;
  verdict?: string;
}

/** Observed lately, or forecast to hold: not a passing or a possible state. */
const isExpected = ({ period, conclusive }: Weighed) => (period ? prevails(period) : conclusive);

/** Wind shear and a chance of fog are of the runway, and do not reach a flight overhead. */
function hazardsAt(station: StationOnTheWay, sample: Weighed): Finding[] {
  if (station.isVisited) return [];
  return hazardsOf(sample)
    .filter(({ hazard }) => hazard !== 'windShear' && hazard !== 'ifr')
    .map(({ hazard, name, severe, nearby, span }) => ({
      kind: hazard,
      hazard,
      level: severe && !nearby && !sample.period && sample.conclusive ? 'NO_GO' : 'CAUTION',
      topic: 'hazard',
      station,
      sample,
      span,
      subject: nearby ? `${name} nearby` : name,
    }));
}

/** One station in fog may be a pocket to fly around. Two in a row are a stretch of it. */
function belowMinimums({ stations, request: { minimums, units } }: RouteSituation): Finding[] {
  const lows = stations
    .filter(({ samples }) => samples.length > 0)
    .map((station) => {
      const limits = minimumsAt(minimums, !!minimums.night && isNight(station, station.at));
      const found = station.samples.flatMap((sample) => {
        const low = lowWeather(sample.conditions, limits, units);
        return low ? { ...low, station, sample, isGrave: low.isIfr && isExpected(sample) } : [];
      });
      return found.find(({ isGrave }) => isGrave) ?? found.find(({ isIfr }) => isIfr) ?? found[0];
    });
  return lows
    .flatMap((low, index) => {
      if (!low || low.station.isVisited) return [];
      const isRun = low.isGrave && (lows[index - 1]?.isGrave || lows[index + 1]?.isGrave);
      return { ...low, kind: 'low', topic: low.name, level: isRun ? 'NO_GO' : 'CAUTION' } as const;
    })
    .sort((a, b) => Number(b.isIfr) - Number(a.isIfr));
}

type CloudRule = (
  sky: Sky,
  station: StationOnTheWay,
  flight: RouteSituation
) => Omit<Finding, 'station' | 'sample' | 'span'> | undefined;

const cloudAtCruise: CloudRule = (sky, { elevationFt = NaN, samples }, flight) => {
  const { altitudeFt, wording, height } = flight;
  const limit = altitudeFt + BELOW_CLOUD_FT;
  const value = elevationFt + sky.ceilingFt!;
  const highestFt = elevationFt + (sky.band?.top ?? sky.ceilingFt!);
  // Where a wide band only holds the cruise, an observation says more.
  const isObserved = samples.some(({ period, conclusive }) => !period && conclusive);
  if (!((isObserved ? highestFt : value) < limit)) return undefined;
  const hundreds = (ft: number) => Math.floor(ft / 100) * 100;
  const band = sky.band && { ...sky.band, top: hundreds(highestFt) };
  const base = ceilingText(
    { ...sky, ceiling: 'known', ceilingFt: hundreds(value), band },
    wording.units
  );
  const relation = value > altitudeFt ? `less than ${height(BELOW_CLOUD_FT)} above` : 'at or below';
  const verdict = `${highestFt > Math.max(value, altitudeFt) ? 'possibly ' : ''}${relation} your ${height(altitudeFt)} cruise`;
  const subject = `Ceiling ${base} above sea level`;
  return { kind: 'cloud', level: 'CAUTION', topic: 'ceiling', subject, verdict, value, limit };
};

const iceInCloud: CloudRule = (sky, { elevationFt = 0, surfaceC }, { altitudeFt, request }) => {
  const { minimums, units } = request;
  const cruiseFt = altitudeFt - elevationFt;
  const isWarm = surfaceC !== undefined && !icesAt(sky, cruiseFt, surfaceC);
  if (sky.ceilingFt! > cruiseFt || isWarm) return undefined;
  const subject = `Ceiling ${ceilingText({ ...sky, ceiling: 'known' }, units)}`;
  const verdict =
    surfaceC === undefined
      ? 'with no temperature known to check it for ice'
      : `where ice is likely, with ${formatTemperature(surfaceC, units)} on the ground`;
  const level = surfaceC === undefined || minimums.knownIce ? 'NOTE' : 'CAUTION';
  return { kind: 'icing', hazard: 'icing', level, topic: 'hazard', subject, verdict };
};

/** A visual flight stays under the cloud that an instrument one goes into. */
function cloudAt(station: StationOnTheWay, sample: Weighed, flight: RouteSituation): Finding[] {
  const { sky } = sample.conditions;
  if (sky?.ceilingFt === undefined) return [];
  const rule = flight.request.minimums.instrument ? iceInCloud : cloudAtCruise;
  const found = rule(sky, station, flight);
  return found ? [{ ...found, station, sample, span: sky.span }] : [];
}

const NAMED = 3;

function othersText(ids: string[]): string {
  if (ids.length === 0) return '';
  const more = ids.length > NAMED ? ` and ${ids.length - NAMED} more` : '';
  return ` Also at ${ids.slice(0, NAMED).join(', ')}${more}.`;
}

/** One reason for a kind of finding: the gravest, and where else it is. */
function reasonOf(alike: Finding[], flight: RouteSituation): Reason {
  const [first, ...rest] = firstOfEach(alike.sort(byLevel), ({ station }) => station.stationIcao);
  const { kind, level, station, sample, span, subject, verdict } = first!;
  const { topic, hazard, value, limit } = first!;
  const { report, period } = sample;
  const clock = clockAt(flight, station.atNm);
  const chance = period?.probability ? `(${period.probability}% chance) ` : 'at times ';
  const time = timeText(station.at, clock);
  const forecast =
    report.kind === 'guidance'
      ? `around ${time}, by ${REPORT_NAMES.guidance}`
      : `forecast ${period && prevails(period) ? '' : chance}for ${time}`;
  const when = period ? forecast : 'now';
  const place = `${station.stationIcao}, ${formatDistance(station.atNm)} along the route`;
  const text = `${place}: ${midSentence(subject)} ${when}${verdict ? `, ${verdict}` : ''}.`;
  const others = rest
    .filter((one) => one.level !== 'NOTE' || level === 'NOTE')
    .map((one) => one.station.stationIcao);
  return routeReason(`stations:${kind}`, level, text + othersText(others), {
    topic,
    hazard,
    value,
    limit,
    source: report.kind,
    origin: `${station.stationIcao} ${originOf(sample, clock.wording, clock.now)}`,
    evidence: { kind: 'report', report, span },
  });
}

export function stationReasons(flight: RouteSituation): Reason[] {
  const findIn = (find: typeof cloudAt) =>
    flight.stations.flatMap((one) => one.samples.flatMap((sample) => find(one, sample, flight)));
  const low = belowMinimums(flight);
  const cloud = findIn(cloudAt).filter(
    ({ station, hazard }) => hazard || !low.some((one) => one.station === station)
  );
  const findings = [...findIn(hazardsAt), ...low, ...cloud];
  return [...new Set(findings.map(({ kind }) => kind))]
    .map((kind) => findings.filter((one) => one.kind === kind))
    .map((alike) => reasonOf(alike, flight));
}

export function longStretches(flight: RouteSituation): Reason[] {
  if (!flight.snapshot.neighbours?.status.ok) return [];
  const known = flight.stations.filter(({ samples }) => samples.length > 0);
  const marks = [flight.ahead.fromNm, ...known.map(({ atNm }) => atNm), flight.ahead.toNm];
  const [longest, ...others] = marks
    .slice(1)
    .map((toNm, index) => ({ fromNm: marks[index]!, lengthNm: toNm - marks[index]! }))
    .filter(({ lengthNm }) => lengthNm > LONG_STRETCH_NM)
    .sort((a, b) => b.lengthNm - a.lengthNm);
  if (!longest) return [];
  const start =
    longest.fromNm < 1 ? 'the departure' : `${formatDistance(longest.fromNm)} along the route`;
  const gaps = others.length === 1 ? 'is another gap' : `are ${others.length} more gaps`;
  const more =
    others.length > 0 ? ` There ${gaps} of over ${formatDistance(LONG_STRETCH_NM)}.` : '';
  const text = `No station gives the weather for a stretch of ${formatDistance(longest.lengthNm)}, from ${start}.${more}`;
  return [routeReason('stations:gap', 'NOTE', text, { source: 'metar', value: longest.lengthNm })];
}
