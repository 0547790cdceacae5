const SPELLED_OUT: Record<string, string> = {
  AUX: 'Auxiliary',
  EXEC: 'Executive',
  FLD: 'Field',
  INTL: 'International',
  LNDG: 'Landing',
  MEML: 'Memorial',
  MUNI: 'Municipal',
  NR: 'No.',
  NTL: 'National',
  PVT: 'Private',
  RGNL: 'Regional',
  TRML: 'Terminal',
};
const INITIALS = new Set(
  `AAF AF AFB AFS AHP ANG ANGB ARB ARNG ARS BLM CGAS II III IV JRB LLC LRRS LZ MCAF MCALF MCAS MCOLF
   NAF NALF NAS NASA NAWS NOLF NS RLA SFB SPB STOL US USA USAF USFS`.split(/\s+/)
);
const MINOR_WORDS = new Set(['AND', 'AT', 'IN', 'OF', 'ON', 'THE']);
const SHORT_FORMS = new Set(['DR', 'FT', 'JR', 'LT', 'MT', 'SR', 'ST', 'WM']);

const capitalised = (word: string) => word.charAt(0) + word.slice(1).toLowerCase();

/**
 * "CHICAGO O'HARE INTL" as "Chicago O'Hare International". Inner capitals that no rule gives, as
 * in "LaGuardia", are taken from `known`, another source's spelling.
 */
export function properCase(name: string, known = ''): string {
  const knownWords = known.match(/\b[A-Z][a-z]+[A-Z][a-z]+\b/g) ?? [];
  return name.replace(/\bMC /g, 'MC').replace(/[A-Z0-9]+(?:'[A-Z]+)?/g, (word, at: number) => {
    const spelling = SPELLED_OUT[word] ?? knownWords.find((other) => other.toUpperCase() === word);
    if (spelling) return spelling;
    if (MINOR_WORDS.has(word) && at > 0 && name[at - 1] !== '/') return word.toLowerCase();
    if (/^\d+(ST|ND|RD|TH)$/.test(word)) return word.toLowerCase();
    const initials = /^[^AEIOUY']{2,3}$/.test(word) && !SHORT_FORMS.has(word);
    if (initials || INITIALS.has(word) || /\d/.test(word)) return word;
    const [, prefix = '', rest = word] = /^(MC|[ODL]')(.{2,})/.exec(word) ?? [];
    return capitalised(prefix) + capitalised(rest);
  });
}
