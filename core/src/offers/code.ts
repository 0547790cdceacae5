const MAX_CODE_LENGTH = 64;

// Spaces, every kind of dash, and the invisible marks that mail and chat apps leave in pasted text.
const SEPARATORS =
  /[\s_\-\u00ad\u058a\u05be\u1806\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2043\u2060\u2066-\u2069\u2212\u2e3a\u2e3b\u2e40\u301c\u30fc]+/g;
const QUOTES_AND_STOPS = /["'`*.,;!()<>[\]\u00ab\u00bb\u2018-\u201f]+/g;
const CODE_IN_LINK = /(?:[?&#](?:amp;)?code=|\/redeem\/(?![?#]))([^&#?/\s]*)/i;

type ReadCode = { code: string } | { problem: string };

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

/** The capitals and digits of a typed or pasted code, or what is wrong with it. */
export function readCode(text: string): ReadCode {
  const linked = codeInLink(text);
  if (linked === undefined && text.includes('://')) {
    return { problem: 'That link has no offer code in it. Enter the code itself.' };
  }
  const code = (linked ?? text)
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(QUOTES_AND_STOPS, '')
    .toUpperCase();
  if (code === '') return { problem: 'Enter your offer code.' };
  if (/[^A-Z0-9]/.test(code)) {
    return { problem: 'A code has only letters and digits. Check it and try again.' };
  }
  if (code.length > MAX_CODE_LENGTH) {
    return { problem: 'That is too long for a code. Enter only the code or its link.' };
  }
  return { code };
}

/** What a code from `readCode` is looked up by: O reads as 0, and I and L as 1. */
export const codeKey = (code: string): string => code.replace(/O/g, '0').replace(/[IL]/g, '1');

export const codeLink = (code: string): string =>
  `preflight://redeem?code=${encodeURIComponent(code)}`;
