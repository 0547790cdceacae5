import { formatNumber } from '../units';
import type { DecodeError } from './types';

/** The longest real TAFs are about a quarter of this. */
export const MAX_REPORT_CHARS = 4000;

export const TOO_LONG: DecodeError = {
  reason: 'tooLong',
  message: `A report can be at most ${formatNumber(MAX_REPORT_CHARS)} characters long.`,
};

export const notAReport = (name: string): DecodeError => ({
  reason: 'notAReport',
  message: `This does not look like a ${name}. One starts with a station and a time, such as KDEN 121653Z.`,
});

const FRACTIONS: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4' };

/** Written to fail on normal text, since on Hermes a match costs more than a miss. */
const ODD_CHARACTERS = /^(?![#-<>-Z][ #-<>-Z]*$)/;

/** Zero-width characters, soft hyphens and direction marks, which web pages leave inside words. */
export const withoutInvisible = (text: string): string =>
  text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');

/** Capitals, plain dashes and single spaces, without the closing "=" or pasted quotation marks. */
export function normalizeReport(text: string): string {
  if (!ODD_CHARACTERS.test(text) && !text.endsWith(' ') && !text.includes('  ')) return text;
  return withoutInvisible(text)
    .replace(/(\d?)([¼½¾])/g, (_, whole, part) => `${whole && `${whole} `}${FRACTIONS[part]}`)
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2044\u2215]/g, '/')
    .replace(/\u2026/g, '...')
    .replace(/[\s="`\u201c\u201d]+/g, ' ')
    .trim();
}
