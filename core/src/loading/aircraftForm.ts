import { z } from 'zod';
import { numberText, parseNumber, textField } from '../input';
import { BASE_UNITS, type Units } from '../units';
import { envelopeProblem } from './envelope';
import { figureIn, measureIn, textIn } from './measures';
import type { Aircraft, EnvelopePoint } from './types';

export const MAX_STATIONS = 30;
export const MAX_CORNERS = 30;
export const MAX_SHARED_LIMITS = 10;
export const MAX_WEIGHT_LB = 1_000_000;

/** For a figure that is at least 1, and may be left out. */
const unlessEmpty = (value: number) => value || undefined;

const arm = figureIn('in', { min: -2000, max: 2000 });

export const tailNumber = textField(20, 'Enter the tail number.').toUpperCase();

const weightsOf = ({
  emptyWeightLb,
  maxGrossLb,
  stations,
  sharedLimits = [],
  envelope,
}: Aircraft) => [
  emptyWeightLb,
  maxGrossLb,
  ...[...stations, ...sharedLimits].flatMap(({ maxLb }) => maxLb ?? []),
  ...envelope.map(([, weightLb]) => weightLb),
];

/** The form in the pilot's units, for a new aircraft or for changing `stored`. */
export function aircraftForm(units: Units = BASE_UNITS, stored?: Aircraft) {
  const known = stored ? weightsOf(stored) : [];
  const weight = measureIn(units.weight, { min: 1, max: MAX_WEIGHT_LB }, known);
  const fuel = (max: number, value = 0) => measureIn(units.fuel, { min: 0, max }, [value]);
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

  return z
    .object({
      tail: tailNumber,
      emptyWeightLb: weight,
      emptyArmIn: arm,
      maxGrossLb: weight,
      fuelArmIn: arm,
      fuelCapacityGal: fuel(100_000, stored?.fuelCapacityGal),
      fuelBurnGph: fuel(5000, stored?.fuelBurnGph),
      tasKt: figureIn('kt', { min: 20, max: 700, whole: true }),
      serviceCeilingFt: figureIn('ft', { min: 1000, max: 60_000, ifEmpty: 0 }).transform(
        unlessEmpty
      ),
      climbFpm: figureIn('ft/min', { min: 100, max: 10_000, ifEmpty: 0 }).transform(unlessEmpty),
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

export type AircraftFields = z.input<ReturnType<typeof aircraftForm>>;

const asText = (value: number | undefined) => (value === undefined ? '' : numberText(value));

/** What the form starts with. Without an aircraft: blanks, and the four corners of a box. */
export const aircraftFields = (
  aircraft?: Aircraft,
  { weight, fuel }: Units = BASE_UNITS
): AircraftFields => ({
  tail: aircraft?.tail ?? '',
  emptyWeightLb: textIn(weight, aircraft?.emptyWeightLb),
  emptyArmIn: asText(aircraft?.emptyArmIn),
  maxGrossLb: textIn(weight, aircraft?.maxGrossLb),
  fuelArmIn: asText(aircraft?.fuelArmIn),
  fuelCapacityGal: textIn(fuel, aircraft?.fuelCapacityGal),
  fuelBurnGph: textIn(fuel, aircraft?.fuelBurnGph),
  tasKt: asText(aircraft?.tasKt),
  serviceCeilingFt: asText(aircraft?.serviceCeilingFt),
  climbFpm: asText(aircraft?.climbFpm),
  stations: (aircraft?.stations ?? []).map(({ id, name, armIn, maxLb }) => ({
    id,
    name,
    armIn: asText(armIn),
    maxLb: textIn(weight, maxLb),
  })),
  sharedLimits: (aircraft?.sharedLimits ?? []).map(({ stationIds, maxLb }) => ({
    stationIds,
    maxLb: textIn(weight, maxLb),
  })),
  envelope: (aircraft?.envelope ?? [[], [], [], []]).map(([armIn, weightLb]) => ({
    armIn: asText(armIn),
    weightLb: textIn(weight, weightLb),
  })),
});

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
