import type { Authority } from '../authorities';
import type { Endorsement, EndorsementLibrary } from './library';
import { plainWords } from './shorthand';

const compact = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');
const citation = (text: string) => text.toLowerCase().replace(/[^a-z0-9.]/g, '');

const spaced = (text: string) => ` ${text.toLowerCase().replace(/[^a-z0-9]+/g, ' ')}`;

/** The titles spell out what instructors shorten. */
const SPELLED_OUT: Record<string, string> = {
  cfi: 'instructor',
  cfii: 'instrument instructor',
  mei: 'flight instructor ready for the practical',
  hp: 'high performance',
};

const prepared = new WeakMap<Endorsement, { title: string; whole: string }>();

function textsOf(endorsement: Endorsement) {
  const known = prepared.get(endorsement);
  if (known) return known;
  const { code, regulation, plainText } = endorsement;
  // As written, for a word half typed, and as shorthand is read, for "PPL checkride".
  const title = `${spaced(endorsement.title)} ${plainWords(endorsement.title)}`;
  const texts = { title, whole: title + spaced(`${code} ${regulation} ${plainText}`) };
  prepared.set(endorsement, texts);
  return texts;
}

/** By code ("A.9", "a9"), regulation ("61.87") or words; matches in the title come first. */
export function searchLibrary(
  library: EndorsementLibrary,
  query: string,
  authority: Authority
): Endorsement[] {
  const own = library.endorsements.filter((entry) => entry.authority === authority);
  const exact = own.filter(({ code }) => compact(code) === compact(query));
  if (exact.length > 0) return exact;
  if (compact(query) === '') return query.trim() === '' ? own : [];
  // Whatever stands before a section's number, as "Part", "FAR" or "14 CFR §", only introduces it.
  const [section] = /\d+\.\d+(?: ?\(\w*\)?|[a-z]\d?\b| [a-z]\b)*/i.exec(query) ?? [];
  if (section)
    return own.filter(({ regulation }) => citation(regulation).includes(citation(section)));

  const wordsOf = (text: string) =>
    text.match(/[a-z0-9]+/g)?.filter((word) => word !== 'endorsement') ?? [];
  const plain = wordsOf(plainWords(query));
  const readings = [
    wordsOf(query.toLowerCase()),
    plain,
    plain.map((word) => SPELLED_OUT[word] ?? word),
  ];
  const matching = (part: 'title' | 'whole') =>
    own.filter((entry) =>
      readings.some((words) => words.every((word) => textsOf(entry)[part].includes(` ${word}`)))
    );
  // The shortest title says the least else: the flight review, before the one in an R-22.
  const byTitle = matching('title').sort((a, b) => a.title.length - b.title.length);
  return [...new Set([...byTitle, ...matching('whole')])];
}
