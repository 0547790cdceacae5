import { describe, expect, test } from 'vitest';
import { metar, NOW, realAirport, snapshotOf, STRIP, taf, verdictOf } from './cases';
import { decodeTfr } from '../../src/tfrs';

const icao = (heading, places, from = '2703100000') =>
  `${heading}\nQ) KZKC/QFALC/IV/NBO/A/000/999/3800N09800W005\nA) ${places} B) ${from} C) 2703130000\nE) AD CLSD`;

describe('whose notice it is', () => {
  test.each([
    ['KTST KAAA', 'NO_GO'],
    ['KAAA KBBB KTST', 'NO_GO'],
    ['KAAA KBBB', 'GO'],
  ])('a closure at %s is %s', (places, expected) => {
    expect(verdictOf({ notams: [icao('A0101/27 NOTAMN', places)] }).goNoGo).toBe(expected);
  });

  test('texts may use the former code that the airport was found by', () => {
    const airport = { ...STRIP, id: 'KNEW', icao: 'KNEW', faa: 'NEW' };
    const given = { airport, code: 'ktst', metar: metar('27006KT 10SM CLR'), taf: taf() };
    expect(verdictOf(given).goNoGo).toBe('GO');
    expect(verdictOf({ ...given, notams: ['!TST 03/001 TST AD AP CLSD'] }).goNoGo).toBe('NO_GO');
    expect(snapshotOf({ ...given, code: 'KNEW' }).metar.status.ok).toBe(false);
  });
});

test('a closure holds until its replacement starts', () => {
  const old = icao('A0101/27 NOTAMN', 'KTST');
  const reopening = (from) =>
    icao('A0102/27 NOTAMR A0101/27', 'KTST', from).replace('QFALC', 'QMXLC').replace('AD', 'TWY A');
  expect(verdictOf({ notams: [old, reopening('2703110000')] }).goNoGo).toBe('NO_GO');
  expect(verdictOf({ notams: [old, reopening('2703101400')] }).goNoGo).toBe('GO');
});

describe("the capital's notices, which give no outline in their text", () => {
  const standing = (area) =>
    `!FDC 7/1000 ZDC SECURITY INSTRUCTIONS, WASHINGTON, DC. THESE RULES APPLY IN THE ${area} ` +
    'PURSUANT TO 14 CFR SECTIONS 93.335 AND 93.339. 2701010000-PERM';
  const [FRZ, SFRA, LMA] = [
    'DC FLIGHT RESTRICTED ZONE (FRZ), A PART OF THE DC SFRA,',
    'DC SPECIAL FLIGHT RULES AREA (SFRA)',
    'LEESBURG MANEUVERING AREA (LMA) OF THE DC SFRA',
  ];

  test.each([
    ['KDCA', FRZ, 'NO_GO'],
    ['KCGS', FRZ, 'NO_GO'],
    ['KIAD', FRZ, 'GO'],
    ['KIAD', SFRA, 'CAUTION'],
    ['KRIC', SFRA, 'GO'],
    ['KJYO', LMA, 'CAUTION'],
    ['KBWI', LMA, 'GO'],
  ])('%s and the %s is %s', (code, area, expected) => {
    const given = { metar: `${code} 101453Z 00000KT 10SM CLR 12/03 A3002`, taf: undefined };
    const verdict = verdictOf({ ...given, airport: realAirport(code), tfrs: [standing(area)] });
    expect(verdict.goNoGo).toBe(expected);
  });

  test('a passing TFR that only mentions them is not given their outline', () => {
    const text = standing(SFRA).replace('SECURITY INSTRUCTIONS', 'TEMPORARY FLIGHT RESTRICTIONS');
    expect(decodeTfr(text, NOW)).toMatchObject({ extent: 'undrawn', areas: [] });
  });
});

describe('whom a TFR bars', () => {
  const area = 'WI AN AREA DEFINED AS 30NM RADIUS OF 380000N0980000W SFC-17999FT MSL';
  const sfra = `SPECIAL FLIGHT RULES AREA (SFRA). FLT IS PROHIBITED ${area} WITHOUT A FLIGHT PLAN`;

  test.each([
    [`ZKC ${sfra}`, 'PERM', 'CAUTION'],
    [`ZKC ${sfra}`, '2703120000', 'NO_GO'],
    [`ZKC NO PERSON MAY OPERATE A UAS ${area}`, 'PERM', 'GO'],
    [`ZKC NO PERSON MAY OPERATE A UAS OR OTHER ACFT ${area}`, 'PERM', 'NO_GO'],
    ['FDC SPECIAL NOTICE...PILOTS ARE ADVISED TO AVOID POWER PLANTS', 'PERM', 'GO'],
  ])('%s, until %s, is %s', (text, end, expected) => {
    expect(verdictOf({ tfrs: [`!FDC 7/1001 ${text}. 2703100000-${end}`] }).goNoGo).toBe(expected);
  });
});
