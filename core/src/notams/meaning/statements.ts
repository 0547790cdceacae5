import { splitOn } from '../regex';
import { itemsOf, LOCATION_WORD, nounsIn } from './subjects';

/** The words on each side of one "CLSD". */
export interface Statement {
  before: string;
  after: string;
}

export const CLOSED = /\b(?:CLSD|CLOSED)\b/;
export const CLOSED_GLOBAL = new RegExp(CLOSED, 'g');
export const saysClosed = (text: string): boolean =>
  text.includes('CLSD') || text.includes('CLOSED');

const CONDITION_WORD = /\b(?:WHEN|WHENEVER|WHILE|IF|UNLESS|AFTER|DURING(?: HOURS)?|DRG)/;
const CONDITION = new RegExp(`${CONDITION_WORD.source}(?: THE)?(?: CONTROL| CTL)? $`);
const USED_AS_ADJECTIVE = /^ (?:TRAFFIC|TFC|PATTERNS?|CIRCUITS?|FIELD|AIRSPACE|LOOP)\b/;

/** Where, between two "CLSD"s, the terms of the first end and the subject of the second begins. */
function nextSubjectAt(between: string): number {
  let from = 0;
  for (const item of itemsOf(between)) {
    const start = between.indexOf(item, from);
    const noun = nounsIn(item)[0];
    if (noun && !LOCATION_WORD.test(item.slice(0, noun.from))) {
      return from === 0 ? start + item.slice(0, noun.from).replace(/ALL $/, '').length : start;
    }
    from = start + Math.max(1, item.length);
  }
  return nounsIn(between).at(-1)?.from ?? between.length;
}

/** "NA WHEN TWR CLSD", "CLOSED TRAFFIC" and "NO LONGER CLSD" close nothing. */
function closesNothing({ before, after }: Statement): boolean {
  if (/\b(?:NOT|NO LONGER|PREVIOUSLY) $/.test(before)) return true;
  if (!USED_AS_ADJECTIVE.test(after) && !CONDITION_WORD.test(before)) return false;
  const last = nounsIn(before).at(-1);
  if (USED_AS_ADJECTIVE.test(after) && (!last || before.length - last.to > 12)) return true;
  return last !== undefined && CONDITION.test(before.slice(0, last.from));
}

/** In characters; longer than any real closure's wording. */
export const MAX_CLAUSE_LENGTH = 600;

export function statementsIn(sentence: string): Statement[] {
  if (!saysClosed(sentence)) return [];
  const [first = '', ...pieces] = splitOn(sentence, CLOSED_GLOBAL);
  const statements: Statement[] = [];
  let before = first;
  pieces.forEach((piece, at) => {
    const cut = at === pieces.length - 1 ? piece.length : nextSubjectAt(piece);
    const isCondition = cut < piece.length && CONDITION.test(piece.slice(0, cut));
    const after = isCondition ? `${piece}CLSD` : piece.slice(0, cut);
    statements.push({
      before: before.slice(-MAX_CLAUSE_LENGTH),
      after: after.slice(0, MAX_CLAUSE_LENGTH),
    });
    before = isCondition ? `WHEN ${piece.slice(cut)}` : piece.slice(cut);
  });
  return statements.filter((statement) => !closesNothing(statement));
}
