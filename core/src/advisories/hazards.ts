import type { AdvisoryHazard } from './types';

/** The first that a text names is its hazard. "VA" alone is Virginia. */
const NAMED: [AdvisoryHazard, RegExp][] = [
  ['ash', /\b[FU]IR VA\b|\bVA (?:CLD|ERUPTION)\b|\bVOLCANIC ASH\b/],
  ['cyclone', /\b[FU]IR TC\b/],
  ['radioactive', /\bRDOACT\b/],
  [
    'thunderstorm',
    /(?<!\b(?:NO|NON|NOT \w{1,12} WITH|SIGMETS?(?: \w{2,4})? FOR)[ -])\b(?:(?:VC)?TS(?:RA|GR|GS|SN){0,2}|TSTMS?|THUNDERSTORMS?|CB|TORNADO(?:ES)?)\b(?! (?:ARE |IS )?NOT\b)/,
  ],
  ['icing', /\b(?:ICE|ICG\w*|ICING|FZRA|FZDZ)\b/],
  ['turbulence', /\b(?:TURB|TURBC|TURBULENCE)\b/],
  ['mountainWave', /\b(?:MTW|MTN WAVE)\b/],
  ['windShear', /\b(?:LLWS|WIND ?SHEAR)\b/],
  ['dust', /\b(?:DS|SS|BLDU|BLSA|(?:DUST|SAND) ?STORMS?)\b/],
  ['ifr', /\b(?:L?IFR|CIGS?|VIS|FG)\b/],
  ['precipitation', /\b(?:PCPN|PRECIP\w*|SHRA|SHSN|RA|SN)\b/],
  ['surfaceWind', /\bSFC (?:WNDS?|WINDS?)\b/],
];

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

const QUALIFIERS = new Map(
  Object.entries({
    ISOL: 'isolated',
    ISOLD: 'isolated',
    ISO: 'isolated',
    LCL: 'local',
    PATCHY: 'patchy',
    SCT: 'scattered',
    OCNL: 'occasional',
    FRQ: 'frequent',
    NMRS: 'numerous',
    EMBD: 'embedded',
    OBSC: 'obscured',
    SQL: 'squall-line',
    HVY: 'heavy',
    MOD: 'moderate',
    SEV: 'severe',
    EXTRM: 'extreme',
    RIME: 'rime',
    MXD: 'mixed',
    CLR: 'clear',
  })
);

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
  while (QUALIFIERS.has(words.at(-1)!)) known.unshift(QUALIFIERS.get(words.pop()!)!);
  return [...known, noun]
    .join(' ')
    .replace(/moderate (?=severe|heavy)/, 'moderate to ')
    .replace(/moderate (?=isolated|occasional|local)/, 'moderate and ')
    .replace('rime mixed', 'rime or mixed');
}

/** The hazard that a text names, in plain words, and where the text names it. */
export function readHazard(text: string) {
  for (const [hazard, pattern] of NAMED) {
    const found = pattern.exec(text);
    if (!found) continue;
    const noun =
      hazard === 'ifr' && /\bLIFR\b/.test(text)
        ? 'LIFR conditions'
        : HAZARD_WORDS[hazard] +
          (/^TS.*GR/.test(found[0]) ? ' with hail' : '') +
          (hazard === 'icing' && /\bFZRA\b/.test(text) ? ' in freezing rain' : '');
    return { hazard, phenomenon: qualified(text.slice(0, found.index), noun), at: found.index };
  }
  return undefined;
}
