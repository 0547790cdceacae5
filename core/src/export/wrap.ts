export interface Face {
  /** In pixels. */
  size: number;
  bold?: boolean;
  monospace?: boolean;
}

/** In ems, no narrower than in Helvetica, Arial or Roboto, or in Menlo or Droid Sans Mono. */
function letterWidth(letter: string, monospace?: boolean): number {
  if (letter > '\u024f') return 1.05;
  if (monospace) return 0.61;
  if (" ijlI.,:;!'|".includes(letter)) return 0.29;
  if ('ftr()[]/-·'.includes(letter)) return 0.38;
  if ('mwMW@%'.includes(letter)) return 0.95;
  return letter === letter.toLowerCase() ? 0.58 : 0.74;
}

export function textWidth(text: string, { size, bold, monospace }: Face): number {
  let ems = 0;
  for (const letter of text) ems += letterWidth(letter, monospace);
  return ems * size * (bold ? 1.08 : 1);
}

/** A word that is wider than a row, in pieces that are not. */
function piecesOf(word: string, face: Face, width: number): string[] {
  const letters = [...word];
  const most = Math.max(1, Math.floor(width / textWidth('W', { ...face, monospace: false }) / 1.1));
  return Array.from({ length: Math.ceil(letters.length / most) }, (_, index) =>
    letters.slice(index * most, (index + 1) * most).join('')
  );
}

/** Text broken into rows that each fit `width`. There is always one. */
export function wrap(text: string, face: Face, width: number): string[] {
  const space = textWidth(' ', face);
  const rows: string[] = [];
  let used = Infinity;
  for (const word of text.trim().split(/\s+/)) {
    for (const piece of textWidth(word, face) > width ? piecesOf(word, face, width) : [word]) {
      const needed = textWidth(piece, face);
      const fits = used + space + needed <= width;
      rows.push(fits ? `${rows.pop()} ${piece}` : piece);
      used = fits ? used + space + needed : needed;
    }
  }
  return rows;
}
