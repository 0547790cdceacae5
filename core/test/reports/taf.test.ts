import { describe, expect, it } from 'vitest';
import {
  decodeTaf,
  describePeriod,
  describeTaf,
  hourlyCategories,
  periodCategory,
  possibleConditions,
} from '../../src/reports';
import { at, hours, NOW, taf, textAt, unreadTexts, WORDING } from './support';

const FINE = '18005KT P6SM SKC';

describe('header', () => {
  it.each([
    ['TAF AMD KDEN 061120Z 0612/0712', { amended: true, issuedAt: at(6, 11, 20) }],
    ['KNIP TAF COR 0612/0712', { station: 'KNIP', corrected: true, issuedAt: undefined }],
    ['TAF FMNM 061100Z 0612/0712', { station: 'FMNM', amended: false }],
    ['TAF: KDEN 061120 Z 0612 - 0712Z', { validity: { from: at(6, 12), to: at(7, 12) } }],
    ['KDEN 061120Z 0612/0624', { validity: { from: at(6, 12), to: at(7, 0) } }],
    ['TAF HKJK 052300Z 0524/0706', { validity: { from: at(6, 0), to: at(7, 6) } }],
  ])('%s', (header, expected) => {
    expect(decodeTaf(`${header} ${FINE}`, NOW)).toMatchObject({ ...expected, unread: [] });
  });

  it.each([
    ['2027-02-28T23:40Z', '282330Z 0100/0124', '2027-03-01T00:00Z'],
    ['2028-02-28T23:40Z', '282330Z 2900/2924', '2028-02-29T00:00Z'],
    ['2027-05-01T00:10Z', '010005Z 3024/0124', '2027-05-01T00:00Z'],
  ])('crosses the end of a month at %s', (now, times, from) =>
    expect(decodeTaf(`TAF KDEN ${times} ${FINE}`, Date.parse(now)).validity.from).toBe(
      Date.parse(from)
    )
  );

  it('crosses the end of a year', () => {
    const report = decodeTaf(`TAF KDEN 311720Z 3118/0124 ${FINE} FM010300 ${FINE}`, NOW);
    expect(report.periods).toMatchObject([
      { from: Date.parse('2026-12-31T18:00Z'), to: at(1, 3) },
      { from: at(1, 3), to: at(2, 0) },
    ]);
  });

  it.each([
    ['TAF KDEN 061120Z NIL', 'missing'],
    ['TAF KDEN NIL', 'missing'],
    ['TAF AMD KDEN 061120Z 0612/0712 CNL', 'cancelled'],
  ])('%s forecasts nothing', (text, flag) => {
    const report = decodeTaf(text, NOW);
    expect(report).toMatchObject({ [flag]: true, periods: [], unread: [], refusal: undefined });
    expect(hourlyCategories(report)).toEqual([]);
  });

  it('gives no periods when the validity is unreadable', () => {
    const report = decodeTaf(`TAF KDEN 061120Z 06#2/0712 ${FINE}`, NOW);
    expect(report).toMatchObject({ validity: undefined, periods: [] });
    expect(unreadTexts(report)).toEqual([`06#2/0712 ${FINE}`]);
  });
});

describe('change groups', () => {
  it.each([
    [`${FINE} FM061430 18005KT 2SM OVC008`, 'VFR VFR IFR IFR IFR IFR'],
    [`${FINE} TEMPO 0613/0615 OVC020`, 'VFR MVFR MVFR VFR VFR VFR'],
    [`${FINE} INTER 0616/0618 1/2SM`, 'VFR VFR VFR VFR LIFR LIFR'],
    [`${FINE} PROB30 TEMPO 0612/0613 2SM`, 'IFR VFR VFR VFR VFR VFR'],
    [`${FINE} BECMG 0614/0616 OVC008`, 'VFR VFR IFR IFR IFR IFR'],
    ['18005KT 2SM OVC008 BECMG 0612/0615 CAVOK', 'IFR IFR IFR VFR VFR VFR'],
    ['18005KT 0400 VV001 BECMG 0613/0614 9999', 'LIFR LIFR LIFR LIFR LIFR LIFR'],
    [`${FINE} PROB30 0612/0613 4SM 0615/0616 2SM`, 'MVFR VFR VFR IFR VFR VFR'],
    [`${FINE} FM061600 18005KT`, 'VFR VFR VFR VFR UNKNOWN UNKNOWN'],
  ])('%s', (groups, expected) => expect(hours(taf(groups)).join(' ')).toBe(expected));

  it('allows both the old and the new inside a BECMG window', () => {
    const report = taf('18005KT 3SM -RA OVC010 BECMG 0613/0615 27020KT NSW');
    const winds = (hour) =>
      possibleConditions(report, at(6, hour)).map(({ conditions }) => conditions.wind.speedKt);
    expect([12, 13, 14, 15].map(winds)).toEqual([[5], [5, 20], [5, 20], [20]]);
    expect(possibleConditions(report, at(6, 16))[0].conditions).toMatchObject({
      visibility: { sm: 3 },
      weather: [],
      sky: { ceilingFt: 1000 },
    });
  });

  it('lets a TEMPO inherit from each period that it lies over', () => {
    const report = taf(`${FINE} TEMPO 0613/0617 4SM FM061500 27020KT P6SM OVC008`);
    const tempo = possibleConditions(report, report.validity).filter(
      ({ period }) => period.change === 'TEMPO'
    );
    expect(tempo).toMatchObject([
      { from: at(6, 13), to: at(6, 15), conditions: { wind: { speedKt: 5 } } },
      { from: at(6, 15), to: at(6, 17), conditions: { wind: { speedKt: 20 } } },
    ]);
    expect(textAt(report, tempo[1].conditions.wind.span)).toBe('27020KT');
    expect(textAt(report, tempo[0].period.span)).toBe('TEMPO 0613/0617 4SM');
    expect(periodCategory(report, tempo[0].period).category).toBe('IFR');
  });

  it('starts afresh at FM', () => {
    const report = taf(`18005KT 3SM TSRA OVC010 WS015/27045KT FM061400 ${FINE}`);
    expect(report.periods[0].stated.windShear).toMatchObject([{ heightFt: 1500, speedKt: 45 }]);
    expect(possibleConditions(report, at(6, 14))).toMatchObject([
      { conditions: { weather: [], windShear: undefined } },
    ]);
  });

  it('counts the wind of a military note from its time', () => {
    const report = taf(`${FINE} WND 27035G50KT AFT 0614 FM061600 ${FINE}`);
    const winds = (hour) =>
      possibleConditions(report, at(6, hour)).map(({ conditions }) => conditions.wind.speedKt);
    expect([13, 14, 15, 16].map(winds)).toEqual([[5], [5, 35], [5, 35], [5]]);
    expect(describePeriod(report, report.periods[0], WORDING, NOW)[0].text).toBe(
      'From 180° at 5 kt'
    );
  });

  it('reads the periods that follow a remark', () => {
    const report = taf(`${FINE} RMK GUSTY FM061600 18005KT 1SM OVC008`);
    expect(hours(report).join(' ')).toBe('VFR VFR VFR VFR IFR IFR');
  });

  it.each(['', 'RMK '])('starts no period at %sFM before turbulence', (word) => {
    const report = taf(`${FINE} ${word}FM061400 MOD/SEV TURB BLW 5000FT TILL061700`);
    expect(report).toMatchObject({ periods: [{ change: 'BASE' }], unread: [] });
    expect(describeTaf(report, WORDING, NOW).pop().text).toBe(
      'Moderate to severe turbulence below 5,000 ft, from 14:00Z, until 17:00Z'
    );
  });

  it('reads no weather from closing notes or remarks', () => {
    const report = taf(
      '18005KT 9999 SKC 620304 520002 QNH2992INS WND 24012KT AFT 0615 TX08/0620Z TNM02/0712Z ' +
        'LAST NO AMDS AFT 0703 NEXT 0711 AMD 1130 RMK SN LATER. NXT FCST BY 061800Z'
    );
    expect(new Set(hours(report))).toEqual(new Set(['VFR']));
    expect(report.periods[0].stated).toMatchObject({ wind: { speedKt: 5 }, weather: [] });
    expect(report.unread).toMatchObject([{ text: 'SN LATER.', inRemarks: true }]);
  });
});

describe('faulty text', () => {
  it('does not stretch a layer over the hours of a change that is run into it', () => {
    const report = taf('18005KT P6SM BKN040TEMPO 0614/0616 3SM BR');
    expect(textAt(report, report.periods[0].stated.sky.span)).toBe('BKN040TEMPO');
  });

  it.each(['TEMPO0613/0615', 'TEMO 0613/0615', 'TEMPO 0613-0615', 'PROB 30 0613/0615'])(
    'repairs %s',
    (text) => {
      const report = taf(`${FINE} ${text} 2SM`);
      expect(hours(report).join(' ')).toBe('VFR IFR IFR VFR VFR VFR');
      expect(report.repaired).toMatchObject([{ text }]);
    }
  );

  it.each([
    'TEMPO 06#3/0615',
    'TEMPO 0503/0505',
    'BECMG 0513/0515',
    'BECMG 0615/0613',
    'FM06140',
    'PROB30',
    '27010KT',
  ])('gives the weather after %s to no period', (heading) => {
    const report = taf(`${FINE} ${heading} 2SM BR`);
    expect(report.periods).toMatchObject([{ stated: { visibility: { sm: 6 }, weather: [] } }]);
    expect(report.unread).toMatchObject([
      { text: `${heading} 2SM BR`, mayBe: 'change', during: report.validity },
    ]);
    expect(new Set(hours(report))).toEqual(new Set(['UNKNOWN']));
  });

  it('doubts only the hours that an unread change could worsen', () => {
    expect(hours(taf(`${FINE} TEMPO 0615/061 2SM`)).join(' ')).toBe(
      'VFR VFR VFR UNKNOWN UNKNOWN UNKNOWN'
    );
    expect(new Set(hours(taf(`${FINE} TEMPO 06#3/0615 27020KT`)))).toEqual(new Set(['VFR']));
  });

  it('does not inherit in place of a garbled element', () => {
    const report = taf(`${FINE} TEMPO 0613/0615 #SM`);
    expect(hours(report).join(' ')).toBe('VFR UNKNOWN UNKNOWN VFR VFR VFR');
    expect(report.unread).toMatchObject([
      { mayBe: 'visibility', during: { from: at(6, 13), to: at(6, 15) } },
    ]);
  });
});
