import type { Fact, Goal } from './facts';
import { doubt, type Mention } from './mentions';
import { CLASSES, RATINGS, SIGN_OFFS, topics, type Topic } from './phrases';
import { describedBy, ratingsOf } from './readPilot';
import type { Scenario } from './scenario';

const ADVANCED = topics(
  'pilot fundamentals typeRating addOn complex complexType complexPowerfulType'
);
const FAILURES: [Topic, Fact][] = [
  ['knowledge', 'failedKnowledge'],
  ['fundamentals', 'failedKnowledge'],
  ['practical', 'failedPractical'],
  ['flightReview', 'failedReview'],
  ['instrumentCheck', 'failedReview'],
];

/** A failure is accounted for when nothing but the same test is asked for. */
function readFailures(scenario: Scenario): void {
  const { named, having, wanted, behind, asksBesides, take, learn } = scenario;
  for (const [test, failure] of FAILURES) {
    const failed = having('failed', test);
    if (!failed[0] || asksBesides(test) || behind(test)[0]) continue;
    learn(failure);
    take(failed, wanted(test, 'retest', 'again'), named(...CLASSES, 'addOn'));
    const sought = ratingsOf(scenario, 'sought');
    if (new Set(sought.map(({ kind }) => kind)).size === 1) take(sought);
  }
}

/** The certificate or rating that a test is for. A student's is private only if no other is named. */
function goalOf(test: Mention, scenario: Scenario): Goal {
  const { named, wanted, take, knows } = scenario;
  const sought = ratingsOf(scenario, 'sought');
  const own = sought.filter((rating) => describedBy(rating, scenario) === test);
  const goal = (own[0] ?? sought[0])?.kind as Goal | undefined;
  take(sought.filter(({ kind }) => kind === goal));
  const namesOther = named(...RATINGS, ...CLASSES, ...SIGN_OFFS, ...ADVANCED)[0];
  const unnamed = knows('student') && !namesOther ? 'private' : 'unnamed';
  if (test.kind === 'knowledge') return goal === 'addedInstructor' ? 'unnamed' : (goal ?? unnamed);

  const classes = wanted(...(knows('certificated') ? CLASSES : topics('otherClass')));
  const isAdded =
    (!knows('sport', 'sportInstructor') && take(wanted('addOn'))) || (!goal && !!classes[0]);
  if (goal === 'instructor' || knows('student')) take(wanted('glider', 'rotorcraft'));
  else if (!isAdded) doubt(wanted(...CLASSES));
  if (!isAdded) return goal ?? unnamed;
  take(wanted(...CLASSES));
  // An instructor who adds a class may be adding it to either certificate.
  if (!goal) doubt(named('instructor'));
  if (goal === 'instructor') return 'addedInstructor';
  return goal && /nstructor$|^instrument$|^atp$/.test(goal) ? goal : 'addOn';
}

/** Knowledge tests and checkrides that are ahead, and how earlier ones ended. */
export function readTests(scenario: Scenario): void {
  const { named, having, wanted, behind, requests, asksBesides, take, knows, learn } = scenario;
  readFailures(scenario);
  if (knows('failedKnowledge', 'failedPractical')) return;
  if (!asksBesides('practical') && take(named('discontinued'))) {
    take(named('practical'), ratingsOf(scenario, 'sought'));
    return learn('discontinued');
  }
  if (knows('typeRating')) learn('atp', take(named('atp')));

  // A knowledge test that has expired is taken afresh, with the first endorsement.
  const expired = having('lapsed', 'knowledge');
  if (expired[0]) take(wanted('retest', 'again'));
  const tests = [...wanted('knowledge', 'practical'), ...expired];
  // "Adding a multiengine rating" ends in a checkride.
  if (!requests[0] && !knows('sport') && wanted(...CLASSES)[0]) tests.push(...wanted('addOn'));
  for (const test of tests) {
    take([test], named('examiner', 'perfectScore'));
    learn(`${test.kind === 'knowledge' ? 'knowledge' : 'practical'}:${goalOf(test, scenario)}`);
    if (behind(test.kind as Topic)[0] && !ratingsOf(scenario, 'sought')[0]) doubt([test]);
  }
  learn('missedQuestions', take(wanted('missedQuestions')) && !tests[0]);
  if (knows('sport', 'sportInstructor') && !requests[0] && !knows('night', 'classB', 'towered')) {
    learn('passedProficiencyCheck', take(having('finished', 'proficiencyCheck')));
    learn(
      knows('sport') ? 'passed:sport' : 'passed:sportInstructor',
      take(having('finished', 'practical'))
    );
  }
}
