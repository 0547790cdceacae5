import type { Closure } from '../types';
import { applicabilityOf } from './applicability';
import { CLOSED, inClosureWords, LONGEST_CLAUSE, statementsIn } from './statements';
import { nounsIn, subjectsOf, type Subject } from './subjects';
import { termsOf, TIME_WORDS, WAY_ROUND, type Terms } from './terms';

const SENTENCE_END = /(?<!\b[NSEW])\.(?: |$)|\.{2,}|; ?/;
/** A quick test that spares most notices the rest. */
const CLOSING_WORDS = (
  'CLSD,CLOS,CLD,SNOCLO,UNAV,UNUS,UNSAFE,UNSERV,U/S, OTS,OUT OF,DECOM,ABANDON,WITHDRAWN,SUSPENDED,SHUT,' +
  'PROHIBITED,FORBIDDEN,BLOCKED,OBSTRUCTED, ONLY,NOT AV,NOT USABLE,NOT OP,NOT PERMITTED,NOT ALLOWED,NOT AUTH'
).split(',');
const mayClose = (text: string) => CLOSING_WORDS.some((word) => text.includes(word));
const ABOUT_EQUIPMENT = /^Q[ILNOP]/;
const Q_SUBJECTS: Record<string, Closure['subject']> = { FA: 'airport', MR: 'runway' };

/** For a statement that names nothing we know: what the notice is about, judged by its opening. */
function impliedSubject(opening: string, before: string, qCode: string): Subject {
  const what = before.trim();
  const isElsewhere =
    /^(?:SVC|COM|NAV|OBST|AIRSPACE|ROUTE)\b/.test(opening) ||
    /^Q(?:[ACGILNOPRSW]|F[^A])/.test(qCode);
  if (isElsewhere) return { subject: 'facility', runwayEnds: [], what };
  const topic = subjectsOf(opening.split(CLOSED, 1)[0] ?? '').map(({ subject }) => subject);
  const isMinor = topic.every(
    (kind) => kind === 'taxiway' || kind === 'apron' || kind === 'facility'
  );
  // "CLOSED ON HOLIDAYS" goes on from the opening. A name of its own may be the airport's.
  const goesOn = what === '' || /^(?:TWY|APRON)\b/.test(opening);
  return { subject: (isMinor && goesOn && topic[0]) || 'unknown', runwayEnds: [], what };
}

function closureOf({ doubtful, ...subject }: Subject, terms: Terms): Closure {
  const part = [subject.part, terms.part].filter(Boolean).join(' ') || undefined;
  const applies = applicabilityOf({ ...terms, part });
  const isUnsure = subject.subject === 'unknown' || (doubtful && applies === 'closed');
  return { ...subject, ...terms, part, applies: isUnsure ? 'mayApply' : applies };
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

export function readClosures(body: string, qCode = ''): Closure[] {
  const coded = qCode.endsWith('LC') ? Q_SUBJECTS[qCode.slice(1, 3)] : undefined;
  if (!coded && !mayClose(body)) return [];
  const aboutEquipment = ABOUT_EQUIPMENT.test(qCode) || /^(?:OBST|NAV|COM|SVC) /.test(body);
  if (aboutEquipment && !CLOSED.test(body)) return [];
  const sentences = body.split(SENTENCE_END);
  const statements = sentences.map((sentence) =>
    mayClose(sentence) ? statementsIn(aboutEquipment ? sentence : inClosureWords(sentence)) : []
  );
  if (!coded && statements.every(({ length }) => length === 0)) return [];
  const opening = sentences[0]?.slice(0, LONGEST_CLAUSE) ?? '';
  const wayRoundAt = sentences.findLastIndex((sentence) => WAY_ROUND.test(sentence));
  const wayRound = sentences[wayRoundAt] ?? '';
  const opensAWay = !/\b(?:TAX\w*|XNG|CROSS\w*|CLSD|CLOSED)\b/.test(wayRound);
  const closures: Closure[] = [];
  for (const [at, ofSentence] of statements.entries()) {
    for (const { before, after } of ofSentence) {
      if (closures.length > MOST_CLOSURES) return [...closures, unreadClosure()];
      let subjects = subjectsOf(before);
      // "CLSD RWY 09/27" and "THE FLW ARE CLSD: TWY A, RWY 09/27" put the subject last.
      const isInverted =
        /^(?::| ?-| RWY| RUNWAY)/.test(after) &&
        (subjects.every(({ subject }) => subject === 'unknown') ||
          /\b(?:FLW|FOLLOWING)\b/.test(before)) &&
        nounsIn(after).length > 0;
      if (isInverted) subjects = subjectsOf(after);
      if (subjects.length === 0) subjects = [impliedSubject(opening, before, qCode)];
      const terms = isInverted ? {} : termsOf(after);
      if (wayRoundAt > at && opensAWay) terms.proviso ??= wayRound;
      // Hours ahead of the word, as in a list of opening times, leave open when it holds.
      if (TIME_WORDS.test(before)) subjects = subjects.map((one) => ({ ...one, doubtful: true }));
      closures.push(...subjects.map((subject) => closureOf(subject, terms)));
    }
  }
  // The Q-code says that the airport or a runway is closed, and the text named no pavement.
  if (coded && closures.every(({ subject }) => subject === 'facility')) {
    closures.push(unreadClosure(coded === 'airport' ? coded : 'unknown'));
  }
  return closures;
}
