import type { Authority } from '../authorities';
import type { Endorsement, EndorsementLibrary } from './library';
import { plainWords } from './shorthand';

const compact = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');
const citation = (text: string) => text.toLowerCase().replace(/[^a-z0-9.]/g, '');

/** Both as written, for a word half typed, and as shorthand is read, so that "BFR" finds its entry. */
const searchable = (text: string) =>
  ` ${text.toLowerCase().replace(/[^a-z0-9]+/g, ' ')} ${plainWords(text)}`;

const prepared = new WeakMap<Endorsement, { title: string; whole: string }>();

function textsOf(endorsement: Endorsement) {
  const { code, title, regulation, plainText } = endorsement;
  const texts = prepared.get(endorsement) ?? {
    title: searchable(title),
    whole: searchable(`${code} ${title} ${regulation} ${plainText}`),
  };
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
  return [...new Set([...matching('title'), ...matching('whole')])];
}
