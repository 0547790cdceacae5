import { doubt, isOneOf, type Mention } from './mentions';
import { CLASSES, FLIGHTS, PEOPLE, RATINGS, TESTS, topics } from './phrases';
import type { Scenario } from './scenario';

const TRAINEES = topics('student applicant training');
const FIRST_CERTIFICATES = topics('sport recreational private');

/** The test or trainee that a rating describes: "private helicopter checkride", "written for his CFI". */
export function describedBy(rating: Mention, { mentions }: Scenario): Mention | undefined {
  const at = mentions.indexOf(rating);
  const next = mentions.slice(at + 1).find((one) => !isOneOf(one, [...CLASSES, 'addOn']));
  if (next && /^(?:initial|rating)?$/.test(next.before) && isOneOf(next, [...TESTS, ...TRAINEES]))
    return next;
  const previous = mentions[at - 1];
  if (previous?.kind === 'student') return rating.before === '' ? previous : undefined;
  if (previous && isOneOf(previous, TESTS) && /^for( his| the)?$/.test(rating.before))
    return previous;
}

/** Undefined where the words do not say whether the pilot holds a rating or is after it. */
function roleOf(rating: Mention, scenario: Scenario): 'held' | 'sought' | undefined {
  const { stance, words, before } = rating;
  const described = describedBy(rating, scenario);
  if (described)
    return described.kind === 'practical' && described.stance === 'finished' ? 'held' : 'sought';
  if (stance === 'ahead' && !(/\ban?$/.test(before) && words.endsWith('pilot'))) return 'sought';
  if (/finished|held/.test(stance) || /(?:pilot|rated)$/.test(words)) return 'held';
  if (stance === 'wanted' && /(?:rating|cert\w*|licen\w+|ticket)$/.test(words)) return 'sought';
}

export const ratingsOf = (scenario: Scenario, role: 'held' | 'sought') =>
  scenario.named(...RATINGS).filter((rating) => roleOf(rating, scenario) === role);

/** Who the scenario is about: a student or a certificated pilot, and under which rules. */
export function readPilot(scenario: Scenario): void {
  const { named, having, asks, take, learn } = scenario;
  const [held, sought] = [ratingsOf(scenario, 'held'), ratingsOf(scenario, 'sought')];
  const [ratings, students] = [named(...RATINGS), named('student')];
  const isTested = asks('knowledge', 'practical');
  const isSolo = asks(...FLIGHTS.filter((topic) => topic !== 'crossCountry'));
  const holders = [...held, ...named('certificated'), ...having('finished', 'practical')];
  const isAdvanced = sought.some((rating) => !isOneOf(rating, FIRST_CERTIFICATES));
  const isLearning = students.length + sought.length > 0 || isTested || isSolo;
  const isPilot = !isLearning && named(...RATINGS, 'pilot', 'checkout', 'layoff').length > 0;
  const isCertificated = holders.length > 0 || isAdvanced || isPilot;
  if (isCertificated || students[0]) learn(isCertificated ? 'certificated' : 'student');

  take([...held, ...named(...PEOPLE, 'writer').filter(({ stance }) => stance !== 'denied')]);
  // A student who comes after a certificate may be a second person.
  doubt(students.filter(({ clause }) => holders.some((holder) => holder.clause < clause)));
  // These two are for instructors, whom the text may call students.
  if (!isCertificated && students[0]) doubt(named('spins', 'autorotations'));
  // An instructor may want to fly a Robinson or to teach in it.
  if (named('r22', 'r44')[0] && !named('teaching')[0]) doubt(named('instructor'));
  if (isSolo && !isCertificated) doubt(named('pilot'));
  if (!isTested)
    take(isSolo ? sought : ratings.filter(({ stance }) => /wanted|ahead/.test(stance)));

  for (const rules of ['sport', 'recreational', 'sportInstructor'] as const) {
    const others = ratings.filter(({ kind }) => kind !== rules);
    if (!named(rules)[0]) continue;
    learn(rules, !others[0] || sought.some(({ kind }) => kind === rules));
    if (others[0] && !isTested) doubt(named(rules));
  }
}
