import { formatHeight, type Units } from '../units';
import { blocks, type Crossing } from './crossings';
import type { NavLog, TimeAndFuel } from './navLog';
import { CLEARANCE_FT, type TerrainProfile } from './profile';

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

interface Surroundings {
  profile: TerrainProfile;
  crossings: Crossing[];
  /** Every TFR near the route is known and drawn. */
  tfrsKnown: boolean;
}

function reasonsToSkip(altitudeFt: number, log: NavLog, around: Surroundings, units: Units) {
  const reasons = new Set<string>();
  const { peak } = around.profile;
  if (peak && altitudeFt < peak.ft + CLEARANCE_FT) {
    const [clearance, lowest] = [CLEARANCE_FT, peak.ft + CLEARANCE_FT].map((ft) =>
      formatHeight(ft, units)
    );
    reasons.add(`Below terrain plus ${clearance} (${lowest})`);
  }
  for (const crossing of around.crossings.filter((one) => blocks(one, altitudeFt, log))) {
    reasons.add(`${crossing.groundUnknown ? 'May be inside' : 'Inside'} TFR ${crossing.tfr.id}`);
  }
  for (const { problem } of log.legs) {
    if (problem) reasons.add(problem === 'no-wind' ? 'No wind forecast' : 'Wind too strong to fly');
  }
  return [...reasons];
}

export function compareAltitudes(
  flyAt: (altitudeFt: number) => NavLog,
  around: Surroundings,
  units: Units
): AltitudeComparison {
  const tried = ALTITUDES_FT.map((altitudeFt) => {
    const log = flyAt(altitudeFt);
    const skipped = reasonsToSkip(altitudeFt, log, around, units);
    return { altitudeFt, total: skipped.length > 0 ? undefined : log.total, skipped };
  });
  // One airspeed and one burn: the quickest also uses the least fuel.
  const ranked = tried
    .flatMap(({ total, ...option }) => (total ? { ...option, total } : []))
    .sort((a, b) => a.total.hours - b.total.hours)
    .map((option, index) => ({ ...option, rank: index + 1 }));

  const caveats = [
    !around.profile.complete &&
      'Terrain clearance cannot be checked, so no best altitude is named.',
    !around.tfrsKnown && 'TFRs cannot all be checked, so no best altitude is named.',
    ranked.length === 0 && 'None of these altitudes can be ranked.',
  ].filter((caveat) => caveat !== false);
  return {
    options: [...ranked, ...tried.filter(({ total }) => !total)],
    bestFt: caveats.length === 0 ? ranked[0]?.altitudeFt : undefined,
    caveats,
  };
}
