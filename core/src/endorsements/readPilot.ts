import type { Mention } from './mentions';
import type { Scenario } from './scenario';

const IN_TRAINING =
  /^(?: pilot)?(?: (?!multi|glider|helicopter|seaplane|instrument|commercial|cfi)\w+)? (?:student|applicant|candidate|checkride|written|ride)\b/;
const SOUGHT = /\b(?:for|towards?|on|getting)(?: (?:an?|the|his))? $/;
const A_HOLDER =
  /^(?: \w+)? (?:pilot|holder|rated|guy|gal|friend|customer|client|owner)\b|^(?: asel| airplane)? (?:wants|with|(?!rating|training)\w+ing)\b/;
const STARTING =
  /\b(?:new student|first lesson|start(?:s|ing)? (?:flight )?(?:training|lessons))\b/;

/** "A private pilot", "has her commercial", as against "private student" or "private checkride". */
export const isHeld = (rating: Mention): boolean =>
  !IN_TRAINING.test(rating.rest) &&
  (!SOUGHT.test(rating.before) || /^ pilot(?! cert| licen)/.test(rating.rest)) &&
  (rating.stance === 'done' || A_HOLDER.test(rating.rest));

/** Who the scenario is about: a student or a certificated pilot, and under which rules. */
export function readPilot(scenario: Scenario): void {
  const { ratings, about, names, wants, has, needs, wantsBesides, says, knows, learn } = scenario;
  const isStudent = names('student', 'solo', 'firstSolo', 'soloed');
  const isTested = names('practical', 'knowledge');
  const isCertificated =
    wants('certificated', 'flightReview') ||
    // Training for one of these takes a certificate.
    about('commercial', 'atp', 'instrument', 'instructor').some((one) =>
      IN_TRAINING.test(one.rest)
    ) ||
    ratings.some((rating) => rating.topic !== 'instructor' && isHeld(rating)) ||
    says(/\bmulti student|\badd ?on\b|\bnot a student/) ||
    (!isStudent && !isTested && says(/\b(?:pilot|pic|owner|checkout|sport|recreational)\b/));
  if (isCertificated || isStudent) learn(isCertificated ? 'certificated' : 'student');
  learn('sport', names('sport') && !says(/\bsport\b.* (?:to|for|towards?)(?: \w+)? private\b/));
  for (const fact of ['recreational', 'sportInstructor', 'foreignStudent', 'layoff'] as const)
    learn(fact, names(fact));

  const isStarting = says(STARTING) && !isCertificated && !wantsBesides() && !has('citizenship');
  const isAsked = needs('citizenship') && (!wantsBesides('citizenship') || says(/tsa|citizenship/));
  learn('citizenship', !knows('foreignStudent') && (isAsked || isStarting));
}
