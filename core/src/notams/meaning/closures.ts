import { flatMap, textBefore, splitOn } from '../regex';
import type { Closure } from '../types';
import { applicabilityOf } from './applicability';
import { isForSpecialCases, mentionsOthers } from './audience';
import { barsFlight, readBans } from './bans';
import type { Topic } from './classify';
import { readOutage } from './outage';
import { rewriteAsClosure } from './rewording';
import { CLOSED, MAX_CLAUSE_LENGTH, saysClosed, statementsIn, type Statement } from './statements';
import { isTaxiwayOrApron, nounsIn, subjectsOf, type Subject } from './subjects';
import { termsOf, TIME_WORDS, EXCEPTION_WORDS, type Terms } from './terms';
import { gistOf, isRoutine } from './topics';

/** The period in "N. SIDE" does not end a sentence; the one in "U/S." or "TWY E." does. */
const SENTENCE_END =
  /\.(?!(?<=[ .][NSEW]\.) (?:SIDE|END|OF|RAMP|APRON|APN|HALF|\d))(?: |$)|\.{2,}|; ?/g;
/** Such an outage may be followed by its effect: "RWY LGT U/S. AD NOT AVBL AT NIGHT". */
const OPENS_WITH_OUTAGE = /^Q(?:[CLS]|F[^A])/;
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

/** The airport or a runway is withdrawn, not available, closed, barred to some, on request or limited. */
const CODED_LIMIT = /^Q(?:FA|MR)(?:A[CMPRSUW]|L[BCINPTV])$/;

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
  const { subject, runwayEnds, allRunways, surface, what, uncertain } = found;
  const { to, except, proviso } = terms;
  const part =
    found.part && terms.part ? `${found.part} ${terms.part}` : (found.part ?? terms.part);
  const { applies: stated, onlyFor } = applicabilityOf({ to, except, part, proviso });
  const applies = stated === 'closed' && (subject === 'unknown' || uncertain) ? 'mayApply' : stated;
  return {
    subject,
    applies,
    onlyFor,
    runwayEnds,
    allRunways,
    surface,
    what,
    part,
    to,
    except,
    proviso,
  };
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
  { opening, qCode }: { opening: string; qCode: string }
): Closure[] {
  let subjects = subjectsOf(before);
  const coded = codedSubject(qCode);
  if (coded && isTaxiwayOrApron(coded))
    subjects = flatMap(subjects, (one) => applyQCode(one, before, coded));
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
      ...subjectsOf(after.slice(also[0].length)).map((one) => ({ ...one, uncertain: true }))
    );
  const terms = isInverted ? {} : termsOf(after);
  // Hours before "CLSD", as in a list of opening times, make its timing uncertain.
  const hasHoursAhead = TIME_WORDS.test(before);
  return subjects.map((one) => closureOf(hasHoursAhead ? { ...one, uncertain: true } : one, terms));
}

const isOfTheField = ({ subject }: { subject: Closure['subject'] }) =>
  subject === 'airport' || subject === 'runway' || subject === 'unknown';

/** Whether a later sentence gives a closure hours, or an exception that a private flight may use. */
function loosens(sentence: string, { subject, runwayEnds }: Closure): boolean {
  if (HOURS_ONLY.test(sentence) && nounsIn(sentence).length === 0) return true;
  if (!EXCEPTION_WORDS.test(sentence) || saysClosed(sentence)) return false;
  if (isForSpecialCases(sentence) || /\b(?:FUEL|HANDLING|CUSTOMS)\b/.test(sentence)) return false;
  const named = subjectsOf(sentence).flatMap((one) => one.runwayEnds);
  return (
    subject !== 'runway' || named.length === 0 || named.some((end) => runwayEnds.includes(end))
  );
}

function withLaterTerms(closure: Closure, later: string[]): Closure {
  const proviso = closure.applies === 'closed' && later.find((one) => loosens(one, closure));
  return proviso ? { ...closure, applies: 'mayApply', proviso } : closure;
}

interface Context {
  qCode: string;
  topic: Topic;
  /** The notice reports a runway's condition, which explains a Q code that says "limited". */
  isReport: boolean;
}

/** What a ban that names nothing is about: the runways that the notice opens with, or the airport. */
function impliedByNotice(opening: string, qCode: string): Subject[] {
  const runways = subjectsOf(opening).filter(({ runwayEnds }) => runwayEnds.length > 0);
  if (runways.length > 0) return runways;
  return subjectsOf(qCode.startsWith('QMR') ? 'RWY' : 'AD');
}

const GOES_ON_TO_FIELD = /[.,] (?:RWY [\d/LRC]+|AD|AERODROME) (?:NOT|UN|PPR|RESERVED|ONLY)/;
/** What a full apron or a blocked taxiway may lead to. */
const STOPS_ARRIVALS = /\b(?:ARRIVALS|LANDINGS|FLYING|VISITING)\b/;
/** It only points to a supplement to the AIP. */
const ANNOUNCEMENT = /^TRIGGER|^.{0,120} AIP SUP .{0,12}SUBJECT/;
const MAX_SENTENCES = 200;

function readSentences(body: string, context: Context): Closure[] {
  const { qCode, topic } = context;
  // "ILS RWY 08 U/S" closes nothing, but "CRANE ERECTED. RWY 08 NOT AVBL" does.
  const onlyIfClosed = topic === 'air' ? !GOES_ON_TO_FIELD.test(body) : ANNOUNCEMENT.test(body);
  if (onlyIfClosed && !saysClosed(body)) return [];
  const sentences = body.includes('.') || body.includes(';') ? splitOn(body, SENTENCE_END) : [body];
  const opening = sentences[0]?.slice(0, MAX_CLAUSE_LENGTH) ?? '';
  const closures: Closure[] = [];
  const mayImply = topic === 'field' || /^Q[CFLS]/.test(qCode);
  const implied = () => impliedByNotice(opening, qCode);
  let opensAside: boolean | undefined;
  for (const [at, sentence] of sentences.entries()) {
    const isReworded =
      !onlyIfClosed && (at > 0 || (topic !== 'air' && !OPENS_WITH_OUTAGE.test(qCode)));
    const statements = statementsIn(isReworded ? rewriteAsClosure(sentence) : sentence);
    const found = flatMap(statements.slice(0, MAX_CLOSURES + 1), (statement) =>
      closuresOf(statement, { opening, qCode })
    );
    const bars = !onlyIfClosed && barsFlight(sentence);
    const mayBan = !onlyIfClosed && (topic === 'field' || found.length === 0 || bars);
    if (mayBan && !found.some(isOfTheField)) {
      if (at > 0 && topic === 'field') opensAside ??= isRoutine(opening) || mentionsOthers(opening);
      const isAside = topic !== 'field' || (at > 0 && (closures.length > 0 || opensAside === true));
      const isException = closures.some(isOfTheField) && EXCEPTION_WORDS.test(sentence);
      const isOfFlights =
        !isException && (mayImply || bars || (at > 0 && STOPS_ARRIVALS.test(sentence)));
      found.push(...readBans(sentence, { isAside, implied: isOfFlights ? implied : undefined }));
    }
    if (found.length === 0) continue;
    const later = sentences.slice(at + 1, at + MAX_SENTENCES);
    closures.push(...found.map((closure) => withLaterTerms(closure, later)));
    if (closures.length > MAX_CLOSURES) return [...closures, unreadClosure()];
  }
  return closures;
}

/** What the notice closes, or bars to some. The Q code is believed where the text is not understood. */
export function readClosures(body: string, context: Context): Closure[] {
  const { qCode, isReport } = context;
  const closures = readSentences(body, context);
  if (!CODED_LIMIT.test(qCode)) return closures;
  if (qCode === 'QFALC') {
    const agrees = closures.some(
      (one) => isOfTheField(one) && one.applies !== 'doesNotApply' && !one.onlyFor
    );
    return agrees ? closures : [...closures, unreadClosure('airport')];
  }
  const opening = body.slice(0, MAX_CLAUSE_LENGTH);
  const subject = gistOf(body);
  const isUnderstood = qCode.endsWith('LC')
    ? closures.some((one) => one.subject !== 'facility' || /STRIP|RWY/.test(one.what))
    : closures.length > 0 ||
      isReport ||
      isRoutine(subject) ||
      mentionsOthers(subject) ||
      readOutage(body);
  if (isUnderstood) return closures;
  if (qCode.endsWith('LC') || /A[SUW]$/.test(qCode)) return [...closures, unreadClosure()];
  return impliedByNotice(opening, qCode).map(({ subject, runwayEnds, what }) => ({
    ...unreadClosure(subject),
    runwayEnds,
    what,
    limitation: opening,
  }));
}
