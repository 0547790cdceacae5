// Which figures in free text are heights. The verdict and the plain English both go by this.

const FIGURE = String.raw`SFC|(?:FL ?|(?<=TOPS? )F)?\d{2,5}(?: ?(?:FT|FEET|'))?`;
const FIGURES = new RegExp(
  String.raw`(?<![\dA-Z]|\d[.,])(${FIGURE})(?:( ?[-/] ?| TO | AND )(${FIGURE}))?(?![\dA-Z°%]|[.,]\d)`,
  'g'
);
/** Where a space is left out: "BKN014", "CHOP160", "700AGL". */
const RUN_ON =
  /(?<=FEW|SCT|BKN|OVC|VV|BASES?|TO?PS?|CHOP|RIME|MOD|LGT|ABV|BL[OW])(?=\d|SFC|UNKN|FEW|SCT|BKN|OVC)|(?<=\d)(?=AGL|MSL|FEW|SCT|BKN|OVC)/g;
const OTHER_BEFORE =
  /(?:\b(?:RWY|RY|RUNWAY|CWA|HDG|HEADING|RVR|IAS|SPEED|GUST(?:S|ING)?|WI?NDS?(?: FROM)?|MOVG? (?:FROM|FM)|SECTOR|RADIAL) |(?<![\dA-Z] ?)[+±-] ?)$/;
const OTHER_AFTER =
  /^(?:(?: ?[-/@] ?| AT | TO )\d+)? ?(?:K(?:TS?|NOTS?|M)|FPM|[NS]?M|MI(?:LES?|NS?)?|DEG\w*|RADIAL|HDG|HEADING|Z|[NSEW]{1,3} OF)\b/;
const NAMES_HEIGHT = /\b(?:BASES?|TO?PS?|LVL|LEVEL|BL[OW]|BELOW|ABV|ABOVE):? $/;
const IN_FEET = /FT|FEET|'|AGL/;
/** A flight level, or hundreds of feet with their leading zero. */
const IN_HUNDREDS = /(?:FL ?|F)\d{2,3}\b|\b0\d\d\b/;
const HIGHEST_LEVEL = 600;
/** Two digits are a level only in a range, and only above what is likelier knots or degrees. */
const LOWEST_SHORT_LEVEL = 35;

/** NaN if it may be something else. A bare figure takes the unit of the `group` that it is in. */
function feetOf(figure: string, group: string, expectedUpToFt: number): number {
  const digits = figure.replace(/\D/g, '');
  const value = Number(digits);
  const isRange = /\d\D+\d/.test(group);
  if (IN_HUNDREDS.test(figure)) return IN_FEET.test(figure) ? NaN : value * 100;
  if (IN_FEET.test(figure)) return value;
  if (IN_FEET.test(group)) return value % 50 === 0 && value >= 100 ? value : NaN;
  // Four digits may be a time, and are one where a forecaster writes them alone.
  const isCounted = expectedUpToFt > 0 && (isRange || expectedUpToFt < Infinity);
  if (digits.length > 3) return value % 100 === 0 && isCounted ? value : NaN;
  // A round figure may be feet, so it is a level only if that height is within reason.
  const isExpected =
    expectedUpToFt >= (group.match(/\d+/g)!.every((end) => +end % 50 === 0) ? value * 100 : 1);
  const isLevel =
    digits.length === 3
      ? isExpected || IN_HUNDREDS.test(group)
      : isExpected && isRange && value >= LOWEST_SHORT_LEVEL;
  return isLevel && value <= HIGHEST_LEVEL ? value * 100 : NaN;
}

/**
 * Writes each height in feet, as "3000FT", and leaves every other figure as it is. Where heights
 * are expected, a bare figure is one too: "110" is 11,000 ft, and "3000" is 3,000 ft.
 */
export function withFeet(written: string, expectedUpToFt = 0): string {
  const text = written
    .replace(/(?<![A-Z])([BT])[ -]?(?=0\d\d(?!\d))/g, (_, end) =>
      end === 'B' ? ' BASES ' : ' TOPS '
    )
    .replace(RUN_ON, ' ')
    .replace(/(?<=\b\d\d?),(?=\d00\b|\d00FT)/g, '')
    .replace(/ +/g, ' ')
    .trim();
  return text.replace(FIGURES, (all: string, first: string, link = '', last = '', at: number) => {
    const before = text.slice(Math.max(0, at - 12), at);
    const after = text.slice(at + all.length, at + all.length + 20);
    if (!all.includes('FL') && (OTHER_BEFORE.test(before) || OTHER_AFTER.test(after))) return all;
    const group = after.startsWith(' AGL') ? `${all} AGL` : all;
    // After "TOPS" or the like, four digits are feet wherever they stand.
    const expected = expectedUpToFt || Number(NAMES_HEIGHT.test(before) && /^\d{4}/.test(first));
    const ends = [first, last].map((end) =>
      /\d/.test(end) ? `${feetOf(end, group, expected)}FT` : end
    );
    return ends.includes('NaNFT') ? all : ends.join(link);
  });
}

/** How high a bare figure in a pilot report may be: pilots tell of what is near their own height. */
export const heightsSeenFrom = (altitudeFt = 0): number => altitudeFt + 10_000;
