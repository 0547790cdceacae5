import { codeKey, codeLink, readCode } from '@preflight/core/offers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('readCode', () => {
  it.each([
    'FLY-2027',
    '  fly 2027\n',
    'Fly\u20132027',
    'fly\u20142027',
    'FLY\u22122027',
    'FLY\u20112027',
    'fly_2027',
    'FLY\u00a0\u200b2027\ufeff',
    'ＦＬＹ－２０２７',
    '“FLY-2027”.',
    'preflight://redeem?code=FLY-2027',
    'preflight://redeem/fly-2027',
    'preflight://redeem/?code=fly+2027',
    'Your code: <preflight://redeem?code=FLY%E2%80%932027>. Enjoy!',
    'https://apps.apple.com/redeem?ctx=offercodes&id=1&code=FLY2027',
    'https://apps.apple.com/redeem?ctx=offercodes&amp;code=FLY2027&amp;id=1',
    'play.google.com/redeem?code=fly2027#top',
  ])('reads %j', (text) => {
    expect(readCode(text)).toEqual({ code: 'FLY2027' });
  });

  it.each([
    [' - ', /Enter your offer code/],
    ['https://example.com/offers', /no offer code/],
    ['preflight://redeem?code=', /no offer code/],
    ['preflight://redeem?code=%E0%A4%A', /letters and digits/],
    ['ПОЛЁТ', /letters and digits/],
    ['A'.repeat(65), /too long/],
  ])('says what is wrong with %j', (text, problem) => {
    expect(readCode(text).problem).toMatch(problem);
  });

  it('gives a clean code or a problem for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const { code, problem } = readCode(text);
        expect(problem ?? code).toMatch(problem ? /\.$/ : /^[A-Z0-9]{1,64}$/);
      }),
      { seed: 6 }
    );
  });

  it('reads a code back from any spacing, case and link', () => {
    const gap = fc.constantFrom('', ' ', '-', '\u2013', '\t', '\u00a0');
    const pieces = fc.array(fc.tuple(fc.stringMatching(/^[a-zA-Z0-9]$/), gap), { minLength: 1 });
    fc.assert(
      fc.property(pieces, (typed) => {
        const code = typed.map(([character]) => character.toUpperCase()).join('');
        expect(readCode(typed.flat().join(''))).toEqual({ code });
        expect(readCode(codeLink(typed.flat().join('')))).toEqual({ code });
      }),
      { seed: 6 }
    );
  });
});

it('looks up look-alike characters as one', () => {
  expect(codeKey('P1L0T')).toBe(codeKey('PILOT'));
  expect(codeKey('PILOT')).not.toBe(codeKey('PIVOT'));
});
