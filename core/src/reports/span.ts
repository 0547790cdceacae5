import type { Span } from './types';

/** For a value that is not in the report's text. */
export const NO_TEXT: Span = { start: 0, end: 0 };

/** Whether `span` is the group straight after `earlier`. */
export const follows = (earlier: Span | undefined, span: Span): boolean =>
  earlier?.end === span.start - 1;
