/** What a test can be for. */
const GOALS = {
  sport: 'Sport pilot',
  recreational: 'Recreational pilot',
  private: 'Private pilot',
  commercial: 'Commercial pilot',
  instrument: 'Instrument rating',
  atp: 'ATP',
  instructor: 'Flight instructor',
  instrumentInstructor: 'Instrument instructor',
  addedInstructor: 'Added instructor rating',
  sportInstructor: 'Sport instructor',
  addOn: 'Added category or class',
  unnamed: 'Unnamed',
};
export type Goal = keyof typeof GOALS;

/** What the advisor can learn from a scenario, with the words that show it to the instructor. */
const SHOWN = {
  student: 'Student pilot',
  certificated: 'Certificated pilot',
  sport: 'Sport pilot rules',
  recreational: 'Recreational pilot rules',
  sportInstructor: 'Sport instructor rules',
  solo: 'Solo',
  preSoloTest: 'Pre-solo knowledge test',
  failedPreSolo: 'Failed pre-solo test',
  firstSolo: 'First solo',
  soloRenewal: 'Solo period running out',
  soloUnknown: 'First solo or not, not given',
  newModel: 'New make and model',
  newCategory: 'Category or class not held',
  night: 'Night',
  nearbyAirport: 'Another airport within 25 nm',
  crossCountry: 'Cross-country',
  laterCrossCountry: 'Not the first cross-country',
  repeatedRoute: 'Repeated route within 50 nm',
  distanceUnknown: 'Another airport, distance not given',
  classB: 'Class B',
  towered: 'Class C, D or towered',
  noClassB: 'No Class B',
  controlledAirport: 'Lands in that airspace',
  passingThrough: 'Only passes through',
  citizenship: 'Citizenship check',
  foreignStudent: 'Not a U.S. citizen',
  slowAircraft: 'VH of 87 kt or less',
  fastAircraft: 'VH above 87 kt',
  retractableGear: 'Retractable gear',
  controllableProp: 'Controllable-pitch propeller',
  localArea: 'Within 50 nm',
  layoff: 'Long time without flying',
  homeStudy: 'Home study',
  fundamentals: 'Fundamentals of instructing test',
  perfectScore: 'No questions missed',
  missedQuestions: 'Questions missed',
  'passed:sport': 'Sport pilot practical test passed',
  'passed:sportInstructor': 'Sport instructor practical test passed',
  proficiencyCheck: 'Proficiency check',
  passedProficiencyCheck: 'Proficiency check passed',
  failedKnowledge: 'Failed knowledge test',
  failedPractical: 'Failed practical test',
  failedReview: 'Unsatisfactory review or check',
  discontinued: 'Discontinued test',
  spins: 'Spin training',
  autorotations: 'Touchdown autorotations',
  basicInstruments: 'Teaching basic instruments',
  restrictedAtp: 'Restricted ATP',
  atpCourse: 'ATP training program',
  groundInstructor: 'Ground instructor',
  typeRating: 'Type rating',
  atp: 'ATP level',
  addOn: 'With an added category or class',
  robinson: 'Robinson helicopter',
  r22: 'Robinson R-22',
  r44: 'Robinson R-44',
  awareness: 'SFAR 73 ground training',
  flightReview: 'Flight review',
  wings: 'WINGS phase',
  instrumentCheck: 'Instrument proficiency check',
  instrumentGrace: 'Instrument currency lapsed under 6 months ago',
  complex: 'Complex airplane',
  highPerformance: 'High-performance airplane',
  highAltitude: 'Pressurized, high altitude',
  tailwheel: 'Tailwheel',
  maybeComplex: 'May need complex',
  maybeHighPerformance: 'May need high-performance',
  maybeHighAltitude: 'May need high altitude',
  maybeTailwheel: 'May need tailwheel',
  modestPower: '200 hp or less',
  fixedGear: 'Fixed gear',
  glider: 'Glider',
  rotorcraft: 'Rotorcraft',
  gliderLaunch: 'Glider launch method',
  towing: 'Towing',
  ultralight: 'Ultralight time',
  nightVision: 'Night vision goggles',
  enhancedVision: 'Enhanced flight vision',
  simplifiedControls: 'Simplified flight controls',
  teaching: 'To teach it',
  groundPartOnly: 'Ground training only',
  flightPartOnly: 'Flight training only',
  supplementary: 'Supplementary training',
};

type GoalFact = `${'knowledge' | 'practical'}:${Goal}`;
type ShownFact = keyof typeof SHOWN | GoalFact;
export type Fact = ShownFact | 'knowledge' | 'practical' | 'controlled';

const testsFor = (kind: 'knowledge' | 'practical') =>
  Object.entries(GOALS).map(
    ([goal, name]) => [`${kind}:${goal}` as GoalFact, `${name} ${kind} test`] as const
  );

const LABELS: ReadonlyMap<string, string> = new Map([
  ...Object.entries(SHOWN),
  ...testsFor('knowledge'),
  ...testsFor('practical'),
]);

/** A fact that follows from any of the others. Later lines may build on earlier ones. */
const IMPLIED: [Fact, Fact[]][] = [
  ['crossCountry', ['laterCrossCountry', 'repeatedRoute']],
  ['solo', ['firstSolo', 'soloRenewal', 'newModel', 'newCategory']],
  ['controlled', ['classB', 'towered']],
  ['robinson', ['r22', 'r44', 'awareness']],
  ['rotorcraft', ['robinson']],
  ['knowledge', testsFor('knowledge').map(([fact]) => fact)],
  ['practical', testsFor('practical').map(([fact]) => fact)],
];

export const isFact = (name: string): name is Fact =>
  LABELS.has(name) || IMPLIED.some(([fact]) => fact === name);

export const labelled = (ids: Iterable<string> = LABELS.keys()) =>
  [...ids].flatMap((id) => (LABELS.has(id) ? { id, label: LABELS.get(id)! } : []));

export type LabelledFact = ReturnType<typeof labelled>[number];

export function withImplied(stated: Iterable<string>): Set<string> {
  const facts = new Set(stated);
  for (const [fact, from] of IMPLIED) if (from.some((one) => facts.has(one))) facts.add(fact);
  return facts;
}

const testsOf = (kind: string) =>
  ['private', 'instrument', 'commercial', 'instructor', 'sport'].map((goal) => `${kind}:${goal}`);

/** Where two readings remain: the fact that leaves them open, the question, and its answers. */
export const QUESTIONS: [open: Fact, text: string, answers: string[]][] = [
  ['soloUnknown', 'Which solo endorsement is it?', ['firstSolo', 'soloRenewal', 'newModel']],
  ['distanceUnknown', 'How far away is the other airport?', ['nearbyAirport', 'crossCountry']],
  ['knowledge:unnamed', 'Which knowledge test is it?', testsOf('knowledge')],
  ['practical:unnamed', 'Which practical test is it?', testsOf('practical')],
];
