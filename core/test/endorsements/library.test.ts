import { describe, expect, it } from 'vitest';
import content from '../../data/endorsements.json';
import { endorsementLibrarySchema, searchLibrary } from '../../src/endorsements';

const library = endorsementLibrarySchema.parse(content);
const search = (query, authority = 'FAA') =>
  searchLibrary(library, query, authority).map(({ code }) => code);

describe('the library', () => {
  it('holds A.1 to A.96, each with an explanation of its own', () => {
    const all = searchLibrary(library, '', 'FAA');
    expect(all.map(({ code }) => code)).toEqual(
      Array.from({ length: 96 }, (_, at) => `A.${at + 1}`)
    );
    expect(new Set(all.map(({ plainText }) => plainText)).size).toBe(96);
  });

  it('has a rule that leads to every entry', () => {
    const named = library.rules.flatMap(({ sign = [], hold = [], onlyIf = {} }) => [
      ...sign,
      ...hold.flat(),
      ...Object.keys(onlyIf),
    ]);
    expect(library.endorsements.filter(({ code }) => !named.includes(code))).toEqual([]);
  });

  it.each([
    [{ format: 2 }, /format/],
    [{ endorsements: content.endorsements.slice(1) }, /names FAA A\.1,/],
    [{ endorsements: [...content.endorsements, content.endorsements[0]] }, /share a code/],
    [{ rules: [{ authority: 'FAA', when: ['hovering'] }] }, /does not know/],
  ])('refuses an update that does not hold together (%#)', (change, reason) => {
    expect(() => endorsementLibrarySchema.parse({ ...content, ...change })).toThrow(reason);
  });
});

describe('searching', () => {
  it.each([
    ['a9', 'A.9'],
    [' A.9 ', 'A.9'],
    ['BFR', 'A.69'],
    ['ipc', 'A.71'],
    ['HP', 'A.73'],
    ['MEI', 'A.47'],
    ['tail dragger', 'A.75'],
    ['tailw', 'A.75'],
    ['high perf endorsement', 'A.73'],
    ['ppl checkride', 'A.37'],
    ['61.87(n)', 'A.6'],
    ['14 CFR 61.31 (e)', 'A.72'],
    ['r22 solo', 'A.61'],
  ])('puts the right entry first for "%s"', (query, code) => {
    expect(search(query)[0]).toBe(code);
  });

  it('finds a whole section, nothing for nonsense, and only the chosen authority', () => {
    expect(search('61.93')).toEqual(['A.8', 'A.9', 'A.10', 'A.11']);
    for (const query of ['Part 61.87', '14 CFR § 61.87', 'FAR 61.87', 'section 61.87'])
      expect(search(query)).toEqual(search('61.87'));
    expect(search('CFI')).toEqual(expect.arrayContaining(['A.45', 'A.46', 'A.47', 'A.49']));
    expect(search('cfii')[0]).toBe('A.48');
    expect(search('zeppelin')).toEqual([]);
    expect(search('(*')).toEqual([]);
    expect(search('solo', 'CAANZ')).toEqual(['CAR 61.105']);
  });
});
