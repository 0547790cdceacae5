import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import content from '../../data/endorsements.json';
import { AUTHORITIES } from '../../src/authorities';
import {
  advise,
  endorsementLibrarySchema,
  factsFor,
  scenarioProblem,
} from '../../src/endorsements';
import { WITH_ASIDES } from './asides';
import { COMMON, HURRIED } from './scenarios';
import { HARDER, PLAIN } from './sentences';

const library = endorsementLibrarySchema.parse(content);
const faa = (text, corrections) => advise(library, text, 'FAA', corrections);
const itemsOf = (advice) => advice.groups.flatMap(({ items }) => items);
const numbers = (advice, wanted) =>
  itemsOf(advice)
    .filter(({ need }) => need === wanted)
    .map(({ endorsement }) => Number(endorsement.code.slice(2)))
    .sort((a, b) => a - b)
    .join(' ');

describe('FAA scenarios', () => {
  it.each(COMMON)('%s', (text, sign, hold) => {
    const advice = faa(text);
    expect([numbers(advice, 'sign'), numbers(advice, 'hold')]).toEqual([sign, hold]);
  });

  it.each(PLAIN)('answers at once: %s', (text, sign) => {
    const advice = faa(text);
    expect([advice.confirm, numbers(advice, 'sign')]).toEqual([false, sign]);
  });

  it.each([...HURRIED, ...HARDER, ...WITH_ASIDES])(
    'is right, or signs nothing yet: %s',
    (text, sign) => {
      const advice = faa(text);
      expect(numbers(advice, 'sign')).toBe(advice.confirm ? '' : sign);
    }
  );

  it.each(HURRIED)('names what is held, when it answers at once: %s', (text, _sign, hold) => {
    const advice = faa(text);
    expect(advice.confirm || numbers(advice, 'hold') === hold).toBe(true);
  });

  // A reader that always asked, and suggested nothing, would pass the two tests above.
  it.each([
    ['hurried sentences', HURRIED, 68, 129],
    ['sentences with asides', WITH_ASIDES, 36, 177],
  ])('keeps its share of %s answered at once, and right', (_name, cases, atOnce, right) => {
    const answers = cases.map(([text, sign]) => ({ advice: faa(text), sign }));
    const isRight = ({ advice, sign }) =>
      numbers(advice, advice.confirm ? 'likely' : 'sign') === sign;
    expect(answers.filter(({ advice }) => !advice.confirm).length).toBeGreaterThanOrEqual(atOnce);
    expect(answers.filter(isRight).length).toBeGreaterThanOrEqual(right);
  });

  it.each([
    ["Private student's first solo", '14'],
    ['student solo, class B airspace', '13'],
    ['Flight review in a taildragger', '75'],
    ["Student's first solo cross-country", '12 13'],
    ['First solo xc, no class B', ''],
    ['Student solo to a Class B airport', '8 9 10'],
    ['Private knowledge test', '86'],
    ['Commercial checkride', '72'],
    ['Flight review in his Bonanza', '72 73'],
  ])('keeps what is conditional out of the codes: %s', (text, conditional) => {
    const advice = faa(text);
    expect(numbers(advice, 'onlyIf')).toBe(conditional);
    for (const number of conditional.split(' ')) expect(advice.codes).not.toContain(`A.${number}`);
  });

  it('groups by stage and says what it understood', () => {
    const advice = faa('1st solo xc, no night or bravo');
    expect(advice.groups.map(({ stage }) => stage)).toEqual(['PRE_SOLO', 'SOLO', 'XC']);
    expect([...advice.understood].sort()).toEqual(
      ['Student pilot', 'No Class B', 'Cross-country', 'Solo'].sort()
    );
    expect(advice.ruledOut).toEqual(['Night', 'Class B']);
    expect(itemsOf(advice).find(({ alternative }) => alternative)).toMatchObject({
      endorsement: { code: 'A.6' },
      alternative: 'A.7',
    });
  });

  it.each([
    ['student solo into class D', /needs no endorsement for Class C or D/],
    ['checkride was discontinued', /not a failure/],
    ['checkout in a 200 hp airplane', /not high-performance/],
    ['sport student night solo', /may not fly solo at night/],
  ])('says why nothing is signed: %s', (text, note) => {
    expect(faa(text).codes).not.toContain('A.73');
    expect(faa(text).notes.join(' ')).toMatch(note);
  });
});

describe('words that are not accounted for', () => {
  it.each([
    ['Student is ready for first solo if the wind drops', ['if the wind drops'], '3 4 6'],
    ['First solo on Saturday. Her uncle flies a Bonanza.', ['uncle flies a bonanza'], '3 4 6'],
    ['Pilot needs a flight review at night', ['night'], '69'],
    ['already has the 61.31(i)', ['61.31 i'], ''],
  ])(
    'are shown, with what is likely, until the facts are confirmed: %s',
    (text, unplaced, likely) => {
      const advice = faa(text);
      expect(advice).toMatchObject({ confirm: true, unplaced });
      expect([numbers(advice, 'sign'), numbers(advice, 'likely')]).toEqual(['', likely]);
      const confirmed = faa(text, Object.fromEntries(advice.facts.map(({ id }) => [id, true])));
      expect(numbers(confirmed, 'sign')).toBe(likely);
    }
  );

  it('are noticed anywhere after the first word', () => {
    const property = fc.property(fc.constantFrom(...PLAIN), fc.nat(), ([text], at) => {
      const words = text.split(' ');
      words.splice(1 + (at % words.length), 0, 'hardly');
      expect(faa(words.join(' ')).confirm).toBe(true);
    });
    fc.assert(property, { seed: 61, numRuns: 400 });
  });
});

describe('corrections', () => {
  it.each([
    ['Solo cross-country tomorrow night', { night: false }, '9 10'],
    ['Student ready for first solo', { classB: true, controlledAirport: true }, '3 4 6 12 13'],
    ['Student ready for first solo', { firstSolo: false, soloRenewal: true }, '7'],
    ['Wants to solo our glider', { certificated: true, newCategory: true }, '76'],
    ['Something it cannot read', { firstSolo: true }, '3 4 6'],
    ['needs the 61.31(i)', { 'A.75': false }, ''],
  ])('%s, %o', (text, corrections, sign) => {
    expect(numbers(faa(text, corrections), 'sign')).toBe(sign);
  });

  it('works the answer out from the facts shown, and from nothing else', () => {
    for (const [text] of [...HURRIED, ...WITH_ASIDES]) {
      const { facts } = faa(text);
      const all = (holds) => Object.fromEntries(facts.map(({ id }) => [id, holds]));
      expect(faa(text, all(false)).groups, text).toEqual([]);
      const { groups } = faa(text, all(true));
      expect(faa('Nothing to read here', all(true)).groups, text).toEqual(groups);
    }
  });

  it("offers only facts that the authority's rules use", () => {
    const offered = (authority) => factsFor(library, authority).map(({ id }) => id);
    expect(offered('FAA')).toEqual(expect.arrayContaining(['tailwheel', 'practical:private']));
    expect(offered('TC')).toContain('firstSolo');
    expect(offered('TC')).not.toContain('tailwheel');
  });
});

describe('where two readings remain', () => {
  it.each([
    ['student solo to another airport', '', { nearbyAirport: '8', crossCountry: '9 10' }],
    ['student has soloed and wants to solo again', '', { soloRenewal: '7', newModel: '3 4 6' }],
    ['needs the knowledge test signoff', '', { 'knowledge:instrument': '42' }],
    ['checkride on Friday', '', { 'practical:commercial': '1 2 39' }],
  ])('asks, and signs nothing until it is answered: %s', (text, sign, answered) => {
    const advice = faa(text);
    expect(numbers(advice, 'sign')).toBe(sign);
    expect(advice.questions).toHaveLength(1);
    for (const [id, signed] of Object.entries(answered)) {
      expect(advice.questions[0].answers.map((answer) => answer.id)).toContain(id);
      const after = faa(text, { [id]: true });
      expect([numbers(after, 'sign'), after.questions]).toEqual([signed, []]);
    }
  });

  it('marks what a type adds to the sign-off asked for "Only if"', () => {
    expect(numbers(faa('Tailwheel endorsement in a Cessna 185'), 'onlyIf')).toBe('73');
  });

  it('offers both kinds of endorsement for a trip with no distance', () => {
    expect(numbers(faa('student solo to another airport'), 'onlyIf')).toBe('8 9 10');
  });
});

describe('other authorities', () => {
  it.each([
    ['EASA', 'student first solo cross-country', ['FCL.020']],
    ['EASA', 'PPL skill test next week', ['FCL.030']],
    ['TC', 'first solo on Friday', ['CAR 401.19', 'CAR 401.69']],
    ['TC', 'private flight test', ['Standard 421.14']],
    ['TC', 'ready for the PPL written exam', ['CAR 401.13']],
    ['CASA', 'first solo navex', ['CASR 61.112', 'CASR 61.115']],
    ['CAANZ', 'first solo circuit', ['CAR 61.105']],
    ['CAANZ', 'tailwheel checkout', []],
  ])('%s: %s', (authority, text, codes) => {
    expect(advise(library, text, authority).codes).toEqual(codes);
  });

  it('signs for no FAA paragraph', () => {
    expect(advise(library, 'needs A.75 and 61.31(e)', 'CASA').codes).toEqual([]);
  });

  it('says when a sign-off is not confirmed', () => {
    expect(advise(library, 'private flight test', 'CASA').notes[0]).toMatch(/not confirmed/);
  });
});

describe('any text', () => {
  it('takes 10 to 1,000 characters', () => {
    expect(scenarioProblem('  solo xc    ')).toMatch(/at least 10/);
    expect(scenarioProblem('first solo')).toBeUndefined();
    expect(scenarioProblem('x'.repeat(1000))).toBeUndefined();
    expect(() => faa('x'.repeat(1001))).toThrow(/1,000/);
  });

  it('gives the same answer in any case and spacing', () => {
    for (const [text] of COMMON) {
      expect(faa(` ${text.toUpperCase().replaceAll(' ', ' \t')}\r\n`)).toEqual(faa(text));
    }
  });

  it('answers with the chosen authority alone, each code once', () => {
    const words = HURRIED.flatMap(([text]) => text.split(' '));
    const texts = fc
      .array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'binary', maxLength: 4 })), {
        maxLength: 40,
      })
      .map((chosen) => `Scenario: ${chosen.join(' ')} ?`);
    fc.assert(
      fc.property(texts, fc.constantFrom(...AUTHORITIES), (text, authority) => {
        const advice = advise(library, text, authority);
        expect(
          itemsOf(advice).every(({ endorsement }) => endorsement.authority === authority)
        ).toBe(true);
        expect(new Set(advice.codes).size).toBe(advice.codes.length);
        if (authority !== 'FAA') expect(JSON.stringify(advice)).not.toMatch(/\bA\.\d|14 CFR/);
      }),
      { seed: 61, numRuns: 400 }
    );
  });
});
