// `matchAll` and `split` copy their pattern on every call, which is most of their cost on Hermes.

/** Every match of a global pattern, which must not match the empty string. */
export function matchesIn(text: string, pattern: RegExp, from = 0): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = Math.max(0, from);
  for (let match; (match = pattern.exec(text));) matches.push(match);
  return matches;
}

/** The text between the matches of a global pattern. */
export function splitOn(text: string, separator: RegExp): string[] {
  let from = 0;
  const pieces = matchesIn(text, separator).map((match) => {
    const piece = text.slice(from, match.index);
    from = match.index + match[0].length;
    return piece;
  });
  pieces.push(text.slice(from));
  return pieces;
}

/** The text ahead of the first match, or all of it. */
export const textBefore = (text: string, pattern: RegExp): string =>
  text.slice(0, pattern.exec(text)?.index);

/** Several times as fast as the built-in one on V8, for the short lists of a notice. */
export function flatMap<T, U>(items: T[], map: (item: T, at: number) => U[]): U[] {
  if (items.length === 1) return map(items[0]!, 0);
  const all: U[] = [];
  items.forEach((item, at) => map(item, at).forEach((one) => all.push(one)));
  return all;
}
