import type { Heights } from './types';

const FEET_PER_METRE = 3.28084;
/** A lower top is a slip, as in "SFC/170FT" for FL170. */
const LOWEST_TOP_FT = 500;

const STATED = String.raw`FL ?\d{2,3}|\d{3,5} ?(?:FT|M)`;
const LEVEL = String.raw`(?:${STATED}|\d{3})\b(?! ?(?:NM|KM|KT|SM)| [NSEW]{1,3} [A-Z]{3}\b)`;
const BASE = `SFC|FRZLVL|FZLVL|${LEVEL}`;
const BELOW = 'BL[WO]|BELOW|AOB';
const ABOVE = 'ABV|ABOVE|AOA';
/** "FL180 AND BLW" is "BLW FL180". */
const OPEN_ENDED = new RegExp(
  String.raw`\b(${LEVEL}) (?:AND|OR|&) (${BELOW}|${ABOVE})\b(?! ?(?:FL|\d))`,
  'g'
);
const HEIGHTS = new RegExp(
  [
    String.raw`\b(?<base>${BASE}|\d{4}(?=/\d{4,5}(?:FT|M)))(?: ?[/-] ?| AND | TO )(?<top>SFC|${LEVEL})`,
    String.raw`\b(?:TOPS? (?:(?:TO|EST|${BELOW}) )*(?<above>(?:${ABOVE}) )?(?:(?:${LEVEL})(?: ?- ?| TO ))?|(?:${BELOW}|UP TO|(?:TO|THRU)(?= FL)) )(?<under>${LEVEL})`,
    String.raw`\b(?:${ABOVE}) (?<over>${LEVEL})`,
    String.raw`\b(?<only>FL ?\d{3})\b`,
  ].join('|'),
  'g'
);

/** "FL180", "180", "6000FT" or "3000M". A bare number takes the unit of its `partner`. */
function feetOf(level: string, partner = ''): number {
  const figure = Number(level.replace(/\D/g, ''));
  const unit = /^\d{4}$/.test(level) ? partner : level;
  if (unit.endsWith('M')) return Math.round(figure * FEET_PER_METRE);
  return unit.endsWith('FT') ? figure : figure * 100;
}

function bandOf({ base, top, above, under, over, only }: Record<string, string>): Heights {
  if (base && top) {
    const ends = [feetOf(base, top), feetOf(top)];
    const band = { baseFt: Math.min(...ends), topFt: Math.max(...ends) };
    return base.includes('ZLVL') ? { ...band, fromFreezingLevel: true } : band;
  }
  if (under) return { topFt: feetOf(under), ...(above && { topAbove: true }) };
  return over ? { baseFt: feetOf(over) } : { baseFt: feetOf(only!), topFt: feetOf(only!) };
}

/** Low-level wind shear and surface wind reach this far above the ground. */
export const LOW_LEVEL_FT = 2000;

export const hasHeights = ({ baseFt, topFt }: Heights): boolean => (baseFt ?? topFt) !== undefined;

/** One band that holds every band named in a text. */
export function readHeights(text: string): Heights {
  const bands = [...text.replace(OPEN_ENDED, '$2 $1').matchAll(HEIGHTS)].map(({ groups }) =>
    bandOf(groups!)
  );
  const [bases, tops] = [bands.map(({ baseFt }) => baseFt), bands.map(({ topFt }) => topFt)];
  const widest = (limits: (number | undefined)[], pick: typeof Math.min) =>
    limits.length === 0 || limits.includes(undefined) ? undefined : pick(...(limits as number[]));
  const topFt = widest(tops, Math.max);
  const aboveGround = bands.length > 0 && /(?:\d|FT) ?AGL\b/.test(text);
  return {
    ...Object.assign({}, ...bands),
    ...(aboveGround && { aboveGround }),
    baseFt: widest(bases, Math.min),
    topFt: (topFt ?? 0) < LOWEST_TOP_FT && /SFC\/\d+FT(?! AGL)/.test(text) ? undefined : topFt,
  };
}

/** Whether some heights meet a band. A limit that is not known is taken at its worst. */
export const reaches = (
  { baseFt = 0, topFt = Infinity, topAbove, aboveGround }: Heights,
  floorFt: number,
  ceilingFt: number,
  groundFt: number
): boolean =>
  baseFt <= Math.max(ceilingFt, 0) &&
  (topAbove === true || topFt + (aboveGround ? groundFt : 0) >= floorFt);
