import type { Span } from '../reports';
import { oneLine } from './normalize';
import type { Notam } from './types';

/** Enough of the words ahead to tell one place from another that reads the same. */
const CONTEXT = 30;

/** Where the unread words are in the published text, which has its own lines and spaces. */
export function unreadSpans({ text, body, unread }: Notam): Span[] {
  if (unread.length === 0) return [];
  const places: number[] = [];
  let squeezed = '';
  for (let at = 0; at < text.length; at++) {
    if (text.charAt(at).trim() === '') continue;
    places.push(at);
    squeezed += text.charAt(at).toUpperCase().charAt(0);
  }
  const squeeze = (from: number, to: number) => body.slice(from, to).split(' ').join('');
  let searchFrom = 0;
  return unread.flatMap(({ from, to }) => {
    const [words, ahead] = [squeeze(from, to), squeeze(Math.max(0, from - CONTEXT), from)];
    const inContext = squeezed.indexOf(ahead + words, searchFrom - ahead.length);
    const at = inContext < 0 ? squeezed.indexOf(words, searchFrom) : inContext + ahead.length;
    if (at < 0) return [];
    searchFrom = at + words.length;
    return { start: places[at]!, end: places[searchFrom - 1]! + 1 };
  });
}

/** What a pilot's "read" mark is kept under. Any change in the text gives another. */
export const readMarkOf = ({ location, text }: Notam): string => `${location} ${oneLine(text)}`;
