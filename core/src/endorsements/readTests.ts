import type { Goal } from './facts';
import { isRating, type Mention } from './mentions';
import { isHeld } from './readPilot';
import type { Scenario } from './scenario';

const gap = (a: Mention, b: Mention) => Math.max(a.start - b.end, b.start - a.end);

/** The closest in the same clause, or else the closest of all. */
function nearest(to: Mention, candidates: Mention[], { text }: Scenario): Mention | undefined {
  const cost = (other: Mention) => {
    const between = text.slice(Math.min(to.end, other.end), Math.max(to.start, other.start));
    return gap(to, other) + (/[,;]/.test(between) ? text.length : 0);
  };
  return [...candidates].sort((a, b) => cost(a) - cost(b))[0];
}

/** The certificate or rating that a test is for. */
function goalOf(test: Mention, scenario: Scenario): Goal {
  const ratings = scenario.mentions.filter(
    (mention) => isRating(mention) && mention.stance !== 'denied'
  );
  const sought = ratings.filter((rating) => !isHeld(rating, scenario));
  const goal = (nearest(test, sought, scenario) ?? nearest(test, ratings, scenario))?.topic as
    Goal | undefined;
  if (test.topic === 'knowledge')
    return goal === 'addedInstructor' ? 'instructor' : (goal ?? firstCertificate(scenario));

  const added = scenario.wants('addOn');
  const otherClass = scenario.names('otherClass', 'glider', 'rotorcraft');
  if (goal === 'instructor' && added && sought.length > 0 && !scenario.says(/\binitial\b/))
    return 'addedInstructor';
  if (goal && /nstructor$|^instrument$|^atp$/.test(goal) && (sought.length > 0 || !otherClass))
    return goal;
  const rated =
    scenario.knows('certificated') || (!scenario.knows('student') && scenario.names('otherClass'));
  if (added || (sought.length === 0 && otherClass && rated)) return 'addOn';
  return goal ?? firstCertificate(scenario);
}

/** "Instrument and commercial writtens" are two tests. */
function ratingsSharing(test: Mention, scenario: Scenario): Goal[] {
  const at = scenario.mentions.indexOf(test);
  const [first, second] = [scenario.mentions[at - 2], scenario.mentions[at - 1]];
  if (!first || !second || !isRating(first) || !isRating(second)) return [];
  const shared = test.before === ' ' && /^ (?:and|\/) $/.test(second.before);
  return shared && !isHeld(first, scenario) ? [first.topic as Goal] : [];
}

const firstCertificate = (scenario: Scenario): Goal =>
  scenario.knows('student') ? 'private' : 'unnamed';

/** Learns of failures, and gives the tests and checks that they belong to. */
function readFailures(scenario: Scenario): Set<string> {
  const events = scenario.about(
    'knowledge',
    'fundamentals',
    'practical',
    'flightReview',
    'instrumentCheck'
  );
  const failed = new Set<string>();
  for (const failure of scenario.about('failed')) {
    if (failure.stance === 'lacking') continue;
    const topic = nearest(failure, events, scenario)?.topic;
    if (!topic && scenario.says(/\bstage check|\bpre solo|\bmock\b/)) continue;
    const sincePassed =
      /(?<!not |hasnt )\bpassed\b(?! (?:the |his |her )?(?:oral|written|foi))/.test(
        scenario.text.slice(failure.end)
      );
    if (sincePassed || /\bpassed (?:the |his |her |on )*$/.test(failure.before)) continue;
    // Only a word like "busted" stands for a checkride by itself.
    if (!topic && /^(?:not|hasnt|went|below|blew|second|third|another|\d)/.test(failure.words))
      continue;
    failed.add(topic ?? 'practical');
    if (topic === 'flightReview' || topic === 'instrumentCheck') scenario.learn('failedReview');
    else
      scenario.learn(
        topic === 'knowledge' || topic === 'fundamentals' ? 'failedKnowledge' : 'failedPractical'
      );
  }
  return failed;
}

/** Long enough without flying for any flight review to have run out. */
const OVER_TWO_YEARS =
  /\b(?:[2-9]|\d\d|two|three|four|five|six|seven|eight|nine|ten|twenty|several|many) year\b(?! old)|\b(?:since|flew|flew in) (?:19|20)\d\d\b|\bdecades?\b/;
const RETEST_PASSED = /\bpassed (?:\w+ )?re ?(?:test|take|check)/;
const STILL_TO_TAKE =
  /\b(?:needs?|take|taking|ready for|still|both)\b(?:(?!checkride|ride).)*\bwritten|\bwritten (?:and|\/|, then|then|first|next|tomorrow)|\b(?:and|\/) written(?! (?:was|is|score))/;

const hasScore = (scenario: Scenario): boolean =>
  scenario.names('perfectScore', 'missedQuestions') ||
  scenario.says(/\b[7-9]\d (?:%|percent|on)|\b(?:scored|got|was)(?: an?)? [7-9]\d\b/);

/** "Private written and checkride", or "finishing her commercial", where no test is named. */
function testsAhead(scenario: Scenario): Mention[] {
  const tests = scenario.about('knowledge', 'practical');
  const named = tests.filter((test) => {
    if (test.stance === 'done') return false;
    const clause = scenario.clauseOf(test);
    if (/fail|bust/.test(clause) && scenario.says(RETEST_PASSED)) return false;
    if (test.topic === 'practical' || test.stance === 'lacking' || STILL_TO_TAKE.test(clause))
      return true;
    // Beside a checkride or a score, a written test is taken to be behind the applicant.
    return (
      !scenario.wants('practical') && !hasScore(scenario) && !scenario.takes('done', 'knowledge')
    );
  });
  if (named.length > 0 || scenario.takes('done', 'practical')) return named;

  const otherBusiness =
    scenario.knows('solo') ||
    scenario.wants('typeRating', 'proficiencyCheck', 'fundamentals', 'atpCourse', 'failed') ||
    (scenario.wants('spins', 'autorotations') && tests.length === 0);
  const finishing = scenario.says(
    /\b(?:ready|finish\w*|initial|test|exam|recommend\w*|whats next)\b/
  );
  const rating = scenario.mentions.find(
    (mention) => isRating(mention) && mention.stance === 'wanted' && !isHeld(mention, scenario)
  );
  const adding =
    scenario.names('otherClass', 'glider', 'rotorcraft') &&
    (scenario.wants('addOn') || scenario.says(/\brating\b/));
  const subject = adding
    ? scenario.about('otherClass', 'glider', 'rotorcraft')[0]
    : (finishing || scenario.wants('addOn')) && rating;
  if (!subject || otherBusiness) return [];
  return [
    {
      ...subject,
      topic: scenario.names('homeStudy') && tests.length === 0 ? 'knowledge' : 'practical',
    },
  ];
}

/** Knowledge tests, checkrides and reviews: which are ahead, and how earlier ones ended. */
export function readTests(scenario: Scenario): void {
  const discontinued = scenario.wants('discontinued');
  const failed = readFailures(scenario);
  scenario.learn('discontinued', discontinued && failed.size === 0);
  scenario.learn('typeRating', scenario.needs('typeRating'));
  scenario.learn(
    'addOn',
    scenario.says(
      /\b(?:add\w*|new|with|plus|and)(?: \w+){0,2} (?:multi|class|category|helicopter|seaplane)\b|\b(?:multi|class|category) add ?on/
    )
  );

  for (const test of testsAhead(scenario)) {
    const kind = test.topic === 'knowledge' ? 'knowledge' : 'practical';
    if (
      failed.has(kind) ||
      (kind === 'practical' && (discontinued || scenario.knows('typeRating')))
    )
      continue;
    const goal = goalOf(test, scenario);
    // A sport pilot adds anything but an airplane or helicopter by a check with a second instructor.
    if (
      /^add/.test(goal) &&
      scenario.knows('sport', 'sportInstructor') &&
      scenario.says(/glider|balloon|trike|weight shift|parachute/)
    ) {
      scenario.learn('proficiencyCheck');
    } else {
      scenario.learn(kind);
      for (const each of [goal, ...ratingsSharing(test, scenario)])
        scenario.learn(`${kind}:${each}`);
    }
  }
  if (scenario.takes('done', 'practical') && !scenario.knows('controlled', 'night')) {
    scenario.learn('passed:sport', scenario.knows('sport'));
    scenario.learn('passed:sportInstructor', scenario.knows('sportInstructor'));
  }

  const sportRules = scenario.knows('sport', 'sportInstructor');
  const check = scenario.about('proficiencyCheck')[0];
  if (check && sportRules) {
    scenario.learn(
      /\bpassed\b/.test(scenario.clauseOf(check)) ? 'passedProficiencyCheck' : 'proficiencyCheck'
    );
  }
  const instruments =
    scenario.needs('instrumentCheck') ||
    (check !== undefined && !sportRules && scenario.names('instrument'));
  scenario.learn('instrumentCheck', instruments && !failed.has('instrumentCheck'));
  scenario.learn('wings', scenario.names('wings'));
  const returning =
    scenario.knows('layoff') &&
    !scenario.knows('student', 'recreational', 'practical') &&
    !scenario.names('flightReview', 'instrumentCheck') &&
    scenario.says(OVER_TWO_YEARS);
  scenario.learn(
    'flightReview',
    (scenario.needs('flightReview') || returning) &&
      !failed.has('flightReview') &&
      !scenario.knows('wings')
  );
  scenario.learn('fundamentals', scenario.needs('fundamentals') && !failed.has('fundamentals'));
  scenario.learn('homeStudy', scenario.names('homeStudy'));
  scenario.learn('perfectScore', scenario.names('perfectScore'));
  scenario.learn(
    'missedQuestions',
    scenario.wants('missedQuestions') && failed.size === 0 && !scenario.knows('firstSolo')
  );
}
