const HAZARDS = 'thunder snow fog hail freezing icing turbulen shear hazard';
/** What the app judges, and words itself. */
const JUDGED =
  'tfr restrict(?:ion|ed.area) airspace notam clos(?:ed|ure) open\\b minimum limits?\\b terrain fuel sigmet airmet';
const DENIED =
  '\\b(?:no|not|nothing|without|(?:free|clear) of|outside|avoid\\w*|within|meets?|above)\\b[^.,;]{0,25}';

const SUBJECTS = `${HAZARDS} ${JUDGED}`.split(' ');
const CLAIMS = SUBJECTS.flatMap((subject) =>
  ['', DENIED].map((lead) => new RegExp(`${lead}\\b${subject}`, 'i'))
);

/** Whether a text names one of those subjects, or denies it, where the facts do not. */
export const hasUnfoundedClaim = (text: string, facts: string): boolean =>
  CLAIMS.some((claim) => claim.test(text) && !claim.test(facts));
