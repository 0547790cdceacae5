import { hasHeights, readHeights } from './heights';
import { WORDS } from './shorthand';
import type { AdvisoryHazard, Heights, NamedHazard } from './types';

/** Gravest first. "VA" alone is Virginia. */
const NAMED: [AdvisoryHazard, RegExp][] = [
  ['ash', /\b(?:[FU]IR|AREA(?: OF)?) VA\b|\bVA (?:CLD|ERUPTION)\b|\bVOLCANIC ASH\b/g],
  ['cyclone', /\b[FU]IR TC\b/g],
  ['radioactive', /\bRDOACT\b/g],
  [
    'thunderstorm',
    /\b(?:(?:VC)?TS(?:RA|GR|GS|SN){0,2}|TSTMS?|THUNDERSTORMS?|CB|TORNADO(?:ES)?)\b/g,
  ],
  ['icing', /\b(?:ICE|ICG\w*|ICING|FZRA|FZDZ)\b/g],
  ['turbulence', /\b(?:TURB|TURBC|TURBULENCE)\b/g],
  ['mountainWave', /\b(?:MTW|(?:MTN|MOUNTAIN) WAVES?)\b/g],
  ['windShear', /\b(?:LLWS|WIND ?SHEAR)\b/g],
  ['dust', /\b(?:DS|SS|BLDU|BLSA|(?:DUST|SAND) ?STORMS?)\b/g],
  ['ifr', /\b(?:L?IFR|CIGS?|VIS|FG|(?:BKN|OVC) CLD)\b/g],
  ['mountains', /\bMT(?:NS?|S)? (?:OCNL )?OBSC\w*/g],
  ['surfaceWind', /\b(?:SFC|SURFACE) (?:WI?NDS?|WSPD)\b/g],
  ['freezingLevel', /\bFRZLVL(?=\.\.\.)/g],
  ['precipitation', /\b(?:PCPN|PRECIP\w*|SHRA|SHSN|RA|SN)\b/g],
];
const RULED_OUT_BEFORE =
  /\b(?:NO(?: SGFNT| SIGNIFICANT)?|NON|NOT \w{1,12} WITH|(?:SIG|AIR)METS?(?: \w{2,8})? FOR)[ -]$/;
const RULED_OUT_AFTER = /^ (?:ARE |IS )?NOT\b/;
/** Its heights count from the ground. */
export const isLowLevel = (hazard: AdvisoryHazard): boolean =>
  hazard === 'windShear' || hazard === 'surfaceWind';
/** A ceiling's height is not the advisory's. */
const HEIGHTLESS: AdvisoryHazard[] = ['ifr', 'mountains', 'freezingLevel'];

const FEED_CODES = new Map<string, AdvisoryHazard>(
  Object.entries({
    CONV: 'thunderstorm',
    CONVECTIVE: 'thunderstorm',
    TS: 'thunderstorm',
    TSGR: 'thunderstorm',
    TC: 'cyclone',
    VA: 'ash',
    DS: 'dust',
    SS: 'dust',
    ICE: 'icing',
    TURB: 'turbulence',
    TURB_LO: 'turbulence',
    TURB_HI: 'turbulence',
    MTW: 'mountainWave',
    LLWS: 'windShear',
    SFC_WND: 'surfaceWind',
    SFC_WIND: 'surfaceWind',
    IFR: 'ifr',
    MT_OBSC: 'mountains',
    MTN_OBS: 'mountains',
    PCPN: 'precipitation',
    FZLVL: 'freezingLevel',
    M_FZLVL: 'freezingLevel',
  } as const)
);

export const HAZARD_WORDS: Record<AdvisoryHazard, string> = {
  thunderstorm: 'thunderstorms',
  cyclone: 'tropical cyclone',
  ash: 'volcanic ash',
  dust: 'blowing dust or sand',
  radioactive: 'radioactive cloud',
  icing: 'icing',
  turbulence: 'turbulence',
  mountainWave: 'mountain waves',
  windShear: 'low-level wind shear',
  surfaceWind: 'strong surface wind',
  ifr: 'IFR conditions',
  mountains: 'mountains obscured',
  precipitation: 'precipitation',
  freezingLevel: 'freezing level',
  unknown: 'a hazard that could not be read',
};

const QUALIFIER =
  /^(?:ISO(?:LD?)?|LCL|PA?TCHY|WDSPRD|SCT|OCNL|FRQ|FQT|CONS|NMRS|EMBD|OBSC|SQL|HVY|LGT|LIGHT|MOD|SEV|EXTRM|RIME|MXD|CLR)$/;

export const hazardOfCode = (code = ''): AdvisoryHazard =>
  FEED_CODES.get(code.toUpperCase().replace('-', '_')) ?? 'unknown';

export const isConvective = (hazard: AdvisoryHazard): boolean =>
  hazard === 'thunderstorm' || hazard === 'cyclone';

/** "EMBD SEV" is "embedded severe", and "MOD/SEV" is "moderate to severe". */
export function qualified(before: string, noun: string): string {
  const words = before
    .trim()
    .split(/[ /-]+/)
    .filter((word) => word !== 'TO');
  const known: string[] = [];
  while (QUALIFIER.test(words.at(-1) ?? '')) known.unshift(words.pop()!);
  return [...known.map((word) => WORDS.get(word) ?? word.toLowerCase()), noun]
    .join(' ')
    .replace(/(light|moderate) (?=moderate|severe|heavy)/g, '$1 to ')
    .replace(/(light|moderate) (?=isolated|occasional|local)/g, '$1 and ')
    .replace('rime mixed', 'rime or mixed');
}

interface Mention {
  hazard: AdvisoryHazard;
  word: string;
  at: number;
}

/** Where a text names a hazard, gravest first. One that it rules out is not named. */
export const mentionsIn = (text: string): Mention[] =>
  NAMED.flatMap(([hazard, pattern]) =>
    [...text.matchAll(pattern)].map(({ 0: word, index: at }) => ({ hazard, word, at }))
  ).filter(
    ({ word, at }) =>
      !RULED_OUT_BEFORE.test(text.slice(Math.max(0, at - 30), at)) &&
      !RULED_OUT_AFTER.test(text.slice(at + word.length, at + word.length + 10))
  );

function phenomenonOf({ hazard, word, at }: Mention, text: string): string {
  const noun =
    hazard === 'ifr' && /\bLIFR\b/.test(text)
      ? `${word === 'IFR' ? 'IFR to ' : ''}LIFR conditions`
      : HAZARD_WORDS[hazard] +
        (/^TS.*GR/.test(word) ? ' with hail' : '') +
        (hazard === 'icing' && /\bFZRA\b/.test(text) ? ' in freezing rain' : '');
  return qualified(text.slice(0, at), noun);
}

/** From the words after the hazard's name. Failing that, from its sentence, or the whole text. */
function heightsOf(hazard: AdvisoryHazard, clauses: (Mention & { text: string })[]): Heights {
  if (HEIGHTLESS.includes(hazard)) return {};
  const own = clauses.filter((clause) => clause.hazard === hazard);
  const next = own[0]!.text.includes('.')
    ? []
    : clauses.slice(clauses.indexOf(own[0]!) + 1).slice(0, 1);
  const aloft = clauses.filter((clause) => !isLowLevel(clause.hazard));
  for (const choice of isLowLevel(hazard) ? [own] : [own, next, aloft]) {
    const told = choice.filter((clause) => !HEIGHTLESS.includes(clause.hazard));
    const heights = readHeights(told.map(({ text }) => text).join(' '));
    if (hasHeights(heights))
      return isLowLevel(told[0]!.hazard) ? { ...heights, aboveGround: true } : heights;
  }
  return {};
}

/** The hazards of a text, gravest first. What causes one or falls from it is not another. */
export function readHazards(text: string, onlyOne = false): NamedHazard[] {
  const all = mentionsIn(text);
  const mentions = all.filter(
    ({ hazard, at }) =>
      hazard === all[0]!.hazard ||
      !(
        onlyOne ||
        hazard === 'precipitation' ||
        /\bDUE TO [^.]*$/.test(text.slice(Math.max(0, at - 40), at))
      )
  );
  const clauses = [...mentions]
    .sort((a, b) => a.at - b.at)
    .map((one, i, sorted) => ({ ...one, text: text.slice(i && one.at, sorted[i + 1]?.at) }));
  return [...new Set(mentions.map(({ hazard }) => hazard))].map((hazard) => {
    const own = mentions.filter((mention) => mention.hazard === hazard);
    // An AIRMET's paragraph has a title first: "AIRMET TURB...".
    const named = own.find(({ at, word }) => !text.startsWith('...', at + word.length)) ?? own[0]!;
    return { hazard, phenomenon: phenomenonOf(named, text), ...heightsOf(hazard, clauses) };
  });
}
