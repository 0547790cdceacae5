/** Ten times the longest advisory seen. */
export const MAX_ADVISORY_CHARS = 20_000;

/** In capitals on one line, without teleprinter codes. */
export const oneLine = (raw: string): string =>
  raw
    .slice(0, MAX_ADVISORY_CHARS)
    .toUpperCase()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
