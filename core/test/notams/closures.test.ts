import { describe, expect, test } from 'vitest';
import { namesRunwayEnd } from '../../src/notams';
import { domestic, effects, icao } from './notices';

describe('U.S. notices', () => {
  test.each([
    ['AD AP CLSD', 'airport closed'],
    ['AD CLSD', 'airport closed'],
    ['AD AP ALL SFC CLSD', 'airport closed'],
    ['AD AP CLSD EXC AIRSHOW ACFT', 'airport closed'],
    ['AD AP CLSD EXC MEDEVAC AND MIL ACFT', 'airport closed'],
    ['AD AP CLSD TO FIXED WING', 'airport closed'],
    ['AD AP CLSD DLY 0400-1000', 'airport closed'],
    ['AD AP CLSD EXC PPR 303-555-0100', 'airport mayApply'],
    ['AD AP CLSD EXC MEDEVAC OR 1HR PPR', 'airport mayApply'],
    ['AD AP CLSD EXC BASED ACFT', 'airport mayApply'],
    ['AD AP CLSD TO TRANSIENT', 'airport mayApply'],
    ['AD AP CLSD EXC MON-FRI 1300-2100', 'airport mayApply'],
    ['AD AP TURF CLSD', 'airport mayApply'],
    ['AD AP UNSAFE', 'airport mayApply'],
    ['AD AP CLSD TO ACFT MORE THAN 12500LB', 'airport doesNotApply'],
    ['AD AP CLSD TO ACFT MORE THAN 4000LB', 'airport mayApply'],
    ['AD AP CLSD TO ACFT LESS THAN 12500LB', 'airport mayApply'],
    ['AD AP CLSD TO AIR CARRIER OPS', 'airport doesNotApply'],
    ['AD AP CLSD TO AIR CARRIER AND TRANSIENT', 'airport mayApply'],
    ['AD AP ALL RWY CLSD', 'all closed'],
    ['RWY ALL CLSD', 'all closed'],
    ['RWY 8/26 CLSD', '08,26 closed'],
    ['RWY 08/26 CLSD EXC TAX 30MIN PPR 121.9', '08,26 closed'],
    ['RWY 08/26 CLSD EXC XNG AND TAX', '08,26 closed'],
    ['RWY 08/26 CLSD EXC TAX BTN TWY A AND TWY B', '08,26 closed'],
    ['RWY 08/26 CLSD EXC TAX AND 30MIN PPR', '08,26 mayApply'],
    ['RWY 08/26 CLSD TO LDG AND TKOF', '08,26 closed'],
    ['RWY 08/26 CLSD TO LDG', '08,26 mayApply'],
    ['RWY 08/26 CLSD FOR SN REMOVAL', '08,26 closed'],
    ['RWY 08/26 CLSD LGTD AND BARRICADED', '08,26 closed'],
    ['RWY 08/26 CLSD WHEN WET', '08,26 mayApply'],
    ['RWY 08/26 CLSD WHEN TWR CLSD', '08,26 mayApply'],
    ['RWY 08/26 W 1000FT CLSD', '08,26 mayApply'],
    ['RWY 08/26 CLSD W OF TWY C', '08,26 mayApply'],
    [
      'RWY 08/26 CLSD TO ACFT WINGSPAN MORE THAN 118FT AND TAIL HGT MORE THAN 45FT',
      '08,26 doesNotApply',
    ],
    ['RWY 08/26 CLSD TO ACFT WINGSPAN MORE THAN 36FT', '08,26 mayApply'],
    ['RWY 08/26 CLSD EXC ACFT WINGSPAN LESS THAN 118FT', '08,26 doesNotApply'],
    ['RWY 08/26, 17L/35R CLSD', '08,26,17L,35R closed'],
    ['RWY 08/26 AND RWY 07/25 CLSD', '08,26 closed; 07,25 closed'],
    ['RWY 08/26 CLSD. RWY 07/25 CLSD TO TKOF', '08,26 closed; 07,25 mayApply'],
    ['RWY 08/26 DECOMMISSIONED', '08,26 closed'],
    ['RWY 08/26 NOW PERMANENTLY CLSD', '08,26 closed'],
    ['RWY 18W/36W CLSD', '18W,36W closed'],
    ['RWY N/S CLSD', 'runway mayApply'],
    ['TWY K BTN RWY 08/26 AND TWY B CLSD', ''],
    ['TWY K BTN TWY B AND RWY 08/26 CLSD', ''],
    ['TWY A1, A2 BTN RWY 08/26 AND TWY A CLSD', ''],
    ['TWY C NORTH OF RWY 08/26 CLSD', ''],
    ['TWY F CLSD TO ACFT EXITING RWY 08/26', ''],
    ['RWY 08 RUNUP PAD CLSD', ''],
    ['RWY 08 PAPI U/S', ''],
    ['NAV ILS RWY 08 U/S', ''],
    ['SVC PCL RWY 08/26 NOT AVBL', ''],
    ['AD AP WINDCONE FOR RWY 08 AND RWY 26 U/S', ''],
    ['NAV ILS RWY 08 AND RWY 26 U/S', ''],
    ['AD AP FUEL NOT AVBL', ''],
    ['AD AP FIXED BASE OPR CLSD', ''],
    ['AD AP HELIPAD H1 CLSD', ''],
    ['AD AP ALL TWY CLSD', ''],
    ['SVC TWR CLSD CLASS D SVC NOT AVBL', ''],
  ])('%s', (message, expected) => expect(effects(domestic(message))).toBe(expected));
});

describe('free text', () => {
  test.each([
    ['AERODROME CLOSED DUE TO SNOW', 'airport closed'],
    ['AD CLSD TO ALL TFC DUE TO DAMAGE TO THE RWY', 'airport closed'],
    ['DUE TO WIP, AD CLSD', 'airport closed'],
    ['EXETER AIRPORT IS TEMPORARILY CLOSED', 'airport closed'],
    ['AD AND TWR CLSD', 'airport closed'],
    ['AD NOT AVBL DUE FLOODING', 'airport closed'],
    ['AD CLSD. AVBL WITH 24HR PPR', 'airport mayApply'],
    ['AD CLSD FOR VFR FLT', 'airport mayApply'],
    ['AD CLSD AT NIGHT', 'airport mayApply'],
    ['AD CLSD FOR AN AIR DISPLAY 1400Z-1600Z', 'airport mayApply'],
    ['DUE TO APRON WORKS AD CLSD', 'airport closed'],
    ['DUE TO STAFF SHORTAGE AT TWR AD CLSD', 'airport closed'],
    ['ALL LDG AND TKOF PROHIBITED', 'airport closed'],
    ['LDG RWY 08 NOT PERMITTED', '08 mayApply'],
    ['RWY 08/26 (FUEL SPILL) CLSD', '08,26 mayApply'],
    ['RWY 08/26 CLSD, USE RWY 13/31', '08,26 closed'],
    ['RWY 08/26 CLSD FOR DEPARTURE... SEE AIP', '08,26 mayApply'],
    ['AD CLSD. NOTAM A0001/27 CANCELLED', 'airport closed'],
    ['AERODROME/TOWER HOURS: 06 JAN 1100Z-2200Z, 07 JAN CLOSED', 'airport mayApply'],
    ['SANDY POINT WILL BE CLOSED', 'unknown mayApply'],
    ['RWY08/26 CLSD DUE WIP', '08,26 closed'],
    ['RUNWAY 08-26 CLOSED', '08,26 closed'],
    ['RUNWAY 8 LEFT/26 RIGHT IS CLOSED', '08L,26R closed'],
    ['RWY 08/26 NOT AVBL', '08,26 closed'],
    ['RWY 08/26 NOT AVBL FOR LDG', '08,26 mayApply'],
    ['DUE WIP RWY 08/26 NOT AVBL', '08,26 closed'],
    ['RWY 08/26 CLSD DUE TO WIP ON HOLDING BAY A', '08,26 closed'],
    ['RWY 08/26 CLSD. AVBL FOR TAX WITH PPR', '08,26 closed'],
    ['RWY 08/26 CLSD FOR CODE E AND F ACFT', '08,26 doesNotApply'],
    ['FIRST 300M OF RWY 08 CLSD', '08 mayApply'],
    ['RWY 08/26 AVBL FOR TAX ONLY', '08,26 closed'],
    ['RWY 08/26 BLOCKED BY DISABLED ACFT', '08,26 mayApply'],
    ['RWY 08/26 CLSD EXC TAX DLY 0400-1000 CONST', '08,26 mayApply'],
    ['ALL FLT OPS SUSPENDED', 'airport closed'],
    ['SNOCLO', 'airport closed'],
    ['GRASS RWY 08/26 CLSD', '08,26 closed'],
    ['CLSD RWY 08/26', '08,26 closed'],
    ['CLOSURE OF RWY 08/26 FOR MAINT', '08,26 closed'],
    ['THE FLW ARE CLSD: TWY A, RWY 08/26', '08,26 closed'],
    ['TWY A AND RWY 08/26 CLSD', '08,26 closed'],
    ['TWY A CLSD\nRWY 08/26 CLSD', '08,26 closed'],
    ['TWY A CLSD BTN TWY B AND RWY 13, RWY 08/26 CLSD', '08,26 closed'],
    ['TWY A BTN TWY B AND TWY C AND RWY 08/26 CLSD', '08,26 closed'],
    ['TWY A CLSD BTN TWY B AND TWY C RWY 08/26 CLSD', '08,26 closed'],
    ['DUE TO WIP ON TWY A RWY 08/26 CLSD', '08,26 closed'],
    ['RWY 08/26 CLSD TWY A CLSD', '08,26 closed'],
    ['RWY 13/31 OPN, RWY 08/26 CLSD', '08,26 closed'],
    ['RWY 08/26 NOT AVBL, TWY A CLSD', '08,26 closed'],
    ['TWY A CLSD WHEN RWY 08 IN USE', ''],
    ['USE CTAF WHEN TWR CLSD', ''],
    ['RWY 08/26 NO LONGER CLSD', ''],
    ['CLOSED TRAFFIC NOT PERMITTED', ''],
    ['AD CONTROL TOWER CLOSED', ''],
    ['AD RESTAURANT CLSD', ''],
  ])('%s', (message, expected) => expect(effects(icao(message))).toBe(expected));

  test('a Q-code that says closed is believed when the text cannot be read', () => {
    expect(effects(icao('AERODROME FERME', { code: 'QFALC' }))).toBe('airport mayApply');
    expect(effects(icao('BANE 08/26 STENGT', { code: 'QMRLC' }))).toBe('unknown mayApply');
  });

  test('a cancellation that repeats the closure closes nothing', () => {
    const notam = icao('RWY 08/26 CLSD\nCANCELED', { heading: 'A0102/27 NOTAMC A0101/27' });
    expect(notam).toMatchObject({ type: 'OTHER', cancellation: true, closures: [] });
  });
});

test("a notice's runways compare with the directory's", () => {
  const [closure] = domestic('RWY 8L/26R CLSD').closures;
  const closes = ['08L', '8l', '26R', '08R', '08'].map((end) => namesRunwayEnd(closure, end));
  expect(closes).toEqual([true, true, true, false, false]);
  expect(namesRunwayEnd(domestic('RWY ALL CLSD').closures[0], '17')).toBe(true);
});

describe('runway conditions', () => {
  const worst = ({ runwayConditions }) =>
    runwayConditions.map(({ runwayEnds, worstCode }) => `${runwayEnds} ${worstCode}`);

  test.each([
    ['RWY 16R FICON 5/3/4 100 PCT 1/4IN DRY SN OBS AT 2701061130.', ['16R,34L 3']],
    ['RWY 36 FICON 5/5/5 100 PCT WET BA POOR OBS AT 2701061130.', ['36,18 1']],
    ['RWY 08/26 FICON ICE BA NIL', ['08,26 0']],
    ['RWY 08 FICON 2 / 2 / 5 100 PCT SLUSH', ['08,26 2']],
    ['RWY 08 FICON 1/2IN DRY SN', ['08,26 3']],
    ['RWY 08 FICON 100 PCT WET ICE', ['08,26 1']],
    ['RWY 08 FICON 5/5/5 30 PCT ICE', ['08,26 5']],
    ['RWY 08/26 SLIPPERY WET', ['08,26 3']],
    ['RWY 08 FICON 1/8IN DRY SN', ['08,26 undefined']],
    ['RWY 08 FICON 10 PCT 1IN DRY SN OVER COMPACTED SN', ['08,26 undefined']],
    ['RWY 08 FICON DRY PLOWED 50FT WID REMAINDER ICE', ['08,26 undefined']],
    ['RWY 08 PAPI COVERED WITH SNOW', []],
    ['TWY A BTN RWY 08 AND TWY B FICON ICE BA POOR', []],
  ])('%s', (message, expected) => expect(worst(domestic(message))).toEqual(expected));

  test('a Canadian report has one for each runway, and leaves the taxiways out', () => {
    const notam = icao('RSC 06 5/5/2 100 PCT WET. RSC 12 6/6/6 DRY. RMK: TWY A BA POOR.');
    expect(notam.type).toBe('RUNWAY');
    expect(worst(notam)).toEqual(['06,24 2', '12,30 6']);
  });

  test('a SNOWTAM line is read', () => {
    expect(worst(icao('EGTE 01061100 08 5/2/2 100/50/75 NR/06/06'))).toEqual(['08,26 2']);
  });
});
