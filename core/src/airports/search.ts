import { rowsOf, visitRows } from './termIndex';
import { GENERIC_WORDS, codeTerm, spellOut, regionTerm, townTerm, wordsOf } from './terms';

/** Longer than any name with its town; what follows is ignored. */
const MAX_QUERY_LENGTH = 160;
const MAX_QUERY_WORDS = 16;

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
  const words = requiredWords(wordsOf(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS));
  const penalty = matchAll(index, words, limit);
  // "o hare", "la guardia": one word typed as two.
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (!next || (word.length > 2 && penalty.size > 0)) return;
    const joined = [...words.slice(0, at), word + next, ...words.slice(at + 2)];
    matchAll(index, joined, limit).forEach((factor, row) => {
      if (!penalty.has(row)) penalty.set(row, factor);
    });
  });
  for (const row of rowsOf(index, townTerm(words))) penalty.set(row, WHOLE_TOWN);
  return topRows(penalty, limit);
}

function requiredWords(words: string[]): string[] {
  const stillTyping = (word: string, at: number) =>
    at > 0 && at === words.length - 1 && word.length > 2 && 'airport'.startsWith(word);
  return words.filter((word, at) => !GENERIC_WORDS.includes(word) && !stillTyping(word, at));
}

function matchAll(index: string, words: string[], limit: number): Map<number, number> {
  const isSingleWord = words.length === 1;
  let matches: Map<number, number> | undefined;
  // Longest word first: it usually matches the fewest rows.
  for (const word of [...new Set(words)].sort((a, b) => b.length - a.length)) {
    const earlier = matches;
    const found = new Map<number, number>();
    const match = (start: string, penalty: number) => {
      const keep = (row: number) => {
        const before = earlier ? earlier.get(row) : 1;
        if (before) found.set(row, before * penalty);
      };
      // For a one-word query, only a term's first rows can reach the result.
      visitRows(index, start, keep, isSingleWord ? limit : Infinity);
    };
    // Loosest first, so that a closer match of the same row replaces it.
    if (isSingleWord && word.length > 1) match(`=${word}`, START_OF_CODE);
    // A region follows its town, and may be half typed: "portland ore".
    const mayBeRegion = word !== words[0];
    if (mayBeRegion && word.length > 2) match(regionTerm(word), START_OF_REGION);
    match(word, START_OF_WORD);
    if (word.length > 1) match(`${spellOut(word)} `, WHOLE_WORD);
    if (!isSingleWord) {
      match(`=${word} `, WHOLE_WORD);
      match(`${regionTerm(word)} `, WHOLE_WORD);
    }
    matches = found;
    if (found.size === 0) break;
  }
  return matches ?? new Map();
}

function topRows(penalty: Map<number, number>, limit: number): number[] {
  const kept: { row: number; rank: number }[] = [];
  let worstKept = Infinity;
  penalty.forEach((factor, row) => {
    const rank = (row + RANK_OFFSET) * factor;
    if (rank >= worstKept) return;
    const at = kept.findIndex((other) => other.rank > rank);
    kept.splice(at < 0 ? kept.length : at, 0, { row, rank });
    if (kept.length > limit) kept.pop();
    worstKept = kept[limit - 1]?.rank ?? Infinity;
  });
  return kept.map(({ row }) => row);
}
