/** A pattern's source, cut at each `|` that is outside brackets. */
function alternativesOf(source: string): string[] {
  const alternatives = [''];
  let depth = 0;
  for (const token of source.match(/\\.|\[[^\]]*\]|./g) ?? []) {
    depth += Number(token === '(') - Number(token === ')');
    if (token === '|' && depth === 0) alternatives.push('');
    else alternatives[alternatives.length - 1] += token;
  }
  return alternatives;
}

/**
 * The lists as one choice at the start of a word. Hermes tries alternatives one by one, so they
 * are grouped by their first letter, which makes a long list several times as fast.
 */
export function oneOf(...lists: string[]): string {
  const byInitial = new Map<string, string[]>();
  for (const word of lists.flatMap(alternativesOf)) {
    const initial = /^[A-Z](?![?*+{])/.exec(word)?.[0] ?? '';
    byInitial.set(initial, [...(byInitial.get(initial) ?? []), word.slice(initial.length)]);
  }
  const groups = [...byInitial].map(([initial, rests]) => `${initial}(?:${rests.join('|')})`);
  return `\\b(?=\\w)(?:${groups.join('|')})`;
}

export const anyWord = (...lists: string[]): RegExp => new RegExp(`${oneOf(...lists)}\\b`);
