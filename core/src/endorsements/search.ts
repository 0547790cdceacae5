import type { Authority } from '../authorities';
import type { Endorsement, EndorsementLibrary } from './library';
import { plainWords } from './shorthand';

const compact = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');
const citation = (text: string) => text.toLowerCase().replace(/[^a-z0-9.]/g, '');

const spaced = (text: string) => ` ${text.toLowerCase().replace(/[^a-z0-9]+/g, ' ')}`;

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
  if (/\d\.\d/.test(query) && !/[a-z]{4}/i.test(query)) {
    const cited = citation(query.slice(query.search(/\d+\.\d/)));
    return own.filter(({ regulation }) => citation(regulation).includes(cited));
  }

  const readings = [query.toLowerCase(), plainWords(query)].map(
    (reading) => reading.match(/[a-z0-9]+/g)?.filter((word) => word !== 'endorsement') ?? []
  );
  const matching = (part: 'title' | 'whole') =>
    own.filter((entry) =>
      readings.some((words) => words.every((word) => textsOf(entry)[part].includes(` ${word}`)))
    );
  // The shortest title says the least else: the flight review, before the one in an R-22.
  const byTitle = matching('title').sort((a, b) => a.title.length - b.title.length);
  return [...new Set([...byTitle, ...matching('whole')])];
}
