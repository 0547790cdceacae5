import { CONTRACTIONS } from './contractions';
import { PROPER_NAMES, SHORT_WORDS, US_STATES } from './words';

// Protected words are turned into full-width capitals, which no rule matches, and back at the end.
const FULL_WIDTH = 0xfee0;
const shifted = (by: number) => (letter: string) => String.fromCharCode(letter.charCodeAt(0) + by);
export const protect = (text: string): string => text.replace(/[A-Z]/g, shifted(FULL_WIDTH));
export const unprotect = (text: string): string =>
  text.replace(/[\uff21-\uff3a]/g, shifted(-FULL_WIDTH));

export const capitalised = (word: string): string =>
  word.toLowerCase().replace(/^(?:o')?./, (opening) => opening.toUpperCase());

const IN_NAMES: Record<string, string> = {
  INTL: 'International',
  RGNL: 'Regional',
  MUNI: 'Municipal',
  FLD: 'Field',
  MEML: 'Memorial',
  EXEC: 'Executive',
  ARPT: 'Airport',
  NTL: 'National',
  OF: 'of',
  AND: 'and',
};
const isAcronym = (word: string) => /^(?:AFB|AAF|NAS|JRB|MCAS|USCG|[IV]{2,3})$/.test(word);
const asName = (words: string) =>
  protect(
    words.replace(/[A-Z][A-Z']*/g, (w) => IN_NAMES[w] ?? (isAcronym(w) ? w : capitalised(w)))
  );

const isFunctionWord = (word: string) =>
  /^(?:A|AN|AND|OR|THE|TO|OF|FM|FROM|AT|ON|IN|IS|BY|FOR|VIA|WITH|WHEN|THEN|NOT|NO|ALL|ANY|USE|SEE|ADD|CTC|BTN|EXC|NAV|SVC|COM|ILS|LOC|VOR|DME|NDB|GPS|RWY|NEW|OLD|DCT|REF|ARE|BE|AS|IF|NA|WI|DUE)$/.test(
    word
  );
const isCommonWord = (word: string) =>
  isFunctionWord(word) ||
  /^(?:AIRSPACE|CONTACT|EXCEPT|DIRECT|WITHIN|BETWEEN|TRAINING|REQUIRED|AUTHORIZED|DEPARTURE|ARRIVAL|TRANSITION|CHANGE|SERVICE|ROUTE|NOTES?|ACFT|CLSD|ENTERING|TRANSITING|AVBL|THAT|WHICH|THIS|EACH|MAY|MUST|WILL|SHALL|CAN|THEY|INTO|THRU|ONLY|EXPECT|DURING)$/.test(
    word
  );

/** Capitalises the name that ends a run of words. A short name alone is an identifier. */
function trailingName(run: string): string {
  const words = run.trimEnd().split(' ');
  const start = words.findLastIndex(isCommonWord) + 1;
  const name = words.slice(start).join(' ');
  const isIdentifier = /^[A-Z]{2,5}$/.test(name) && !PROPER_NAMES.has(name);
  return [...words.slice(0, start), isIdentifier ? protect(name) : asName(name), '']
    .join(' ')
    .replace('  ', ' ');
}

const WORD_RUN = String.raw`\b(?:[A-Z][A-Z'-]{0,20} |\d (?=[A-Z ]{0,12}MOA)){1,4}`;
const COUNT = '(?:ONE|TWO|THREE|FOUR|FIVE|SIX|SEVEN|EIGHT|NINE)';
const PLACE = String.raw`[A-Z][A-Z'./,&() -]{2,100}?`;
const COMPASS = '[NSEW]{1,3}';
const DESIGNATOR = String.raw`[A-Z]{1,2}\d{0,2}(?![A-Z\d/])`;

type Rule = [RegExp, (...groups: string[]) => string];
const rule = (pattern: string, replace: Rule[1]): Rule => [new RegExp(pattern, 'g'), replace];

const RULES: Rule[] = [
  rule(String.raw`\b(?:HTTPS?://|WWW\.)\S{1,200}|\b[\w.-]{1,64}@[\w.-]{1,64}`, (all) =>
    all.toLowerCase()
  ),
  // The title of a procedure or a restriction: "IAP DENVER INTL, DENVER, CO."
  rule(
    String.raw`^((?:IAP|SID|STAR|ODP|CHART|SPECIAL(?: IAP)?|VFP|DVA|AIRSPACE) )(?!SEE|SECURITY|NOTICE)(${PLACE}),? (${US_STATES})(?=[.,]| COPTER| RNAV|(?<=, ..) )`,
    (_, keyword, place, state) =>
      `${keyword.trim().replace(/^SPECIAL$/, 'SPECIAL PROC')}: ${asName(place)}, ${protect(state)}`
  ),
  rule(
    String.raw`^(${PLACE}), (${US_STATES})(?=\. [^.]{0,80}(?:AMDT|ORIG|DEPARTURE|ARRIVAL))`,
    (_, place, state) => `${asName(place)}, ${protect(state)}`
  ),
  rule(String.raw`(?<=\bINCLUDES?:? )[A-Z\d]{3,4}(?:, [A-Z\d]{3,4}\b){1,200}`, protect),
  rule(
    String.raw`(${WORD_RUN}|\b)([A-Z]{3,20}), ?(${US_STATES})(?=[.,;]|$| (?:TO|MEA|MOCA|MCA|MRA|R-\d|AND|NA)\b)`,
    (all, run, town, state) =>
      /^(?:TAC)?VOR|TACAN|DME|NDB|INT|FIX/.test(town)
        ? `${run}${town}, ${protect(state)}`
        : isCommonWord(town)
          ? all
          : `${trailingName(`${run}${town} `).trimEnd()}, ${protect(state)}`
  ),
  rule(
    String.raw`(?<=\b(?:VORTAC|VOR|DME|TACAN|NDB|INT|FIX|WP), ?)(?!OR\b)(?:${US_STATES})\b`,
    protect
  ),
  rule(
    String.raw`${WORD_RUN}(?=\([A-Z]{3}\) (?:VOR|NDB|TACAN)|/[A-Z]{3}/|(?:MOA|APP (?:OPN|CLSD|FOR)|ARTCC|TRACON|FIR|TMA|AFB|AAF|TRANSITION|REMOTE COM|${COUNT} (?:RNAV |\(RNAV\) )?(?:DEPARTURE|ARRIVAL))\b)`,
    trailingName
  ),
  rule(String.raw`\b${COUNT}(?= (?:RNAV |\(RNAV\) )?(?:DEPARTURE|ARRIVAL))`, asName),
  rule(String.raw`(?<!ROUTE )\([A-Z]{3}\)|/[A-Z]{3}/(?= |$)|\bI-[A-Z]{3}\b`, protect),
  rule(String.raw`\b[A-Z]{2,3}(?= (?:D?VOR|VORTAC|TACAN|NDB|DME|R-\d{3})\b)`, (id) =>
    isFunctionWord(id) ? id : protect(id)
  ),
  rule(
    String.raw`(\d ?NM ${COMPASS} )([A-Z\d]{3,4})(?=\))`,
    (_, way, id) => `${way}OF ${protect(id)}`
  ),
  rule(String.raw`(RADIUS OF |NMR OF )([A-Z]{3})\b`, (all, of, id) =>
    id === 'THE' ? all : of + protect(id)
  ),
  rule(String.raw`\bSEE [A-Z]{3}(?= \d\d?/\d{3})`, (all) => `SEE NOTAM ${protect(all.slice(4))}`),
  rule(
    String.raw`\b((?:TWYS?|TAXIWAYS?|TXL|APRON|GATES?|SPOTS?|ROWS?|STANDS?|HANGAR|TERMINAL|CONCOURSE|CATS?|CATEGORY|CATEGORIES|CLASS|INDEX|CODE|MODE|PARAGRAPH|SECTION|AREA|JET|GROUP|POINT|TYPE|ITEM) )([A-Z]{1,2}\d{0,2}(?:(?:/|, ?| AND | OR )${DESIGNATOR}){0,12})\b(?!/S\b)`,
    (all, noun, list) => {
      const isWord = !/^(?:TWY|TXL)/.test(noun) && /^[A-Z]{2}\b/.test(list);
      if (isWord && (SHORT_WORDS.has(list.slice(0, 2)) || CONTRACTIONS.has(list.slice(0, 2))))
        return all;
      return (
        noun +
        list.replace(/\b[A-Z]{1,2}\b/g, (id, at: number) =>
          id === 'OR' || (at > 0 && id.length > 1 && isFunctionWord(id)) ? id : protect(id)
        )
      );
    }
  ),
  // A navaid on a route: "SAT J21 ACT".
  rule(
    String.raw`\b[A-Z]{3}(?= [JQTVY]\d{2,3}\b)|(?<=\b[JQTVY]\d{2,3} )[A-Z]{3}(?= [JQTVY]\d|$)`,
    (id) => (isFunctionWord(id) || /^(?:TWY|TXL|AWY|RTE|APN)$/.test(id) ? id : protect(id))
  ),
  // ICAO page numbers, and the letters that tell procedures apart.
  rule(
    String.raw`\b(?:AD|ENR|GEN)(?= ?\d\.\d| \d-| 2 )|(?<=\b(?:ILS|LOC|VOR|NDB|GPS|RNP)\)?[ -])[A-Z]\b(?!-\d|\/)|(?<=ORIG--?)[A-Z]\b`,
    protect
  ),
];

/** Marks identifiers and place names, so that "ACT VORTAC" and "Madison, WI" are not expanded. */
export function protectNames(text: string, location = ''): string {
  const marked = RULES.reduce(
    (result, [pattern, replace]) => result.replace(pattern, replace),
    text
  );
  const id = /^K\w{3}$/.test(location) ? location.slice(1) : location;
  if (!/^[A-Z]{3}$/.test(id) || isFunctionWord(id)) return marked;
  return marked.replace(/\b(OF|FM|FROM|TO|AT|SEE|NEAR|FOR) ([A-Z]{3})\b/g, (all, link, word) =>
    word === id ? `${link} ${protect(id)}` : all
  );
}
