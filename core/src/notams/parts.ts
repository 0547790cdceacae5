import { oneLine } from './normalize';
import type { NotamFields } from './types';

const PART_LABEL = /\bPART (\d\d?) OF (\d\d?)\b ?/;
const PART_END = /\bEND\s+PART\s+\d\d?\s+OF\s+\d\d?\b/;

/** Later parts of an FDC notice repeat the first lines of its opening, even mid-sentence. */
function withoutRepeatedOpening(body: string, text: string, opening: string): string {
  const [words, openingWords] = [body.split(' ', 30), opening.split(' ', 30)];
  let shared = 0;
  while (shared < openingWords.length && words[shared] === openingWords[shared]) shared++;
  const lineEnds = text.split('\n', 6).map((line) => line.trim().split(/\s/).pop());
  let toLineEnd = shared;
  while (toLineEnd > 0 && !lineEnds.includes(words[toLineEnd - 1])) toLineEnd--;
  return body.slice(words.slice(0, toLineEnd || shared).join(' ').length).trimStart();
}

export const hasParts = (text: string): boolean => text.includes('PART') && PART_END.test(text);

/** One set of fields from the parts of a notice, in any order. `readOne` reads a part. */
export function joinParts(whole: string, readOne: (text: string) => NotamFields): NotamFields {
  const texts = whole.split(PART_END).filter((part) => /\w/.test(part));
  const byNumber = new Map<number, { text: string; fields: NotamFields }>();
  let total = 0;
  for (const text of texts) {
    const line = oneLine(text);
    const label = PART_LABEL.exec(line.slice(0, 200));
    total = Math.max(total, Number(label?.[2] ?? 0));
    const fields = readOne(label ? line.replace(PART_LABEL, '') : line);
    byNumber.set(Number(label?.[1] ?? 100 + byNumber.size), { text: text.trim(), fields });
  }
  const held = [...byNumber.keys()].sort((a, b) => a - b);
  const [first = { fields: readOne('') }, ...later] = held.flatMap((n) => byNumber.get(n) ?? []);
  const opening = first.fields.body;
  const bodies = later.map(({ text, fields: { body, format } }) =>
    format === 'icao' ? body : withoutRepeatedOpening(body, text, opening)
  );
  const last = later.at(-1)?.fields;
  const numbered = held.filter((number) => number <= total);
  return {
    ...first.fields,
    body: [opening, ...bodies].join(' ').trim(),
    start: first.fields.start ?? last?.start,
    end: first.fields.end ?? last?.end,
    limits: last?.limits ?? first.fields.limits,
    parts: numbered.length < total ? { held: numbered, of: total } : undefined,
  };
}
