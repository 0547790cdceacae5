import { z } from 'zod';
import { formatNumber, fromBaseUnit, toBaseUnit, type Quantity, type Units } from '../units';

/** These apply, labelled as defaults, until the pilot sets their own. */
export const DEFAULT_MINIMUMS: PersonalMinimums = {
  minCeilingFt: 3000,
  minVisibilitySm: 5,
  maxWindKt: 20,
  maxGustKt: 25,
  maxCrosswindKt: 10,
};

interface Range {
  min: number;
  max: number;
  /** No pilot means a limit between 0 and this. It is a slip, such as "3.000" read as 3. */
  least?: number;
  /** Nor one above this, such as 100 for 10. Up to `max`, one that is stored still opens. */
  most?: number;
  quantity: Quantity;
}

export const MINIMUM_RANGES: Record<MinimumName, Range> = {
  minCeilingFt: { min: 0, least: 100, max: 12000, quantity: 'height' },
  // Reports stop at 10 sm, so a higher minimum could never be checked.
  minVisibilitySm: { min: 0, least: 0.1, max: 10, quantity: 'visibility' },
  maxWindKt: { min: 0, most: 60, max: 100, quantity: 'wind' },
  maxGustKt: { min: 0, most: 70, max: 100, quantity: 'wind' },
  maxCrosswindKt: { min: 0, most: 50, max: 100, quantity: 'wind' },
  maxDensityAltitudeFt: { min: 0, least: 100, max: 20000, quantity: 'height' },
  minRunwayFt: { min: 0, least: 100, max: 20000, quantity: 'length' },
};

const inRange = (name: MinimumName) =>
  z.number().min(MINIMUM_RANGES[name].min).max(MINIMUM_RANGES[name].max);

export const minimumsSchema = z.object({
  minCeilingFt: inRange('minCeilingFt'),
  minVisibilitySm: inRange('minVisibilitySm'),
  maxWindKt: inRange('maxWindKt'),
  maxGustKt: inRange('maxGustKt'),
  maxCrosswindKt: inRange('maxCrosswindKt'),
  maxDensityAltitudeFt: inRange('maxDensityAltitudeFt').optional(),
  minRunwayFt: inRange('minRunwayFt').optional(),
  /** The set is for instrument flight. */
  instrument: z.boolean().optional(),
  /** The aircraft is approved for flight in icing. */
  knownIce: z.boolean().optional(),
  /** What is left out is the same as by day. */
  night: z
    .object({ minCeilingFt: inRange('minCeilingFt'), minVisibilitySm: inRange('minVisibilitySm') })
    .partial()
    .optional(),
});

/** The pilot's limits, in base units. A value equal to its limit is no breach. */
export type PersonalMinimums = z.infer<typeof minimumsSchema>;

/** The five that every set has. */
export type BasicMinimum =
  'minCeilingFt' | 'minVisibilitySm' | 'maxWindKt' | 'maxGustKt' | 'maxCrosswindKt';
export type MinimumName = BasicMinimum | 'maxDensityAltitudeFt' | 'minRunwayFt';

/** The defaults, moved to the nearest round figure in the pilot's units: 900 m and 8 km. */
export function defaultMinimumsIn(units: Units): PersonalMinimums {
  const rounded = { ...DEFAULT_MINIMUMS };
  for (const name of Object.keys(DEFAULT_MINIMUMS) as BasicMinimum[]) {
    const { quantity } = MINIMUM_RANGES[name];
    const step = quantity === 'height' ? 100 : 1;
    const shown = fromBaseUnit(DEFAULT_MINIMUMS[name], units[quantity]);
    rounded[name] = toBaseUnit(Math.round(shown / step) * step, units[quantity]);
  }
  return rounded;
}

/** The limits that hold by day or at night. Night never eases one. */
export function minimumsAt(minimums: PersonalMinimums, isNight: boolean): PersonalMinimums {
  const { night, minCeilingFt, minVisibilitySm } = minimums;
  if (!isNight || !night) return minimums;
  return {
    ...minimums,
    minCeilingFt: Math.max(minCeilingFt, night.minCeilingFt ?? 0),
    minVisibilitySm: Math.max(minVisibilitySm, night.minVisibilitySm ?? 0),
  };
}

/** The limits that cannot have been meant, as phrases: "ceiling minimum of 3 ft". */
export function implausibleLimits(minimums: PersonalMinimums, units: Units): string[] {
  const limits = [
    ['ceiling minimum', 'minCeilingFt', minimums.minCeilingFt],
    ['visibility minimum', 'minVisibilitySm', minimums.minVisibilitySm],
    ['wind limit', 'maxWindKt', minimums.maxWindKt],
    ['gust limit', 'maxGustKt', minimums.maxGustKt],
    ['crosswind limit', 'maxCrosswindKt', minimums.maxCrosswindKt],
    ['night ceiling minimum', 'minCeilingFt', minimums.night?.minCeilingFt],
    ['night visibility minimum', 'minVisibilitySm', minimums.night?.minVisibilitySm],
    ['runway minimum', 'minRunwayFt', minimums.minRunwayFt],
  ] as const;
  return limits.flatMap(([label, name, value]) => {
    const { least = 0, most = Infinity, quantity } = MINIMUM_RANGES[name];
    if (!value || (value >= least && value <= most)) return [];
    const unit = units[quantity];
    return `${label} of ${formatNumber(fromBaseUnit(value, unit), value < least ? 3 : 0)} ${unit}`;
  });
}
