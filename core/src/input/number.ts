import { z } from 'zod';
import { formatNumber } from '../units';

/** `or` is the other number that the text may mean: "3.000" is 3 or 3000. */
type ParsedNumber = { value: number; or?: number } | { problem: string };

const DOT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;

const NUMBER_FORMATS: [shape: RegExp, clean: (text: string) => string][] = [
  [/^(\d+\.?\d*|\.\d+)$/, (text) => text],
  [/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, (text) => text.replace(/,/g, '')],
  [/^\d*,\d+$/, (text) => text.replace(',', '.')],
  [/^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/, (text) => text.replace(/\./g, '').replace(',', '.')],
];

/** Reads "1,250", "1 250", "1,5", "1.250,5" and "1 1/2" as people mean them. */
export function parseNumber(typed: string): ParsedNumber {
  const text = typed.trim().replace(/[−–]/, '-');
  if (text === '') return { problem: 'Enter a number.' };
  const sign = text.startsWith('-') ? -1 : 1;
  const digits = text.replace(/^[-+]\s*/, '');

  const fraction = /^(?:(\d+)\s+)?(\d+)\/([1-9]\d*)$/.exec(digits);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    return { value: sign * (Number(whole) + Number(numerator) / Number(denominator)) };
  }

  const ungrouped = digits.replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1');
  const format = NUMBER_FORMATS.find(([shape]) => shape.test(ungrouped));
  if (!format) return { problem: `"${text}" is not a number. Type it like 1250 or 1.5.` };
  const value = sign * Number(format[1](ungrouped)) + 0;
  return DOT_OR_THOUSANDS.test(digits) ? { value, or: Math.round(value * 1000) } : { value };
}

interface NumberRules {
  min: number;
  max: number;
  /** A value between 0 and this is taken for a slip. */
  least?: number;
  whole?: boolean;
  /** What an empty field means. Without it, the field is required. */
  ifEmpty?: number;
}

function problemWith(value: number, { min, max, least = 0, whole }: NumberRules) {
  if (whole && !Number.isInteger(value)) return 'Enter a whole number.';
  if (value < min) return `Must be ${formatNumber(min, 2)} or more.`;
  if (value > max) return `Must be ${formatNumber(max, 2)} or less.`;
  if (value > 0 && value < least)
    return `This reads as ${formatNumber(value, 3)}. Must be ${formatNumber(least, 2)} or more.`;
  return undefined;
}

/** Of two readings, the one that the field can hold. If it can hold both, the pilot is asked. */
function validateNumber(typed: string, rules: NumberRules): ParsedNumber {
  if (rules.ifEmpty !== undefined && typed.trim() === '') return { value: rules.ifEmpty };
  const read = parseNumber(typed);
  if ('problem' in read) return read;
  const { value, or } = read;
  const problem = problemWith(value, rules);
  if (or === undefined || problemWith(or, rules)) return problem ? { problem } : { value };
  if (problem) return { value: or };
  return { problem: `Is that ${or} or ${value}? Type ${or} or ${numberText(value)}.` };
}

/** A number as a field's text, in a spelling that has one reading. */
export const numberText = (value: number): string =>
  DOT_OR_THOUSANDS.test(String(Math.abs(value))) ? `${value}0` : String(value);

/** The schema of a form field or file cell: text in, a checked number out. */
export const numberField = (rules: NumberRules) =>
  z.string().transform((typed, context) => {
    const checked = validateNumber(typed, rules);
    if ('value' in checked) return checked.value;
    context.addIssue({ code: 'custom', message: checked.problem });
    return z.NEVER;
  });
