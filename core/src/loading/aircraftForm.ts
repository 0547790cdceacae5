import { z } from 'zod';
import { chosenForm, numberText, parseNumber, textField } from '../input';
import { BASE_UNITS, type Units } from '../units';
import { envelopeProblem } from './envelope';
import { figureIn, inUnit, measureIn, textIn } from './measures';
import { ARM_UNITS, FUEL_TYPES, type Aircraft, type ArmUnit, type EnvelopePoint } from './types';

export const MAX_STATIONS = 30;
export const MAX_CORNERS = 30;
export const MAX_SHARED_LIMITS = 10;
export const MAX_WEIGHT_LB = 1_000_000;
const MAX_ARM_IN = 2000;

/** For a figure that is at least 1, and may be left out. */
const unlessEmpty = (value: number) => value || undefined;

/** All that a route needs. */
function performanceForm(units: Units, stored?: Aircraft) {
  const fuel = (max: number, value?: number) => measureIn(units.fuel, { min: 0, max }, [value]);
  return z.object({
    tail: textField(20, 'Enter the tail number.').toUpperCase(),
    tasKt: figureIn('kt', { min: 20, max: 700, whole: true }),
    fuelBurnGph: fuel(5000, stored?.fuelBurnGph),
    fuelCapacityGal: fuel(100_000, stored?.fuelCapacityGal),
    serviceCeilingFt: figureIn('ft', { min: 1000, max: 60_000, ifEmpty: 0 }).transform(unlessEmpty),
    climbFpm: figureIn('ft/min', { min: 100, max: 10_000, ifEmpty: 0 }).transform(unlessEmpty),
    fuelType: z.enum(FUEL_TYPES).optional(),
    armUnit: z.enum(ARM_UNITS).optional(),
  });
}

function wholeForm(units: Units, armUnit: ArmUnit, stored?: Aircraft) {
  const { stations = [], sharedLimits = [], envelope = [] } = stored ?? {};
  const known = [stored?.emptyWeightLb, stored?.maxGrossLb]
    .concat([...stations, ...sharedLimits].map(({ maxLb }) => maxLb))
    .concat(envelope.map(([, weightLb]) => weightLb));
  const knownArms = [stored?.emptyArmIn, stored?.fuelArmIn]
    .concat(stations.map(({ armIn }) => armIn))
    .concat(envelope.map(([armIn]) => armIn));
  const weight = measureIn(units.weight, { min: 1, max: MAX_WEIGHT_LB }, known);
  const arm = measureIn(armUnit, { min: -inUnit(armUnit, MAX_ARM_IN), max: MAX_ARM_IN }, knownArms);
  const station = z
    .object({
      id: z.string(),
      name: textField(40, 'Name the station.'),
      armIn: arm,
      maxLb: measureIn(units.weight, { min: 0, max: MAX_WEIGHT_LB, ifEmpty: Infinity }, known),
    })
    .transform(({ maxLb, ...rest }) => (maxLb === Infinity ? rest : { ...rest, maxLb }));
  const corner = z
    .object({ armIn: arm, weightLb: weight })
    .transform(({ armIn, weightLb }): EnvelopePoint => [armIn, weightLb]);

  return performanceForm(units, stored)
    .extend({
      emptyWeightLb: weight,
      emptyArmIn: arm,
      maxGrossLb: weight,
      fuelArmIn: arm,
      stations: z.array(station).max(MAX_STATIONS),
      sharedLimits: z
        .array(z.object({ stationIds: z.array(z.string()), maxLb: weight }))
        .max(MAX_SHARED_LIMITS)
        .transform((limits) => (limits.length > 0 ? limits : undefined)),
      envelope: z.array(corner).max(MAX_CORNERS),
    })
    .superRefine(
      ({ emptyWeightLb, maxGrossLb, envelope, stations, sharedLimits = [] }, context) => {
        const addError = (message: string, ...path: (string | number)[]) =>
          context.addIssue({ code: 'custom', path, message });
        if (maxGrossLb <= emptyWeightLb)
          addError('Must be more than the empty weight.', 'maxGrossLb');
        const problem = envelopeProblem(envelope);
        if (problem) addError(problem, 'envelope');
        sharedLimits.forEach(({ stationIds }, index) => {
          if (stations.filter(({ id }) => stationIds.includes(id)).length < 2)
            addError('Choose two or more stations.', 'sharedLimits', index, 'maxLb');
        });
      }
    );
}

export type AircraftFields = z.input<ReturnType<typeof wholeForm>>;

const hasWeights = (typed: AircraftFields) =>
  [typed.emptyWeightLb, typed.emptyArmIn, typed.maxGrossLb, typed.fuelArmIn]
    .concat(typed.stations.flatMap(({ name, armIn, maxLb }) => [name, armIn, maxLb]))
    .concat(typed.envelope.flatMap(({ armIn, weightLb }) => [armIn, weightLb]))
    .some((text) => text.trim() !== '');

/**
 * The form in the pilot's units, for a new aircraft or for changing `stored`. Weight and balance is
 * asked for whole once any of it is typed.
 */
export const aircraftForm = (units: Units = BASE_UNITS, stored?: Aircraft) =>
  chosenForm<AircraftFields, Omit<Aircraft, 'id'>>((typed) =>
    hasWeights(typed)
      ? wholeForm(units, typed.armUnit ?? 'in', stored)
      : performanceForm(units, stored).transform((read) => ({
          ...read,
          stations: [],
          envelope: [],
        }))
  );

const asText = (value: number | undefined) => (value === undefined ? '' : numberText(value));

/** What the form starts with. Where there is nothing yet: blanks, and the four corners of a box. */
export const aircraftFields = (
  aircraft?: Aircraft,
  { weight, fuel }: Units = BASE_UNITS
): AircraftFields => {
  const arm = (armIn?: number) => textIn(aircraft?.armUnit ?? 'in', armIn);
  const corners = aircraft?.envelope[0] ? aircraft.envelope : [[], [], [], []];
  return {
    tail: aircraft?.tail ?? '',
    fuelType: aircraft?.fuelType,
    armUnit: aircraft?.armUnit,
    emptyWeightLb: textIn(weight, aircraft?.emptyWeightLb),
    emptyArmIn: arm(aircraft?.emptyArmIn),
    maxGrossLb: textIn(weight, aircraft?.maxGrossLb),
    fuelArmIn: arm(aircraft?.fuelArmIn),
    fuelCapacityGal: textIn(fuel, aircraft?.fuelCapacityGal),
    fuelBurnGph: textIn(fuel, aircraft?.fuelBurnGph),
    tasKt: asText(aircraft?.tasKt),
    serviceCeilingFt: asText(aircraft?.serviceCeilingFt),
    climbFpm: asText(aircraft?.climbFpm),
    stations: (aircraft?.stations ?? []).map(({ id, name, armIn, maxLb }) => ({
      id,
      name,
      armIn: arm(armIn),
      maxLb: textIn(weight, maxLb),
    })),
    sharedLimits: (aircraft?.sharedLimits ?? []).map(({ stationIds, maxLb }) => ({
      stationIds,
      maxLb: textIn(weight, maxLb),
    })),
    envelope: corners.map(([armIn, lb]) => ({ armIn: arm(armIn), weightLb: textIn(weight, lb) })),
  };
};

function valueOf(text: string): number {
  const read = parseNumber(text.replace(/[a-z#.\s]*$/i, ''));
  return 'value' in read ? (read.or ?? read.value) : NaN;
}

/** A light load would then read as out of limits. False while a weight is missing. */
export const startsAboveEmptyWeight = (envelope: AircraftFields['envelope'], emptyWeight: string) =>
  envelope.length > 0 && envelope.every(({ weightLb }) => valueOf(weightLb) > valueOf(emptyWeight));

export function isSameTail(one: string, other: string): boolean {
  const bare = (tail: string) => tail.toUpperCase().replace(/[\s-]/g, '');
  return bare(one) === bare(other);
}
