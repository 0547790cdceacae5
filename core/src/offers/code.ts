import { possibleCodes } from './pastedMessage';

const MAX_CODE_LENGTH = 64;
/** Each is a guess at a code, and counts as one against the limits. */
const MOST_CANDIDATES = 5;

const DASHES = /[_\u058a\u05be\u1806\u2010-\u2015\u2043\u2212\u2e3a\u2e3b\u2e40\u301c\u30fc]/g;
/** Accents, and the invisible marks that mail and chat apps leave in pasted text. */
const MARKS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const QUOTES = /["'`*()<>[\]\u00ab\u00bb\u2018-\u201f]/g;
const PUNCTUATION = /[.,:;!?]/g;
const LINKS = /\S*:\/\/\S*/g;
const CODE_IN_LINK = /(?:[?&#](?:amp;)?code=|\/redeem\/(?![?#]))([^&#?/\s,;|]*)/i;

/** Cyrillic and Greek capitals that are drawn as these Latin ones. */
const FOREIGN_LOOKALIKES = 'АВСЕНІКМОРТХУΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_LOOKALIKES = 'ABCEHIKMOPTXYABEZHIKMNOPTYX';

export interface WrittenCode {
  /** Its capitals and digits. */
  code: string;
  /** The same in the groups that it was written in, for people to read. */
  shown: string;
}

type Problem = { problem: string };

function unescaped(text: string): string {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    return text;
  }
}

/** The code in one of our links or a store's, as it was written there. */
export function codeInLink(text: string): string | undefined {
  const written = CODE_IN_LINK.exec(text)?.[1];
  return written ? unescaped(written) : undefined;
}

const toLatin = (letter: string): string =>
  LATIN_LOOKALIKES[FOREIGN_LOOKALIKES.indexOf(letter.toUpperCase())] ?? letter;

const normalize = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(QUOTES, '')
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, toLatin)
    .trim();

/** A text that is one code, or a link to one. Gives the code, or what is wrong with it. */
export function readCode(text: string): WrittenCode | Problem {
  const linked = codeInLink(text);
  if (linked === undefined && text.includes('://')) {
    return { problem: 'That link has no offer code in it. Enter the code itself.' };
  }
  const shown = normalize(linked ?? text)
    .toUpperCase()
    .replace(PUNCTUATION, '')
    .split(/[ -]+/)
    .filter(Boolean)
    .join('-');
  const code = shown.replace(/-/g, '');
  if (code === '') return { problem: 'Enter your offer code.' };
  if (/[^A-Z0-9]/.test(code)) {
    return { problem: 'A code has only letters and digits. Check it and try again.' };
  }
  if (code.length > MAX_CODE_LENGTH) {
    return { problem: 'That is too long for a code. Enter only the code or its link.' };
  }
  return { code, shown };
}

/**
 * What a pilot typed or pasted: the likeliest code in it, and the few `candidates` that it may be.
 * Only the backend knows which of them is a code.
 */
export function findCodes(text: string): (WrittenCode & { candidates: WrittenCode[] }) | Problem {
  const parts = codeInLink(text) ? [text] : possibleCodes(normalize(text.replace(LINKS, ' ')));
  const read = parts.map(readCode).filter((one) => 'code' in one);
  const candidates = read
    .filter((one, index) => read.findIndex(({ code }) => code === one.code) === index)
    .slice(0, MOST_CANDIDATES);
  const likeliest = candidates[0] ?? readCode(text);
  return 'problem' in likeliest ? likeliest : { ...likeliest, candidates };
}

/** What a code from `readCode` is looked up by: O reads as 0, and I and L as 1. */
export const codeKey = (code: string): string => code.replace(/O/g, '0').replace(/[IL]/g, '1');

export const codeLink = (code: string): string =>
  `preflight://redeem?code=${encodeURIComponent(code)}`;
