import { describe, expect, test } from 'vitest';
import { brief } from '../../src/briefing';
import { briefingHtml, documentOf, documentText } from '../../src/export';
import { destination } from '../../src/geo';
import { speechOf } from '../../src/narration';
import { HOUR, toIso } from '../../src/time';
import { judgeSnapshot, metar, NOW, requestOf, snapshotOf, STRIP, taf } from './cases';

const ok = (source, data) => ({ data, status: { source, ok: true, fetchedAt: toIso(NOW) } });
const FAIR = {
  TMP: 54,
  DPT: 30,
  WDR: 27,
  WSP: 6,
  WGS: 'NG',
  PPO: 0,
  LC1: 'N',
  POZ: 0,
  CIG: 8,
  CCG: 8,
  VIS: 7,
  OBV: 'N',
};

/** Its first column is for 15:00Z, which is now. The last cell given of a row stands for the rest. */
function guidance(changes = {}, runHour = 14) {
  const UTC = Array.from({ length: 25 }, (_, at) => (runHour + 1 + at) % 24);
  const rows = Object.entries({ UTC, ...FAIR, ...changes }).map(([name, given]) => {
    const cells = [given].flat().map((cell) => String(cell).padStart(3));
    return ` ${name} ${cells.join('').padEnd(75, cells.at(-1))}`;
  });
  const heading = ` KTST   GFS LAMP GUIDANCE   3/10/2027  ${String(runHour).padStart(2, '0')}30 UTC`;
  return { raw: [heading, ...rows].join('\n'), at: toIso(NOW) };
}

const guided = (block, given) => ({
  ...snapshotOf({ taf: undefined, ...given }),
  guidance: ok('guidance', [{ ...STRIP, stationIcao: 'KTST', ...block }]),
});
const later = (hours) => ({ at: NOW + hours * HOUR });

test('guidance is read aloud beside a TAF', () => {
  const snapshot = { ...snapshotOf({}), guidance: guided(guidance()).guidance };
  const speech = speechOf(documentOf(brief(snapshot, requestOf()))).join(' ');
  expect(snapshot.taf.data).toHaveLength(1);
  expect(speech).toMatch(/is forecast as follows, by model guidance\. Around /);
});

describe('a field with guidance and no TAF', () => {
  test('the PDF keeps each row of the guidance, with its columns in place', () => {
    const block = guidance({ CIG: [8, 6] });
    const html = briefingHtml(documentOf(brief(guided(block), requestOf())), {});
    for (const row of block.raw.trim().split('\n')) expect(html).toContain(`${row}</span></p>`);
  });

  test('a reason names its origin by local time first, as it does its own time', () => {
    const { deciding } = judgeSnapshot(guided(guidance({ CIG: [8, 8, 4] })));
    expect(deciding.origin).toBe('Model guidance · Around 11:00 local (17:00Z)');
  });

  test.each([
    [{}, 'GO', 'Within your minimums through 12:00 local (18:00Z), by model guidance.'],
    [
      { CIG: [8, 8, 4] },
      'NO_GO',
      'Ceiling 1,000 to 1,900 ft around 11:00 local (17:00Z), by model guidance, below your 2,000 ft minimum.',
    ],
    [{ CIG: 5 }, 'CAUTION', 'possibly at or below your 2,000 ft minimum'],
    [{ CIG: 6 }, 'GO', ''],
    [{ VIS: 5 }, 'CAUTION', 'Visibility 3 to 5 sm'],
    [{ VIS: 4 }, 'NO_GO', 'Visibility 2 to under 3 sm'],
    [{ WSP: 18, WDR: 18 }, 'NO_GO', 'Crosswind 18 kt on runway'],
    [{ LC1: ['N', 'N', 'L'] }, 'CAUTION', 'A chance of lightning'],
    [{ PPO: 30, POZ: 40 }, 'CAUTION', 'A chance of freezing precipitation'],
    [{ PPO: 0, POZ: 90 }, 'GO', ''],
    [{ CIG: 6, DPT: 50 }, 'CAUTION', 'A chance of lower cloud'],
    [{ DPT: 53, WSP: 2 }, 'CAUTION', 'A chance of fog'],
    [{ DPT: 53, WSP: 8 }, 'GO', ''],
    [{ OBV: 'FG' }, 'CAUTION', 'A chance of fog'],
    [{ PPO: 40, CCG: 3 }, 'CAUTION', 'if it rains or snows (40% chance)'],
    [{ CIG: [8, ''] }, 'INCOMPLETE', 'The model guidance gives no usable ceiling'],
    [{ WSP: 99, WDR: 99, WGS: 999 }, 'INCOMPLETE', 'no usable wind'],
    [{ WGS: 999 }, 'INCOMPLETE', 'no usable gusts'],
  ])('%j is %s', (changes, goNoGo, words) => {
    const verdict = judgeSnapshot(guided(guidance(changes)));
    expect(verdict).toMatchObject({
      goNoGo,
      summary: expect.stringContaining(words),
      judgedBy: 'model guidance',
    });
    expect(verdict.deciding?.source ?? 'guidance').toBe('guidance');
  });

  test('is GO tomorrow, and says when a time beyond it can be briefed', () => {
    const snapshot = guided(guidance());
    expect(judgeSnapshot(snapshot, later(20))).toMatchObject({
      goNoGo: 'GO',
      category: { category: 'UNKNOWN' },
      runways: { modeled: true },
    });
    expect(judgeSnapshot(snapshot, later(26))).toMatchObject({
      goNoGo: 'INCOMPLETE',
      summary: expect.stringContaining('One that does is due by 14:00 local (20:00Z), in 5 h.'),
    });
  });

  test('names the guidance where it offers a better time, and offers none past its end', () => {
    const text = (CIG, options) =>
      judgeSnapshot(guided(guidance({ CIG })), options).outlook.nextWithin().text;
    // The band of 2,000 to 3,000 ft may be below the minimum.
    expect(text([2, 2, 5, 8])).toBe(
      'The model guidance next meets your minimums at 11:30 local (17:30Z).'
    );
    expect(text(2, later(26))).toMatch(/^The model guidance ends at/);
  });

  test('does not rely on a bulletin over six hours old', () => {
    const at = (runHour) => judgeSnapshot(guided(guidance({}, runHour)), later(4)).goNoGo;
    expect([at(9), at(8)]).toEqual(['GO', 'INCOMPLETE']);
  });

  test.each([
    [{ LC1: '' }, 'lightning'],
    [{ POZ: 999, OBV: '', TMP: 33 }, 'freezing precipitation or fog'],
    [{ POZ: 999 }, undefined],
  ])('with %j missing, says what is not known', (changes, what) => {
    const { reasons } = judgeSnapshot(guided(guidance(changes)));
    expect(reasons.find(({ key }) => key === 'KTST:chancesUnknown')?.text).toBe(
      what && `The model guidance does not say whether there may be ${what}.`
    );
  });

  test('checks an instrument flight for ice by the temperature of that hour', () => {
    const options = { ...later(12), minimums: { instrument: true, minCeilingFt: 500 } };
    const at = (TMP) => judgeSnapshot(guided(guidance({ CIG: 5, TMP, DPT: 10 })), options);
    expect([at(36).deciding.hazard, at(60).goNoGo]).toEqual(['icing', 'GO']);
  });

  test('is named on the page', () => {
    const text = documentText(documentOf(brief(guided(guidance({ CIG: 6 })), requestOf())));
    expect(text).toMatch(/Model guidance[^]*ceiling 3,100 to 6,500 ft/);
  });
});

describe('a field with a TAF and guidance', () => {
  const goNoGo = (changes, forecast, options) =>
    judgeSnapshot(guided(guidance(changes), { taf: forecast }), options).goNoGo;

  test('takes the guidance as a second opinion', () => {
    const opinions = [{ CIG: 2 }, { CIG: 5 }, { WSP: 22 }, { CIG: '' }];
    expect(opinions.map((one) => goNoGo(one, taf()))).toEqual(['CAUTION', 'CAUTION', 'GO', 'GO']);
  });

  test('warns where the guidance is just at a limit', () => {
    expect([24, 25].map((WSP) => goNoGo({ WSP }, taf()))).toEqual(['GO', 'CAUTION']);
  });

  test('lets neither make up for the other being unreadable', () => {
    expect(goNoGo({ UTC: 3 }, taf())).toBe('INCOMPLETE');
    expect(goNoGo({}, 'TAF KTST 101130Z 27006KT 1SM TSRA OVC005CB')).toBe('INCOMPLETE');
  });

  test('is not called good until a later breach while the guidance has an earlier one', () => {
    const until = (CIG) =>
      judgeSnapshot(guided(guidance({ CIG }), { taf: taf('FM101700 27006KT P6SM OVC005') }))
        .goodUntil?.at;
    expect([8, [8, 2], 2].map(until)).toEqual([NOW + 2 * HOUR, NOW + HOUR / 2, undefined]);
  });

  test('is judged by the guidance where the TAF ends', () => {
    const short = taf('', undefined, '1012/1016');
    expect([goNoGo({}, short), goNoGo({ CIG: [8, 8, 2] }, short)]).toEqual(['GO', 'NO_GO']);
  });
});

describe('a field with no station', () => {
  const FINE = '27006KT 10SM CLR';
  const FOG = '00000KT 1/4SM FG VV002';
  const station = (nm, weather = FINE, { elevationFt = 1500, ...forecasts } = {}) => ({
    stationIcao: `KN${nm + 10}`,
    name: 'Neighbor',
    ...destination(STRIP, nm * 40, nm),
    elevationFt,
    metar: { raw: metar(weather), at: toIso(NOW) },
    ...forecasts,
  });
  const forecast = (changes) => ({ taf: { raw: taf(changes), at: toIso(NOW) } });
  function judged(stations, options, own) {
    const snapshot = snapshotOf({ metar: own, taf: undefined });
    snapshot.metar.notIssued = own ? [] : ['KTST'];
    return judgeSnapshot({ ...snapshot, neighbours: ok('neighbours', stations) }, options);
  }

  test('is judged by its neighbors, by name, and keeps no category', () => {
    expect(judged([station(2), station(15), station(20), station(30, FOG)])).toMatchObject({
      goNoGo: 'GO',
      summary: 'Within your minimums now, by KN12 (2 nm) and two more.',
      category: { category: 'UNKNOWN' },
    });
  });

  test.each([
    ['one close by', [station(8)], 'GO'],
    ['one further off', [station(12)], 'INCOMPLETE'],
    ['two further off', [station(12), station(34)], 'GO'],
    ['one of two too far', [station(12), station(37)], 'INCOMPLETE'],
    [
      'one of two on a mountain',
      [station(12), station(14, FINE, { elevationFt: 2600 })],
      'INCOMPLETE',
    ],
    ['fog close by', [station(2, FOG), station(15), station(20)], 'NO_GO'],
    ['fog at one further off', [station(12, FOG), station(15), station(20)], 'CAUTION'],
    ['fog at most', [station(12), station(15, FOG), station(20, FOG)], 'NO_GO'],
    ['a storm close by', [station(3, '27006KT 10SM TS FEW060')], 'NO_GO'],
    ['lightning seen by the nearest', [station(3, `${FINE} RMK LTG DSNT W`)], 'CAUTION'],
    ["a wind across the field's own runway", [station(3, '18018KT 10SM CLR')], 'NO_GO'],
    ['no sky at one of three', [station(12, '27006KT 10SM'), station(15), station(20)], 'GO'],
    ['no sky at one of two', [station(12, '27006KT 10SM'), station(15)], 'INCOMPLETE'],
  ])('with %s', (_, stations, goNoGo) => {
    expect(judged(stations).goNoGo).toBe(goNoGo);
  });

  test('counts a ceiling from its own, higher ground', () => {
    const under = (elevationFt) => judged([station(5, '27006KT 10SM OVC026', { elevationFt })]);
    expect(under(2300).goNoGo).toBe('GO');
    expect(under(700).summary).toBe(
      'Ceiling 2,600 ft at KN15, so 1,800 ft over this higher field, below your 2,000 ft minimum.'
    );
    const { margins } = judged([station(5, FOG, { elevationFt: 700 })]);
    expect(margins[0]).toMatchObject({ valueText: '200 ft', note: 'At KN15' });
  });

  test("takes a later time from its neighbors' forecasts", () => {
    const at = (...stations) => judged(stations, later(18)).goNoGo;
    const modeled = station(20, FOG, { guidance: guidance() });
    expect(at(station(12, FINE, forecast()), modeled)).toBe('GO');
    expect(at(station(12, FINE, forecast('FM110600 27006KT P6SM OVC005')), modeled)).toBe(
      'CAUTION'
    );
    expect(at(station(8, FINE, forecast('FM110600 27006KT P6SM OVC005')), modeled)).toBe('NO_GO');
    expect(at(station(12), station(20))).toBe('INCOMPLETE');
  });

  test('heeds the forecast of a station that speaks for it, though no other has one', () => {
    const stations = [station(12), station(30, FINE, { guidance: guidance({ CIG: [8, 1] }) })];
    expect(judged(stations)).toMatchObject({ goNoGo: 'CAUTION', deciding: { source: 'guidance' } });
  });

  test("warns of gusts across its runway in a distant station's forecast", () => {
    const gusty = forecast('FM110000 18012G24KT P6SM SKC');
    const stations = [station(12, FINE, gusty), station(20, FINE, forecast())];
    expect(judged(stations, later(12)).summary).toMatch(/^Crosswind 24 kt in gusts at KN22/);
  });

  test('is offered no time at which a forecast is below the minimums, or has run out', () => {
    const low = { guidance: guidance({ CIG: 2 }) };
    const next = (...stations) => judged(stations).outlook.nextWithin();
    expect(next(station(12, FOG, low), station(20, FOG, low))).toEqual({
      text: expect.stringContaining("The nearby stations' model guidance has no 3-hour stretch"),
    });
    const overcast = { taf: { raw: taf('', '27006KT P6SM OVC005'), at: toIso(NOW) } };
    expect(next(station(12), station(20, FINE, overcast)).from).toBeUndefined();
  });

  test('takes the first trace of mist only from close by, and plain mist from any of them', () => {
    const at = (nm, miles) => {
      const misty = station(nm);
      misty.metar.raw = `KTST 101453Z 00000KT ${miles}SM CLR 12/12 A3002`;
      return judged([misty, station(20)]).goNoGo;
    };
    expect([at(8, 9), at(15, 9), at(15, 7)]).toEqual(['CAUTION', 'GO', 'CAUTION']);
  });

  test("never calls a neighbor's air its own", () => {
    const moist = station(5);
    moist.metar.raw = 'KN15 101453Z 27006KT 10SM BCFG CLR 12/11 A3002';
    expect(judged([moist]).summary).toContain('At KN15: fog has formed at that station');
    moist.metar.raw = 'KN15 101453Z 27006KT 10SM CLR 12/11 A3002';
    const { summary } = judged([moist, station(6), station(7), station(20, '27006KT 3SM OVC004')]);
    expect(summary).toContain('the air at KN15 is close to saturation');
  });

  test('is not what a field with a stale METAR is', () => {
    expect(judged([station(2), station(5)], {}, metar(FINE, '101153Z')).goNoGo).toBe('INCOMPLETE');
  });
});
