import { numberField } from '@preflight/core/input';
import { formatNumber, fromBaseUnit, toBaseUnit, type Units } from '@preflight/core/units';
import {
  DEFAULT_MINIMUMS,
  MINIMUM_RANGES,
  type BasicMinimum,
  type PersonalMinimums,
} from '@preflight/core/verdict';
import { z } from 'zod';
import { i18n } from '@i18n';

type Name = BasicMinimum;

export const MINIMUM_NAMES = Object.keys(DEFAULT_MINIMUMS) as Name[];

const forEachMinimum = <Value>(valueOf: (name: Name) => Value) =>
  Object.fromEntries(MINIMUM_NAMES.map((name) => [name, valueOf(name)])) as Record<Name, Value>;

/** The minimums as text in the pilot's units, and the rules that turn that text back. */
export function minimumsFields(saved: PersonalMinimums, units: Units) {
  const unitOf = (name: Name) => units[MINIMUM_RANGES[name].quantity];
  const shown = (name: Name, value: number) => {
    const decimals = MINIMUM_RANGES[name].quantity === 'visibility' ? 2 : 0;
    return Number(fromBaseUnit(value, unitOf(name)).toFixed(decimals));
  };

  const ruleOf = (name: Name) => {
    const { min, max } = MINIMUM_RANGES[name];
    return numberField({ min: shown(name, min), max: shown(name, max) }).transform((typed) =>
      // A limit left as it was must not drift through the rounding of another unit.
      typed === shown(name, saved[name])
        ? saved[name]
        : Math.min(max, toBaseUnit(typed, unitOf(name)))
    );
  };

  return {
    unitOf,
    texts: forEachMinimum((name) => formatNumber(shown(name, saved[name]), 2)),
    schema: z
      .object(forEachMinimum(ruleOf))
      .refine(({ maxGustKt, maxWindKt }) => maxGustKt >= maxWindKt, {
        path: ['maxGustKt'],
        message: i18n.t('settings:minimums.gustBelowWind'),
      }),
  };
}
