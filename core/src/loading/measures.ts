import { z } from 'zod';
import { numberField, numberText } from '../input';
import { fromBaseUnit, GALLONS_PER_LITRE, POUNDS_PER_KILOGRAM, type Units } from '../units';
import { Exact } from './exact';

export type LoadUnit = Units['weight' | 'fuel'];
type Rules = Parameters<typeof numberField>[0];

const SPELLINGS = {
  lb: 'lbs?\\.?|pounds?|#',
  kg: 'kgs?|kilo(?:gram)?s?',
  gal: 'gals?\\.?|gallons?|usg|gph|gal/hr?',
  L: 'l|lit(?:re|er)s?|lph|l/hr?',
  in: 'in\\.?|inch(?:es)?|["”]',
  ft: "ft\\.?|feet|['’]",
  'ft/min': 'fpm|ft/min',
  kt: 'kts?|knots?|ktas',
};

/** A field's own unit may follow the number, as when pasted from a weighing report. No other may. */
export function figureIn(unit: keyof typeof SPELLINGS, rules: Rules) {
  const withUnit = new RegExp(`(\\d) ?(?:${SPELLINGS[unit]})$`, 'i');
  return z
    .string()
    .transform((text) => text.trim().replace(withUnit, '$1'))
    .pipe(numberField(rules));
}

const IN_BASE_UNITS = { lb: 1, gal: 1, kg: POUNDS_PER_KILOGRAM, L: GALLONS_PER_LITRE };

/** A stored weight or volume in the pilot's unit, to hundredths. */
export const shownIn = (unit: LoadUnit, stored: number): number =>
  IN_BASE_UNITS[unit] === 1 ? stored : Number(fromBaseUnit(stored, unit).toFixed(2));

export const textIn = (unit: LoadUnit, stored: number | undefined): string =>
  stored === undefined ? '' : numberText(shownIn(unit, stored));

/** In decimals, so that kilograms which add up to a limit still do so as pounds. */
export const storedFrom = (unit: LoadUnit, typed: number): number =>
  Exact.mul(typed, IN_BASE_UNITS[unit]).toNumber();

/**
 * A field typed in `unit` and stored in pounds or gallons, as `max` is. Typing what one of the `known`
 * stored values shows as gives that value, so that rounding for display never changes one.
 */
export const measureIn = (unit: LoadUnit, { max, ...rules }: Rules, known: number[]) =>
  figureIn(unit, { ...rules, max: shownIn(unit, max) }).transform(
    (typed) =>
      [...known, max].find((stored) => shownIn(unit, stored) === typed) ?? storedFrom(unit, typed)
  );
