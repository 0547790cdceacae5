// A U.S. FICON, a military RSC or RCR, a Canadian RSC or CRFI, a SNOWTAM's lines, or prose.
import type { CoverKind, RunwayCondition, RunwayScope } from '../types';
import { assessSurface, CODE_FOR_BRAKING, type Cover } from './surface';
import { splitAt, type Token } from './tokens';
import { COVERS, phrasesIn } from './vocabulary';

const COVER_OF = new Map(
  Object.entries(COVERS).flatMap(([kind, list]) =>
    phrasesIn(list).map((phrase) => [phrase, kind as CoverKind] as const)
  )
);
/** The FAA's "patchy" is a quarter or less, so two patchy covers may be more. */
const PATCHY_PERCENT = 15;
/** On a narrower path, a light airplane's wings pass over what lies beside it. */
const NARROW_FT = 40;
const THIN = /^(?:1\/(?:8|10|16)(?:TH)? ?IN|0?[1-3] ?MM|TRACE|THIN)/;
/** A drift this deep stops a light airplane, however little it covers. */
const DEEP = /^(?:\d ?FT|\d\d ?IN)/;
const PERCENT = /(?:PCT|PERCENT|%)$/;
/** The highest runway condition reading of each braking action, as the military grade them. */
const READINGS = { NIL: 5, POOR: 12, MEDIUM: 18, GOOD: 26 };
const TAKES_READING = ['RCR', 'IR', 'SLR', 'LSR', 'PSR', 'WR'];

function coversIn(part: Token[]): Cover[] {
  const covers: Cover[] = [];
  let [percent, thin] = [100, false];
  part.forEach(({ kind, text }, at) => {
    if (kind === 'figure' && PERCENT.test(text)) [percent, thin] = [parseInt(text, 10), false];
    else if (text === 'PATCHY') percent = PATCHY_PERCENT;
    else if (DEEP.test(text) && part[at + 1]?.kind !== 'beside') percent = 100;
    else if (kind === 'figure' || kind === 'extent') thin ||= THIN.test(text);
    else if (kind === 'and') [percent, thin] = [100, false];
    if (kind !== 'cover' || part[at - 1]?.kind === 'no') return;
    const cover = { kind: COVER_OF.get(text)!, percent, thin: thin && !text.includes('PACKED') };
    // Of two layers, the one beneath counts.
    if (part[at - 1]?.kind === 'more' && covers.length > 0) covers.pop();
    covers.push(part[at - 1]?.kind === 'more' ? { ...cover, thin: false } : cover);
  });
  return covers;
}

/** What lies on the cleared runway. Three parts are its thirds; two add up. */
function partsOf(clause: Token[]): Cover[][] {
  const beside = clause.findIndex(({ text }) => text.startsWith('REMAIN') || text === 'ALONG');
  const width = clause.find((_, at) => clause[at + 1]?.text.startsWith('WID'))?.text ?? '';
  const isNarrow = width.endsWith('FT') && parseInt(width, 10) < NARROW_FT;
  const cleared = beside < 0 || isNarrow ? clause : clause.slice(0, beside);
  const thirds = splitAt(cleared, ({ text }) => text === ',');
  return (thirds.length >= 3 ? thirds : [cleared]).map(coversIn);
}

/** The condition that the clauses about one runway add up to. */
export function readCondition(scope: RunwayScope, clauses: Token[][]): RunwayCondition {
  let codes: number[] = [];
  const grades: string[] = [];
  const frictions: number[] = [];
  clauses.forEach((clause) => {
    let measure = '';
    clause.forEach(({ kind, text }, at) => {
      const previous = kind === 'number' ? (clause[at - 1]?.text ?? '') : '';
      if (kind === 'friction') measure = text;
      else if (kind === 'codes' || (kind === 'number' && previous === 'RWYCC')) {
        // A runway may be reported once for each direction.
        const group = (text.match(/\d/g) ?? []).map(Number);
        if (codes.length === 0 || Math.min(...group) < Math.min(...codes)) codes = group;
      } else if (kind === 'grade') grades.push(text);
      else if (kind === 'number' && TAKES_READING.includes(previous)) {
        const least = Math.min(...text.split('/').map((one) => parseInt(one, 10)));
        grades.push(Object.entries(READINGS).find(([, most]) => least <= most)?.[0] ?? 'GOOD');
      } else if (kind === 'number' && measure && measure !== 'RCR') {
        frictions.push(Math.min(...text.split('/').map(Number)) / (text.includes('.') ? 1 : 100));
        measure = '';
      }
    });
  });
  const assessed = assessSurface({
    codes,
    brakingAction: grades.sort((a, b) => CODE_FOR_BRAKING[a]! - CODE_FOR_BRAKING[b]!)[0],
    friction: frictions.length > 0 ? Math.min(...frictions) : undefined,
    parts: codes.length > 0 ? [] : clauses.flatMap(partsOf),
  });
  return Object.assign(assessed, scope);
}
