import { codeKey, codeLink, findCodes, readCode } from '@preflight/core/offers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('findCodes', () => {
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
    'https://preflight.example/r/FLY-2027',
    'preflight.example/r/fly-2027?utm_source=mail',
    'Here you go, Ann: https://preflight.example/r/FLY-2027🎉',
    'https://preflight.example/r/FLY-2027%F0%9F%8E%89',
    'preflight://redeem?code=FLY-2027✈️ see you there',
    'Sign up at https://club.example/join?code=4471 and then use FLY-2027',
    'https://club.example/join?code=4471 preflight://redeem?code=FLY-2027',
  ])('reads %j', (text) => {
    expect(findCodes(text).code).toBe('FLY2027');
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
    ['CODE-1234', 'CODE-1234'],
    ['Get 30 days of Preflight Pro with FLY-2027', 'FLY-2027'],
    ['Your code is FLY-30-DAYS', 'FLY-30-DAYS'],
    ['Promo FLY-2027', 'FLY-2027'],
    ['Here you go 4DRA-JMYD-4TNF', '4DRA-JMYD-4TNF'],
    ['4DRA-JMYD-4TNF,preflight://redeem?code=4DRA-JMYD-4TNF,0,1,false,Ann Lee,', '4DRA-JMYD-4TNF'],
    ['A1-B2;preflight://redeem?code=A1-B2;0;1', 'A1-B2'],
    ['ann@example.com\t4DRA-JMYD-4TNF\t2027-03-01', '4DRA-JMYD-4TNF'],
    ['promo fly 2027', 'FLY-2027'],
    ['🎉 SPRING27 🎉', 'SPRING27'],
    ['К7МD-ХF3А', 'K7MD-XF3A'],
    ['PİLÓT', 'PILOT'],
  ])('finds the code in %j', (text, shown) => {
    expect(findCodes(text)).toMatchObject({ code: shown.replaceAll('-', ''), shown });
  });

  it.each([
    ['code red 2027', 'CODERED2027'],
    ['use the force', 'USETHEFORCE'],
    ['Use FLY-2027 or SKY-2028', 'SKY2028'],
    ['here you go skyhigh', 'SKYHIGH'],
    ['GET 30 DAYS OF PREFLIGHT PRO WITH SKYHIGH', 'SKYHIGH'],
    ['Hey Sam, the CFI said to try tailwind27 before Friday', 'TAILWIND27'],
    ['AOPA members at EAA AirVenture 2027: OSH27 gets you 3 months', 'OSH27'],
    ['Your sign-up bonus, valid 2027-03-01 to 2027-04-01, is fly-high', 'FLYHIGH'],
    ['your code is k7md xfha 9rwc', 'K7MDXFHA9RWC'],
    ['Tu código es VUELA-2027, ¡disfruta!', 'VUELA2027'],
    ['N123AB SPRING27', 'SPRING27'],
    ['Promo Spring 2027: use FLY-2027', 'FLY2027'],
    ['Gate code 4471, wifi code HANGAR-5, Preflight FLY-2027', 'FLY2027'],
    ['Your code is 30-DAYS', '30DAYS'],
    ['Promo 30-DAYS-FREE', '30DAYSFREE'],
    ['Your code is 202707', '202707'],
    ['HHYX-PVTY-FNKH—enjoy!', 'HHYXPVTYFNKH'],
    ['For you—HHYX-PVTY-FNKH–have fun', 'HHYXPVTYFNKH'],
    ['SKYHIGH--see you Friday', 'SKYHIGH'],
    ['https://preflight.example/r/HHYX-PVTY-FNKH—enjoy!', 'HHYXPVTYFNKH'],
    ['Use FLY-2027, and see https://forum.example/r/flying', 'FLY2027'],
    ['try skyhigh at https://club.example/?code=4471', 'SKYHIGH'],
    ['http://localhost:8080/?code=skyhigh', 'SKYHIGH'],
  ])('leaves %j to the backend, with its code among a few', (text, code) => {
    const codes = findCodes(text).candidates.map((candidate) => candidate.code);
    expect(codes).toContain(code);
    expect(codes.length).toBeLessThanOrEqual(5);
  });

  it.each(['K7MD XF3A 9RWC', 'fly 2027', 'test future', 'FLY-2027'])(
    'takes %j as one guess',
    (text) => {
      expect(findCodes(text).candidates).toEqual([readCode(text)]);
    }
  );

  it('makes no guess of the words around a link to a code', () => {
    const { candidates } = findCodes('Welcome aboard, Anna https://preflight.example/r/FLY-2027');
    expect(candidates).toEqual([readCode('FLY-2027')]);
  });

  it('makes no guess of a name in a message that says what the code is', () => {
    const { candidates } = findCodes('Dear Anna Smith, your code is SKYHIGH. Regards, John');
    expect(candidates.map(({ code }) => code).slice(0, -1)).toEqual(['SKYHIGH']);
  });

  it.each([
    [' - ', /Enter your offer code/],
    ['https://example.com/offers', /no offer code/],
    ['preflight://redeem?code=', /no offer code/],
    ['preflight://redeem?code=%E0%A4%A', /letters and digits/],
    ['ПОЛЁТ', /letters and digits/],
    ['A'.repeat(65), /too long/],
  ])('says what is wrong with %j', (text, problem) => {
    expect(findCodes(text).problem).toMatch(problem);
  });

  it('gives a clean code or a problem for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const { code, problem } = findCodes(text);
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
        const { candidates } = findCodes(typed.flat().join(''));
        expect(candidates.map((candidate) => candidate.code)).toContain(code);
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
