const A_RATING = '(?:cfi|cfii|(?:flight )?instructor)';
const A_DAY = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs)?|fri|sat)';
const SCORED = '(?:scored|(?:after )?scoring|got|with|was)(?: an?)?';
const OF_THE_WRITTEN = '(?: on (?:the|his) written)?';
const MORE = '(?:(?:over|beyond|more than|about|only|within) )?';
const PLACE = '(?: airspace|(?: primary)? airport)?';

const rating = (names: string) =>
  `(?:${names})(?: pilots?)?(?: airplane| asel| single engine(?: land)?)?(?: rated| rating| cert(?:ificate)?| licen[sc]e| ticket)?`;

/**
 * The words that say how the topic beside them stands, as `plainWords` spells them. Where several
 * stand together, the earliest kind here counts.
 */
const CUES = {
  failed: `(?:after )?failing|failed|bust(?:ed)?|flunked|not pass|unsat(?:isfactory)?|disapproved|${SCORED} [3-6]\\d(?: %| percent)?(?= on\\b| [,;]|$)`,
  lapsed:
    'expir(?:e[sd]?|ing)|lapsed|r[au]n(?:s|ning)? out|renew(?:al|ing|ed(?<=(?:needs?|wants?) .*))?|(?<=(?:is|are|almost) )up(?= [,;]| and|$)|overdue|(?:no longer|not) (?:valid|current)|exten(?:d|sion)|re ?(?:endorse|sign|up)',
  ahead:
    'work(?:s|ing) (?:on|towards?)|(?:studying|prep|preparing|training|requirements) (?:for|towards?)|pursuing|(?<!training |hours |time )(?:before|prior to)',
  wanted:
    'wants?|wanting|need(?:s|ed|ing)?|requires?|ready|due|(?:would|id) like|going|(?:about|has|have|time|plans?|planning) to|time for|will|next(?! week| month| \\w+day)|now|send(?:ing)?|sign(?:ing)?|endors(?:e|ing)|recommend(?:ing)?|scheduled|booked|coming up|getting|bought',
  finished: `${SCORED} [7-9]\\d(?: %| percent)?(?= on\\b| [,;]|$)|after (?:passing|completing|finishing)|had(?! to)|taken|finished|completed?(?<!to \\w+)|passed|did(?! i\\b)|done|flew|flown|took|gave|logged|earned|been|was(?! ready| going| due| plan| about| sched)|yesterday|ago|last(?: night| week(?:end)?| month| ${A_DAY})?|got`,
  soon: `today|tomorrow|tmrw|(?:this|next) (?:week(?:end)?|month|morning|afternoon|${A_DAY})|${A_DAY}`,
  held: 'has|(?<!to )have|holds?|already|(?<!(?:needs?|wants?|for) an? )(?:current|valid)|signed|endorsed|(?<=(?:pilot|student) )with',
  lacking: 'hasnt|never',
  denied: 'no|not|without|unfit|unsafe|(?:stay\\w*|remain\\w*) (?:well )?(?:clear|out) of',
};

/** What each topic sounds like. Where two overlap the earlier wins: "night vision" is never night. */
const TOPICS = {
  writer: `(?:im|i am|as) (?:an?|the|his) ${A_RATING}(?! student| applicant| candidate)`,
  citation: '61\\.\\d+(?: [a-z\\d]+\\b(?<!\\w{3}))?|a\\.\\d\\d?',
  preSoloTest: 'pre solo (?:aeronautical )?(?:written|test|quiz|exam)',
  student: '(?:pre solo |solo |new |primary )?student(?: pilots?)?',
  preSolo: 'pre solo(?: flight)?(?: training| maneuvers| requirements)?',
  firstSolo: '(?:first|initial)(?: ever| time| supervised)? solo|solo for the (?:very )?first time',
  nightVision: 'night vision(?: goggles?)?|nvgs?',
  groundPartOnly: '(?<=(?:efvs|nvg|goggles?|vision) )ground(?= training)',
  flightPartOnly: '(?<=(?:efvs|nvg|goggles?|vision) )flight(?= training)',
  teaching: '(?<=(?:r22|r44|nvg) )(?:instructor|cfi)|(?:teach|instruct)(?= in)',
  enhancedVision: 'efvs|enhanced (?:flight )?vision(?: system)?',
  simplifiedControls: 'simplified(?: flight)? controls?',
  flightReview: 'flight review|(?:24 month|2 year) review',
  instrumentCheck: 'ipc',
  instrumentCurrency: 'instrument (?:pilot )?currency',
  approaches: '(?:instrument )?approach(?:es)?(?= in| for)',
  wings: 'wings(?: program)?(?: phase)?|phase of(?: the)?(?: faa)? wings(?: program)?',
  proficiencyCheck: '(?<=sport.*)proficiency check',
  fundamentals: '(?:foi|fundamentals of instruct(?:ing|ion))(?: written| test| exam)?',
  restrictedAtp: 'r ?atp|restricted atp',
  atpCourse: '(?:atp )?ctp(?: course)?|atp (?:certification )?training program',
  typeRating: 'type rating(?: checkride)?',
  groundInstructor: 'ground instructor (?:recency|currency)',
  basicInstruments: 'teach basic instruments?',
  sportInstructor: rating(`sport(?: pilot)? ${A_RATING}|cfi sp?`),
  instrumentInstructor: rating('cfii|instrument (?:flight )?instructor|cfi instrument'),
  addedInstructor: rating('mei|multi (?:instructor|cfi)'),
  instructor: rating('cfi(?: a)?|(?:flight )?instructor'),
  atp: rating('atp|airline transport'),
  commercial: rating('commercial|csel'),
  instrument: rating('instruments?'),
  private: rating('private'),
  recreational: rating('recreational'),
  sport: rating('sport'),
  certificated:
    '(?:certificated|licen[sc]ed|rated|airplane|airline|glider|helicopter|seaplane) pilot(?! student| applicant| checkride)',
  applicant: 'applicant|candidate',
  layoff: 'rusty(?: pilot)?|hasnt flown(?= in | for )',
  missedQuestions: `missed (?:\\d+|a few|some|several) questions?${OF_THE_WRITTEN}`,
  perfectScore: `(?:${SCORED} )?(?:100(?: %|(?= on))|perfect score)${OF_THE_WRITTEN}|aced (?:the|his) written`,
  knowledge: 'written',
  practical: 'checkride|(?<=(?:private|instrument|commercial|cfii?|add on) )ride',
  examiner: '(?:with (?:the|an?) )?(?:dpe|examiner)',
  homeStudy: '(?:home|self) ?stud(?:y|ied)(?: course)?|studied at home|online ground school',
  discontinued: '(?:letter of )?discontinu(?:ed|ance)(?: (?:for|due to) weather)?',
  retest: 're ?(?:test|tak(?:e|ing)|check)(?: it)?',
  soloPeriod: 'solo (?:endorsement )?renewal|(?<!(?:in|last|past|within|over|than) )90 day(?! ago)',
  period: `${MORE}(?:\\d+|an?) (?:day|week|month|year)`,
  distance: `${MORE}\\d+(?:\\.\\d+)? (?:nm|km)(?: away| from (?:(?:our|his) )?(?:home|base)(?: airport| base)?)?`,
  power: `${MORE}\\d+ hp(?: engine)?`,
  fastAircraft:
    'vh (?:of |is )?(?:(?:over|above|greater than) 87|8[89]|9\\d|1\\d\\d)(?: knots| kts?)?',
  slowAircraft: 'vh (?:of |is )?(?:[4-7]\\d|8[0-7])(?: knots| kts?)?(?: or less)?',
  checkout: 'checkout|transition',
  foreignStudent: '(?:non|not an?)(?: us)? citizen|foreign|international(?= student)',
  citizenship: '(?:proof of )?(?:us )?citizen(?:ship)?(?: verification)?|tsa',
  sameFlight: '(?<=(?:fly|do) )(?:it|1)(?= solo)',
  solo: 'solo',
  dual: 'dual|with me',
  crossCountry: 'xc',
  night: '(?<!last )night',
  classB: `class b${PLACE}`,
  uncontrolled: `(?:non|un) ?(?:towered|controlled)${PLACE}`,
  towered: `(?:class (?:[cd]|charlie|delta)|towered|controlled(?= \\w))${PLACE}`,
  through: 'through|thru|transit(?:ing)?',
  landings: 'landings?|land',
  repeated:
    'repeat(?:ed|edly)?|regularly|back and forth|every week(?:end)?|(?:multiple|several) times',
  otherAirport:
    '(?:another|nearby|neighbou?ring|different)(?: nearby)? airport|(?<=(?:to|at) (?:an?|the) )airport(?= \\d| that| which| within| about)|(?<=to (?:an?|the) )airport',
  local: '(?:traffic )?pattern(?: work)?|circuits?|practice area|local(?:ly| area)?',
  home: '(?:home|our) (?:airport|base)',
  newModel: '(?:new|different|another|second) (?:make(?: and| /)? model|make|model|type)',
  addOn: 'add ?on|add(?:ing)?|(?:additional|new) (?:category|class)(?: rating)?',
  again:
    'again|(?<=xc (?:flight )?)planning|(?<=(?:his|the) )next|another|additional(?! training)|second|third|long|keep|continue',
  towing: '(?:glider )?tow pilot(?= endorsement)|tow glider|tow a glider|glider towing',
  gliderLaunch: '(?:aero ?tow|winch|ground tow|self launch)(?: launch(?:es)?)?|ground launch',
  glider: 'glider',
  rotorcraft: 'helicopter',
  otherClass: 'multi|sea ?plane|ases|floats|float ?plane|balloon',
  r22: '(?:robinson )?r22',
  r44: '(?:robinson )?r44',
  awareness: 'sfar ?73(?: awareness| ground)|awareness(?= training)',
  spins: 'spins?',
  autorotations: '(?:touch ?down|full down) auto(?:rotation)?s',
  ultralight: 'ultra ?light (?:time|experience) credit(?:ed)?',
  fixedGear: 'fixed (?:landing )?gear',
  complex: 'complex',
  highPerformance: 'high performance|hp',
  highAltitude: 'high alt(?:itude)?|(?:ceiling )?(?:above|over) 25000(?: ft| feet)?',
  pressurized: 'pressuri[sz]ed',
  tailwheel: 'tailwheel',
  retractableGear: 'retract(?:able)?(?: landing)?(?: gear)?',
  controllableProp: '(?:constant speed|controllable pitch|variable pitch) prop(?:eller)?',
  pilot: 'pilot|guy|customer|client|renter|owner',
  endorsement: 'endorsement|recommendation',
  training:
    '(?:received )?(?:additional )?(?:flight |ground )?training(?! for| towards?)|privileges|ground school|requirements(?! for)|(?:\\d+ )?(?:hours?|hrs)|experience|time',
};

/** Common types, by the endorsements that every version of them calls for. */
const AIRCRAFT = {
  pressurizedType: 'malibu|mirage|meridian|tbm|pc ?12|king air|p ?210|(?:c|cessna )(?:340|414|421)',
  complexPowerfulType: 'bonanza|baron|[ct]?(?:182 rg|210|310)|centurion|lance|aztec|navajo',
  complexType: 'arrow|mooney|c?17[27] rg|cutlass|seminole|duchess|comanche|da ?42',
  tailwheelPowerfulType: '(?:c ?|cessna )(?:180|185|195)|skywagon|stearman|pawnee',
  tailwheelType:
    '(?:super ?|j ?3 )?cub|j ?3|citabria|decathlon|champ|husky|luscombe|pitts|(?:c ?|cessna )(?:120|140|170)',
  powerfulType: '[ct]?(?:182|206)|skylane|stationair|sr ?22(?: t)?|cherokee 6|dakota',
  trainerType: 'c?(?:15[02]|162|172)|skyhawk|warrior|archer|cherokee|tomahawk|da ?[24]0|sr ?20',
};

/** Words that change no answer. Any other word has to be a cue or a topic. */
const FILLER = `an?|the|any|his|our|own|my(?=(?: \\w+){0,2} (?:student|applicant|candidate|customer|client))|s?he|hes|shes|him|they
  i|im|we|is|are|am|be|it(?= is)|its|for|to|in|into|at|on|of|from|with|as|(?<=go |goes |going )up|(?<=sign.*)off|out(?= of (?:an?|the|our))|there|what|whats|do|does|doing|can|should
  fly|flying|flights?|go|goes|take|takes|taking|get|make|give|giving|conduct|complete|finish|pass|sit|act|practi[cs]e|takeoffs?|trips?|route|pic|in command
  first|initial|just|also|only|all|both|still|yet|required|successfully|satisfactorily|after(?= \\w+ failed)|have|rating|faa|logbook|please|airplanes?|aircraft|plane|flaps|cessna|piper|cirrus|beech(?:craft)?`;

/** A name, where the text opens with one. */
const NAME = '^(?!no|nei)[a-z]+(?= (?:is|has|needs|wants|will|just|failed|passed)\\b)';

export type Cue = keyof typeof CUES;
export type Topic = keyof typeof TOPICS | keyof typeof AIRCRAFT;
export type Kind = Cue | Topic | 'link' | 'filler';

export const CUE_ORDER = Object.keys(CUES) as Cue[];
export const TYPES = Object.keys(AIRCRAFT) as Topic[];

export const topics = (names: string) => names.split(/\s+/) as Topic[];

export const PEOPLE = topics('student applicant pilot certificated');
export const CLASSES = topics('glider rotorcraft otherClass');
export const RATINGS = topics(`sport recreational private commercial instrument atp instructor
  instrumentInstructor addedInstructor sportInstructor`);
export const FLIGHTS = topics('solo firstSolo preSolo preSoloTest soloPeriod crossCountry');
export const TESTS = topics('knowledge practical fundamentals');
export const CONDITIONS = topics('night classB towered');
export const PRIVILEGES = topics('complex highPerformance highAltitude tailwheel');

/** Signed for once they are flown or taught. */
export const SIGN_OFFS = topics(`flightReview instrumentCheck wings spins autorotations atpCourse
  basicInstruments restrictedAtp groundInstructor awareness gliderLaunch towing ultralight
  nightVision enhancedVision simplifiedControls citizenship`);

/** Topics that are the fact of the same name. One is accounted for if a rule then uses it. */
export const PLAIN_FACTS =
  topics(`preSoloTest fundamentals typeRating proficiencyCheck homeStudy perfectScore
  foreignStudent layoff glider rotorcraft r22 r44 fastAircraft slowAircraft fixedGear retractableGear
  controllableProp groundPartOnly flightPartOnly teaching`).concat(SIGN_OFFS, CONDITIONS);

export const PATTERNS = Object.entries({
  ...TOPICS,
  ...AIRCRAFT,
  ...CUES,
  link: '[;,/]|and|or|but|so|plus|who|which|that',
  filler: `${FILLER.replace(/\n +/g, '|')}|${NAME}`,
}).map(([kind, phrase]) => ({
  kind: kind as Kind,
  pattern: new RegExp(`(?<![^ ])(?:${phrase})(?![^ ])`, 'g'),
}));
