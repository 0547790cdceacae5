/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
};

const FULL_WORDS = new Map([
  ['intl', 'international'],
  ['muni', 'municipal'],
  ['rgnl', 'regional'],
  ['meml', 'memorial'],
  ['exec', 'executive'],
  ['ntl', 'national'],
  ['natl', 'national'],
  ['fld', 'field'],
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Lower-case words without accents or punctuation: "O'Hare Int'l" gives "ohare" and "intl". */
export function wordsOf(text: string): string[] {
  const lower = text.toLowerCase();
  const plain = /[^ -~]/.test(lower)
    ? lower
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßæœøđðþłıħə]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    : lower;
  return plain.replace(/['`‘’ʻʼ]/g, '').match(/[a-z0-9]+/g) ?? [];
}

export const spellOut = (word: string): string => FULL_WORDS.get(word) ?? word;

/** Some sources put these in a name and others do not, so they are neither indexed nor required. */
export const GENERIC_WORDS = ['airport', 'airfield', 'airstrip', 'aerodrome'];

// One index holds every kind of term, told apart by the first character.
export const codeTerm = (code: string): string => `=${wordsOf(code).join('')}`;
export const townTerm = (words: string[]): string => `^${words.map(spellOut).join('')}`;
export const regionTerm = (region: string): string => `@${region.toLowerCase()}`;

/** The one-degree square that holds a position. */
export const cellTerm = (lat: number, lon: number): string =>
  `#${Math.floor(lat)},${(Math.floor(lon) + 720) % 360}`;
