import { expect, test } from 'vitest';
import { decodePasted } from '../../src/pasted';
import { decodeMetar, decodeTaf, describeTaf, summarizeConditions } from '../../src/reports';
import { BASE_UNITS } from '../../src/units';
import { metar, NOW, taf, verdictOf } from '../verdict/cases';

const wording = { units: BASE_UNITS };

test.each([
  ['BR-FZDZ', 'BR -FZDZ'],
  ['-RA-SN+BLSN', '-RA -SN +BLSN'],
  ['SHOWERS OF LIGHT RAIN', '-SHRA'],
  ['THUNDERSTORMS WITH HEAVY RAIN', '+TSRA'],
  ['LIGHT DRIZZLE MIST', '-DZ BR'],
  ['FOG PATCHES', 'BCFG'],
  ['SHOWERS IN VICINITY', 'VCSH'],
  ['NO SIG WX', 'NSW'],
])('%s reads as %s', (written, coded) => {
  const read = (weather) => decodeTaf(taf('', `27006KT 4SM ${weather} BKN030`), NOW);
  const summary = (weather) => summarizeConditions(read(weather).periods[0].stated, wording);
  expect(read(written).unread).toEqual([]);
  expect(summary(written)).toBe(summary(coded));
});

test("New Zealand's 2,000 ft wind and its changes leave the surface wind alone", () => {
  const text = taf('2000FT WIND 18030KT BECMG 1015/1017 18050KT QNH MNM 1004 MAX 1013');
  const forecast = decodeTaf(text, NOW);
  expect(forecast).toMatchObject({ unread: [], periods: [{ change: 'BASE' }] });
  expect(describeTaf(forecast, wording, NOW).map((line) => line.text)).toContainEqual(
    expect.stringMatching(/2,000 ft.*30 kt; becoming .*50 kt from 15:00Z/)
  );
  expect(verdictOf({ taf: text }).goNoGo).toBe('GO');
});

test('a change after the 2,000 ft wind that holds more than wind is for the surface', () => {
  const text = taf('2000FT WIND 18030KT BECMG 1015/1017 18030KT 2000 RA');
  expect(verdictOf({ taf: text }).goNoGo).toBe('NO_GO');
});

test.each(['INTER 1500/1630 3000 SHRA BKN009', 'FM1530 27008KT 3000 BKN009', 'PROB30 TEMPO 3000'])(
  'the trend %s counts after RMK',
  (trend) => {
    expect(verdictOf({ metar: metar(`27006KT 9999 NSC RMK ${trend}`) }).goNoGo).toBe('NO_GO');
  }
);

test("an Ogimet listing is read, with each stamp's own month and year", () => {
  const items = decodePasted(
    `##########################
# Query made at 03/10/2027 15:00:00 UTC
##########################
202703101453 METAR KTST 101453Z 27006KT 10SM CLR 12/03 A3002 RMK
      AO2=
202511101353 SPECI KTST 101353Z 27006KT 2SM BR OVC004 12/11 A3002=

# large TAF from KTST
202703101130 TAF KTST 101130Z 1012/1112 27006KT P6SM SCT250=`,
    NOW
  );
  expect(items).toMatchObject([
    { metar: { observedAt: Date.parse('2027-03-10T14:53Z'), unread: [] } },
    { metar: { observedAt: Date.parse('2025-11-10T13:53Z'), unread: [] } },
    { forecast: { station: 'KTST', unread: [] } },
  ]);
});

test('AUTO may stand before the station', () => {
  expect(decodeMetar(`AUTO ${metar('27006KT 10SM CLR')}`, NOW)).toMatchObject({
    station: 'KTST',
    automated: true,
  });
});

test("a period's summary names towering cumulus", () => {
  const { periods } = decodeTaf(taf('TEMPO 1015/1018 SCT035TCU'), NOW);
  expect(summarizeConditions(periods[1].stated, wording)).toBe(
    'No ceiling, towering cumulus at 3,500 ft'
  );
});
