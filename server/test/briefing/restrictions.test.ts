import { brief } from '@preflight/core/briefing';
import { collectRouteSnapshot, noTfrsText, resolvePoints } from '@preflight/core/planning';
import { collectSnapshots } from '@preflight/core/sources';
import { describeTimes, tfrTitle } from '@preflight/core/tfrs';
import { DAY, HOUR, MINUTE, toIso } from '@preflight/core/time';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { directory } from '../../src/directory';
import { startStack, stoppedClock } from '../support';

// 08:00 on a Wednesday in Colorado. Pueblo to La Junta is 49 nm.
const clock = stoppedClock('2027-01-06T15:00:00Z');
const { lat, lon } = directory.find('KCOS');
const MIDWAY = { lat: 38.17, lon: -104.0 };
let stack;
beforeAll(async () => void (stack = await startStack({ clock, env: { LOG_LEVEL: 'silent' } })));
afterEach(() => stack.standin.recover());
afterAll(() => stack.close());

const fetcher = async (path, query) =>
  path === '/terrain'
    ? { data: [[[4500, 4500]]], status: { ok: true } }
    : stack.get(`${path}?${new URLSearchParams(query)}`);
const judged = (snapshot) =>
  brief(snapshot, { now: clock(), minimums: DEFAULT_MINIMUMS, units: BASE_UNITS });
const briefAll = async (...ids) =>
  (
    await collectSnapshots(
      ids.map((id) => directory.find(id)),
      fetcher,
      clock
    )
  ).map(judged);
const said = ({ verdict }, name) =>
  verdict.reasons.filter(({ source }) => source === name).map((one) => `${one.level} ${one.text}`);
const saidAt = async (id, name) => said((await briefAll(id))[0], name);

/** These games alone: the FAA calls off the others. */
async function schedule(...games) {
  const off = Array(9).fill({ lat, lon, STATUS: 'NOT SCHEDULED' });
  stack.standin.stadiums.set(
    ...[...games, ...off].slice(0, 9).map((game) => ({ VENUE: 'Mesa Park', ...game }))
  );
  await stack.refresh();
}

async function fly(altitudeFt) {
  const ids = ['KPUB', 'KLHX'];
  const plan = {
    route: {
      id: 'r',
      points: ids,
      aircraftId: 'a',
      departAt: toIso(clock()),
      altitudeFt,
      tasKt: 120,
    },
    points: resolvePoints(ids, directory, []).points,
    aircraft: { tail: 'N100PF', fuelBurnGph: 9 },
  };
  return judged(await collectRouteSnapshot(plan, directory, fetcher, clock));
}

describe('a stadium restriction', () => {
  test.each([
    ['over the field', {}, /^CAUTION The airport is inside a stadium TFR until .*20:00.*estimated/],
    ['that starts in the window', { GAME_DATE: clock() + 2 * HOUR }, /^CAUTION .* from .*17:00/],
    ['beside the field', { lat: lat + 0.1 }, /^NOTE The airport is 3(\.\d)? nm from a stadium TFR/],
    ['marked active past its end', { GAME_DATE: clock() - 6 * HOUR, IS_ACTIVE: 1 }, /^CAUTION/],
    ['with a status that is new', { STATUS: 'DELAYED' }, /^CAUTION/],
    ['with no ring', { geometry: null }, /^INCOMPLETE The outline/],
    ['after the window', { GAME_DATE: clock() + 4 * HOUR }],
    ['that is over', { GAME_DATE: clock() - 6 * HOUR }],
    ['that is called off', { STATUS: 'NOT SCHEDULED' }],
  ])('%s', async (_, game, reason = undefined) => {
    await schedule({ lat, lon, ...game });
    expect(await saidAt('KCOS', 'stadium')).toEqual(reason ? [expect.stringMatching(reason)] : []);
  });

  test('is listed once for a venue, with an estimated end', async () => {
    await schedule(
      { lat, lon, GAME_DATE: clock() + DAY },
      { lat, lon },
      { lat, lon, GAME_DATE: clock() + 9 * DAY }
    );
    const [{ briefing, wording }] = await briefAll('KCOS');
    const stadiums = briefing.tfrs.map(({ tfr }) => tfr).filter(({ kind }) => kind === 'stadium');
    expect(stadiums.map(tfrTitle)).toEqual(['Stadium TFR, Mesa Park']);
    expect(stadiums[0].areas[0].periods).toHaveLength(2);
    expect(describeTimes(stadiums[0].areas[0], wording, clock())).toMatch(/estimate.*and again/);
  });

  test.each([
    [
      'through it',
      MIDWAY,
      6500,
      /^NO_GO At 6,500 ft the route enters an active stadium TFR.*estimate/,
    ],
    ['over it', MIDWAY, 9500, /^CAUTION The route passes over/],
    ['within 5 nm', { ...MIDWAY, lat: 38.29 }, 6500, /^CAUTION The route passes within 5 nm/],
    ['that lands inside', directory.find('KLHX'), 6500, /^CAUTION .*ATC must authorize/],
  ])('and a route %s', async (_, at, altitudeFt, reason) => {
    await schedule({ lat: at.lat, lon: at.lon });
    const result = await fly(altitudeFt);
    expect(said(result, 'stadium')).toContainEqual(expect.stringMatching(reason));
    expect(said(result, 'stadium').some((text) => /^NO_GO/.test(text))).toBe(
      /NO_GO/.test(reason.source)
    );
    expect(result.briefing.tfrs.map(({ kind }) => kind)).toContain('stadium');
  });

  test('whose times cannot be read fails only the airports near it', async () => {
    await schedule({ lat, lon, END_DATE: 'late' });
    const [springs, aspen] = await briefAll('KCOS', 'KASE');
    expect(said(springs, 'stadium')).toEqual([expect.stringMatching(/^INCOMPLETE/)]);
    expect(said(aspen, 'stadium')).toEqual([]);
  });

  test('is not passed off as "none" when its source is down', async () => {
    const noTfrs = async () => noTfrsText((await fly(6500)).snapshot);
    await schedule();
    expect(await noTfrs()).not.toMatch(/Stadium/);
    stack.standin.fail('stadium');
    await stack.refresh();
    expect(await noTfrs()).toMatch(/Stadium restrictions were not checked/);
    expect(await saidAt('KASE', 'stadium')).toEqual([expect.stringMatching(/^INCOMPLETE/)]);
  });

  test('that drops out of the list stays for half an hour, or to its end if many do', async () => {
    const staysFor = async (count) => {
      await schedule(...Array(count).fill({ lat, lon }));
      stack.standin.rewrite('stadium', () => '{"features":[]}');
      await stack.refresh();
      const atFirst = (await saidAt('KCOS', 'stadium')).length;
      clock.advance(31 * MINUTE);
      await stack.refresh();
      const later = (await saidAt('KCOS', 'stadium')).length;
      stack.standin.recover();
      return [atFirst, later];
    };
    expect(await staysFor(1)).toEqual([1, 0]);
    expect(await staysFor(8)).toEqual([1, 1]);
    await schedule();
  });
});

describe('special-use airspace over an airport', () => {
  const IDLE = { TIMESOFUSE: '0800 - 1700, SAT - SUN' };
  test.each([
    ['prohibited', { NAME: 'P-98', TYPE_CODE: 'P' }, /^NO_GO Prohibited area P-98 lies over/],
    ['restricted', {}, /^CAUTION .*Active at all times/],
    ['restricted, at unknown hours', { TIMESOFUSE: null }, /^CAUTION .*May be active/],
    ['restricted, but idle', IDLE, /^NOTE .*Not active/],
    ['a MOA', { NAME: 'MESA MOA', TYPE_CODE: 'MOA' }, /^NOTE/],
    ['far above', { LOWER_VAL: '12000', LOWER_CODE: 'MSL', UPPER_VAL: '20000' }],
    ['beside it', { lat: lat + 0.07 }],
  ])('%s', async (_, area, reason = undefined) => {
    stack.standin.airspace.set({ lat, lon, ...area });
    await stack.refresh();
    expect(await saidAt('KCOS', 'airspace')).toEqual(reason ? [expect.stringMatching(reason)] : []);
  });

  test('read hours ago is no fault of the clock, and a route still needs Pro for it', async () => {
    clock.advance(3 * HOUR);
    await stack.sources.tick();
    expect((await briefAll('KDEN'))[0].verdict.warnings).toEqual([]);
    expect(await stack.get('/area?route=38.8,-104.7;38.2,-104.5')).not.toHaveProperty('airspace');
  });
});

test('"not checked" names only what could bear on the place', async () => {
  const lists = (await briefAll('KDEN', 'KDET', 'EGLL')).map(
    (one) => one.verdict.coverage.notChecked
  );
  expect(lists.map((list) => list.filter((gap) => !/NOTAMs/.test(gap)))).toEqual([
    [],
    ['airspace outside the U.S.'],
    ['AIRMETs', 'pilot reports', 'airspace outside the U.S.'],
  ]);
});

test("a field that leans on its neighbours' TAFs is incomplete while that source is down", async () => {
  stack.standin.fail('taf');
  await stack.refresh();
  expect(await saidAt('18V', 'taf')).toContainEqual(expect.stringMatching(/^INCOMPLETE/));
});
