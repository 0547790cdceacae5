import { isRating, type Mention } from './mentions';
import type { Scenario } from './scenario';

/** "A private pilot", "has her commercial", as against "private student" or "private checkride". */
export function isHeld(rating: Mention, { text }: Scenario): boolean {
  const rest = text.slice(rating.end);
  const sought =
    /^(?: pilot)?(?: \w+)? (?:student|applicant|candidate|checkride|written|ride)\b/.test(rest) &&
    !/^ pilot (?:multi|glider|helicopter|seaplane|instrument|commercial|cfi)\b/.test(rest);
  if (
    sought ||
    /\b(?:for|towards?|on|getting)(?: (?:an?|the|his|her|their))? $/.test(rating.before)
  )
    return false;
  return (
    rating.stance === 'done' ||
    /^(?: \w+)? (?:pilot|holder|rated|guy|gal|lady|friend|customer|client|owner)\b/.test(rest) ||
    /^(?: (?:asel|airplane|sel))?(?: ,)? (?:wants|adding|with|who|working|going|doing|getting|transitioning)\b/.test(
      rest
    )
  );
}

/** Who the scenario is about: a student or a certificated pilot, and under which rules. */
export function readPilot(scenario: Scenario): void {
  const ratings = scenario.mentions.filter(
    (mention) => isRating(mention) && mention.stance !== 'denied'
  );
  const entryLevel = ({ topic }: Mention) => ['sport', 'recreational', 'private'].includes(topic);
  const held = ratings.filter((rating) => isHeld(rating, scenario));
  const calledStudent = scenario.names('student');

  const certificated =
    scenario.wants('certificated') ||
    held.some((rating) => entryLevel(rating) || rating.topic !== 'instructor') ||
    ratings.some(({ topic }) => ['commercial', 'atp'].includes(topic)) ||
    scenario.says(/\b(?:instrument|cfi|multi) student|\badd ?on\b|\bnot a student/) ||
    scenario.wants('flightReview') ||
    (!calledStudent &&
      scenario.says(/\b(?:pilot|pic|owner|checkout)\b/) &&
      !scenario.names('solo', 'firstSolo', 'practical', 'knowledge'));
  const alone = scenario.names('solo', 'firstSolo', 'soloed');

  scenario.learn('certificated', certificated);
  scenario.learn('student', !certificated && (calledStudent || alone));
  scenario.learn(
    'sport',
    scenario.names('sport') && !scenario.says(/\bsport\b.* (?:to|for|towards?)(?: \w+)? private\b/)
  );
  scenario.learn('recreational', scenario.names('recreational'));
  scenario.learn('sportInstructor', scenario.names('sportInstructor'));
  scenario.learn('atp', scenario.names('atp'));

  // Outside solo and tests, sport and recreational sign-offs are for those who hold the certificate.
  if (
    scenario.knows('sport', 'recreational') &&
    !scenario.knows('student') &&
    !scenario.names('practical', 'knowledge')
  ) {
    scenario.learn('certificated');
  }
  const foreign = scenario.names('foreignStudent');
  const starting = scenario.says(
    /\b(?:new student|first lesson|start(?:s|ing)? (?:flight )?(?:training|lessons))\b/
  );
  scenario.learn('foreignStudent', foreign);
  scenario.learn(
    'citizenship',
    !foreign &&
      (scenario.needs('citizenship') ||
        (starting && !alone && !certificated && !scenario.takes('done', 'citizenship')))
  );
  scenario.learn(
    'layoff',
    scenario.says(
      /\b(?:rusty|180 day|last flew|(?:hasnt|not) (?:flown|flew|been pic|logged)\b.*\b(?:year|month)|year (?:off|away)|no (?:pic|flying)\b.*\b(?:year|month))/
    )
  );
}
