import { describe, expect, it } from 'vitest';
import {
  decodeMetar,
  densityAltitudeFt,
  flightCategory,
  MAX_REPORT_CHARS,
  possibleConditions,
  relativeHumidity,
  temperatureSpreadC,
} from '../../src/reports';
import { abroad, at, metar, NOW, textAt, unreadTexts } from './support';

describe('header', () => {
  it('reads the kind, station, time and flags', () => {
    expect(decodeMetar('SPECI COR EGLL 061120Z AUTO 27008KT CAVOK', NOW)).toMatchObject({
      station: 'EGLL',
      observedAt: at(6, 11, 20),
      special: true,
      corrected: true,
      automated: true,
      unread: [],
    });
  });

  it.each([
    ['312353Z', '2027-01-06T12:00Z', '2026-12-31T23:53Z'],
    ['301200Z', '2027-03-01T06:00Z', '2027-01-30T12:00Z'],
    ['010005Z', '2027-02-28T23:58Z', '2027-03-01T00:05Z'],
    ['071800Z', '2027-01-06T12:00Z', '2026-12-07T18:00Z'],
  ])('places %s, read at %s', (time, now, expected) => {
    const { observedAt } = decodeMetar(`KDEN ${time} 18005KT 10SM CLR`, Date.parse(now));
    expect(observedAt).toBe(Date.parse(expected));
  });

  it('knows that NIL is no observation', () => {
    expect(metar('NIL')).toMatchObject({ missing: true, conditions: { weather: undefined } });
  });

  it('refuses text that is too long, or no report', () => {
    expect(metar('RA '.repeat(MAX_REPORT_CHARS)).refusal?.reason).toBe('tooLong');
    expect(decodeMetar('what is the weather in 2000', NOW).refusal?.reason).toBe('notAReport');
    expect(decodeMetar('', NOW).refusal?.reason).toBe('notAReport');
  });
});

describe('groups', () => {
  it.each([
    ['00000KT', { directionDeg: 0, speedKt: 0, gustKt: undefined }],
    ['27015G25KT 240V300', { directionDeg: 270, speedKt: 15, gustKt: 25, variesDeg: [240, 300] }],
    ['VRB03KT', { directionDeg: 'VRB', speedKt: 3 }],
    ['18010MPS', { speedKt: expect.closeTo(19.44) }],
    ['18037KMH', { speedKt: expect.closeTo(19.98) }],
    ['090105G130KT', { speedKt: 105, gustKt: 130 }],
    ['240P99KT', { speedKt: 99, bound: 'more' }],
    ['///05KT', { directionDeg: undefined, speedKt: 5 }],
  ])('wind %s', (group, wind) => {
    const report = metar(`${group} 10SM`);
    expect(report.conditions.wind).toMatchObject(wind);
    expect(textAt(report, report.conditions.wind.span)).toBe(group);
  });

  it.each([
    ['10SM', 10, undefined],
    ['1 3/4SM', 1.75, undefined],
    ['1/16SM', 0.0625, undefined],
    ['M1/4SM', 0.25, 'less'],
    ['P6SM', 6, 'more'],
    ['9999', 6.214, 'more'],
    ['9999NDV', 6.214, 'more'],
    ['CAVOK', 6.214, 'more'],
    ['4800', 2.983, undefined],
    ['3000NW', 1.864, undefined],
    ['0000', 0.031, 'less'],
    ['25KM', 15.534, undefined],
    ['7000/4000', 2.485, undefined],
  ])('visibility %s', (group, sm, bound) => {
    const report = abroad(`18005KT ${group}`);
    expect(report.conditions.visibility).toMatchObject({ sm: expect.closeTo(sm), bound });
    expect(textAt(report, report.conditions.visibility.span)).toBe(group);
  });

  it('keeps the lowest visibility beside the prevailing one', () => {
    const { conditions, minimumVisibility } = metar('18005KT 9999 1500N');
    expect(conditions.visibility.metres).toBe(10_000);
    expect(minimumVisibility).toMatchObject({ metres: 1500, toward: 'N' });
  });

  it.each([
    ['CLR', 'none', undefined],
    ['FEW010 SCT///', 'none', undefined],
    ['OVC000', 'known', 0],
    ['BKN070 BKN012', 'known', 1200],
    ['VV004', 'known', 400],
    ['BKN020/// OVC///', 'known', 2000],
    ['SCT020 ///CB', 'none', undefined],
    ['BKN///', 'unknown', undefined],
    ['//////', 'unknown', undefined],
    ['///008 OVC040', 'unknown', 4000],
    ['SKY OBS', 'unknown', undefined],
    ['BKN0#8 OVC040', 'unknown', 4000],
  ])('sky %s', (groups, ceiling, ceilingFt) => {
    expect(metar(`18005KT 10SM ${groups}`).conditions.sky).toMatchObject({ ceiling, ceilingFt });
  });

  it('structures weather, and splits a storm nearby from rain at the field', () => {
    expect(metar('3SM +FZRAPL -VCTSRA RESN').conditions.weather).toMatchObject([
      { intensity: 'heavy', vicinity: false, codes: ['FZ', 'RA', 'PL'] },
      { intensity: undefined, vicinity: true, codes: ['TS'] },
      { intensity: 'light', vicinity: false, codes: ['RA'] },
    ]);
  });

  it('leaves what was not measured unknown, never calm, clear or zero', () => {
    const report = metar('AUTO /////KT //// // ///// Q////');
    expect(report.conditions).toEqual({});
    expect([report.temperatureC, report.altimeterInHg]).toEqual([undefined, undefined]);
    expect(report.unread).toEqual([]);
  });

  it.each([
    ['M05/M10 A2992', -5, -10, 29.92],
    ['M00/ Q1013', 0, undefined, expect.closeTo(29.91)],
    ['12/M A3009', 12, undefined, 30.09],
    ['02/M06 A3008 RMK T00221056', 2.2, -5.6, 30.08],
    ['02/M06 A3008 RMK T02221056', 2, -5.6, 30.08],
  ])('air %s', (groups, ...expected) => {
    const { temperatureC, dewpointC, altimeterInHg } = metar(`10SM CLR ${groups}`);
    expect([temperatureC?.value, dewpointC?.value, altimeterInHg?.value]).toEqual(expected);
  });

  it('tells visual range from runway state, and reads runway wind shear', () => {
    const report = metar('0300 R24/M0050V0550U R06L/2400FT FG R10L/000065 WS R30 WS ALL RWY');
    expect(report.runwayVisualRanges).toMatchObject([
      { runway: '24', unit: 'm', value: 50, bound: 'less', upTo: 550, tendency: 'U' },
      { runway: '06L', unit: 'ft', value: 2400 },
    ]);
    expect(report.conditions.windShear).toMatchObject([{ runway: '30' }, { runway: 'ALL' }]);
    expect(report.unread).toEqual([]);
  });
});

describe('category', () => {
  it.each([
    ['10SM OVC031', 'VFR'],
    ['10SM OVC030', 'MVFR'],
    ['5SM CLR', 'MVFR'],
    ['3SM OVC010', 'MVFR'],
    ['8000 NSC', 'MVFR'],
    ['4800 NSC', 'IFR'],
    ['1SM OVC005', 'IFR'],
    ['M1SM CLR', 'LIFR'],
    ['1600 NSC', 'LIFR'],
    ['OVC004', 'LIFR'],
    ['1/2SM', 'LIFR'],
    ['10SM', 'UNKNOWN'],
    ['2SM', 'UNKNOWN', 'IFR'],
    ['10SM BKN/// OVC020', 'UNKNOWN', 'MVFR'],
  ])('%s is %s', (groups, category, noBetterThan = undefined) => {
    expect(flightCategory(abroad(groups).conditions)).toEqual({ category, noBetterThan });
  });
});

describe('trends', () => {
  const observed = '27008KT 9999 FEW030 08/05 Q1015';

  it('are two-hour periods that inherit from the observation and leave it alone', () => {
    const report = metar(`${observed} TEMPO BKN008`);
    expect(report.conditions.sky.ceiling).toBe('none');
    expect(possibleConditions(report, NOW)).toMatchObject([
      {
        from: at(6, 11, 53),
        to: at(6, 13, 53),
        conditions: { wind: { speedKt: 8 }, sky: { ceilingFt: 800 } },
      },
    ]);
  });

  it.each([
    ['TEMPO FM1230 TL1330 3000', { change: 'TEMPO', from: at(6, 12, 30), to: at(6, 13, 30) }],
    ['BECMG AT1300 3000', { change: 'BECMG', from: at(6, 13), settledAt: at(6, 13) }],
    ['INTER 1200/1400 3000', { change: 'INTER', from: at(6, 12), to: at(6, 14) }],
    ['FM1300 3000', { change: 'BECMG', from: at(6, 13) }],
    ['BLU 25012KT 3000', { change: 'BECMG', stated: { wind: { speedKt: 12 } } }],
    ['RMK BLU TEMPO 3000', { change: 'TEMPO' }],
  ])('%s', (groups, trend) => {
    const report = metar(`${observed} ${groups}`);
    expect(report.trends).toMatchObject([trend]);
    expect(report.trends[0].stated.visibility.metres).toBe(3000);
    expect(report.conditions.visibility.metres).toBe(10_000);
    expect(report.unread).toEqual([]);
  });
});

describe('remarks that bear on a decision', () => {
  const remarks = (text) => metar(`18005KT 10SM BKN040 20/10 A3001 RMK AO2 ${text}`);

  it.each([
    ['LTG DSNT NE-SE', 'lightning', 'distant'],
    ['FRQ LTGICCG OHD', 'lightning', 'atField'],
    ['OCNL LTGIC N AND DSNT W', 'lightning', 'nearby'],
    ['TS SE MOV NE', 'thunderstorm', 'nearby'],
    ['TS 15NW MOV E', 'thunderstorm', 'distant'],
    ['TSE20B45', 'thunderstorm', 'nearby'],
    ['TORNADO B13 6 NE', 'funnelCloud', 'nearby'],
    ['FUNNEL CLOUD', 'funnelCloud', 'atField'],
    ['GR 1 3/4', 'hail', 'atField'],
  ])('%s', (text, kind, place) => {
    const report = remarks(text);
    expect(report.remarkHazards).toMatchObject([{ kind, place }]);
    expect(textAt(report, report.remarkHazards[0].span)).toBe(text);
  });

  it.each(['TSB05E30', 'TS DSIPTD', 'FUNNEL CLOUD E25', 'TSNO', 'NO TS', 'LTG DATA MISG'])(
    '%s is no hazard',
    (text) => expect(remarks(text).remarkHazards).toEqual([])
  );

  it('keeps the lowest visibility and ceiling, and the peak wind', () => {
    expect(remarks('PK WND 28045/15 TWR VIS 1 1/2 VIS 3/4V2 CIG 007V012')).toMatchObject({
      peakWind: { directionDeg: 280, speedKt: 45 },
      remarkVisibility: { sm: 0.75 },
      remarkCeilingFt: { value: 700 },
      conditions: { visibility: { sm: 10 } },
    });
  });
});

describe('faulty text', () => {
  it.each([
    ['31022KY', '31022KT'],
    ['BKN 008', 'BKN008'],
    ['OVCO1O', 'OVC010'],
    ['11/2SM', '1 1/2SM'],
    ['3000HZ', '3000 HZ'],
    ['RA/DZ', 'RA DZ'],
    ['30/26Q1007', '30/26 Q1007'],
  ])('repairs %s and says so', (text, readAs) => {
    const report = metar(text);
    expect(report.repaired).toMatchObject([{ text, readAs }]);
    expect(report.unread).toEqual([]);
    expect(flightCategory(report.conditions)).toEqual(flightCategory(metar(readAs).conditions));
  });

  it.each([
    ['0000KT', 'wind'],
    ['27010', 'wind'],
    ['1/#SM', 'visibility'],
    ['CAV0K', 'visibility'],
    ['BKN05', 'sky'],
    ['#VC008', 'sky'],
    ['INFO', undefined],
  ])('lists %s as unread', (text, mayBe) => {
    expect(metar(text).unread).toMatchObject([{ text, mayBe, inRemarks: false }]);
  });

  it('lists free text in the remarks as one piece', () => {
    expect(unreadTexts(metar('10SM RMK CHECK THE NOTAMS SLP132'))).toEqual(['CHECK THE NOTAMS']);
  });

  it("takes nothing from another station's report that runs on", () => {
    const report = metar('18005KT 10SM CLR KAPA 061153Z 27030KT 1SM OVC002');
    expect(flightCategory(report.conditions).category).toBe('VFR');
    expect(unreadTexts(report)).toEqual(['KAPA 061153Z 27030KT 1SM OVC002']);
  });
});

describe('values worked out', () => {
  it('gives spread, humidity and density altitude', () => {
    const report = metar('10SM CLR 30/10 A2992');
    expect(temperatureSpreadC(report)).toBe(20);
    expect(relativeHumidity(report)).toBeCloseTo(29, 0);
    expect(densityAltitudeFt(metar('10SM CLR 15/ A2992'), 0)).toBeCloseTo(0, -1);
    // At 5,000 ft the standard temperature is 5 °C, and each degree more adds about 113 ft.
    expect(densityAltitudeFt(metar('10SM CLR 30/ A2992'), 5000)).toBeCloseTo(7800, -2);
    expect(densityAltitudeFt(report, 5000)).toBeGreaterThan(7900);
  });

  it('gives none of them without their inputs', () => {
    const report = metar('10SM CLR 30/');
    expect(temperatureSpreadC(report)).toBeUndefined();
    expect(relativeHumidity(report)).toBeUndefined();
    expect(densityAltitudeFt(report, 5000)).toBeUndefined();
  });
});
