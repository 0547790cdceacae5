import { textBefore, splitOn } from '../regex';
import type { Closure } from '../types';
import { applicabilityOf } from './applicability';
import { readLimitations } from './limitations';
import { readOutage } from './outage';
import { AS_ALTERNATE, rewriteAsClosure } from './rewording';
import { mayCloseOrLimit, saysClosed } from './screening';
import { CLOSED, MAX_CLAUSE_LENGTH, statementsIn, type Statement } from './statements';
import { isTaxiwayOrApron, nounsIn, subjectsOf, type Subject } from './subjects';
import { termsOf, TIME_WORDS, EXCEPTION_WORDS, type Terms } from './terms';

/** The period in "N. SIDE" does not end a sentence; the one in "U/S." or "TWY E." does. */
const SENTENCE_END =
  /\.(?!(?<=[ .][NSEW]\.) (?:SIDE|END|OF|RAMP|APRON|APN|HALF|\d))(?: |$)|\.{2,}|; ?/g;
const ABOUT_EQUIPMENT = /^Q[INOP]/;
/** Such an outage may be followed by its effect: "RWY LGT U/S. AD NOT AVBL AT NIGHT". */
const ABOUT_LIGHTS_OR_SERVICES = /^Q(?:[CLS]|F[^A])/;
const Q_SUBJECTS: Record<string, Closure['subject']> = {
  FA: 'airport',
  MR: 'runway',
  MX: 'taxiway',
  MY: 'taxiway',
  MK: 'apron',
  MN: 'apron',
  MP: 'apron',
};
/** A sentence that only gives hours, which are then those of the closure before it. */
const HOURS_ONLY =
  /^(?!.*\b(?:CTC|TEL|PHONE|CALL|OFFICE|REF)\b).{0,60}(?<![\d-])[0-2]\d[0-5]\dZ? ?- ?[0-2]\d[0-5]\d/;

/** The airport or a runway is withdrawn, not available, unserviceable, closed, or barred to some. */
const CODED_CLOSED = /^Q(?:FA|MR)(?:A[CSUW]|L[BCINPV])$/;
const NO_ALTERNATE = new RegExp(`(?:AVBL|AVAILABLE)${AS_ALTERNATE}`);

const codedSubject = (qCode: string) => Q_SUBJECTS[qCode.slice(1, 3)];

/** For a statement with no known subject: infers one from the notice's first sentence. */
function impliedSubject(opening: string, before: string, qCode: string): Subject {
  const what = before.trim();
  const isElsewhere =
    /^(?:SVC|COM|NAV|OBST|AIRSPACE|ROUTE)\b/.test(opening) ||
    /^Q(?:[ACGILNOPRSW]|F[^A])/.test(qCode);
  if (isElsewhere) return { subject: 'facility', runwayEnds: [], what };
  const coded = codedSubject(qCode);
  if (coded && isTaxiwayOrApron(coded)) return { subject: coded, runwayEnds: [], what };
  const topic = subjectsOf(textBefore(opening, CLOSED)).map(({ subject }) => subject);
  const isSecondary = topic.every((kind) => isTaxiwayOrApron(kind) || kind === 'facility');
  // "CLOSED ON HOLIDAYS" continues the first sentence. An unknown name may be the airport.
  const continuesOpening = what === '' || /^(?:TWY|APRON)\b/.test(opening);
  return {
    subject: (isSecondary && continuesOpening && topic[0]) || 'unknown',
    runwayEnds: [],
    what,
  };
}

function closureOf(found: Subject, terms: Terms): Closure {
  const { subject, runwayEnds, allRunways, what, uncertain } = found;
  const { to, except, proviso } = terms;
  const part =
    found.part && terms.part ? `${found.part} ${terms.part}` : (found.part ?? terms.part);
  const stated = applicabilityOf({ to, except, part, proviso });
  const applies = subject === 'unknown' || (uncertain && stated === 'closed') ? 'mayApply' : stated;
  return { subject, applies, runwayEnds, allRunways, what, part, to, except, proviso };
}

/** A placeholder for a closure whose wording could not be read. */
export const unreadClosure = (subject: Closure['subject'] = 'unknown'): Closure => ({
  subject,
  applies: 'mayApply',
  runwayEnds: [],
  what: '',
});

/** No real notice closes more things. */
const MAX_CLOSURES = 60;

/** Under a taxiway's Q-code, the runway of "RWY 09 EXIT A3 CLSD" only says where the taxiway is. */
function applyQCode(found: Subject, before: string, coded: Closure['subject']): Subject[] {
  if (found.subject !== 'runway') return [found];
  if (found.uncertain) return [];
  const namesTaxiwayOrApron = nounsIn(found.part ?? '').some(({ kind }) => isTaxiwayOrApron(kind));
  return [namesTaxiwayOrApron ? { subject: coded, runwayEnds: [], what: before.trim() } : found];
}

function closuresOf(
  { before, after }: Statement,
  { opening, qCode, laterProviso }: { opening: string; qCode: string; laterProviso?: string }
): Closure[] {
  let subjects = subjectsOf(before);
  const coded = codedSubject(qCode);
  if (coded && isTaxiwayOrApron(coded))
    subjects = subjects.flatMap((one) => applyQCode(one, before, coded));
  // "CLSD RWY 09/27" and "THE FLW ARE CLSD: TWY A, RWY 09/27" put the subject last.
  const isInverted =
    /^(?::| ?-| RWY| RUNWAY)/.test(after) &&
    (subjects.every(({ subject }) => subject === 'unknown') ||
      /\b(?:FLW|FOLLOWING)\b/.test(before)) &&
    nounsIn(after).length > 0;
  if (isInverted) subjects = subjectsOf(after);
  if (subjects.length === 0) subjects = [impliedSubject(opening, before, qCode)];
  const also = /^,? (?:AS WELL AS|TOGETHER WITH|INCL|INCLUDING|AND) (?=RWY|RUNWAY)/.exec(after);
  if (also)
    subjects.push(
      ...subjectsOf(after.slice(also[0].length)).map((one) => ({ ...one, doubtful: true }))
    );
  const terms = isInverted ? {} : termsOf(after);
  if (laterProviso) terms.proviso ??= laterProviso;
  // Hours before "CLSD", as in a list of opening times, make its timing uncertain.
  const hasHoursAhead = TIME_WORDS.test(before);
  return subjects.map((one) => closureOf(hasHoursAhead ? { ...one, uncertain: true } : one, terms));
}

/** The last sentence that gives earlier closures an exception (such as PPR) or hours. */
const lastProvisoIn = (sentences: string[]) =>
  sentences.findLastIndex(
    (sentence, at) =>
      at > 0 &&
      (EXCEPTION_WORDS.test(sentence) ||
        (HOURS_ONLY.test(sentence) && nounsIn(sentence).length === 0)) &&
      !/\b(?:TAX\w*|XNG|CROSS\w*|FUEL|CLSD|CLOSED)\b/.test(sentence)
  );

function readSentences(body: string, qCode: string): Closure[] {
  const aboutEquipment = ABOUT_EQUIPMENT.test(qCode) || /^(?:OBST|NAV|COM|SVC) /.test(body);
  if (!(aboutEquipment ? saysClosed(body) : mayCloseOrLimit(body))) return [];
  const sentences = body.includes('.') || body.includes(';') ? splitOn(body, SENTENCE_END) : [body];
  const opening = sentences[0]?.slice(0, MAX_CLAUSE_LENGTH) ?? '';
  let provisoAt: number | undefined;
  const closures: Closure[] = [];
  for (const [at, sentence] of sentences.entries()) {
    if (sentences.length > 1 && !mayCloseOrLimit(sentence)) continue;
    const isReworded = !aboutEquipment && (at > 0 || !ABOUT_LIGHTS_OR_SERVICES.test(qCode));
    const statements = statementsIn(isReworded ? rewriteAsClosure(sentence) : sentence);
    if (isReworded && statements.length === 0) closures.push(...readLimitations(sentence));
    for (const statement of statements.slice(0, MAX_CLOSURES + 1)) {
      provisoAt ??= lastProvisoIn(sentences);
      const laterProviso = provisoAt > at ? sentences[provisoAt] : undefined;
      closures.push(...closuresOf(statement, { opening, qCode, laterProviso }));
    }
    if (closures.length > MAX_CLOSURES) return [...closures, unreadClosure()];
  }
  return closures;
}

export function readClosures(body: string, qCode = ''): Closure[] {
  const closures = readSentences(body, qCode);
  const isCoded =
    CODED_CLOSED.test(qCode) &&
    (qCode.endsWith('LC') || !(NO_ALTERNATE.test(body) || readOutage(body)));
  // Trust the Q-code when the text names no recognized airport, runway, taxiway or apron.
  if (isCoded && closures.every(({ subject }) => subject === 'facility')) {
    closures.push(unreadClosure(qCode === 'QFALC' ? 'airport' : 'unknown'));
  }
  return closures;
}
