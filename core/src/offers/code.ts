import { possibleCodes } from './pastedMessage';

const MAX_CODE_LENGTH = 64;

const DASHES = /[_\u058a\u05be\u1806\u2010-\u2015\u2043\u2212\u2e3a\u2e3b\u2e40\u301c\u30fc]/g;
/** Accents, and the invisible marks that mail and chat apps leave in pasted text. */
const MARKS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const QUOTES = /["'`*()<>[\]\u00ab\u00bb\u2018-\u201f]/g;
const PUNCTUATION = /[.,:;!?]/g;
const LINKS = /\S*:\/\/\S*/g;
const CODE_IN_LINK = /(?:[?&#](?:amp;)?code=|\/redeem\/(?![?#]))([^&#?/\s]*)/i;

/** Cyrillic and Greek capitals that are drawn as these Latin ones. */
const FOREIGN_LOOKALIKES = 'АВСЕНІКМОРТХУΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_LOOKALIKES = 'ABCEHIKMOPTXYABEZHIKMNOPTYX';

type ReadCode =
  | {
      /** Its capitals and digits. */
      code: string;
      /** The same in the groups that it was written in, for people to read. */
      shown: string;
    }
  | { problem: string };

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

const normalize = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(QUOTES, '')
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim();

const hyphenate = (written: string): string =>
  written
    .toUpperCase()
    .replace(/[^ -~]/g, (letter) => LATIN_LOOKALIKES[FOREIGN_LOOKALIKES.indexOf(letter)] ?? letter)
    .replace(PUNCTUATION, '')
    .split(/[ -]+/)
    .filter(Boolean)
    .join('-');

/** The code in what was typed or pasted, or what is wrong with it. */
export function readCode(text: string): ReadCode {
  const linked = codeInLink(text);
  const words = normalize(linked ?? text.replace(LINKS, ' '));
  const [written = '', other] = linked === undefined ? possibleCodes(words) : [words];
  if (linked === undefined && written === words && text.includes('://')) {
    return { problem: 'That link has no offer code in it. Enter the code itself.' };
  }
  if (other) return { problem: 'That text may hold more than one code. Enter only the code.' };
  const shown = hyphenate(written);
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

/** What a code from `readCode` is looked up by: O reads as 0, and I and L as 1. */
export const codeKey = (code: string): string => code.replace(/O/g, '0').replace(/[IL]/g, '1');

export const codeLink = (code: string): string =>
  `preflight://redeem?code=${encodeURIComponent(code)}`;
