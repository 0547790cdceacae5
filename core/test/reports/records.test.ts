import { describe, expect, it } from 'vitest';
import { metarRecordSchema, tafPeriodRecordSchema } from '../../src/api';
import {
  decodeTaf,
  flightCategory,
  metarFromRecord,
  metarToRecord,
  tafFromRecords,
  tafToRecords,
} from '../../src/reports';
import { DAY, toIso } from '../../src/time';
import { at, hours, metar, NOW, taf } from './support';

const sent = (schema, record) => schema.parse(JSON.parse(JSON.stringify(record)));
const YEAR_LATER = NOW + 380 * DAY;

describe('METAR records', () => {
  it.each(['18010G20KT 4SM BKN008 01/00 A3001', '9999 BKN/// OVC040', '2SM BR', 'NIL'])(
    '%s comes back the same, a year later',
    (groups) => {
      const record = sent(metarRecordSchema, metarToRecord(metar(groups)));
      expect(metarFromRecord(record, YEAR_LATER)).toEqual(metar(groups));
    }
  );

  it('takes a record whose text is cut short, at the time that the record gives', () => {
    const raw = 'KDEN 121653Z 18010KT 4SM BKN008 ...';
    const record = { stationIcao: 'KDEN', raw, observedAt: toIso(NOW), tempC: 3, category: 'IFR' };
    const report = metarFromRecord(record, NOW);
    expect(report).toMatchObject({ observedAt: NOW, temperatureC: { value: 3 }, unread: [] });
    expect(flightCategory(report.conditions).category).toBe('IFR');
  });

  it('believes the text over the fields', () => {
    const record = { ...metarToRecord(metar('10SM BKN070 BKN012')), ceilingFt: 7000 };
    expect(metarFromRecord(record, NOW).conditions.sky.ceilingFt).toBe(1200);
  });
});

describe('TAF records', () => {
  const roundTrip = (report) =>
    tafFromRecords(
      tafToRecords(report).map((record) => sent(tafPeriodRecordSchema, record)),
      YEAR_LATER
    );

  it('carry what each period inherits, and come back the same', () => {
    const report = taf('18005KT P6SM BKN020 TEMPO 0613/0615 2SM');
    expect(tafToRecords(report)[1]).toMatchObject({ windKt: 5, ceilingFt: 2000, category: 'IFR' });
    expect(roundTrip(report)).toEqual(report);
  });

  it.each(['TAF KDEN 061120Z NIL', 'TAF KDEN 061120Z 0612/0712 CNL', 'KNIP TAF 0612/0712 CAVOK'])(
    '%s comes back the same',
    (text) => expect(roundTrip(decodeTaf(text, NOW))).toEqual(decodeTaf(text, NOW))
  );

  const period = (from, to, fields) => ({
    stationIcao: 'KDEN',
    from: toIso(at(6, from)),
    to: toIso(at(6, to)),
    changeType: 'FM',
    ...fields,
  });

  it('work without text, where only VFR shows that there is no ceiling', () => {
    const report = tafFromRecords(
      [
        period(12, 13, { visibilitySm: 10, category: 'VFR' }),
        period(13, 14, { visibilitySm: 10, ceilingFt: 1200, category: 'MVFR' }),
        period(14, 15, { visibilitySm: 4, category: 'MVFR' }),
      ],
      NOW
    );
    expect(report.refusal).toBeUndefined();
    expect(hours(report)).toEqual(['VFR', 'MVFR', 'UNKNOWN']);
  });

  it('use their fields when the text is of another day', () => {
    const raw = 'TAF KDEN 121120Z 1212/1312 18005KT P6SM SKC';
    const fields = { raw, issuedAt: toIso(NOW), visibilitySm: 2, ceilingFt: 900, category: 'IFR' };
    expect(hours(tafFromRecords([period(12, 13, fields)], NOW))).toEqual(['IFR']);
    expect(tafFromRecords([], NOW)).toBeUndefined();
  });
});
