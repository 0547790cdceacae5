import { isUnderFaa } from '@preflight/core/airports';
import type { TfrReply } from '@preflight/core/api';
import { distanceNm, passesWithin, type Leg, type Point } from '@preflight/core/geo';
import { decodeTfr, tfrsNear, tfrToRecord, type Tfr } from '@preflight/core/tfrs';
import type { Clock } from '../context';
import { directory } from '../directory';
import type { Sources } from '../sources';
import type { ListedTfr } from '../sources/tfrs/tfrs';
import { airportsAlong, legsAlong } from './placeIndex';
import { findAirport } from './places';
import { statusOf } from './status';

/** An airport's identifier, or a position. */
export type RoutePoint = string | Point;

const NEAR_NM = 20;
/** A position is taken to be in the U.S. if a U.S. airport is this near. */
const COVERED_NM = 50;
const STATE_SAMPLE_NM = 25;
const MAX_SAMPLED_NM = 1500;

const isCovered = (point: RoutePoint): boolean =>
  typeof point === 'string'
    ? isUnderFaa(findAirport(point))
    : directory.within(point, COVERED_NM).some(({ airport }) => isUnderFaa(airport));

const isTooLongToSample = (legs: Leg[]) =>
  legs.reduce((sum, { from, to }) => sum + distanceNm(from, to), 0) > MAX_SAMPLED_NM;

/** Goes by the airports around: some are foreign, or there are none. */
const isNearAbroad = (legs: Leg[]): boolean =>
  isTooLongToSample(legs) ||
  airportsAlong(legs, COVERED_NM).some(
    (around) => around.length === 0 || !around.every(isUnderFaa)
  );

/** The states that a path may touch, going by the airports along it. Any, for a very long path. */
export function statesAlong(legs: Leg[]): Pick<Set<string>, 'has'> {
  if (isTooLongToSample(legs)) return { has: () => true };
  const around = airportsAlong(legs, STATE_SAMPLE_NM, NEAR_NM + STATE_SAMPLE_NM / 2);
  const airports = around.flat().filter(isUnderFaa);
  return new Set(airports.flatMap(({ region, country }) => [region ?? country, country]));
}

/** The TFRs with no readable detail that may lie near the path. */
function unreadNear(unread: ListedTfr[], path: Point[]): ListedTfr[] {
  const legs = legsAlong(path);
  let states: ReturnType<typeof statesAlong> | undefined;
  return unread.filter(({ outlines, state }) => {
    if (outlines) {
      return outlines.some((polygon) =>
        legs.some((leg) => passesWithin({ polygon }, leg, NEAR_NM))
      );
    }
    const named = state.match(/\b[A-Z]{2}\b/g);
    return !named || named.some((code) => (states ??= statesAlong(legs)).has(code));
  });
}

export function tfrReplies({ mirrors: { tfr: mirror } }: Sources, clock: Clock) {
  let decodedByXml = new Map<string, ReturnType<typeof decodeTfr>>();
  const current = mirror.entries.derive(() => {
    const known = decodedByXml;
    decodedByXml = new Map();
    const tfrs: Tfr[] = [];
    const unread: ListedTfr[] = [];
    for (const listed of mirror.entries.all().sort((a, b) => (a.id < b.id ? -1 : 1))) {
      const { xml = '' } = listed.detail ?? {};
      const decoded = known.get(xml) ?? decodeTfr(xml, clock());
      decodedByXml.set(xml, decoded);
      if ('refused' in decoded) unread.push(listed);
      else tfrs.push(decoded);
    }
    return { tfrs, unread };
  });

  // An airport's surroundings do not change, and are slow to search.
  const abroadByAirport = new Map<string, boolean>();
  function nearAbroad([first, second]: RoutePoint[], path: Point[]): boolean {
    if (second || typeof first !== 'string') return isNearAbroad(legsAlong(path));
    if (!abroadByAirport.has(first)) abroadByAirport.set(first, isNearAbroad(legsAlong(path)));
    return abroadByAirport.get(first)!;
  }

  return (route: RoutePoint[]): TfrReply => {
    const path = route.map((point) => (typeof point === 'string' ? findAirport(point) : point));
    const notCovered = route.filter((id) => typeof id === 'string').filter((id) => !isCovered(id));
    const abroad = !route.some(isCovered);
    const { tfrs, unread } = current();
    const near = tfrsNear(tfrs, path, NEAR_NM).filter(
      ({ activeTo = Infinity, extent }) => activeTo > clock() && (!abroad || extent === 'drawn')
    );
    const missing = unreadNear(unread, path).map(({ id }) => id);
    const gap = abroad
      ? 'The FAA publishes TFRs for the U.S. only. Airspace restrictions here were not checked.'
      : missing.length > 0
        ? `The details of TFR ${missing.slice(0, 5).join(', ')}${missing.length > 5 ? ' and others' : ''} could not be read, and may apply here.`
        : undefined;
    return {
      data: near.map(tfrToRecord),
      status: statusOf('tfr', mirror.status(), gap),
      notCovered,
      nearAbroad: nearAbroad(route, path),
    };
  };
}
