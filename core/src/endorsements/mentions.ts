import { daysIn, splitClauses, type Clause } from './clauses';
import { PATTERNS, REQUESTS, type Topic } from './phrases';

/** How the scenario speaks of a topic. `lacking` is "has never flown a tailwheel". */
type Stance = 'wanted' | 'denied' | 'done' | 'lacking';

/** How plainly a topic is asked for. The plainest are the request, and the rest are asides. */
export const WEIGHT = { unrelated: 0, remark: 1, finished: 2, asked: 3 };

export interface Mention {
  topic: Topic;
  words: string;
  start: number;
  end: number;
  clause: Clause;
  /** The text of its clause up to it, and from it on. */
  lead: string;
  rest: string;
  /** The text back to the mention before, and on to the next. */
  before: string;
  after: string;
  stance: Stance;
  weight: number;
}

const FILLER =
  '(?: (?:an?|the|any|his|her|their|its|of|for|to|be|in|into|at|on|as|yet|quite|ready|need|needs|want|going|go|doing|do|fly|flying|enter|entering|taking|real|current|valid|both|been))*';
const cue = (words: string) => new RegExp(`\\b(?:${words})${FILLER} $`);

const LACKS = cue(
  '(?:hasnt|never)(?: (?:had|done|flown|flew|taken|took|got|gotten|passed|held))?|not (?:have|hold)|(?:has|with) no|lacks?|missing'
);
const DENIES = cue(
  'no|not|non|nor|neither|without|except|skip(?:ping)?|avoid(?:s|ing)?|nothing|(?:stay\\w*|keep\\w*|remain\\w*) out|outside|clear|under(?:neath)?|below|beneath|near|next to|close to|away from|instead|rather than'
);
const HOLDS = cue('has|have|holds?|holding|got|earned|with');
const ALREADY = cue(
  'already(?: \\w+){0,2}|current|previously(?: \\w+)?|used to|(?:was|been|is) (?:signed|endorsed)(?: off)? for'
);

const NOUN = '(?: (?:endorsement|training|rating|time|test|flight|work|stuff))*';
const follows = (words: string) =>
  new RegExp(`^${NOUN}(?: (?:is|are|was|all|still|has been))* (?:${words})\\b`);
const THEN_DENIED = follows(
  'not (?:needed|required|necessary|planned|involved|due)|not yet *(?=[,;]|$)|(?:comes? )?later|can wait|shelf|veil|nearby'
);
const THEN_HELD = follows(
  '(?:already )?(?:current|valid|good|ok|fine|held|signed|in hand|up to date)(?! to go)|already'
);
const THEN_FINISHED = follows('done|passed|complete|completed|finished|met|out of the way|score');
const THEN_ABSENT =
  /^ (?:time|experience|hours|endorsement(?! (?:needed|required))|in (?:\w+ ){1,3}year|since|for \w+ year)\b/;

/** The nearest of these before a topic, in its clause, says how the topic stands. */
const VERBS = {
  wanted:
    'wants?|needs?|needing|ready|due|like to|(?:id|would) like|going|about to|s?hell|will|planning|next|send\\w*|let|take|taking',
  past: '(?<!hasnt |not |never )(?:finished|completed|logged|passed|did|done|flew|flown|took|met)|been(?= flying| doing| solo)|built|practi[cs]ed|went|after|dual|\\d+(?: %| percent)? on',
  side: 'hop(?:es?|ing)|(?:start|begin)\\w*|work\\w* (?:on|towards?)|towards?|(?:study|prep|train)\\w* for|(?:requirements?|hours) for|ahead of|prior to|before|until|once|when',
  unrelated:
    'liv(?:es?|ing)|works?(?! \\w*(?:on|towards?)\\b)|driv(?:es?|ing)|grew|become|be an?|(?:think|dream)\\w* of|(?<!is |its |at )about(?! to| \\d)|considering|interested in|forward to|afraid|lov(?:es?|ed)|enjoys',
};
const ANY_VERB = new RegExp(`\\b(?:(${Object.values(VERBS).join(')|(')}))\\b`, 'g');

function verbBefore(lead: string) {
  const last = [...lead.matchAll(ANY_VERB)].pop();
  return last && (Object.keys(VERBS).find((_, at) => last[at + 1]) as keyof typeof VERBS);
}

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|(?:sept?|nov|dec)(?:ember)?|oct(?:ober)?|spring|summer|fall|autumn|winter)\\b';
const SOON = /\b(?:tomorrow|tmrw|this week\w*|next week|coming up)\b/;
const HOURS = /\b(?:hours?|hrs?)(?: of| at)? _|_(?: \w+)? (?:time|hours|experience|requirements)\b/;
const LATELY = /\b(?:yesterday|last (?:night|week\w*|\w+day)|day ago)\b/;
const LONG_AGO = new RegExp(
  `\\b(?:(?:last|back in) (?:month|year|${MONTH})|(?:week|month|year) ago|in (?:19|20)\\d\\d|(?:was|had|did|got|\\w+ed) .*\\bin (?:${MONTH}))`
);
const FAR_OFF = new RegExp(
  `\\b(?:(?:next|in|for|until|this) (?:the )?(?:${MONTH})|next (?:month|year)|in (?:\\w+ ){1,3}month|month (?:away|out|off)\\b|after .*\\b(?:will|well|s?hell)\\b)`
);
const SOME_DAY =
  /\b(?:eventually|some ?day|one day|later|after that|afterwards?|future|down the (?:road|line)|long term|dream|career|goal)\b/;

/** Things that a pilot holds, as against flights and tests, which one can "have" tomorrow. */
const HOLDABLE =
  /^(complex|high|tailwheel|gliderLaunch|spins|private|commercial|instrument$|instructor|atp$|sport$|recreational)/;
/** What is behind the pilot once flown or passed. Any other training is signed for then. */
const STEPS =
  /^(solo|firstSolo|crossCountry|knowledge|practical|fundamentals|night|classB|towered|distance|otherAirport|repeated)$/;
const RATINGS = /^(sport|recreational|private|commercial|instrument|atp)$|nstructor$/;

export const isRating = ({ topic }: Mention): boolean => RATINGS.test(topic);

/** From the words right beside a mention. `tail` follows the list that it is in. */
function adjacentStance({ topic, words, before, after }: Mention, tail: string) {
  if (topic === 'soloed') return LACKS.test(before) || DENIES.test(before) ? 'lacking' : 'done';
  if (LACKS.test(before)) return 'lacking';
  if (DENIES.test(before))
    return THEN_ABSENT.test(after) || /current/.test(words + before) ? 'lacking' : 'denied';
  if (THEN_DENIED.test(after)) return 'denied';
  // The pre-solo test is signed for once it is passed.
  if (words.startsWith('pre solo')) return 'wanted';
  if (ALREADY.test(before) || THEN_HELD.test(tail) || words === 'instrument current') return 'done';
  const holdable =
    HOLDABLE.test(topic) && !/^ (?:airplane|plane|aircraft|lesson|training|checkout)/.test(after);
  if (HOLDS.test(before) && (holdable || after.startsWith(' endorsement'))) return 'done';
  return STEPS.test(topic) && THEN_FINISHED.test(tail) ? 'done' : undefined;
}

/** From the verb and the time that its clause gives. */
function clauseStance({ topic, clause, lead, rest, after }: Mention): Partial<Mention> {
  const { text, subject } = clause;
  const verb = verbBefore(lead);
  const isRequest = REQUESTS.includes(topic);
  if (verb === 'unrelated' || SOME_DAY.test(text)) return { weight: WEIGHT.unrelated };
  if (subject === 'other' || verb === 'side' || (isRequest && /\bmy (?:own )?$/.test(lead)))
    return { weight: WEIGHT.remark };

  const isLogged = STEPS.test(topic) && topic !== 'firstSolo' && HOURS.test(`${lead}_${rest}`);
  const isPast = verb === 'past' || LONG_AGO.test(text) || LATELY.test(text) || isLogged;
  if (!isPast || verb === 'wanted' || SOON.test(after))
    return isRequest && FAR_OFF.test(text) ? { weight: WEIGHT.remark } : {};
  if (STEPS.test(topic) || (HOLDABLE.test(topic) && LONG_AGO.test(text))) return { stance: 'done' };
  if (!isRequest || topic === 'failed' || /\b(?:today|morning|just)\b/.test(text)) return {};
  if (!LONG_AGO.test(text)) return { weight: WEIGHT.finished };
  const days = topic === 'flightReview' && daysIn(text);
  return days ? { stance: days < 2 * 365 ? 'done' : 'lacking' } : { weight: WEIGHT.remark };
}

const ASKS = new RegExp(
  `(?<!(?:hasnt|not|never) (?:yet |been )?)\\b(?:${VERBS.wanted}|(?:to|mon|tues|wednes|thurs|fri|satur|sun)days?|tomorrow|this \\w+|endorse\\w*|sign\\w*|checkout|recommend\\w*|scheduled|booked|ask\\w*|can|gave|checked|reviewed)\\b`
);
const DESCRIBES = /\b(?:has|have|holds?|flies|owns|got|(?:pilot|student|captain|guy) with)\b/;
const OUTCOME = /^(failed|retest|discontinued|lapsed)$/;

/** A statement that names a sign-off and asks for nothing: "he learned in a taildragger". */
function isOnlyTold({ topic, clause, lead, rest }: Mention, beside: Mention[]): boolean {
  const isStatement = clause.subject !== 'none' || DESCRIBES.test(lead) || /^ (is|was) /.test(rest);
  const hasOutcome = beside.some((one) => OUTCOME.test(one.topic) && one.stance === 'wanted');
  const asks = ASKS.test(DESCRIBES.test(lead) ? lead.split(DESCRIBES).pop() + rest : clause.text);
  return (
    REQUESTS.includes(topic) &&
    !/Solo|Period|Model/.test(topic) &&
    isStatement &&
    !hasOutcome &&
    !asks
  );
}

const BUT_NOT = /^(?: endorsement| already| ,)* but (?:not|no)(?: an?| the| his| her)? $/;
const CONJUNCTION = /^(?: endorsement)?(?: ,)? (?:or|nor|and|\/)(?: (?:an?|the|any))? $/;

/** The stance that a mention takes from the one before: "no xc, night or Class B". */
function listStance(
  { topic, before }: Mention,
  previous: Mention,
  next?: Mention
): Stance | undefined {
  // "Has high performance but not complex" lacks it, and does not rule it out.
  if (previous.stance === 'done' && HOLDABLE.test(topic) && BUT_NOT.test(before)) return 'lacking';
  const listGoesOn = next !== undefined && /^(?: ,)? (?:or|nor) $/.test(next.before);
  const isOnePhrase =
    /^solo/.test(previous.topic) ||
    topic === 'solo' ||
    (isRating(previous) && previous.stance !== 'done');
  const isAlike =
    previous.stance === 'denied' || (HOLDABLE.test(previous.topic) && HOLDABLE.test(topic));
  const continues = CONJUNCTION.test(before)
    ? isAlike
    : (/^ (?:at |, )?$/.test(before) && listGoesOn) || (/^ (?:at )?$/.test(before) && isOnePhrase);
  return continues && topic !== 'firstSolo' ? previous.stance : undefined;
}

/** The words after the list that a mention is in: "done" in "FOI and CFI written done". */
function listEnding(mentions: Mention[], at: number): string {
  const [mention, next] = [mentions[at], mentions[at + 1]];
  if (!mention || next?.clause !== mention.clause) return mention?.after ?? '';
  const listed =
    CONJUNCTION.test(mention.after) && !/\b(?:needs?|wants?|for)\b/.test(mention.before);
  return listed || mention.after === ' ' ? listEnding(mentions, at + 1) : mention.after;
}

/** The topics that a scenario names, in order, and its clauses. `text` comes from `plainWords`. */
export function findMentions(text: string): { found: Mention[]; clauses: Clause[] } {
  const spans: Pick<Mention, 'topic' | 'words' | 'start' | 'end'>[] = [];
  for (const { topic, pattern } of PATTERNS) {
    for (const { 0: words, index: start } of text.matchAll(pattern)) {
      const end = start + words.length;
      if (spans.every((span) => end <= span.start || start >= span.end))
        spans.push({ topic, words, start, end });
    }
  }
  spans.sort((a, b) => a.start - b.start);
  const termEnds = spans.flatMap(({ topic, end }) =>
    /^(unrelated|paperwork)/.test(topic) ? [] : end
  );
  const clauses = splitClauses(text, termEnds);
  const found = spans.map((span, at): Mention => {
    const clause = clauses.find(({ end }) => span.start < end)!;
    const [lead, rest] = [text.slice(clause.start, span.start), text.slice(span.end, clause.end)];
    const before = text.slice(spans[at - 1]?.end ?? 0, span.start);
    const after = text.slice(span.end, spans[at + 1]?.start);
    return { ...span, clause, lead, rest, before, after, stance: 'wanted', weight: 0 };
  });
  found.forEach((mention, at) => {
    const previous = found[at - 1];
    const listed = previous && listStance(mention, previous, found[at + 1]);
    const { stance = listed ?? 'wanted', weight } = clauseStance(mention);
    const own = listed === 'lacking' ? listed : adjacentStance(mention, listEnding(found, at));
    mention.stance = own ?? stance;
    const isTold =
      mention.stance === 'wanted' && isOnlyTold(mention, found.slice(at && at - 1, at + 2));
    mention.weight = weight ?? (isTold ? WEIGHT.remark : WEIGHT.asked);
  });
  return { found, clauses };
}
