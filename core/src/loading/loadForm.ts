import { z } from 'zod';
import { parseNumber } from '../input';
import { BASE_UNITS, type Units } from '../units';
import { MAX_WEIGHT_LB } from './aircraftForm';
import { measureIn, storedFrom, textIn, type LoadUnit } from './measures';
import type { Aircraft, Load, LoadFields, LoadingScenario } from './types';

type LoadUnits = Pick<Units, 'weight' | 'fuel'>;

export function loadForm(
  { stations, fuelCapacityGal }: Aircraft,
  units: LoadUnits = BASE_UNITS,
  saved?: Load
) {
  const upTo = (unit: LoadUnit, max: number, known = 0) =>
    measureIn(unit, { min: 0, max, ifEmpty: 0 }, [known]);
  const weights = stations.map(
    ({ id, maxLb = MAX_WEIGHT_LB }) => [id, upTo(units.weight, maxLb, saved?.weights[id])] as const
  );
  return z
    .object({
      weights: z.object(Object.fromEntries(weights)),
      fuelGal: upTo(units.fuel, fuelCapacityGal, saved?.fuelGal),
      burnGal: upTo(units.fuel, fuelCapacityGal, saved?.burnGal).optional(),
    })
    .refine(({ fuelGal, burnGal = 0 }) => burnGal <= fuelGal, {
      path: ['burnGal'],
      error: 'Must not be more than the fuel on board.',
    });
}

/** What the sheet shows. A station that was added since the loading was saved is empty. */
export function loadFields(
  { stations }: Aircraft,
  saved: LoadingScenario,
  units: LoadUnits = BASE_UNITS
): LoadFields {
  const { unfinished, unfinishedIn = BASE_UNITS } = saved;
  function textOf(
    quantity: keyof LoadUnits,
    typed: string | undefined,
    stored: number | undefined
  ) {
    if (typed === undefined) return textIn(units[quantity], stored || undefined);
    const read = parseNumber(typed);
    const was = unfinishedIn[quantity];
    return was === units[quantity] || 'problem' in read
      ? typed
      : textIn(units[quantity], storedFrom(was, read.value));
  }
  return {
    weights: Object.fromEntries(
      stations.map(({ id }) => [id, textOf('weight', unfinished?.weights[id], saved.weights[id])])
    ),
    fuelGal: textOf('fuel', unfinished?.fuelGal, saved.fuelGal),
    burnGal: textOf('fuel', unfinished?.burnGal, saved.burnGal),
  };
}

/** Keeps a wrong entry as typed: "150" in a 120 lb locker must not be remembered as its "15". */
export function applyLoadFields(
  aircraft: Aircraft,
  saved: LoadingScenario,
  typed: LoadFields,
  { weight, fuel }: LoadUnits = BASE_UNITS
): LoadingScenario {
  const { data } = loadForm(aircraft, { weight, fuel }, saved).safeParse(typed);
  return {
    ...saved,
    ...data,
    unfinished: data ? undefined : typed,
    unfinishedIn: data ? undefined : { weight, fuel },
  };
}

/** Undefined while a field is wrong. */
export const loadOf = (aircraft: Aircraft, saved: LoadingScenario): Load | undefined =>
  saved.unfinished
    ? loadForm(aircraft, saved.unfinishedIn, saved).safeParse(
        loadFields(aircraft, saved, saved.unfinishedIn)
      ).data
    : saved;
