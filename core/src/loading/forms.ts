import { z } from 'zod';
import { numberField, numberText, textField } from '../input';
import { envelopeProblem } from './envelope';
import type { Aircraft, EnvelopePoint, Load, LoadFields, LoadingScenario } from './types';

export const MAX_STATIONS = 30;
export const MAX_CORNERS = 30;
const MAX_WEIGHT_LB = 1_000_000;

/** A field's own unit may follow the number, as when pasted from a weighing report. No other may. */
const inUnit = (unit: RegExp) => (rules: Parameters<typeof numberField>[0]) =>
  z
    .string()
    .transform((text) => text.trim().replace(unit, '$1'))
    .pipe(numberField(rules));

const pounds = inUnit(/(\d) ?(?:lbs?\.?|pounds?|#)$/i);
const inches = inUnit(/(\d) ?(?:in\.?|inch(?:es)?|["”])$/i);
const gallons = inUnit(/(\d) ?(?:gals?\.?|gallons?|usg)$/i);
const gallonsAnHour = inUnit(/(\d) ?(?:gph|gal\/hr?)$/i);
const feet = inUnit(/(\d) ?(?:ft\.?|feet|['’])$/i);
const feetAMinute = inUnit(/(\d) ?(?:fpm|ft\/min)$/i);
const knots = inUnit(/(\d) ?(?:kts?|knots?|ktas)$/i);

/** For a figure that is at least 1, and may be left out. */
const unlessEmpty = (value: number) => value || undefined;

const weight = pounds({ min: 1, max: MAX_WEIGHT_LB });
const arm = inches({ min: -2000, max: 2000 });

export const tailNumber = textField(20, 'Enter the tail number.').toUpperCase();

const station = z
  .object({
    id: z.string(),
    name: textField(40, 'Name the station.'),
    armIn: arm,
    maxLb: pounds({ min: 0, max: MAX_WEIGHT_LB, ifEmpty: Infinity }),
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
    fuelCapacityGal: gallons({ min: 0, max: 100_000 }),
    fuelBurnGph: gallonsAnHour({ min: 0, max: 5000 }),
    tasKt: knots({ min: 20, max: 700, whole: true }),
    serviceCeilingFt: feet({ min: 1000, max: 60_000, ifEmpty: 0 }).transform(unlessEmpty),
    climbFpm: feetAMinute({ min: 100, max: 10_000, ifEmpty: 0 }).transform(unlessEmpty),
    stations: z.array(station).max(MAX_STATIONS),
    envelope: z.array(corner).max(MAX_CORNERS),
  })
  .superRefine(({ emptyWeightLb, maxGrossLb, envelope }, context) => {
    const addError = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (maxGrossLb <= emptyWeightLb) addError('maxGrossLb', 'Must be more than the empty weight.');
    const problem = envelopeProblem(envelope);
    if (problem) addError('envelope', problem);
  });

export type AircraftFields = z.input<typeof aircraftForm>;

const asText = (value: number | undefined) => (value === undefined ? '' : numberText(value));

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
  serviceCeilingFt: asText(aircraft?.serviceCeilingFt),
  climbFpm: asText(aircraft?.climbFpm),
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

const upTo = (max: number) => ({ min: 0, max, ifEmpty: 0 });

export const loadForm = ({ stations, fuelCapacityGal }: Aircraft) =>
  z.object({
    weights: z.object(
      Object.fromEntries(
        stations.map(({ id, maxLb }) => [id, pounds(upTo(maxLb ?? MAX_WEIGHT_LB))])
      )
    ),
    fuelGal: gallons(upTo(fuelCapacityGal)),
  });

/** What the sheet shows. A station that was added since the loading was saved is empty. */
export const loadFields = ({ stations }: Aircraft, saved: LoadingScenario): LoadFields => ({
  weights: Object.fromEntries(
    stations.map(({ id }) => [
      id,
      saved.unfinished?.weights[id] ?? asText(saved.weights[id] || undefined),
    ])
  ),
  fuelGal: saved.unfinished?.fuelGal ?? asText(saved.fuelGal || undefined),
});

/** Keeps a wrong entry as typed: "150" in a 120 lb locker must not be remembered as its "15". */
export function applyLoadFields(
  aircraft: Aircraft,
  saved: LoadingScenario,
  typed: LoadFields
): LoadingScenario {
  const { data } = loadForm(aircraft).safeParse(typed);
  return { ...saved, ...data, unfinished: data ? undefined : typed };
}

/** Undefined while a field is wrong. */
export const loadOf = (aircraft: Aircraft, saved: LoadingScenario): Load | undefined =>
  saved.unfinished ? loadForm(aircraft).safeParse(loadFields(aircraft, saved)).data : saved;
