import { daysIn, splitClauses, type Clause } from './clauses';
import { PATTERNS, REQUESTS, type Topic } from './phrases';

/** How the scenario speaks of a topic. `lacking` is "has never flown a tailwheel". */
type Stance = 'wanted' | 'denied' | 'done' | 'lacking';

/** How plainly a topic is asked for, from "dreams of", "works towards" and "wants to" to "needs". */
export const WEIGHT = { unrelated: 0, remark: 1, named: 2, wished: 3, asked: 4 };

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
  '(?: (?:an?|the|any|his|its|of|for|to|be|in|into|at|on|as|yet|ready|needs?|want|go|going|do|doing|fly\\w*|enter\\w*|taking|current|valid|both|been))*';
const cue = (words: string) => new RegExp(`\\b(?:${words})${FILLER} $`);

const LACKS = cue(
  '(?:hasnt|never)(?: (?:had|done|flown|flew|taken|took|got|gotten|passed|held))?|not (?:have|hold)|(?:has|with) no|lacks?|missing'
);
const DENIES = cue(
  'no|not|non|nor|neither|without|except|skip\\w*|avoid\\w*|nothing|(?:stay\\w*|keep\\w*|remain\\w*) out|outside|clear|under(?:neath)?|below|beneath|near|(?:next|close) to|away from|instead|rather than'
);
const HOLDS = cue('has|have|holds?|holding|got|earned|with');
const ALREADY = cue(
  'already(?: \\w+){0,2}|current|previously(?: \\w+)?|used to|(?:was|been|is) (?:signed|endorsed)(?: off)? for'
);

const NOUN =
  '(?: (?:endorsement|training|rating|time|test|flight|work|xc|solo|written|and (?:hp|cfi)))*';
const follows = (words: string) =>
  new RegExp(`^${NOUN}(?: (?:is|are|was|all|still|has been))* (?:${words})\\b`);
const THEN_DENIED = follows(
  'not (?:needed|required|planned|due|yet *(?=[,;]|$))|(?:can|has to) wait|shelf|veil|nearby'
);
const THEN_HELD = follows('(?:current|valid|good|ok|fine|held|signed)(?! to go)|already');
const THEN_FINISHED = follows('done|passed|completed?|finished|met|score');
const THEN_ABSENT =
  /^ (?:time|experience|hours|endorsement(?! (?:needed|required))|in (?:\w+ ){1,3}year|since|for \w+ year)\b/;

/** The nearest of these before a topic, in its clause, says how the topic stands. */
const VERBS = {
  wanted:
    'wants?|needs?|needing|ready|due|like to|going|about to|s?hell|will|planning|next|send\\w*|let|take|taking',
  past: '(?<!hasnt |not |never )(?:finished|completed|logged|passed|did|done|flew|flown|took|met)|been(?= flying| doing| solo)|built|went|after|dual|\\d+(?: %| percent)? on',
  side: 'hop(?:es?|ing)|(?:start|begin)\\w*|work\\w* (?:on|towards?)|towards?|(?:study|prep|train)\\w* for|prior to|before|until|once|when',
  unrelated:
    'liv(?:es?|ing)|works?(?! \\w*(?:on|towards?)\\b)|driv(?:es?|ing)|become|be an?|(?<!is |its |at )about(?! to| \\d)|might|may|think\\w*|consider\\w*',
};
const ANY_VERB = new RegExp(`\\b(?:(${Object.values(VERBS).join(')|(')}))\\b`, 'g');

function verbBefore(lead: string) {
  const last = [...lead.matchAll(ANY_VERB)].pop();
  return last && (Object.keys(VERBS).find((_, at) => last[at + 1]) as keyof typeof VERBS);
}

const MONTH =
  '(?:(?:jan|feb|aug|sep|oct|nov)\\w*|march|april|may|june|july|dec(?:ember)?|spring|summer|fall|winter)\\b';
const SOON = /\b(?:tomorrow|(?:this|next) week|coming up)/;
const HOURS = /\bhours(?: of| at)? _|_(?: \w+)? (?:time|hours|experience|requirements)\b/;
const LATELY = /\b(?:yesterday|last (?:night|week\w*|\w+day)|day ago)\b/;
const LONG_AGO = new RegExp(
  `\\b(?:(?:last|back in) (?:month|year|${MONTH})|(?:week|month|year) ago|in (?:19|20)\\d\\d|(?:was|had|did|got|\\w+ed) .*\\bin ${MONTH})`
);
const FAR_OFF = new RegExp(
  `\\b(?:(?:next|in|for|until|this) (?:the )?(?:${MONTH})|next (?:month|year)|in (?:\\w+ ){1,3}month|month (?:away|out|off)\\b|after .*\\bwill\\b)`
);
const SOME_DAY =
  /\b(?:eventually|some ?day|one day|later|after that|afterwards?|future|some point|dreams?|goal)\b/;

/** Things that a pilot holds, as against flights and tests, which one can "have" tomorrow. */
const HOLDABLE =
  /^(complex|high|tailwheel|gliderLaunch|spins|private|commercial|instrument$|instructor|atp$|sport$|recreational)/;
/** What is behind the pilot once flown or passed. Any other training is signed for then. */
const STEPS =
  /^(solo|firstSolo|crossCountry|knowledge|practical|fundamentals|night|classB|towered|distance|otherAirport|repeated)$/;
const RATINGS = /^(sport|recreational|private|commercial|instrument|atp)$|nstructor$/;

export const isRating = ({ topic }: Mention): boolean => RATINGS.test(topic);

/** From the words right beside a mention. */
function adjacentStance({ topic, words, before, after, rest }: Mention) {
  if (topic === 'soloed') return LACKS.test(before) || DENIES.test(before) ? 'lacking' : 'done';
  if (LACKS.test(before)) return 'lacking';
  if (DENIES.test(before))
    return THEN_ABSENT.test(after) || /current/.test(words + before) ? 'lacking' : 'denied';
  if (THEN_DENIED.test(after)) return 'denied';
  // The pre-solo test is signed for once it is passed.
  if (words.startsWith('pre solo')) return 'wanted';
  if (ALREADY.test(before) || THEN_HELD.test(rest) || words === 'instrument current') return 'done';
  const holdable =
    HOLDABLE.test(topic) && !/^ (?:airplane|plane|aircraft|lesson|training|checkout)/.test(after);
  if (HOLDS.test(before) && (holdable || after.startsWith(' endorsement'))) return 'done';
  return STEPS.test(topic) && THEN_FINISHED.test(rest) ? 'done' : undefined;
}

const ASKS =
  /(?<!(?:hasnt|not|never) (?:yet |been )?)\b(?:needs?|needing|ready|due|wants?(?! to)|tak(?:e|ing)|sign\w*|endors\w+|recommend\w*|send\w*|gave|finished|completed)(?: (?!(?:with|ha[sd]|of|from|since|and|in|at|after)\b)\w+){0,5} $/;
const THEN_ASKED =
  /^(?: (?:is|on|for|training))* (?:endorsement|checkout|\w+day|tomorrow|this \w+|next (?:week|\w+day)|booked|scheduled)\b/;
const DESCRIBES = /\b(?:has|have|had|holds?|flies|owns|got|with)\b(?!.* (?:needs?|wants?) )/;

/** Only words that ask for a topic, or its place as the headline, make it the request. */
function weightOf({ clause, lead, rest }: Mention): number {
  if (/^ (?:pilot|student|owner|guy|was)\b/.test(rest) && !ASKS.test(lead)) return WEIGHT.named;
  const isHeadline =
    clause.start === 0 && clause.subject === 'none' && /^(?:\w+ ){0,2}$/.test(lead);
  const isHeld = DESCRIBES.test(lead) && rest.startsWith(' endorsement');
  if (ASKS.test(lead) || (!isHeld && (isHeadline || THEN_ASKED.test(rest)))) return WEIGHT.asked;
  return verbBefore(lead) === 'wanted' ? WEIGHT.wished : WEIGHT.named;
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
    return (isRequest || STEPS.test(topic)) && FAR_OFF.test(text) ? { weight: WEIGHT.remark } : {};
  if (STEPS.test(topic) || (HOLDABLE.test(topic) && LONG_AGO.test(text))) return { stance: 'done' };
  if (!isRequest || topic === 'failed') return {};
  if (!LONG_AGO.test(text)) return LATELY.test(text) ? { weight: WEIGHT.named } : {};
  const days = topic === 'flightReview' && daysIn(text);
  return days ? { stance: days < 2 * 365 ? 'done' : 'lacking' } : { weight: WEIGHT.remark };
}

const BUT_NOT = /^(?: endorsement| already| ,)* but (?:not|no)(?: an?| the| his)? $/;
const CONJUNCTION = /^(?: endorsement)?(?: ,)? (?:or|nor|and|\/)(?: (?:an?|the|any))? $/;

/** The stance that a mention takes from the one before: "no xc, night or Class B". */
function listStance({ topic, before }: Mention, previous: Mention, next?: Mention) {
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
  const clauses = splitClauses(text);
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
    const own = listed === 'lacking' ? listed : adjacentStance(mention);
    mention.stance = own ?? stance;
    mention.weight = weight ?? weightOf(mention);
  });
  return { found, clauses };
}
