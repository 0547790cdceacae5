import { z } from 'zod';
import type { Quantity } from '../units';

/** These apply, labelled as defaults, until the pilot sets their own. */
export const DEFAULT_MINIMUMS: PersonalMinimums = {
  minCeilingFt: 3000,
  minVisibilitySm: 5,
  maxWindKt: 20,
  maxGustKt: 25,
  maxCrosswindKt: 10,
};

export const MINIMUM_RANGES = {
  minCeilingFt: { min: 0, max: 12000, quantity: 'height' },
  // Reports stop at 10 sm, so a higher minimum could never be checked.
  minVisibilitySm: { min: 0, max: 10, quantity: 'visibility' },
  maxWindKt: { min: 0, max: 100, quantity: 'wind' },
  maxGustKt: { min: 0, max: 100, quantity: 'wind' },
  maxCrosswindKt: { min: 0, max: 100, quantity: 'wind' },
  maxDensityAltitudeFt: { min: 0, max: 20000, quantity: 'height' },
  minRunwayFt: { min: 0, max: 20000, quantity: 'height' },
} satisfies Record<string, { min: number; max: number; quantity: Quantity }>;

const inRange = (name: keyof typeof MINIMUM_RANGES) =>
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
  `min${'CeilingFt' | 'VisibilitySm'}` | `max${'Wind' | 'Gust' | 'Crosswind'}Kt`;
