import { PATTERNS, type Topic } from './phrases';

/** How the scenario speaks of a topic. `lacking` is "has never flown a tailwheel". */
type Stance = 'wanted' | 'denied' | 'done' | 'lacking';

export interface Mention {
  topic: Topic;
  words: string;
  start: number;
  end: number;
  /** The text back to the mention before, and on to the next. */
  before: string;
  after: string;
  stance: Stance;
}

const FILLER =
  '(?: (?:an?|the|any|his|her|their|its|of|for|to|be|in|into|at|on|as|yet|ready|need|needs|want|going|go|doing|do|fly|flying|enter|entering|taking|real|current|valid|both|been))*';
const cue = (words: string) => new RegExp(`\\b(?:${words})${FILLER} $`);

const LACKS = cue(
  '(?:hasnt|never)(?: (?:had|done|flown|flew|taken|took|got|gotten|passed|held))?|not (?:have|hold)|(?:has|with) no|lacks?|missing'
);
const DENIES = cue(
  'no|not|non|nor|neither|without|except|skip(?:ping)?|avoid(?:s|ing)?|nothing|(?:stay\\w*|keep\\w*|remain\\w*) out|outside|clear|under(?:neath)?|below|beneath|instead|rather than'
);
const HAS = cue('has|have|holds?|holding|got|with');
const ALREADY = cue(
  'already(?: \\w+){0,2}|current|previously(?: \\w+)?|(?:was|been|is) (?:signed|endorsed)(?: off)? for'
);
const FINISHED = cue(
  'passed|did|done(?: with)?|flew|flown|took|finished|completed|after|since|\\d+(?: %| percent)? on'
);

const NOUN = '(?: (?:endorsement|training|rating|time|test|flight|stuff))*';
const follows = (words: string) =>
  new RegExp(`^${NOUN}(?: (?:is|are|was|all|still))* (?:${words})\\b`);
const THEN_DENIED = follows(
  'not (?:needed|required|necessary|planned|involved)|not yet *(?=[,;]|$)|(?:comes? )?later'
);
const THEN_HELD = follows(
  '(?:already )?(?:current|valid|good|ok|fine|held|signed|in hand|up to date)(?! to go)|already'
);
const THEN_FINISHED = follows('done|passed|complete|completed|finished|out of the way|score');
const THEN_ABSENT =
  /^ (?:time|experience|hours|endorsement(?! (?:needed|required))|in (?:\w+ ){1,3}year|since|for \w+ year)\b/;

/** Things that a pilot holds, as against flights and tests, which one can "have" tomorrow. */
const HOLDABLE =
  /^(complex|high|tailwheel|gliderLaunch|spins|private|commercial|instrument$|instructor|atp$|sport$|recreational)/;
/** Steps that are behind the pilot once flown or passed. Any other training is signed for then. */
const STEPS = /^(solo|firstSolo|crossCountry|knowledge|practical|fundamentals|proficiencyCheck)$/;
const RATINGS = /^(sport|recreational|private|commercial|instrument|atp)$|nstructor$/;

export const isRating = ({ topic }: Mention): boolean => RATINGS.test(topic);

function ownStance(
  { topic, words, before, after }: Mention,
  lead: string,
  tail: string
): Stance | undefined {
  if (topic === 'soloed') return LACKS.test(before) || DENIES.test(before) ? 'lacking' : 'done';
  if (LACKS.test(before)) return 'lacking';
  if (DENIES.test(before))
    return THEN_ABSENT.test(after) || /current/.test(words + before) ? 'lacking' : 'denied';
  if (THEN_DENIED.test(after)) return 'denied';
  // The pre-solo test is signed for once it is passed.
  if (words.startsWith('pre solo')) return undefined;
  if (ALREADY.test(before) || THEN_HELD.test(tail) || words === 'instrument current') return 'done';
  const holdable =
    HOLDABLE.test(topic) && !/^ (?:airplane|plane|aircraft|lesson|training|checkout)/.test(after);
  if (HAS.test(before) && (holdable || after.startsWith(' endorsement'))) return 'done';
  if (STEPS.test(topic) && (FINISHED.test(lead) || THEN_FINISHED.test(tail))) return 'done';
  return undefined;
}

const BUT_NOT = /^(?: endorsement| already| ,)* but (?:not|no)(?: an?| the| his| her)? $/;
const CONJUNCTION = /^(?: endorsement)?(?: ,)? (?:or|nor|and|\/)(?: (?:an?|the|any))? $/;

/** Whether a mention shares the stance of the one before: "no xc, night or Class B". */
function continuesList(mention: Mention, previous: Mention, next?: Mention): boolean {
  if (previous.topic === 'soloed')
    return /^ (?:\w+ )?$/.test(mention.before) && ['crossCountry', 'night'].includes(mention.topic);
  if (mention.topic === 'firstSolo') return false;
  if (CONJUNCTION.test(mention.before))
    return (
      previous.stance === 'denied' || HOLDABLE.test(previous.topic) === HOLDABLE.test(mention.topic)
    );
  const listGoesOn = next !== undefined && /^(?: ,)? (?:or|nor) $/.test(next.before);
  if (mention.before === ' , ') return listGoesOn;
  const onePhrase =
    [previous.topic, mention.topic].includes('solo') ||
    (isRating(previous) && previous.stance !== 'done' && STEPS.test(mention.topic));
  return /^ (?:at )?$/.test(mention.before) && (onePhrase || listGoesOn);
}

/** The words after the list that a mention is in: "done" in "FOI and CFI written done". */
function listEnding(mentions: Mention[], at: number): string {
  const [mention, next] = [mentions[at], mentions[at + 1]];
  if (!mention || !next) return mention?.after ?? '';
  const listed =
    CONJUNCTION.test(mention.after) && !/\b(?:needs?|wants?|for)\b/.test(mention.before);
  if (!listed && !(isRating(mention) && mention.after === ' ')) return mention.after;
  const ending = listEnding(mentions, at + 1);
  return /^ (?:endorsement )?is\b/.test(ending) ? mention.after : ending;
}

/** The topics that a scenario names, in order. `text` comes from `plainWords`. */
export function findMentions(text: string): Mention[] {
  const spans: Pick<Mention, 'topic' | 'words' | 'start' | 'end'>[] = [];
  for (const [topic, pattern] of PATTERNS) {
    for (const { 0: words, index: start } of text.matchAll(pattern)) {
      const end = start + words.length;
      if (spans.every((span) => end <= span.start || start >= span.end)) {
        spans.push({ topic, words, start, end });
      }
    }
  }
  const mentions = spans
    .sort((a, b) => a.start - b.start)
    .map((span, at): Mention => ({
      ...span,
      before: text.slice(spans[at - 1]?.end ?? 0, span.start),
      after: text.slice(span.end, spans[at + 1]?.start),
      stance: 'wanted',
    }));

  mentions.forEach((mention, at) => {
    const previous = mentions[at - 1];
    // In "passed her private written", the verb stands before the rating.
    const named = previous && isRating(previous) && /^ (?:pilot |rating )?$/.test(mention.before);
    // "Has high performance but not complex" lacks it, and does not rule it out.
    if (
      previous?.stance === 'done' &&
      HOLDABLE.test(mention.topic) &&
      BUT_NOT.test(mention.before)
    ) {
      mention.stance = 'lacking';
      return;
    }
    const inherited = previous && continuesList(mention, previous, mentions[at + 1]);
    mention.stance =
      ownStance(mention, named ? previous.before : mention.before, listEnding(mentions, at)) ??
      (inherited ? previous.stance : 'wanted');
  });
  return mentions;
}

const FLOWN_SO_FAR =
  /(?:\bfrom|(?<!(?:before|when|until) \w+ )\bflies|(?<!never |hasnt )\bflown|(?<!first )\b(?:time|hours|hrs|trained) in|\bused to fly)(?: (?:an?|the|his|her|their))?(?: (?!to )\w+)? $/;

/** An aircraft that the pilot comes from, as against the one that the scenario is about. */
export const isFlownSoFar = ({ before, after }: Mention): boolean =>
  (FLOWN_SO_FAR.test(before) && !/\b(?:no|zero|needs?) (?:time|hours)/.test(before)) ||
  /^ (?:pilot|driver|time)/.test(after);
