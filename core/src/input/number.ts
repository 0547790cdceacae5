import { z } from 'zod';
import { formatNumber } from '../units';

type ParsedNumber = { value: number } | { problem: string };

const NUMBER_FORMATS: [shape: RegExp, clean: (text: string) => string][] = [
  [/^(\d+\.?\d*|\.\d+)$/, (text) => text],
  [/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, (text) => text.replace(/,/g, '')],
  [/^\d*,\d+$/, (text) => text.replace(',', '.')],
  [/^[1-9]\d{0,2}(\.\d{3})+,\d+$/, (text) => text.replace(/\./g, '').replace(',', '.')],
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
  return { value: sign * Number(format[1](ungrouped)) + 0 };
}

interface NumberRules {
  min: number;
  max: number;
  whole?: boolean;
  /** What an empty field means. Without it, the field is required. */
  ifEmpty?: number;
}

function validateNumber(typed: string, rules: NumberRules): ParsedNumber {
  const { min, max, whole, ifEmpty } = rules;
  if (ifEmpty !== undefined && typed.trim() === '') return { value: ifEmpty };
  const read = parseNumber(typed);
  if ('problem' in read) return read;
  if (whole && !Number.isInteger(read.value)) return { problem: 'Enter a whole number.' };
  if (read.value < min) return { problem: `Must be ${formatNumber(min, 2)} or more.` };
  if (read.value > max) return { problem: `Must be ${formatNumber(max, 2)} or less.` };
  return read;
}

/** The schema of a form field or file cell: text in, a checked number out. */
export const numberField = (rules: NumberRules) =>
  z.string().transform((typed, context) => {
    const checked = validateNumber(typed, rules);
    if ('value' in checked) return checked.value;
    context.addIssue({ code: 'custom', message: checked.problem });
    return z.NEVER;
  });
