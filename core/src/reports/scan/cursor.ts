import type { Span } from '../types';

/** The group that the scanner stands at. */
export interface Cursor {
  text: string;
  start: number;
  /** Where the group ends, once a reader has matched it. */
  end: number;
  /** What the group's `ending` captured. */
  suffix: string | undefined;
  /** When `text` is a repair: where the group stands in the report as it was written. */
  written: Span | undefined;
}

export const cursorOn = (text: string, written?: Span): Cursor => ({
  text,
  start: 0,
  end: 0,
  suffix: undefined,
  written,
});

/** A pattern for the rest of a group, which ends at a space or at stray punctuation before one. */
export const ending = (source: string): RegExp =>
  new RegExp(`(?:${source})[.,;]{0,3}(?![^ ])`, 'y');

const NO_SUFFIX = ending('');

/** The group's span, if its word ends at `at` or after an optional suffix there. */
export function endGroup(cursor: Cursor, at: number, suffix = NO_SUFFIX): Span | undefined {
  const { text } = cursor;
  let end = at;
  cursor.suffix = undefined;
  if (at < text.length && text[at] !== ' ') {
    suffix.lastIndex = at;
    const parts = suffix.exec(text);
    if (parts === null) return undefined;
    cursor.suffix = parts[1];
    end = suffix.lastIndex;
  }
  cursor.end = end;
  return cursor.written ?? { start: cursor.start, end };
}
