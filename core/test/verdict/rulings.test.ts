import { describe, expect, test } from 'vitest';
import { HOUR } from '../../src/time';
import { categoryText } from '../../src/verdict';
import { HUB, metar, notam, NOW, STRIP, taf, tfr, verdictOf } from './cases';

const seen = (groups) => ({ metar: metar(groups) });
const forecast = (...parts) => ({ taf: taf(...parts) });
const notices = (...messages) => ({ notams: messages.map((message) => notam(message)) });
const atHub = (wind, ...messages) => ({
  airport: HUB,
  metar: metar(`${wind} 10SM CLR`),
  taf: taf('', `${wind} P6SM SKC`),
  ...notices(...messages),
});
const noRunways = (wind) => ({ airport: { ...STRIP, runways: [] }, ...seen(`${wind} 10SM CLR`) });
const LATER = '2703101630-2703102200';

const TABLE = {
  'minimums, observed': [
    ['fine weather', {}, 'GO'],
    ['a ceiling below', seen('27006KT 10SM BKN019'), 'NO_GO'],
    ['a ceiling at the limit', seen('27006KT 10SM BKN020'), 'CAUTION'],
    ['a ceiling exactly 20% above', seen('27006KT 10SM OVC024'), 'CAUTION'],
    ['a ceiling more than 20% above', seen('27006KT 10SM OVC025'), 'GO'],
    ['a low layer that is no ceiling', seen('27006KT 10SM SCT015'), 'GO'],
    ['the lowest ceiling, written second', seen('27006KT 10SM BKN070 BKN012'), 'NO_GO'],
    ['a vertical visibility', seen('27006KT 10SM VV008'), 'NO_GO'],
    ['metres, converted exactly', seen('27006KT 6400 FEW050'), 'NO_GO'],
    ['a wind at the limit', seen('27025KT 10SM CLR'), 'CAUTION'],
    ['a wind exactly 20% under', seen('27020KT 10SM CLR'), 'CAUTION'],
    ['a wind more than 20% under', seen('27019KT 10SM CLR'), 'GO'],
    ['a wind over', seen('27026KT 10SM CLR'), 'NO_GO'],
    ['metres a second, compared before rounding', seen('27013MPS 9999 FEW050'), 'NO_GO'],
    ['a gust over', seen('27015G31KT 10SM CLR'), 'NO_GO'],
    ['a gust close', seen('27015G24KT 10SM CLR'), 'CAUTION'],
  ],
  crosswind: [
    ['equal to the limit', seen('36015KT 10SM CLR'), 'CAUTION'],
    ['over by less than the rounding', seen('34016KT 10SM CLR'), 'NO_GO'],
    ['over in the gusts only', seen('36008G16KT 10SM CLR'), 'CAUTION'],
    ['close in the gusts only', seen('36005G15KT 10SM CLR'), 'GO'],
    ['variable', seen('VRB16KT 10SM CLR'), 'NO_GO'],
    ['over only as the wind swings', seen('28018KT 250V340 10SM CLR'), 'GO'],
    ['light and swinging', seen('28008KT 250V340 10SM CLR'), 'GO'],
    ['a runway into the wind', atHub('36018KT'), 'GO'],
    ['that runway closed', atHub('36018KT', 'RWY 18/36 CLSD'), 'NO_GO'],
    ['that runway with code 0', atHub('36018KT', 'RWY 18 FICON 0/0/0 100 PCT WET ICE'), 'NO_GO'],
    ['no runway data, strong wind', noRunways('27016KT'), 'INCOMPLETE'],
    ['no runway data, light wind', noRunways('27008KT'), 'GO'],
    ['no runway data, variable wind', noRunways('VRB16KT'), 'NO_GO'],
    ['no direction, strong wind', seen('///18KT 10SM CLR'), 'INCOMPLETE'],
    [
      'a water lane into the wind',
      {
        ...atHub('36018KT'),
        airport: {
          ...HUB,
          runways: [STRIP.runways[0], { ...HUB.runways[2], notForLandplanes: true }],
        },
      },
      'NO_GO',
    ],
    [
      'a forecast wind, once the runway for it has reopened',
      {
        airport: HUB,
        ...forecast('FM101700 36018KT P6SM SKC'),
        notams: [notam('RWY 18/36 CLSD', '2703100000-2703101700')],
      },
      'GO',
    ],
    [
      'the observed wind, when the runway for it is about to close',
      { ...atHub('36018KT'), taf: undefined, notams: [notam('RWY 18/36 CLSD', LATER)] },
      'CAUTION',
    ],
  ],
  'the window': [
    ['a period starting in its last minute', forecast('FM101759 27006KT 2SM BR OVC009'), 'NO_GO'],
    ['a period starting as it ends', forecast('FM101800 27006KT 2SM BR OVC009'), 'GO'],
    ['a TEMPO that has ended', forecast('TEMPO 1012/1015 1SM BR'), 'GO'],
    ['TEMPO', forecast('TEMPO 1017/1020 BKN012'), 'NO_GO'],
    ['INTER', forecast('INTER 1016/1019 3000 SHRA'), 'NO_GO'],
    ['PROB30 TEMPO', forecast('PROB30 TEMPO 1016/1019 36020KT'), 'NO_GO'],
    ['a worsening BECMG, from its start', forecast('BECMG 1017/1019 OVC010'), 'NO_GO'],
    [
      'an improving BECMG, to its end',
      forecast('BECMG 1014/1016 SKC', '27006KT P6SM OVC010'),
      'NO_GO',
    ],
    [
      'an improving BECMG that is over',
      forecast('BECMG 1013/1015 SKC', '27006KT P6SM OVC010'),
      'GO',
    ],
    ['a trend', seen('27006KT 9999 FEW040 BECMG 3000 BR'), 'NO_GO'],
    ['a harmless trend', seen('27006KT 9999 FEW040 TEMPO 27010KT'), 'GO'],
    ['a TAF that starts within the hour', forecast('', undefined, '1016/1116'), 'GO'],
    ['a TAF that ends with the window', forecast('', undefined, '1012/1018'), 'GO'],
  ],
  hazards: [
    ...['TS', '-TSRA', '+FC', 'FC', '-FZRA', 'FZDZ', '-FZRASN', 'VA'].flatMap((group) => [
      [`${group} observed`, seen(`27006KT 10SM ${group} BKN080`), 'NO_GO'],
      [`${group} forecast`, forecast(`TEMPO 1016/1018 ${group}`), 'CAUTION'],
    ]),
    ...['VCTS', 'SHGR', 'SQ', '-PL', '+RA', '+SHSN'].map((group) => [
      group,
      seen(`27006KT 10SM ${group} BKN080`),
      'CAUTION',
    ]),
    ...['-RA', 'VCSH', 'BCFG', 'HZ'].map((group) => [
      group,
      seen(`27006KT 10SM ${group} BKN080`),
      'GO',
    ]),
    ['a thunderstorm after the window', forecast('FM102000 27006KT P6SM TSRA BKN050CB'), 'GO'],
    ['a tornado in the remarks', seen('27006KT 10SM BKN080 RMK TORNADO B50 OHD MOV E'), 'NO_GO'],
    ['distant lightning', seen('27006KT 10SM BKN080 RMK AO2 LTG DSNT W'), 'CAUTION'],
    ['a thunderstorm that has ended', seen('27006KT 10SM BKN080 RMK AO2 TSB05E30'), 'GO'],
    ['forecast wind shear', forecast('WS020/24045KT'), 'CAUTION'],
  ],
  gaps: [
    ...['metar', 'taf', 'notam', 'tfr'].map((source) => [
      `${source} failed`,
      { failed: [source] },
      'INCOMPLETE',
    ]),
    ['TFRs failed, abroad', { airport: { ...STRIP, country: 'CA' }, failed: ['tfr'] }, 'GO'],
    ['no METAR', { metar: undefined }, 'INCOMPLETE'],
    ['a NIL METAR', { metar: 'KTST 101453Z NIL' }, 'INCOMPLETE'],
    ['text that is no METAR', { metar: 'service unavailable' }, 'INCOMPLETE'],
    [
      "another station's METAR",
      { metar: 'KXYZ 101453Z 27006KT 10SM CLR 12/03 A3002' },
      'INCOMPLETE',
    ],
    ['a METAR 90 minutes old', { metar: metar('27006KT 10SM CLR', '101330Z') }, 'GO'],
    ['a METAR 91 minutes old', { metar: metar('27006KT 10SM CLR', '101329Z') }, 'INCOMPLETE'],
    ['a stale breach', { metar: metar('27006KT 1SM TSRA OVC003', '101253Z') }, 'INCOMPLETE'],
    ['a METAR with no time', { metar: metar('27006KT 10SM CLR', '') }, 'INCOMPLETE'],
    ['a METAR from the future', { metar: metar('27006KT 10SM CLR', '101553Z') }, 'INCOMPLETE'],
    ['no wind', seen('10SM CLR'), 'INCOMPLETE'],
    ['no visibility', seen('27006KT CLR'), 'INCOMPLETE'],
    ['a ceiling with no height', seen('27006KT 10SM BKN///'), 'INCOMPLETE'],
    ['the same, with a low one known', seen('27006KT 10SM BKN/// OVC008'), 'NO_GO'],
    ['no TAF issued', { taf: undefined }, 'GO'],
    ['a NIL TAF', { taf: 'TAF KTST 101130Z NIL' }, 'INCOMPLETE'],
    ['a cancelled TAF', { taf: 'TAF AMD KTST 101330Z 1013/1112 CNL' }, 'INCOMPLETE'],
    ['text that is no TAF', { taf: 'service unavailable' }, 'INCOMPLETE'],
    ['a TAF that ends early', forecast('', undefined, '1012/1017'), 'INCOMPLETE'],
    ['a TAF that starts late', forecast('', undefined, '1019/1119'), 'INCOMPLETE'],
    ['a TAF with no sky', forecast('', '27006KT P6SM'), 'INCOMPLETE'],
    ['an unread layer in the window', forecast('TEMPO 1016/1018 BKN0#5'), 'INCOMPLETE'],
    ['an unread layer after it', forecast('TEMPO 1104/1108 BKN0#5'), 'CAUTION'],
    ['another unread group', seen('27006KT 10SM CLR QWERTY'), 'CAUTION'],
    ['an unread remark', seen('27006KT 10SM CLR RMK QWERTY'), 'GO'],
  ],
  closures: [
    ['the airport', notices('AD AP CLSD'), 'NO_GO'],
    ['the only runway', notices('RWY 09/27 CLSD'), 'NO_GO'],
    ['the only runway, but for crossing', notices('RWY 9/27 CLSD EXC XNG'), 'NO_GO'],
    [
      'every runway, one by one',
      atHub('27006KT', 'RWY 09L/27R CLSD', 'RWY 09R/27L CLSD', 'RWY 18/36 CLSD'),
      'NO_GO',
    ],
    [
      'every runway, with none listed',
      { ...noRunways('27006KT'), ...notices('RWY ALL CLSD') },
      'NO_GO',
    ],
    ['one of several runways', atHub('27006KT', 'RWY 09L/27R CLSD'), 'GO'],
    ['one direction of the only runway', notices('RWY 27 CLSD'), 'CAUTION'],
    ['part of the best runway', notices('RWY 09/27 W 1000FT CLSD'), 'CAUTION'],
    ['without permission', notices('RWY 09/27 CLSD EXC 1HR PPR'), 'CAUTION'],
    [
      'to visitors, on a runway that is not the best',
      atHub('27010KT', 'RWY 18/36 CLSD TO TRANSIENT'),
      'GO',
    ],
    ['to visitors, on the best runway', atHub('36010KT', 'RWY 18/36 CLSD TO TRANSIENT'), 'CAUTION'],
    [
      'to visitors, beside a free parallel',
      atHub('27010KT', 'RWY 09L/27R CLSD TO TRANSIENT'),
      'GO',
    ],
    ['to large aircraft', notices('RWY 09/27 CLSD TO ACFT WINGSPAN MORE THAN 118FT'), 'GO'],
    [
      'by snow, in the METAR',
      { metar: 'KTST 101453Z 27006KT 9999 FEW040 M02/M05 Q1012 R/SNOCLO' },
      'NO_GO',
    ],
    [
      'given in one text with another notice',
      { notams: [`${notam('AD AP CLSD')}\n${notam('TWY A CLSD', '2703010000-2703020000')}`] },
      'NO_GO',
    ],
    ['a taxiway', notices('TWY A CLSD'), 'GO'],
    ['a renumbered runway', notices('RWY 10/28 CLSD'), 'CAUTION'],
    [
      'a runway where none is listed',
      { ...noRunways('27006KT'), ...notices('RWY 09/27 CLSD') },
      'CAUTION',
    ],
    [
      'the only numbered runway, beside one with only a length',
      {
        airport: { ...STRIP, runways: [...STRIP.runways, { ident: '', ends: [] }] },
        ...notices('RWY 09/27 CLSD'),
      },
      'CAUTION',
    ],
    [
      'abroad, past its estimated end and not cancelled',
      {
        airport: { ...STRIP, faa: undefined, icao: 'EGXX', country: 'GB' },
        notams: ['A0008/27 NOTAMN\nA) EGXX B) 2703080000 C) 2703091200EST\nE) AD CLSD'],
      },
      'CAUTION',
    ],
    ['another airport', { notams: ['!XYZ 03/001 XYZ AD AP CLSD 2703100000-2703120000'] }, 'GO'],
    ['starting in the window', { notams: [notam('RWY 09/27 CLSD', LATER)] }, 'CAUTION'],
    ['starting after it', { notams: [notam('AD AP CLSD', '2703101800-2703102200')] }, 'GO'],
    ['expired', { notams: [notam('AD AP CLSD', '2703090000-2703101500')] }, 'GO'],
    ['daily, in its hours', notices('AD AP CLSD DLY 1400-2000'), 'NO_GO'],
    ['daily, out of its hours', notices('AD AP CLSD DLY 0200-1100'), 'GO'],
    [
      'with hours that cannot be read',
      {
        notams: [
          'A0007/27 NOTAMN\nA) KTST B) 2703100000 C) 2703120000\nD) WHEN THE TIDE IS IN\nE) AD CLSD',
        ],
      },
      'CAUTION',
    ],
    ['condition code 3', notices('RWY 27 FICON 5/3/5 50 PCT COMPACTED SN'), 'CAUTION'],
    ['condition code 5', notices('RWY 27 FICON 5/5/5 100 PCT WET'), 'GO'],
    ['condition code 0', notices('RWY 27 FICON 0/1/1 100 PCT WET ICE'), 'NO_GO'],
    [
      'condition code 2, off the best runway',
      atHub('27010KT', 'RWY 18 FICON 2/2/2 100 PCT SLUSH'),
      'GO',
    ],
  ],
  TFRs: [
    ['inside', { tfrs: [tfr()] }, 'NO_GO'],
    ['inside, given among the NOTAMs', { notams: [tfr()] }, 'NO_GO'],
    [
      'inside, with a floor below the field',
      { tfrs: [tfr({ heights: '1000FT MSL-8000FT MSL' })] },
      'NO_GO',
    ],
    ['overhead', { tfrs: [tfr({ heights: '5000FT MSL-8000FT MSL' })] }, 'CAUTION'],
    [
      'inside, given in one text with another',
      { tfrs: [`${tfr()}\n${tfr({ times: '2703010000-2703020000' }).replace('4321', '4322')}`] },
      'NO_GO',
    ],
    ['cancelled', { tfrs: [tfr(), '!FDC 7/4400 FDC CANCEL 7/4321 ZDV'] }, 'GO'],
    [
      'cancelled among the NOTAMs',
      { tfrs: [tfr()], notams: ['!FDC 7/4400 ZDV CANCEL FDC 7/4321'] },
      'GO',
    ],
    [
      'beside the cancellation of another',
      { tfrs: [tfr(), '!FDC 7/4400 FDC CANCEL 7/4320 ZDV'] },
      'NO_GO',
    ],
    ['4 nm away', { tfrs: [tfr({ northNm: 7 })] }, 'CAUTION'],
    ['6 nm away', { tfrs: [tfr({ northNm: 9 })] }, 'GO'],
    ['starting in the window', { tfrs: [tfr({ times: LATER })] }, 'CAUTION'],
    ['starting tomorrow', { tfrs: [tfr({ times: '2703111200-2703112000' })] }, 'GO'],
    ['expired', { tfrs: [tfr({ times: '2703090000-2703101400' })] }, 'GO'],
    ['for drones', { tfrs: [tfr({ who: 'UAS FLT OPS' }).replace('91.137(A)(2)', '99.7')] }, 'GO'],
    [
      'with an outline that cannot be read',
      { tfrs: [tfr().replace(/3NM RADIUS OF \w+/, 'THE FAIRGROUND')] },
      'INCOMPLETE',
    ],
    ['text that is no TFR', { tfrs: ['service unavailable'] }, 'INCOMPLETE'],
  ],
};

describe.each(Object.entries(TABLE))('%s', (_, rows) => {
  test.each(rows.map(([about, given, expected]) => [about, expected, given]))(
    '%s is %s',
    (_about, expected, given) => {
      const { goNoGo, summary } = verdictOf(given);
      expect(goNoGo, summary).toBe(expected);
    }
  );
});

describe('bounded values', () => {
  test.each(['P6SM SKC', '9999 NSC', 'CAVOK'])('%s never breaches or comes close', (groups) => {
    const given = { metar: metar(`27006KT ${groups}`), taf: taf('', `27006KT ${groups}`) };
    const minimums = { minVisibilitySm: 8, minCeilingFt: 6000 };
    expect(verdictOf(given, { minimums }).goNoGo).toBe('GO');
  });

  test('"less than" the limit is a breach', () => {
    const verdict = verdictOf(seen('27006KT M1/4SM FG CLR'), {
      minimums: { minVisibilitySm: 0.25 },
    });
    expect(verdict.summary).toBe('Visibility under 1/4 sm now, below your 1/4 sm minimum.');
  });

  test('no gust group is no gust, whatever the wind', () => {
    expect(verdictOf(seen('27015KT 10SM CLR'), { minimums: { maxGustKt: 0 } }).goNoGo).toBe('GO');
  });
});

test('a category from an old observation is worded as stale', () => {
  const categoryAt = (now) => categoryText(verdictOf({}, { now }).category);
  expect([categoryAt(NOW), categoryAt(NOW + 2 * HOUR)]).toEqual(['VFR', 'VFR (stale)']);
});
