/** Whom or what a clause speaks of. A fragment such as "daytime only" has no subject. */
type Subject = 'pilot' | 'flight' | 'other' | 'none';

export interface Clause {
  text: string;
  start: number;
  end: number;
  subject: Subject;
  /** The clause that an "it", or a fragment, goes on from. */
  continues?: Clause;
}

const OWNER = 'his|my|our';
const PERSON = 'i(?:d|m|ve|ll)?|we(?:ve|ll)?|s?he(?:s|ll)?|they\\w*';
const VERB =
  'is|are|was|were|has|have|had|hasnt|not|will|just|also|already|took|got|flew|did|went|bought|[a-z]+(?:s|ed)';
const LINK =
  'but|so|then|now|because|although|though|while|who|whose|which|before|until|once|when|where';
const NEW_STATEMENT = `and(?= (?:${PERSON}|${OWNER}|it|is|has|hasnt|will|wants?|needs?|ready|(?:\\w+ ){1,3}(?:is|was|has))\\b)`;
const BREAK = new RegExp(`(?= (?:[;,]|${LINK}|${NEW_STATEMENT})(?: |$))`);
const NOUN_PHRASE = `(?:${OWNER}|the|an?|another|one of)(?: \\w+){1,4}?(?= (?:${VERB})\\b)`;
const OPENING = new RegExp(
  `^((?: ?(?:[;,]|and|also|${LINK})(?= |$))* *)(?:(${PERSON})\\b|(${NOUN_PHRASE}))?`
);
const BARE_SUBJECT = /^\W*(\w+(?: \w+)?) (?:is|are|was|has|had|\w+s (?:an?|him|his|me|us))\b/;

const A_PILOT =
  /\b(?:student|pilot|applicant|candidate|customer|client|renter|member|owner|guy|gal|kid)\b/;
const ANOTHER = /\b(?:other|another|previous|former|last)\b/;
const THE_FLIGHT =
  /(?:\b(?:flight|trip|route|leg|stop|destination|distance|airport|field|strip|base|airspace|plan|aircraft|engine|gear|prop|test|score|checkride|written|solo|xc|review|ipc|endorsement|training|currency|day)|plane|\d)$/;

/** `phrase` is the noun phrase that opens a clause. */
function subjectOf(phrase: string): Subject {
  if (A_PILOT.test(phrase.slice(phrase.lastIndexOf(' '))))
    return ANOTHER.test(phrase) ? 'other' : 'pilot';
  return THE_FLIGHT.test(phrase) ? 'flight' : 'other';
}

/** `text` comes from `plainWords`. */
export function splitClauses(text: string): Clause[] {
  let previous: Clause | undefined;
  return text.split(BREAK).map((part) => {
    const start = previous?.end ?? 0;
    const [, link = '', pronoun, phrase] = OPENING.exec(part) ?? [];
    const clause: Clause = { text: part, start, end: start + part.length, subject: 'none' };
    // "My neighbour needs…" is the pilot, when no other is named.
    const isIntroduced = !previous && /^(?:my|an?) /.test(part) && !A_PILOT.test(text);
    if (pronoun || isIntroduced) clause.subject = 'pilot';
    else if (phrase) clause.subject = subjectOf(phrase);
    else if (previous) {
      clause.continues = previous;
      const [, bare] = BARE_SUBJECT.exec(part) ?? [];
      if (/[a-z]/.test(link) || /^\W*(?:its?|that)\b/.test(part)) clause.subject = previous.subject;
      else if (bare) clause.subject = THE_FLIGHT.test(bare) ? 'flight' : 'pilot';
    }
    return (previous = clause);
  });
}

const COUNTS = 'an?|one two|couple three|few|several four five six seven eight nine ten';
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 365 / 12, year: 365 };

/** The length of time that a text names, in days: "14 months", "over a year". */
export function daysIn(text: string): number | undefined {
  const [, count = '', unit = ''] =
    /(\S+) (day|week|month|year)\b(?! old \w| solo)/.exec(text) ?? [];
  const named = COUNTS.split(' ').findIndex((words) => count.match(`^(?:${words})$`)) + 1;
  return (Number(count) || named) * (DAYS_IN[unit] ?? 0) || undefined;
}
