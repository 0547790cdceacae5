import { airspaceReplySchema } from '@preflight/core/api';
import { brief } from '@preflight/core/briefing';
import { documentOf } from '@preflight/core/export';
import { collectRouteSnapshot, noAirspaceText, resolvePoints } from '@preflight/core/planning';
import { DAY, HOUR, toIso } from '@preflight/core/time';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { withFetcher } from '../../src/briefing/inProcess';
import { directory } from '../../src/directory';
import { notamTime, startStack, stoppedClock, type Stack } from '../support';
import { proToken } from '../support/callers';

// 08:00 on a Wednesday in Kansas. Wichita to Salina is 69 nm, and this is halfway.
const clock = stoppedClock('2027-01-06T14:00:00Z');
const MIDWAY = {
  NAME: 'R-9950',
  lat: 38.22,
  lon: -97.54,
  radiusNm: 5,
  STATE: 'KS',
  GMTOFFSET: '-6',
};
const MOA = { NAME: 'WHEAT MOA', TYPE_CODE: 'MOA' };
const BY_NOTAM = { TIMESOFUSE: 'INTERMITTENT BY NOTAM' };
const QUIET = { LOG_LEVEL: 'silent' };

let stack: Stack;
let token: string;
beforeAll(async () => {
  stack = await startStack({ clock, env: QUIET });
  token = await proToken(stack);
});
afterEach(() => {
  stack.standin.recover();
  stack.standin.airspace.failFrom();
  stack.standin.notams.set('ZKC');
});
afterAll(() => stack.close());

async function publish(fields = {}) {
  stack.standin.airspace.set({ ...MIDWAY, ...fields });
  clock.advance(1000);
  await stack.refresh();
}

const activate = (text, fromHours = -1) =>
  stack.standin.notams.set(
    'ZKC',
    `!SUAC 01/900 ZKC AIRSPACE ${text} ${notamTime(clock() + fromHours * HOUR)}-${notamTime(clock() + 9 * HOUR)}`
  );

async function fly({ ids = ['KICT', 'KSLN'], altitudeFt = 7000, inHours = 0, groundFt = 0 } = {}) {
  const departAt = toIso(clock() + inHours * HOUR);
  const plan = {
    route: { id: 'r', points: ids, aircraftId: 'a', departAt, altitudeFt, tasKt: 120 },
    points: resolvePoints(ids, directory, []).points,
    aircraft: { tail: 'N100PF', fuelBurnGph: 9 },
  };
  const fetcher = async (path, query) =>
    path === '/terrain' && groundFt
      ? { data: [[[groundFt, groundFt]]], status: { ok: true } }
      : (await stack.call('GET', `${path}?${new URLSearchParams(query)}`, { token })).body;
  const snapshot = await collectRouteSnapshot(plan, directory, fetcher, clock);
  const request = { now: clock(), minimums: DEFAULT_MINIMUMS, units: BASE_UNITS };
  const result = brief(snapshot, request);
  const { verdict, briefing } = result;
  const reasons = verdict.reasons.filter(({ source }) => source === 'airspace');
  const skipped = briefing.altitudes.options
    .filter((option) => option.skipped.some((why) => /nside/.test(why)))
    .map((option) => option.altitudeFt);
  return { ...result, reasons, skipped, levels: reasons.map((one) => one.level) };
}

describe('the verdict', () => {
  test.each([
    ['prohibited, with no hours', { TYPE_CODE: 'P', TIMESOFUSE: null }, 'NO_GO'],
    ['restricted at all times', {}, 'NO_GO'],
    ['restricted, in its hours', { TIMESOFUSE: '0800 - 2200, MON - FRI' }, 'NO_GO'],
    ['restricted, out of its hours', { TIMESOFUSE: '1000 - 2200, MON - FRI' }, 'NOTE'],
    ['restricted by NOTAM, with none', BY_NOTAM, 'NOTE'],
    ['restricted, with no hours', { TIMESOFUSE: null }, 'CAUTION'],
    ['restricted, with unread hours', { TIMESOFUSE: 'WHEN THE FLAG FLIES' }, 'CAUTION'],
    ['restricted, with unread heights', { UPPER_VAL: '50', UPPER_UOM: 'M' }, 'NO_GO'],
    ['restricted, just overhead', { LOWER_VAL: '80', LOWER_UOM: 'FL', LOWER_CODE: 'STD' }, 'NOTE'],
    ['an active MOA', MOA, 'CAUTION'],
    ['a MOA that may be active', { ...MOA, TIMESOFUSE: null }, 'NOTE'],
    ['an alert area', { NAME: 'A-995', TYPE_CODE: 'A' }, 'NOTE'],
  ])('for an area that is %s', async (_, fields, level) => {
    await publish(fields);
    expect((await fly()).levels).toEqual([level]);
  });

  test('names the area, and skips its altitudes', async () => {
    await publish({ UPPER_VAL: '7000' });
    const { reasons, skipped } = await fly();
    expect(reasons[0].text).toBe(
      'At 7,000 ft the route enters R-9950, 30 nm from departure (surface to 7,000 ft MSL). Active at all times.'
    );
    expect(skipped).toEqual([3000, 5000, 7000]);
    expect((await fly({ altitudeFt: 9000 })).levels).toEqual(['NOTE']);
  });

  test('names the place that the feed gives', async () => {
    await publish({ CITY: 'PRAIRIE MISSILE RANGE' });
    expect((await fly()).reasons[0].origin).toBe('Restricted area R-9950, PRAIRIE MISSILE RANGE');
  });

  test('says nothing of an area far overhead', async () => {
    await publish({ LOWER_VAL: '24000', LOWER_CODE: 'MSL', UPPER_VAL: '-9998' });
    const { levels, briefing } = await fly();
    expect(levels).toEqual([]);
    expect(briefing.airspace).toMatchObject([{ relation: 'under' }]);
  });

  test('counts the climb through an area beside the departure', async () => {
    await publish({ lat: 37.72, lon: -97.45, radiusNm: 2, UPPER_VAL: '4000' });
    expect((await fly()).reasons).toMatchObject([
      { level: 'NO_GO', text: expect.stringMatching(/^The climb or descent enters R-9950/) },
    ]);
  });

  test('takes limits above ground from the terrain, and at their widest without it', async () => {
    await publish({ LOWER_VAL: '2000', UPPER_VAL: '4000', UPPER_CODE: 'SFC' });
    expect((await fly({ groundFt: 1400 })).skipped).toEqual([5000]);
    const { reasons, skipped } = await fly();
    expect(reasons[0]).toMatchObject({ level: 'NO_GO', text: expect.stringMatching(/may enter/) });
    expect(skipped).toContain(3000);
  });

  test('abroad says that it was not checked', async () => {
    const { snapshot, verdict, levels } = await fly({ ids: ['EGLL', 'EGCC'] });
    expect(levels).toEqual([]);
    expect(verdict.coverage.notChecked).toContain('airspace outside the U.S.');
    expect(noAirspaceText(snapshot)).toMatch(/outside the U.S. is not checked/);
    expect((await fly()).verdict.coverage.checked).toContain('airspace');
  });
});

describe("a centre's NOTAM", () => {
  test('activates an area at its heights and times', async () => {
    activate('R9950 ACT 6000FT-8000FT');
    await publish(BY_NOTAM);
    const { reasons, skipped } = await fly();
    expect(reasons).toMatchObject([{ level: 'NO_GO', text: expect.stringMatching(/by NOTAM/) }]);
    expect(skipped).toEqual([7000]);
    activate('R9950 ACT 6000FT-8000FT', 3);
    await publish(BY_NOTAM);
    expect((await fly()).levels).toEqual(['NOTE']);
    expect((await fly({ inHours: 3 })).levels).toEqual(['NO_GO']);
  });

  test('is printed under its area', async () => {
    activate('R9950 ACT SFC-9000FT');
    await publish(BY_NOTAM);
    const { sections } = documentOf(await fly());
    expect(sections.find(({ topic }) => topic === 'airspace').lines).toEqual([
      { style: 'heading', text: 'Restricted area R-9950' },
      { text: expect.stringMatching(/^On the route.*Active by NOTAM/) },
      { style: 'raw', text: expect.stringMatching(/^!SUAC 01\/900 ZKC/) },
    ]);
  });

  test('may still be issued for a later flight', async () => {
    await publish(BY_NOTAM);
    expect((await fly({ inHours: 6 })).levels).toEqual(['CAUTION']);
  });

  test('may have been missed while NOTAMs are down', async () => {
    stack.standin.fail('notam');
    await publish(BY_NOTAM);
    expect((await fly()).reasons).toMatchObject([
      { level: 'CAUTION', text: expect.stringMatching(/NOTAMs could not be checked/) },
    ]);
  });
});

describe('the source', () => {
  const box = (lat, lon, half) =>
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [lon + x * half, lat + y * half, 0]);

  test('keeps each part of an area, and its holes', async () => {
    const coordinates = [[box(30, -90, 0.1)], [box(38.22, -97.54, 0.2), box(38.22, -97.54, 0.1)]];
    await publish({ geometry: { type: 'MultiPolygon', coordinates } });
    const { briefing } = await fly();
    const stretches = briefing.airspace.flatMap(({ crossings }) => crossings);
    expect(stretches.map(({ fromNm, toNm }) => Math.round(toNm - fromNm))).toEqual([6, 6]);
  });

  test('fails only the routes in the state of an area with no outline', async () => {
    await publish({ geometry: null });
    expect((await fly()).levels).toEqual(['INCOMPLETE']);
    expect((await fly({ ids: ['KDEN', 'KCOS'] })).levels).toEqual([]);
  });

  test('keeps its whole copy when a later page is an error', async () => {
    await publish();
    stack.standin.airspace.failFrom(3);
    await publish({ lat: 30 });
    expect((await fly()).levels).toEqual(['NO_GO']);
    expect((await stack.get('/health')).sources.airspace.errorMessage).toMatch(/reported an error/);
  });

  test('is good for one chart cycle of outage, and no longer', async () => {
    const ownClock = stoppedClock();
    const own = await startStack({ clock: ownClock, env: QUIET });
    onTestFinished(own.close);
    own.standin.fail('airspace');
    const statusAfter = async (days) => {
      ownClock.advance(days * DAY);
      await own.refresh();
      const options = { token: await proToken(own) };
      return (await own.call('GET', '/airspace?route=38,-103.5;37.3,-104.3', options)).body.status;
    };
    expect(await statusAfter(27)).toMatchObject({ ok: true });
    expect(await statusAfter(2)).toMatchObject({
      ok: false,
      errorMessage: expect.stringMatching(/503/),
    });
  });

  test('fails in a replay that did not capture it', async () => {
    const reply = await withFetcher({ env: {}, replay: [import.meta.dirname], clock }, (fetcher) =>
      fetcher('/airspace', { route: '38,-103.5;37.3,-104.3' }, airspaceReplySchema)
    );
    expect(reply).toMatchObject({ data: [], status: { ok: false } });
  });
});
