import { expect, test } from 'vitest';
import { brief } from '../../src/briefing';
import { documentOf, documentText } from '../../src/export';
import { destination, pointAlong } from '../../src/geo';
import { resolvePoints, routeMarks, routeSnapshotSchema } from '../../src/planning';
import { snapshotFromTexts } from '../../src/sources';
import { HOUR, toIso } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { DEFAULT_MINIMUMS } from '../../src/verdict';
import { directory, NOW } from './fixtures';

// Wichita to Omaha: 230.6 nm, so at 120 kt in still air a tenth of the way takes about 12 minutes.
const ENDS = ['KICT', 'KOMA'];
const [from, to] = ENDS.map((id) => directory.find(id));
const CLEAR = '10SM CLR';
const FOG = '1/2SM FG OVC002';
const ok = (source, data) => ({ data, status: { source, ok: true, fetchedAt: toIso(NOW) } });

const station = (id, share, weather = CLEAR, { forecast, offNm = 0, time = '061453Z' } = {}) => ({
  stationIcao: id,
  name: `${id} Field`,
  ...destination(pointAlong({ from, to }, share), 100, offNm),
  elevationFt: 1200,
  metar: { raw: `${id} ${time} 35005KT ${weather} 15/10 A3001`, at: toIso(NOW) },
  taf: forecast && { raw: `TAF ${id} 061120Z 0612/0712 35005KT ${forecast}`, at: toIso(NOW) },
});

function resultOf(stations, { minimums, departAt = NOW, ceiling = 'CLR', ...sources } = {}) {
  const weather = (id) => ({
    metar: `${id} 061453Z 35005KT 10SM ${ceiling} 05/M05 A3001`,
    taf: `TAF ${id} 061120Z 0612/0712 35005KT P6SM SKC`,
  });
  const route = { id: 'r', points: ENDS, aircraftId: 'a', altitudeFt: 5500, tasKt: 120 };
  const snapshot = routeSnapshotSchema.parse({
    version: 1,
    takenAt: toIso(NOW),
    route: { ...route, departAt: toIso(departAt) },
    points: resolvePoints(ENDS, directory, []).points,
    aircraft: { tail: 'N100PF', fuelBurnGph: 9 },
    airports: [from, to].map((airport) => snapshotFromTexts(airport, weather(airport.id), NOW)),
    tfr: ok('tfr', []),
    winds: ok('winds', []),
    terrain: ok('terrain', [[[1200, 1500]]]),
    neighbours: ok('neighbours', stations),
    ...sources,
  });
  const request = { minimums: { ...DEFAULT_MINIMUMS, ...minimums }, units: BASE_UNITS, now: NOW };
  return brief(snapshot, request);
}
const verdictOf = (...given) => resultOf(...given).verdict;

test("a METAR's trend counts on the way, and leaves the rest of the observation as it is", () => {
  const trending = (trend) => {
    const one = station('KAAA', 0.3);
    one.metar.raw += ` ${trend}`;
    return resultOf([one]);
  };
  expect(trending('TEMPO TSRA').verdict).toMatchObject({
    goNoGo: 'CAUTION',
    deciding: { hazard: 'thunderstorm', source: 'metar' },
  });
  expect(trending('BECMG OVC004').briefing.stations[1].category).toBe('LIFR');
  expect(trending('BECMG 27010KT').briefing.stations[1].category).toBe('VFR');
});

test('lists the stations in the order of passing, on the screen, the map and the page', () => {
  const result = resultOf([
    station('KBBB', 0.6, '10SM BKN060', { offNm: 8 }),
    station('KAAA', 0.3),
    station('KFAR', 0.5, FOG, { offNm: 13 }),
  ]);
  const { stations } = result.briefing;
  expect(stations.map(({ stationIcao }) => stationIcao)).toEqual(['KICT', 'KAAA', 'KBBB', 'KOMA']);
  expect((stations[1].at - NOW) / HOUR).toBeCloseTo((0.3 * 231) / 120, 1);
  expect(routeMarks(result.briefing).dots).toContainEqual(
    expect.objectContaining({ key: 'station-KBBB', tone: 'green', ft: 7200 })
  );
  expect(documentText(documentOf(result))).toMatch(/Weather on the way\n.*KICT.*\n.*KAAA: VFR/);
  expect(result.verdict.goNoGo).toBe('GO');
});

test.each([
  ['a thunderstorm', 'NO_GO', [station('KAAA', 0.3, '10SM -TSRA BKN060CB')]],
  ['a thunderstorm near a station', 'CAUTION', [station('KAAA', 0.3, '10SM VCTS SCT060')]],
  ['fog at one station', 'CAUTION', [station('KAAA', 0.3, FOG)]],
  ['fog at two in a row', 'NO_GO', [station('KAAA', 0.3, FOG), station('KBBB', 0.5, FOG)]],
  [
    'fog at two with a clear one between',
    'CAUTION',
    [station('KAAA', 0.3, FOG), station('KCCC', 0.4), station('KBBB', 0.5, FOG)],
  ],
  [
    'marginal weather at two in a row',
    'CAUTION',
    [station('KAAA', 0.3, '4SM HZ CLR'), station('KBBB', 0.5, '4SM HZ CLR')],
  ],
  ['a ceiling 300 ft above the cruise', 'CAUTION', [station('KAAA', 0.3, '10SM BKN046')]],
  ['a ceiling 500 ft above the cruise', 'GO', [station('KAAA', 0.3, '10SM BKN048')]],
  ['scattered cloud at the cruise', 'GO', [station('KAAA', 0.3, '10SM SCT040')]],
  ['fog in a stale report', 'GO', [station('KAAA', 0.3, FOG, { time: '061253Z' })]],
])('%s is %s', (_about, goNoGo, stations) => {
  expect(verdictOf(stations).goNoGo).toBe(goNoGo);
});

test('a station is judged at its time of passing', () => {
  const fogFrom = (time, share) =>
    verdictOf([station('KAAA', share, CLEAR, { forecast: `P6SM SKC FM${time} 00000KT ${FOG}` })]);
  expect(fogFrom('061630', 0.2).goNoGo).toBe('GO');
  expect(fogFrom('061630', 0.8).deciding).toMatchObject({
    level: 'CAUTION',
    source: 'taf',
    text: expect.stringMatching(
      /^KAAA, 185 nm along the route: ceiling 200 ft forecast for 10:32 local \(16:32Z\)/
    ),
  });
  const storm = [station('KAAA', 0.3, '10SM TSRA BKN060CB', { forecast: 'P6SM SKC' })];
  expect(verdictOf(storm, { departAt: NOW + 4 * HOUR }).goNoGo).toBe('GO');
});

test('cloud at the cruise counts over the departure too, and not on instruments', () => {
  expect(verdictOf([], { ceiling: 'OVC040' }).summary).toMatch(
    /^KICT.*ceiling 5,300 ft above sea level now, at or below your 5,500 ft cruise/
  );
  const minimums = { instrument: true, minCeilingFt: 600, minVisibilitySm: 2 };
  expect(verdictOf([station('KAAA', 0.3, '3SM BR OVC008')], { minimums }).goNoGo).toBe('GO');
});

test('many stations with one trouble are one reason', () => {
  const stations = [1, 2, 3, 4, 5].map((tenth) => station(`KAA${tenth}`, tenth / 10, FOG));
  const [only, ...others] = verdictOf(stations).reasons.filter(({ level }) => level !== 'NOTE');
  expect(others).toEqual([]);
  expect(only.text).toMatch(/^KAA1.*Also at KAA2, KAA3, KAA4 and 1 more\.$/);
});

test('a long stretch with no station is noted, and a failed source is never GO', () => {
  const gapsWith = (shares) =>
    verdictOf(shares.map((share, index) => station(`KAA${index}`, share)))
      .reasons.filter(({ key }) => key === 'route:stations:gap')
      .map(({ level, value }) => [level, Math.round(value)]);
  expect(gapsWith([0.2, 0.4, 0.6, 0.8])).toEqual([]);
  expect(gapsWith([0.2, 0.8])).toEqual([['NOTE', 138]]);

  const neighbours = { data: [], status: { source: 'neighbours', ok: false } };
  expect(verdictOf([], { neighbours }).deciding).toMatchObject({
    level: 'INCOMPLETE',
    source: 'metar',
  });
});

test('a cold ceiling below the cruise is ice, for instrument minimums', () => {
  const iceIn = (weather, temperatures, minimums) => {
    const one = station('KAAA', 0.3, weather);
    one.metar.raw = one.metar.raw.replace('15/10', temperatures);
    const limits = { instrument: true, minCeilingFt: 500, ...minimums };
    return verdictOf([one], { minimums: limits }).reasons.find(({ hazard }) => hazard === 'icing');
  };
  expect(iceIn('10SM OVC017', '01/M02')).toMatchObject({
    level: 'CAUTION',
    text: 'KAAA, 69 nm along the route: ceiling 1,700 ft now, where ice is likely, with 1 °C on the ground.',
  });
  expect(iceIn('10SM OVC017', '01/M02', { knownIce: true }).level).toBe('NOTE');
  expect([
    iceIn('10SM OVC017', '12/05'),
    iceIn('10SM OVC060', '01/M02'),
    iceIn('10SM OVC017', '01/M02', { instrument: false }),
  ]).toEqual([undefined, undefined, undefined]);
});

test('model guidance speaks for a station with no TAF, in its bands and under its name', () => {
  const guided = (cells, given) => {
    const hours = Array.from({ length: 25 }, (_, at) => String((15 + at) % 24).padStart(3));
    const rows = Object.entries({ TMP: 54, DPT: 30, WSP: 6, CIG: 8, VIS: 7, ...cells }).map(
      ([name, cell]) => ` ${name} ${String(cell).padStart(3).repeat(25)}`
    );
    const raw = [
      ' KAAA   GFS LAMP GUIDANCE   1/06/2027  1430 UTC',
      ` UTC ${hours.join('')}`,
      ...rows,
    ].join('\n');
    const one = { ...station('KAAA', 0.3), guidance: { raw, at: toIso(NOW) } };
    return resultOf([one], { departAt: NOW + 4 * HOUR, ...given });
  };
  const place = 'KAAA, 69 nm along the route:';
  const when = 'around 13:34 local (19:34Z), by model guidance';
  expect(
    [{ CIG: 4 }, { CIG: 6 }, { LC1: 'M' }].map((cells) => guided(cells).verdict.summary)
  ).toEqual([
    `${place} ceiling 1,000 to 1,900 ft ${when}, below your 3,000 ft minimum.`,
    `${place} ceiling 4,300 to 7,700 ft above sea level ${when}, possibly at or below your 5,500 ft cruise.`,
    `${place} a chance of lightning ${when}.`,
  ]);
  const cold = guided({ CIG: 4, TMP: 34 }, { minimums: { instrument: true, minCeilingFt: 500 } });
  expect(cold.verdict.summary).toMatch(/1,000 to 1,900 ft .* where ice is likely/);

  const foggy = guided({ OBV: 'FG' });
  expect(foggy.verdict).toMatchObject({
    goNoGo: 'GO',
    summary: expect.stringMatching(/by model guidance\.$/),
  });
  expect(documentText(documentOf(foggy))).toMatch(/KAAA: VFR.*\(model guidance\)/);
  // The band holds the cruise, and the METAR shows a clear sky.
  expect(guided({ CIG: 6 }, { departAt: NOW }).verdict.goNoGo).toBe('GO');
});
