import { brief } from '@preflight/core/briefing';
import { airportSnapshotSchema, snapshotFromTexts } from '@preflight/core/sources';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findAirport } from '../../src/briefing/places';
import { startStack, stoppedClock, type Stack } from '../support';

const clock = stoppedClock('2027-03-10T15:00:00Z');
let stack: Stack;
beforeAll(async () => void (stack = await startStack({ clock })));
afterAll(() => stack.close());

// Denver is 95 nm from this point, and Grand Junction 190 nm.
const GPS =
  'NAV GPS (SAMPLE GPS 27-01) (INCLUDING WAAS, GBAS, AND ADS-B) MAY NOT BE AVBL WI A 300NM RADIUS CENTERED AT 381700N1043000W (PUB270003) FL400-UNL, 250NM RADIUS AT FL250, 210NM RADIUS AT 10000FT, 120NM RADIUS AT 4000FT AGL, 60NM RADIUS AT 50FT AGL.';
const overDenver = (what, heights) =>
  `${what} WI AN AREA DEFINED AS 3NM RADIUS OF 395140N1044020W ${heights}`;
const TFR = overDenver(
  'CO..AIRSPACE DENVER, CO..TEMPORARY FLIGHT RESTRICTIONS. PURSUANT TO 14 CFR SECTION 91.137(A)(2), ACFT OPS ARE PROHIBITED',
  'SFC-9000FT MSL.'
);

async function file(notices) {
  for (const id of ['ZDV', 'ZAB', 'KDEN', 'KGJT'])
    stack.standin.notams.set(id, ...(notices[id] ?? []));
  await stack.refresh();
}

/** Fine weather, and no TFR in the FAA's list. */
function verdictWith(id, texts, notam) {
  const given = { metar: `${id} 101453Z 18005KT 10SM CLR 02/M10 A3002`, notams: texts };
  const snapshot = snapshotFromTexts(findAirport(id), given, clock());
  const request = { minimums: DEFAULT_MINIMUMS, units: BASE_UNITS, now: clock() };
  return brief(airportSnapshotSchema.parse({ ...snapshot, ...(notam && { notam }) }), request)
    .verdict;
}
const served = async (id) => verdictWith(id, [], await stack.get(`/notams?loc=${id}`));

test('GPS interference reaches the airports under its low rings, once', async () => {
  const filedFor = (id, number) => [`!GPS 03/${number} ${id} ${GPS} 2703100000-2703120000`];
  await file({ ZDV: filedFor('ZDV', '011'), ZAB: filedFor('ZAB', '012') });
  expect((await stack.get('/notams?loc=KDEN')).data).toHaveLength(1);
  expect((await stack.get('/notams?loc=KGJT')).data).toEqual([]);
  const { goNoGo, reasons, coverage } = await served('KDEN');
  expect(goNoGo).toBe('GO');
  expect(reasons).toContainEqual(
    expect.objectContaining({ level: 'NOTE', text: 'GPS may be unreliable or unavailable here.' })
  );
  expect(coverage.notChecked).toContain('area-wide NOTAMs with no outline');
});

test('an area counts only at the heights of a flight from the field', async () => {
  await file({
    ZDV: [overDenver('AIRSPACE PJE', 'SFC-14000FT'), overDenver('AIRSPACE UAS', 'FL190-FL230')],
  });
  const { data } = await stack.get('/notams?loc=KDEN');
  expect(data.map(({ text }) => text)).toEqual([expect.stringContaining('PJE')]);
});

test.each(['ZDV', 'KDEN'])('a TFR filed only as a NOTAM for %s is a no-go', async (id) => {
  await file({ [id]: [TFR] });
  const { data } = await stack.get('/notams?loc=KDEN');
  const asJudged = verdictWith(
    'KDEN',
    data.map(({ text }) => text)
  );
  for (const verdict of [await served('KDEN'), asJudged]) {
    expect(verdict.goNoGo).toBe('NO_GO');
    expect(verdict.reasons.filter(({ source }) => source === 'tfr')).toHaveLength(1);
  }
  expect((await served('KGJT')).goNoGo).toBe('GO');
});

test('a notice that only points to a TFR is none', async () => {
  await file({ KDEN: ['AIRSPACE SEE FDC 7/0101 ZDV 91.141 VIP TFR'] });
  expect((await served('KDEN')).goNoGo).toBe('GO');
});
