import type { TerrainReply } from '../api';
import type { Stretch } from '../geo';
import type { RouteLeg } from './legs';

/** Either side of the course, as for IFR minimum altitudes (14 CFR 91.177). */
export const CORRIDOR_NM = 4;
export const CLEARANCE_FT = 1000;

export interface Ground {
  lowestFt: number;
  highestFt: number;
}

/** `ground` is absent where there is no data. */
interface ProfileStep extends Stretch {
  ground?: Ground;
}

export interface TerrainProfile {
  steps: ProfileStep[];
  /** The highest ground known. */
  peak?: { ft: number; atNm: number };
  /** There is data for the whole route. */
  complete: boolean;
}

export function readProfile(legs: RouteLeg[], terrain: TerrainReply['data']): TerrainProfile {
  const steps = legs.flatMap((leg, index) => {
    const samples = terrain[index]?.length ? terrain[index] : [null];
    const stepNm = leg.distanceNm / samples.length;
    return samples.map((sample, step): ProfileStep => ({
      fromNm: leg.startNm + step * stepNm,
      toNm: leg.startNm + (step + 1) * stepNm,
      ground: sample ? { lowestFt: sample[0], highestFt: sample[1] } : undefined,
    }));
  });
  return profileOf(steps);
}

/** The part that is beyond a distance from the departure. */
export const profileFrom = (profile: TerrainProfile, nm: number): TerrainProfile =>
  nm > 0 ? profileOf(profile.steps.filter(({ toNm }) => toNm >= nm)) : profile;

function profileOf(steps: ProfileStep[]): TerrainProfile {
  let peak: TerrainProfile['peak'];
  for (const { ground, fromNm, toNm } of steps) {
    if (ground && (!peak || ground.highestFt > peak.ft)) {
      peak = { ft: ground.highestFt, atNm: (fromNm + toNm) / 2 };
    }
  }
  return { steps, peak, complete: steps.every((step) => step.ground) };
}

/** Undefined when any of it is unknown. */
export function groundUnder({ steps }: TerrainProfile, stretch: Stretch): Ground | undefined {
  const under = steps.filter((step) => step.fromNm <= stretch.toNm && stretch.fromNm <= step.toNm);
  const known = under.flatMap((step) => step.ground ?? []);
  if (known.length === 0 || known.length < under.length) return undefined;
  return {
    lowestFt: Math.min(...known.map((ground) => ground.lowestFt)),
    highestFt: Math.max(...known.map((ground) => ground.highestFt)),
  };
}
