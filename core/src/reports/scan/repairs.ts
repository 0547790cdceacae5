import { WEATHER_CODES } from '../groups/weather';
import { codedWeather, SPELLED_WEATHER } from './spelledWeather';

type Rewrite = string | ((typo: string, ...parts: string[]) => string);

const COVER = '(?:FEW|SCT|BKN|OVC|VV)';
const WIND = '(?:\\d{3}|VRB)\\d\\d(?:G\\d\\d)?';
const WEATHER = `[-+]?(?:VC)?(?:${WEATHER_CODES}){1,4}`;
const CHANGE = '(?:TEMPO|BECMG|INTER|PROB[34]0(?: TEMPO| INTER)?)';
const DAY_HOURS = '\\d{4}/\\d{4}';

const withoutSpaces = (typo: string) => typo.replace(/ /g, '');
const withZeros = (digits: string) => digits.replace(/O/g, '0');

/** Typos with only one possible meaning. A missing or extra digit is ambiguous, so is not here. */
const TYPOS: [slip: string, rewrite: Rewrite][] = [
  // Groups run together.
  [`(${CHANGE}|\\d{6}Z|FM\\d{6})((?:\\d{4}|VRB|TEMPO)\\S{0,12})`, '$1 $2'],
  [`(${WIND}(?:KT|MPS))(\\d{4}|CAVOK|P?\\d\\d?SM|\\d{3}V\\d{3})`, '$1 $2'],
  [`(\\d{4}|P?\\d\\d?SM)(${WEATHER}|${COVER}\\d{3}(?:CB|TCU)?)`, '$1 $2'],
  [`(${COVER}\\d{3}(?:CB|TCU)?)((?:${COVER}|FM|BECMG|TEMPO|PROB|T[XN])\\S{0,12})`, '$1 $2'],
  [`(${WEATHER})(${COVER}\\d{3}(?:CB|TCU)?)`, '$1 $2'],
  [
    `${WEATHER}(?:[-+](?:VC)?(?:${WEATHER_CODES}){1,4}){1,3}`,
    (typo) => typo.replace(/\b[-+]/g, ' $&'),
  ],
  [`(${CHANGE} ${DAY_HOURS})(${WEATHER}|${WIND}KT)`, '$1 $2'],
  [`(${COVER}\\d{3})(M?\\d\\d/M?\\d\\d)`, '$1 $2'],
  ['(M?\\d\\d/M?\\d\\d)([QA]\\d{4})', '$1 $2'],
  ['([12])([13]/4SM|1/2SM|[1357]/8SM)', '$1 $2'],

  ['RMKS?[-/:](\\S{1,40})', 'RMK $1'],

  // Remarks that start without their word.
  ['(AO[12]A?)', 'RMK $1'],

  // A group broken in two.
  [`${COVER} \\d{3}(?:CB|TCU)?|${WIND} (?:KT|MPS)|\\d{5} G\\d\\dKT|VRB \\d\\dKT`, withoutSpaces],
  [`(?:VC|[-+]) (?:${WEATHER_CODES}){1,4}|P? ?(?:\\d/)?\\d\\d? SM|P 6SM`, withoutSpaces],
  [`[-+]?(?:FZ|BL|DR|MI|BC) (?:${WEATHER_CODES}){1,3}|\\d \\d00`, withoutSpaces],
  ['([PM]?(?:\\d )?\\d) ?/ ?(\\d\\d?) ?SM', '$1/$2SM'],
  ['FM \\d{6}|PROB [34]0|PROB[34] 0|[QA] \\d{4}|T[XN] ?M?\\d\\d ?/ ?\\d{4}Z', withoutSpaces],
  ['B ?E ?C ?M ?G|T ?E ?M ?P ?O|(?:B ?K ?N|O ?V ?C)\\d{3}(?:CB|TCU)?', withoutSpaces],
  [`(${CHANGE}) ?(\\d) ?(\\d) ?(\\d) ?(\\d) ?[-/] ?(\\d{4})Z?`, '$1 $2$3$4$5/$6'],

  // Spelled out.
  [SPELLED_WEATHER, codedWeather],
  ['NO SIG(?:NIFICANT)? (?:WX|WEATHER)', 'NSW'],
  ['NO SIG(?:NIFICANT)? (?:CLD|CLOUD)', 'NSC'],

  // Wrong letters.
  [
    `(${COVER})([\\dO]{3})(CB|TCU)?`,
    (_, cover, base, type = '') => cover + withZeros(base!) + type,
  ],
  ['([\\dO]{5})(G[\\dO]{2})?(KT|MPS)', withZeros],
  [`(${WIND})(?:K[A-LN-Z]?|.?T|KT[ST]|KTKT|KT?N?TS)`, '$1KT'],
  ['V(?:[A-Z]B|BR|R)(\\d\\d(?:G\\d\\d)?KT)', 'VRB$1'],
  ['(?:BK|BN|BNK|KN|BKN[A-Z])(\\d{3}(?:CB|TCU)?)', 'BKN$1'],
  ['(?:OCV|0VC|OV)(\\d{3}(?:CB|TCU)?)', 'OVC$1'],
  ['(?:STC|SC|CT)(\\d{3}(?:CB|TCU)?)', 'SCT$1'],
  ['(?:FE|EW|FWE)(\\d{3}(?:CB|TCU)?)', 'FEW$1'],
  ['[A-Z]OSIG|N0SIG|NO SIG|NOSING', 'NOSIG'],
  ['TEMO|TEMP0?|TMPO|TEPO|TEMPOO|TEMOP', 'TEMPO'],
  ['BEC|BECM|BECG|BCMG|BEMG|BEMCG?|BECOMG|BECMGG|BECMNG', 'BECMG'],
  ['(?:PRO|PRB|PR0B|PORB|PROB0)([34]0)', 'PROB$1'],
  ['(FM\\d{6})Z', '$1'],
  ['(\\S{1,5}SM)SM', '$1'],
  ['Q[NH]?(\\d{4})INS|QNH(\\d{4})[A-Z]NS', 'QNH$1$2INS'],
  ['CC?AA?VV? ?OO?KK?', 'CAVOK'],

  // Written another way.
  ['(\\d)-(\\d/\\d) ?SM', '$1 $2SM'],
  ['<(\\d/\\d ?SM)', (_, miles) => `M${withoutSpaces(miles!)}`],
  [`((?:${WEATHER_CODES}){1,4})([-+])`, '$2$1'],
  ['TEMPO (PROB[34]0)', '$1 TEMPO'],
  ['(TEMPO|BECMG) \\1', '$1'],

  // Alternatives. Both are read, so the worse counts.
  [`(${WEATHER})[/(](${WEATHER})\\)?`, '$1 $2'],
  [`[?/](${WEATHER}|CLR)`, '$1'],
  [`(${COVER}\\d{3})(?:TCU/CB|CB/TCU)`, '$1CB'],
  [`(${COVER}\\d{3})\\((CB|TCU)\\)`, '$1$2'],
];

const REPAIRS = TYPOS.map(([typo, rewrite]) => ({
  atWord: new RegExp(`(?:${typo})(?= |$)`, 'y'),
  whole: new RegExp(`^(?:${typo})$`),
  rewrite,
}));

/** The possible repairs of the text at `start`, each with the end of the text it replaces. */
export function repairsAt(raw: string, start: number): { readAs: string; end: number }[] {
  const repairs = [];
  for (const { atWord, whole, rewrite } of REPAIRS) {
    atWord.lastIndex = start;
    if (!atWord.test(raw)) continue;
    const end = atWord.lastIndex;
    repairs.push({ readAs: raw.slice(start, end).replace(whole, rewrite as string), end });
  }
  return repairs;
}
