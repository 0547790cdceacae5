import { aheadOf, piecesOf } from '../scan';
import type { Closure } from '../types';
import { applicabilityOf } from './applicability';
import { readLimitations } from './limitations';
import { readOutage } from './outage';
import { AS_ALTERNATE, inClosureWords } from './rewording';
import { mayCloseOrLimit, saysClosed } from './screening';
import { CLOSED, LONGEST_CLAUSE, statementsIn, type Statement } from './statements';
import { nounsIn, subjectsOf, type Subject } from './subjects';
import { termsOf, TIME_WORDS, WAY_ROUND, type Terms } from './terms';

/** The stop in "N. SIDE" ends nothing; the one in "U/S." or "TWY E." does. */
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
const HOURS_ALONE =
  /^(?!.*\b(?:CTC|TEL|PHONE|CALL|OFFICE|REF)\b).{0,60}(?<![\d-])[0-2]\d[0-5]\dZ? ?- ?[0-2]\d[0-5]\d/;

/** The airport or a runway is withdrawn, not available, unserviceable, closed, or barred to some. */
const CODED_CLOSED = /^Q(?:FA|MR)(?:A[CSUW]|L[BCINPV])$/;
const NO_ALTERNATE = new RegExp(`(?:AVBL|AVAILABLE)${AS_ALTERNATE}`);

const isMinor = (kind?: Closure['subject']) => kind === 'taxiway' || kind === 'apron';
const codedSubject = (qCode: string) => Q_SUBJECTS[qCode.slice(1, 3)];

/** For a statement that names nothing we know: what the notice is about, judged by its opening. */
function impliedSubject(opening: string, before: string, qCode: string): Subject {
  const what = before.trim();
  const isElsewhere =
    /^(?:SVC|COM|NAV|OBST|AIRSPACE|ROUTE)\b/.test(opening) ||
    /^Q(?:[ACGILNOPRSW]|F[^A])/.test(qCode);
  if (isElsewhere) return { subject: 'facility', runwayEnds: [], what };
  const coded = codedSubject(qCode);
  if (coded && isMinor(coded)) return { subject: coded, runwayEnds: [], what };
  const topic = subjectsOf(aheadOf(opening, CLOSED)).map(({ subject }) => subject);
  const isAside = topic.every((kind) => isMinor(kind) || kind === 'facility');
  // "CLOSED ON HOLIDAYS" goes on from the opening. A name of its own may be the airport's.
  const goesOn = what === '' || /^(?:TWY|APRON)\b/.test(opening);
  return { subject: (isAside && goesOn && topic[0]) || 'unknown', runwayEnds: [], what };
}

function closureOf(found: Subject, terms: Terms): Closure {
  const { subject, runwayEnds, allRunways, what, doubtful } = found;
  const { to, except, proviso } = terms;
  const part =
    found.part && terms.part ? `${found.part} ${terms.part}` : (found.part ?? terms.part);
  const stated = applicabilityOf({ to, except, part, proviso });
  const applies = subject === 'unknown' || (doubtful && stated === 'closed') ? 'mayApply' : stated;
  return { subject, applies, runwayEnds, allRunways, what, part, to, except, proviso };
}

/** Stands for a closure that is known to be there, though its words could not be read. */
export const unreadClosure = (subject: Closure['subject'] = 'unknown'): Closure => ({
  subject,
  applies: 'mayApply',
  runwayEnds: [],
  what: '',
});

/** No real notice closes more things. */
const MOST_CLOSURES = 60;

/** Under a taxiway's Q-code, the runway of "RWY 09 EXIT A3 CLSD" only says where the taxiway is. */
function asCoded(found: Subject, before: string, coded: Closure['subject']): Subject[] {
  if (found.subject !== 'runway') return [found];
  if (found.doubtful) return [];
  const namesMinor = nounsIn(found.part ?? '').some(({ kind }) => isMinor(kind));
  return [namesMinor ? { subject: coded, runwayEnds: [], what: before.trim() } : found];
}

function closuresOf(
  { before, after }: Statement,
  { opening, qCode, laterProviso }: { opening: string; qCode: string; laterProviso?: string }
): Closure[] {
  let subjects = subjectsOf(before);
  const coded = codedSubject(qCode);
  if (coded && isMinor(coded)) subjects = subjects.flatMap((one) => asCoded(one, before, coded));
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
  // Hours ahead of the word, as in a list of opening times, leave open when it holds.
  const hasHoursAhead = TIME_WORDS.test(before);
  return subjects.map((one) => closureOf(hasHoursAhead ? { ...one, doubtful: true } : one, terms));
}

/** The last sentence that may soften the closures before it, with a way round them or their hours. */
const lastProvisoIn = (sentences: string[]) =>
  sentences.findLastIndex(
    (sentence, at) =>
      at > 0 &&
      (WAY_ROUND.test(sentence) ||
        (HOURS_ALONE.test(sentence) && nounsIn(sentence).length === 0)) &&
      !/\b(?:TAX\w*|XNG|CROSS\w*|FUEL|CLSD|CLOSED)\b/.test(sentence)
  );

function readSentences(body: string, qCode: string): Closure[] {
  const aboutEquipment = ABOUT_EQUIPMENT.test(qCode) || /^(?:OBST|NAV|COM|SVC) /.test(body);
  if (!(aboutEquipment ? saysClosed(body) : mayCloseOrLimit(body))) return [];
  const sentences =
    body.includes('.') || body.includes(';') ? piecesOf(body, SENTENCE_END) : [body];
  const opening = sentences[0]?.slice(0, LONGEST_CLAUSE) ?? '';
  let provisoAt: number | undefined;
  const closures: Closure[] = [];
  for (const [at, sentence] of sentences.entries()) {
    if (sentences.length > 1 && !mayCloseOrLimit(sentence)) continue;
    const isReworded = !aboutEquipment && (at > 0 || !ABOUT_LIGHTS_OR_SERVICES.test(qCode));
    const statements = statementsIn(isReworded ? inClosureWords(sentence) : sentence);
    if (isReworded && statements.length === 0) closures.push(...readLimitations(sentence));
    for (const statement of statements.slice(0, MOST_CLOSURES + 1)) {
      provisoAt ??= lastProvisoIn(sentences);
      const laterProviso = provisoAt > at ? sentences[provisoAt] : undefined;
      closures.push(...closuresOf(statement, { opening, qCode, laterProviso }));
    }
    if (closures.length > MOST_CLOSURES) return [...closures, unreadClosure()];
  }
  return closures;
}

export function readClosures(body: string, qCode = ''): Closure[] {
  const closures = readSentences(body, qCode);
  const isCoded =
    CODED_CLOSED.test(qCode) &&
    (qCode.endsWith('LC') || !(NO_ALTERNATE.test(body) || readOutage(body)));
  // The Q-code is believed when the text names no pavement in words that are known.
  if (isCoded && closures.every(({ subject }) => subject === 'facility')) {
    closures.push(unreadClosure(qCode === 'QFALC' ? 'airport' : 'unknown'));
  }
  return closures;
}
