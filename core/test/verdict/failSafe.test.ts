import { describe, expect, test } from 'vitest';
import { decodeNotam, plainText } from '../../src/notams';
import { HUB, metar, notam, NOW, realAirport, STRIP, verdictOf } from './cases';

const coded = (code, message) =>
  `A0101/27 NOTAMN\nQ) KZKC/${code}/IV/NBO/A/000/999/\nA) KTST B) 2703100000 C) 2703130000\nE) ${message}`;

/** The gravest level that the notices give, or "silent". */
const levelOf = (notams, given = {}, options = {}) =>
  verdictOf({ notams: [notams].flat(), ...given }, options).reasons.find(
    ({ source }) => source === 'notam'
  )?.level ?? 'silent';
const textsOf = (given, options) => verdictOf(given, options).reasons.map(({ text }) => text);

const WORDINGS = {
  NO_GO: [
    'NO FLYING',
    'NO FIXED WING MOVEMENTS DUE TO FLOODING',
    'NO DEPARTURES OR ARRIVALS',
    'ALL FLYING SUSPENDED',
    'TAKE-OFF AND LANDING FORBIDDEN',
    'AIRFIELD OFF LIMITS',
    'RWY 09/27 TAXI ONLY',
    'RWY 09/27 AVBL AS TWY ONLY',
    'RWY 09/27 ONLY TO BE USED FOR TAXI',
    'RWY 09/27 MUST NOT BE USED',
    'DO NOT USE RWY 09/27',
    'HEL OPS ONLY',
    'AD RESERVED FOR MIL ACFT',
    'AD OPEN FOR EMERGENCY FLIGHTS ONLY',
    'RUNWAY CLOSED DUE ICE',
    'RWY-09/27 CSLD',
    'RWYS AND APRON CLSD',
    'AD CLSD (SOFT GROUND)',
    'AD CLSD, NO WINTER MAINTENANCE',
    'TWR NOT MANNED AD CLSD',
    'CTR DEACTIVATED, AD CLSD, ATS NOT AVBL',
    'AD CLSD TO AEROPLANES AND GLIDERS',
    'AD CLSD FOR CIV TFC EXC STATE FLT',
    'AD CLSD EXC FOR AIR RESCUE AND POLICE HEL',
    'AD CLSD. HEMS EXEMPTED',
    'AD CLSD. SAR AND HOSP FLT 30MIN PN',
    'RWY 09/27 CLSD DUE WIP EXC HOME BASED HEL',
    'RWY ALL FICON ICE BA NIL',
    'RWY 09 RWYCC 1/0/1',
    'RWY 09/27 BRAKING ACTION LESS THAN POOR',
    'R/W 09/27 CLSD',
    'CLOSURE OF RWY 09/27 DUE TO RUBBER REMOVAL',
    'AD OPR HR DLY 0600-2300. RWY 09/27 CLSD DUE SNOW',
  ],
  CAUTION: [
    'PPR 48 HRS',
    'PPR FOR ALL ARR',
    'STRICTLY PPR',
    'ALL VISITING ACFT REQUIRE PRIOR PERMISSION',
    'DUE TO STAFFING 2HR PN FOR LDG AND PARKING',
    'LANDINGS SUBJECT TO AD OPERATOR APPROVAL',
    'PERMISSION FROM THE OPERATOR IS REQUIRED BEFORE ARRIVAL',
    'AD AVBL O/R',
    'BASED ACFT ONLY',
    'NO VISITING ACFT',
    'NO LANDINGS',
    'TKOF RWY 09/27 NOT AVBL',
    'PRIVATE AND TRAINING FLIGHTS NOT ACCEPTED',
    'ONLY SCHEDULED AND APPROVED FLT ALLOWED',
    'AD CLSD. RESIDENT ACFT EXEMPTED',
    'AD CLSD. AVBL FOR GA ON REQUEST',
    'AD CLSD EXC MEDEVAC OR PPR FM POLICE',
    'RWY 09/27 OUT OF ACTION',
    'RWY 09/27 UNSUITABLE FOR USE',
    'RWY 09/27 NOT FIT FOR PURPOSE',
    'AD USE RESTRICTED',
    'AVOID RWY 09/27',
    '(U) RWY 09/27 UNSAFE',
    'AD OPR HR 1900-2300',
    'AERODROME HOURS OF SERVICE MON-FRI 0800-1600, SAT CLSD',
    'AD HR OF SER: WED CLSD, THU 0800-2000',
    'AD OPEN DLY 0600-1200',
    'RWY 09/27 COV BY SNOW',
    'RWY 09/27, TWY A AND APRON ICY',
    'ALL TWY AND RWY 09/27 COVERED WITH SLUSH',
    'ICE ON RWY',
    'ICE PATCHES ON RWY 27',
    'MOVEMENT AREA SNOW COVERED',
    'RWY 09/27 MUDDY',
    'RWY 09/27 SOFT AND WET',
    'RWY 09/27 WATERLOGGED',
    'BRAKING ACTION POOR',
    'RWY 09/27 INSPECTED. BRAKING ACTION MEDIUM',
    'RWY 27 FRICTION COEFFICIENT 0.22',
    'RWY 27 MU 21/25/30',
    'CRFI 09/27 -12C .24 OBS AT 2703101400',
    'RSC 09/27 100 PCT DRY. ADDN NON-GRF/TALPA INFO: CRFI 09/27 -3C .20 OBS AT 2703101400',
    'RWY 27 FICON 15 PCT ICE AND 15 PCT 1IN WET SN',
    'RWY 27 FICON 8IN SNOWDRIFTS',
    'AD AP ALL SFC FICON 2IN DRY SN',
    'RWY ALL FICON 2/2/2 100 PCT 1/2IN SLUSH',
    'RWY 09 RWYCC 5/5/1',
    'RSC 09 5/5/5 100 PCT WET. RSC 27 5/5/2 100 PCT SLUSH',
    'RWY 09/27 BRAKING ACTION GOOD/MEDIUM/POOR',
    'RWY 09/27 BA GOOD ON FIRST HALF, POOR ON SECOND HALF',
    'RWY 09/27 BRAKING ACTION UNRELIABLE',
    'AFTER HEAVY RAIN RWY 09/27 IS WATERLOGGED',
    'LIGHT ACFT ARE NOT PERMITTED TO LAND',
    'SINGLE ENGINE ACFT PROHIBITED',
    'DUE TO APRON CONGESTION GA FLT NOT ACCEPTED',
    'EMBARGO ON ALL FIXED WING MOVEMENTS',
    'LANDING PERMIT REQUIRED FOR PRIVATE ACFT',
    'DISABLED ACFT ON RWY 09/27',
    'RWY 09/27 USED AS PARKING AREA',
    'RWY 09/27 DAMAGED BY EARTHQUAKE, UNUSABLE',
    'VEHICLES PARKED ON RWY 09/27, LANDING IMPOSSIBLE',
    'AD DEACTIVATED',
    'ACFT WITH MTOW UNDER 2T MAY NOT USE THE AD',
    'APRON FULL. NO FURTHER ARRIVALS ACCEPTED',
    'CLOSURE OF RWY 09/27 EASTERN END',
    'AD OPR HR DLY 0600-2300 PPR',
    'RWY 09/27 RESURFACED WITH A NOVEL COMPOUND',
    'RWY 09/27 SUBSIDING. CTC TWR',
    'RWY 27 PAPI U/S. RWY 09/27 BUMPY',
  ],
  NOTE: [
    'RWY 27 THR DISPLACED 300FT',
    'UNPAVED RWY 09R/27L CLSD',
    'TOUCH AND GO LANDINGS PROHIBITED',
    'NO PRACTICE APCH',
    'VFR AND IFR TRAINING FLIGHTS NOT ALLOWED',
    'PPR FOR HELICOPTERS',
    'AD CLSD TO JET ACFT',
    'AD NOT AVBL AS ALTN',
    'AD CANNOT BE CHOSEN AS AN ALTERNATE',
    'AD CLSD TO IFR OPS',
    'AD CLSD AT NIGHT',
    'AD OPR HR 0600-2200',
    'AD OPR HR MON-FRI 0600-2200, SAT CLSD, SUN 0900-1200',
    'AD AP 100LL FUEL NOT AVBL',
    'NO AVGAS AVBL',
  ],
  silent: [
    'AD AP BIRD ACT INCREASED',
    'AD AP JET A FUEL NOT AVBL',
    'AD AP RDO ALTIMETER UNREL. AUTOLAND, HUD TO TOUCHDOWN, HEL OPS AND CAT A/B TKOF AND LDG NOT AUTHORIZED EXC FOR ACFT USING APPROVED METHODS',
    'RWY 27 PAPI U/S',
    'RWY 09/27 SAFETY AREA NOT STD 12IN STANDING WATER',
    'RWY 27 PAPI COVERED WITH SNOW',
    'RWY 27 FICON 5/5/5 100 PCT WET',
    'RWY 27 FICON 10 PCT ICE',
    'RSC 09/27 10 PCT ICE, 10 PCT ICE, 10 PCT ICE',
    'RWY 27 CRFI .55',
    'TWY A COVERED WITH ICE. BA POOR',
    'APRON PARKING PPR',
    'CUSTOMS 24HR PN',
    'PARACHUTING AT THE DZ. OTHER ACFT MUST AVOID THE DZ',
    'ENGINE RUN-UPS PROHIBITED',
    'HANDLING AVBL MON-FRI. OTHER TIMES PPR',
    'NAV ILS RWY 27 U/S',
    'RWY 09/27 REDL U/S',
  ],
};

describe.each(Object.entries(WORDINGS))('by its text alone, a notice is %s', (level, messages) => {
  test.each(messages)('%s', (message) => expect(levelOf(coded('QXXXX', message))).toBe(level));
});

test.each([
  ['QFALT', 'BEGRENSET BRUK', 'CAUTION'],
  ['QFAAP', 'CALL THE MANAGER FIRST', 'CAUTION'],
  ['QMRLC', 'BANE STENGT. TWR CLSD', 'CAUTION'],
  ['QFALT', 'SECONDARY POWER SUPPLY U/S', 'NOTE'],
  ['QMRLC', 'GLIDER STRIP 09/27 CLSD', 'NOTE'],
  ['QMXLT', 'ACFT OVER 2000KG PROHIBITED', 'silent'],
  ['QPDAU', 'DEPARTURES RWY 27 NOT AVBL', 'silent'],
  ['QSTAH', 'ATC NOT AVBL AD CLSD', 'NO_GO'],
  ['QOBCE', 'CRANE ERECTED ON FINAL. RWY 09/27 NOT AVBL', 'NO_GO'],
  ['QSTAH', 'TWR NOT MANNED. PPR FOR ALL FLT', 'CAUTION'],
])('under %s, "%s" is %s', (code, message, level) =>
  expect(levelOf(coded(code, message))).toBe(level)
);

describe('which runway is meant', () => {
  const surfaced = (surface) => ({ ...STRIP, runways: [{ ...STRIP.runways[0], surface }] });

  test.each([
    ['Grass', 'NO_GO'],
    ['Asphalt', 'NOTE'],
    [undefined, 'CAUTION'],
  ])('a closed grass runway, where the listed one is %s, is %s', (surface, level) =>
    expect(levelOf(notam('GRASS RWY 09/27 CLSD'), { airport: surfaced(surface) })).toBe(level)
  );

  test('a runway with no number may be any of several', () =>
    expect(levelOf(notam('RWY CLSD'), { airport: HUB })).toBe('CAUTION'));

  test('"the runway" closes a field whose runways are not listed', () =>
    expect(levelOf(notam('RWY CLSD'), { airport: { ...STRIP, runways: [] } })).toBe('NO_GO'));

  test.each([
    [{ lengthFt: 4000 }, 'NOTE'],
    [{ lengthFt: 2000 }, 'CAUTION'],
    [{ surface: 'Grass' }, 'CAUTION'],
  ])('ice beside a dry parallel runway with %j is %s', (parallel, level) => {
    const airport = { ...HUB, runways: [HUB.runways[0], { ...HUB.runways[1], ...parallel }] };
    const notams = [notam('RWY 09L FICON ICE'), notam('RWY 09R FICON DRY')];
    expect(levelOf(notams, { airport })).toBe(level);
  });

  test('a runway with no report is not known to be better than the icy one beside it', () =>
    expect(levelOf(notam('RWY 09L FICON ICE'), { airport: HUB })).toBe('CAUTION'));

  test('a glider strip does not keep an airport open', () => {
    const notams = ['!BDU 03/001 BDU RWY 08/26 CLSD'];
    expect(levelOf(notams, { airport: realAirport('KBDU') })).toBe('NO_GO');
  });
});

describe('the times of closures', () => {
  const closed = (what, ...periods) => periods.map((times) => notam(`${what} CLSD`, times));

  test.each([
    ['overlap', '2703100000-2703101600', '2703100000-2703101900'],
    ['follow one another', '2703100000-2703101559', '2703101600-2703101900'],
  ])('two that %s end with the later', (_, ...periods) => {
    expect(textsOf({ notams: closed('AD AP', ...periods) })[0]).toBe(
      'The airport is closed until 13:00 local (19:00Z).'
    );
    expect(textsOf({ airport: HUB, notams: closed('RWY 18/36', ...periods) })).toContain(
      'Runway 18/36 is closed until 13:00 local (19:00Z).'
    );
  });

  test('a second runway that closes in the window is told too', () => {
    const notams = [notam('RWY 09L/27R CLSD'), ...closed('RWY 09R/27L', '2703101700-2703110000')];
    expect(textsOf({ airport: HUB, notams })).toContain(
      'Runway 09R/27L is closed from 11:00 local (17:00Z).'
    );
  });

  test.each([
    [
      'FROM 01/03/2027 TIL 09/03/2027 DLY 0600-0900 FROM 10/03/2027 TIL 31/03/2027 DLY 0600-2200',
      'GO',
    ],
    [
      'FROM 01/03/2027 TIL 10/03/2027 DLY 0600-0900 FROM 11/03/2027 TIL 31/03/2027 DLY 0600-2200',
      'CAUTION',
    ],
    ['01 MAR - 11 MAR MON-FRI 0600-2200. 12 MAR - 31 MAR DAILY 0600-0900', 'GO'],
    ['FROM 01/03 TIL 31/03 DLY 0600-2200 NOTES: THU 11/03 0600-0900', 'GO'],
    ['FROM 01/03 TIL 31/03 DLY 0600-2200 NOTES: WED 10/03 0600-0900', 'CAUTION'],
    ['FROM 01/03 TIL 31/03 DLY 0600-2200 NOTES: 11/03 0600-0900 10/03 CLSD', 'CAUTION'],
    ['DLY 0600-2200, WED CLSD', 'CAUTION'],
    ['DLY 0600-2200, THU CLSD', 'GO'],
    ['DLY 0600-2200. TRAFFIC BTN 2200-2300 PPR', 'GO'],
    ['DLY 0600-2200. 10 MAR CLSD', 'CAUTION'],
    ['DLY 0600-2200. OUTSIDE THESE HR PPR', 'GO'],
  ])('opening hours %s are %s', (hours, goNoGo) =>
    expect(verdictOf({ notams: [coded('QFAAH', `AD OPR HR ${hours}`)] }).goNoGo).toBe(goNoGo)
  );

  test('opening hours do not bind within them, whatever else the notice closes', () =>
    expect(
      levelOf(coded('QFAAH', 'AD OPR HR DLY 0600-2200. RWY 09R/27L CLSD'), { airport: HUB })
    ).toBe('NOTE'));

  test.each([
    ['RWY 05/23 CLSD', 1, 'NO_GO'],
    ['RWY 05/23 CLSD', 2, 'CAUTION'],
    ['RWY 05L/23R CLSD', 1, 'CAUTION'],
    ['GRASS RWY 05/23 CLSD', 1, 'CAUTION'],
  ])('%s among %i runways with no numbers is %s', (message, count, level) => {
    const runways = Array(count).fill({ ident: '', ends: [], surface: 'Asphalt' });
    expect(levelOf(notam(message), { airport: { ...STRIP, runways } })).toBe(level);
  });

  test('opening hours are put in plain words', () =>
    expect(plainText(decodeNotam('AD OPR HR AS FLW: DLY 0800-1600 LOCAL', NOW))).toMatch(
      /^Airport operating hours as follows/
    ));

  test('opening hours that end in the window say when', () =>
    expect(textsOf({ notams: [coded('QFAAH', 'AD OPR HR 0800-1600')] })[0]).toBe(
      "Outside the airport's published hours from 10:00 local (16:00Z). Open 08:00–16:00Z."
    ));
});

test.each([
  [{ notams: [notam('AD AP CLSD')] }, { closed: true, best: false }],
  [{ metar: metar('27006KT 10SM CLR RMK SNOCLO') }, { closed: true, best: false }],
  [
    { notams: [notam('AD AP CLSD TO TRANSIENT')] },
    { closed: false, limitedBy: [{ type: 'CLOSURE' }] },
  ],
])("the airport's closure is each runway's too: %j", (given, state) => {
  expect(verdictOf(given).runways.runways).toMatchObject([state]);
});

describe('at night', () => {
  const night = { at: Date.parse('2027-03-11T03:00Z') };

  test.each([
    ['RWY 09/27 REDL U/S', 'CAUTION'],
    ['RWY 09/27 MIRL OTS', 'CAUTION'],
    ['RWY 09/27 EDGE LGT U/S', 'CAUTION'],
    ['AD AP LGT ALL U/S', 'CAUTION'],
    ['RUNWAY AND TWY LIGHTS UNSERVICEABLE', 'CAUTION'],
    ['SVC PCL ALL U/S', 'CAUTION'],
    ['AD CLSD AT NIGHT', 'CAUTION'],
    ['NIGHT OPS PROHIBITED', 'CAUTION'],
    ['AD AVBL DAY ONLY', 'CAUTION'],
    ['RWY 09/27 RCLL U/S', 'silent'],
    ['RWY 27 RWY END ID LGT U/S', 'silent'],
    ['RWY 09/27 REDL U/S EXC LOW INTST ON CONS', 'silent'],
    ['SVC PCL RWY 27 VASI U/S', 'silent'],
    ['TWY A EDGE LGT U/S', 'silent'],
    ['AD AP WDI LGT U/S', 'silent'],
  ])('%s is %s', (message, level) => expect(levelOf(notam(message), {}, night)).toBe(level));

  test('a lit parallel runway will do', () =>
    expect(levelOf(notam('RWY 09L/27R REDL U/S'), { airport: HUB }, night)).toBe('silent'));
});

test.each([
  ['NAV ILS RWY 27 U/S', 'NOTE'],
  ['IAP TEST FIELD, KS. RNAV (GPS) RWY 27, AMDT 2... PROCEDURE NA.', 'NOTE'],
  ['AD AP CLSD TO IFR OPS', 'CAUTION'],
])('in IFR weather or under instrument minimums, %s is %s', (message, level) => {
  expect(levelOf(notam(message), { metar: metar('27006KT 10SM OVC008') })).toBe(level);
  expect(levelOf(notam(message), {}, { minimums: { instrument: true } })).toBe(level);
});

test('many notices to read share a line', () => {
  const notams = [1, 2, 3, 4, 5].map((n) => notam(`RWY 27 THR DISPLACED ${n}00FT`));
  const { goNoGo, reasons } = verdictOf({ notams });
  expect([goNoGo, reasons.length]).toEqual(['GO', 3]);
  expect(reasons[2].text).toBe('3 more notices about the airport or its runways to read.');
});

describe('a SNOWTAM', () => {
  const snowtam = (time, items, place = 'KTST') =>
    `SWKT0012 ${place} ${time}\n(SNOWTAM 0012\n${items.includes(')') ? `A) ${place}\nB) ${time} C)` : `${place}\n${time}`} 09 ${items})`;
  const SLUSH = '2/2/3 100/100/50 06/06/NR SLUSH/SLUSH/WET SNOW';

  test.each([
    [SLUSH, 'CAUTION'],
    ['0/1/1 100/100/100 NR/NR/NR WET ICE/ICE/ICE', 'NO_GO'],
    ['5/5/5 100/100/100 NR/NR/NR WET/WET/WET\nTWY A POOR. APRON ICE.', 'silent'],
    ['D) 3/3/3 E) 100/100/100 F) 10/10/10 G) DRY SNOW/DRY SNOW/DRY SNOW', 'CAUTION'],
    ['D) 6/6/6 E) NR/NR/NR F) NR/NR/NR G) DRY/DRY/DRY', 'silent'],
    ['F) 48/48/48 G) 02/02/02 H) 3/3/2', 'CAUTION'],
    ['F) 2/2/2 G) XX/XX/XX H) 22/25/31', 'CAUTION'],
    ['F) 1/1/1 G) XX/XX/XX H) 5/5/5', 'silent'],
    ['5/5/1 100/100/100 NR/NR/NR WET/WET/ICE 35', 'CAUTION'],
    ['1/0/1 100/100/100 NR/NR/NR ICE/WET ICE/ICE', 'NO_GO'],
    ['F) NIL/NIL/NIL G) XX/XX/XX H) 5/5/5', 'silent'],
  ])('%s is %s', (items, level) => expect(levelOf(snowtam('03101400', items))).toBe(level));

  test('lasts 8 hours, at its own airport, until the next one', () => {
    const dry = snowtam('03101430', '6/6/6 NR/NR/NR NR/NR/NR DRY/DRY/DRY').replace(/0012/g, '0013');
    expect(levelOf(snowtam('03100701', SLUSH))).toBe('CAUTION');
    expect(levelOf(snowtam('03100659', SLUSH))).toBe('silent');
    expect(levelOf(snowtam('03101400', SLUSH, 'KAAA'))).toBe('silent');
    expect(levelOf(`${dry}\n\n${snowtam('03101400', SLUSH)}`)).toBe('silent');
  });

  test('is put in plain words', () =>
    expect(plainText(decodeNotam(snowtam('03101400', SLUSH), NOW))).toMatch(
      /^Runway 09 .*2\/2\/3.* 6 mm slush.* wet snow \(depth not reported\)\.$/
    ));
});

test.each([
  ['R27/790295', 'CAUTION'],
  ['R09/490592', 'CAUTION'],
  ['R88/290028', 'CAUTION'],
  ['09691093', 'CAUTION'],
  ['R27///99//', 'NO_GO'],
  ['R27/290055', 'GO'],
  ['R27/710160', 'GO'],
  ['R88/CLRD70', 'GO'],
  ['BLACKWHT', 'CAUTION'],
  ['RMK BLACK', 'CAUTION'],
  ['RMK BLACK SMOKE DSNT W', 'GO'],
  ['BLU TEMPO YLO1', 'CAUTION'],
  ['BLU+GRN', 'CAUTION'],
  ['RMK BLU BECMG AMB', 'CAUTION'],
  ['BLU BLU', 'GO'],
  ['WHT BECMG BLU', 'GO'],
])('a METAR that ends in %s is %s', (groups, expected) => {
  const report = `KTST 101453Z 27006KT 9999 FEW040 01/M05 Q1015 ${groups}`;
  expect(verdictOf({ metar: report }).goNoGo).toBe(expected);
});
