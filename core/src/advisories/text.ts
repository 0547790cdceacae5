/** Ten times the longest advisory seen. */
const MAX_ADVISORY_CHARS = 20_000;

/** In capitals on one line, without teleprinter codes. */
export const oneLine = (raw: string): string =>
  raw
    .slice(0, MAX_ADVISORY_CHARS)
    .toUpperCase()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** A latitude or a longitude: "N52", "N5230", "W00415". */
export const COORDINATE = String.raw`[NS] ?(?:\d{4}|\d\d)(?!\d| ?K[TM])|[EW] ?(?:\d{5}|\d{3})(?!\d| ?K[TM])`;
const FIX = String.raw`(?:(?:\d{1,3} ?[NSEW]{1,3} )?(?!SFC)[A-Z]{3}|[NS] ?\d{4} [EW] ?\d{5})\b`;
/** A U.S. outline: "FROM 40WNW ICT-60E ICT-END", or a lone "30N DEN". */
export const OUTLINE = new RegExp(
  String.raw`\b(?:FROM|BOUNDED BY) ${FIX}(?:(?: ?- ?| TO )${FIX})*|\b\d{1,3}[NSEW]{1,3} [A-Z]{3}\b`,
  'g'
);
