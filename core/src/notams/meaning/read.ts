import type { TimeSpan } from '../../time';
import type { Closure, Notam, NotamFields } from '../types';
import { classify, isProcedure, keywordOf, saysClosed, topicOf, type Topic } from './classify';
import { unreadClosure } from './closures';
import { readOutage, readUnlitRunways } from './outage';
import { readCondition } from './runwayConditions';
import { readStatements, type Statements } from './statements';
import { isOfTheField, markLandmarks } from './subjects';
import { tokenize, type Token } from './tokens';
import { anyOf } from './vocabulary';

type Reading = Pick<
  Notam,
  'type' | 'closures' | 'runwayConditions' | 'outage' | 'unlit' | 'unread' | 'worthNoting'
>;
export const emptyReading = (type: Notam['type'] = 'OTHER'): Reading => ({
  type,
  closures: [],
  runwayConditions: [],
  unread: [],
});

/** In characters and in tokens. The longest real notices about an airport have a third of these. */
const [MAX_READ_LENGTH, MAX_SENTENCE_LENGTH] = [15_000, 150];
const NOTED = ['works', 'length', 'duty'];
/** A sentence that tells the state of the airport or a runway. "RWY 09, CRANE…" is only a heading. */
const TURNS_TO_FIELD =
  /^(?:AD|AP|AD AP|AIRPORT|AERODROME|RWY|RUNWAY)(?: [\d/LRC]+)? (?:IS |BEING )?(?:CL[SO]|NOT |UN[AUS]|U\/S|PPR|[A-Z]+ED\b)/;
/** What the FAA's service gives, with no heading, in place of a text that it lacks. */
const MISSING_TEXT = 'NOT AVAILABLE';
const ENGLISH = 'ENGLISH TEXT';
const NAMES_OF_THE_FIELD =
  'RWY,RUNWAY, AD , AP ,AERODROME,AIRPORT,FIELD,LDG,LANDING, ARR, OPS,TKOF, NO ,FLD'.split(',');
/** The issuer says that use of the airport or a runway is limited, on request, or withdrawn. */
const CODED_LIMIT = /^Q(?:FA|MR)(?:L.|A[MPRU])$/;

const isFigureOfTime = anyOf('time number');
const turnsToField = (text: string) => 'AR'.includes(text.charAt(0)) && TURNS_TO_FIELD.test(text);

/** Obstacles, airspace and publications are most of all notices, and seldom name the field. */
const needsOnlySubject = ({ body, format }: NotamFields, keyword: string, topic: Topic) =>
  !saysClosed(body) &&
  ((topic === 'publication' && (format === 'fdc' || !/\b(?:VFR|GA)\b/.test(body))) ||
    ((keyword === 'OBST' || keyword === 'AIRSPACE') &&
      !NAMES_OF_THE_FIELD.some((name) => body.includes(name))));

function sentencesOf(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [];
  let sentence: Token[] | undefined;
  for (let at = 0; at < tokens.length; at++) {
    if (tokens[at]!.kind !== 'stop') {
      if (!sentence || sentence.length >= MAX_SENTENCE_LENGTH) sentences.push((sentence = []));
      sentence.push(tokens[at]!);
      // A table of hours runs on past its periods.
    } else if (tokens[at - 1]?.kind !== 'time' || !isFigureOfTime(tokens[at + 1]))
      sentence = undefined;
  }
  sentences.forEach(markLandmarks);
  return sentences;
}

/** A Q code that says closed is believed where the text does not say so, or lift it. */
function codedClosures(qCode: string, { closures, meanings, unread }: Statements): Closure[] {
  if (qCode !== 'QFALC' && qCode !== 'QMRLC') return [];
  if (meanings.includes('lifted') && unread.length === 0) return [];
  if (qCode === 'QMRLC')
    return closures.some(({ subject }) => subject !== 'facility') ? [] : [unreadClosure()];
  const agrees = closures.some(
    (one) => isOfTheField(one) && one.applies !== 'doesNotApply' && !one.onlyFor
  );
  return agrees ? [] : [unreadClosure('airport')];
}

export function readMessage(fields: NotamFields, validity: TimeSpan): Reading {
  const { body, format, location, qCode = '' } = fields;
  if (format === 'bare' && body === MISSING_TEXT) return { ...emptyReading(), worthNoting: true };
  const keyword = keywordOf(body);
  const isAmendment = isProcedure(body, keyword) && !qCode.endsWith('LC');
  const filed = isAmendment ? 'publication' : topicOf(fields, keyword);
  const turn = filed === 'publication' && body.split('. ').find(turnsToField);
  if (isAmendment && !turn) return emptyReading();
  const topic = turn ? 'air' : filed;
  const isCodedLimit = CODED_LIMIT.test(qCode);
  if (needsOnlySubject(fields, keyword, topic) && !isCodedLimit)
    return emptyReading(classify(fields, keyword, []));

  const english = body.startsWith('TESTO ') ? body.indexOf(ENGLISH) : -1;
  const end = Math.min(body.length, MAX_READ_LENGTH);
  const name = topic === 'field' ? location : '';
  const start = english < 0 ? body.indexOf(turn || '') : english + ENGLISH.length;
  const sentences = sentencesOf(tokenize(body, start, end, name));
  const statements = readStatements(sentences, { message: body, validity, topic, qCode });
  const { conditions, meanings, unread } = statements;
  const closures = statements.closures.concat(codedClosures(qCode, statements));
  if (end < body.length && (topic === 'field' || saysClosed(body.slice(end))))
    unread.push({ from: end, to: body.length });

  const classified = classify(fields, keyword, closures);
  const limitsUse =
    classified === 'CLOSURE' || (classified === 'RESTRICTION' && closures.length > 0);
  const type =
    (conditions.length > 0 || format === 'snowtam') && !limitsUse ? 'RUNWAY' : classified;
  const opening = sentences[0];
  let unlit: Reading['unlit'];
  if (topic !== 'air')
    sentences.forEach((sentence) => (unlit ??= readUnlitRunways(sentence, qCode)));
  return {
    type,
    closures,
    runwayConditions: conditions.map(({ scope, clauses }) => readCondition(scope, clauses)),
    outage: opening && !limitsUse && type !== 'OBSTACLE' ? readOutage(opening, body) : undefined,
    unlit,
    unread,
    worthNoting: meanings.some((one) => NOTED.includes(one)) || isCodedLimit || undefined,
  };
}
