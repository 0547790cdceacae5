// Australia's briefing service spells weather out: "SHOWERS OF LIGHT RAIN" for -SHRA.

/** In the order that their codes take in a group. */
const CODES: [words: string, code: string][] = [
  ['LIGHT', '-'],
  ['HEAVY', '+'],
  ['MODERATE', ''],
  ['(?:IN (?:THE )?)?VICINITY', 'VC'],
  ['SHALLOW', 'MI'],
  ['PATCHES', 'BC'],
  ['PARTIAL', 'PR'],
  ['BLOWING', 'BL'],
  ['THUNDERSTORMS?', 'TS'],
  ['SHOWERS?', 'SH'],
  ['FREEZING', 'FZ'],
  ['RAIN', 'RA'],
  ['DRIZZLE', 'DZ'],
  ['SNOW', 'SN'],
  ['HAIL', 'GR'],
  ['MIST', 'BR'],
  ['FOG', 'FG'],
  ['SMOKE', 'FU'],
  ['DUST', 'DU'],
  ['HAZE', 'HZ'],
];
const WORD = `(?:${CODES.map(([words]) => words).join('|')})`;
const LEADS = '(?:LIGHT|HEAVY|MODERATE|SHALLOW|PARTIAL|BLOWING|FREEZING)';
/** Words belong to one group where a link or a qualifier joins them: "RAIN MIST" is two. */
export const SPELLED_WEATHER = `(?:${LEADS} ){0,2}${WORD}(?: (?:OF|WITH|AND) (?:${LEADS} ){0,2}${WORD}| (?:SHOWERS?|PATCHES|IN (?:THE )?VICINITY)(?! OF)){0,3}`;

export const codedWeather = (spelled: string): string =>
  CODES.map(([words, code]) => (new RegExp(`\\b${words}\\b`).test(spelled) ? code : '')).join('');
