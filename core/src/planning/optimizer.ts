import { planFlight, type RouteFlight } from './flight';
import type { TimeAndFuel } from './navLog';
import { ALTITUDE_RULES } from './rules';
import { isUnplaced } from './rules/tfrs';

const ALTITUDES_FT = [3000, 5000, 7000, 9000, 11_000, 13_000, 15_000, 17_000];

interface AltitudeOption {
  altitudeFt: number;
  /** 1 is the quickest. Absent when skipped. */
  rank?: number;
  total?: TimeAndFuel;
  /** Every reason to skip it. */
  skipped: string[];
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
  const tried = ALTITUDES_FT.map((altitudeFt) => {
    const flight = planFlight(snapshot, request, altitudeFt);
    const skipped = [...new Set(ALTITUDE_RULES.flatMap((rule) => rule(flight)))];
    return { altitudeFt, total: skipped.length > 0 ? undefined : flight.log.total, skipped };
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
