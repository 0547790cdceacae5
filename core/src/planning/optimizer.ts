import type { Reason } from '../verdict';
import { planFlight, type RouteFlight } from './flight';
import type { TimeAndFuel } from './navLog';
import { ALTITUDE_RULES, ROUTE_RULES } from './rules';
import { isReached, oxygenText } from './rules/climb';
import { isUnplaced } from './rules/tfrs';
import { routeSituation } from './situation';
import { reasonsAt } from './visits';

const ALTITUDES_FT = [3000, 5000, 7000, 9000, 11_000, 13_000, 15_000, 17_000];
const CLASS_A_FT = 18_000;
/** 14 CFR 91.159, by magnetic course: the VFR altitudes near an odd thousand, nearest first. */
const VFR_STEPS_FT = { east: [500], west: [-500, 1500] };

type Direction = keyof typeof VFR_STEPS_FT;

export interface AltitudeOption {
  altitudeFt: number;
  /** 1 is the quickest. Absent when skipped. */
  rank?: number;
  total?: TimeAndFuel;
  /** Every reason to skip it. */
  skipped: string[];
  oxygen?: string;
  /** A cruising altitude that can be flown, for each direction that the route takes. */
  vfr: { altitudeFt: number; only?: Direction }[];
}

export interface AltitudeComparison {
  /** Ranked ones first, then the skipped ones from the lowest. */
  options: AltitudeOption[];
  bestFt?: number;
  /** Why no best altitude is named. */
  caveats: string[];
}

function noGoReasons(planned: RouteFlight): Reason[] {
  const flight = routeSituation(planned);
  const atAirports = flight.visits
    .filter(({ behind }) => !behind)
    .flatMap((visit) =>
      reasonsAt(visit).map((reason) => ({ ...reason, key: `${visit.atNm} ${reason.key}` }))
    );
  const all = [...ROUTE_RULES.flatMap((rule) => rule(flight)), ...atAirports];
  return all.filter(({ level }) => level === 'NO_GO');
}

/**
 * For each of the quickest flights, what makes it NO-GO that another of them avoids, such as a SIGMET's
 * layer or an earlier arrival. Judging is costly, so it stops at the first that has nothing: the best.
 */
function avoidableNoGos(quickestFirst: RouteFlight[]): Map<number, string[]> {
  const judged: Reason[][] = [];
  const reasonsOf = (index: number) => (judged[index] ??= noGoReasons(quickestFirst[index]!));
  const isAvoided = ({ key }: Reason) =>
    quickestFirst.some((_, index) => reasonsOf(index).every((other) => other.key !== key));
  const found = new Map<number, string[]>();
  for (const [index, { altitudeFt }] of quickestFirst.entries()) {
    const avoided = reasonsOf(index).filter(isAvoided);
    if (avoided.length === 0) break;
    found.set(
      altitudeFt,
      avoided.map(({ text }) => `NO-GO: ${text.replace(/\.$/, '')}`)
    );
  }
  return found;
}

const noneLeftText = ({ snapshot }: RouteFlight, flights: RouteFlight[]): string =>
  'No altitude in the table is left: each is skipped for the reason shown.' +
  (snapshot.aircraft.climbFpm === undefined && !flights.every(isReached)
    ? ' If the aircraft climbs faster, enter its rate of climb.'
    : '');

export function compareAltitudes(planned: RouteFlight): AltitudeComparison {
  const { snapshot, request, course } = planned;
  const tryAt = (altitudeFt: number) => {
    const flight = planFlight(snapshot, request, altitudeFt, course);
    return { flight, skipped: [...new Set(ALTITUDE_RULES.flatMap((rule) => rule(flight)))] };
  };
  const directions = new Set(
    course.legs.map(({ magneticCourseDeg }): Direction =>
      magneticCourseDeg < 180 ? 'east' : 'west'
    )
  );
  const vfrBeside = (rowFt: number, isRanked: boolean) =>
    [...directions].flatMap((direction) => {
      // Beside a skipped row, the farther one would only repeat the next row's.
      const altitudeFt = VFR_STEPS_FT[direction]
        .slice(0, isRanked ? undefined : 1)
        .map((step) => rowFt + step)
        .find((ft) => ft < CLASS_A_FT && tryAt(ft).skipped.length === 0);
      return altitudeFt ? { altitudeFt, only: directions.size > 1 ? direction : undefined } : [];
    });

  const rows = ALTITUDES_FT.map(tryAt);
  // One airspeed and one burn: the quickest also uses the least fuel.
  const flyable = rows
    .flatMap(({ flight, skipped }) => (skipped.length === 0 ? flight : []))
    .sort((a, b) => a.log.total!.hours - b.log.total!.hours);
  const noGos = avoidableNoGos(flyable);
  const ranked = flyable.filter(({ altitudeFt }) => !noGos.has(altitudeFt));
  const options = rows
    .map(({ flight, skipped }): AltitudeOption => {
      const { altitudeFt, log } = flight;
      const rank = ranked.indexOf(flight) + 1;
      return {
        altitudeFt,
        ...(rank > 0 && { rank, total: log.total }),
        skipped: noGos.get(altitudeFt) ?? skipped,
        oxygen: oxygenText(altitudeFt),
        vfr: noGos.has(altitudeFt) ? [] : vfrBeside(altitudeFt, rank > 0),
      };
    })
    .sort((a, b) => (a.rank ?? rows.length) - (b.rank ?? rows.length));

  const tfrsKnown =
    snapshot.tfr.status.ok &&
    snapshot.stadium?.status.ok !== false &&
    !course.tfrs.some((tfr) => isUnplaced(tfr, planned));
  const caveats = [
    !course.profile.complete &&
      'Terrain clearance cannot be checked, so no best altitude is named.',
    !tfrsKnown && 'TFRs cannot all be checked, so no best altitude is named.',
    snapshot.airspace?.status.ok === false &&
      'Special-use airspace cannot be checked, so no best altitude is named.',
    ranked.length === 0 &&
      noneLeftText(
        planned,
        rows.map(({ flight }) => flight)
      ),
  ].filter((caveat) => caveat !== false);
  return { options, bestFt: caveats.length === 0 ? ranked[0]?.altitudeFt : undefined, caveats };
}
