import { describe, expect, test } from 'vitest';
import { brief } from '../../src/briefing';
import { documentOf, documentText } from '../../src/export';
import {
  airportSnapshotSchema,
  collectSnapshot,
  failedReply,
  withCachedData,
} from '../../src/sources';
import { HOUR, MINUTE, toIso } from '../../src/time';
import { decodeSnapshot, DISCLAIMER, trendOf, unbrokenRuns } from '../../src/verdict';
import {
  HUB,
  judgeSnapshot,
  metar,
  notam,
  NOW,
  requestOf,
  realAirport,
  snapshotOf,
  STRIP,
  taf,
  tfr,
  verdictOf,
} from './cases';

const groupOf = ({ evidence: { report, span } }) => report.raw.slice(span.start, span.end);
const FOG = metar('27006KT 1SM BR OVC004');

describe('reasons', () => {
  test('name the source, value, limit and time, and point at the group', () => {
    const [reason] = verdictOf({ taf: taf('FM101700 27006KT P6SM FEW005 OVC012') }).reasons;
    expect(reason).toMatchObject({
      text: 'Ceiling 1,200 ft from 11:00 local (17:00Z), below your 2,000 ft minimum.',
      source: 'taf',
      value: 1200,
      limit: 2000,
      from: NOW + 2 * HOUR,
    });
    expect(reason.origin).toContain('17:00Z');
    expect(groupOf(reason)).toBe('OVC012');
  });

  test("are in the pilot's units", () => {
    const { reasons } = verdictOf({ metar: FOG }, { units: { height: 'm', visibility: 'km' } });
    expect(reasons.map(({ text }) => text)).toEqual([
      'Ceiling 122 m now, below your 610 m minimum.',
      'Visibility 1,609 m now, below your 6.4 km minimum.',
    ]);
  });

  test('never show a breach as equal to its limit', () => {
    expect(verdictOf({ metar: metar('34016KT 10SM CLR') }).summary).toBe(
      'Crosswind 15.1 kt now on runway 27, over your 15 kt limit.'
    );
  });

  test('merge a finding that repeats, keeping the worst value and the first time', () => {
    const { reasons } = verdictOf({
      taf: taf('FM101600 27006KT P6SM OVC015 TEMPO 1017/1019 OVC006 FM101730 27006KT P6SM OVC022'),
    });
    expect(reasons.map(({ text }) => text)).toEqual([
      'Ceiling 600 ft at times from 11:00 local (17:00Z) to 13:00 local (19:00Z), below your 2,000 ft minimum. Also outside it from 10:00 local (16:00Z).',
    ]);
  });

  test('put the deciding one first, and show a gap beside a NO_GO', () => {
    const verdict = verdictOf({
      metar: metar('27021KT 10SM CLR'),
      taf: taf('FM101700 27006KT 2SM BR SKC'),
      notams: [notam('AD AP CLSD')],
      failed: ['tfr'],
    });
    expect(verdict).toMatchObject({ goNoGo: 'NO_GO', incomplete: true });
    expect(verdict.summary).toBe('The airport is closed until 11 Mar 18:00 local (00:00Z).');
    expect(verdict.reasons.map(({ topic }) => topic)).toEqual([
      'closure',
      'visibility',
      'source',
      'wind',
    ]);
  });

  test('keep their key when a forecast breach comes true', () => {
    const keyOf = (given) => verdictOf(given).reasons[0].key;
    expect(keyOf({ taf: taf('FM101700 27006KT P6SM OVC012') })).toBe(keyOf({ metar: FOG }));
  });

  test('name a condition code only when one was reported', () => {
    const summaryOf = (report) => verdictOf({ notams: [notam(`RWY 27 FICON ${report}`)] }).summary;
    expect(summaryOf('3/3/3 100 PCT DRY SN')).toBe(
      'Runway 09/27 is reported slippery, with condition code 3 of 6.'
    );
    expect(summaryOf('ICE BA POOR')).toBe(
      'Runway 09/27 is reported slippery, with ice and braking action poor.'
    );
  });

  test('note a crosswind that is over the limit only as the wind swings', () => {
    const { reasons } = verdictOf({ metar: metar('28018KT 250V340 10SM CLR') });
    expect(reasons).toMatchObject([{ level: 'NOTE', text: expect.stringContaining('swings') }]);
  });

  test('note a closed runway under a GO', () => {
    const verdict = verdictOf({ airport: HUB, notams: [notam('RWY 09L/27R CLSD')] });
    expect(verdict.goNoGo).toBe('GO');
    expect(verdict.reasons).toMatchObject([
      { level: 'NOTE', text: 'Runway 09L/27R is closed until 11 Mar 18:00 local (00:00Z).' },
    ]);
  });

  test('mark an estimated heading', () => {
    const ends = STRIP.runways[0].ends.map((end) => ({ ...end, headingEstimated: true }));
    const airport = { ...STRIP, runways: [{ ...STRIP.runways[0], ends }] };
    expect(verdictOf({ airport, metar: metar('35020KT 10SM CLR') }).summary).toContain(
      'heading estimated'
    );
  });

  test('note a lower ceiling in the remarks without changing the verdict', () => {
    const verdict = verdictOf({ metar: metar('27006KT 10SM BKN026 RMK CIG 018V030') });
    expect(verdict.goNoGo).toBe('GO');
    expect(verdict.reasons).toMatchObject([{ level: 'NOTE', topic: 'ceiling' }]);
  });
});

describe('margins', () => {
  test('hold the worst value in the window', () => {
    const { margins } = verdictOf({ taf: taf('FM101600 30020G28KT P6SM BKN022') });
    expect(margins.map(({ valueText, standing, note }) => [valueText, standing, note])).toEqual([
      ['2,200 ft', 'near', 'From 10:00 local (16:00Z)'],
      ['10 sm', 'clear', 'Now'],
      ['20 kt', 'near', 'From 10:00 local (16:00Z)'],
      ['28 kt', 'near', 'From 10:00 local (16:00Z)'],
      ['10 kt', 'clear', 'From 10:00 local (16:00Z)'],
    ]);
  });

  test('are not clear of a crosswind that only the gusts pass', () => {
    expect(verdictOf({ metar: metar('36008G16KT 10SM CLR') }).margins[4]).toMatchObject({
      valueText: '16 kt',
      standing: 'near',
      note: 'In gusts now; steady 8 kt',
    });
  });

  test('show a dash, and name the source, for a missing value', () => {
    expect(verdictOf({ metar: metar('27006KT 10SM') }).margins[0]).toMatchObject({
      valueText: '—',
      standing: 'unknown',
      note: 'Not in the METAR',
    });
  });
});

describe('time', () => {
  test('a GO that is not refreshed, or is offline, stops being GO', () => {
    const snapshot = snapshotOf();
    expect(judgeSnapshot(snapshot, { now: NOW + 20 * MINUTE }).goNoGo).toBe('GO');
    expect(judgeSnapshot(snapshot, { now: NOW + 21 * MINUTE })).toMatchObject({
      goNoGo: 'INCOMPLETE',
      warnings: [{ about: 'age' }],
    });
    expect(judgeSnapshot(snapshot, { now: NOW + 5 * MINUTE, offline: true })).toMatchObject({
      goNoGo: 'INCOMPLETE',
      warnings: [{ title: 'Offline', detail: 'Showing cached data from 5 min ago.' }],
    });
  });

  test.each([
    ['slow', -20 * MINUTE],
    ['fast', 70 * MINUTE],
  ])('a %s clock is never GO', (_, error) => {
    const snapshot = { ...snapshotOf(), takenAt: toIso(NOW + error) };
    expect(judgeSnapshot(snapshot, { now: NOW + error }).warnings).toMatchObject([
      { about: 'clock' },
    ]);
  });

  test('a later time is judged on its own window', () => {
    const given = {
      metar: FOG,
      taf: taf('FM101800 27006KT P6SM SKC', '27006KT 1SM BR OVC004'),
      tfrs: [tfr({ times: '2703110100-2703110400' })],
    };
    const at = (hours) => verdictOf(given, { at: NOW + hours * HOUR });
    expect([0, 4, 8, 11, 19].map((hours) => at(hours).goNoGo)).toEqual([
      'NO_GO',
      'GO',
      'CAUTION',
      'NO_GO',
      'INCOMPLETE',
    ]);
    expect([at(0), at(4)].map(({ category }) => category.category)).toEqual(['LIFR', 'VFR']);
  });

  test('with no TAF, the METAR speaks for 90 minutes and no longer', () => {
    const at = (hours) => verdictOf({ taf: undefined }, { at: NOW + hours * HOUR }).goNoGo;
    expect([at(1.5), at(2)]).toEqual(['GO', 'INCOMPLETE']);
  });
});

describe('the outlook', () => {
  const outlook = (changes) => verdictOf({ taf: taf(changes, '27006KT 1SM BR OVC004') }).outlook;

  test('waits out a TEMPO and a thunderstorm', () => {
    const found = outlook(
      'FM101700 27006KT P6SM SKC TEMPO 1017/1019 BKN008 PROB30 1019/1020 TSRA FM110300 36022KT P6SM SKC'
    );
    expect(found.nextWithin().text).toBe(
      'The forecast next meets your minimums with no storm or other hazard at 14:00 local (20:00Z), until 21:00 local (03:00Z).'
    );
    expect(
      found
        .hours()
        .slice(0, 13)
        .map((hour) => hour.judged().mark)
        .join(' ')
    ).toBe('NO_GO NO_GO NO_GO NO_GO CAUTION GO GO GO GO GO soon soon NO_GO');
  });

  test('passes over a lull too short for a GO', () => {
    expect(
      outlook('FM101700 27006KT P6SM SKC FM101900 27006KT P6SM OVC005').nextWithin().text
    ).toContain('no 3-hour stretch within your minimums before it ends');
  });
});

describe("the nearest station's reports", () => {
  const neighbour = {
    forAirport: 'KTST',
    stationIcao: 'KNBR',
    stationName: 'Neighbour',
    distanceNm: 12,
  };

  test('a breach in its TAF is a caution, under its name', () => {
    const snapshot = snapshotOf({ taf: undefined });
    snapshot.taf.substitutes = [
      { ...neighbour, report: snapshotOf({ taf: taf('TEMPO 1016/1018 OVC005') }).taf.data },
    ];
    const verdict = judgeSnapshot(snapshot);
    expect(verdict.goNoGo).toBe('CAUTION');
    expect(verdict.summary).toContain('Ceiling 500 ft at KNBR');
  });

  test('its METAR is measured, and the field stays UNKNOWN and INCOMPLETE', () => {
    const snapshot = snapshotOf({ metar: undefined, taf: undefined });
    snapshot.metar.substitutes = [
      { ...neighbour, report: snapshotOf({ metar: FOG }).metar.data[0] },
    ];
    const verdict = judgeSnapshot(snapshot);
    expect(verdict).toMatchObject({ goNoGo: 'INCOMPLETE', category: { category: 'UNKNOWN' } });
    expect(verdict.summary).toBe('KTST has no METAR. The nearest one is from KNBR, 12 nm away.');
    expect(verdict.margins[0]).toMatchObject({
      valueText: '400 ft',
      standing: 'breach',
      note: 'At KNBR',
    });
  });
});

describe('snapshots', () => {
  test('survive JSON whole', () => {
    const snapshot = snapshotOf({ airport: { ...realAirport('KDEN'), id: 'KTST' }, tfrs: [tfr()] });
    expect(airportSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
  });

  test('a call that throws becomes a failed source, and the others stand', async () => {
    const area = Object.fromEntries(
      ['sigmet', 'cwa', 'gairmet', 'pirep', 'neighbours', 'guidance', 'airspace', 'stadium'].map(
        (source) => [source, { data: [], status: { source, ok: true } }]
      )
    );
    const good = { ...snapshotOf(), ...area };
    const ask = async (path) => {
      if (path === '/area') return area;
      if (path === '/notams') throw new Error('No answer.');
      return good[{ '/metar': 'metar', '/taf': 'taf', '/tfrs': 'tfr' }[path]];
    };
    expect(await collectSnapshot(STRIP, ask, () => NOW)).toEqual({
      ...good,
      notam: failedReply('notam', 'No answer.'),
    });
  });

  test('a failed source keeps its cached data and its age, through later failures too', () => {
    const failing = { ...snapshotOf(), notam: failedReply('notam', 'No answer') };
    const once = withCachedData(failing, snapshotOf({ notams: [notam('AD AP CLSD')] }));
    expect(judgeSnapshot(withCachedData(failing, once), { now: NOW + 9 * MINUTE })).toMatchObject({
      goNoGo: 'NO_GO',
      incomplete: true,
      warnings: [{ title: 'NOTAM unavailable', detail: 'No answer. Last read 9 min ago.' }],
    });
    expect(withCachedData(failing, snapshotOf({ airport: { ...STRIP, id: 'KXYZ' } }))).toBe(
      failing
    );
  });

  test('a TAF that the station list expects is a gap when absent', () => {
    const snapshot = snapshotOf({ taf: undefined });
    snapshot.taf.notIssued = [];
    expect(judgeSnapshot(snapshot).summary).toBe('The TAF for KTST is missing.');
  });
});

test('each runway has its wind, and the best is an open one into wind', () => {
  const winds = verdictOf({
    airport: HUB,
    metar: metar('30020KT 10SM CLR'),
    notams: [notam('RWY 09L/27R CLSD')],
  }).runways.runways;
  expect(winds.filter(({ closedBy }) => closedBy.length > 0).map(({ end }) => end.ident)).toEqual([
    '27R',
  ]);
  expect(winds.filter(({ best }) => best)).toMatchObject([
    {
      end: { ident: '27L' },
      components: {
        side: 'right',
        crosswindKt: expect.closeTo(10),
        headwindKt: expect.closeTo(17.32),
      },
    },
  ]);
});

test('gaps in the trend stay gaps', () => {
  const snapshot = snapshotOf();
  snapshot.metar.data = [
    ['101453Z', 'OVC010'],
    ['101353Z', 'OVC011'],
    ['101253Z', ''],
    ['101153Z', 'OVC013'],
    ['100853Z', 'OVC014'],
    ['091353Z', 'OVC015'],
  ].flatMap(([time, sky]) => snapshotOf({ metar: metar(`27006KT 10SM ${sky}`, time) }).metar.data);
  const runs = unbrokenRuns(trendOf(decodeSnapshot(snapshot), NOW), 'ceiling');
  expect(runs.map((run) => run.map(({ ceiling }) => ceiling))).toEqual([
    [1400],
    [1300],
    [1100, 1000],
  ]);
});

test('the text of a briefing tells a failed source from an empty one, and what was not checked', () => {
  const text = documentText(
    documentOf(brief(snapshotOf({ metar: FOG, failed: ['notam'] }), requestOf()))
  );
  for (const part of [
    'NO-GO, and incomplete · LIFR',
    FOG,
    'NOTAM source is unavailable',
    'lists no TFRs',
    'Not checked: SIGMETs, CWAs, AIRMETs, pilot reports, other stations, model guidance, special-use airspace, stadium restrictions, and area-wide NOTAMs.',
    DISCLAIMER,
  ]) {
    expect(text).toContain(part);
  }
  expect(text).not.toContain('no NOTAMs');
});
