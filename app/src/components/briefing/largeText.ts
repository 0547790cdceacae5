/** From this text scale on, words need the whole width of a phone. */
export const LARGE_TEXT = 1.4;
