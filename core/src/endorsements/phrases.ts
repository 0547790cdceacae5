const STEP = '(?:xc|night|at night|to|into|through|over to|in (?:the )?class)\\b';
const A_RATING = '(?:cfi|cfii|(?:flight )?instructor)';
const FELL_SHORT =
  '(?:not|hasnt) (?:pass|make it|get through|go well|meet|(?:up )?to standards?|satisfactory|good enough)|below standards?|not sign(?:ing)?(?= (?:\\w+ ){0,2}(?:off|flight review|ipc))';
/** The pass mark is 70. */
const FAILING_SCORE =
  '(?<=(?:scored|got|made)(?: an?)? )[3-6]\\d(?! (?:nm|km|hours|day|hp|landings|questions?|wrong|min\\w*|tt)\\b)|[3-6]\\d(?= (?:%|percent)(?! (?:power|done|complete|of)))';

/**
 * What each topic sounds like after `plainWords`. Where two overlap the earlier one wins, so
 * "night vision" is never night and "pre-solo written" is never the knowledge test.
 */
const PHRASES = {
  unrelated: `(?:im|i am|as|another|other|his|my|with|by|from|different|previous|chief)(?: an?| the)? ${A_RATING}(?! (?:student|applicant|candidate|checkride|written|initial|rating|ride))|(?:private|commercial) (?:strip|airport|field|owner)|last night|night shifts?|vis(?:ibility)? (?:\\w+ ){0,3}nm|\\d+ nm (?:of )?vis\\w*|(?<=nm (?:\\w+ )?(?:from|of) (?:\\w+ ){0,2})class [bcd]`,
  paperwork:
    'medical|basic ?med|insurance|annual|membership|(?:stage|progress) check|(?:mock|practice|driving|drug) (?:checkride|oral|written|test|exam)s?',
  preSoloTest: 'pre solo (?:aeronautical )?(?:written|test|quiz|exam)',
  firstSolo: `pre solo|(?:first|initial)(?: ever| time| supervised)? solo(?! (?:flight |trip )?${STEP})|solo for the first time`,
  nightVision: 'night vision(?: goggles?)?|nvgs?|goggles',
  enhancedVision: 'efvs|enhanced (?:flight )?vision',
  simplifiedControls: 'simplified(?: flight)? controls?',
  flightReview: 'flight review|(?:24 month|(?:2|two) year) (?:review|check)|(?<=his )2 year$',
  instrumentCheck: 'ipc|instrument proficiency',
  instrumentCurrency:
    'instrument (?:currency|current)|out of instrument|(?:hasnt|not|no)(?: \\w+){0,2} (?:approaches|(?:approach|instruments?)(?= (?:in|since|for) ))|current (?:on|for) instruments?',
  wings: 'wings',
  proficiencyCheck: '(?:proficiency|prof) check',
  fundamentals: '(?:foi|fundamentals(?: of instruct(?:ing|ion))?)(?: written| test)?',
  restrictedAtp: 'r ?atp|restricted atp',
  atpCourse: '(?:atp )?ctp|atp (?:certification )?training program',
  typeRating: 'type (?:rating|ride|checkride)',
  groundInstructor: 'ground instructor|agi|igi|bgi',
  basicInstruments: 'basic instruments?|(?:reference to|teach(?:ing)?) instruments?|hood',
  sportInstructor: `sport(?: pilot)? ${A_RATING}|cfi ?s(?:p|port)?`,
  instrumentInstructor: 'cfii|instrument (?:flight )?instructor|cfi instrument',
  addedInstructor: 'mei|multi (?:instructor|cfi)',
  instructor: 'cfi[agh]?|(?:flight )?instructor',
  atp: 'atp|airline transport',
  commercial: 'commercial|csel|cmel',
  instrument: 'instruments?',
  private: 'private',
  recreational: 'recreational',
  sport: 'sport',
  student: 'student|pre solo|kid',
  certificated:
    'certificated|licen[sc]ed(?= (?:\\w+ )?pilot| in| [,;]|$)|rated|(?:airplane|power|military|corporate) pilot|airline (?:pilot|guy|captain)',
  knowledge: 'written',
  practical: 'checkride|(?<!(?:a|first|intro|dual) )ride|dpe|examiner|oral',
  homeStudy:
    '(?:home|self) ?(?:stud(?:y|ied|ent)|taught)|stud(?:ied|ying|y) (?:at home|solo|online)|online (?:ground|course)|king schools?|(?:course|videos?|school) (?:at home|online)|sportys|gleim',
  perfectScore:
    '100 ?(?:%|percent)|(?:scored|got|made)(?: a)? 100|100 on|perfect(?: score)?|aced|missed (?:none|nothing|no)|not miss',
  missedQuestions: 'missed (?:\\w+ ){0,3}(?:question|item|code|subject|area)s?|deficien\\w+',
  discontinued: 'discontinu\\w+|lod|weathered out|(?:stopped|cut short)(?= (?:the|for|due)\\b)',
  failed: `fail(?:ed|s)?|bust(?:ed)?|flunked|bombed|unsat(?:isfactory)?|disapprov\\w+|pink slip(?:ped)?|${FELL_SHORT}|${FAILING_SCORE}`,
  retest: 're ?(?:test(?:ing)?|tak(?:e|ing)|check|sit)|(?:second|third|another) (?:attempt|try)',
  layoff:
    'rusty|180 day|last flew|(?:(?:hasnt|not) (?:flown|been pic)|no (?:pic|flying)(?: time)?)(?= (?:in|for|since) )|year (?:off|away)|(?:out of|away from) flying',
  lapsed:
    'expir\\w+|lapsed?|r[au]n\\w* out|renew(?:s|al|ing)?|(?<!(?:was|been|just|i|we) )renewed|(?:is|are|almost|about) up(?! to| for)|out of (?:date|currency)|overdue|(?:no longer|not) (?:valid|good|current)|exten(?:d|sion)|re ?(?:endorse|sign|up)\\w*',
  soloPeriod: '(?<!(?:in|last|past|within) )90 day(?! ago| since)|(?<=(?:another|his) )90',
  distance: '\\d+(?:\\.\\d+)? (?:nm|km)',
  checkout: 'checkout',
  foreignStudent: '(?:non|not an?)(?: us)? citizen|foreign|visa|green card|alien',
  citizenship: 'citizen(?:ship)?|tsa|passport|birth certificate',
  soloed: 'soloed',
  solo: 'solo',
  crossCountry: 'xc|(?:flight|his|the) planning|nav ?log',
  night: 'night',
  classB: 'class b',
  uncontrolled: '(?:non|un) ?(?:towered|controlled)',
  towered: 'class [cd]|charlie|delta|tower(?:ed)?|controlled (?:airspace|airport|field)',
  repeated:
    'repeat(?:ed|edly|ing|s)?|regular(?:ly)?|back and forth|same(?=(?: xc| solo| \\d+ nm)* (?:route|trip))|as often as|(?:each|every) time|(?:every|each|(?:times|twice) an?) (?:week(?:end)?|day)|weekly|(?:multiple|several) (?:times|trips|flights)',
  otherAirport:
    '(?:another|other|nearby|neighbou?ring|different|satellite)(?: \\w+)? (?:airport|field|strip)|(?:airport|field) nearby',
  newModel:
    '(?:new|different|another|second|other) (?:make|model|type|airplane|aircraft|plane)|(?:switch|chang|mov|transition)\\w*(?= (?:over |up )?(?:from|to|into|\\w*planes))',
  addOn:
    'add ?on|add(?:ing|ed|s)?|additional (?:category|class|rating)|(?:new|another|different) (?:category|class)(?! [bcd]\\b)',
  towing: 'tow(?:ing)? ?(?:pilot|plane|endorsement|(?:a )?glider)|glider towing|tug',
  gliderLaunch: 'aero ?tows?|winch|(?:ground|self|auto) (?:launch\\w*|tows?)|motor ?glider',
  glider: 'glider',
  rotorcraft: 'helicopter',
  otherClass:
    'multi|sea ?plane|[am]?ses|floats?(?: ?plane)?|balloon|airship|weight shift|trike|powered parachute',
  r22: 'r22',
  r44: 'r44',
  awareness: 'awareness(?= training| endorsement)|sfar(?: ?73)? (?:ground|awareness)',
  robinson: 'robinson|sfar(?: ?73)?',
  spins: 'spins?',
  autorotations: '(?:touch ?down|full down) auto\\w*|autorotations?|full downs?',
  ultralight: 'ultra ?lights?|part 103',
  fixedGear: 'fixed (?:landing |tricycle )?gear|gear (?:is )?fixed',
  complex: 'complex',
  highPerformance: 'high performance|(?<!\\d )hp',
  power: '\\d+ hp',
  highAltitude: 'pressurized|high alt(?:itude)?',
  tailwheel: 'tailwheel',
  retractableGear: 'retract(?:able|s)?|rg|gear (?:that )?(?:goes|comes|folds) up',
  controllableProp: '(?:constant speed|controllable|variable)(?: pitch)?(?: prop\\w*)?',
};

/** Common types, with the endorsements that every version of them calls for. */
const AIRCRAFT = {
  pressurizedType:
    'malibu|mirage|meridian|m ?[3567][05]0|tbm|pc ?12|king air|cheyenne|conquest|aerostar|58 p|p ?210|(?:c|cessna )(?:340|414|421)',
  complexPowerfulType:
    'bonanza|debonair|baron|be ?(?:3[356]|5[58])|[afgv] ?3[356]|(?:[ct]|cessna )?(?:182 rg|210|310)|t?r182|centurion|lance|aztec|navajo|matrix|pa ?(?:31|32 rt?|46)|ovation|acclaim',
  complexType:
    'arrow|mooney|m ?20|(?:c|cessna )?17[27] rg|cutlass|cardinal rg|seminole|duchess|be ?76|apache|seneca|comanche|pa ?(?:24|28 rt?|30|34|44)|da ?[46]2',
  tailwheelPowerfulType:
    '(?:c ?|cessna )(?:180|185|195)|skywagon|stearman|waco|beaver|pawnee|extra 3[03]0|t ?6',
  tailwheelType:
    '(?:super ?|carbon ?)?cub|j ?3|citabria|decathlon|champ|aeronca|stinson|scout|pacer|maule|pa ?18|husky|luscombe|taylorcraft|pitts|(?:c ?|cessna )(?:120|140|170)',
  powerfulType:
    '(?:[ct]|cessna )?(?:182|20[5678])|skylane|stationair|caravan|kodiak|sr ?22|pa ?32|cherokee (?:six|6)|dakota|saratoga',
};

export type Topic = keyof typeof PHRASES | keyof typeof AIRCRAFT;

const topics = (names: string) => names.split(/\s+/) as Topic[];

/** Sign-offs that need no more than being asked for. Each is the fact of the same name. */
export const PLAIN_REQUESTS = topics(`fundamentals typeRating wings spins autorotations
  basicInstruments restrictedAtp groundInstructor awareness gliderLaunch towing ultralight
  nightVision enhancedVision simplifiedControls`);

/** What can be asked for. Every other topic only qualifies one of these. */
export const REQUESTS = topics(`preSoloTest firstSolo solo soloPeriod newModel crossCountry
  citizenship knowledge practical failed retest discontinued proficiencyCheck flightReview
  instrumentCheck instrumentCurrency checkout complex highPerformance highAltitude
  tailwheel`).concat(PLAIN_REQUESTS);

const compile = (phrases: Record<string, string>, ending: string) =>
  Object.entries(phrases).map(([topic, phrase]) => ({
    topic: topic as Topic,
    pattern: new RegExp(`\\b(?:${phrase})${ending}`, 'g'),
  }));

export const PATTERNS = [
  ...compile(PHRASES, '(?![a-z0-9])'),
  // "182 hours" is no Cessna.
  ...compile(AIRCRAFT, '\\b(?! (?:nm|km|hp|hours|day|knots|tt)\\b)'),
];
