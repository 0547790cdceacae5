import {
  bearsUntil,
  directionText,
  driftNm,
  FREEZING_LINE_NM,
  hazardText,
  isConvective,
  isLowLevel,
  LOW_LEVEL_FT,
  movementText,
  NEAR_STORM_NM,
  reaches,
  type Advisory,
  type NamedHazard,
} from '../../advisories';
import { destination, passesWithin, proximityTo, stretchesInside, type Stretch } from '../../geo';
import { nightSpans } from '../../sun';
import { spansOverlap } from '../../time';
import { formatDistance, formatHeight } from '../../units';
import { timeText } from '../citing';
import { byLevel } from '../levels';
import type { Level } from '../types';
import { minimumsAt } from '../minimums';
import { startOf, type Encounter, type Passing, type Way } from './way';

/** An IFR G-AIRMET means a ceiling or a visibility below these. */
const IFR = { ceilingFt: 1000, visibilitySm: 3 };

const PRODUCTS = { sigmet: 'SIGMET', cwa: 'Center advisory', gairmet: 'AIRMET' };

function stretchesWithin({ shapes, reachNm }: Advisory, way: Way, marginNm = 0): Stretch[] {
  const nm = reachNm + marginNm;
  if (nm > 0) {
    const near = shapes.filter((shape) => way.legs.some((leg) => passesWithin(shape, leg, nm)));
    return way.steps.filter((step) => near.some((shape) => passesWithin(shape, step, nm)));
  }
  return way.legs.flatMap((leg) =>
    shapes
      .flatMap((shape) => stretchesInside(shape, leg))
      .map(({ fromNm, toNm }) => ({ fromNm: leg.startNm + fromNm, toNm: leg.startNm + toNm }))
  );
}

/** The steps that a storm area, at its stated movement, has reached by the time of passing. */
function stretchesInPath(advisory: Advisory, way: Way): Stretch[] {
  const { shapes, reachNm, movement } = advisory;
  const towardDeg = movement?.towardDeg;
  if (towardDeg === undefined) return [];
  return way.steps.filter((step) => {
    const nm = driftNm(advisory, way.over(step)?.to ?? 0);
    const upwind = { from: step.from, to: destination(step.from, towardDeg + 180, nm) };
    return shapes.some((shape) => passesWithin(shape, upwind, reachNm));
  });
}

function reachesFlight(named: NamedHazard, { lowestFt, highestFt, groundFt }: Passing): boolean {
  const { hazard, baseFt, fromFreezingLevel } = named;
  if (isConvective(hazard) || hazard === 'ifr' || hazard === 'mountains') return true;
  if (isLowLevel(hazard)) return lowestFt - groundFt <= Math.max(LOW_LEVEL_FT, named.topFt ?? 0);
  // An area with no base lies on the ground, whatever the top that it gives.
  const onGround = !baseFt && !fromFreezingLevel && lowestFt <= groundFt;
  return onGround || reaches(named, lowestFt, highestFt, groundFt);
}

function gairmetWarns({ hazard, body }: Advisory, passing: Passing, way: Way): boolean {
  const atNight = !!way.minimums.night && nightSpans(way.legs[0]!.from, passing).length > 0;
  const { minCeilingFt, minVisibilitySm, instrument } = minimumsAt(way.minimums, atNight);
  switch (hazard) {
    case 'icing':
      return instrument === true || way.mayBeInCloud();
    case 'ifr': {
      const [ceiling, visibility] = [/\bCIG\b/.test(body), /\bVIS\b/.test(body)];
      return (
        ((ceiling || !visibility) && minCeilingFt >= IFR.ceilingFt) ||
        ((visibility || !ceiling) && minVisibilitySm >= IFR.visibilitySm)
      );
    }
    case 'mountains':
      return way.isRoute;
    default:
      return hazard !== 'freezingLevel';
  }
}

function levelInside(advisory: Advisory, named: NamedHazard, passing: Passing, way: Way): Level {
  const { kind, valid, holdsUntil = valid.to } = advisory;
  if (!reachesFlight(named, passing) || passing.from >= bearsUntil(advisory)) return 'NOTE';
  if (kind === 'gairmet') return gairmetWarns(advisory, passing, way) ? 'CAUTION' : 'NOTE';
  const inForce = passing.from < holdsUntil && (way.isRoute || valid.from <= passing.from);
  return inForce && (kind === 'sigmet' || isConvective(named.hazard)) ? 'NO_GO' : 'CAUTION';
}

function timingText(advisory: Advisory, passing: Passing, way: Way): string {
  const { kind, valid, holdsUntil = valid.to } = advisory;
  const clock = way.clockAt?.(passing.fromNm) ?? way;
  if (holdsUntil < valid.to) return `no longer listed since ${timeText(holdsUntil, clock)}`;
  if (valid.from > passing.from) return `from ${timeText(valid.from, clock)}`;
  if (kind === 'gairmet') return '';
  const until = `until ${timeText(valid.to, clock)}`;
  return valid.to > passing.from ? until : `${until}, and it may be renewed`;
}

/** "6.2 nm west" of an airport. */
function offsetText({ shapes }: Advisory, way: Way): string {
  const [nearest] = shapes
    .map((shape) => proximityTo(shape, startOf(way)))
    .sort((a, b) => a.distanceNm - b.distanceNm);
  return `${formatDistance(nearest!.distanceNm)} ${directionText(nearest!.bearingDeg)}`;
}

/** How one hazard of an area bears on a flight. Undefined when it is elsewhere, or at another time. */
export function areaEncounter(
  advisory: Advisory,
  named: NamedHazard,
  way: Way
): Encounter | undefined {
  const { kind, valid, movement, shapes } = advisory;
  const { hazard } = named;
  const { isRoute, wording } = way;
  const whole = way.over({ fromNm: 0, toNm: way.steps.at(-1)!.toNm });
  const bears = { from: valid.from, to: bearsUntil(advisory) };
  if (!whole || !spansOverlap(bears, whole)) return undefined;

  const passings = (stretches: Stretch[]) =>
    stretches.flatMap((stretch) => way.over(stretch) ?? []);
  const timely = (stretches: Stretch[]) =>
    passings(stretches).filter((passing) => spansOverlap(bears, passing));
  const along = ({ fromNm }: Passing) =>
    fromNm < 1 ? 'from departure' : `${formatDistance(fromNm)} from departure`;
  const title = `${PRODUCTS[kind]} for ${hazardText(named, wording.units)}`;
  const found = (
    level: Level | undefined,
    at: Passing,
    where: string,
    stretches: Stretch[] = []
  ) => ({
    report: advisory,
    level,
    subject: hazard,
    text: `${[`${title} ${where}`, timingText(advisory, at, way)].filter(Boolean).join(', ')}.`,
    from: valid.from > at.from ? valid.from : undefined,
    stretches,
  });

  if (hazard === 'freezingLevel' && advisory.reachNm > 0) return freezingLine(advisory, way, whole);
  if (shapes.length === 0) {
    const level = levelInside(advisory, named, whole, way) === 'NOTE' ? undefined : 'INCOMPLETE';
    return { ...found(level, whole, 'with no outline, which may be here'), subject: 'undrawn' };
  }

  const inside = stretchesWithin(advisory, way);
  // Storms are worth a note even where the flight gets there after their advisory has ended.
  const met = isConvective(hazard)
    ? passings(inside).filter(({ to }) => to > valid.from)
    : timely(inside);
  const [gravest] = met
    .map((passing) => ({ passing, level: levelInside(advisory, named, passing, way) }))
    .sort(byLevel);
  const within =
    gravest &&
    found(
      gravest.level,
      gravest.passing,
      isRoute ? `on the route, ${along(gravest.passing)}` : 'over the airport',
      met
    );
  if (!isConvective(hazard) || (within && within.level !== 'NOTE')) return within;

  const [near] = timely(stretchesWithin(advisory, way, NEAR_STORM_NM));
  if (near) {
    const beside = `within ${NEAR_STORM_NM} nm of the route, ${along(near)}`;
    return found('CAUTION', near, isRoute ? beside : offsetText(advisory, way));
  }
  const [ahead] = timely(stretchesInPath(advisory, way));
  const moving = movement ? `, ${movementText(movement, wording.units)}` : '';
  if (ahead) {
    const where = isRoute
      ? `moving toward the route, ${along(ahead)}`
      : `${offsetText(advisory, way)}${moving} toward the airport`;
    return found('CAUTION', ahead, where);
  }
  return (
    within ??
    found(undefined, whole, (isRoute ? 'off the route' : offsetText(advisory, way)) + moving)
  );
}

/** The level is told as the line that it is drawn on, since nothing is forecast between two lines. */
function freezingLine(advisory: Advisory, way: Way, whole: Passing): Encounter | undefined {
  const { topFt, shapes, valid } = advisory;
  const isNear = shapes.some((shape) =>
    way.legs.some((leg) => passesWithin(shape, leg, FREEZING_LINE_NM))
  );
  if (topFt === undefined || !isNear || valid.from > whole.from) return undefined;
  const level = topFt === 0 ? 'the surface' : `${formatHeight(topFt, way.wording.units)} MSL`;
  const where = way.isRoute ? 'near the route' : offsetText(advisory, way);
  const text = `Freezing level forecast at ${level} along a line ${where}.`;
  return { report: advisory, level: 'NOTE', subject: 'freezingLevel', text, stretches: [] };
}
