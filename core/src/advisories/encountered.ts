// What a pilot met, from the words of a report. Heights are in feet already.
import { hasHeights, readHeights } from './heights';
import type { Encountered, Heights, Intensity } from './types';

/** Worst first. */
const INTENSITIES: [Intensity, string][] = [
  ['severe', 'SEV(?:ERE)?|SVR|EXTRM|EXTREME|HVY|HEAVY'],
  ['moderate', 'MOD(?:ERATE)?|MDT'],
  ['light', 'LGH?T|LT|LIGHT|TRACE|TRC'],
  ['none', 'NEG|NIL|NONE|SMOOTH|SMTH'],
];
const RATING = String.raw`\b(?:${INTENSITIES.slice(0, 3)
  .map(([, words]) => words)
  .join('|')})`;

export const TURBULENCE = /\b(?:TURB\w*|TB|CHOP|CAT)\b/;
export const ICING = /\b(?:ICE|ICING|ICG|RIME)\b/;
export const SHEAR = /\b(?:LLWS|W\/?S|(?:LOW[ -]LEVEL )?(?:WI?ND ?)?SHEAR|WNDSHR|MICROBURST)\b/;
export const WAVE = /\b(?:MTW|WAVES?)\b/;
const WEATHER =
  /\b(?:(?:FZ|SH)?(?:RA|SN|DZ)|(?:FREEZING )?(?:RAIN|DRIZZLE)|SNOW|PCPN|PRECIP\w*|TS)\b/;
const CLOUD =
  /\b(?:BASES?|TO?PS?|FEW|SCT|BKN|OVC|CIGS?|CEILING|FRZLVL|FZLVL|BROKE OUT|VIS|IMC|VMC)\b/;
const SUBJECT = [TURBULENCE, ICING, SHEAR, WAVE, WEATHER].map(({ source }) => source).join('|');
const ANY_SUBJECT = new RegExp(`${SUBJECT}|${CLOUD.source}|\\b(?:CLR|CLEAR|SKC|CLOUDS?)\\b`);

const DENIAL = '(?:NO|NEG|NIL|NONE|NEGATIVE|WITHOUT)';
const DENIED = new RegExp(
  [
    // In "MOD TURB NEG ABV", "LLWS NEG ICE" and "LLWS NEG 10KT", it is about what follows.
    String.raw`(?<!(?:${RATING}) )(?:${SUBJECT})[ :-]+(?:${DENIAL}|NOT \w+)\b(?! ?\d+ ?K| (?:${SUBJECT})(?! ${DENIAL}))(?<! NO| WITHOUT)`,
    String.raw`\b(?:${DENIAL}|NOT (?:ENCOUNTER|EXPERIENCE)) (?:(?:SIG\w*|SGFNT|REPORTED|RPR?TD|NOTICEABLE|ANY|(?:REPORTS?|SIGNS?) OF) )?(?:(?:${SUBJECT}|[A-Z]+)(?: OR | AND |/)){0,3}(?:${SUBJECT}|[A-Z]+)`,
  ].join('|'),
  'g'
);
const NEXT_CLAUSE = new RegExp(
  String.raw`[,;]|\.(?!\d)|/(?= ?[A-Z]{3,})(?!SFC)(?<!${RATING}/)|(?<=(?:${RATING}|NEG|SMOOTH)[^.,;]{0,60}(?:\dFT|AGL|MSL|SFC)) (?=(?:\w+ )?${RATING})| (?=NEG|SMOOTH|LLWS|${CLOUD.source})`
);
/** An intensity with the word that it belongs to, as in "HVY RA" or "AND LGT-MOD CHOP". */
const RATED = new RegExp(String.raw`(AND )?(?:${RATING}(?:[ /-]| TO )){1,3}(${SUBJECT})`, 'g');
/** A lone height, unless it was lost or gained. */
const LEVEL =
  /(?<![+/-] ?|(?:LOST|LOSS|OF|GAIN|GAINED|DROPPED) )\b\d+FT\b(?! (?:ALT\w* )?(?:LOSS|GAIN|DROP|CHANGE|OF)|\/)/g;

/** "200FT-300FT ALT LOSS" is no band. */
const AMOUNTS =
  /(?<=(?:LOST|LOSS|LOSS OF|GAINED|DROPPED) )\d+FT-\d+FT|\d+FT-\d+FT(?= (?:ALT\w* )?(?:LOSS|GAIN|DROP|CHANGE|DEV))/g;

/** Without what it says was not there: "NO ICE OR TURB", "LLWS NEG". */
export const stated = (text: string): string => text.replace(DENIED, ',');

const intensityOf = (text: string) =>
  INTENSITIES.find(([, words]) =>
    new RegExp(String.raw`\b(?:${words})(?:CHOP|TURB|RIME)?(?![A-Z])`).test(text)
  )?.[0] ?? (text.startsWith('-') ? 'light' : undefined);

/** A figure that is not in feet by now is no height. */
const bandIn = (text: string) => readHeights(text.replace(AMOUNTS, '#').replace(/\b\d+\b/g, '#'));

export function heightsIn(text: string): Heights {
  const band = bandIn(text);
  return hasHeights(band) ? band : bandIn(text.replace(LEVEL, '$&-$&'));
}

const layerOf = (text: string): Encountered => ({
  intensity: intensityOf(text),
  ...heightsIn(text),
});

function layersInRemarks(remarks: string, named: RegExp): Encountered[] {
  if (!named.test(remarks)) return [];
  return remarks
    .replace(RATED, (rated, and, noun) => (named.test(noun) ? rated : and ? '' : ','))
    .split(NEXT_CLAUSE)
    .flatMap((clause) => {
      const layer = layerOf(clause);
      // "ICE" with no intensity may be on the runway.
      const isAbout = layer.intensity
        ? layer.intensity !== 'none' && (named.test(clause) || !ANY_SUBJECT.test(clause))
        : named.test(clause.replace(/\bICE\b/g, ''));
      if (!isAbout) return [];
      // A lone figure in free text may be a speed or a heading, so the report's own height counts too.
      const isLone = hasHeights(layer) && layer.baseFt === layer.topFt;
      return isLone ? [layer, { intensity: layer.intensity }] : layer;
    });
}

/** The layers of a field, and those that the remarks tell of. */
export function layersOf(field: string, remarks: string, named: RegExp): Encountered[] {
  const own = field.split(NEXT_CLAUSE).map(layerOf);
  const layers = own.filter(({ intensity }, at) => intensity ?? (at === 0 && field !== ''));
  // Until the remarks name something else, a band in them is the field's: "DURD 110-050".
  const clauses = remarks.split(NEXT_CLAUSE);
  const end = clauses.findIndex(
    (clause) => ANY_SUBJECT.test(clause.replace(named, '')) || intensityOf(clause) === 'none'
  );
  const opening = clauses.slice(0, end < 0 ? undefined : end).join(', ');
  const band = bandIn(opening);
  const placed = layers
    .filter((layer) => hasHeights(band) && !hasHeights(layer) && layer.intensity !== 'none')
    .map(({ intensity }) => ({ intensity: intensityOf(opening) ?? intensity, ...band }));
  return [...layers, ...placed, ...layersInRemarks(remarks, named)];
}
