import { compassText } from '../../reports';
import { formatHeight, formatWindSpeed, type Units } from '../../units';
import { withFeet } from '../figures';
import { isConvective } from '../hazards';
import { WORDS } from '../shorthand';
import { COMPASS_POINTS } from '../text';
import type { Heights, Movement, NamedHazard } from '../types';

/** Any other word of up to four letters may be a place's code, and keeps its capitals. */
const SHORT_WORDS = new Set(
  `A AND AT BY DUE FOR FROM IN IS NO NOT OF OFF ON OR THE TO UP WITH AS BUT AIR ICE LOW TOP TOPS BASE AREA LINE WIDE THIS
   CHOP RIME RAIN SNOW HAIL WIND WAVE RIDE LOST LOSS GAIN DOWN MILE NEAR SEE WILL END FOG GOOD SOME VERY OUT BE HAVE
   MAY THAN GUST CELL NICE INTO OVER FEET DRY`.split(/\s+/)
);

/** Products, and the offices that sign a report. */
const CODES = /^(?:SIGMET|AIRMET|[A-Z]{2}FSS|Z[A-Z]{2}(?:WC|FDC?))$/;

/** Weather shorthand in plain words. A figure that may not be a height stays as it was written. */
export function plainWords(text: string, units: Units, expectedUpToFt = 0): string {
  return withFeet(text.replace(/ ?\bAWC-WEB\S*/, ''), expectedUpToFt)
    .replace(/\bTO (CONT|IMPRV?)\b/g, (_, verb) => (verb === 'CONT' ? 'TO CONTINUE' : 'TO IMPROVE'))
    .replace(/\b(CONDS|MAY) CONT\b/g, '$1 CONTINUE')
    .replace(/(?<=^|\. )EXP\b/g, 'EXPECT')
    .replace(/\b(\d{3})(\d{2,3})KTS?\b/g, (_, from, speed) => `${from}° at ${speed}KT`)
    .replace(/\bW\/S\b/g, 'WS')
    .replace(/\b(?:NEG|NIL) (?=LLWS|CHOP|TURB|TB|ICE|ICG|ICING|WX|WS|BASES|TOPS)/g, 'NO ')
    .replace(/\bNEG (?=\d+ ?K)/g, '-')
    .replace(/(?<=\b(?:RWY|RY|FV))(?=\d)|(?<=\d)(?=FPM\b)/g, ' ')
    .replace(/(?<![+-]\d+FT)(?<=\dFT|SFC) ?[-/] ?(?=\d+FT|SFC)/g, ' TO ')
    .replace(/\b(TRACE|LGT|LT|LIGHT|MOD|MODERATE)(?: ?[-/] ?| )(?=LGT|MOD|SEV|HVY)/g, '$1 TO ')
    .replace(
      /(^| )([-+])(?=[A-Z]{2,4}\b)(?!Z)/g,
      (_, start, sign) => `${start}${sign === '-' ? 'LGT' : 'HVY'} `
    )
    .replace(/(?<!\d[.,/-])\b([1-9]\d*|0)FT\b/g, (_, feet) => formatHeight(Number(feet), units))
    .replace(/(?<![\d.,])0(?=\d(?:-\d+)? ?(?:KT|SM))/g, '')
    .replace(/\b((?:BTN|BTWN|BETWEEN) [\d,]+ \w+) TO\b/g, '$1 AND')
    .replace(/(?<=\d) ?(KT|NM|SM|FT)S?\b/g, (_, unit) => ` ${unit.toLowerCase()}`)
    .replace(/\b[A-Z]+\b/g, (word) => {
      const isPlain = SHORT_WORDS.has(word) || (word.length > 4 && !CODES.test(word));
      return WORDS.get(word) ?? (isPlain ? word.toLowerCase() : word);
    })
    .replace(/(\. )?\.{2,} ?/g, (_, stop) => stop ?? ', ')
    .replace(/(?<=\. )[a-z]/g, (letter) => letter.toUpperCase());
}

/** "northwest", to the nearest of eight points. */
export const directionText = (degrees: number, points = 8): string =>
  compassText(COMPASS_POINTS[(Math.round((degrees * points) / 360) % points) * (16 / points)]!);

/** "surface to 8,000 ft", "up to 38,000 ft". Undefined when neither limit is known. */
export function heightsText(heights: Heights, units: Units): string | undefined {
  const { baseFt, topFt, topAbove, aboveGround, fromFreezingLevel } = heights;
  const height = (ft: number) => formatHeight(ft, units);
  const datum = aboveGround ? ' above the ground' : '';
  const top =
    topFt === undefined ? undefined : `${topAbove ? 'above ' : ''}${height(topFt)}${datum}`;
  if (fromFreezingLevel) return `freezing level${top ? ` to ${top}` : ' and above'}`;
  if (baseFt === undefined) return top && `up to ${top}`;
  const base = baseFt === 0 ? 'surface' : height(baseFt);
  if (!top) return `${base} and above`;
  return baseFt === topFt ? `at ${top}` : `${base} to ${top}`;
}

/** "moderate icing (up to 8,000 ft)". A storm reaches every height. */
export function hazardText(named: NamedHazard, units: Units): string {
  const heights = !isConvective(named.hazard) && heightsText(named, units);
  return heights ? `${named.phenomenon} (${heights})` : named.phenomenon;
}

export function movementText({ towardDeg, speedKt }: Movement, units: Units): string {
  if (towardDeg === undefined) return 'moving little';
  const speed = speedKt === undefined ? '' : ` at ${formatWindSpeed(speedKt, units)}`;
  return `moving ${directionText(towardDeg, 16)}${speed}`;
}
