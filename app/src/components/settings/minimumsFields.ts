import { numberField, textField } from '@preflight/core/input';
import { formatNumber, fromBaseUnit, toBaseUnit, type Units } from '@preflight/core/units';
import { MINIMUM_RANGES, type MinimumName } from '@preflight/core/verdict';
import { z } from 'zod';
import { i18n } from '@i18n';
import type { MinimumSet } from '@store/settings';

const LONGEST_NAME = 24;

/** Each number field, by the limit whose range and unit it has. */
const FIELDS = {
  minCeilingFt: 'minCeilingFt',
  minVisibilitySm: 'minVisibilitySm',
  maxWindKt: 'maxWindKt',
  maxGustKt: 'maxGustKt',
  maxCrosswindKt: 'maxCrosswindKt',
  nightCeilingFt: 'minCeilingFt',
  nightVisibilitySm: 'minVisibilitySm',
  maxDensityAltitudeFt: 'maxDensityAltitudeFt',
  minRunwayFt: 'minRunwayFt',
} satisfies Record<string, MinimumName>;

export type LimitField = keyof typeof FIELDS;
type NamedMinimums = Omit<MinimumSet, 'id'>;

/** A set as text in the pilot's units, and the rules that turn that text back. */
export function minimumsFields({ name, minimums }: NamedMinimums, units: Units, taken: string[]) {
  const saved = {
    ...minimums,
    nightCeilingFt: minimums.night?.minCeilingFt,
    nightVisibilitySm: minimums.night?.minVisibilitySm,
  };
  const rangeOf = (field: LimitField) => MINIMUM_RANGES[FIELDS[field]];
  const unitOf = (field: LimitField) => units[rangeOf(field).quantity];
  const shown = (field: LimitField, value: number) => {
    const decimals = rangeOf(field).quantity === 'visibility' ? 2 : 0;
    return Number(fromBaseUnit(value, unitOf(field)).toFixed(decimals));
  };
  const textOf = (field: LimitField) =>
    saved[field] === undefined ? '' : formatNumber(shown(field, saved[field]), 2);

  const required = (field: LimitField) => {
    const { min, max, least = 0, most = max } = rangeOf(field);
    const range = { min: shown(field, min), max: shown(field, most), least: shown(field, least) };
    return numberField(range).transform((typed) => {
      const before = saved[field] ?? 0;
      // A limit left as it was must not drift through the rounding of another unit.
      const value = typed === shown(field, before) ? before : toBaseUnit(typed, unitOf(field));
      return typed === 0 ? 0 : Math.min(most, Math.max(least, value));
    });
  };
  const optional = (field: LimitField) =>
    z
      .string()
      .transform((text) => text.trim() || undefined)
      .pipe(required(field).optional());

  const schema = z
    .object({
      name: textField(LONGEST_NAME, i18n.t('settings:minimums.nameMissing')).refine(
        (typed) => !taken.some((other) => other.toLowerCase() === typed.toLowerCase()),
        i18n.t('settings:minimums.nameTaken')
      ),
      instrument: z.boolean(),
      knownIce: z.boolean(),
      minCeilingFt: required('minCeilingFt'),
      minVisibilitySm: required('minVisibilitySm'),
      maxWindKt: required('maxWindKt'),
      maxGustKt: required('maxGustKt'),
      maxCrosswindKt: required('maxCrosswindKt'),
      nightCeilingFt: optional('nightCeilingFt'),
      nightVisibilitySm: optional('nightVisibilitySm'),
      maxDensityAltitudeFt: optional('maxDensityAltitudeFt'),
      minRunwayFt: optional('minRunwayFt'),
    })
    .superRefine((typed, context) => {
      const pairs = [
        ['maxGustKt', 'maxWindKt', 'gustBelowWind'],
        ['nightCeilingFt', 'minCeilingFt', 'nightBelowDay'],
        ['nightVisibilitySm', 'minVisibilitySm', 'nightBelowDay'],
      ] as const;
      for (const [field, floor, problem] of pairs) {
        if (shown(field, typed[field] ?? typed[floor]) >= shown(floor, typed[floor])) continue;
        const message = i18n.t(`settings:minimums.${problem}`);
        context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform((typed): NamedMinimums => {
      const {
        name: newName,
        instrument,
        knownIce,
        nightCeilingFt,
        nightVisibilitySm,
        ...limits
      } = typed;
      const night = { minCeilingFt: nightCeilingFt, minVisibilitySm: nightVisibilitySm };
      const hasNight = (nightCeilingFt ?? nightVisibilitySm) !== undefined;
      return {
        name: newName,
        minimums: {
          ...limits,
          ...(instrument && { instrument }),
          ...(instrument && knownIce && { knownIce }),
          ...(hasNight && { night }),
        },
      };
    });

  const numbers = Object.fromEntries(
    (Object.keys(FIELDS) as LimitField[]).map((field) => [field, textOf(field)])
  ) as Record<LimitField, string>;
  const { instrument = false, knownIce = false } = minimums;
  return { unitOf, schema, texts: { ...numbers, name, instrument, knownIce } };
}
