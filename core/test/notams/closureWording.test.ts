import { describe, expect, test } from 'vitest';
import { activeSpans, closureText, decodeNotam, headline, plainText } from '../../src/notams';
import { at, domestic, effects, icao, NOW, wording } from './notices';

describe('sizes', () => {
  test.each([
    'TO ACFT 12500LB AND OVER',
    'TO ACFT MORE THAN 5 700 KG',
    'TO ACFT WITH MTOM ABOVE 5,7T',
    'TO DW ACFT MORE THAN 50,000LB',
    'TO ACFT WITH A MAX GROSS WEIGHT OVER 60000LB',
    'TO CODE D, E AND F ACFT',
    'TO ACFT ADG II AND LARGER',
    'TO ACFT WINGSPAN > 118FT',
    'EXC MEDEVAC AND ACFT WINGSPAN LESS THAN 79FT',
    'EXC LIGHT ACFT',
  ])('a runway closed %s is open to a light airplane', (terms) =>
    expect(effects(domestic(`RWY 08 CLSD ${terms}`))).toBe('08 doesNotApply')
  );

  test.each([
    'TO ACFT NOT EXCEEDING 12500LB',
    'TO ACFT NO MORE THAN 12500LB',
    'TO ACFT SMALLER THAN CODE C',
    'TO ACFT OTHER THAN CODE C',
    'TO ALL BUT CAT C ACFT',
    'TO ACFT CODE A THRU CODE C',
    'TO ACFT MORE THAN 2.500T',
    'FOR CODE F ACFT PARKING',
    'EXC ACFT NOT LESS THAN 12500LB',
    'EXC TAX, ACFT LESS THAN 12500LB',
  ])('a runway closed %s may not be', (terms) =>
    expect(effects(domestic(`RWY 08 CLSD ${terms}`))).toBe('08 mayApply')
  );
});

test.each([
  'RWY 08/26 CLSD TO ACCOMMODATE ACFT OVER 100000LB',
  'RWY 08/26 CLSD TO ARRIVALS AND DEPARTURES',
  'RWY 08/26 CLSD TO ALL TRAFFIC UNTIL FURTHER NOTICE',
  'RWY 08/26 CLSD BUT AVBL FOR TAXI',
  'RWY 08/26 CLSD FOR DISABLED ACFT',
  'RWY 08/26 CLSD WIP MOWING',
  'RWY 08/26 CLSD EXC GLD AND POLICE',
  'RWY 08/26 CLSD. NO PPR WILL BE GIVEN',
  'RWY 08/26 (ASPH) CLSD',
  'RWY 08/26 INOP',
  'RWY 08/26 WITHDRAWN FROM SERVICE',
  'RWY 08/26 AND TWY A NOT AVBL',
  'WORKS:\n- TWY A NOT AVBL\n- RWY 08/26 NOT AVBL',
  'CAUTION: RWY 08/26 NOT AVBL',
  'PAPI RWY 08 U/S. RWY 08/26 NOT AVBL',
  'USE TWY E. RWY 08/26 NOT AVBL',
  'USE OF RWY 08/26 PROHIBITED',
])('"%s" closes the runway', (message) => expect(effects(icao(message))).toBe('08,26 closed'));

test.each([
  'AD/TWR CLSD',
  'AD AND ATZ CLSD',
  'ALL MOVEMENT AREAS CLSD',
  'NO LDG OR TKOF PERMITTED',
  'EXETER AD NOT AVBL',
  'THE AERODROME IS NOT OPERATIONAL',
  'AD CLSD FOR HOLIDAY OBSERVANCE',
  'AD CLSD. FUEL AVBL WITH PPR',
])('"%s" closes the airport', (message) => expect(effects(icao(message))).toBe('airport closed'));

test.each([
  ['RFFS U/S', 'QFAAS'],
  ['ATIS EXETER AIRPORT U/S', 'QXXXX'],
  ['TKOF NOT PERMITTED FM TWY A', 'QFAXX'],
  ['AD WASH RACK CLSD', 'QFAXX'],
  ['AD PPR FOR FUEL', 'QFAXX'],
  ['LDG AND TKOF PERMITTED', 'QFAXX'],
  ['ALL FLIGHTS SUSPENDED WI AREA 5NM RADIUS OF EXETER', 'QRTCA'],
  ['PAPI: RWY 08 U/S', 'QXXXX'],
  ['RWY 08 RAPID EXIT TWY A3 CLSD', 'QMXLC'],
  ['LINK 5 CLSD', 'QMXLC'],
  ['CRANE OPR ONLY DURING AD CLOSED HOURS', 'QOBCE'],
])('"%s" closes neither', (message, code) => expect(effects(icao(message, { code }))).toBe(''));

test.each([
  ['AD CLSD. CLOSURE TIMES: DAILY 1800-2000', 'QXXXX', 'airport mayApply'],
  ['ALL FLIGHTS SUSPENDED WI AREA 5NM RADIUS OF EXETER', 'QXXXX', 'airport mayApply'],
  ['RWY LGT U/S. AD NOT AVBL AT NIGHT', 'QLRAS', 'airport mayApply'],
  ['TWY A CLSD AS WELL AS RWY 08/26', 'QXXXX', '08,26 unread'],
  ['RWY 08/26 CLSD, TAX CANCELLED', 'QXXXX', '08,26 mayApply'],
  ['RWY 08/26 OUT OF ACTION', 'QMRAU', '08,26 unread'],
])('"%s" may close something', (message, code, expected) =>
  expect(effects(icao(message, { code }))).toBe(expected)
);

test('a closure to other kinds of flying does not apply', () =>
  expect(effects(icao('AD NOT AVBL FOR AEROBATICS'))).toBe('airport doesNotApply'));

describe('limits on use', () => {
  test.each([
    ['AD NOT AVBL AS ALTN', 'airport doesNotApply'],
    ['AD NOT AVBL FOR DIVERSIONS', 'airport doesNotApply'],
    ['AD AP PPR', 'airport mayApply'],
    ['AD AP OFFICIAL BUSINESS ONLY', 'airport mayApply'],
    ['AD RESERVED FOR BASED ACFT', 'airport mayApply'],
    ['VFR FLT NOT ACCEPTED', 'airport mayApply'],
    ['AD AVBL FOR HEL ONLY', 'airport closed'],
    ['RWY 08/26 AVBL WITH 30MIN PN', '08,26 mayApply'],
    ['RWY 08/26 RESTRICTED TO ROTARY WING ACFT ONLY', '08,26 closed'],
    ['RWY 08/26 LIMITED TO 60000LB', '08,26 doesNotApply'],
    ['AD AP 24HR PPR FOR ACFT WINGSPAN MORE THAN 118FT 303-555-0100', 'airport doesNotApply'],
  ])('%s', (message, expected) => {
    const notam = domestic(message);
    expect([notam.type, effects(notam)]).toEqual(['RESTRICTION', expected]);
  });

  test('are told in their own words, and not as closures', () => {
    const notam = icao('AD RESERVED FOR BASED ACFT');
    const told = 'Airport reserved for based aircraft';
    expect([headline(notam, wording, NOW), closureText(notam.closures[0])]).toEqual([told, told]);
  });
});

test.each([
  '"!DEN 01/002 DEN AD AP CLSD 2701060000-2701080000"',
  '!DEN 01/002 DEN AD AP CLSD 2701060000Z-2701080000Z',
  '!DEN 01/002 DEN AD CLSD WEF 2701060000 TIL 2701080000',
  '!DEN 01/002 DEN AD AP CLSD 2701060000-2701080000\nIssue Date UTC: 01/05/2027 1000',
  'GG KZZZNAXX\n(A0101/27 NOTAMN\nA)KDEN B)2701060000 C)2701080000\nE)AD CLSD)\nNNNN',
  'A0101/27 NOTAMN\nA) KDEN B) 27/01/06 00:00 C) 27/01/08 00:00\nE) AD CLSD',
  'A0101/27 NOTAMN\nA) KDEN\nFROM: 06 JAN 2027 00:00 TO: 08 JAN 2027 00:00\nE) AD CLSD',
])('a copy reads as the original: %s', (text) => {
  const notam = decodeNotam(text, NOW);
  expect(effects(notam)).toBe('airport closed');
  expect([notam.effectiveFrom, notam.effectiveTo]).toEqual([at('01-06T00:00'), at('01-08T00:00')]);
});

test.each(['2701061100 TO 2701061500 2701071100-2701071500', '1100-1500 MON-FRI'])(
  'the schedule "%s" is read',
  (days) =>
    expect(activeSpans(icao('AD CLSD', { days }), { from: 0, to: at('01-09T00:00') })).toEqual([
      { from: at('01-06T11:00'), to: at('01-06T15:00') },
      { from: at('01-07T11:00'), to: at('01-07T15:00') },
    ])
);

test('hours listed as an exception are not taken for the hours of the closure', () => {
  const notam = domestic('RWY 08 CLSD EXC TAX AND DLY 1800-2300');
  expect([notam.schedule, effects(notam)]).toEqual([undefined, '08 mayApply']);
});

test.each([
  ['RWY 06 BAK-12 U/S', 'Runway 06 BAK-12 arresting cable out of service.'],
  ['RWY 06 ALSF-2 U/S', 'Runway 06 approach lights with sequenced flashers out of service.'],
  ['VISIBILITY CATS C/D 1 1/2.', 'Visibility categories C/D 1 1/2 sm.'],
  [
    'LOC BC. FAF TO MAP 4.7 NM',
    'Localizer back course. Final approach fix to missed approach point 4.7 nm.',
  ],
  ['TWY ALL LGT U/S', 'All taxiway lights out of service.'],
  ['VIS 1SM FOR ALL CATS', 'Visibility 1 sm for all aircraft categories.'],
  ['EGD125 ACTIVATED', 'Danger area EGD125 activated.'],
  ['KITE (5NM NEN 44M)', 'Kite (5 nm NEN of 44M).'],
  ['ACFT SHALL FLW PROC', 'Aircraft shall follow procedure.'],
  ['CENTRELINE LGT CANCELLED', 'Centerline light canceled.'],
  ['CLIMB TO 1300', 'Climb to 1,300 ft.'],
  ['RPA (REMOTELY PILOTED AIRCRAFT) FLT', 'Remotely piloted aircraft flight.'],
  ['CRANE (2026-ANM-12-NRA)', 'Crane (FAA study 2026-ANM-12-NRA).'],
  ['CENTERED (DEN 261031)', 'Centered (DEN radial 261 at 31 nm).'],
])('%s is put in plain words', (message, plain) => expect(plainText(icao(message))).toBe(plain));
