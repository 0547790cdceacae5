import { z } from 'zod';
import { UNIT_CHOICES } from '../units';

export const ARM_UNITS = ['in', 'm', 'mm'] as const;
export const FUEL_TYPES = ['avgas', 'jetA'] as const;

/** The weights and arms are all there or, for an aircraft that only plans routes, all left out. */
export const aircraftSchema = z.object({
  id: z.string(),
  tail: z.string(),
  emptyWeightLb: z.number().optional(),
  emptyArmIn: z.number().optional(),
  maxGrossLb: z.number().optional(),
  fuelArmIn: z.number().optional(),
  /** The handbook's unit, for typing and showing arms. Inches if left out. */
  armUnit: z.enum(ARM_UNITS).optional(),
  /** Avgas if left out. */
  fuelType: z.enum(FUEL_TYPES).optional(),
  fuelCapacityGal: z.number(),
  fuelBurnGph: z.number(),
  tasKt: z.number(),
  serviceCeilingFt: z.number().optional(),
  climbFpm: z.number().optional(),
  /** Loadings refer to a station by its id, so that renaming it keeps its weight. */
  stations: z.array(
    z.object({ id: z.string(), name: z.string(), armIn: z.number(), maxLb: z.number().optional() })
  ),
  /** What several stations may hold together, such as two baggage areas. */
  sharedLimits: z
    .array(z.object({ stationIds: z.array(z.string()), maxLb: z.number() }))
    .optional(),
  /** The corners as arm and weight, in order around the edge. */
  envelope: z.array(z.tuple([z.number(), z.number()])),
});

export const scenarioSchema = z.object({
  id: z.string(),
  aircraftId: z.string(),
  name: z.string(),
  /** Pounds by station id. A station that is left out is empty. */
  weights: z.record(z.string(), z.number()),
  fuelGal: z.number(),
  /** To be burned before landing. */
  burnGal: z.number().optional(),
  /** What is typed, while a field is wrong. The figures above are then out of date. */
  unfinished: z
    .object({
      weights: z.record(z.string(), z.string()),
      fuelGal: z.string(),
      burnGal: z.string().optional(),
    })
    .optional(),
  /** The units that it was typed in, if not pounds and gallons. */
  unfinishedIn: z
    .object({ weight: z.enum(UNIT_CHOICES.weight), fuel: z.enum(UNIT_CHOICES.fuel) })
    .optional(),
});

export type Aircraft = z.infer<typeof aircraftSchema>;
export type WeighedAircraft = Aircraft &
  Record<'emptyWeightLb' | 'emptyArmIn' | 'maxGrossLb' | 'fuelArmIn', number>;
export type ArmUnit = (typeof ARM_UNITS)[number];
export type EnvelopePoint = Aircraft['envelope'][number];
export type LoadingScenario = z.infer<typeof scenarioSchema>;
export type Load = Pick<LoadingScenario, 'weights' | 'fuelGal' | 'burnGal'>;
/** A load as it is typed. */
export type LoadFields = NonNullable<LoadingScenario['unfinished']>;

export const isWeighed = (aircraft: Aircraft): aircraft is WeighedAircraft =>
  aircraft.emptyWeightLb !== undefined;
