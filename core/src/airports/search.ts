import { rowsOf, visitRows } from './termIndex';
import { GENERIC_WORDS, codeTerm, inFull, regionTerm, wordsOf } from './terms';

/** Longer than any name with its town; what follows is ignored. */
const MOST_CHARACTERS = 160;
const MOST_WORDS = 16;

// Rows run from the most prominent airport down, so a row number is a rank. A looser match
// multiplies it: "chi" puts Chicago before a strip named Chi, and "erie" puts Erie first.
const WHOLE_WORD = 1;
const START_OF_WORD = 8;
const START_OF_CODE = 40;
/** Keeps the very largest airports from outranking every closer match. */
const RANK_OFFSET = 150;

/** Rows holding a code. Weather stations put K before an FAA identifier: K1V6 is 1V6. */
export function rowsWithCode(index: string, code: string, faaOf: (row: number) => unknown) {
  const term = codeTerm(code);
  const rows = rowsOf(index, term);
  if (rows.length > 0 || !/^=k...$/.test(term)) return rows;
  const identifier = term.slice(2).toUpperCase();
  return rowsOf(index, codeTerm(identifier)).filter((row) => faaOf(row) === identifier);
}

/** The best rows whose name, town, region or codes match every word of the query. */
export function rowsMatching(index: string, query: string, limit: number): number[] {
  const words = requiredWords(wordsOf(query.slice(0, MOST_CHARACTERS)).slice(0, MOST_WORDS));
  let looseness = matchAll(index, words);
  // "o hare", "la guardia": one word typed as two.
  for (let at = 1; looseness.size === 0 && at < words.length; at++) {
    const joined = words.slice(at - 1, at + 1).join('');
    looseness = matchAll(index, [...words.slice(0, at - 1), joined, ...words.slice(at + 1)]);
  }
  return best(looseness, limit);
}

function requiredWords(words: string[]): string[] {
  const stillTyping = (word: string, at: number) =>
    at > 0 && at === words.length - 1 && word.length > 2 && 'airport'.startsWith(word);
  return words.filter((word, at) => !GENERIC_WORDS.includes(word) && !stillTyping(word, at));
}

function matchAll(index: string, words: string[]): Map<number, number> {
  let matches: Map<number, number> | undefined;
  // The longest word usually has the fewest rows, and so leaves the least to keep.
  for (const word of [...words].sort((a, b) => b.length - a.length)) {
    const earlier = matches;
    const found = new Map<number, number>();
    const note = (looseness: number) => (row: number) => {
      const before = earlier ? earlier.get(row) : 1;
      if (before) found.set(row, before * looseness);
    };
    // Loosest first, so that a closer match of the same row replaces it.
    if (words.length === 1 && word.length > 1) visitRows(index, `=${word}`, note(START_OF_CODE));
    visitRows(index, word, note(START_OF_WORD));
    visitRows(index, `${inFull(word)} `, note(word.length > 1 ? WHOLE_WORD : START_OF_WORD));
    if (words.length > 1) {
      visitRows(index, `=${word} `, note(WHOLE_WORD));
      visitRows(index, `${regionTerm(word)} `, note(WHOLE_WORD));
    }
    matches = found;
    if (found.size === 0) break;
  }
  return matches ?? new Map();
}

function best(looseness: Map<number, number>, limit: number): number[] {
  const kept: { row: number; rank: number }[] = [];
  let worstKept = Infinity;
  looseness.forEach((factor, row) => {
    const rank = (row + RANK_OFFSET) * factor;
    if (rank >= worstKept) return;
    const at = kept.findIndex((other) => other.rank > rank);
    kept.splice(at < 0 ? kept.length : at, 0, { row, rank });
    if (kept.length > limit) kept.pop();
    worstKept = kept[limit - 1]?.rank ?? Infinity;
  });
  return kept.map(({ row }) => row);
}
