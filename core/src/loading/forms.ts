import { z } from 'zod';
import { typedNumber, typedText } from '../typed';
import { envelopeProblem } from './envelope';
import type { Aircraft, EnvelopePoint, Load } from './types';

export const MAX_STATIONS = 30;
export const MAX_CORNERS = 30;
const MAX_WEIGHT_LB = 1_000_000;

const weight = typedNumber({ min: 1, max: MAX_WEIGHT_LB });
const arm = typedNumber({ min: -2000, max: 2000 });

export const tailNumber = typedText(20, 'Enter the tail number.').toUpperCase();

const station = z
  .object({
    id: z.string(),
    name: typedText(40, 'Name the station.'),
    armIn: arm,
    maxLb: typedNumber({ min: 0, max: MAX_WEIGHT_LB, ifEmpty: Infinity }),
  })
  .transform(({ maxLb, ...rest }) => (maxLb === Infinity ? rest : { ...rest, maxLb }));

const corner = z
  .object({ armIn: arm, weightLb: weight })
  .transform(({ armIn, weightLb }): EnvelopePoint => [armIn, weightLb]);

export const aircraftForm = z
  .object({
    tail: tailNumber,
    emptyWeightLb: weight,
    emptyArmIn: arm,
    maxGrossLb: weight,
    fuelArmIn: arm,
    fuelCapacityGal: typedNumber({ min: 0, max: 100_000 }),
    fuelBurnGph: typedNumber({ min: 0, max: 5000 }),
    tasKt: typedNumber({ min: 20, max: 700, whole: true }),
    stations: z.array(station).max(MAX_STATIONS),
    envelope: z.array(corner).max(MAX_CORNERS),
  })
  .superRefine(({ emptyWeightLb, maxGrossLb, envelope }, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (maxGrossLb <= emptyWeightLb) refuse('maxGrossLb', 'Must be more than the empty weight.');
    const problem = envelopeProblem(envelope);
    if (problem) refuse('envelope', problem);
  });

export type AircraftFields = z.input<typeof aircraftForm>;

const asText = (value: number | undefined) => (value === undefined ? '' : String(value));

/** What the form starts with. Without an aircraft: blanks, and the four corners of a box. */
export const aircraftFields = (aircraft?: Aircraft): AircraftFields => ({
  tail: aircraft?.tail ?? '',
  emptyWeightLb: asText(aircraft?.emptyWeightLb),
  emptyArmIn: asText(aircraft?.emptyArmIn),
  maxGrossLb: asText(aircraft?.maxGrossLb),
  fuelArmIn: asText(aircraft?.fuelArmIn),
  fuelCapacityGal: asText(aircraft?.fuelCapacityGal),
  fuelBurnGph: asText(aircraft?.fuelBurnGph),
  tasKt: asText(aircraft?.tasKt),
  stations: (aircraft?.stations ?? []).map(({ id, name, armIn, maxLb }) => ({
    id,
    name,
    armIn: asText(armIn),
    maxLb: asText(maxLb),
  })),
  envelope: (aircraft?.envelope ?? [[], [], [], []]).map(([armIn, weightLb]) => ({
    armIn: asText(armIn),
    weightLb: asText(weightLb),
  })),
});

const amountUpTo = (max: number) => typedNumber({ min: 0, max, ifEmpty: 0 });

export const loadForm = ({ stations, fuelCapacityGal }: Aircraft) =>
  z.object({
    weights: z.object(
      Object.fromEntries(stations.map(({ id, maxLb }) => [id, amountUpTo(maxLb ?? MAX_WEIGHT_LB)]))
    ),
    fuelGal: amountUpTo(fuelCapacityGal),
  });

export type LoadFields = z.input<ReturnType<typeof loadForm>>;

export const loadFields = ({ stations }: Aircraft, load?: Load): LoadFields => ({
  weights: Object.fromEntries(
    stations.map(({ id }) => [id, asText(load?.weights[id] || undefined)])
  ),
  fuelGal: asText(load?.fuelGal || undefined),
});
