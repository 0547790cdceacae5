import { describe, expect, it } from 'vitest';
import {
  describeMetar,
  describePeriod,
  describeTaf,
  periodTitle,
  speakMetar,
  speakTaf,
  spoken,
  summarizeConditions,
} from '../../src/reports';
import { metar, NOW, taf, textAt, WORDING } from './support';

const METRIC = {
  ...WORDING,
  units: {
    height: 'm',
    length: 'm',
    visibility: 'km',
    wind: 'km/h',
    temperature: '°F',
    pressure: 'hPa',
  },
};

const saidOf = (report, lines, group) =>
  lines.filter(({ span }) => span && textAt(report, span) === group).map(({ text }) => text);

describe('a METAR in plain language', () => {
  it.each([
    ['00000KT', 'Calm'],
    ['27015G25KT', 'From 270° at 15 kt, gusting to 25 kt'],
    ['1/8SM', '1/8 sm'],
    ['M1/4SM', 'Less than 1/4 sm'],
    ['9999', '7 sm (10 km) or more'],
    ['R24/P2000U', 'Runway 24: more than 2,000 m (6,562 ft), improving'],
    ['+TSRAGR', 'Thunderstorm with heavy rain and hail'],
    ['-SHRASN', 'Light showers of rain and snow'],
    ['VCSH', 'Showers nearby'],
    ['+FC', 'Tornado or waterspout'],
    ['FEW030CB', 'A few clouds at 3,000 ft (cumulonimbus)'],
    ['VV///', 'Sky hidden, vertical visibility not measured'],
    ['RETS', 'Thunderstorm'],
    ['R24/550593', 'Runway 24: wet snow, over 26 to 50% of it, 5 mm deep, braking medium'],
    ['74CLRD62', 'Runway 24R: cleared of deposits, friction coefficient 0.62'],
    ['R/SNOCLO', 'The airport is closed by snow'],
    ['W12/H25', 'Water 12 °C, waves 2.5 m high'],
    ['BLU', 'Blue, the best of the six states'],
    ['RF00.2/012.4', '0.2 mm in the last 10 minutes, 12.4 mm since 09:00 local'],
    ['NOSIG', 'No significant change expected'],
    ['TEMPO 3000 RA', 'Temporarily, 11:53Z to 13:53Z: Visibility 1.86 sm; rain'],
  ])('%s', (group, text) => {
    const report = metar(group);
    expect(saidOf(report, describeMetar(report, WORDING, NOW), group)).toContain(text);
  });

  it.each([
    ['A02', 'Automatic, and can tell rain from snow'],
    ['PK WND 28045/55', '45 kt from 280° at 10:55Z'],
    ['WSHFT 30 FROPA', 'At 11:30Z, as a front passed'],
    ['WIND 1400FT 23021KT', 'At 1,400 ft: from 230° at 21 kt'],
    ['SFC VIS 1 1/2', '1 1/2 sm at the surface'],
    ['VIS 1/2V2', 'Varying between 1/2 sm and 2 sm'],
    ['VIS NE 2 1/2', '2 1/2 sm to the northeast'],
    ['VIS 3/4 RWY11', '3/4 sm at runway 11'],
    ['CIG 005V010', 'Varying between 500 ft and 1,000 ft'],
    ['BKN014 V OVC', 'The layer at 1,400 ft varies between broken clouds and overcast'],
    ['FG SCT000', 'Fog at the surface hides up to half of the sky'],
    [
      'OCNL LTGCG VC W-N',
      'Occasional lightning (cloud to ground) nearby to the west through north',
    ],
    ['CB DSNT W MOV E', 'Cumulonimbus in the distance to the west, moving east'],
    ['RAB05E30SNB1120', 'Rain began 11:05Z, ended 11:30Z; snow began 11:20Z'],
    ['P0000', 'A trace in the last hour'],
    ['60217', '2.17 inches in the last 6 hours'],
    ['I1004', '0.04 inches built up in the last hour'],
    ['4/021', '21 inches on the ground'],
    ['SNINCR 1/10', 'Deepening fast: 1 inch in the last hour, 10 inches on the ground'],
    ['SLP982', '998.2 hPa'],
    ['21001', 'Lowest temperature -0.1 °C'],
    ['401001015', 'Highest temperature 10 °C, lowest -1.5 °C'],
    ['52032', 'Pressure rose, ending 3.2 hPa higher'],
    ['PRESFR', 'Falling rapidly'],
    ['CHINO RWY06', 'The second cloud height sensor at runway 06 is not working'],
    ['WND DATA ESTMD', 'Wind estimated'],
    ['$', 'The station needs maintenance'],
    ['SC4AC1', 'Stratocumulus over 4 eighths, altocumulus over 1 eighth of the sky'],
    ['3CU020', 'Cumulus at 2,000 ft over 3 eighths of the sky'],
    ['DENSITY ALT 900FT', '900 ft'],
    ['QFE747/0997', '747 mmHg (997 hPa)'],
  ])('the remark %s', (group, text) => {
    const report = metar(`RMK ${group}`);
    expect(saidOf(report, describeMetar(report, WORDING, NOW), group)).toEqual([text]);
  });

  const byLabel = (lines) => Object.fromEntries(lines.map(({ label, text }) => [label, text]));

  it("uses the pilot's units", () => {
    expect(
      byLabel(describeMetar(metar('18010KT 2SM OVC010 10/05 A2992'), METRIC, NOW))
    ).toMatchObject({
      Wind: 'From 180° at 19 km/h',
      Visibility: '3,219 m',
      Ceiling: '305 m',
      Temperature: '50 °F',
      Spread: '9 °F',
      Altimeter: '1013 hPa',
    });
  });

  it('says what is missing or unread, and works nothing out from it', () => {
    const lines = byLabel(describeMetar(metar('AUTO 10SM BKN0#8 12/'), WORDING, NOW, 5000));
    expect(lines).toMatchObject({
      Wind: 'Not reported',
      Ceiling: 'Unknown',
      'Not decoded': '"BKN0#8", which may be a cloud layer',
    });
    expect(Object.keys(lines).join()).not.toMatch(/Humidity|Spread|Density/);
  });
});

describe('a TAF in plain language', () => {
  const report = taf(
    '18005KT P6SM SKC 540104 PROB30 TEMPO 0613/0615 2SM -SN BECMG 0615/0617 OVC020 TNM02/0612Z AMD NOT SKED'
  );

  it('titles each period', () => {
    expect(report.periods.map((period) => periodTitle(period, WORDING, NOW))).toEqual([
      'From 12:00Z to 17:00Z',
      '30% chance, temporarily, 13:00Z to 15:00Z',
      'Becoming, between 15:00Z and 17:00Z',
    ]);
    expect(periodTitle(report.periods[0], { ...WORDING, timeZone: 'America/Denver' }, NOW)).toBe(
      'From 12:00Z to 17:00Z (05:00 to 10:00 local)'
    );
  });

  it.each([
    ['2027-01-06T22:00Z', '2027-01-07T02:00Z', '22:00Z to 02:00Z (15:00 to 19:00 local)'],
    [
      '2027-01-06T14:00Z',
      '2027-01-07T04:00Z',
      '6 Jan 14:00Z to 7 Jan 04:00Z (07:00 to 21:00 local)',
    ],
    ['2027-01-07T04:00Z', '2027-01-07T09:00Z', '7 Jan 04:00Z to 09:00Z (21:00 to 02:00 local)'],
  ])('dates %s to %s only where a reader needs it', (from, to, expected) => {
    const period = { change: 'FM', from: Date.parse(from), to: Date.parse(to) };
    const wording = { ...WORDING, timeZone: 'America/Denver' };
    expect(periodTitle(period, wording, Date.parse('2027-01-06T14:00Z'))).toBe(`From ${expected}`);
  });

  it('marks what a period inherits', () => {
    expect(describePeriod(report, report.periods[1], WORDING, NOW).map(({ text }) => text)).toEqual(
      ['From 180° at 5 kt (unchanged)', '2 sm', 'Light snow', 'Clear (unchanged)']
    );
  });

  it('words layers and closing notes', () => {
    expect(describePeriod(report, report.periods[0], WORDING, NOW).pop().text).toBe(
      'Occasional moderate turbulence in cloud from 1,000 ft to 5,000 ft'
    );
    expect(describeTaf(report, WORDING, NOW).map(({ text }) => text)).toEqual([
      '11:20Z',
      '12:00Z to 18:00Z',
      'Low of -2 °C at 12:00Z',
      'This forecast will not be amended',
    ]);
  });

  it('sums a period up in a line', () => {
    expect(summarizeConditions(report.periods[0].stated, WORDING)).toBe(
      'Wind from 180° at 5 kt; visibility more than 6 sm; no ceiling'
    );
  });

  it('is read out without symbols', () => {
    const speech = speakTaf(report, WORDING, NOW);
    expect(speech).toContain('30 percent chance, temporarily, one three zero zero Zulu');
    expect(speech).not.toMatch(/[°%]|\b(?:kt|ft|sm)\b|unchanged/);
  });
});

describe('speech', () => {
  it.each([
    ['from 090° at 19 kt', 'from zero niner zero degrees at one niner knots'],
    ['12,500 ft', 'one two thousand five hundred feet'],
    ['1 1/2 sm', 'one and one half statute miles'],
    ['3/16 sm', 'three sixteenths of a statute mile'],
    ['1/4 sm', 'one quarter of a statute mile'],
    ['-1 °C', 'minus one degree Celsius'],
    ['29.92 inHg', 'two niner niner two inches of mercury'],
    ['Runway 08L/26R', 'Runway zero eight left, two six right'],
    ['7 Jan 14:00Z', 'January 7, one four zero zero Zulu'],
    ['MVFR', 'marginal V F R'],
  ])('%s', (text, expected) => expect(spoken(text)).toBe(expected));

  it('reads hazards from the remarks, and warns of what it could not read', () => {
    const speech = speakMetar(metar('18005KT 10SM CLR XYZZY RMK SLP132 LTG DSNT W'), WORDING, NOW);
    expect(speech).toMatch(/^Observed at Kilo Delta Echo November/);
    expect(speech).toContain('Lightning in the distance to the west.');
    expect(speech).toContain('Part of this report could not be read.');
    expect(speech).not.toContain('Sea-level');
  });
});
