import { possibleCodes } from './pastedMessage';

const MAX_CODE_LENGTH = 64;
/** Each is a guess at a code, and counts as one against the limits. */
const MOST_CANDIDATES = 5;

const DASHES = /[_\u058a\u05be\u1806\u2010-\u2015\u2043\u2212\u2e3a\u2e3b\u2e40\u301c\u30fc]/g;
/** Accents, and the invisible marks that mail and chat apps leave in pasted text. */
const MARKS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const QUOTES = /["'`*()<>[\]\u00ab\u00bb\u2018-\u201f]/g;
const PUNCTUATION = /[.,:;!?]/g;
/** Dashes that may join a code's groups, or set the code off from the next word. */
const LONG_DASHES = /[\u2013-\u2015]|--/g;
const LINKS = /(?:[a-z]+:\/\/|[\w.-]+\.[a-z]{2,}\/)\S*/gi;
const CODE_IN_LINK = /(?:[?&#](?:amp;)?code=|\/(?:redeem|r)\/(?![?#]))([^&#?/\s,;|]*)/i;
/** Ours or a store's. Any site may have a `?code=` of its own. */
const OFFER_LINK = /\/(?:redeem\b|r\/)/i;

/** Cyrillic and Greek capitals that are drawn as these Latin ones. */
const FOREIGN_LOOKALIKES = 'АВСЕНІКМОРТХУΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_LOOKALIKES = 'ABCEHIKMOPTXYABEZHIKMNOPTYX';

interface WrittenCode {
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

/** The parts of a text without links that may be its code, likeliest first. */
function partsOf(text: string, onlyLikely = false): string[] {
  const [first = '', ...rest] = possibleCodes(normalize(text), onlyLikely);
  const setOff = possibleCodes(normalize(text.replace(LONG_DASHES, ', ')), onlyLikely);
  return [first, ...setOff.slice(0, 2), ...rest];
}

/** Chat apps take an emoji or a word that follows a link as part of it. */
const partsOfLinks = (links: string[]) =>
  links.flatMap((link) => codeInLink(link) ?? []).flatMap((code) => [code, ...partsOf(code)]);

/**
 * What a pilot typed or pasted: the likeliest code in it, and the few `candidates` that it may be.
 * Only the backend knows which of them is a code.
 */
export function findCodes(text: string): (WrittenCode & { candidates: WrittenCode[] }) | Problem {
  const links = text.match(LINKS) ?? [];
  const offered = partsOfLinks(links.filter((link) => OFFER_LINK.test(link)));
  const prose = partsOf(text.replace(LINKS, ' '), offered.length > 0);
  const read = [...offered, ...prose, ...partsOfLinks(links)]
    .map(readCode)
    .filter((one) => 'code' in one);
  const candidates = read
    .filter((one, index) => read.findIndex(({ code }) => code === one.code) === index)
    .slice(0, MOST_CANDIDATES);
  const likeliest = candidates[0] ?? readCode(text);
  return 'problem' in likeliest ? likeliest : { ...likeliest, candidates };
}

/** What a code from `readCode` is looked up by: O reads as 0, and I and L as 1. */
export const codeKey = (code: string): string => code.replace(/O/g, '0').replace(/[IL]/g, '1');

/** A code's web page, or without the backend's address, a link that only the app can open. */
export const codeLink = (code: string, origin?: string): string =>
  `${origin ? `${origin}/r/` : 'preflight://redeem?code='}${encodeURIComponent(code)}`;
