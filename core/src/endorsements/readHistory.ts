import { doubt, type Mention } from './mentions';
import { CONDITIONS, FLIGHTS, PRIVILEGES, SIGN_OFFS, TESTS } from './phrases';
import type { Scenario } from './scenario';

const YEAR = 365;
const MONTH = 31;

/** Reviews and instrument checks that time gone by has made necessary. */
export function readLapses({ named, having, daysBeside, take, knows, learn }: Scenario): void {
  const reviews = [...having('finished', 'flightReview'), ...having('lacking', 'flightReview')];
  const since = daysBeside([...reviews, ...named('layoff')]) ?? 2 * YEAR;
  if (since !== 2 * YEAR) take(reviews);
  if (knows('recreational') && since < YEAR / 2) doubt(named('layoff'));
  learn('flightReview', since > 2 * YEAR && !knows('student'));

  const lapses = [...having('lapsed', 'instrumentCurrency'), ...having('lacking', 'approaches')];
  if (!lapses[0]) return;
  // Currency lasts six months from the last approach, and for six more it returns without a check.
  const grace = lapses[0].kind === 'approaches' ? YEAR : YEAR / 2;
  const days = daysBeside(lapses) ?? grace;
  if (days !== grace || knows('instrumentCheck')) take(lapses);
  if (!knows('instrumentCheck')) learn(days < grace ? 'instrumentGrace' : 'instrumentCheck');
}

/** What is behind the pilot or ruled out changes nothing, once something else is asked for. */
export function readBackground(scenario: Scenario): void {
  const { named, having, behind, beside, daysBeside, requests, asks, asksBesides, take } = scenario;
  const isAsked = ({ kind }: Mention) => requests.some((one) => one.kind === kind);
  const denied = having('denied', ...FLIGHTS, ...TESTS, ...SIGN_OFFS, ...PRIVILEGES, ...CONDITIONS);
  const held = having('held', ...SIGN_OFFS, ...PRIVILEGES);
  take([...denied, ...held].filter((one) => !isAsked(one)));
  // "Endorsement" and "training" say nothing, unless they themselves are what is missing or expired.
  const nouns = named('endorsement', 'training');
  take(
    nouns.filter(
      (one) =>
        /wanted|finished|held|ahead/.test(one.stance) ||
        beside([one], ...FLIGHTS, ...SIGN_OFFS, ...PRIVILEGES, 'night')[0]
    )
  );
  // A pilot who needs hours or ground school for a solo or a test is not ready for it.
  const needed = having('wanted', 'training').filter(({ isCued }) => isCued);
  doubt(beside(needed, ...FLIGHTS, ...TESTS).filter(({ before }) => /^for\b/.test(before)));
  if (!requests[0]) return;

  const passed = having('finished', ...TESTS);
  take(passed, behind('dual', 'landings'));
  if ((daysBeside(passed) ?? 0) >= YEAR) doubt(passed);
  if (asksBesides(...FLIGHTS)) take(behind('solo', 'firstSolo', 'crossCountry', 'night'));
  if (asks('knowledge')) take(having('lacking', 'solo'));
  daysBeside(requests.filter(({ stance }) => stance === 'lapsed'));
  const ahead = requests.filter(
    (one) => one.stance === 'wanted' && beside([one], 'period')[0]?.before.endsWith('in')
  );
  if ((daysBeside(ahead) ?? 0) > MONTH) doubt(ahead);
}
