import type { NarrationRequest } from '@preflight/core/api';
import { hasUnfoundedClaim } from './claims';
import { quantitiesIn, tidy, type Quantity } from './quantities';

type Objection = 'number' | 'category' | 'verdict' | 'advice' | 'claim';

/** "12 degrees" may stand for a temperature, and "runway 17" for 17L. The reverse is a new claim. */
const sameUnit = (said: string, given: string) =>
  said === given || (['°', 'runway'].includes(said) && given.startsWith(said));

/** A number that is stated as the ceiling, say, must be the ceiling, and not a higher layer. */
function supports(given: Quantity, said: Quantity): boolean {
  if (given.value !== said.value) return false;
  const claimed = said.role?.compared ? [] : (said.role?.names ?? []);
  const sameRole = claimed.some((name) => given.role?.names.includes(name));
  // "Wind 200 at 14" needs no units, and an id such as 03/100 has no role.
  if (said.unit === '') return sameRole || given.unit === '';
  return (
    sameUnit(said.unit, given.unit) &&
    (sameRole || claimed.length === 0) &&
    (!given.datum || !said.datum || given.datum === said.datum)
  );
}

const categoriesIn = (text: string) =>
  text
    .replace(/marginal VFR/gi, 'MVFR')
    .replace(/low IFR/gi, 'LIFR')
    .toUpperCase()
    .match(/\b(?:M?VFR|L?IFR)\b/g) ?? [];

/** GO is whatever is left of the word once the other verdicts and plain uses of it are taken out. */
const NO_GO = /\bno[ _-]?go\b/g;
const VERDICT_WORDS = { NO_GO, CAUTION: /\bcaution\b/g, INCOMPLETE: /\bincomplete\b/g };
const PLAIN_GO =
  /\bgo(?:[ -]arounds?| (?:up|down|below|above|as|lower|higher|from|into effect|out of service))\b/g;

const FLYING =
  'fly|flying|flight|flights|depart|departure|departing|take ?-?off|launch|proceed|continue|land|trip|going';
const ADVICE = [
  /\b(?:safe|safely|unsafe|safer|flyable|unflyable|recommend\w*|advis(?:e|ed|able)|inadvisable|suggest|approved|green light|all clear|thumbs up|go ahead)\b/,
  new RegExp(
    `\\b(?:fine|ok|okay|good|great|clear|cleared|ready|free|suitable|unsuitable|acceptable|favou?rable|ideal|perfect|excellent|nice|beautiful|lovely)(?: (?:day|weather|conditions|enough|time))? (?:to|for)(?: [a-z]+){0,2} (?:${FLYING})\\b`
  ),
  new RegExp(
    `\\b(?:you|we|pilots?|the flight)(?:'ll|'re| will| are)? (?:can|could|may|should|must|ought|be able)\\b(?! (?:expect|see|encounter)\\b)|\\b(?:do not|don't|can|may|should) (?:${FLYING})\\b`
  ),
  /\b(?:you|we)(?:'re|'ll be| are| will be) (?:good|fine|ok|okay|all set)\b/,
  /\b(?:nothing|no reason)\b[^.]{0,30}\b(?:stop|prevent|keep|worry|cancel|delay|not to)|\bno (?:concerns?|problems?|issues?)\b/,
  /\b(?:enjoy|have an? \w+) (?:your |the )?(?:flight|trip)\b|\b(?:stay on the ground|cancel (?:the|your) flight)\b/,
  /(?:^|[.!?:\n] *)(?:fly|depart|take off|launch|proceed)\b/,
];

function namesAnotherVerdict(text: string, own: NarrationRequest['goNoGo']): boolean {
  const words = { ...VERDICT_WORDS, GO: /\bgo\b/g };
  return Object.entries(words).some(([verdict, word]) => {
    const searched = verdict === 'GO' ? text.replace(NO_GO, '').replace(PLAIN_GO, '') : text;
    const denied = new RegExp(
      `(?:\\b(?:not|no|never|hardly|without)\\b|n't)[^.]{0,30}${word.source}`
    );
    return searched.search(verdict === own ? denied : word) >= 0;
  });
}

/** Why a model's reply must not reach the pilot, if there is a reason. When in doubt, it objects. */
export function objectionTo(reply: string, request: NarrationRequest): Objection | undefined {
  const { facts, goNoGo, incomplete } = request;
  const given = quantitiesIn(facts);
  if (!quantitiesIn(reply).every((said) => given.some((fact) => supports(fact, said))))
    return 'number';

  const categories: string[] = categoriesIn(facts);
  // Any category but VFR is below it.
  const isBelowVfr = categories.some((category) => category !== 'VFR');
  const named = categoriesIn(isBelowVfr ? reply.replace(/\b(?:below|not) VFR/gi, '') : reply);
  if (!named.every((category) => categories.includes(category))) return 'category';

  const text = tidy(reply);
  // A NO-GO with a failed source is incomplete too.
  const isBoth = goNoGo === 'NO_GO' && incomplete;
  if (namesAnotherVerdict(isBoth ? text.replace(/incomplete/g, '') : text, goNoGo))
    return 'verdict';
  if (hasUnfoundedClaim(text, tidy(facts))) return 'claim';
  return ADVICE.some((pattern) => pattern.test(text)) ? 'advice' : undefined;
}
