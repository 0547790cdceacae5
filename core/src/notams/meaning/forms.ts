// The clauses that the reader understands. A form is a pattern over the kinds of the vocabulary,
// with the operators of a regular expression. Names in capitals stand for the parts below.
import type { Token } from './tokens';
import { USER_KINDS, VOCABULARY, type Kind } from './vocabulary';

const PARTS: Record<string, string> = {
  RUNWAY: 'paving? runway (comma? paving comma?)?',
  FIELD: 'airport* RUNWAY | airport+',
  GROUND: 'taxiway | apron',
  DEVICE: 'light | edgeLight | fitting | verge | navaid',
  SERVICE: 'fuel | service',
  GEAR: 'DEVICE | marking | SERVICE',
  PLACE: 'place | figure | of | between | near | adjacent | (and | comma | to)* landmark',
  DETAIL: 'PLACE | detail | dim (and dim)? | all | name | number | code | for | to | GROUND',
  STATE: 'out | dark | faulty | changed (?! to? (GROUND | landmark)) | minor',
  MORE: 'place and place | GEAR | DETAIL | (and | comma) (DETAIL* GEAR | name | number | GROUND)',
  OUTAGE: `maybe? STATE (comma? faulty | STATE)* ((dim | detail) only | place of runway | (to | for | except for?) USERS
    | for works | except (dim | fitting) | GEAR DETAIL* STATE* | detail changed | place and place | DETAIL faulty?)*`,
  LISTED: '(and | comma) all? (FIELD | GROUND | GEAR | airspace) name?',
  SUBJECT: '(place | figure | of)* FIELD LISTED* (PLACE | and place | paving)*',
  WHO: `${USER_KINDS.join(' | ')} | figure | not`,
  USERS: 'WHO ((and | comma | of | of name | for)? WHO)*',
  THERE: '(on | of | to)? FIELD',
  /** Up to the next clause that has a subject of its own. */
  TERMS: `((?! (comma | and)? (FIELD | GROUND) PLACE* (closed | out | barred | only | reserved | open)
    | comma (GEAR | airport | restriction)) .)*`,
  /** A free slot ends at a word that restricts. */
  FREE: `(works | wip) on FIELD | runway (works | wip)
    | (?! cover on FIELD | when flights | airport+ (closed | out | barred | permission | open | cover | less))
      [^ closed closure out barred reserved permission restriction warning alarm only no not except
        runway landing takeoff comma]`,
  SURFACE: `report | codes | no? cover | extent | beside (?! on | of place) | grade (on place+)? | braking of? grade
    | grade braking | friction (cover | more | comma | figure)* (number | report)`,
  AMOUNT: 'figure | number | time | and | comma | of | more | less | place | dark | works wip',
  END: '(?= $ | comma | due | contact)',
};

/** The longest match wins, and of two as long the earlier. */
const FORMS = {
  closure: [
    'SUBJECT changed? (closed | out | barred) TERMS',
    'unknown{1,3} airport (closed | out) TERMS',
    'closed (GROUND (and | comma))* FIELD LISTED* $',
    'closure of SUBJECT (?! ended | contact) TERMS',
  ],
  routine: [
    // RWY 09 HLDG PSN SIGN AT TWY A LGT U/S
    'FIELD? DETAIL* (DEVICE | marking) (MORE | on | comma (?= STATE | landmark))* OUTAGE',
    'airport* DETAIL* (SERVICE | GROUND) MORE* OUTAGE',
    // RWY 09 PAPI OBSC BY SNOW
    'FIELD? DETAIL* DEVICE (DEVICE | DETAIL)* STATE (DETAIL | extent | cover | beside)+',
    // AD AP FUEL AVBL WITH 1HR PPR
    `(airport* DETAIL* SERVICE | FIELD? DETAIL* DEVICE) (GEAR | DETAIL)* (open | must | permission | hours)
      (on? dim only? | DETAIL | duration | permission | must | time)*`,
    'airport* service (name | changed)+',
    'FIELD? no detail* (GEAR | apron)+ open? END',
    'FIELD? (activity | wildlife | of)* wildlife (unknown? wildlife | activity | PLACE | and | comma | airport)*',
    'FIELD? (place | detail)* datum (DETAIL | changed | activity | comma)*',
    // RWY 09/27 WIP CONST ADJ N SIDE
    'FIELD? PLACE* (wip | works)+ (works | unknown | alarm | obstacle | and | GEAR | detail)* adjacent PLACE* changed?',
    'FIELD? PLACE* verge (works | wip (unknown | alarm)* | cover | extent | beside | PLACE | and works)+',
    // TKOF NOT PERMITTED FM TWY A
    `FIELD? USERS? (lacking (name | WHO | unknown)+)? (barred | warning | permission must?) USERS?
      ((on | of) GROUND | for? apron (on paving)? | for SERVICE) DETAIL*`,
    'FIELD? USERS? open END',
  ],
  remark: ['airport? due FREE*', 'contact (FREE | comma (?! FIELD | WHO))*', 'airport (?= FIELD)'],
  condition: [
    '(FIELD LISTED*)? AMOUNT* SURFACE (SURFACE | AMOUNT)* (on FIELD LISTED*)?',
    'cover FIELD',
  ],
  works: [
    'FIELD? (PLACE | works | and)* (wip | minor) (works | wip | minor | GEAR | detail | number | PLACE | and)*',
    // The kind of work on all surfaces is a free slot of a few words.
    'airport+ wip (works | GEAR | detail | and)* unknown{1,3} (works | detail)* END',
    'works on FIELD wip',
  ],
  length: [
    'FIELD? place* changed? length (length | to? figure | place | of | changed | and | comma | extent)*',
    'FIELD changed to? figure (paving | changed | dark)*',
  ],
  ban: [
    'FIELD? USERS THERE? (barred | out) (to? USERS)? THERE? TERMS',
    'FIELD? no USERS open? THERE? TERMS',
    'FIELD? (USERS (lacking (name | WHO | unknown | GROUND | GEAR)+)?)? barred to? USERS THERE? TERMS',
  ],
  reservation: [
    'FIELD? (only? reserved | only open (for | to)? | open only (for | to)?) (USERS | taxiway) only? TERMS',
    '(FIELD (open (for | to)?)?)? (USERS | taxiway flights?) only (of? duration? permission)?',
    'FIELD? only USERS open',
  ],
  permission: [
    `FIELD? USERS? (open | must)* of? duration? permission (permission | must | only | duration | number)*
      ((for | to) USERS THERE? number*)? (except FREE*)?`,
  ],
  warning: ['SUBJECT? warning (THERE LISTED*)?'],
  /** A rule for other kinds of flight. What it asks of them is a free slot. */
  duty: ['airport? USERS must (FREE | permission | landing | takeoff)*'],
  lifted: [
    'FIELD? (closure | restriction) ((of | on) (FIELD | USERS))? (contact (unknown | name)+)? ended END',
    '(FIELD | USERS) changed? reopened END',
  ],
  hours: [
    `(unknown | and | of)* (airport+ (and service)? (hours | open only?) | hours of? number? airport unknown*)
      (time | number | closed | comma | and | of | to | on | when | changed | only | hours | duration)+`,
  ],
  sideClosure: [
    `FIELD? (DETAIL | GEAR)* (GROUND | SERVICE | verge) (DETAIL | GEAR | and | comma)* (closed | out)
      ((to | for) USERS)? (except (WHO | duration | permission | number | and)+)? time*`,
  ],
  unnamedClosure: ['FIELD? (unknown | DETAIL | and)* closed TERMS'],
};

export type Meaning = keyof typeof FORMS;

/** Each kind is one character, so that a sentence is a string and its places are the tokens'. */
const LETTERS = Object.fromEntries(
  Object.keys(VOCABULARY).map((kind, index) => [kind, String.fromCharCode(0x100 + index)])
) as Record<Kind, string>;

const sourceOf = (form: string): string =>
  form.replace(/\((?!\?)/g, '(?:').replace(/[A-Za-z]+|\s+/g, (name) => {
    if (name.trim() === '') return '';
    return LETTERS[name as Kind] ?? `(?:${sourceOf(PARTS[name]!)})`;
  });

const PATTERNS = (Object.entries(FORMS) as [Meaning, string[]][]).flatMap(([meaning, forms]) =>
  forms.map((form) => ({ meaning, pattern: new RegExp(sourceOf(`(${form})`), 'y') }))
);

export function shapeOf(tokens: Token[]): string {
  let shape = '';
  for (let at = 0; at < tokens.length; at++) shape += LETTERS[tokens[at]!.kind];
  return shape;
}

export interface Match {
  meaning: Meaning;
  /** The place after its last token. */
  to: number;
}

/** The forms that fit at one place of a sentence, of which `accept` may turn some down. */
export function longestForm(
  shape: string,
  from: number,
  accept: (match: Match) => boolean
): Match | undefined {
  let best: Match | undefined;
  for (let at = 0; at < PATTERNS.length && best?.to !== shape.length; at++) {
    const { meaning, pattern } = PATTERNS[at]!;
    pattern.lastIndex = from;
    if (!pattern.test(shape) || pattern.lastIndex <= (best?.to ?? from)) continue;
    const match = { meaning, to: pattern.lastIndex };
    if (accept(match)) best = match;
  }
  return best;
}
