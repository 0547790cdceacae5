import { planFlight, type RouteFlight } from './flight';
import type { TimeAndFuel } from './navLog';
import { ALTITUDE_RULES } from './rules';
import { oxygenText } from './rules/climb';
import { isUnplaced } from './rules/tfrs';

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

export function compareAltitudes(planned: RouteFlight): AltitudeComparison {
  const { snapshot, request, course } = planned;
  const tryAt = (altitudeFt: number) => {
    const flight = planFlight(snapshot, request, altitudeFt);
    const skipped = [...new Set(ALTITUDE_RULES.flatMap((rule) => rule(flight)))];
    return { total: skipped.length > 0 ? undefined : flight.log.total, skipped };
  };
  const directions = new Set(
    course.legs.map(({ magneticCourseDeg }): Direction =>
      magneticCourseDeg < 180 ? 'east' : 'west'
    )
  );
  const tried = ALTITUDES_FT.map((rowFt) => {
    const row = tryAt(rowFt);
    const vfr = [...directions].flatMap((direction) => {
      // Beside a skipped row, the farther one would only repeat the next row's.
      const altitudeFt = VFR_STEPS_FT[direction]
        .slice(0, row.total ? undefined : 1)
        .map((step) => rowFt + step)
        .find((ft) => ft < CLASS_A_FT && tryAt(ft).total);
      return altitudeFt ? { altitudeFt, only: directions.size > 1 ? direction : undefined } : [];
    });
    return { altitudeFt: rowFt, ...row, oxygen: oxygenText(rowFt), vfr };
  });
  // One airspeed and one burn: the quickest also uses the least fuel.
  const ranked = tried
    .flatMap(({ total, ...option }) => (total ? { ...option, total } : []))
    .sort((a, b) => a.total.hours - b.total.hours)
    .map((option, index) => ({ ...option, rank: index + 1 }));

  const tfrsKnown = snapshot.tfr.status.ok && !course.tfrs.some((tfr) => isUnplaced(tfr, planned));
  const caveats = [
    !course.profile.complete &&
      'Terrain clearance cannot be checked, so no best altitude is named.',
    !tfrsKnown && 'TFRs cannot all be checked, so no best altitude is named.',
    snapshot.airspace?.status.ok === false &&
      'Special-use airspace cannot be checked, so no best altitude is named.',
    ranked.length === 0 && 'None of these altitudes can be ranked.',
  ].filter((caveat) => caveat !== false);
  return {
    options: [...ranked, ...tried.filter(({ total }) => !total)],
    bestFt: caveats.length === 0 ? ranked[0]?.altitudeFt : undefined,
    caveats,
  };
}
