import { expect, test } from 'vitest';
import { brief } from '../../src/briefing';
import { documentOf, documentText } from '../../src/export';
import { destination } from '../../src/geo';
import { HOUR, toIso } from '../../src/time';
import { NOW, requestOf, snapshotOf, STRIP } from './cases';

const STORM = '10SM TSRA BKN050CB';
const FOG = '1/2SM FG OVC002';
const [DRY, MOIST] = ['12/03', '12/10'];

const station = (id, nm, weather, time = '101453Z') => ({
  stationIcao: id,
  name: `${id} Field`,
  ...destination(STRIP, 315, nm),
  metar: { raw: `${id} ${time} 27006KT ${weather} 11/11 A3002`, at: toIso(NOW) },
});

const deckAt = (sky) => [station('KAAA', 22, `10SM ${sky}`), station('KBBB', 35, `10SM ${sky}`)];

function resultOf(data, air = DRY, request = {}) {
  const snapshot = snapshotOf({ metar: `KTST 101453Z 27006KT 10SM CLR ${air} A3002` });
  const neighbours = { data, status: { source: 'neighbours', ok: true } };
  return brief({ ...snapshot, neighbours }, requestOf(request));
}

test('a storm next door is a caution under its own name, on its own group', () => {
  const { deciding } = resultOf([station('KAAA', 14, STORM)]).verdict;
  expect(deciding).toMatchObject({
    level: 'CAUTION',
    source: 'metar',
    text: 'Thunderstorm at KAAA, 14 nm northwest.',
    origin: expect.stringMatching(/^KAAA METAR, 14 nm away/),
  });
  const { report, span } = deciding.evidence;
  expect(report.raw.slice(span.start, span.end)).toBe('TSRA');
});

test.each([
  ['a storm at 22 nm', 'GO', [station('KAAA', 22, STORM)]],
  ['a storm in a stale report', 'GO', [station('KAAA', 9, STORM, '101253Z')]],
  [
    'a storm now, for a flight in 4 hours',
    'GO',
    [station('KAAA', 9, STORM)],
    DRY,
    { at: NOW + 4 * HOUR },
  ],
  ['freezing rain at 15 nm', 'CAUTION', [station('KAAA', 15, '5SM -FZRA OVC030')]],
  ['fog at 20 nm with moist air here', 'CAUTION', [station('KAAA', 20, FOG)], MOIST],
  ['fog at 20 nm with dry air here', 'GO', [station('KAAA', 20, FOG)]],
  ['fog at one station 30 nm off', 'GO', [station('KAAA', 30, FOG)], MOIST],
  [
    'fog at two that far off',
    'CAUTION',
    [station('KAAA', 30, FOG), station('KBBB', 38, FOG)],
    MOIST,
  ],
  ['ground fog under an open sky at one', 'GO', [station('KAAA', 9, '1SM BR CLR')], MOIST],
  ['marginal weather at 10 nm', 'GO', [station('KAAA', 10, '4SM BR OVC015')], MOIST],
  ['stratus at two with moist air here', 'CAUTION', deckAt('OVC016'), MOIST],
  ['stratus at two with dry air here', 'GO', deckAt('OVC016')],
  ['a higher deck at two', 'GO', deckAt('OVC025'), MOIST],
  [
    "IFR that is inside the pilot's minimums",
    'GO',
    [station('KAAA', 10, '2SM BR OVC008')],
    MOIST,
    { minimums: { minCeilingFt: 500, minVisibilitySm: 1 } },
  ],
])('%s is %s', (_about, goNoGo, stations, air, request) => {
  expect(resultOf(stations, air, request).verdict.goNoGo).toBe(goNoGo);
});

test('mist at two other stations is a caution in still, saturated air', () => {
  const misty = [station('KAAA', 15, '7SM CLR'), station('KBBB', 35, '6SM BR CLR')];
  const verdictOf = (wind, data) => {
    const snapshot = snapshotOf({ metar: `KTST 101453Z ${wind} 10SM CLR 12/12 A3002` });
    const neighbours = { data, status: { source: 'neighbours', ok: true } };
    return brief({ ...snapshot, neighbours }, requestOf()).verdict;
  };
  expect(verdictOf('00000KT', misty).summary).toMatch(/^KAAA \(15 nm northwest\) and 1 more/);
  expect(verdictOf('27008KT', misty).goNoGo).toBe('GO');
  expect(verdictOf('00000KT', [misty[0], station('KBBB', 35, '9999 NSC')]).goNoGo).toBe('GO');
});

test('the page lists the neighbours nearest first, with category, distance, bearing and age', () => {
  const result = resultOf([station('KBBB', 30, FOG), station('KAAA', 12, '10SM CLR')]);
  expect(documentText(documentOf(result))).toMatch(
    /Nearby stations\n {2}KAAA, 12 nm northwest: VFR.*\[7 min ago\]\n {2}KBBB, 30 nm northwest: LIFR/
  );
});
