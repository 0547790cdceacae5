import { describe, expect, it } from 'vitest';
import { tfrRecordSchema } from '../../src/api/tfr';
import { tfrSection } from '../../src/export/notices';
import { destination } from '../../src/geo';
import {
  barredFrom,
  decodeTfr,
  MAX_TFR_XML_LENGTH,
  tfrFromRecord,
  tfrToRecord,
} from '../../src/tfrs';
import { BASE_UNITS } from '../../src/units';
import { CENTRE, notice, NOW, read, xmlArea, xmlFile } from './notices';

const ring = (centre, nm) =>
  Array.from({ length: 37 }, (_, step) => destination(centre, step * 10, nm)).map(
    ({ lat, lon }) => [lat, lon]
  );
const corners = ring({ lat: 40, lon: -105 }, 4.98);
const text = notice(`5NM RADIUS OF ${CENTRE} SFC-2000FT AGL`);

describe("the FAA's file", () => {
  it('wins over its text, with times in UTC whatever its zone says', () => {
    const tfr = read(xmlFile(xmlArea({ corners, upper: [180, 'FL', 'ALT'] }), text));
    expect(tfr).toMatchObject({ id: '7/0101', activeFrom: Date.parse('2027-01-05T15:00:00Z') });
    expect(tfr.areas[0].ceiling).toEqual({ ft: 18_000, datum: 'FL' });
  });

  it('leaves a ceiling of 0 to the text, and unknown if the text has none', () => {
    const blank = xmlArea({ corners, upper: [0, 'FT', 'HEI'] });
    expect(read(xmlFile(blank, text)).areas[0].ceiling).toEqual({ ft: 2000, datum: 'AGL' });
    expect(read(xmlFile(blank, notice('THE PARK'))).areas[0].ceiling).toBeUndefined();
  });

  it('has its circles drawn at their full radius', () => {
    const shapes =
      '<Abd><Avx><codeType>CIR</codeType><geoLat>40.0N</geoLat><geoLong>105.0W</geoLong><valRadiusArc>5.0</valRadiusArc><uomRadiusArc>NM</uomRadiusArc></Avx></Abd>';
    const [area] = read(xmlFile(xmlArea({ corners, shapes }), text)).areas;
    expect(area.circle).toEqual({ lat: 40, lon: -105, radiusNm: 5 });
  });

  it('gives only the time of day in a repeating schedule', () => {
    const more =
      '<dayCode>Monday</dayCode><dayCode>Friday</dayCode><ScheduleGroup><isTimeSeparate>TRUE</isTimeSeparate><startTime>2019-03-05T15:00:00</startTime><endTime>2031-11-01T23:00:00</endTime></ScheduleGroup>';
    const [area] = read(xmlFile(xmlArea({ corners, more }), text)).areas;
    expect(area.schedule).toBe('MON FRI 1500-2300');
  });

  it('is drawn from its text when it has no outline', () => {
    expect(read(xmlFile(xmlArea({ corners: [] }), text)).areas[0].circle.radiusNm).toBe(5);
  });

  it('tells the DC Flight Restricted Zone from the SFRA around it', () => {
    const around = (nm) => xmlArea({ corners: ring({ lat: 38.86, lon: -77.04 }, nm) });
    const rules = (title) =>
      `!FDC 7/0101 ZDC SECURITY INSTRUCTIONS, WASHINGTON, DC. FOR THE ${title} PURSUANT TO 14 CFR 93.335. 2701010000-PERM`;
    expect(read(xmlFile(around(30), rules('DC SFRA, NOT THE FRZ'))).barred).toBe('procedure');
    expect(read(xmlFile(around(14), rules('DC FRZ, IN THE SFRA'))).barred).toBe('everyone');
    const both = read(xmlFile(around(30) + around(14), rules('DC SFRA AND FRZ')));
    expect(both.areas.map((area) => barredFrom(both, area))).toEqual(['procedure', 'everyone']);
    const areas = both.areas.map((area) => ({ area }));
    const { lines } = tfrSection([{ tfr: both, areas }], 'KIAD', '', { units: BASE_UNITS }, NOW);
    expect(
      lines.slice(0, 3).map(({ text }) => /Special proc|Closed to all/.exec(text)?.[0])
    ).toEqual([undefined, 'Special proc', 'Closed to all']);
  });

  it.each([
    ['entities', `<!DOCTYPE a [<!ENTITY b "c">]>${xmlFile('', '&b;').slice(1)}`],
    ['too-large', xmlFile('', 'A'.repeat(MAX_TFR_XML_LENGTH))],
    ['unreadable', xmlFile(xmlArea({ corners }), text).slice(0, -200)],
    ['unreadable', '<html><body>Service unavailable</body></html>'],
    ['unreadable', xmlFile(xmlArea({ corners: [[140, -105], ...corners] }), text)],
  ])('is refused as %s', (refused, raw) => {
    expect(decodeTfr(raw, NOW)).toMatchObject({ refused });
  });
});

describe('a record', () => {
  it('brings back the same TFR', () => {
    const tfr = read(
      notice(
        `5NM RADIUS OF ${CENTRE} SFC-UNL; EXCLUDING AN AREA DEFINED AS 1NM RADIUS OF ${CENTRE}. WI AN AREA DEFINED AS 9NM RADIUS OF ${CENTRE} 500FT AGL-FL180 EFFECTIVE 2701060000 UTC UNTIL 2701090000 UTC DLY SR-SS`
      )
    );
    const sent = JSON.parse(JSON.stringify(tfrToRecord(tfr)));
    expect(tfr.areas).toHaveLength(2);
    expect(tfrFromRecord(tfrRecordSchema.parse(sent))).toEqual(tfr);
  });

  it('with only a polygon, heights and a start bars everyone', () => {
    const plain = { id: '7/1', name: 'Fire', floorFt: 0, ceilingFt: 9000 };
    expect(
      tfrFromRecord({ ...plain, polygon: corners, activeFrom: '2027-01-06T00:00:00Z' })
    ).toMatchObject({
      barred: 'everyone',
      extent: 'drawn',
      areas: [{ ceiling: { ft: 9000, datum: 'MSL' }, periods: [{ to: Infinity }] }],
    });
    expect(tfrFromRecord({ ...plain, polygon: [] }).extent).toBe('undrawn');
  });
});
