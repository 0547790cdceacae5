import { rowsOf, visitRows } from './termIndex';
import { GENERIC_WORDS, codeTerm, inFull, regionTerm, townTerm, wordsOf } from './terms';

/** Longer than any name with its town; what follows is ignored. */
const MOST_CHARACTERS = 160;
const MOST_WORDS = 16;

// Rows run from the most prominent airport down, so a row number is a rank. A looser match
// multiplies it: "chi" puts Chicago before a strip named Chi, and "erie" puts Erie first.
const WHOLE_TOWN = 0.2;
const WHOLE_WORD = 1;
const START_OF_WORD = 4;
const START_OF_REGION = 8;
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
  const looseness = matchAll(index, words, limit);
  // "o hare", "la guardia": one word typed as two.
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (!next || (word.length > 2 && looseness.size > 0)) return;
    const joined = [...words.slice(0, at), word + next, ...words.slice(at + 2)];
    matchAll(index, joined, limit).forEach((factor, row) => {
      if (!looseness.has(row)) looseness.set(row, factor);
    });
  });
  for (const row of rowsOf(index, townTerm(words))) looseness.set(row, WHOLE_TOWN);
  return best(looseness, limit);
}

function requiredWords(words: string[]): string[] {
  const stillTyping = (word: string, at: number) =>
    at > 0 && at === words.length - 1 && word.length > 2 && 'airport'.startsWith(word);
  return words.filter((word, at) => !GENERIC_WORDS.includes(word) && !stillTyping(word, at));
}

function matchAll(index: string, words: string[], limit: number): Map<number, number> {
  const alone = words.length === 1;
  let matches: Map<number, number> | undefined;
  // The longest word usually has the fewest rows, and so leaves the least to keep.
  for (const word of [...new Set(words)].sort((a, b) => b.length - a.length)) {
    const earlier = matches;
    const found = new Map<number, number>();
    const match = (start: string, looseness: number) => {
      const keep = (row: number) => {
        const before = earlier ? earlier.get(row) : 1;
        if (before) found.set(row, before * looseness);
      };
      // With nothing to intersect, only a term's first rows can reach the result.
      visitRows(index, start, keep, alone ? limit : Infinity);
    };
    // Loosest first, so that a closer match of the same row replaces it.
    if (alone && word.length > 1) match(`=${word}`, START_OF_CODE);
    // A region follows its town, and may be half typed: "portland ore".
    const mayBeRegion = word !== words[0];
    if (mayBeRegion && word.length > 2) match(regionTerm(word), START_OF_REGION);
    match(word, START_OF_WORD);
    if (word.length > 1) match(`${inFull(word)} `, WHOLE_WORD);
    if (!alone) {
      match(`=${word} `, WHOLE_WORD);
      match(`${regionTerm(word)} `, WHOLE_WORD);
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
