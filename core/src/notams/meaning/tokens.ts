import { RUNWAY_LIST } from './runways';
import { phrasesIn, VOCABULARY, type Kind } from './vocabulary';

export interface Token {
  kind: Kind;
  /** In the singular, if it is a phrase of the vocabulary. */
  text: string;
  /** Its place in the message. */
  from: number;
  to: number;
}

const LETTER = String.raw`(?:[A-Z]{1,2}\d{0,3}|III)(?![A-Z\d/])`;
const NOT_A_NAME = '(?!(?:TO|AT|ON|IN|OF|OR|NO|AD|AP|IS|BA|CL|FM|BY|AS|GA) |U/S)';
/** What belongs to the word before it: "RWY 08/26", "TWY A, B AND C", "CODE E". */
const RUNWAY_NUMBERS = new RegExp(
  `(?:[ -]?${RUNWAY_LIST}(?! ?(?:FT|M|PCT)\\b)| ALL\\b(?= (?:CL[SO]|FICON|RWYCC|WIP|SFC|LGT|RSC)))`,
  'y'
);
const LETTERS = new RegExp(
  `(?:(?:,? AND |, ?| & | |/)${NOT_A_NAME}(?:[A-Z]{1,3}(?=/[A-Z]{1,3}\\b)|${LETTER})){1,30}`,
  'y'
);
const UNIT = String.raw`(?:(?:FF?T|FEET|NM|KM|M|INCH(?:ES)?|INS?|MM|CM|LBS?|POUNDS|KGS?|T|TONNES|PAX|SEATS|PCT|PERCENT|DEG|C)\b|[%'"])`;
const NUMERALS: Kind[] = ['codes', 'time', 'duration', 'figure', 'number'];
const NUMERAL = new RegExp(
  [
    String.raw`[0-6X](?: ?[/,] ?[0-6X]){2}(?![\d/])`,
    String.raw`(?:\d\d:?\d\d(?:Z|L|UTC)? ?[-/] ?(?:\d\d:?\d\d(?:Z|L|UTC)?|S[RS])|\d{4}(?:Z|L|UTC)|\d\d?[A-Z]{3}(?=:))\b(?!-\d)`,
    String.raw`\d+ ?(?:MIN|MINUTES|H|HRS?|HOURS?|DAYS?)\b`,
    String.raw`(?:\d{1,3}(?:[, ]\d{3})+|\.?\d[\d.,/]{0,8})(?:TH)? ?${UNIT}(?: ?X ?\d+ ?${UNIT})?`,
    String.raw`\d\.(?=-)|(?<=: )\d\.|[+.]?\d(?:[\d/:-]|\.\d|NR)*`,
  ]
    .map((source) => `(${source})`)
    .join('|'),
  'y'
);
const NAME = /[A-Z]{1,2}\d[A-Z\d/]*|[A-Z](?![A-Z])/y;
const RESTRICTED_AREA = /^R\d{4}/;
/** The period of "N. SIDE" ends no sentence. */
const COMPASS_PERIOD = /\.(?= (?:SIDE|END|OF|RAMP|APRON|APN|HALF))/y;
const INNER_HYPHEN = /([A-Z])-(?=[A-Z])/g;
const [SPACE, ZERO, NINE, A, Z] = [32, 48, 57, 65, 90];

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** The end of the next run of letters, run of digits or single mark. */
function runEnd(text: string, from: number): number {
  let at = from;
  let code = text.charCodeAt(at);
  if (code === SPACE) code = text.charCodeAt(++at);
  if (code >= A && code <= Z) while (code >= A && code <= Z) code = text.charCodeAt(++at);
  else if (code >= ZERO && code <= NINE)
    while (code >= ZERO && code <= NINE) code = text.charCodeAt(++at);
  else at++;
  return at;
}

/** Every start of a phrase. One with a kind is a phrase itself. */
const ENTRIES = new Map<string, { kind?: Kind; phrase: string; continues: boolean }>();
for (const plural of ['', 'S']) {
  for (const [kind, list] of Object.entries(VOCABULARY) as [Kind, string][]) {
    for (const phrase of phrasesIn(list).filter((one) => !plural || one.length > 2)) {
      const spelling = phrase + plural;
      for (let end = 0; end < spelling.length;) {
        end = runEnd(spelling, end);
        const entry = ENTRIES.get(spelling.slice(0, end)) ?? { phrase, continues: false };
        if (end < spelling.length) entry.continues = true;
        else if (!entry.kind) Object.assign(entry, { kind, phrase });
        ENTRIES.set(spelling.slice(0, end), entry);
      }
    }
  }
}

/** The longest phrase of the vocabulary that starts here. */
function listedAt(text: string, from: number): Token | undefined {
  let token: Token | undefined;
  for (let to = runEnd(text, from); to <= text.length; to = runEnd(text, to)) {
    const entry = ENTRIES.get(text.slice(from, to));
    if (!entry) break;
    const { kind, phrase } = entry;
    const next = text.charCodeAt(to);
    // "RWY08" and "PSR12" are two words, but "E7" and ".18" are one.
    const isJoined =
      next >= ZERO &&
      next <= NINE &&
      kind !== 'runway' &&
      kind !== 'cover' &&
      (kind === 'stop' || text.charCodeAt(to - 1) >= A);
    if (kind && !isJoined) token = { kind, text: phrase, from, to };
    if (!entry.continues) break;
  }
  return token;
}

function unlistedAt(text: string, from: number): Token {
  const isWord = text.charCodeAt(from) >= A && text.charAt(from) !== 'X';
  const found = matchAt(isWord ? NAME : NUMERAL, text, from);
  const word = found ? found[0] : text.slice(from, runEnd(text, from));
  let kind: Kind = word === ',' ? 'comma' : 'unknown';
  if (found && isWord) kind = RESTRICTED_AREA.test(word) ? 'airspace' : 'name';
  else if (found) kind = NUMERALS[found.indexOf(word, 1) - 1]!;
  return { kind, text: word, from, to: from + word.length };
}

function suffixOf({ kind, text }: Token): RegExp | undefined {
  if (kind === 'taxiway' || kind === 'code') return LETTERS;
  if (kind === 'place' && text.length === 1) return COMPASS_PERIOD;
  // "GRASS 10/28", a Canadian report and a SNOWTAM's line give a runway's number without "RWY".
  const mayLead =
    kind === 'paving' ||
    text === 'RSC' ||
    text === 'CRFI' ||
    (kind === 'number' && text.length === 8);
  return kind === 'runway' || mayLead ? RUNWAY_NUMBERS : undefined;
}

/** The words and phrases of a message, from `start`. `location` is a name for the airport. */
export function tokenize(message: string, start: number, end: number, location: string): Token[] {
  const text = message.includes('-') ? message.replace(INNER_HYPHEN, '$1 ') : message;
  const tokens: Token[] = [];
  for (let from = start; from < end;) {
    if (text.charCodeAt(from) === SPACE) from++;
    const token = listedAt(text, from) ?? unlistedAt(text, from);
    const mayBeCode =
      token.kind === 'unknown'
        ? token.text.length > 2
        : location.length === 4 && token.text === location;
    if (mayBeCode && location.endsWith(token.text)) token.kind = 'airport';
    const suffix = suffixOf(token);
    const to = suffix && matchAt(suffix, text, token.to) ? suffix.lastIndex : token.to;
    if (suffix === RUNWAY_NUMBERS && token.kind !== 'runway' && to > token.to) {
      const runway: Token = { kind: 'runway', text: text.slice(token.to, to), from, to };
      if (token.kind === 'paving') tokens.push(token, runway);
      else tokens.push(runway, { ...token, to });
    } else if (token.kind !== 'filler') {
      if (suffix) token.text = text.slice(from, (token.to = to));
      tokens.push(token);
    }
    from = to;
  }
  return tokens;
}

/** The words of some tokens, as they are written. */
export const textOf = (tokens: Token[], message: string): string =>
  tokens.length > 0 ? message.slice(tokens[0]!.from, tokens[tokens.length - 1]!.to) : '';

// These two are loops because the arrays' own methods are several times as slow on Hermes.

/** The runs of tokens between those that separate them. */
export function splitAt(tokens: Token[], separates: (token: Token) => boolean): Token[][] {
  const runs: Token[][] = [];
  for (let at = 0, from = 0; at <= tokens.length; at++) {
    if (at < tokens.length && !separates(tokens[at]!)) continue;
    if (at > from) runs.push(at - from === tokens.length ? tokens : tokens.slice(from, at));
    from = at + 1;
  }
  return runs;
}

export function indexOf(tokens: Token[], kind: Kind, from = 0): number {
  for (let at = from; at < tokens.length; at++) if (tokens[at]!.kind === kind) return at;
  return -1;
}

export const has = (tokens: Token[], kind: Kind): boolean => indexOf(tokens, kind) >= 0;
