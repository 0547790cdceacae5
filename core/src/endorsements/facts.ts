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
  firstSolo: 'First solo',
  soloRenewal: 'Solo period running out',
  newModel: 'New make and model',
  newCategory: 'Category or class not held',
  night: 'Night',
  nearbyAirport: 'Another airport within 25 nm',
  crossCountry: 'Cross-country',
  laterCrossCountry: 'Not the first cross-country',
  repeatedRoute: 'Repeated route within 50 nm',
  classB: 'Class B',
  towered: 'Class C, D or towered',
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
  'passed:sport': 'Practical test passed',
  'passed:sportInstructor': 'Practical test passed',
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
  r22: 'Robinson R-22',
  r44: 'Robinson R-44',
  awareness: 'SFAR 73 ground training',
  flightReview: 'Flight review',
  wings: 'WINGS phase',
  instrumentCheck: 'Instrument proficiency check',
  complex: 'Complex airplane',
  highPerformance: 'High-performance airplane',
  highAltitude: 'Pressurized, high altitude',
  tailwheel: 'Tailwheel',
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
};

/** Facts that only qualify one that is shown. */
const UNSHOWN = [
  'knowledge',
  'practical',
  'atp',
  'addOn',
  'controlled',
  'controlledAirport',
  'passingThrough',
  'noClassB',
  'robinson',
  'teaching',
  'groundPartOnly',
  'flightPartOnly',
  'supplementary',
  'maybeComplex',
  'maybeHighPerformance',
  'maybeHighAltitude',
  'maybeTailwheel',
] as const;

export type Fact =
  keyof typeof SHOWN | (typeof UNSHOWN)[number] | `${'knowledge' | 'practical'}:${Goal}`;

const LABELS = new Map<string, string | undefined>([
  ...Object.entries(SHOWN),
  ...UNSHOWN.map((fact) => [fact, undefined] as const),
  ...Object.entries(GOALS).flatMap(([goal, name]) => [
    [`knowledge:${goal}`, `${name} knowledge test`] as const,
    [`practical:${goal}`, `${name} practical test`] as const,
  ]),
]);

export const isFact = (name: string): name is Fact => LABELS.has(name);

export const labelsOf = (names: Iterable<string>): string[] => [
  ...new Set([...names].flatMap((name) => LABELS.get(name) ?? [])),
];
