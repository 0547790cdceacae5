import { daysIn } from './clauses';
import type { Fact, Goal } from './facts';
import type { Mention } from './mentions';
import type { Topic } from './phrases';
import { isHeld } from './readPilot';
import { saidOf, type Scenario } from './scenario';

const YEAR = 365;
const OTHER_CLASSES: Topic[] = ['otherClass', 'glider', 'rotorcraft'];
const FAILURES: Partial<Record<Topic, Fact>> = {
  preSoloTest: 'failedPreSolo',
  knowledge: 'failedKnowledge',
  fundamentals: 'failedKnowledge',
  practical: 'failedPractical',
  flightReview: 'failedReview',
  instrumentCheck: 'failedReview',
};
const PASSED_SINCE =
  /(?<!not |hasnt )\bpassed(?: the| his)?(?: it| re ?\w+| second| on| ?[,;]| ?$)/;
/** A failure that needs no test named: "he busted", as against "busted a tire". */
const OF_A_CHECKRIDE = /^(?:re|disapprov|pink)|^(?:fail|bust|flunk)\w*(?: it\b| on |$)/;
// "Instrument and commercial writtens" are two tests.
const SHARES_A_TEST = /^ (?:and|\/) \w+ (?:written|checkride)/;
const A_SCORE = /\b[7-9]\d (?:%|percent|on)|\b(?:scored|got|was)(?: an?)? [7-9]\d\b/;

/** Learns of failures that still stand. Those tests, and ones passed since, are no longer ahead. */
export function readFailures(scenario: Scenario): void {
  const { text, facts, ratings, about, having, wantsBesides, says, learn } = scenario;
  const tests = about(...(Object.keys(FAILURES) as Topic[]), 'paperwork');
  const isRetest = about('retest').length > 0 || says(/\bagain\b/);
  const goals = new Set(tests.flatMap((test) => saidOf(test, ratings)?.topic ?? []));
  for (const word of having('wanted', 'failed', 'retest')) {
    const test = saidOf(word, tests);
    const { topic } = test ?? tests[0] ?? { topic: 'practical' };
    if (test && !/ready/.test(test.clause.text)) test.stance = 'done';
    const isBehind =
      PASSED_SINCE.test(text.slice(text.indexOf(word.clause.text))) ||
      (daysIn(word.clause.text) ?? 0) >= YEAR ||
      (!isRetest && topic !== 'preSoloTest' && (goals.size > 1 || wantsBesides(topic, 'failed')));
    const isVague = !test && !OF_A_CHECKRIDE.test(word.words + word.rest);
    const failure = FAILURES[topic];
    if (!failure || isBehind || isVague) continue;
    learn(failure);
    for (const same of about(topic)) same.stance = 'done';
    facts.delete(topic as Fact);
  }
}

/** The certificate or rating that a test is for. */
function goalOf(test: Mention, { ratings, names, wants, says, knows }: Scenario): Goal {
  const sought = ratings.filter((rating) => !isHeld(rating));
  const named = (saidOf(test, sought) ?? sought[0] ?? ratings[0])?.topic as Goal | undefined;
  const goal = named ?? (knows('student') ? 'private' : 'unnamed');
  if (test.topic === 'knowledge') return goal === 'addedInstructor' ? 'instructor' : goal;

  const isOtherClass = !sought[0] && names(...OTHER_CLASSES);
  if (goal === 'instructor' && wants('addOn') && sought[0] && !says(/initial/))
    return 'addedInstructor';
  if (/nstructor$|^instrument$|^atp$/.test(goal) && !isOtherClass) return goal;
  const isRated = knows('certificated') || (!knows('student') && names('otherClass'));
  return wants('addOn') || (isOtherClass && isRated) ? 'addOn' : goal;
}

/** "Private written and checkride", or "finishing her commercial", where no test is named. */
function testsAhead(scenario: Scenario): Mention[] {
  const { ratings, about, having, names, wants, has, wantsBesides, says } = scenario;
  // A written test with a score is behind the applicant.
  const isScored = has('knowledge') || names('perfectScore', 'missedQuestions') || says(A_SCORE);
  const named = [
    ...having('wanted', 'practical'),
    ...having('wanted', 'knowledge').filter(({ lead }) => !isScored || /need|tak|ready/.test(lead)),
    ...(wantsBesides('knowledge', 'practical') ? [] : having('lacking', 'knowledge', 'practical')),
  ];
  // Spins and autorotations are on the way to an instructor's test once the written is behind.
  const onTheWay: Topic[] = names('knowledge') ? ['knowledge', 'spins', 'autorotations'] : [];
  if (named[0] || has('practical') || wantsBesides(...onTheWay) || names('atpCourse')) return named;

  const isFinishing =
    wants('addOn') || says(/\b(?:ready|finish\w*|initial|test|exam|recommend\w*)\b/);
  const subject =
    ((wants('addOn') || says(/\brating\b/)) && about(...OTHER_CLASSES)[0]) ||
    (isFinishing && ratings.find((rating) => rating.stance === 'wanted' && !isHeld(rating)));
  const topic = names('homeStudy') && !names('knowledge') ? 'knowledge' : 'practical';
  return subject ? [{ ...subject, topic }] : [];
}

/** Knowledge tests and checkrides that are ahead, and how earlier ones ended. */
export function readTests(scenario: Scenario): void {
  const { ratings, names, wants, has, wantsBesides, says, knows, learn } = scenario;
  learn('discontinued', wants('discontinued') && !knows('failedPractical'));
  learn('atp', knows('typeRating') && names('atp'));
  learn('addOn', knows('typeRating') && names('addOn', ...OTHER_CLASSES));
  const sportRules = knows('sport', 'sportInstructor');
  for (const test of testsAhead(scenario)) {
    const kind = test.topic === 'knowledge' ? 'knowledge' : 'practical';
    if (kind === 'practical' && knows('discontinued', 'typeRating')) continue;
    const goal = goalOf(test, scenario);
    // A sport pilot adds anything but an airplane or helicopter by a check with a second instructor.
    const isByCheck =
      /^add/.test(goal) && sportRules && says(/glider|balloon|trike|weight shift|parachute/);
    learn(isByCheck ? 'proficiencyCheck' : `${kind}:${goal}`);
    for (const rating of ratings.filter(({ rest }) => SHARES_A_TEST.test(rest)))
      learn(`${kind}:${rating.topic as Goal}`, rating.clause === test.clause);
    for (const fact of ['homeStudy', 'perfectScore'] as const) learn(fact, names(fact));
  }
  const asksMore = knows('towered', 'classB', 'night');
  const isPassed = sportRules && says(/\bpassed\b/);
  if (isPassed && has('practical') && !asksMore && !wantsBesides('simplifiedControls'))
    learn(knows('sportInstructor') ? 'passed:sportInstructor' : 'passed:sport');
  learn(
    isPassed ? 'passedProficiencyCheck' : 'proficiencyCheck',
    sportRules && names('proficiencyCheck')
  );
  const isOnlyTest = !knows('failedKnowledge') && !wantsBesides('knowledge', 'practical');
  learn('missedQuestions', wants('missedQuestions') && isOnlyTest);
}

/** Flight reviews and instrument checks, asked for or made necessary by time gone by. */
export function readReviews({ lapses, about, names, needs, denies, knows, learn }: Scenario): void {
  const lapse =
    about('instrumentCurrency').find(({ stance }) => stance !== 'done') ??
    lapses.find(
      ({ topic, clause }) => /^(instrument|lapsed)$/.test(topic) && /curren/.test(clause.text)
    );
  const isRated = names('instrument', 'instrumentCurrency') && !knows('sport', 'sportInstructor');
  if (needs('instrumentCheck') || (isRated && names('proficiencyCheck'))) learn('instrumentCheck');
  else if (lapse && isRated && !denies('instrumentCheck')) {
    // Currency lasts six months from the last approach, and for six more it returns without a check.
    const grace = /^(?:hasnt|not?) /.test(lapse.words) ? YEAR : YEAR / 2;
    learn((daysIn(lapse.clause.text) ?? YEAR) < grace ? 'instrumentGrace' : 'instrumentCheck');
  }

  const away = about('layoff')[0]?.clause.text ?? '';
  const isReturning =
    ((daysIn(away) ?? 0) >= 2 * YEAR || /\b(?:19|20)\d\d\b/.test(away)) &&
    !knows('student', 'recreational') &&
    !names('flightReview', 'instrumentCheck', 'practical');
  learn('flightReview', (needs('flightReview') || isReturning) && !knows('wings'));
}
