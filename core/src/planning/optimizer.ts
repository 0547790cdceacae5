import type { Reason } from '../verdict';
import { planFlight, type RouteFlight } from './flight';
import type { TimeAndFuel } from './navLog';
import { ALTITUDE_RULES, routeReasons } from './rules';
import { hoursWithClimbs, isReached, oxygenText } from './rules/climb';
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

function noGoReasons(planned: RouteFlight): Reason[] {
  const flight = routeSituation(planned);
  const atAirports = flight.visits
    .filter(({ behind }) => !behind)
    .flatMap((visit) =>
      reasonsAt(visit).map((reason) => ({ ...reason, key: `${visit.atNm} ${reason.key}` }))
    );
  return [...routeReasons(flight), ...atAirports].filter(({ level }) => level === 'NO_GO');
}

/**
 * The best flight, and for each that would beat it, what makes that one NO-GO and another avoids, such as
 * a SIGMET's layer or an earlier arrival. Judging is costly, so the slower ones are left alone.
 */
function chooseBest(flights: RouteFlight[]) {
  const judged: Reason[][] = [];
  const reasonsOf = (one: RouteFlight) => (judged[flights.indexOf(one)] ??= noGoReasons(one));
  const avoidable = (one: RouteFlight) =>
    reasonsOf(one)
      .filter(({ key }) =>
        flights.some((other) => reasonsOf(other).every((its) => its.key !== key))
      )
      .map(({ text }) => `NO-GO: ${text.replace(/\.$/, '')}`);
  const byClimb = [...flights].sort((a, b) => hoursWithClimbs(a) - hoursWithClimbs(b));
  const best = byClimb.find((one) => avoidable(one).length === 0);
  const beatsBest = (one: RouteFlight) =>
    !best || [flights, byClimb].some((order) => order.indexOf(one) < order.indexOf(best));
  const noGos = flights.filter(beatsBest).map((one) => [one.altitudeFt, avoidable(one)] as const);
  return { best, noGos: new Map(noGos.filter(([, texts]) => texts.length > 0)) };
}

/** The ranked altitudes, then the skipped ones from the lowest. `caveats` say why no best is named. */
export function compareAltitudes(planned: RouteFlight) {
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
  const { best, noGos } = chooseBest(flyable);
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
  const climbHint =
    snapshot.aircraft.climbFpm === undefined && !rows.every(({ flight }) => isReached(flight))
      ? ' If the aircraft climbs faster, enter its rate of climb.'
      : '';
  const caveats = [
    !course.profile.complete &&
      'Terrain clearance cannot be checked, so no best altitude is named.',
    !tfrsKnown && 'TFRs cannot all be checked, so no best altitude is named.',
    snapshot.airspace?.status.ok === false &&
      'Special-use airspace cannot be checked, so no best altitude is named.',
    ranked.length === 0 &&
      `No altitude in the table is left: each is skipped for the reason shown.${climbHint}`,
  ].filter((caveat) => caveat !== false);
  return { options, bestFt: caveats.length === 0 ? best?.altitudeFt : undefined, caveats };
}
