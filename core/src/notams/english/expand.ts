import { oneLine, normalizeNotam } from '../normalize';
import { withCapital } from '../../units';
import { CONTRACTIONS, PHRASES } from './contractions';
import { expandFigures } from './figures';
import { capitalised, protect, protectNames, unprotect } from './names';
import { LONG_ACRONYMS, PROPER_NAMES, SHORT_WORDS, US_STATES } from './words';

const LONGEST_IDENTIFIER = 5;
const phrases = [...PHRASES.keys()].sort((a, b) => b.length - a.length);
const PHRASE_OR_WORD = new RegExp(
  String.raw`\b(?:${phrases.join('|')}|H24|[A-Z]+(?:'[ST])?)\b`,
  'g'
);
const STATE_PREFIX = new RegExp(`^(?:(?:${US_STATES}) ?\\.{2,3} ?)+|^\\.+`);

function plainWord(word: string): string {
  const meaning = PHRASES.get(word) ?? CONTRACTIONS.get(word);
  if (meaning) return meaning;
  if (PROPER_NAMES.has(word)) return capitalised(word);
  if (word === 'NOTAMS') return 'NOTAMs';
  if (word.length > LONGEST_IDENTIFIER) return LONG_ACRONYMS.has(word) ? word : word.toLowerCase();
  return SHORT_WORDS.has(word) ? word.toLowerCase() : word;
}

/** Part of a sentence in plain words, with no capital added. `location` is never expanded. */
export function expandPhrase(text: string, location?: string): string {
  const words = expandFigures(protectNames(text, location))
    .replace(/(?<=\d-)[A-Z]{1,5}\b(?=-|\d)|\b[A-Z]{1,4}(?=-[A-Z\d]\b)(?<!ORIG|AMDT|ALSF)/g, protect)
    .replace(PHRASE_OR_WORD, plainWord);
  return unprotect(words);
}

/** NOTAM shorthand as sentence-case English. Identifiers keep their capitals. */
export function expandContractions(text: string, location?: string): string {
  const line = oneLine(normalizeNotam(text))
    .replace(STATE_PREFIX, '')
    .replace(/,{2,}/g, '.')
    .replace(/(?<= [A-Z]{5,30}|\dW)\.(?=[A-Z]{3,30} )(?!COM|GOV|NET|ORG|MIL )/g, '. ');
  const plain = expandPhrase(line, location)
    .replace(/ \(([a-z ]{6,40})\)/g, (all, words: string, at: number, whole: string) =>
      whole.endsWith(words, at) ? '' : all
    )
    .replace(/ ?\.{2,} ?/g, '. ')
    .replace(/([a-zA-Z)][,:])(?=[a-zA-Z])/g, '$1 ')
    .replace(
      /(?<!U\.S| [NSEW]|[EI]\.[GE])([.!?] )([a-z])(?!ttp|ww\.)/g,
      (_, stop, letter) => stop + withCapital(letter)
    );
  return withCapital(plain.trim());
}
