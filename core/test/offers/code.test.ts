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
    expect(readCode(text).code).toBe('FLY2027');
  });

  it.each([
    ['Your code is FLY-2027. Enjoy!', 'FLY-2027'],
    ['Code: fly-2027', 'FLY-2027'],
    ['code:fly 2027', 'FLY-2027'],
    ['Use “SKYHIGH” for a 30-day trial of Pro', 'SKYHIGH'],
    ['Enter code PILOT 3 months free', 'PILOT'],
    ['USE CODE TEST-TRIAL TODAY', 'TEST-TRIAL'],
    ['use code test-trial at setup', 'TEST-TRIAL'],
    ['your code is skyhigh.', 'SKYHIGH'],
    ['Hi N123AB! Your AOPA code is K7MD XF3A 9RWC, good until 1 Aug 2027', 'K7MD-XF3A-9RWC'],
    ['Redeem k7md\u2013xf3a\u20139rwc at https://example.com/pro', 'K7MD-XF3A-9RWC'],
    ['Thanks for flying with us.\nOffer:\n  SPRING27\n', 'SPRING27'],
    ['code red 2027', 'CODE-RED-2027'],
    ['CODE-1234', 'CODE-1234'],
    ['use the force', 'USE-THE-FORCE'],
    ['К7МD-ХF3А', 'K7MD-XF3A'],
    ['PİLÓT', 'PILOT'],
  ])('finds the code in %j', (text, shown) => {
    expect(readCode(text)).toEqual({ code: shown.replaceAll('-', ''), shown });
  });

  it.each([
    [' - ', /Enter your offer code/],
    ['https://example.com/offers', /no offer code/],
    ['preflight://redeem?code=', /no offer code/],
    ['preflight://redeem?code=%E0%A4%A', /letters and digits/],
    ['ПОЛЁТ', /letters and digits/],
    ['Use FLY-2027 or SKY-2028', /more than one code/],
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
        expect(readCode(typed.flat().join('')).code).toBe(code);
        expect(readCode(codeLink(typed.flat().join(''))).code).toBe(code);
      }),
      { seed: 6 }
    );
  });
});

it('looks up look-alike characters as one', () => {
  expect(codeKey('P1L0T')).toBe(codeKey('PILOT'));
  expect(codeKey('PILOT')).not.toBe(codeKey('PIVOT'));
});
