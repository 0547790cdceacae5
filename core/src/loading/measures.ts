import { z } from 'zod';
import { numberField, numberText } from '../input';
import { formatNumber, GALLONS_PER_LITRE, POUNDS_PER_KILOGRAM, type Units } from '../units';
import { Exact } from './exact';
import type { ArmUnit } from './types';

export type LoadUnit = Units['weight' | 'fuel'] | ArmUnit;
type Rules = Parameters<typeof numberField>[0];
type Known = (number | undefined)[];

const SPELLINGS = {
  lb: 'lbs?\\.?|pounds?|#',
  kg: 'kgs?|kilo(?:gram)?s?',
  gal: 'gals?\\.?|gallons?|usg|gph|gal/hr?',
  L: 'l|lit(?:re|er)s?|lph|l/hr?',
  in: 'in\\.?|inch(?:es)?|["”]',
  m: 'm|met(?:re|er)s?',
  mm: 'mm',
  ft: "ft\\.?|feet|['’]",
  'ft/min': 'fpm|ft/min',
  kt: 'kts?|knots?|ktas',
};

/** A field's own unit may follow the number, as when pasted from a weighing report. No other may. */
export function figureIn(unit: keyof typeof SPELLINGS, rules: Rules) {
  const withUnit = new RegExp(`(\\d) ?(?:${SPELLINGS[unit]})$`, 'i');
  // Handbooks write 1.12 m as "1,120", so in an arm that comma has two readings, as a dot has.
  const isArm = unit === 'm' || unit === 'in';
  return z
    .string()
    .transform((text) => text.trim().replace(withUnit, '$1'))
    .transform((text) => (isArm ? text.replace(/^([^.,]*),(\d{3})$/, '$1.$2') : text))
    .pipe(numberField(rules));
}

const IN_BASE_UNITS = {
  lb: 1,
  kg: POUNDS_PER_KILOGRAM,
  gal: 1,
  L: GALLONS_PER_LITRE,
  in: 1,
  m: 39.37007874,
  mm: 0.03937007874,
};

export const decimalsOf = (unit: LoadUnit) => (unit === 'm' ? 3 : 2);

export const inUnit = (unit: LoadUnit, stored: number): number => stored / IN_BASE_UNITS[unit];

/** A stored figure in the pilot's unit, rounded. */
const shownIn = (unit: LoadUnit, stored: number): number =>
  Number(inUnit(unit, stored).toFixed(decimalsOf(unit)));

export const formatFigure = (unit: LoadUnit, stored: number): string =>
  formatNumber(inUnit(unit, stored), decimalsOf(unit));

export const formatMeasure = (unit: LoadUnit, stored: number): string =>
  `${formatFigure(unit, stored)} ${unit}`;

export const textIn = (unit: LoadUnit, stored: number | undefined): string =>
  stored === undefined ? '' : (unit === 'm' ? String : numberText)(shownIn(unit, stored));

/** In decimals, so that kilograms which add up to a limit still do so as pounds. */
export const storedFrom = (unit: LoadUnit, typed: number): number =>
  Exact.mul(typed, IN_BASE_UNITS[unit]).toNumber();

/**
 * A field typed in `unit` and stored in pounds, gallons or inches, as `max` is. Typing what one of the `known`
 * stored values shows as gives that value, so that rounding for display never changes one.
 */
export const measureIn = (unit: LoadUnit, { max, ...rules }: Rules, known: Known) =>
  figureIn(unit, { ...rules, max: shownIn(unit, max) }).transform(
    (typed) =>
      [...known, max].find((one = NaN) => shownIn(unit, one) === typed) ?? storedFrom(unit, typed)
  );
