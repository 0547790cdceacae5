import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  decodeNotam,
  notamFromRecord,
  notamToRecord,
  plainText,
  splitNotams,
  statusText,
} from '../../src/notams';
import { decodePasted } from '../../src/pasted';
import { BASE_UNITS } from '../../src/units';
import { NOW, verdictOf } from '../verdict/cases';

const at = (time) => Date.parse(`${time}Z`);
const status = (text) => statusText(decodeNotam(text, NOW), { units: BASE_UNITS }, NOW);
const icao = (period) =>
  `B0412/27 NOTAMN\nQ) KZKC/QMRLC/IV/NBO/A/000/999/3800N09800W005\nA) KTST ${period}\nE) RWY 09/27 CLSD`;

describe('a closure from 29 March 06:30 to 4 April 18:00', () => {
  test.each([
    icao('B) 2027-03-29 06:30 C) 2027-04-04 18:00'),
    icao('B) 2027-03-29T06:30:00Z C) 2027-04-04T18:00:00Z'),
    icao('B) 2027/03/29 0630 C) 2027/04/04 1800'),
    icao('B) 29.03.2027 06:30 C) 04.04.2027 18:00'),
    icao('B) 03/29/2027 0630 C) 04/04/2027 1800'),
    icao('B) 29-MAR-2027 06:30 UTC C) 04-APR-2027 18:00 UTC'),
    icao('B) 29MAR27 0630 C) 04APR27 1800'),
    icao('B) FROM: 27/03/29 06:30C) TO: 27/04/04 18:00'),
    icao('From: 29 Mar 2027 06:30 Till: 4 Apr 2027 18:00'),
    'LFFA-B0412/27\nDU: 29 03 2027 06:30 AU: 04 04 2027 18:00\nA) KTST\nQ) KZKC / QMRLC / IV / NBO / A / 000/999 / 3800N09800W005\nE) RWY 09/27 CLSD',
    'C88/27 REVIEW C61/27\n  RWY 09/27 CLSD\n  FROM 03 290630 TO 04 041800 EST',
    'B412/27 FROM: 29 MAR 2027 06:30 TO: 04 APR 2027 18:00 EST\nRWY 09/27 CLSD',
    'RWY 09/27 CLSD. 29 MAR 06:30 2027 UNTIL 04 APR 18:00 2027. CREATED: 09 MAR 11:02 2027',
    '03/014 - RWY 09/27 CLSD. 29 MAR 06:30 2027 UNTIL 04 APR 18:00 2027 ESTIMATED. CREATED:\n09 MAR 11:02 2027.',
    '!KTST V0031/27 TST RWY 09/27 CLSD 2703290630-2704041800',
  ])('%j', (text) => {
    expect(decodeNotam(text, NOW)).toMatchObject({
      body: 'RWY 09/27 CLSD',
      effectiveFrom: at('2027-03-29T06:30'),
      effectiveTo: at('2027-04-04T18:00'),
    });
    expect(decodePasted(text, NOW).map(({ kind }) => kind)).toEqual(['notam']);
    expect(verdictOf({ notams: [text] }).goNoGo).toBe('GO');
    expect(verdictOf({ notams: [text] }, { now: at('2027-03-30T15:00') }).goNoGo).toBe('NO_GO');
  });
});

test.each([
  ['C950/26\nAD CLSD\nFROM 11 020000 TO 04 010000', '2026-11-02T00:00'],
  ['C12/25\nAD CLSD\nFROM 04 020000 TO PERM', '2025-04-02T00:00'],
  ['C990/26\nAD CLSD\nFROM 03 200000 TO 03 210000', '2027-03-20T00:00'],
  ['AD CLSD\nFROM 12 200000 TO 03 210000', '2026-12-20T00:00'],
])('a start with no year follows the number and the clock: %j', (text, start) => {
  expect(decodeNotam(text, NOW).effectiveFrom).toBe(at(start));
});

test.each([
  'C88/27\nRWY 09/27 CLSD\nFROM 03 010000 TO 04 041800\nDAILY 2000-0400',
  'B412/27 FROM: 01 MAR 2027 00:00 TO: 04 APR 2027 18:00\nDAILY 2000-0400\nRWY 09/27 CLSD',
  `${icao('B) FROM: 27/03/01 00:00C) TO: 27/04/04 18:00')}\nSCHEDULE: DAILY 2000-0400`,
])('hours beside the period are its schedule, and the last day is given: %j', (text) => {
  expect(status(text)).toBe(
    'From 20:00Z until 11 Mar 04:00Z, and on its schedule until 4 Apr 18:00Z'
  );
});

test.each([
  icao('B) 03/04/2027 06:30 C) 05/04/2027 18:00'),
  icao('B) 09/03/27 06:30 C) 12/03/27 18:00'),
  icao('B) 2027-02-31 06:30 C) 2027-04-04 18:00'),
  icao('B) NEXT MONDAY C) EASTER'),
  'RWY 09/27 CLSD\nVALIDITY 29 MAR 2027 / 04 APR 2027',
])('dates that are ambiguous or cannot be read are said to be so: %j', (text) => {
  const stored = notamFromRecord(notamToRecord(decodeNotam(text, NOW)), NOW);
  expect(statusText(stored, { units: BASE_UNITS }, NOW)).toBe(
    'Possibly in force. Its dates could not be read.'
  );
  expect(verdictOf({ notams: [text] }).goNoGo).toBe('CAUTION');
});

test('a closure that has begun stays one when its end cannot be read', () => {
  const text = icao('B) 2703010000 C) 2713450000');
  expect(status(text)).toBe('In force now, until a time that could not be read');
  expect(verdictOf({ notams: [text] }).goNoGo).toBe('NO_GO');
});

test('a period inside a message is not taken for that of the notice', () => {
  const text = 'RWY 09/27 CLSD. TWY A CLSD FROM 29 MAR 2027 06:30 TO 04 APR 2027 18:00 FOR PAVING';
  expect(decodeNotam(text, NOW)).toMatchObject({ undated: true, body: text });
});

describe('headings between notices', () => {
  const first = '!TST 03/001 TST RWY 09/27 CLSD 2703100000-2703120000';
  const second = icao('B) 2703100000 C) 2703120000');
  test.each([
    'Runway NOTAMs',
    '-----------',
    'KTST - Test Field',
    'Test Field (KTST)',
    '\nAerodrome',
  ])('%j', (heading) => {
    const text = [heading, first, heading, second, heading, first].join('\r\n');
    expect(splitNotams(text)).toEqual([first, second, first]);
    expect(decodePasted(text, NOW).map(({ kind }) => kind)).toEqual(['notam', 'notam', 'notam']);
  });

  test('the last line of a message is no heading', () => {
    const wrapped = second.replace('RWY 09/27 CLSD', 'NO LANDINGS ON THE\nRUNWAY');
    expect(splitNotams(`${wrapped}\n${first}`)).toEqual([wrapped, first]);
  });

  test('they place the notices that name no airport', () => {
    const listing = `NOTAM INFORMATION
-----------------
OTHER FIELD (KOTH)                  C7/27
    AD CLSD
    FROM 03 010000 TO 04 010000

TEST FIELD (KTST)
                                    C8/27
    TWY A CLSD
    FROM 03 010000 TO 04 010000
                                    C9/27
    TWY B CLSD
    FROM 03 010000 TO PERM`;
    const notams = decodePasted(listing, NOW).map(({ notam }) => `${notam.location} ${notam.id}`);
    expect(notams).toEqual(['KOTH C7/27', 'KTST C8/27', 'KTST C9/27']);
    expect(verdictOf({ notams: [listing] }).goNoGo).toBe('GO');
  });

  test('a listing with no numbers is cut at its footers', () => {
    const entry = (message) =>
      `${message}. 29 MAR 06:30 2027 UNTIL\n04 APR 18:00 2027. CREATED: 09 MAR 11:02 2027`;
    const entries = [entry('RWY 09/27 CLSD'), entry('TWY A CLSD')];
    expect(splitNotams(entries.join('\n'))).toEqual(entries);
  });
});

test('an invisible character anywhere changes nothing', () => {
  const text = '!TST 03/001 TST AD AP CLSD 2703100000-2703120000';
  const invisible = fc.constantFrom('\u200b', '\u200e', '\u00ad', '\u2060', '\ufeff', '\u202a');
  fc.assert(
    fc.property(fc.nat(text.length), invisible, (index, mark) => {
      const marked = text.slice(0, index) + mark + text.slice(index);
      expect({ ...decodeNotam(marked, NOW), text }).toEqual(decodeNotam(text, NOW));
    }),
    { seed: 15 }
  );
});

test.each([
  ['V94 DEMING (DMN) VORTAC, NM DME UNUSABLE', 'VORTAC, NM DME'],
  ['RWY 09 5/5/5 100/100/NR NR/03/NR WET/WET/NR', 'wet/wet/not reported'],
  ['STAND NR 4 CLSD', 'number 4'],
])('%s is worded with "%s"', (text, words) => {
  expect(plainText(decodeNotam(text, NOW))).toContain(words);
});
